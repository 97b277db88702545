import { truncateWriteAheadLog } from '../../storage/database';
import { eraseDeletedText, isErasurePending } from '../../storage/eraseDeletedText';
import { logError } from '../../utils/log';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { waitForCommits } from './commitChanges';

export const ERASURE_FAILURE_MESSAGE =
    'Deleted. Atoll will erase the last traces later. Check that your device has free storage.';

/**
 * Erases the text of every deletion so far from the stored files, and blocks all other queries meanwhile.
 * Resolves false after a failure, which leaves the erasure pending.
 */
export function finishPendingErasure(): AppThunk<Promise<boolean>> {
    return async (_dispatch, _getState, { database, services }) => {
        try {
            if (await isErasurePending(database)) {
                // A damaged database that a recovery set aside has the deleted text too.
                await services.databaseQuarantine.deleteQuarantinedDatabase();
                await eraseDeletedText(database);
            } else {
                await truncateWriteAheadLog(database);
            }
            return true;
        } catch (error) {
            logError('Erasure failed; it is retried when the app next leaves the foreground', error);
            return false;
        }
    };
}

export function eraseInBackground({ dispatch, onBackground }: EffectContext): void {
    onBackground(async () => {
        // The system may end the process soon, so the commits that other effects have just queued go first.
        await dispatch(waitForCommits());
        await dispatch(finishPendingErasure());
    });
}
