import type { TransferOptions } from '../../types/progress';
import { BackupFileError } from '../../utils/backup/backupErrors';
import { throwIfAborted } from '../../utils/cancellation';
import { logError } from '../../utils/log';
import { isInvalidRowError } from '../../utils/sqliteErrors';
import type { BackupSpace, OpenedBackup } from '../backup/openBackup';
import { restoreSpace } from '../backup/restoreSpace';
import type { AppThunk } from '../core/types';
import { describeFailure } from '../notice/reportFailure';
import { spaceShown } from '../selection/selectionSlice';
import { selectCurrentSpaceId, selectSpace } from '../spaces/spaceSelectors';
import { finishSpaceDeletions } from './spaceDeletion';

export interface RestoreSummary {
    /** The new Spaces. Each is complete, even if the restore stopped early. */
    spaceIds: string[];
    conflictCount: number;
    /** The user-facing reason why the remaining Spaces were not restored, or null if none remain. */
    stopMessage: string | null;
}

function describeRestoreFailure(error: unknown): string {
    const cause = isInvalidRowError(error) ? new BackupFileError('altered') : error;
    return describeFailure(cause, 'Check that your device has free storage and that the file is still there.');
}

/** Adds `sources` one by one, and stops at the first failure or at a cancellation. It never rejects. */
export function restoreBackup(
    backup: OpenedBackup,
    sources: readonly BackupSpace[],
    { signal, onProgress }: TransferOptions = {},
): AppThunk<Promise<RestoreSummary>> {
    return async (dispatch, getState) => {
        const summary: RestoreSummary = { spaceIds: [], conflictCount: 0, stopMessage: null };
        const initialSpaceId = selectCurrentSpaceId(getState());
        const totalChunkCount = sources.reduce((sum, { chunks }) => sum + chunks.length, 0);
        let restoredChunkCount = 0;
        const onChunkRestored = (): void => onProgress?.(++restoredChunkCount / totalChunkCount);
        try {
            for (const source of sources) {
                throwIfAborted(signal);
                const restored = await dispatch(restoreSpace(backup, source, { signal, onChunkRestored }));
                summary.spaceIds.push(restored.spaceId);
                summary.conflictCount += restored.conflictCount;
            }
        } catch (error) {
            summary.stopMessage = signal?.aborted ? 'You cancelled the restore.' : describeRestoreFailure(error);
            await dispatch(finishSpaceDeletions()).catch(cleanupError =>
                logError('Failed to remove a partly restored Space; the next launch retries it', cleanupError),
            );
        }
        if (summary.spaceIds.length > 0 && !selectSpace(getState(), initialSpaceId)) {
            const currentIndex = sources.findIndex(({ id }) => id === backup.currentSpaceId);
            dispatch(spaceShown(summary.spaceIds[currentIndex] ?? summary.spaceIds[0]));
        }
        return summary;
    };
}
