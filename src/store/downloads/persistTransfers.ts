import { readTransfers, writeTransfers } from '../../storage/unfinishedDownloads';
import type { Transfer } from '../../types/downloads';
import { logError } from '../../utils/log';
import { createSerialQueue } from '../../utils/serialQueue';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { listDownloadedFiles } from './downloadedFileThunks';
import { selectTransfers } from './downloadSelectors';
import { transferStarted } from './downloadsSlice';

function selectSpaceTransfers(state: RootState): Transfer[] {
    return selectTransfers(state).filter(({ isPrivate }) => !isPrivate);
}

function restoreTransfers(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        // Oldest first, because `transferStarted` prepends.
        for (const transfer of (await readTransfers(services.keyValueStore)).reverse()) {
            // The engine can complete a download just before the process ends.
            const files = await dispatch(listDownloadedFiles(transfer));
            if (!files.some(({ downloadId }) => downloadId === transfer.downloadId)) {
                dispatch(transferStarted({ ...transfer, failureReason: transfer.failureReason ?? 'interrupted' }));
            }
        }
    };
}

/** Stores the Spaces' unfinished downloads, so that the next launch lists a running one as `interrupted`. */
export function persistTransfers({ dispatch, getState, onStateChange, services }: EffectContext): void {
    const enqueueTask = createSerialQueue();
    const storeTransfers = (): Promise<void> =>
        writeTransfers(services.keyValueStore, selectSpaceTransfers(getState()));

    enqueueTask(() => dispatch(restoreTransfers())).catch(error =>
        logError('Failed to read unfinishedDownloads', error),
    );
    onStateChange(selectSpaceTransfers, () =>
        enqueueTask(storeTransfers).catch(error => logError('Failed to write unfinishedDownloads', error)),
    );
}
