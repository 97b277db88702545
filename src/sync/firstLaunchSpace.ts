// Every device starts with a Space that has the same `syncId`. These steps decide, at a device's first sync with an
// account, whether its own is the account's Space or a different one.
import { v4 as createUuid } from 'uuid';
import { FIRST_SPACE_ID } from '../constants/recordIds';
import type { Database } from '../storage/database';
import { buildSpaceSnapshot, isSpaceUsed, readSpaceBySyncId } from '../storage/syncSpaces';
import type { AppThunk } from '../store/core/types';
import { enqueueLoginTask } from '../store/logins/loginQueue';
import type { ChangeSet, RecordLists, Space } from '../types/records';
import type { WebEngine } from '../types/webEngine';
import { createFirstLaunchRecords } from '../utils/records/spaces';
import { toSpaceTombstone } from '../utils/records/tombstones';
import { encodeWireRecord } from '../utils/sync/syncCodec';
import { renewSyncId, type SpaceSnapshot } from '../utils/sync/syncSpaces';
import { commitOrThrow } from './commitOrThrow';
import type { SyncSession } from './syncSession';

/** Uploads this device's first-launch Space unless the account has one, so that two first syncs cannot both keep the id. */
export function claimFirstLaunchSpace(session: SyncSession): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { database }) => {
        const space = await readSpaceBySyncId(database, FIRST_SPACE_ID);
        if (space) {
            // The real stamp follows in the ordinary push. Before the clock is corrected, the server could refuse it.
            const record = { ...space, updatedAt: 0, changeId: '' };
            const records = [encodeWireRecord({ tableName: 'spaces', record }, new Map([[space.id, space.syncId]]))];
            await session.push({ changeToken: null, records, isInsertOnly: true });
        }
    };
}

/** True if the two Spaces have synced before, as they have when sync is turned on again after Delete Sync Data. */
function sharesTabs(snapshot: SpaceSnapshot, pages: readonly RecordLists[]): boolean {
    const tabIds = new Set(snapshot.tabs.map(({ id }) => id));
    return pages.some(({ tabs }) => tabs.some(({ id, spaceId }) => spaceId === FIRST_SPACE_ID && tabIds.has(id)));
}

async function buildReconciliation(
    accountSpace: Space,
    pages: readonly RecordLists[],
    transaction: Database,
    webEngine: WebEngine,
): Promise<ChangeSet> {
    const localSpace = await readSpaceBySyncId(transaction, FIRST_SPACE_ID);
    if (!localSpace || (localSpace.deleted === accountSpace.deleted && localSpace.name === accountSpace.name)) {
        return {};
    }
    const snapshot = await buildSpaceSnapshot(transaction, localSpace);
    if (sharesTabs(snapshot, pages)) {
        return {};
    }
    const isKept = !localSpace.deleted && (await isSpaceUsed(transaction, webEngine, localSpace));
    if (!isKept && accountSpace.deleted) {
        // The deletion is left to the pull, which knows whether another Space remains.
        return {};
    }
    const changes = renewSyncId(
        isKept ? snapshot : { ...snapshot, space: toSpaceTombstone(localSpace), themes: [] },
        accountSpace.deleted ? accountSpace : { ...accountSpace, dataStoreId: createUuid() },
    );
    // The account's Space starts with the default theme, which any pulled version replaces.
    return { ...changes, themes: [...(changes.themes ?? []), ...(createFirstLaunchRecords().themes ?? [])] };
}

/**
 * Merges with the account's Space only if that has the same name or some of the same tabs. Otherwise this device's Space
 * is a different one, so that its cookies never end up under another name, and is deleted if it was never used.
 */
export function reconcileFirstLaunchSpace(pages: readonly RecordLists[]): AppThunk<Promise<void>> {
    const accountSpace = pages.flatMap(({ spaces }) => spaces.filter(({ id }) => id === FIRST_SPACE_ID)).pop();
    // A login that is being saved must get its row before the Space is checked for use.
    return enqueueLoginTask(async (dispatch, _getState, { services: { webEngine } }) => {
        if (!accountSpace) {
            return;
        }
        await dispatch(
            commitOrThrow('passive', (_state, _now, transaction) =>
                buildReconciliation(accountSpace, pages, transaction, webEngine),
            ),
        );
    });
}
