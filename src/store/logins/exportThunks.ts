import { readLogins } from '../../storage/logins';
import { readStoredSecrets } from '../../storage/loginSecrets';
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
    /** The logins whose password, note or one-time code is missing from the file. */
    unreadableCount: number;
}

/** Resolves null if the user cancels the save sheet. */
export function exportLogins(spaceId: string, onProgress?: ProgressListener): AppThunk<Promise<ExportSummary | null>> {
    return async (dispatch, getState, { database, services }) => {
        requireUnlocked(getState(), spaceId);
        const logins = await readLogins(database, spaceId);
        const rows: LoginCredentials[] = [];
        let unreadableCount = 0;
        for (const [index, login] of logins.entries()) {
            const { password, note, totpUri } = await readStoredSecrets(services.secretStore, login);
            if (password !== null) {
                rows.push({ ...login, password, note: note ?? '', totpUri: totpUri ?? '' });
            }
            if ([password, note, totpUri].includes(null)) {
                unreadableCount += 1;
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
        return isSaved ? { exportedCount: rows.length, unreadableCount } : null;
    };
}
