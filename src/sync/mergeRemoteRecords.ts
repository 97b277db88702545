import { v4 as createUuid } from 'uuid';
import type { Database } from '../storage/database';
import { readRecordsById } from '../storage/records';
import { removeSpaceDeletion, writeSpaceDeletion } from '../storage/spaceDeletions';
import { buildSpaceSnapshot, readDeletedSpaceIds, takeSpaceSnapshot, writeSpaceSnapshot } from '../storage/syncSpaces';
import type { RootState } from '../store/core/types';
import type { ChangeSet, RecordByTable, RecordLists, RecordTableName, Space } from '../types/records';
import { applyChanges } from '../utils/records/records';
import { combineTabVersions, isRemoteNewer, mergeTab } from '../utils/sync/syncMerge';
import { createReplacementSpace } from '../utils/sync/syncSpaces';

type RecordMerger<Item> = (remote: Item, local?: Item) => Item;

/** Returns the pulled Space with this device's data store. A deletion is recorded as unconfirmed. */
async function mergeSpace(transaction: Database, remote: Space, liveLocal: Space | undefined): Promise<Space> {
    if (remote.deleted) {
        if (liveLocal) {
            await writeSpaceSnapshot(transaction, await buildSpaceSnapshot(transaction, liveLocal));
            await writeSpaceDeletion(transaction, liveLocal, false);
        }
        return remote;
    }
    if (liveLocal) {
        return { ...remote, dataStoreId: liveLocal.dataStoreId };
    }
    // An edit on a later day wins over a deletion. If that was unconfirmed, the Space gets its local data back.
    const snapshot = await takeSpaceSnapshot(transaction, remote.id);
    if (snapshot) {
        await removeSpaceDeletion(transaction, remote.id);
    }
    return { ...remote, dataStoreId: snapshot?.space.dataStoreId ?? createUuid() };
}

/** The change rule of a pull: each pulled version that wins, combined with the fields that are local to this device. */
export async function mergeRemoteRecords(
    state: RootState,
    transaction: Database,
    pages: readonly RecordLists[],
): Promise<ChangeSet> {
    async function mergeTable<Name extends RecordTableName>(
        tableName: Name,
        mergeRecord: RecordMerger<RecordByTable[Name]> = remote => remote,
        combineVersions: RecordMerger<RecordByTable[Name]> = remote => remote,
    ): Promise<RecordByTable[Name][]> {
        // A record that changed during the download is in two pages; the later version is the winner.
        const versions = pages.flatMap((page): RecordByTable[Name][] => page[tableName]);
        const remotes = [...new Map(versions.map(remote => [remote.id, remote])).values()];
        const ids = remotes.map(({ id }) => id);
        const locals = ids.length > 0 ? await readRecordsById(transaction, tableName, ids) : [];
        const localById = new Map(locals.map(local => [local.id, local]));
        return remotes
            .map(remote => combineVersions(remote, localById.get(remote.id)))
            .filter(remote => isRemoteNewer(remote, localById.get(remote.id)))
            .map(remote => mergeRecord(remote, localById.get(remote.id)));
    }

    const spaces: Space[] = [];
    for (const space of await mergeTable('spaces')) {
        spaces.push(await mergeSpace(transaction, space, state.records.spaces.get(space.id)));
    }
    const hasSpaceLeft = applyChanges(state.records, { spaces }).spaces.size > 0;
    const replacement = hasSpaceLeft
        ? { spaces: [], themes: [] }
        : createReplacementSpace([...(await readDeletedSpaceIds(transaction)), ...spaces.map(({ id }) => id)]);

    const combinedChangeId = createUuid();
    const tabs = await mergeTable(
        'tabs',
        (remote, local) => mergeTab(remote, local, state.settings.serverClockOffsetMs),
        (remote, local) => combineTabVersions(remote, local, combinedChangeId),
    );
    const combinedTabs = tabs.filter(({ changeId }) => changeId === combinedChangeId);

    return {
        spaces: [...spaces, ...replacement.spaces],
        themes: [...(await mergeTable('themes')), ...replacement.themes],
        unsyncedIds: [...replacement.spaces, ...replacement.themes, ...combinedTabs].map(({ id }) => id),
        tabs,
        folders: await mergeTable('folders', (remote, local = remote) => ({
            ...remote,
            isCollapsed: local.isCollapsed,
        })),
        splitGroups: await mergeTable('splitGroups', (remote, local = remote) => ({
            ...remote,
            activeIndex: local.activeIndex,
        })),
        searchEngines: await mergeTable('searchEngines'),
        searchDefaults: await mergeTable('searchDefaults'),
    };
}
