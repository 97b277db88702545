// Two devices that imported the same bookmarks have equal folders and saved pages under different ids.
import type { ChangeSet, Folder, PageTransfer, RecordMaps, SyncedRecord, Tab } from '../../types/records';
import { groupByKey, indexById } from '../collections';
import { compareByOrder } from '../records/order';
import { stampChanges } from '../records/records';
import { isSavedTab } from '../records/tabs';
import { listTombstones, toFolderTombstone, toTabTombstone } from '../records/tombstones';
import { combineChanges } from './combineChanges';

type MatchById<Item> = ReadonlyMap<string, Item>;

const getFolderKey = ({ spaceId, parentId, name }: Folder): string => `${spaceId} ${parentId} ${name}`;
const getPageKey = ({ spaceId, folderId, savedUrl }: Tab): string => `${spaceId} ${folderId} ${savedUrl}`;

function resolveFolderId(folderId: string | null, folderMatches: MatchById<Folder>): string | null {
    return folderId && (folderMatches.get(folderId)?.id ?? folderId);
}

/** Parents are matched before their children. Each item matches once, so siblings of one name stay apart. */
function matchFolders(localFolders: Folder[], remoteFolders: Folder[]): MatchById<Folder> {
    const unmatchedByKey = groupByKey(remoteFolders, getFolderKey);
    const childrenByParentId = groupByKey(localFolders, ({ parentId }) => parentId);
    const localById = indexById(localFolders);
    const matches = new Map<string, Folder>();

    function matchSubtree(folder: Folder): void {
        const key = getFolderKey({ ...folder, parentId: resolveFolderId(folder.parentId, matches) });
        const match = unmatchedByKey.get(key)?.shift();
        if (match) {
            matches.set(folder.id, match);
            childrenByParentId.get(folder.id)?.forEach(matchSubtree);
        }
    }

    localFolders.filter(({ parentId }) => parentId === null || !localById.has(parentId)).forEach(matchSubtree);
    return matches;
}

/** False if one page could not hold the typed titles, or the Split View groups, of both. */
function canMergePages(local: Tab, remote: Tab): boolean {
    const hasTitleConflict = local.hasCustomTitle && remote.hasCustomTitle && local.title !== remote.title;
    return !hasTitleConflict && (local.splitGroupId === null || remote.splitGroupId === null);
}

function mergePages(local: Tab, remote: Tab): Tab {
    const { url, zoom, lastVisitedAt } = local;
    const { title, hasCustomTitle } = local.hasCustomTitle ? local : remote;
    const { splitGroupId, splitIndex } = local.splitGroupId === null ? remote : local;
    return { ...remote, url, zoom, lastVisitedAt, title, hasCustomTitle, splitGroupId, splitIndex };
}

function buildFolderChanges(localFolders: Folder[], folderMatches: MatchById<Folder>): ChangeSet {
    const editedFolders: Folder[] = [];
    const survivors: Folder[] = [];
    for (const folder of localFolders) {
        const match = folderMatches.get(folder.id);
        const parentId = resolveFolderId(folder.parentId, folderMatches);
        if (match) {
            editedFolders.push(toFolderTombstone(folder));
            survivors.push({ ...match, isCollapsed: folder.isCollapsed });
        } else if (parentId !== folder.parentId) {
            editedFolders.push({ ...folder, parentId });
        }
    }
    return combineChanges(stampChanges({ folders: editedFolders }, 0), { folders: survivors });
}

function buildPageChanges(localPages: Tab[], remotePages: Tab[], folderMatches: MatchById<Folder>): ChangeSet {
    const unmatchedByKey = groupByKey(remotePages, getPageKey);
    const editedTabs: Tab[] = [];
    const uneditedSurvivors: Tab[] = [];
    const pageTransfers: PageTransfer[] = [];
    for (const localPage of localPages) {
        const page = { ...localPage, folderId: resolveFolderId(localPage.folderId, folderMatches) };
        const candidates = unmatchedByKey.get(getPageKey(page)) ?? [];
        const matchIndex = candidates.findIndex(candidate => canMergePages(page, candidate));
        if (matchIndex >= 0) {
            const [match] = candidates.splice(matchIndex, 1);
            const changesSyncedFields = page.hasCustomTitle || page.splitGroupId !== null;
            (changesSyncedFields ? editedTabs : uneditedSurvivors).push(mergePages(page, match));
            editedTabs.push(toTabTombstone(page));
            pageTransfers.push({ spaceId: page.spaceId, sourceTabId: page.id, tabId: match.id });
        } else if (page.folderId !== localPage.folderId) {
            editedTabs.push(page);
        }
    }
    return combineChanges(stampChanges({ tabs: editedTabs }, 0), { tabs: uneditedSurvivors, pageTransfers });
}

/**
 * Extends the changes of a first pull. A folder or saved page that the account lacks gives way to a pulled one with
 * the same parent and the same name or address, which takes its children and its live page.
 */
export function mergeEqualItems(records: RecordMaps, pulledChanges: ChangeSet): ChangeSet {
    const { folders: pulledFolders = [], tabs: pulledTabs = [], serverVersions = [] } = pulledChanges;
    const serverIds = new Set(serverVersions.map(({ record }) => record.id));
    const isLocalOnly = ({ id }: SyncedRecord): boolean => !serverIds.has(id);
    const localFolders = [...records.folders.values()].filter(isLocalOnly).sort(compareByOrder);
    const localPages = [...records.tabs.values()].filter(isSavedTab).filter(isLocalOnly).sort(compareByOrder);
    if (localFolders.length + localPages.length === 0 || pulledFolders.length + pulledTabs.length === 0) {
        return pulledChanges;
    }
    const remoteFolders = pulledFolders.filter(({ id, deleted }) => !deleted && !records.folders.has(id));
    const remotePages = pulledTabs.filter(tab => isSavedTab(tab) && !records.tabs.has(tab.id));
    const folderMatches = matchFolders(localFolders, remoteFolders.sort(compareByOrder));

    const folderChanges = buildFolderChanges(localFolders, folderMatches);
    const pageChanges = buildPageChanges(localPages, remotePages.sort(compareByOrder), folderMatches);
    // The account never had the replaced items, so their tombstones count as synced.
    const tombstones = [folderChanges, pageChanges].flatMap(listTombstones);
    return {
        ...[folderChanges, pageChanges].reduce(combineChanges, pulledChanges),
        serverVersions: [...serverVersions, ...tombstones],
    };
}
