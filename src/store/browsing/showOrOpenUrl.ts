import type { BrowserTab, BrowsingScope } from '../../types/pages';
import { isPageBusy } from '../../utils/livePages';
import type { AppThunk, RootState } from '../core/types';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectPages, selectTabPage } from '../pages/pageSelectors';
import { selectRequestedUrl } from '../pages/redirectChains';
import { selectSpaceTabs } from '../tabs/tabSelectors';
import { openUrlInNewTab, showTab } from './tabThunks';

function selectTabWithUrl(
    state: RootState,
    url: string,
    { spaceId, isPrivate }: BrowsingScope,
): BrowserTab | undefined {
    const tabs: BrowserTab[] = isPrivate ? state.privateTabs.tabs : selectSpaceTabs(state, spaceId);
    return tabs.find(tab => {
        const page = selectTabPage(state, tab.id);
        return page ? selectRequestedUrl(state, page) === url || page.url === url : tab.url === url;
    });
}

/** Shows the tab of `scope` that has an http(s) URL, or else opens a new one. Resolves null if that failed. */
export function showOrOpenUrl(
    url: string,
    scope: BrowsingScope,
): AppThunk<Promise<{ tabId: string; isNew: boolean } | null>> {
    return async (dispatch, getState) => {
        const tab = selectTabWithUrl(getState(), url, scope);
        if (!tab) {
            const tabId = await dispatch(openUrlInNewTab(url, scope));
            return tabId ? { tabId, isNew: true } : null;
        }
        const page = selectTabPage(getState(), tab.id);
        dispatch(showTab(tab.id));
        // The earlier request failed or was redirected, for example to a sign-in that the user has completed since.
        if (page && (page.failure || page.url !== url) && !isPageBusy(page, selectPages(getState()))) {
            dispatch(loadUrlInPage(page.id, url));
        }
        return { tabId: tab.id, isNew: false };
    };
}
