import type { Page } from '../../types/pages';
import { selectIsPageUsed } from '../browsing/shownPageSelectors';
import { discardTab, showTab } from '../browsing/tabThunks';
import type { AppThunk, RootState } from '../core/types';
import { traverseHistory } from '../pages/pageNavigation';
import { selectCurrentPage, selectPage } from '../pages/pageSelectors';
import { archiveItems } from '../sidebar/removalThunks';

/** A pop-up with no back entry goes back to its opener. */
export function selectCanGoBack(state: RootState): boolean {
    const page = selectCurrentPage(state);
    return page !== undefined && (page.canGoBack || selectPage(state, page.openerPageId) !== undefined);
}

/** Shows a pop-up's opener. An unused pop-up is archived, or closed if it is private. */
function returnToOpener(popup: Page): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const openerTabId = selectPage(getState(), popup.openerPageId)?.tabId;
        if (!openerTabId || !popup.tabId) {
            return;
        }
        dispatch(showTab(openerTabId));
        if (selectIsPageUsed(getState(), popup)) {
            return;
        }
        if (popup.isPrivate) {
            await dispatch(discardTab(popup.tabId));
        } else {
            await dispatch(archiveItems(popup.spaceId, [popup.tabId]));
        }
    };
}

export function navigateBack(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectCurrentPage(getState());
        if (page?.canGoBack) {
            dispatch(traverseHistory(page, 'goBack'));
        } else if (page) {
            await dispatch(returnToOpener(page));
        }
    };
}

export function navigateForward(): AppThunk {
    return (dispatch, getState) => {
        const page = selectCurrentPage(getState());
        if (page?.canGoForward) {
            dispatch(traverseHistory(page, 'goForward'));
        }
    };
}
