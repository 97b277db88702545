import { createSelector } from '@reduxjs/toolkit';
import type { Tab } from '../../types/records';
import { filterTabs, listTreeItems } from '../../utils/folderTree';
import { getRowTabs, hasOwnRow } from '../../utils/spaceContents';
import { createListSelector } from '../createListSelector';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectCurrentOutline } from '../sidebar/spaceContentsSelectors';
import type { RootState } from '../types';
import { selectSpaceTabs } from './tabSelectors';

function filterOpenTabs(tabs: readonly Tab[], tabIdsWithPage: readonly string[]): Tab[] {
    const idSet = new Set(tabIdsWithPage);
    return tabs.filter(tab => tab.state === 'today' || idSet.has(tab.id));
}

export const selectPrivateTabIds = createListSelector(
    [(state: RootState) => state.privateTabs.tabs],
    (tabs): string[] => tabs.map(({ id }) => id),
);

const selectTabsInSidebarOrder = createSelector([selectCurrentOutline], (outline): Tab[] =>
    filterTabs(listTreeItems(outline)).flatMap(tab => (hasOwnRow(outline, tab) ? getRowTabs(outline, tab) : [])),
);

const selectOpenSpaceTabIds = createSelector(
    [selectTabsInSidebarOrder, selectTabIdsWithPage],
    (tabs, tabIdsWithPage): string[] => filterOpenTabs(tabs, tabIdsWithPage).map(({ id }) => id),
);

/** What the tab count and the address bar swipe cover, in sidebar order: open saved pages and Today's tabs. */
export function selectOpenTabIds(state: RootState): string[] {
    return state.privateTabs.isShown ? selectPrivateTabIds(state) : selectOpenSpaceTabIds(state);
}

/** The tab that a Space falls back to when its selected tab closes, or null if none is open. */
export function selectLastVisitedOpenTabId(
    state: RootState,
    spaceId: string,
    excludedIds: readonly string[] = [],
): string | null {
    const openTabs = filterOpenTabs(selectSpaceTabs(state, spaceId), selectTabIdsWithPage(state));
    const candidates = openTabs.filter(({ id }) => !excludedIds.includes(id));
    return candidates.sort((first, second) => first.lastVisitedAt - second.lastVisitedAt).pop()?.id ?? null;
}
