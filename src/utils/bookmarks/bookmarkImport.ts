import { IMPORT_FOLDER_NAME } from '../../constants/bookmarks';
import type { BookmarkFolder, BookmarkImportSummary, BookmarkLink, ParsedBookmarks } from '../../types/bookmarks';
import type { Folder, RecordLists, Tab } from '../../types/records';
import { groupByKey } from '../collections';
import { getOrderAfterAll, ORDER_GAP } from '../records/order';
import { createTodayTab } from '../records/tabs';
import { createRootFolder } from '../sidebar/folders';
import { filterTabs, getChildren, isFolder, listTreeItems, type FolderTree } from '../sidebar/folderTree';
import { stripCredentials } from '../url/url';
import { yieldToEventLoop } from '../yieldToEventLoop';

const RECORDS_PER_CHUNK = 2000;

interface PlannedFolder {
    name: string;
    /** The folder of an earlier import that receives `children`. Undefined if the folder is new. */
    existingFolder: Folder | undefined;
    children: (PlannedFolder | BookmarkLink)[];
}

export interface BookmarkImportPlan {
    /** Null if the file has no new link, in which case nothing is written. */
    rootFolder: PlannedFolder | null;
    summary: BookmarkImportSummary;
}

/**
 * Decides what a file adds to the Space of `tree`. A URL that is saved anywhere in the Space is skipped, so repeating
 * an import adds nothing even after its pages were moved or its folders renamed.
 */
export function planBookmarkImport(tree: FolderTree, bookmarks: ParsedBookmarks): BookmarkImportPlan {
    const savedUrls = new Set(filterTabs(listTreeItems(tree)).map(tab => tab.savedUrl));
    const skippedEntries = [...bookmarks.skippedEntries];
    let linkCount = 0;

    /** Returns null for a folder whose links are all saved already. One that is empty in the file is kept. */
    function planFolder(folder: BookmarkFolder, existingFolder: Folder | undefined): PlannedFolder | null {
        const [previousLinkCount, previousSkippedCount] = [linkCount, skippedEntries.length];
        const subfolders = existingFolder ? getChildren(tree, existingFolder.id).filter(isFolder) : [];
        const unmatchedFoldersByName = groupByKey(subfolders, ({ name }) => name);
        const children: PlannedFolder['children'] = [];
        for (const node of folder.children) {
            if ('children' in node) {
                // Each existing folder matches once, so siblings of the same name stay apart.
                const subfolder = planFolder(node, unmatchedFoldersByName.get(node.name)?.shift());
                if (subfolder) {
                    children.push(subfolder);
                }
            } else if (savedUrls.has(node.url) || savedUrls.has(stripCredentials(node.url))) {
                skippedEntries.push({ ...node, reason: 'alreadySaved' });
            } else {
                children.push(node);
                linkCount += 1;
            }
        }
        const hasOnlySavedLinks = linkCount === previousLinkCount && skippedEntries.length > previousSkippedCount;
        return hasOnlySavedLinks ? null : { name: folder.name, existingFolder, children };
    }

    const rootFolder = planFolder(
        { name: IMPORT_FOLDER_NAME, children: bookmarks.nodes },
        tree.rootFolders.find(({ name }) => name === IMPORT_FOLDER_NAME),
    );
    return rootFolder && linkCount > 0
        ? { rootFolder, summary: { linkCount, folderCount: countNewSubfolders(rootFolder), skippedEntries } }
        : { rootFolder: null, summary: { linkCount, folderCount: 0, skippedEntries } };
}

function countNewSubfolders({ children }: PlannedFolder): number {
    return children
        .filter(child => 'children' in child)
        .reduce((count, folder) => count + (folder.existingFolder ? 0 : 1) + countNewSubfolders(folder), 0);
}

function createSavedTab({ title, url }: BookmarkLink, { id: folderId, spaceId }: Folder, order: number): Tab {
    const lastVisitedAt = 0;
    const tab = createTodayTab(spaceId, url, order, lastVisitedAt);
    return { ...tab, state: 'pinned', savedUrl: tab.url, folderId, title, hasCustomTitle: title !== '' };
}

/** Creates the records of a plan. New folders are collapsed, and new items follow a folder's existing ones. */
export async function buildImportRecords(
    tree: FolderTree,
    spaceId: string,
    { rootFolder }: BookmarkImportPlan,
): Promise<Pick<RecordLists, 'folders' | 'tabs'>> {
    const folders: Folder[] = [];
    const tabs: Tab[] = [];

    async function appendFolder(plannedFolder: PlannedFolder, parentId: string | null, order: number): Promise<void> {
        const { name, existingFolder, children } = plannedFolder;
        const folder = existingFolder ?? { ...createRootFolder(spaceId, name), parentId, order, isCollapsed: true };
        if (!existingFolder) {
            folders.push(folder);
        }
        let childOrder = getOrderAfterAll(getChildren(tree, folder.id));
        for (const child of children) {
            if ('children' in child) {
                await appendFolder(child, folder.id, childOrder);
            } else {
                tabs.push(createSavedTab(child, folder, childOrder));
                if (tabs.length % RECORDS_PER_CHUNK === 0) {
                    await yieldToEventLoop();
                }
            }
            childOrder += ORDER_GAP;
        }
    }

    if (rootFolder) {
        await appendFolder(rootFolder, null, getOrderAfterAll(tree.rootFolders));
    }
    return { folders, tabs };
}
