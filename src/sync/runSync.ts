import { resetSyncProgress } from '../storage/syncQueue';
import { readSyncState, updateSyncState } from '../storage/syncState';
import type { AppThunk } from '../store/core/types';
import { selectIsSyncEnabled } from '../store/syncStatus/syncSelectors';
import { syncStateChanged, type SyncErrorKind } from '../store/syncStatus/syncSlice';
import type { RejectionReason } from '../types/syncClient';
import { logError } from '../utils/log';
import { SyncRequestError } from '../utils/sync/syncRequestError';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { deleteOrphanedRecords, processRemoteDeletions } from './remoteSpaceDeletions';
import { handleEndedAccount } from './syncAccount';
import { getSessionQueue, openSyncSession } from './syncSession';

function exchangeChanges(): AppThunk<Promise<RejectionReason[]>> {
    return async dispatch => {
        const session = await dispatch(openSyncSession());
        await dispatch(pullChanges(session));
        await dispatch(deleteOrphanedRecords());
        return dispatch(pushChanges(session));
    };
}

/** After a restore the server may lack any record, so the device exchanges all of them again. */
function exchangeChangesOrResync(): AppThunk<Promise<RejectionReason[]>> {
    return async (dispatch, _getState, { database }) => {
        try {
            return await dispatch(exchangeChanges());
        } catch (error) {
            if (!(error instanceof SyncRequestError && error.kind === 'unknownCommit')) {
                throw error;
            }
            await database.transaction().execute(resetSyncProgress);
            return dispatch(exchangeChanges());
        }
    };
}

function findErrorKind(reasons: readonly RejectionReason[], skippedRecordIds: readonly string[]): SyncErrorKind | null {
    if (reasons.length === 0) {
        return skippedRecordIds.length > 0 ? 'skippedRecords' : null;
    }
    return reasons.includes('recordLimit') ? 'recordLimit' : 'rejectedRecords';
}

function reportSyncFailure(error: unknown): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (!selectIsSyncEnabled(getState())) {
            return;
        }
        if (!(error instanceof SyncRequestError)) {
            logError('Sync failed on this device', error);
            dispatch(syncStateChanged({ errorKind: 'storage' }));
        } else if (error.kind === 'accountDeleted' || error.kind === 'credentialRevoked') {
            await dispatch(handleEndedAccount(error.kind));
        } else {
            dispatch(syncStateChanged({ errorKind: error.kind }));
        }
    };
}

/** Pulls, then pushes, unless sync is off. Resolves whether both finished. */
export function runSync(): AppThunk<Promise<boolean>> {
    return (dispatch, getState, { database }) => {
        const enqueueTask = dispatch(getSessionQueue());
        return enqueueTask(async () => {
            if (!selectIsSyncEnabled(getState())) {
                return false;
            }
            dispatch(syncStateChanged({ isSyncing: true }));
            try {
                const rejectionReasons = await dispatch(exchangeChangesOrResync());
                const lastSyncAt = Date.now();
                await updateSyncState(database, { lastSyncAt });
                const { skippedRecordIds } = await readSyncState(database);
                dispatch(
                    syncStateChanged({ lastSyncAt, errorKind: findErrorKind(rejectionReasons, skippedRecordIds) }),
                );
                return true;
            } catch (error) {
                await dispatch(reportSyncFailure(error));
                return false;
            } finally {
                await dispatch(processRemoteDeletions());
                dispatch(syncStateChanged({ isSyncing: false }));
            }
        });
    };
}
