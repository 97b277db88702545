import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import type { ChangeSet, RecordMaps } from '../../types/records';
import type { Container, ContainerPosition } from '../../types/sidebar';
import { groupByKey } from '../collections';
import { insertAtIndex } from '../records/order';
import { toUngroupedTab } from '../records/tabs';
import { RefusalError } from '../refusalError';
import { isHttpUrl } from '../url/url';
import {
    filterTabs,
    getChildren,
    getFolder,
    isFolder,
    isInCycle,
    listWithDescendants,
    type FolderTree,
    type TreeItem,
} from './folderTree';
import { findCompleteGroups, type SpaceContents } from './spaceContents';

function requireSavableUrl(url: string): string {
    if (!isHttpUrl(url)) {
        throw new RefusalError('Only web pages can be saved.');
    }
    if (url.length > MAX_URL_LENGTH) {
        throw new RefusalError("That page's address is too long to save.");
    }
    return url;
}

/** Pinned and Today hold no folders, so a folder that is sent there goes to the root. */
function assignContainer(item: TreeItem, container: Container, now: number): TreeItem {
    const folderId = container.kind === 'folder' ? container.folderId : null;
    if (isFolder(item)) {
        return { ...item, parentId: folderId };
    }
    if (container.kind !== 'today') {
        return { ...item, state: 'pinned', folderId, savedUrl: item.savedUrl ?? requireSavableUrl(item.url) };
    }
    // Without a new `lastVisitedAt`, a page that was saved long ago would be auto-archived at once.
    return item.state === 'today' ? item : { ...item, state: 'today', folderId, savedUrl: null, lastVisitedAt: now };
}

function getSiblings(tree: FolderTree, item: TreeItem): readonly TreeItem[] {
    if (isFolder(item)) {
        const parent = getFolder(tree, item.parentId);
        return parent ? getChildren(tree, parent.id) : tree.rootFolders;
    }
    if (item.state === 'today') {
        return tree.todayTabs;
    }
    const folder = getFolder(tree, item.folderId);
    return folder ? getChildren(tree, folder.id) : tree.pinnedTabs;
}

/** Gives each of `items` an `order` in the list of `tree` that its fields name, keeping their relative order. */
function assignOrders(tree: FolderTree, items: readonly TreeItem[], afterId?: string | null): TreeItem[] {
    const movedIds = new Set(items.map(({ id }) => id));
    return [...groupByKey(items, item => getSiblings(tree, item))].flatMap(([allSiblings, movedItems]) => {
        const siblings = allSiblings.filter(({ id }) => !movedIds.has(id));
        const previousIndex = siblings.findIndex(({ id }) => id === afterId);
        const defaultIndex = afterId === null || allSiblings === tree.todayTabs ? 0 : siblings.length;
        return insertAtIndex(siblings, movedItems, previousIndex === -1 ? defaultIndex : previousIndex + 1);
    });
}

/** Returns `items`, which may be new, with the fields that put them at `position`. */
export function assignPositions(
    tree: FolderTree,
    items: readonly TreeItem[],
    position: ContainerPosition,
    now: number,
): TreeItem[] {
    if (position.kind === 'folder' && position.folderId !== null && !tree.foldersById.has(position.folderId)) {
        throw new RefusalError('That folder has been deleted.');
    }
    const assignedItems = items.map(item => assignContainer(item, position, now));
    return assignOrders(tree, assignedItems, position.afterId);
}

export function moveWithinSpace(
    records: RecordMaps,
    tree: FolderTree,
    items: readonly TreeItem[],
    position: ContainerPosition,
    now: number,
): ChangeSet {
    const subtreeItems = listWithDescendants(tree, items.filter(isFolder));
    if (position.kind === 'folder' && subtreeItems.some(({ id }) => id === position.folderId)) {
        throw new RefusalError("A folder can't be moved into itself.");
    }
    const positionedItems = assignPositions(tree, items, position, now);
    const positionedFolders = positionedItems.filter(isFolder);
    // The folders of a cycle are shown at the root. Storing that keeps them there when one of them moves.
    const repairedFolders = (positionedFolders.length > 0 ? tree.rootFolders : [])
        .filter(folder => isInCycle(folder, records.folders) && !positionedFolders.some(({ id }) => id === folder.id))
        .map(folder => ({ ...folder, parentId: null }));
    return {
        tabs: filterTabs(positionedItems),
        folders: [...positionedFolders, ...repairedFolders],
    };
}

export function moveBetweenSpaces(
    records: RecordMaps,
    source: SpaceContents,
    items: readonly TreeItem[],
    spaceId: string,
    targetTree: FolderTree,
): ChangeSet {
    const rootItems = items.map(item => (isFolder(item) ? { ...item, parentId: null } : { ...item, folderId: null }));
    const descendants = items.flatMap(item => listWithDescendants(source, [item]).slice(1));
    const changedItems = [...assignOrders(targetTree, rootItems), ...descendants];
    const splitGroups = findCompleteGroups(records, source, filterTabs(changedItems));
    const tabs = filterTabs(changedItems).map(tab => {
        const keepsGroup = tab.spaceId === spaceId || splitGroups.some(({ id }) => id === tab.splitGroupId);
        return { ...(keepsGroup ? tab : toUngroupedTab(tab)), spaceId };
    });
    return {
        tabs,
        folders: changedItems.filter(isFolder).map(folder => ({ ...folder, spaceId })),
        splitGroups: splitGroups.map(group => ({ ...group, spaceId })),
    };
}
