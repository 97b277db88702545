import { v4 as createUuid } from 'uuid';
import type { ChangeSet, Folder, RecordMaps, SyncedRecord, Tab } from '../../types/records';
import { applyChanges } from '../records/records';
import { hasFixedTitle } from '../records/tabs';
import { isInCycle } from './folderTree';

export interface UndoableCommit {
    previousRecords: RecordMaps;
    changes: ChangeSet;
}

/** Maps each id that `changes` deleted to a new one, because a tombstone wins over a same-day edit in sync. */
export function createRestoredIds({ tabs = [], folders = [], splitGroups = [] }: ChangeSet): Map<string, string> {
    const tombstones = [...tabs, ...folders, ...splitGroups].filter(({ deleted }) => deleted);
    return new Map(tombstones.map(({ id }) => [id, createUuid()]));
}

/** Restores where a tab was, and keeps any browsing that it has done since. */
function revertTab(previousTab: Tab, { id, updatedAt, state, url, title, zoom, lastVisitedAt }: Tab): Tab {
    const hasNavigated = state !== 'archived' && url !== previousTab.url;
    const page = hasNavigated && { url, title: hasFixedTitle(previousTab) ? previousTab.title : title };
    return { ...previousTab, ...page, id, updatedAt, zoom, lastVisitedAt };
}

/** A folder's former parent may have been moved into it since. */
function breakCycles(records: RecordMaps, folders: Folder[]): Folder[] {
    const foldersById = applyChanges(records, { folders }).folders;
    return folders.map(folder => (isInCycle(folder, foldersById) ? { ...folder, parentId: null } : folder));
}

/**
 * Returns the changes that revert a move, archiving or deletion. A record that has been deleted since stays deleted.
 * `storedTabs` are the current rows, archived ones included, of the tabs that the commit wrote.
 */
export function buildUndoChanges(
    { previousRecords, changes }: UndoableCommit,
    restoredIds: ReadonlyMap<string, string>,
    records: RecordMaps,
    storedTabs: readonly Tab[],
): ChangeSet {
    const mapReference = (id: string | null): string | null => (id === null ? null : (restoredIds.get(id) ?? id));

    function revertTable<Item extends SyncedRecord>(
        writtenItems: readonly Item[] | undefined,
        previousById: ReadonlyMap<string, Item>,
        currentById: ReadonlyMap<string, Item>,
        revertItem: (previous: Item, current: Item) => Item,
    ): Item[] {
        const previousItems = (writtenItems ?? []).flatMap(({ id }) => previousById.get(id) ?? []);
        return previousItems.flatMap(previous => {
            const restoredId = restoredIds.get(previous.id);
            if (restoredId) {
                return { ...previous, id: restoredId };
            }
            const current = currentById.get(previous.id);
            return current ? revertItem(previous, current) : [];
        });
    }

    const tabsById = new Map(storedTabs.filter(tab => !tab.deleted).map(tab => [tab.id, tab]));
    const tabs = revertTable(changes.tabs, previousRecords.tabs, tabsById, revertTab).map(tab => ({
        ...tab,
        folderId: mapReference(tab.folderId),
        splitGroupId: mapReference(tab.splitGroupId),
    }));
    const folders = revertTable(
        changes.folders,
        previousRecords.folders,
        records.folders,
        ({ spaceId, parentId, order }, folder) => ({ ...folder, spaceId, parentId, order }),
    ).map(folder => ({ ...folder, parentId: mapReference(folder.parentId) }));
    const splitGroups = revertTable(
        changes.splitGroups,
        previousRecords.splitGroups,
        records.splitGroups,
        ({ spaceId }, group) => ({ ...group, spaceId }),
    );
    return { tabs, folders: breakCycles(records, folders), splitGroups };
}
