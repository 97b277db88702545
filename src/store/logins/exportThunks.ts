import { readLogins } from '../../storage/logins';
import { readPassword } from '../../storage/loginSecrets';
import type { LoginCredentials } from '../../types/logins';
import type { ProgressListener } from '../../types/progress';
import { formatLoginCsv } from '../../utils/logins/loginCsv';
import { RefusalError } from '../../utils/refusalError';
import { saveTextFile } from '../browsing/saveTextFile';
import type { AppThunk } from '../core/types';
import { selectLoginSpaceName } from './loginSelectors';
import { requireUnlocked, runFilePicker } from './passwordLock';

export interface ExportSummary {
    exportedCount: number;
    unreadableCount: number;
}

/** Resolves null if the user cancels the save sheet. */
export function exportLogins(spaceId: string, onProgress?: ProgressListener): AppThunk<Promise<ExportSummary | null>> {
    return async (dispatch, getState, { database, services }) => {
        requireUnlocked(getState(), spaceId);
        const logins = await readLogins(database, spaceId);
        const rows: LoginCredentials[] = [];
        for (const [index, { origin, username, secretRef }] of logins.entries()) {
            const password = await readPassword(services.secretStore, secretRef);
            if (password !== null) {
                rows.push({ origin, username, password });
            }
            // The app can go to the background while a large Space is being read.
            requireUnlocked(getState(), spaceId);
            onProgress?.((index + 1) / logins.length);
        }
        if (rows.length === 0) {
            throw new RefusalError('This Space has no readable passwords to export.');
        }
        const fileName = `Atoll Passwords - ${selectLoginSpaceName(getState(), spaceId)}.csv`;
        const text = formatLoginCsv(rows);
        const isSaved = await dispatch(runFilePicker(() => dispatch(saveTextFile(fileName, 'text/csv', text))));
        return isSaved ? { exportedCount: rows.length, unreadableCount: logins.length - rows.length } : null;
    };
}
