import type { Page } from '../../types/pages';
import { isHttpUrl } from '../../utils/url';
import { destroyPage, INITIAL_PAGE_FIELDS } from '../pages/pageLifecycle';
import { selectIsPageVisible, selectPage } from '../pages/pageSelectors';
import { pageAdded, pageCreated } from '../pages/pagesSlice';
import { addTab, discardTab, showTab } from '../tabs/tabThunks';
import type { AppThunk } from '../types';

/** Gives a pending pop-up a tab in its opener's scope, and shows it if the opener is still on screen. */
export function acceptPopup(opener: Page, popupPageId: string, url: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const tabId = await dispatch(addTab(isHttpUrl(url) ? url : opener.url, opener));
        if (!tabId) {
            dispatch(destroyPage(popupPageId));
            return;
        }
        const { spaceId, isPrivate, dataStoreId } = opener;
        // Until the pop-up commits, its opener can write to it, so the address bar must not show the requested URL.
        const identity = { id: popupPageId, tabId, spaceId, isPrivate, dataStoreId, url: 'about:blank' };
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
