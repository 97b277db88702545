import type { Database } from '../storage/database';
import { readRecordsById } from '../storage/records';
import { readSyncBases } from '../storage/syncBases';
import { readAllSpaces } from '../storage/syncSpaces';
import type { RootState } from '../store/core/types';
import type {
    ChangeSet,
    RecordByTable,
    RecordEntry,
    RecordLists,
    RecordTableName,
    SyncedRecord,
    Tab,
} from '../types/records';
import { indexById } from '../utils/collections';
import { applyChanges, stampChanges } from '../utils/records/records';
import { combineChanges } from '../utils/sync/combineChanges';
import { translateSpaceId } from '../utils/sync/syncCodec';
import { keepLocalTabFields, mergeVersions } from '../utils/sync/syncMerge';
import { createReplacementSpace } from '../utils/sync/syncSpaces';
import { continueBusyPages } from './continueBusyPages';
import { mergeSpaces } from './mergeSpaces';

type LocalFieldMerger<Item> = (record: Item, local?: Item) => Item;

/** The change rule of a pull: merges the server's versions with this device's, and keeps the device-local fields. */
export async function mergeRemoteRecords(
    state: RootState,
    now: number,
    transaction: Database,
    pages: readonly RecordLists[],
): Promise<ChangeSet> {
    const storedSpaces = await readAllSpaces(transaction);
    const spaceIdBySyncId = new Map(storedSpaces.map(({ id, syncId }) => [syncId, id]));
    const serverVersions: RecordEntry[] = [];
    const deletedSpaceIds = new Set(storedSpaces.filter(({ deleted }) => deleted).map(({ id }) => id));

    /** `deleteOrphanedRecords` deletes such a page anew, which tells the device that saved it that it was unseen. */
    function isSavedInDeletedSpace(record: SyncedRecord | Tab): boolean {
        return 'state' in record && record.state === 'pinned' && deletedSpaceIds.has(record.spaceId);
    }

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
            const stored = localById.get(id);
            const local = stored?.deleted && isSavedInDeletedSpace(remote) ? undefined : stored;
            const merged = mergeVersions(tableName, remote, local, baseById.get(id));
            return merged === local ? [] : [keepLocalFields(merged, local)];
        });
    }

    const tabs = await mergeTable('tabs', (tab, local) =>
        keepLocalTabFields(tab, local, state.settings.serverClockOffsetMs),
    );
    const { spaces, restoredPages } = await mergeSpaces(
        transaction,
        state.records.spaces,
        await mergeTable('spaces'),
        tabs,
    );
    const hasSpaceLeft = applyChanges(state.records, { spaces }).spaces.size > 0;
    const deletedSyncIds = [...storedSpaces, ...spaces].filter(({ deleted }) => deleted).map(({ syncId }) => syncId);
    const replacement = hasSpaceLeft ? { spaces: [], themes: [] } : createReplacementSpace(deletedSyncIds);

    const changes: ChangeSet = {
        spaces: [...spaces, ...replacement.spaces],
        themes: [...(await mergeTable('themes')), ...replacement.themes],
        tabs,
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
    return [stampChanges({ tabs: restoredPages }, 0), continueBusyPages(state, changes, now)].reduce(
        combineChanges,
        changes,
    );
}
