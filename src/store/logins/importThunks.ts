import { readLoginsByAccount } from '../../storage/logins';
import {
    type LoginWrite,
    prepareLoginUpdate,
    prepareNewLogin,
    readStoredSecrets,
    writePasswords,
} from '../../storage/loginSecrets';
import type { ImportEntry, ImportSummary } from '../../types/loginImport';
import type { TransferOptions } from '../../types/progress';
import { splitIntoChunks } from '../../utils/collections';
import { logError } from '../../utils/log';
import { keepFirstPerAccount } from '../../utils/logins/importEntries';
import { getAccountKey } from '../../utils/logins/loginMatching';
import { mergeSecrets } from '../../utils/logins/loginMerge';
import type { AppThunk } from '../core/types';
import { requireSpace } from '../spaces/spaceThunks';
import { enqueueLoginWrite } from './loginQueue';

/** Each chunk is stored completely or not at all. */
const ENTRIES_PER_CHUNK = 50;

/** Never changes a login that the preview did not know of. */
function importChunk(spaceId: string, entries: ImportEntry[]): AppThunk<Promise<Omit<ImportSummary, 'failedCount'>>> {
    return enqueueLoginWrite(async (_dispatch, getState, { database, services: { secretStore } }) => {
        requireSpace(getState(), spaceId);
        const savedLogins = await readLoginsByAccount(database, spaceId, entries);
        const additions: LoginWrite[] = [];
        const updates: LoginWrite[] = [];
        for (const entry of entries) {
            const savedLogin = savedLogins.get(getAccountKey(entry));
            if (!savedLogin) {
                additions.push(prepareNewLogin(spaceId, entry));
            } else if (entry.status !== 'new') {
                const changes = mergeSecrets(await readStoredSecrets(secretStore, savedLogin), entry);
                updates.push(prepareLoginUpdate(savedLogin, changes));
            }
        }
        await writePasswords(database, secretStore, [...additions, ...updates]);
        return { addedCount: additions.length, updatedCount: updates.length };
    });
}

/** Stores one of `chosenEntries` for each account, and stops at the first failure or a cancellation. */
export function importLogins(
    spaceId: string,
    chosenEntries: readonly ImportEntry[],
    { signal, onProgress }: TransferOptions = {},
): AppThunk<Promise<ImportSummary>> {
    return async dispatch => {
        // A second update of one login would push its saved password out of `previousSecretRef`.
        const entries = keepFirstPerAccount(chosenEntries.filter(entry => entry.status !== 'duplicate'));
        const summary = { addedCount: 0, updatedCount: 0, failedCount: entries.length };
        try {
            for (const chunk of splitIntoChunks(entries, ENTRIES_PER_CHUNK)) {
                if (signal?.aborted) {
                    break;
                }
                const { addedCount, updatedCount } = await dispatch(importChunk(spaceId, chunk));
                summary.addedCount += addedCount;
                summary.updatedCount += updatedCount;
                summary.failedCount -= chunk.length;
                onProgress?.(1 - summary.failedCount / entries.length);
            }
        } catch (error) {
            logError(`Login import stopped with ${summary.failedCount} of ${entries.length} entries left`, error);
        }
        return summary;
    };
}
