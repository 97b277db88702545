import type { Folder, RecordMaps } from '../../types/records';
import { ORDER_GAP } from '../records/order';
import type { Yielder } from '../timeSlicing';

/** What an import must know of a Space's saved pages and folders. The parent id of a top-level item is null. */
export interface SavedItemIndex {
    savedUrls: Set<string | null>;
    /** Keyed by `getFolderKey`. */
    foldersByKey: Map<string, Folder[]>;
    /** The `order` that follows the last child. A parent without children has no entry. */
    nextOrderByParentId: Map<string | null, number>;
}

export function getFolderKey(parentId: string | null, name: string): string {
    return `${parentId} ${name}`;
}

/** A `FolderTree` has the same facts, but building one for a large Space takes several time slices. */
export async function indexSavedItems(
    { folders, tabs }: RecordMaps,
    spaceId: string,
    yieldIfDue: Yielder,
): Promise<SavedItemIndex> {
    const index: SavedItemIndex = { savedUrls: new Set(), foldersByKey: new Map(), nextOrderByParentId: new Map() };
    const { savedUrls, foldersByKey, nextOrderByParentId } = index;
    const addChildOrder = (parentId: string | null, order: number): void => {
        nextOrderByParentId.set(parentId, Math.max(nextOrderByParentId.get(parentId) ?? 0, order + ORDER_GAP));
    };
    for (const folder of folders.values()) {
        if (folder.spaceId === spaceId) {
            const key = getFolderKey(folder.parentId, folder.name);
            const sameNameFolders = foldersByKey.get(key) ?? [];
            sameNameFolders.push(folder);
            foldersByKey.set(key, sameNameFolders);
            addChildOrder(folder.parentId, folder.order);
            await yieldIfDue();
        }
    }
    for (const tab of tabs.values()) {
        if (tab.spaceId === spaceId && tab.state === 'pinned') {
            savedUrls.add(tab.savedUrl);
            addChildOrder(tab.folderId, tab.order);
            await yieldIfDue();
        }
    }
    return index;
}
