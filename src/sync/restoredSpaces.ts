// A restored Space is a new one to the server, unless the device's first sync finds its original in the account.
import { v4 as createUuid } from 'uuid';
import { readBackupLog } from '../storage/backupLog';
import type { Database } from '../storage/database';
import { buildSpaceSnapshot, readSpaceBySyncId } from '../storage/syncSpaces';
import { getSyncIdentity } from '../store/backup/spaceIdentities';
import type { AppThunk } from '../store/core/types';
import type { ChangeRule } from '../store/records/commitChanges';
import { selectSpace, selectSpaces } from '../store/spaces/spaceSelectors';
import type { ChangeSet, RecordLists, Space } from '../types/records';
import { indexById } from '../utils/collections';
import { listTombstones } from '../utils/records/tombstones';
import { adoptEngineIds, adoptSpaceIds } from '../utils/sync/originalIds';
import { commitOrThrow } from './commitOrThrow';

/** The account never had the ids that `rule` replaces, so their tombstones count as synced. */
function commitIdChanges(rule: ChangeRule): AppThunk<Promise<ChangeSet>> {
    return commitOrThrow('passive', async (state, now, transaction) => {
        const changes = await rule(state, now, transaction);
        return { ...changes, serverVersions: listTombstones(changes) };
    });
}

/** Returns no change if `space` has been deleted, or if another Space on this device is `original` already. */
async function buildSpaceChanges(
    transaction: Database,
    space: Space | undefined,
    original: Space,
    pages: readonly RecordLists[],
): Promise<ChangeSet> {
    const syncIdOwner = await readSpaceBySyncId(transaction, original.syncId);
    if (!space || (syncIdOwner && !syncIdOwner.deleted)) {
        return {};
    }
    const { spaces = [], ...changes } = adoptSpaceIds(await buildSpaceSnapshot(transaction, space), original, pages);
    // A tombstone, such as that of the unused first Space, must release its syncId before `space` takes it.
    return { ...changes, spaces: syncIdOwner ? [{ ...syncIdOwner, syncId: createUuid() }, ...spaces] : spaces };
}

/** Makes each restored Space the same Space as its original in `pages`, if it has one. */
export function reconcileRestoredSpaces(
    pages: readonly RecordLists[],
    accountKey: string | null,
): AppThunk<Promise<void>> {
    const accountSpacesById = indexById(pages.flatMap(({ spaces }) => spaces));
    const accountEngines = [...indexById(pages.flatMap(({ searchEngines }) => searchEngines)).values()];
    return async (dispatch, getState, { services }) => {
        const log = await readBackupLog(services.keyValueStore);
        for (const { id } of selectSpaces(getState()).filter(({ syncId }) => !accountSpacesById.has(syncId))) {
            const identities = log[id]?.sourceIdentities ?? [];
            const original = [...accountSpacesById.values()].find(
                ({ deleted, syncId }) => !deleted && identities.includes(getSyncIdentity(syncId, accountKey)),
            );
            if (original) {
                await dispatch(commitIdChanges(({ records }) => adoptEngineIds(records, accountEngines)));
                await dispatch(
                    commitIdChanges((state, _now, transaction) =>
                        buildSpaceChanges(transaction, selectSpace(state, id), original, pages),
                    ),
                );
            }
        }
    };
}
