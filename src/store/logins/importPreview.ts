import { readLoginsByAccount } from '../../storage/logins';
import { readStoredSecrets } from '../../storage/loginSecrets';
import type { ImportEntry, ImportPreview, LoginRecord } from '../../types/loginImport';
import { groupByKey } from '../../utils/collections';
import { planAccountImport } from '../../utils/logins/importEntries';
import { assertLoginCsvSize, type CsvTable, readCsvTable } from '../../utils/logins/loginCsvTable';
import { getAccountKey } from '../../utils/logins/loginMatching';
import { validateLoginRecords } from '../../utils/logins/loginRecords';
import type { AppThunk } from '../core/types';
import { runFilePicker } from './passwordLock';

/** Resolves null if the user cancels the file picker. */
export function pickLoginCsv(): AppThunk<Promise<CsvTable | null>> {
    return async (dispatch, _getState, { services }) => {
        const file = await dispatch(runFilePicker(() => services.files.pickFile()));
        if (!file) {
            return null;
        }
        assertLoginCsvSize(file.byteCount);
        return readCsvTable(await file.readText());
    };
}

/** Compares `records` with the Space, and stores nothing. Reads secrets only for the accounts that both have. */
export function previewLoginImport(spaceId: string, records: readonly LoginRecord[]): AppThunk<Promise<ImportPreview>> {
    return async (_dispatch, _getState, { database, services }) => {
        const { logins, ...omissions } = await validateLoginRecords(records);
        const savedLogins = await readLoginsByAccount(database, spaceId, logins);
        const entries: ImportEntry[] = [];
        for (const [accountKey, accountLogins] of groupByKey(logins, getAccountKey)) {
            const savedLogin = savedLogins.get(accountKey);
            const storedSecrets = savedLogin ? await readStoredSecrets(services.secretStore, savedLogin) : null;
            entries.push(...planAccountImport(accountLogins, storedSecrets));
        }
        return { entries, ...omissions };
    };
}
