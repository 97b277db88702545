import { v4 as createUuid } from 'uuid';
import { UNSTAMPED_FIELDS } from '../../constants/records';
import { COMPACT_INDENT_WIDTH, INDENT_WIDTH, MAX_INDENT_DEPTH } from '../../constants/sidebar';
import type { Folder } from '../../types/records';
import { ORDER_GAP } from '../records/order';
import { formatPageTitle } from '../records/tabs';
import { matchesAllWords, normalizeSearchText, splitSearchWords } from '../textSearch';
import { validateName } from '../validateName';
import { filterTabs, getChildren, getFolderPath, isFolder, type FolderTree, type TreeItem } from './folderTree';

const MAX_FOLDER_NAME_LENGTH = 100;

export interface FolderChoice {
    folder: Folder;
    /** The number of enclosing folders. */
    depth: number;
    hasSubfolders: boolean;
}

/** Returns the user-facing error for `name`, or null if it is valid. */
export function validateFolderName(name: string): string | null {
    return validateName(name, MAX_FOLDER_NAME_LENGTH);
}

export function createRootFolder(spaceId: string, name: string): Folder {
    return { id: createUuid(), ...UNSTAMPED_FIELDS, spaceId, parentId: null, name, order: 0, isCollapsed: false };
}

export function formatFolderPath(tree: FolderTree, folder: Folder): string {
    return getFolderPath(tree, folder)
        .map(({ name }) => name)
        .join(' / ');
}

/** Lists the folders whose name matches `query` in tree order, without `excludedIds` and their subfolders. */
export function listFolderChoices(
    tree: FolderTree,
    query: string,
    excludedIds: readonly string[] = [],
): FolderChoice[] {
    const words = splitSearchWords(query);
    const listSubtree = (folder: Folder, depth: number): FolderChoice[] => {
        if (excludedIds.includes(folder.id)) {
            return [];
        }
        const subfolders = getChildren(tree, folder.id).filter(isFolder);
        const descendants = subfolders.flatMap(subfolder => listSubtree(subfolder, depth + 1));
        return [{ folder, depth, hasSubfolders: descendants.length > 0 }, ...descendants];
    };
    return tree.rootFolders
        .flatMap(folder => listSubtree(folder, 0))
        .filter(({ folder }) => matchesAllWords(normalizeSearchText(folder.name), words));
}

/** Gives siblings new orders: folders and then pages, each by name in the device's language, with numbers by value. */
export function sortItemsByName(items: readonly TreeItem[]): TreeItem[] {
    const collator = new Intl.Collator(undefined, { numeric: true });
    const sortedItems = items
        .map(item => ({ item, name: isFolder(item) ? item.name : formatPageTitle(item) }))
        .sort((first, second) => collator.compare(first.name, second.name))
        .map(({ item }) => item);
    return [...sortedItems.filter(isFolder), ...filterTabs(sortedItems)].map((item, index) => ({
        ...item,
        order: index * ORDER_GAP,
    }));
}

export function getIndentWidth(depth: number, isCompact: boolean): number {
    return Math.min(depth, MAX_INDENT_DEPTH) * (isCompact ? COMPACT_INDENT_WIDTH : INDENT_WIDTH);
}
