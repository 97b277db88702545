import type { Page } from '../../types/pages';
import { isStorableUrl } from '../../utils/url/url';
import { addTab, discardTab, showTab } from '../browsing/tabThunks';
import type { AppThunk, RootState } from '../core/types';
import { destroyPages, INITIAL_PAGE_FIELDS } from '../pages/pageLifecycle';
import { selectIsPageVisible, selectPage } from '../pages/pageSelectors';
import { pageAdded, pageCreated } from '../pages/pagesSlice';
import { selectTab } from '../tabs/tabSelectors';
import { pendingPopupRemoved, pendingPopupSet } from './pendingPopupsSlice';
import { selectPendingPopup } from './popupSelectors';

const BLANK_URL = 'about:blank';

/** A tab stores an http(s) URL of limited length, whereas a page can be on `about:blank`, a `blob:` or a huge URL. */
function selectPopupTabUrl(state: RootState, popupUrl: string, opener: Page): string {
    const storableUrl = [popupUrl, opener.url].find(isStorableUrl);
    return storableUrl ?? selectTab(state, opener.tabId)?.url ?? opener.url;
}

export function refusePopup(popupPageId: string): AppThunk {
    return dispatch => {
        dispatch(pendingPopupRemoved(popupPageId));
        dispatch(destroyPages([popupPageId]));
    };
}

/** Gives a pending pop-up a tab in its opener's scope, and shows it if the opener is still on screen. */
export function acceptPopup(popupPageId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const popup = selectPendingPopup(getState(), popupPageId);
        const opener = selectPage(getState(), popup?.openerPageId);
        if (!popup?.isBlocked || !opener) {
            return;
        }
        dispatch(pendingPopupSet({ ...popup, isBlocked: false }));
        const tabId = await dispatch(addTab(selectPopupTabUrl(getState(), popup.url, opener), opener));
        if (!tabId) {
            dispatch(refusePopup(popupPageId));
            return;
        }
        if (!selectPendingPopup(getState(), popupPageId)) {
            // The window closed while its tab was being committed.
            await dispatch(discardTab(tabId));
            return;
        }
        const { spaceId, isPrivate, dataStoreId } = opener;
        // Until the pop-up commits, its opener can write to it, so the address bar must not show the requested URL.
        const identity = { id: popupPageId, tabId, spaceId, isPrivate, dataStoreId, url: BLANK_URL };
        dispatch(pendingPopupRemoved(popupPageId));
        dispatch(pageAdded({ ...INITIAL_PAGE_FIELDS, ...identity, openerPageId: opener.id }));
        dispatch(pageCreated(popupPageId));
        if (selectIsPageVisible(getState(), opener.id)) {
            dispatch(showTab(tabId));
        }
    };
}

/** Discards a pop-up's tab, and returns to its opener if the pop-up was on screen. */
export function closePopup(popup: Page): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const openerTabId = selectPage(getState(), popup.openerPageId)?.tabId;
        if (openerTabId && selectIsPageVisible(getState(), popup.id)) {
            dispatch(showTab(openerTabId));
        }
        if (popup.tabId) {
            await dispatch(discardTab(popup.tabId));
        }
    };
}

/** True for a pop-up that never showed a document. Its opener can write one without changing its URL. */
export function isBlankPopup(page: Page): boolean {
    return page.openerPageId !== null && page.url === BLANK_URL && page.title === '' && !page.hasEditedFields;
}

export function closeBlankPopup(pageId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        if (page && isBlankPopup(page)) {
            await dispatch(closePopup(page));
        }
    };
}
