import { readLoginsByAccount } from '../../storage/logins';
import { readStoredSecrets } from '../../storage/loginSecrets';
import type { ImportEntry, ImportPreview, LoginRecord } from '../../types/loginImport';
import { detectFileFormat, type FileFormat } from '../../utils/browserImport/fileFormat';
import { groupByKey } from '../../utils/collections';
import { createFileSource } from '../../utils/files/byteSource';
import { planAccountImport } from '../../utils/logins/importEntries';
import { assertLoginCsvSize, type CsvTable, readCsvTable } from '../../utils/logins/loginCsvTable';
import { getAccountKey } from '../../utils/logins/loginMatching';
import { validateLoginRecords } from '../../utils/logins/loginRecords';
import { RefusalError } from '../../utils/refusalError';
import { createYielder } from '../../utils/timeSlicing';
import type { AppThunk } from '../core/types';
import { runFilePicker } from './passwordLock';

const OTHER_EXPORT_FORMATS: FileFormat[] = ['zip', 'bitwardenJson', 'protonPassJson', 'encryptedJson', 'historyJson'];

/** Resolves null if the user cancels the file picker. */
export function pickLoginCsv(): AppThunk<Promise<CsvTable | null>> {
    return async (dispatch, _getState, { services }) => {
        const file = await dispatch(runFilePicker(() => services.files.pickFile()));
        if (!file) {
            return null;
        }
        assertLoginCsvSize(file.byteCount);
        try {
            if (OTHER_EXPORT_FORMATS.includes(await detectFileFormat(createFileSource(file)))) {
                throw new RefusalError("This isn't a CSV file. Open it with Settings › Import from Another Browser.");
            }
            return readCsvTable(await file.readText());
        } finally {
            await file.close();
        }
    };
}

/** Compares `records` with the Space, and stores nothing. Reads secrets only for the accounts that both have. */
export function previewLoginImport(
    spaceId: string,
    records: readonly LoginRecord[],
    signal?: AbortSignal,
): AppThunk<Promise<ImportPreview>> {
    return async (_dispatch, _getState, { database, services }) => {
        const { logins, ...omissions } = await validateLoginRecords(records);
        const savedLogins = await readLoginsByAccount(database, spaceId, logins);
        const entries: ImportEntry[] = [];
        const yieldIfDue = createYielder(signal);
        for (const [accountKey, accountLogins] of groupByKey(logins, getAccountKey)) {
            await yieldIfDue();
            const savedLogin = savedLogins.get(accountKey);
            const storedSecrets = savedLogin ? await readStoredSecrets(services.secretStore, savedLogin) : null;
            entries.push(...planAccountImport(accountLogins, storedSecrets));
        }
        return { entries, ...omissions };
    };
}
