import type { Tab } from '../../types/records';
import type { AppThunk, RootState } from '../core/types';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectBusyTabIds, selectCurrentPage } from '../pages/pageSelectors';
import { selectPageTab } from './shownPageSelectors';

/** The current tab, if another device has browsed past the page that it shows here. */
export function selectSupersededTab(state: RootState): Tab | undefined {
    const page = selectCurrentPage(state);
    return page?.isSuperseded ? selectPageTab(state, page.id) : undefined;
}

/** Loads the URL that sync gave the current tab, if its page is behind. */
export function loadNewerPage(): AppThunk {
    return (dispatch, getState) => {
        const page = selectCurrentPage(getState());
        const tab = selectSupersededTab(getState());
        if (page && tab) {
            dispatch(loadUrlInPage(page.id, tab.url));
        }
    };
}

/** `loadNewerPage`, unless the user may be returning to typed text, media or a pop-up. */
export function loadNewerPageUnlessBusy(): AppThunk {
    return (dispatch, getState) => {
        const tab = selectSupersededTab(getState());
        if (tab && !selectBusyTabIds(getState()).includes(tab.id)) {
            dispatch(loadNewerPage());
        }
    };
}
