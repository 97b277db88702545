import type { RecordMaps, SplitGroup, Tab } from '../../types/records';
import type { TabPlacement } from '../../types/sidebar';
import {
    filterTabs,
    getChildren,
    isFolder,
    listTreeItems,
    listWithDescendants,
    type FolderTree,
    type TreeItem,
} from './folderTree';

/** Everything that the sidebar shows of one Space. */
export interface SpaceContents<Item extends TabPlacement = Tab> extends FolderTree<Item> {
    membersByGroupId: ReadonlyMap<string, Item[]>;
}

/** The structure of a Space's contents, without the titles and URLs that browsing changes. */
export type TabTree = SpaceContents<TabPlacement>;

/** Returns the members of the Split View group of `tab` in column order, or `tab` alone. */
export function getGroupTabs<Item extends TabPlacement>({ membersByGroupId }: SpaceContents<Item>, tab: Item): Item[] {
    const members = tab.splitGroupId === null ? undefined : membersByGroupId.get(tab.splitGroupId);
    return members?.some(({ id }) => id === tab.id) ? members : [tab];
}

/**
 * Returns the tabs that are moved or removed with the row of `tab`. The Today tabs of a Split View group share one row,
 * at the position of the first. A saved page always has its own.
 */
export function getRowTabs<Item extends TabPlacement>(contents: SpaceContents<Item>, tab: Item): Item[] {
    return tab.state === 'today' ? getGroupTabs(contents, tab).filter(({ state }) => state === 'today') : [tab];
}

export function hasOwnRow(contents: TabTree, tab: TabPlacement): boolean {
    return getRowTabs(contents, tab)[0].id === tab.id;
}

/** Returns every tab in sidebar order, with the tabs of a Split View group together. */
export function listTabsInRowOrder<Item extends TabPlacement>(contents: SpaceContents<Item>): Item[] {
    const tabs: Item[] = [];
    filterTabs(listTreeItems(contents)).forEach(tab => {
        if (tab.splitGroupId === null) {
            tabs.push(tab);
        } else if (getGroupTabs(contents, tab)[0].id === tab.id) {
            tabs.push(...getGroupTabs(contents, tab));
        }
    });
    return tabs;
}

/**
 * Resolves `itemIds` to records in sidebar order. A tab brings the other tabs of its row, and an item inside
 * one of the listed folders is omitted, because it goes wherever that folder goes.
 */
export function resolveItems(contents: SpaceContents, itemIds: readonly string[]): TreeItem[] {
    const idSet = new Set(itemIds);
    const items = listTreeItems(contents)
        .filter(({ id }) => idSet.has(id))
        .flatMap<TreeItem>(item => (isFolder(item) ? item : getRowTabs(contents, item)));
    const children = items.filter(isFolder).flatMap(({ id }) => getChildren(contents, id));
    const descendants = new Set(listWithDescendants(contents, children));
    return [...new Set(items)].filter(item => !descendants.has(item));
}

export function resolveItemsWithDescendants(contents: SpaceContents, itemIds: readonly string[]): TreeItem[] {
    return listWithDescendants(contents, resolveItems(contents, itemIds));
}

/** Returns the Split View groups whose members are all among `tabs`. */
export function findCompleteGroups(records: RecordMaps, contents: SpaceContents, tabs: readonly Tab[]): SplitGroup[] {
    const tabIds = new Set(tabs.map(({ id }) => id));
    return [...contents.membersByGroupId]
        .filter(([, members]) => members.every(({ id }) => tabIds.has(id)))
        .flatMap(([groupId]) => records.splitGroups.get(groupId) ?? []);
}
