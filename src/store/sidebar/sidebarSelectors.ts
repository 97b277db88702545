import { createSelector } from '@reduxjs/toolkit';
import type { BrowserTab } from '../../types/pages';
import type { SidebarRowModel } from '../../types/sidebar';
import { isPrivateTab } from '../../utils/records/tabs';
import type { TreeItem } from '../../utils/sidebar/folderTree';
import { buildPrivateRows, buildSidebarRows, findTabRowIndex } from '../../utils/sidebar/sidebarRows';
import { getGroupTabs } from '../../utils/sidebar/spaceContents';
import { selectPrivateTabIds } from '../browsing/openTabSelectors';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectCurrentSpaceId, selectIsPrivateShown } from '../spaces/spaceSelectors';
import { selectCurrentTabTree } from '../tabs/spaceContentsSelectors';
import { selectCurrentTab, selectTab } from '../tabs/tabSelectors';

export function selectIsMultiSelecting(state: RootState): boolean {
    return state.sidebar.isMultiSelecting;
}

const selectSpaceRows = createSelector([selectCurrentTabTree, selectIsMultiSelecting], buildSidebarRows);

const selectPrivateRows = createSelector([selectPrivateTabIds], buildPrivateRows);

export function selectSidebarRows(state: RootState): SidebarRowModel[] {
    return selectIsPrivateShown(state) ? selectPrivateRows(state) : selectSpaceRows(state);
}

/** The index of the row that lists the current tab: 0 for a pinned tile, and Today's heading on the new-tab page. */
export function selectCurrentRowIndex(state: RootState): number {
    const tab = selectCurrentTab(state);
    const rows = selectSidebarRows(state);
    const index =
        tab && !isPrivateTab(tab)
            ? findTabRowIndex(selectCurrentTabTree(state), rows, tab)
            : rows.findIndex(row => row.id === tab?.id || (row.kind === 'heading' && row.container.kind === 'today'));
    return Math.max(index, 0);
}

/** The Split View group of a tab of the current Space, or that tab alone. Empty once the tab is gone. */
export function selectGroupTabs(state: RootState, tabId: string): BrowserTab[] {
    const tab = selectTab(state, tabId);
    if (!tab || isPrivateTab(tab) || tab.splitGroupId === null) {
        return tab ? [tab] : [];
    }
    return getGroupTabs(selectCurrentTabTree(state), tab).flatMap(({ id }) => selectTab(state, id) ?? []);
}

/** The checked tabs and folders that are still in the current Space. */
export const selectCheckedItems = createListSelector(
    [(state: RootState) => state.sidebar.checkedIds, (state: RootState) => state.records, selectCurrentSpaceId],
    (checkedIds, { tabs, folders }, spaceId): TreeItem[] =>
        checkedIds
            .flatMap<TreeItem>(id => tabs.get(id) ?? folders.get(id) ?? [])
            .filter(item => item.spaceId === spaceId),
);
