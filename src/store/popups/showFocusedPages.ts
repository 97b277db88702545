import { showTab } from '../browsing/tabThunks';
import type { EffectContext } from '../core/effectContext';
import { selectCurrentDataStoreId } from '../pages/pageSelectors';

/** Shows a page that another page targets by its window name, unless the user has left its Space since. */
export function showFocusedPages({ dispatch, getState, onPageEvent }: EffectContext): void {
    onPageEvent('focusRequested', (_event, { tabId, dataStoreId }) => {
        if (tabId && dataStoreId === selectCurrentDataStoreId(getState())) {
            dispatch(showTab(tabId));
        }
    });
}
