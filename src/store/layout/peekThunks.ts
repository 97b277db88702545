import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import type { BrowsingScope, Page } from '../../types/pages';
import { isHttpUrl } from '../../utils/url';
import { noticeShown } from '../notice/noticeSlice';
import { destroyPage, openPage } from '../pages/pageLifecycle';
import { selectPages, selectPageUrl, selectPeekPage } from '../pages/pageSelectors';
import { pageUpdated } from '../pages/pagesSlice';
import { mirrorPage } from '../tabs/mirrorPagesToTabs';
import { addTab, showTab } from '../tabs/tabThunks';
import type { AppThunk } from '../types';

export function closePeek(): AppThunk {
    return (dispatch, getState) => {
        const page = selectPeekPage(getState());
        if (page) {
            dispatch(destroyPage(page.id));
        }
    };
}

/** Loads an http(s) URL in a page without a tab, in the scope of the page that links to it. Replaces any open Peek. */
export function openPeek(url: string, { spaceId, isPrivate }: BrowsingScope): AppThunk {
    return dispatch => {
        dispatch(closePeek());
        dispatch(openPage({ tabId: null, spaceId, isPrivate, url }));
    };
}

/** Gives the Peek page a tab in its own scope, without reloading it. Resolves the tab's id, or null on failure. */
function attachTab(page: Page): AppThunk<Promise<string | null>> {
    return async (dispatch, getState) => {
        const url = selectPageUrl(getState(), page.id) ?? '';
        if (!isHttpUrl(url) || url.length > MAX_URL_LENGTH) {
            dispatch(noticeShown({ message: 'This page has no address that a tab could reopen.' }));
            return null;
        }
        const tabId = await dispatch(addTab(url, page));
        if (tabId) {
            dispatch(pageUpdated({ id: page.id, tabId }));
            dispatch(mirrorPage(page.id, true));
        }
        return tabId;
    };
}

export function keepPeekAsTab(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectPeekPage(getState());
        const tabId = page && (await dispatch(attachTab(page)));
        if (tabId) {
            dispatch(showTab(tabId));
        }
    };
}

/** Ends Peek because another page is shown. A page that opened a pop-up becomes a tab, so that a sign-in can finish. */
export function leavePeek(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectPeekPage(getState());
        if (page && selectPages(getState()).some(({ openerPageId }) => openerPageId === page.id)) {
            await dispatch(attachTab(page));
        }
        dispatch(closePeek());
    };
}
