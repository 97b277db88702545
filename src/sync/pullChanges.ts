import { FIRST_SPACE_ID } from '../constants/recordIds';
import { readSyncState, updateSyncState } from '../storage/syncState';
import { finishSpaceDeletions } from '../store/spaces/spaceDeletion';
import type { AppThunk } from '../store/types';
import type { WireRecord } from '../types/syncClient';
import { decodeWireRecords } from '../utils/syncCodec';
import { getRecordKey } from '../utils/syncProtocol';
import { commitOrThrow } from './commitOrThrow';
import { claimFirstLaunchSpace, reconcileFirstLaunchSpace } from './firstLaunchSpace';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import type { SyncSession } from './syncSession';

async function downloadAllPages(
    session: SyncSession,
    initialToken: string | null,
): Promise<{ wireRecords: WireRecord[]; changeToken: string }> {
    // A record that changes during the download arrives twice; the later version is the winner.
    const recordsByKey = new Map<string, WireRecord>();
    let changeToken = initialToken;
    let hasMore: boolean;
    do {
        const page = await session.pull({ changeToken });
        page.records.forEach(record => recordsByKey.set(getRecordKey(record), record));
        ({ changeToken, hasMore } = page);
    } while (hasMore);
    return { wireRecords: [...recordsByKey.values()], changeToken };
}

/** Applies all pages in one commit: a single page could delete a Space before the next one moves its tabs out. */
export function pullChanges(session: SyncSession): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        const syncState = await readSyncState(database);
        if (!syncState.hasPulled) {
            await dispatch(claimFirstLaunchSpace(session));
        }
        const { wireRecords, changeToken } = await downloadAllPages(session, syncState.changeToken);
        if (changeToken === syncState.changeToken) {
            return;
        }
        const remoteRecords = decodeWireRecords(wireRecords);

        // An unfinished wipe must not outlive its tombstone, or it would erase a Space that this pull brings back.
        await dispatch(finishSpaceDeletions());
        const accountSpace = remoteRecords.spaces.find(({ id }) => id === FIRST_SPACE_ID);
        if (!syncState.hasPulled && accountSpace) {
            await dispatch(reconcileFirstLaunchSpace(accountSpace));
        }
        await dispatch(
            commitOrThrow('sync', async (state, _now, transaction) => {
                await updateSyncState(transaction, { changeToken, hasPulled: 1 });
                return mergeRemoteRecords(state, transaction, remoteRecords);
            }),
        );
    };
}
