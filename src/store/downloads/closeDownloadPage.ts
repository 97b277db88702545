import type { Page } from '../../types/pages';
import { isPrivateTab } from '../../utils/records/tabs';
import { closePeek } from '../browsing/peekThunks';
import type { AppThunk, RootState } from '../core/types';
import { selectPage } from '../pages/pageSelectors';
import { pageUpdated } from '../pages/pagesSlice';
import { closePopup, isBlankPopup } from '../popups/popupThunks';
import { selectTab } from '../tabs/tabSelectors';

/**
 * False for a saved page and for a tab from an earlier launch or another device, which are the user's own, and for the
 * last private tab, whose closing would delete the download.
 */
function selectIsTabDisposable(state: RootState, page: Page): boolean {
    const tab = selectTab(state, page.tabId);
    if (!tab || page.isRestoring || tab.title !== '') {
        return false;
    }
    return isPrivateTab(tab) ? state.privateTabs.tabs.length > 1 : tab.state === 'today';
}

/** Closes a tab or Peek that led to a download and never showed a document. One that must stay says why it is empty. */
export function closeDownloadPage(pageId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        if (!page || (page.openerPageId ? !isBlankPopup(page) : page.hasCommitted)) {
            return;
        }
        if (page.tabId === null) {
            dispatch(closePeek());
        } else if (selectIsTabDisposable(getState(), page)) {
            await dispatch(closePopup(page));
        } else {
            const url = selectTab(getState(), page.tabId)?.url ?? page.url;
            dispatch(pageUpdated({ id: pageId, isLoading: false, failure: { url, reason: 'download' } }));
        }
    };
}
