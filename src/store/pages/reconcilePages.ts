import type { Page } from '../../types/pages';
import { chooseLivePageIds, MAX_HIDDEN_LIVE_PAGE_COUNT } from '../../utils/livePages';
import { isPrivateTab } from '../../utils/records/tabs';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { selectTab, selectOnScreenTabIds } from '../tabs/tabSelectors';
import { destroyPage, openPage } from './pageLifecycle';
import { selectDataStoreId, selectIsPeekOpen, selectPages, selectTabPage, selectVisiblePageIds } from './pageSelectors';
import { livePagesChanged } from './pagesSlice';

/** True if the page's tab is gone or in another Space, or if its data store is no longer the one of its scope. */
function isPageOrphaned(state: RootState, page: Page): boolean {
    const hasLostTab = page.tabId !== null && selectTab(state, page.tabId)?.spaceId !== page.spaceId;
    return hasLostTab || selectDataStoreId(state, page) !== page.dataStoreId;
}

function selectOrphanedPageId(state: RootState): string | undefined {
    return selectPages(state).find(page => isPageOrphaned(state, page))?.id;
}

function selectVisibleTabIdWithoutPage(state: RootState): string | undefined {
    // Pages are drawn in order of creation, so one that opened now would cover the Peek sheet.
    const canOpenPage = state.launch.status === 'ready' && !selectIsPeekOpen(state);
    return selectOnScreenTabIds(state).find(tabId => canOpenPage && !selectTabPage(state, tabId));
}

function updateLivePages(maxHiddenCount: number): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const { livePageIds } = state.pages;
        dispatch(
            livePagesChanged(
                chooseLivePageIds(selectPages(state), livePageIds, selectVisiblePageIds(state), maxHiddenCount),
            ),
        );
    };
}

/**
 * Derives pages from tabs, so that no thunk has to: destroys orphaned pages, opens one for each visible tab, and
 * evicts the least recently used. Each step changes the state, which selects the next page to handle.
 */
export function reconcilePages(context: EffectContext): void {
    const { dispatch, getState, onStateChange, onForeground, addCleanup, services } = context;
    onStateChange(selectOrphanedPageId, pageId => pageId && dispatch(destroyPage(pageId)));
    onStateChange(selectVisibleTabIdWithoutPage, tabId => {
        const tab = selectTab(getState(), tabId);
        if (tab) {
            const { id, spaceId, url } = tab;
            dispatch(openPage({ tabId: id, spaceId, isPrivate: isPrivateTab(tab), url, isRestoring: true }));
        }
    });
    onStateChange(selectVisiblePageIds, () => dispatch(updateLivePages(MAX_HIDDEN_LIVE_PAGE_COUNT)));
    // Remounts a visible page whose renderer the system reclaimed while the app was in the background.
    onForeground(() => dispatch(updateLivePages(MAX_HIDDEN_LIVE_PAGE_COUNT)));
    addCleanup(services.appLifecycle.subscribeToMemoryWarnings(() => dispatch(updateLivePages(0))));
}
