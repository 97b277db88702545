import type { Folder, Tab } from '../../types/records';
import type { TabPlacement } from '../../types/sidebar';
import { groupByKey } from '../collections';
import { mergeByOrder } from '../records/order';
import type { TabLists } from './tabLists';

export type TreeItem<Item extends TabPlacement = Tab> = Item | Folder;

/** The tabs and folders of one Space. Every list is in sidebar order. */
export interface FolderTree<Item extends TabPlacement = Tab> {
    pinnedTabs: Item[];
    rootFolders: Folder[];
    todayTabs: Item[];
    /** A folder's subfolders and saved pages share one `order` sequence. There is no entry for null. */
    childrenByFolderId: ReadonlyMap<string | null, TreeItem<Item>[]>;
    /** The parent that each folder is shown under; null at the root. */
    parentByFolderId: ReadonlyMap<string, Folder | null>;
}

export function isFolder(item: TreeItem<TabPlacement>): item is Folder {
    return 'parentId' in item;
}

/** True if following `parentId` from `folder` leads back to it. */
export function isInCycle(folder: Folder, foldersById: ReadonlyMap<string | null, Folder>): boolean {
    const ancestorIds = new Set<string>();
    let ancestorId = folder.parentId;
    while (ancestorId !== null && !ancestorIds.has(ancestorId)) {
        ancestorIds.add(ancestorId);
        ancestorId = foldersById.get(ancestorId)?.parentId ?? null;
    }
    return ancestorIds.has(folder.id);
}

/**
 * Arranges the folders and unarchived tabs of one Space. Sync can deliver a child without its parent, or merge two
 * moves into a cycle: such a folder is placed at the root and such a page in Pinned, and no record changes.
 */
export function assembleFolderTree<Item extends TabPlacement>(
    folders: readonly Folder[],
    { tabsByListKey }: TabLists<Item>,
): FolderTree<Item> {
    const foldersById = new Map<string | null, Folder>();
    const childrenByFolderId = new Map<string | null, TreeItem<Item>[]>();
    const parentIds = new Set<string | null>();
    for (const folder of folders) {
        foldersById.set(folder.id, folder);
        childrenByFolderId.set(folder.id, tabsByListKey.get(folder.id) ?? []);
        parentIds.add(folder.parentId);
    }

    // Only a folder that has subfolders can be in a cycle.
    const findParent = (folder: Folder): Folder | null =>
        parentIds.has(folder.id) && isInCycle(folder, foldersById) ? null : (foldersById.get(folder.parentId) ?? null);
    const foldersByParent = groupByKey(folders, findParent);
    const parentByFolderId = new Map<string, Folder | null>();
    for (const [parent, subfolders] of foldersByParent) {
        subfolders.forEach(({ id }) => parentByFolderId.set(id, parent));
        if (parent) {
            childrenByFolderId.set(parent.id, mergeByOrder(childrenByFolderId.get(parent.id) ?? [], subfolders));
        }
    }

    const orphanedTabs = [...tabsByListKey.keys()]
        .filter(listKey => listKey !== 'today' && listKey !== 'pinned' && !foldersById.has(listKey))
        .flatMap(listKey => tabsByListKey.get(listKey) ?? []);
    return {
        pinnedTabs: mergeByOrder(tabsByListKey.get('pinned') ?? [], orphanedTabs),
        rootFolders: mergeByOrder([], foldersByParent.get(null) ?? []),
        todayTabs: tabsByListKey.get('today') ?? [],
        childrenByFolderId,
        parentByFolderId,
    };
}

export function getChildren<Item extends TabPlacement>(tree: FolderTree<Item>, folderId: string): TreeItem<Item>[] {
    return tree.childrenByFolderId.get(folderId) ?? [];
}

/** Returns each of `items` followed by its descendants, depth first. */
export function listWithDescendants<Item extends TabPlacement>(
    tree: FolderTree<Item>,
    items: readonly TreeItem<Item>[],
): TreeItem<Item>[] {
    const listedItems: TreeItem<Item>[] = [];
    const appendItem = (item: TreeItem<Item>): void => {
        listedItems.push(item);
        if (isFolder(item)) {
            getChildren(tree, item.id).forEach(appendItem);
        }
    };
    items.forEach(appendItem);
    return listedItems;
}

/** Returns every tab and folder in sidebar order, including those in collapsed folders. */
export function listTreeItems<Item extends TabPlacement>(tree: FolderTree<Item>): TreeItem<Item>[] {
    return listWithDescendants(tree, [...tree.pinnedTabs, ...tree.rootFolders]).concat(tree.todayTabs);
}

export function filterTabs<Item extends TabPlacement>(items: readonly TreeItem<Item>[]): Item[] {
    return items.filter((item): item is Item => !isFolder(item));
}

/** Returns the folders from the root down to `folder`, inclusive. */
export function getFolderPath(tree: FolderTree, folder: Folder): Folder[] {
    const parent = tree.parentByFolderId.get(folder.id);
    return parent ? [...getFolderPath(tree, parent), folder] : [folder];
}

/** Returns the ids of the folders that enclose `folderId`, innermost first. */
export function listAncestorIds(tree: FolderTree<TabPlacement>, folderId: string): string[] {
    const parent = tree.parentByFolderId.get(folderId);
    return parent ? [parent.id, ...listAncestorIds(tree, parent.id)] : [];
}
