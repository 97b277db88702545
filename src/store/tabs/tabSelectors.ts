import { createSelector } from '@reduxjs/toolkit';
import type { BrowserTab } from '../../types/pages';
import type { Tab } from '../../types/records';
import { findGroupMembers } from '../../utils/records/splitGroups';
import { isPrivateTab } from '../../utils/records/tabs';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectCurrentSpaceId, selectIsPrivateShown } from '../spaces/spaceSelectors';

/** Finds an unarchived or private tab. */
export function selectTab(state: RootState, tabId: string | null | undefined): BrowserTab | undefined {
    return tabId ? (state.records.tabs.get(tabId) ?? state.privateTabs.tabs.find(({ id }) => id === tabId)) : undefined;
}

/** A Space's unarchived tabs, in no particular order. */
export const selectSpaceTabs = createSelector(
    [(state: RootState) => state.records.tabs, (_state: RootState, spaceId: string) => spaceId],
    (tabs, spaceId): Tab[] => Array.from(tabs.values()).filter(tab => tab.spaceId === spaceId),
);

/** The tab that owns the address bar, or undefined on the new-tab page. */
export function selectCurrentTab(state: RootState): BrowserTab | undefined {
    if (selectIsPrivateShown(state)) {
        return selectTab(state, state.privateTabs.selectedTabId);
    }
    const spaceId = selectCurrentSpaceId(state);
    const tab = state.records.tabs.get(state.selection.tabIdBySpaceId[spaceId]);
    return tab?.spaceId === spaceId ? tab : undefined;
}

export function selectCurrentTabId(state: RootState): string | undefined {
    return selectCurrentTab(state)?.id;
}

function selectCurrentGroupId(state: RootState): string | null {
    const tab = selectCurrentTab(state);
    return tab && !isPrivateTab(tab) ? tab.splitGroupId : null;
}

const selectCurrentGroupTabIds = createListSelector(
    [(state: RootState) => state.records.tabs, (state: RootState) => state.records.splitGroups, selectCurrentGroupId],
    (tabs, splitGroups, groupId): string[] => findGroupMembers({ tabs, splitGroups }, groupId).map(({ id }) => id),
);

/** The current tab, or all of its Split View group in column order, also where only one page fits on screen. */
export const selectVisibleTabIds = createListSelector(
    [selectCurrentTabId, selectCurrentGroupTabIds],
    (tabId, groupTabIds): string[] => {
        if (tabId === undefined) {
            return [];
        }
        return groupTabIds.includes(tabId) ? groupTabIds : [tabId];
    },
);

/** The visible tabs that the window has room for. Only their pages load and prompt. */
export const selectOnScreenTabIds = createListSelector(
    [selectVisibleTabIds, selectCurrentTabId, (state: RootState) => state.layout.showsColumns],
    (tabIds, currentTabId, showsColumns): string[] => tabIds.filter(tabId => showsColumns || tabId === currentTabId),
);
