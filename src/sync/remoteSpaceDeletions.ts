import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { readRecordsById } from '../storage/records';
import { readUnconfirmedDeletions, removeSpaceDeletion, writeSpaceDeletion } from '../storage/spaceDeletions';
import { readOrphanedRecords, readUnseenPages, takeSpaceSnapshot } from '../storage/syncSpaces';
import { finishSpaceDeletions } from '../store/app/spaceDeletion';
import type { AppThunk } from '../store/core/types';
import { loginSpaceData } from '../store/logins/loginSpaceData';
import { commitChanges } from '../store/records/commitChanges';
import { syncRequested, syncStateChanged } from '../store/syncStatus/syncSlice';
import type { UnconfirmedSpaceDeletion } from '../types/sync';
import { logError } from '../utils/log';
import { toFolderTombstone, toSplitGroupTombstone, toTabTombstone } from '../utils/records/tombstones';
import { reassignContentIds, renewSyncId } from '../utils/sync/syncSpaces';
import { commitOrThrow } from './commitOrThrow';

/** Deletes what the device that deleted a Space did not know of, such as a tab that another one opened offline. */
export function deleteOrphanedRecords(): AppThunk<Promise<unknown>> {
    return commitOrThrow('user', async (_state, _now, transaction) => {
        const { tabs, folders, splitGroups } = await readOrphanedRecords(transaction);
        return {
            // Clearing isAutoArchived makes the deletion one that is pushed.
            tabs: tabs.map(tab => ({ ...toTabTombstone(tab), isAutoArchived: false })),
            folders: folders.map(toFolderTombstone),
            splitGroups: splitGroups.map(toSplitGroupTombstone),
        };
    });
}

function confirmSpaceDeletion(spaceId: string): AppThunk<Promise<unknown>> {
    return commitChanges(async (_state, _now, transaction) => {
        const snapshot = await takeSpaceSnapshot(transaction, spaceId);
        if (snapshot) {
            await writeSpaceDeletion(transaction, snapshot.space, true);
        }
        return {};
    });
}

/** Wipes each Space that another device deleted. One with logins, unseen pages or downloads is listed for the prompt. */
export function processRemoteDeletions(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, services }) => {
        try {
            const unconfirmedDeletions: UnconfirmedSpaceDeletion[] = [];
            for (const { spaceId, name, dataStoreId } of await readUnconfirmedDeletions(database)) {
                const { loginCount = 0 } = await dispatch(loginSpaceData.countItems(spaceId));
                const unseenPageCount = (await readUnseenPages(database, spaceId)).length;
                const downloadCount = (await services.webEngine.listDownloads(dataStoreId)).length;
                if (loginCount + unseenPageCount + downloadCount > 0) {
                    unconfirmedDeletions.push({ spaceId, name, loginCount, unseenPageCount, downloadCount });
                } else {
                    await dispatch(confirmSpaceDeletion(spaceId));
                }
            }
            dispatch(syncStateChanged({ unconfirmedDeletions }));
            await dispatch(finishSpaceDeletions());
        } catch (error) {
            logError('Failed to process deleted Spaces; the next sync or launch retries', error);
        }
    };
}

export function eraseDeletedSpace(spaceId: string): AppThunk<Promise<void>> {
    return async dispatch => {
        await dispatch(confirmSpaceDeletion(spaceId));
        await dispatch(processRemoteDeletions());
    };
}

/** Restores the Space with its local data. Its tabs and folders get new ids, since their deletion has been pushed. */
export function keepDeletedSpace(spaceId: string): AppThunk<Promise<void>> {
    return async dispatch => {
        await dispatch(
            commitChanges(
                async (_state, _now, transaction) => {
                    const snapshot = await takeSpaceSnapshot(transaction, spaceId);
                    if (!snapshot) {
                        return {};
                    }
                    await removeSpaceDeletion(transaction, spaceId);
                    const [tombstone] = await readRecordsById(transaction, 'spaces', [spaceId]);
                    const namespace = createUuid();
                    const newSnapshot = reassignContentIds(snapshot, id => deriveUuid(id, namespace));
                    return renewSyncId(newSnapshot, tombstone);
                },
                { origin: 'passive' },
            ),
        );
        await dispatch(processRemoteDeletions());
        dispatch(syncRequested());
    };
}
