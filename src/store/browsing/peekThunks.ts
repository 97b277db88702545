import type { BrowsingScope } from '../../types/pages';
import { isPageBusy } from '../../utils/livePages';
import { createSerialQueue } from '../../utils/serialQueue';
import { isStorableUrl } from '../../utils/url/url';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { destroyPages, openPage } from '../pages/pageLifecycle';
import { selectPages, selectPageUrl, selectPeekPage } from '../pages/pageSelectors';
import { pageUpdated } from '../pages/pagesSlice';
import { mirrorPage } from './mirrorPagesToTabs';
import { addTab, showTab } from './tabThunks';

/** Serial, so that two requests that overlap a write give the page one tab. */
const getAttachmentQueue = definePerStoreValue(createSerialQueue);

/** Discards the page with any text typed in it, so the caller asks first. */
export function closePeek(): AppThunk {
    return (dispatch, getState) => {
        const page = selectPeekPage(getState());
        if (page) {
            dispatch(destroyPages([page.id]));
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
function attachTab(pageId: string): AppThunk<Promise<string | null>> {
    return (dispatch, getState) => {
        const enqueueTask = dispatch(getAttachmentQueue());
        return enqueueTask(async () => {
            const page = selectPeekPage(getState());
            const url = selectPageUrl(getState(), pageId) ?? '';
            if (page?.id !== pageId) {
                return null;
            }
            if (!isStorableUrl(url)) {
                dispatch(noticeShown({ message: 'This page has no address that a tab could reopen.' }));
                return null;
            }
            const tabId = await dispatch(addTab(url, page));
            if (tabId) {
                dispatch(pageUpdated({ id: pageId, tabId }));
                dispatch(mirrorPage(pageId));
            }
            return tabId;
        });
    };
}

export function keepPeekAsTab(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectPeekPage(getState());
        const tabId = page && (await dispatch(attachTab(page.id)));
        if (tabId) {
            dispatch(showTab(tabId));
        }
    };
}

/** Ends Peek without asking the user. A busy page, such as the opener of a sign-in pop-up, becomes a tab. */
export function leavePeek(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectPeekPage(getState());
        if (page && isPageBusy(page, selectPages(getState()))) {
            await dispatch(attachTab(page.id));
        }
        // A page with typed text that could not become a tab stays, until the user closes it.
        if (!selectPeekPage(getState())?.hasEditedFields) {
            dispatch(closePeek());
        }
    };
}
