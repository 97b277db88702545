import type { Folder, Tab } from '../../types/records';
import type { TabPlacement } from '../../types/sidebar';
import { groupByKey, indexById } from '../collections';
import { mergeByOrder } from '../records/order';
import type { TabLists } from './tabLists';

export type TreeItem<Item extends TabPlacement = Tab> = Item | Folder;

/** The tabs and folders of one Space. Every list is in sidebar order. */
export interface FolderTree<Item extends TabPlacement = Tab> {
    pinnedTabs: Item[];
    rootFolders: Folder[];
    todayTabs: Item[];
    /** A folder's subfolders and saved pages share one `order` sequence. An empty folder has no entry. */
    childrenByFolderId: ReadonlyMap<string, TreeItem<Item>[]>;
    foldersById: ReadonlyMap<string, Folder>;
    /** These are shown at the root, whatever their `parentId`. */
    cyclicFolders: ReadonlySet<Folder>;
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
    const foldersById = indexById(folders);
    const foldersByParentId = groupByKey(folders, ({ parentId }) => parentId);
    // Only a folder that has subfolders can be in a cycle.
    const parentFolders = [...foldersByParentId.keys()].flatMap(parentId => foldersById.get(parentId ?? '') ?? []);
    const cyclicFolders = new Set(parentFolders.filter(folder => isInCycle(folder, foldersById)));

    const childrenByFolderId = new Map<string, TreeItem<Item>[]>();
    const orphanedTabLists: Item[][] = [];
    tabsByListKey.forEach((tabs, listKey) => {
        if (foldersById.has(listKey)) {
            childrenByFolderId.set(listKey, tabs);
        } else if (listKey !== 'today' && listKey !== 'pinned') {
            orphanedTabLists.push(tabs);
        }
    });

    const rootFolderLists = [[...cyclicFolders]];
    foldersByParentId.forEach((siblings, parentId) => {
        if (parentId !== null && foldersById.has(parentId)) {
            const subfolders = siblings.filter(folder => !cyclicFolders.has(folder));
            childrenByFolderId.set(parentId, mergeByOrder(childrenByFolderId.get(parentId) ?? [], subfolders));
        } else {
            rootFolderLists.push(siblings);
        }
    });

    return {
        pinnedTabs: mergeByOrder(tabsByListKey.get('pinned') ?? [], orphanedTabLists.flat()),
        rootFolders: mergeByOrder([], rootFolderLists.flat()),
        todayTabs: tabsByListKey.get('today') ?? [],
        childrenByFolderId,
        foldersById,
        cyclicFolders,
    };
}

/** Returns undefined for null, and for a folder that the Space lacks. */
export function getFolder(tree: FolderTree<TabPlacement>, folderId: string | null): Folder | undefined {
    return folderId === null ? undefined : tree.foldersById.get(folderId);
}

/** Returns the folder that `folderId` is shown under, or undefined at the root. */
export function getParentFolder(tree: FolderTree<TabPlacement>, folderId: string): Folder | undefined {
    const folder = getFolder(tree, folderId);
    return folder && !tree.cyclicFolders.has(folder) ? getFolder(tree, folder.parentId) : undefined;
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
    const parent = getParentFolder(tree, folder.id);
    return parent ? [...getFolderPath(tree, parent), folder] : [folder];
}

/** Returns the ids of the folders that enclose `folderId`, innermost first. */
export function listAncestorIds(tree: FolderTree<TabPlacement>, folderId: string): string[] {
    const parent = getParentFolder(tree, folderId);
    return parent ? [parent.id, ...listAncestorIds(tree, parent.id)] : [];
}
