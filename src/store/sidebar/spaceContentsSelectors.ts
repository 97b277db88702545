import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Folder, RecordMaps, Tab } from '../../types/records';
import { buildFolderTree } from '../../utils/folderTree';
import { hasSamePlacement } from '../../utils/sidebarRows';
import type { SpaceContents } from '../../utils/spaceContents';
import { resolveSplitGroups } from '../../utils/splitGroups';
import { selectSpaceFolders } from '../folders/folderSelectors';
import { selectCurrentSpaceId } from '../spaces/spaceSelectors';
import { selectSpaceTabs } from '../tabs/tabSelectors';
import type { RootState } from '../types';

const CACHED_OUTLINE_COUNT = 8;

function selectSplitGroupsById(state: RootState): RecordMaps['splitGroups'] {
    return state.records.splitGroups;
}

function buildSpaceContents(folders: Folder[], tabs: Tab[], splitGroups: RecordMaps['splitGroups']): SpaceContents {
    return { ...buildFolderTree(folders, tabs), membersByGroupId: resolveSplitGroups(tabs, splitGroups) };
}

export const selectSpaceContents = createSelector(
    [selectSpaceFolders, selectSpaceTabs, selectSplitGroupsById],
    buildSpaceContents,
);

/** Returns an earlier list in place of `tabs` if no tab has been added, removed or moved since. */
const reuseEquivalentTabs = lruMemoize((tabs: Tab[]) => tabs, {
    maxSize: CACHED_OUTLINE_COUNT,
    equalityCheck: (first: Tab[], second: Tab[]) =>
        first.length === second.length &&
        first.every((tab, index) => tab === second[index] || hasSamePlacement(tab, second[index])),
});

const selectSpaceOutline = createSelector(
    [
        selectSpaceFolders,
        createSelector([selectSpaceTabs], reuseEquivalentTabs, { devModeChecks: { identityFunctionCheck: 'never' } }),
        selectSplitGroupsById,
    ],
    buildSpaceContents,
);

/**
 * The contents of the current Space, rebuilt only when its structure changes and not at each visit or navigation.
 * Read only ids and placement from its tabs: their other fields may be stale. Change rules use `selectSpaceContents`.
 */
export function selectCurrentOutline(state: RootState): SpaceContents {
    return selectSpaceOutline(state, selectCurrentSpaceId(state));
}
