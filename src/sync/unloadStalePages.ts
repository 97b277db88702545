import type { EffectContext } from '../store/core/effectContext';
import { destroyPages } from '../store/pages/pageLifecycle';
import { selectIsPageVisible, selectPages } from '../store/pages/pageSelectors';
import { changesCommitted } from '../store/records/recordsReducer';
import { isPageBusy } from '../utils/livePages';

/** Destroys the hidden page of a tab that another device navigated, so that opening the tab loads the new URL. */
export function unloadStalePages({ dispatch, getState, onAction }: EffectContext): void {
    onAction(changesCommitted, ({ origin }) => {
        if (origin !== 'sync') {
            return;
        }
        const pages = selectPages(getState());
        for (const page of pages) {
            if (page.isSuperseded && !selectIsPageVisible(getState(), page.id) && !isPageBusy(page, pages)) {
                dispatch(destroyPages([page.id]));
            }
        }
    });
}
