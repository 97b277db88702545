import { createSelector } from '@reduxjs/toolkit';
import type { Page } from '../../types/pages';
import type { Tab } from '../../types/records';
import type { SavablePage } from '../../types/sidebar';
import { isPageBusy } from '../../utils/livePages';
import { applyPageToTab, hasLeftSavedUrl } from '../../utils/records/tabs';
import type { RootState } from '../core/types';
import { selectPage, selectPages, selectTabPage } from '../pages/pageSelectors';

/** Undefined for a private or Peek page. */
export function selectPageTab(state: RootState, pageId: string): Tab | undefined {
    return state.records.tabs.get(selectPage(state, pageId)?.tabId ?? '');
}

/** True if a page is busy, or the user has browsed in it, or saved, renamed or grouped its tab. */
export function selectIsPageUsed(state: RootState, page: Page): boolean {
    const tab = selectPageTab(state, page.id);
    const isTabEdited =
        tab !== undefined && (tab.state === 'pinned' || tab.hasCustomTitle || tab.splitGroupId !== null);
    return isTabEdited || page.canGoBack || page.canGoForward || isPageBusy(page, selectPages(state));
}

/** A stored tab as its page shows it. The record differs after a failed load, a sync or a throttled write. */
const selectShownTab = createSelector(
    [(state: RootState, tabId: string) => state.records.tabs.get(tabId), selectTabPage],
    (tab, page): Tab | undefined => (tab && page ? applyPageToTab(tab, page) : tab),
);

export const selectHasLeftSavedUrl = createSelector(
    [selectShownTab],
    (tab): boolean => tab !== undefined && hasLeftSavedUrl(tab),
);

/** What a stored tab has on screen, which is another page than the saved one after it has left its `savedUrl`. */
export function selectShownPage(state: RootState, tabId: string): SavablePage | undefined {
    const tab = selectShownTab(state, tabId);
    if (!tab) {
        return undefined;
    }
    const page = selectTabPage(state, tabId);
    const documentTitle = page && !page.failure ? page.title : '';
    return {
        spaceId: tab.spaceId,
        url: tab.url,
        title: selectHasLeftSavedUrl(state, tabId) ? documentTitle : tab.title,
    };
}
