import { FIRST_SPACE_ID } from '../constants/recordIds';
import { readSyncState, updateSyncState } from '../storage/syncState';
import { archiveExpiredTabs } from '../store/archive/autoArchiveTabs';
import { finishSpaceDeletions } from '../store/spaces/spaceDeletion';
import type { AppThunk } from '../store/types';
import type { RecordLists } from '../types/records';
import { decodeWireRecords } from '../utils/syncCodec';
import { commitOrThrow } from './commitOrThrow';
import { claimFirstLaunchSpace, reconcileFirstLaunchSpace } from './firstLaunchSpace';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import type { SyncSession } from './syncSession';

/** Decodes each page as it arrives, so that validating a large account does not block the UI. */
async function downloadAllPages(
    session: SyncSession,
    initialToken: string | null,
): Promise<{ pages: RecordLists[]; changeToken: string }> {
    const pages: RecordLists[] = [];
    let changeToken = initialToken;
    let hasMore: boolean;
    do {
        const response = await session.pull({ changeToken });
        pages.push(decodeWireRecords(response.records));
        ({ changeToken, hasMore } = response);
    } while (hasMore);
    return { pages, changeToken };
}

/** Applies all pages in one commit: a single page could delete a Space before the next one moves its tabs out. */
export function pullChanges(session: SyncSession): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        const syncState = await readSyncState(database);
        if (!syncState.hasPulled) {
            await dispatch(claimFirstLaunchSpace(session));
        }
        const { pages, changeToken } = await downloadAllPages(session, syncState.changeToken);
        if (changeToken === syncState.changeToken) {
            return;
        }

        // An unfinished wipe must not outlive its tombstone, or it would erase a Space that this pull brings back.
        await dispatch(finishSpaceDeletions());
        const accountSpace = pages.flatMap(({ spaces }) => spaces.filter(({ id }) => id === FIRST_SPACE_ID)).pop();
        if (!syncState.hasPulled && accountSpace) {
            await dispatch(reconcileFirstLaunchSpace(accountSpace));
        }
        await dispatch(
            commitOrThrow('sync', async (state, _now, transaction) => {
                await updateSyncState(transaction, { changeToken, hasPulled: 1 });
                return mergeRemoteRecords(state, transaction, pages);
            }),
        );
        // Auto-archive is not pushed, so a first pull brings every tab that other devices auto-archived as a Today tab.
        await dispatch(archiveExpiredTabs());
    };
}
