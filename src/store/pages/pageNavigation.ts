import type { AppThunk } from '../core/types';
import { createEnginePage } from './pageLifecycle';
import { selectPage } from './pageSelectors';
import { pageUpdated, reloadRequested } from './pagesSlice';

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
            dispatch(replaceUnusableView(pageId));
        }
    };
}

/** Remounts the view of a page that crashed or could not bind its store at mount. Returns whether it did. */
function replaceUnusableView(pageId: string): AppThunk<boolean> {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        const reason = page?.failure?.reason;
        if (!page?.isCreated || (reason !== 'crashed' && reason !== 'storeUnavailable')) {
            return false;
        }
        dispatch(pageUpdated({ id: pageId, failure: null, isLoading: true, viewGeneration: page.viewGeneration + 1 }));
        return true;
    };
}

/** Reloads a page, or retries its failed load. */
export function reloadPage(pageId: string): AppThunk {
    return (dispatch, getState, { services }) => {
        dispatch(reloadRequested(pageId));
        const failure = selectPage(getState(), pageId)?.failure;
        if (!failure) {
            services.webEngine.reloadPage(pageId);
        } else if (!dispatch(replaceUnusableView(pageId))) {
            dispatch(loadUrlInPage(pageId, failure.url));
        }
    };
}
