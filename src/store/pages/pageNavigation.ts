import type { Page, PageFailure } from '../../types/pages';
import { isHttpUrl } from '../../utils/url/url';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectTab } from '../tabs/tabSelectors';
import { createEnginePage } from './pageLifecycle';
import { selectPage } from './pageSelectors';
import { pageUpdated, reloadRequested } from './pagesSlice';

export const RESUBMISSION_WARNING = 'If the site did receive the form, sending it again may repeat an order or a post.';

const UNUSABLE_VIEW_REASONS: PageFailure['reason'][] = ['crashed', 'storeUnavailable', 'exceptionRevoked'];

/** The view stays covered until the next commit: it holds an earlier document, or the engine's own error page. */
function hideFailureMessage(pageId: string, { url, isFormSubmission }: Omit<PageFailure, 'reason'>): AppThunk {
    return dispatch => {
        dispatch(pageUpdated({ id: pageId, isLoading: true, failure: { url, isFormSubmission, reason: 'stopped' } }));
    };
}

/** Loads an http(s) URL in a page, first replacing a crashed view or binding a store that was unavailable. */
export function loadUrlInPage(pageId: string, url: string): AppThunk {
    return (dispatch, getState, { services }) => {
        const page = selectPage(getState(), pageId);
        if (page?.failure && !page.isCreated) {
            dispatch(pageUpdated({ id: pageId, url, failure: null, isLoading: true, isRestoring: false }));
            dispatch(createEnginePage(page, url));
        } else if (page) {
            services.webEngine.loadUrl(pageId, url);
            dispatch(pageUpdated({ id: pageId, isRestoring: false }));
            if (page.failure && !dispatch(replaceUnusableView(pageId))) {
                dispatch(hideFailureMessage(pageId, { url }));
            }
        }
    };
}

/** Moves one entry in a page's back/forward list. The caller checks that the entry exists. */
export function traverseHistory({ id, failure }: Page, command: 'goBack' | 'goForward'): AppThunk {
    return (dispatch, _getState, { services }) => {
        if (failure) {
            dispatch(hideFailureMessage(id, failure));
        }
        services.webEngine[command](id);
    };
}

/** Remounts the view of a page whose failure left it without a usable one. Returns whether it did. */
function replaceUnusableView(pageId: string): AppThunk<boolean> {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        if (!page?.isCreated || !page.failure || !UNUSABLE_VIEW_REASONS.includes(page.failure.reason)) {
            return false;
        }
        dispatch(pageUpdated({ id: pageId, failure: null, isLoading: true, viewGeneration: page.viewGeneration + 1 }));
        return true;
    };
}

/** Leaves the error page of a form. Going back keeps the typed text, whereas a new load empties the form. */
function returnToForm(pageId: string): AppThunk {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        if (page?.failure) {
            dispatch(page.canGoBack ? traverseHistory(page, 'goBack') : loadUrlInPage(pageId, page.url));
        }
    };
}

/** Sends the form of a page's failed load again, or tells the user that it cannot. The caller asks first. */
export function resubmitForm(pageId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const page = selectPage(getState(), pageId);
        if (!page?.failure?.isFormSubmission || (await services.webEngine.resubmitForm(pageId).catch(() => false))) {
            return;
        }
        const openAction = { label: 'Open Form', onPress: () => dispatch(returnToForm(pageId)) };
        const action = isHttpUrl(page.url) ? openAction : undefined;
        dispatch(noticeShown({ message: "The form wasn't sent. Fill it in again.", action }));
    };
}

/** Reloads a page, or retries its failed load. A failed form is only offered again, since loading its URL is a GET. */
export function reloadPage(pageId: string): AppThunk {
    return (dispatch, getState, { services }) => {
        dispatch(reloadRequested(pageId));
        const failure = selectPage(getState(), pageId)?.failure;
        if (!failure) {
            services.webEngine.reloadPage(pageId);
        } else if (failure.isFormSubmission) {
            const action = { label: 'Send Again', onPress: () => dispatch(resubmitForm(pageId)) };
            dispatch(noticeShown({ message: RESUBMISSION_WARNING, action }));
        } else if (!dispatch(replaceUnusableView(pageId))) {
            dispatch(loadUrlInPage(pageId, failure.url));
        }
    };
}

/** Stops a load. A page that has nothing to show yet gets the error page, which offers Retry. */
export function stopLoading(pageId: string): AppThunk {
    return (dispatch, getState, { services }) => {
        services.webEngine.stopLoading(pageId);
        const page = selectPage(getState(), pageId);
        if (page?.failure) {
            dispatch(pageUpdated({ id: pageId, isLoading: false }));
        } else if (page && !page.hasCommitted) {
            // Until a pop-up commits, only its tab has the requested URL.
            const url = isHttpUrl(page.url) ? page.url : (selectTab(getState(), page.tabId)?.url ?? page.url);
            dispatch(pageUpdated({ id: pageId, isLoading: false, failure: { url, reason: 'stopped' } }));
        }
    };
}
