import type { AppThunk, RootState } from '../core/types';
import { selectCurrentPage, selectPage } from '../pages/pageSelectors';
import { closePopup } from './popupThunks';

/** A pop-up with no back entry goes back to its opener. */
export function selectCanGoBack(state: RootState): boolean {
    const page = selectCurrentPage(state);
    return page !== undefined && (page.canGoBack || selectPage(state, page.openerPageId) !== undefined);
}

export function navigateBack(): AppThunk {
    return (dispatch, getState, { services }) => {
        const page = selectCurrentPage(getState());
        if (page?.canGoBack) {
            services.webEngine.goBack(page.id);
        } else if (page?.openerPageId) {
            dispatch(closePopup(page));
        }
    };
}

export function navigateForward(): AppThunk {
    return (_dispatch, getState, { services }) => {
        const page = selectCurrentPage(getState());
        if (page) {
            services.webEngine.goForward(page.id);
        }
    };
}
