import { createSelector } from '@reduxjs/toolkit';
import type { Folder, RecordMaps } from '../../types/records';
import type { TabPlacement } from '../../types/sidebar';
import { resolveSplitGroups } from '../../utils/records/splitGroups';
import { assembleFolderTree } from '../../utils/sidebar/folderTree';
import type { SpaceContents, TabTree } from '../../utils/sidebar/spaceContents';
import { buildTabLists, EMPTY_TAB_LISTS, type TabLists } from '../../utils/sidebar/tabLists';
import type { RootState } from '../core/types';
import { selectCurrentSpaceId } from '../spaces/spaceSelectors';
import { selectSpaceTabs } from './tabSelectors';

/** A Space's folders, in no particular order. */
export const selectSpaceFolders = createSelector(
    [(state: RootState) => state.records.folders, (_state: RootState, spaceId: string) => spaceId],
    (folders, spaceId): Folder[] => Array.from(folders.values()).filter(folder => folder.spaceId === spaceId),
);

function selectSplitGroupsById(state: RootState): RecordMaps['splitGroups'] {
    return state.records.splitGroups;
}

function selectIndexedTabLists(state: RootState, spaceId: string): TabLists<TabPlacement> {
    return state.records.tabListsBySpaceId.get(spaceId) ?? EMPTY_TAB_LISTS;
}

function buildSpaceContents<Item extends TabPlacement>(
    folders: Folder[],
    lists: TabLists<Item>,
    splitGroups: RecordMaps['splitGroups'],
): SpaceContents<Item> {
    return {
        ...assembleFolderTree(folders, lists),
        membersByGroupId: resolveSplitGroups(lists.groupedTabs, splitGroups),
    };
}

export const selectSpaceContents = createSelector(
    [selectSpaceFolders, createSelector([selectSpaceTabs], buildTabLists), selectSplitGroupsById],
    buildSpaceContents,
);

const selectSpaceTabTree = createSelector(
    [selectSpaceFolders, selectIndexedTabLists, selectSplitGroupsById],
    buildSpaceContents,
);

/** Rebuilt only when the current Space's structure changes, and not at each visit or navigation. */
export function selectCurrentTabTree(state: RootState): TabTree {
    return selectSpaceTabTree(state, selectCurrentSpaceId(state));
}
