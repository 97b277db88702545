import { IMPORT_FOLDER_NAME } from '../../constants/bookmarks';
import type {
    BookmarkFolder,
    BookmarkImportSummary,
    BookmarkLink,
    BookmarkNode,
    ParsedBookmarks,
} from '../../types/bookmarks';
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
    /** The folder at the same path that receives `children`. Undefined if the folder is new. */
    existingFolder: Folder | undefined;
    children: PlannedNode[];
}

type PlannedNode = PlannedFolder | BookmarkLink;

export interface BookmarkImportPlan {
    /** The pins and the top-level folders. Empty if the file has no new link. */
    rootNodes: PlannedNode[];
    summary: BookmarkImportSummary;
}

/**
 * Decides what a file adds to the Space of `tree`. A URL that is saved anywhere in the Space is skipped, so repeating
 * an import adds nothing even after its pages were moved or its folders renamed.
 */
export function planBookmarkImport(tree: FolderTree, bookmarks: ParsedBookmarks): BookmarkImportPlan {
    const { isAtollExport } = bookmarks;
    const savedUrls = new Set(filterTabs(listTreeItems(tree)).map(tab => tab.savedUrl));
    const skippedEntries = [...bookmarks.skippedEntries];
    let linkCount = 0;

    /** Returns null for a folder whose links are all saved already. One that is empty in the file is kept. */
    function planFolder(folder: BookmarkFolder, existingFolder: Folder | undefined): PlannedFolder | null {
        const [previousLinkCount, previousSkippedCount] = [linkCount, skippedEntries.length];
        const subfolders = existingFolder ? getChildren(tree, existingFolder.id).filter(isFolder) : [];
        const children = planNodes(folder.children, subfolders);
        const hasOnlySavedLinks = linkCount === previousLinkCount && skippedEntries.length > previousSkippedCount;
        return hasOnlySavedLinks ? null : { name: folder.name, existingFolder, children };
    }

    function planNodes(nodes: readonly BookmarkNode[], existingFolders: readonly Folder[]): PlannedNode[] {
        const unmatchedFoldersByName = groupByKey(existingFolders, ({ name }) => name);
        const plannedNodes: PlannedNode[] = [];
        for (const node of nodes) {
            if ('children' in node) {
                // Each existing folder matches once, so siblings of the same name stay apart.
                const folder = planFolder(node, unmatchedFoldersByName.get(node.name)?.shift());
                if (folder) {
                    plannedNodes.push(folder);
                }
            } else if (savedUrls.has(node.url) || savedUrls.has(stripCredentials(node.url))) {
                skippedEntries.push({ ...node, reason: 'alreadySaved' });
            } else {
                plannedNodes.push(node);
                linkCount += 1;
            }
        }
        return plannedNodes;
    }

    const fileNodes = isAtollExport ? bookmarks.nodes : [{ name: IMPORT_FOLDER_NAME, children: bookmarks.nodes }];
    const rootNodes = planNodes(fileNodes, tree.rootFolders);
    if (linkCount === 0) {
        return { rootNodes: [], summary: { linkCount, folderCount: 0, skippedEntries, isAtollExport } };
    }
    const countedNodes = isAtollExport ? rootNodes : filterFolders(rootNodes).flatMap(({ children }) => children);
    return {
        rootNodes,
        summary: { linkCount, folderCount: countNewFolders(countedNodes), skippedEntries, isAtollExport },
    };
}

function filterFolders(nodes: readonly PlannedNode[]): PlannedFolder[] {
    return nodes.filter(node => 'children' in node);
}

function countNewFolders(nodes: readonly PlannedNode[]): number {
    return filterFolders(nodes).reduce(
        (count, folder) => count + (folder.existingFolder ? 0 : 1) + countNewFolders(folder.children),
        0,
    );
}

function createSavedTab({ title, url }: BookmarkLink, spaceId: string, folderId: string | null, order: number): Tab {
    const lastVisitedAt = 0;
    const tab = createTodayTab(spaceId, url, order, lastVisitedAt);
    return { ...tab, state: 'pinned', savedUrl: tab.url, folderId, title };
}

/** Creates the records of a plan. New folders are collapsed, and new items follow the existing ones of their list. */
export async function buildImportRecords(
    tree: FolderTree,
    spaceId: string,
    { rootNodes }: BookmarkImportPlan,
): Promise<Pick<RecordLists, 'folders' | 'tabs'>> {
    const folders: Folder[] = [];
    const tabs: Tab[] = [];

    async function appendNodes(nodes: readonly PlannedNode[], parentId: string | null): Promise<void> {
        let order = getOrderAfterAll(
            parentId === null ? [...tree.pinnedTabs, ...tree.rootFolders] : getChildren(tree, parentId),
        );
        for (const node of nodes) {
            if ('children' in node) {
                const { name, existingFolder, children } = node;
                const folder = existingFolder ?? {
                    ...createRootFolder(spaceId, name),
                    parentId,
                    order,
                    isCollapsed: true,
                };
                if (!existingFolder) {
                    folders.push(folder);
                }
                await appendNodes(children, folder.id);
            } else {
                tabs.push(createSavedTab(node, spaceId, parentId, order));
                if (tabs.length % RECORDS_PER_CHUNK === 0) {
                    await yieldToEventLoop();
                }
            }
            order += ORDER_GAP;
        }
    }

    await appendNodes(rootNodes, null);
    return { folders, tabs };
}
