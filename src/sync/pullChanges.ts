import { acknowledgeSentRecords } from '../storage/syncQueue';
import { readSyncState, updateSyncState } from '../storage/syncState';
import { finishSpaceDeletions } from '../store/app/spaceDeletion';
import { archiveExpiredTabs } from '../store/archive/autoArchiveTabs';
import type { AppThunk } from '../store/core/types';
import type { RecordLists } from '../types/records';
import type { StoredSyncState } from '../types/sync';
import { mergeEqualItems } from '../utils/sync/mergeEqualItems';
import { decodeWireRecords } from '../utils/sync/syncCodec';
import { commitOrThrow } from './commitOrThrow';
import { claimFirstLaunchSpace, reconcileFirstLaunchSpace } from './firstLaunchSpace';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import { reconcileRestoredSpaces } from './restoredSpaces';
import type { SyncSession } from './syncSession';

interface Download {
    pages: RecordLists[];
    changeToken: string;
    skippedIds: Set<string>;
    /** What the server stored of the push with `pendingPushId`. */
    storedRecordKeys: string[];
}

/** Decodes each page as it arrives, so that validating a large account does not block the UI. */
async function downloadAllPages(session: SyncSession, syncState: StoredSyncState): Promise<Download> {
    const pages: RecordLists[] = [];
    let { changeToken } = syncState;
    const skippedIds = new Set(changeToken === null ? [] : syncState.skippedRecordIds);
    let hasMore: boolean;
    const storedRecordKeys: string[] = [];
    do {
        const response = await session.pull({ changeToken, pendingPushId: syncState.pendingPushId });
        const page = decodeWireRecords(response.records);
        const decodedIds = new Set(Object.values(page).flatMap(records => records.map(({ id }) => id)));
        response.records.forEach(({ id }) => (decodedIds.has(id) ? skippedIds.delete(id) : skippedIds.add(id)));
        pages.push(page);
        storedRecordKeys.push(...(response.storedRecordKeys ?? []));
        ({ changeToken, hasMore } = response);
    } while (hasMore);
    return { pages, changeToken, skippedIds, storedRecordKeys };
}

/** Applies all pages in one commit: a single page could delete a Space before the next one moves its tabs out. */
export function pullChanges(session: SyncSession): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        const syncState = await readSyncState(database);
        if (!syncState.hasPulled) {
            await dispatch(claimFirstLaunchSpace(session));
        }
        const { pages, changeToken, skippedIds, storedRecordKeys } = await downloadAllPages(session, syncState);
        if (changeToken === syncState.changeToken) {
            return;
        }

        // An unfinished wipe must not outlive its tombstone, or it would erase a Space that this pull brings back.
        await dispatch(finishSpaceDeletions());
        if (!syncState.hasPulled) {
            await dispatch(reconcileRestoredSpaces(pages, syncState.accountKey));
            await dispatch(reconcileFirstLaunchSpace(pages));
        }
        await dispatch(
            commitOrThrow('sync', async (state, now, transaction) => {
                const skippedRecordIds = JSON.stringify([...skippedIds]);
                await updateSyncState(transaction, {
                    changeToken,
                    pendingPushId: null,
                    hasPulled: 1,
                    skippedRecordIds,
                });
                await acknowledgeSentRecords(transaction, storedRecordKeys);
                const changes = await mergeRemoteRecords(state, now, transaction, pages);
                return syncState.hasPulled ? changes : mergeEqualItems(state.records, changes);
            }),
        );
        // Auto-archive is not pushed, so a first pull brings every tab that other devices auto-archived as a Today tab.
        await dispatch(archiveExpiredTabs());
    };
}
