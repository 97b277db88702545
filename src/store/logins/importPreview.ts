import { readLoginsByAccount } from '../../storage/logins';
import { readStoredSecrets } from '../../storage/loginSecrets';
import type { ImportEntry, ImportPreview, LoginRecord } from '../../types/loginImport';
import { detectFileFormat, type FileFormat } from '../../utils/browserImport/fileFormat';
import { throwIfAborted } from '../../utils/cancellation';
import { groupByKey, splitIntoChunks } from '../../utils/collections';
import { createFileSource } from '../../utils/files/byteSource';
import { planAccountImport } from '../../utils/logins/importEntries';
import { assertLoginCsvSize, type CsvTable, readCsvTable } from '../../utils/logins/loginCsvTable';
import { getAccountKey } from '../../utils/logins/loginMatching';
import { validateLoginRecords } from '../../utils/logins/loginRecords';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk } from '../core/types';
import { pickFile } from '../ui/pickFile';
import { runFilePicker } from './passwordLock';

const ACCOUNTS_PER_QUERY = 500;

const OTHER_EXPORT_FORMATS: FileFormat[] = ['zip', 'bitwardenJson', 'protonPassJson', 'encryptedJson', 'historyJson'];

/** Resolves null if the user cancels the file picker. */
export function pickLoginCsv(): AppThunk<Promise<CsvTable | null>> {
    return async dispatch => {
        const file = await dispatch(runFilePicker(() => dispatch(pickFile())));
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
        const entries: ImportEntry[] = [];
        for (const accounts of splitIntoChunks([...groupByKey(logins, getAccountKey)], ACCOUNTS_PER_QUERY)) {
            throwIfAborted(signal);
            const firstLogins = accounts.map(([, accountLogins]) => accountLogins[0]);
            const savedLogins = await readLoginsByAccount(database, spaceId, firstLogins);
            for (const [accountKey, accountLogins] of accounts) {
                const savedLogin = savedLogins.get(accountKey);
                const storedSecrets = savedLogin ? await readStoredSecrets(services.secretStore, savedLogin) : null;
                entries.push(...planAccountImport(accountLogins, storedSecrets));
            }
        }
        return { entries, ...omissions };
    };
}
