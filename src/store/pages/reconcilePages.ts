import type { BrowserTab, Page } from '../../types/pages';
import { chooseLivePageIds, MAX_HIDDEN_LIVE_PAGE_COUNT } from '../../utils/livePages';
import { isPrivateTab } from '../../utils/records/tabs';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectTab, selectOnScreenTabIds } from '../tabs/tabSelectors';
import { destroyPages, openPage } from './pageLifecycle';
import {
    selectDataStoreId,
    selectIsPeekOpen,
    selectPage,
    selectPages,
    selectTabPage,
    selectVisiblePageIds,
} from './pageSelectors';
import { livePagesChanged } from './pagesSlice';

const EVICTED_INPUT_MESSAGE = 'This page was unloaded to free memory. Check what you had typed.';

/** True if the page's tab is gone or in another Space, or if its data store is no longer the one of its scope. */
function isPageOrphaned(state: RootState, page: Page): boolean {
    const hasLostTab = page.tabId !== null && selectTab(state, page.tabId)?.spaceId !== page.spaceId;
    return hasLostTab || selectDataStoreId(state, page) !== page.dataStoreId;
}

function selectOrphanedPageIds(state: RootState): string[] {
    return selectPages(state)
        .filter(page => isPageOrphaned(state, page))
        .map(({ id }) => id);
}

function selectTabsWithoutPage(state: RootState): BrowserTab[] {
    // Pages are drawn in order of creation, so one that opened now would cover the Peek sheet.
    if (state.launch.status !== 'ready' || selectIsPeekOpen(state)) {
        return [];
    }
    return selectOnScreenTabIds(state)
        .filter(tabId => !selectTabPage(state, tabId))
        .flatMap(tabId => selectTab(state, tabId) ?? []);
}

function restorePage(tab: BrowserTab): AppThunk {
    const { id: tabId, spaceId, url } = tab;
    return openPage({ tabId, spaceId, isPrivate: isPrivateTab(tab), url, isRestoring: true });
}

function updateLivePages(maxHiddenCount: number): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const { livePageIds } = state.pages;
        const visiblePageIds = selectVisiblePageIds(state);
        dispatch(livePagesChanged(chooseLivePageIds(selectPages(state), livePageIds, visiblePageIds, maxHiddenCount)));
        if (visiblePageIds.some(id => !livePageIds.includes(id) && selectPage(state, id)?.hasEditedFields)) {
            dispatch(noticeShown({ message: EVICTED_INPUT_MESSAGE }));
        }
    };
}

/**
 * Derives pages from tabs, so that no thunk has to: destroys orphaned pages, opens one for each visible tab, and
 * evicts the least recently used.
 */
export function reconcilePages(context: EffectContext): void {
    const { dispatch, onStateChange, onForeground, addCleanup, services } = context;
    onStateChange(selectOrphanedPageIds, pageIds => dispatch(destroyPages(pageIds)));
    onStateChange(selectTabsWithoutPage, tabs => tabs.forEach(tab => dispatch(restorePage(tab))));
    onStateChange(selectVisiblePageIds, () => dispatch(updateLivePages(MAX_HIDDEN_LIVE_PAGE_COUNT)));
    // Remounts a visible page whose renderer the system reclaimed while the app was in the background.
    onForeground(() => dispatch(updateLivePages(MAX_HIDDEN_LIVE_PAGE_COUNT)));
    addCleanup(services.appLifecycle.subscribeToMemoryWarnings(() => dispatch(updateLivePages(0))));
}
