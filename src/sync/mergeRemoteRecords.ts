import { v4 as createUuid } from 'uuid';
import type { Database } from '../storage/database';
import { readRecordsById } from '../storage/records';
import { removeSpaceDeletion, writeSpaceDeletion } from '../storage/spaceDeletions';
import { readSyncBases } from '../storage/syncBases';
import { buildSpaceSnapshot, readAllSpaces, takeSpaceSnapshot, writeSpaceSnapshot } from '../storage/syncSpaces';
import type { RootState } from '../store/core/types';
import type { ChangeSet, RecordByTable, RecordEntry, RecordLists, RecordTableName, Space } from '../types/records';
import { indexById } from '../utils/collections';
import { applyChanges } from '../utils/records/records';
import { translateSpaceId } from '../utils/sync/syncCodec';
import { keepLocalTabFields, mergeVersions } from '../utils/sync/syncMerge';
import { createReplacementSpace } from '../utils/sync/syncSpaces';

type LocalFieldMerger<Item> = (record: Item, local?: Item) => Item;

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

/** The change rule of a pull: merges the server's versions with this device's, and keeps the device-local fields. */
export async function mergeRemoteRecords(
    state: RootState,
    transaction: Database,
    pages: readonly RecordLists[],
): Promise<Required<ChangeSet>> {
    const storedSpaces = await readAllSpaces(transaction);
    const spaceIdBySyncId = new Map(storedSpaces.map(({ id, syncId }) => [syncId, id]));
    const serverVersions: RecordEntry[] = [];

    /** Resolves the records that change. */
    async function mergeTable<Name extends RecordTableName>(
        tableName: Name,
        keepLocalFields: LocalFieldMerger<RecordByTable[Name]> = record => record,
    ): Promise<RecordByTable[Name][]> {
        // A record that changed during the download is in two pages, and the later version counts.
        const pulledRecords = pages.flatMap((page): RecordByTable[Name][] => page[tableName]);
        const remoteById = indexById(pulledRecords.map(record => translateSpaceId(record, spaceIdBySyncId)));
        if (remoteById.size === 0) {
            return [];
        }
        const ids = [...remoteById.keys()];
        const localById = indexById(await readRecordsById(transaction, tableName, ids));
        const baseById = indexById(await readSyncBases(transaction, tableName, ids));
        return [...remoteById].flatMap(([id, remote]) => {
            serverVersions.push({ tableName, record: remote });
            const local = localById.get(id);
            const merged = mergeVersions(tableName, remote, local, baseById.get(id));
            return merged === local ? [] : [keepLocalFields(merged, local)];
        });
    }

    const spaces: Space[] = [];
    for (const space of await mergeTable('spaces')) {
        spaces.push(await mergeSpace(transaction, space, state.records.spaces.get(space.id)));
    }
    const hasSpaceLeft = applyChanges(state.records, { spaces }).spaces.size > 0;
    const deletedSyncIds = [...storedSpaces, ...spaces].filter(({ deleted }) => deleted).map(({ syncId }) => syncId);
    const replacement = hasSpaceLeft ? { spaces: [], themes: [] } : createReplacementSpace(deletedSyncIds);
    const { serverClockOffsetMs } = state.settings;

    return {
        spaces: [...spaces, ...replacement.spaces],
        themes: [...(await mergeTable('themes')), ...replacement.themes],
        tabs: await mergeTable('tabs', (tab, local) => keepLocalTabFields(tab, local, serverClockOffsetMs)),
        folders: await mergeTable('folders', (folder, local = folder) => ({
            ...folder,
            isCollapsed: local.isCollapsed,
        })),
        splitGroups: await mergeTable('splitGroups', (group, local = group) => ({
            ...group,
            activeIndex: local.activeIndex,
        })),
        searchEngines: await mergeTable('searchEngines'),
        searchDefaults: await mergeTable('searchDefaults'),
        serverVersions,
    };
}
