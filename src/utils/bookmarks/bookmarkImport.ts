import { IMPORT_FOLDER_NAME } from '../../constants/bookmarks';
import type {
    BookmarkFolder,
    BookmarkImportSummary,
    BookmarkLink,
    BookmarkNode,
    ParsedBookmarks,
} from '../../types/bookmarks';
import type { Folder, RecordLists, RecordMaps, Tab } from '../../types/records';
import { compareByOrder, ORDER_GAP } from '../records/order';
import { createTodayTab } from '../records/tabs';
import { createRootFolder } from '../sidebar/folders';
import { createYielder } from '../timeSlicing';
import { stripCredentials } from '../url/url';
import { getFolderKey, indexSavedItems, type SavedItemIndex } from './savedItemIndex';

const RECORDS_PER_BATCH = 4000;

interface PlannedFolder {
    name: string;
    /** The folder at the same path that receives `children`. Undefined if the folder is new. */
    existingFolder: Folder | undefined;
    children: PlannedNode[];
}

type PlannedNode = PlannedFolder | BookmarkLink;

type RecordBatch = Pick<RecordLists, 'folders' | 'tabs'>;

export interface BookmarkImportPlan extends Pick<SavedItemIndex, 'nextOrderByParentId'> {
    spaceId: string;
    /** The pins and the top-level folders. Empty if the file has no new link. */
    rootNodes: PlannedNode[];
    summary: BookmarkImportSummary;
}

/**
 * Decides what a file adds to a Space. A URL that is saved anywhere in the Space is skipped, so repeating an import
 * adds nothing even after its pages were moved or its folders renamed.
 */
export async function planBookmarkImport(
    records: RecordMaps,
    spaceId: string,
    bookmarks: ParsedBookmarks,
    signal?: AbortSignal,
): Promise<BookmarkImportPlan> {
    const yieldIfDue = createYielder(signal);
    const { savedUrls, foldersByKey, nextOrderByParentId } = await indexSavedItems(records, spaceId, yieldIfDue);
    const { isAtollExport } = bookmarks;
    const importFolder = { name: IMPORT_FOLDER_NAME, children: bookmarks.nodes };
    const skippedEntries = [...bookmarks.skippedEntries];
    const matchCountByKey = new Map<string, number>();
    let linkCount = 0;
    let folderCount = 0;

    /** Each existing folder matches once, in sidebar order, so siblings of the same name stay apart. */
    function matchExistingFolder(parentId: string | null, name: string): Folder | undefined {
        const key = getFolderKey(parentId, name);
        const candidates = foldersByKey.get(key) ?? [];
        const matchCount = matchCountByKey.get(key) ?? 0;
        if (matchCount === 0) {
            candidates.sort(compareByOrder);
        }
        matchCountByKey.set(key, matchCount + 1);
        return candidates.at(matchCount);
    }

    /** Returns null for a folder whose links are all saved already. One that is empty in the file is kept. */
    async function planFolder(folder: BookmarkFolder, existingFolder?: Folder): Promise<PlannedFolder | null> {
        const previous = { linkCount, folderCount, skippedCount: skippedEntries.length };
        const children = await planNodes(folder.children, existingFolder?.id);
        if (linkCount === previous.linkCount && skippedEntries.length > previous.skippedCount) {
            folderCount = previous.folderCount;
            return null;
        }
        if (!existingFolder && folder !== importFolder) {
            folderCount += 1;
        }
        return { name: folder.name, existingFolder, children };
    }

    /** `parentId` is null at the top level, and undefined in a new folder. */
    async function planNodes(nodes: readonly BookmarkNode[], parentId?: string | null): Promise<PlannedNode[]> {
        const plannedNodes: PlannedNode[] = [];
        for (const node of nodes) {
            await yieldIfDue();
            if ('children' in node) {
                const existingFolder = parentId === undefined ? undefined : matchExistingFolder(parentId, node.name);
                const folder = await planFolder(node, existingFolder);
                if (folder) {
                    plannedNodes.push(folder);
                }
            } else if (savedUrls.has(node.url) || savedUrls.has(stripCredentials(node.url))) {
                skippedEntries.push({ reason: 'alreadySaved', ...node });
            } else {
                plannedNodes.push(node);
                linkCount += 1;
            }
        }
        return plannedNodes;
    }

    const rootNodes = await planNodes(isAtollExport ? bookmarks.nodes : [importFolder], null);
    return {
        spaceId,
        nextOrderByParentId,
        rootNodes: linkCount > 0 ? rootNodes : [],
        summary: { linkCount, folderCount: linkCount > 0 ? folderCount : 0, skippedEntries, isAtollExport },
    };
}

function createSavedTab({ title, url }: BookmarkLink, spaceId: string, folderId: string | null, order: number): Tab {
    const lastVisitedAt = 0;
    const tab = createTodayTab(spaceId, url, order, lastVisitedAt);
    return { ...tab, state: 'pinned', savedUrl: tab.url, folderId, title };
}

/**
 * Passes the records of a plan to `onBatch`, each folder before its children. New folders are collapsed, and new items
 * follow the existing ones of their list.
 */
export async function buildImportRecords(
    { spaceId, rootNodes, nextOrderByParentId }: BookmarkImportPlan,
    onBatch: (batch: RecordBatch) => Promise<void>,
): Promise<void> {
    const folders: Folder[] = [];
    const tabs: Tab[] = [];
    const yieldIfDue = createYielder();

    async function flushBatch(minRecordCount: number): Promise<void> {
        if (folders.length + tabs.length >= minRecordCount) {
            await onBatch({ folders: folders.splice(0), tabs: tabs.splice(0) });
        }
    }

    async function appendNodes(nodes: readonly PlannedNode[], parentId: string | null): Promise<void> {
        let order = nextOrderByParentId.get(parentId) ?? 0;
        for (const node of nodes) {
            await yieldIfDue();
            await flushBatch(RECORDS_PER_BATCH);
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
            }
            order += ORDER_GAP;
        }
    }

    await appendNodes(rootNodes, null);
    await flushBatch(1);
}
