import { createSelector } from '@reduxjs/toolkit';
import type { Folder, RecordMaps } from '../../types/records';
import { resolveSplitGroups } from '../../utils/records/splitGroups';
import { assembleFolderTree } from '../../utils/sidebar/folderTree';
import type { SpaceContents } from '../../utils/sidebar/spaceContents';
import { buildTabLists, EMPTY_TAB_LISTS, type TabLists } from '../../utils/sidebar/tabLists';
import type { RootState } from '../core/types';
import { selectCurrentSpaceId } from '../spaces/spaceSelectors';
import { selectSpaceFolders } from './folderSelectors';
import { selectSpaceTabs } from './tabSelectors';

function selectSplitGroupsById(state: RootState): RecordMaps['splitGroups'] {
    return state.records.splitGroups;
}

function selectIndexedTabLists(state: RootState, spaceId: string): TabLists {
    return state.records.tabListsBySpaceId.get(spaceId) ?? EMPTY_TAB_LISTS;
}

function buildSpaceContents(folders: Folder[], lists: TabLists, splitGroups: RecordMaps['splitGroups']): SpaceContents {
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

/**
 * The contents of the current Space, rebuilt only when its structure changes and not at each visit or navigation.
 * Read only ids and placement from its tabs: their other fields may be stale. Change rules use `selectSpaceContents`.
 */
export function selectCurrentTabTree(state: RootState): SpaceContents {
    return selectSpaceTabTree(state, selectCurrentSpaceId(state));
}
