// A restore gives every record a new id. These rules return the ids of the originals that a sync account holds, so
// that the pull merges the two versions of each record.
import type { ChangeSet, RecordLists, RecordMaps, SearchEngine, Space, Tab } from '../../types/records';
import { getRestoredId } from '../backup/restoredIds';
import {
    toFolderTombstone,
    toSearchEngineTombstone,
    toSplitGroupTombstone,
    toTabTombstone,
} from '../records/tombstones';
import { reassignContentIds, type SpaceSnapshot } from './syncSpaces';

/** A record whose original has been deleted, or moved to another Space, keeps its id and so is pushed as a new one. */
export function adoptSpaceIds(snapshot: SpaceSnapshot, original: Space, pages: readonly RecordLists[]): ChangeSet {
    const { space } = snapshot;
    const originalById = new Map(
        pages
            .flatMap(page => [...page.tabs, ...page.folders, ...page.splitGroups])
            .filter(({ spaceId }) => spaceId === original.id)
            .map(record => [getRestoredId(space.id, record.id), record]),
    );
    const hasOriginal = ({ id }: { id: string }): boolean => originalById.has(id);
    const getOriginalId = (id: string): string => originalById.get(id)?.id ?? id;
    // A restore backdates an auto-archived tab, which must not lose to the same version in the account.
    const undoBackdating = (tab: Tab): Tab => {
        const originalTab = originalById.get(tab.id);
        return originalTab?.changeId === tab.changeId ? { ...tab, updatedAt: originalTab.updatedAt } : tab;
    };
    const { tabs, folders, splitGroups } = reassignContentIds(
        { ...snapshot, tabs: snapshot.tabs.map(undoBackdating) },
        getOriginalId,
    );
    const replacedTabs = snapshot.tabs.filter(hasOriginal);
    return {
        spaces: [{ ...space, syncId: original.syncId, themeId: original.themeId }],
        themes: snapshot.themes.flatMap(theme => [
            { ...theme, deleted: true },
            { ...theme, id: original.themeId },
        ]),
        tabs: replacedTabs.map(toTabTombstone).concat(tabs),
        folders: snapshot.folders.filter(hasOriginal).map(toFolderTombstone).concat(folders),
        splitGroups: snapshot.splitGroups.filter(hasOriginal).map(toSplitGroupTombstone).concat(splitGroups),
        pageTransfers: replacedTabs.map(({ id }) => ({ spaceId: space.id, sourceTabId: id, tabId: getOriginalId(id) })),
    };
}

/** Replaces each search engine that the account lacks with the account's engine of the same name and template. */
export function adoptEngineIds(records: RecordMaps, accountEngines: readonly SearchEngine[]): ChangeSet {
    const originalIdById = new Map<string, string>();
    const searchEngines: SearchEngine[] = [];
    for (const engine of records.searchEngines.values()) {
        const original = accountEngines.find(
            ({ name, template }) => name === engine.name && template === engine.template,
        );
        if (original && accountEngines.every(({ id }) => id !== engine.id)) {
            originalIdById.set(engine.id, original.id);
            searchEngines.push(toSearchEngineTombstone(engine), records.searchEngines.get(original.id) ?? original);
        }
    }
    const getOriginalId = (id: string): string => originalIdById.get(id) ?? id;
    return {
        searchEngines,
        spaces: [...records.spaces.values()].map(space => ({
            ...space,
            searchEngineId: space.searchEngineId && getOriginalId(space.searchEngineId),
        })),
        searchDefaults: [...records.searchDefaults.values()].map(defaults => ({
            ...defaults,
            globalId: getOriginalId(defaults.globalId),
            privateId: getOriginalId(defaults.privateId),
        })),
    };
}
