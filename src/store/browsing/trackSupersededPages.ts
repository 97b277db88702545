import { applyPageToTab } from '../../utils/records/tabs';
import type { EffectContext } from '../core/effectContext';
import { selectPages } from '../pages/pageSelectors';
import { pageUpdated } from '../pages/pagesSlice';
import { changesCommitted } from '../records/recordsReducer';
import { selectPageTab } from './shownPageSelectors';

/** Maintains `isSuperseded`, which keeps a page from writing its older URL over the one that sync gave its tab. */
export function trackSupersededPages({ dispatch, getState, onAction, onPageEvent }: EffectContext): void {
    let previousTabs = getState().records.tabs;

    onAction(changesCommitted, ({ origin }) => {
        for (const page of selectPages(getState())) {
            const tab = selectPageTab(getState(), page.id);
            if (tab && tab.url !== previousTabs.get(tab.id)?.url && (origin === 'sync' || page.isSuperseded)) {
                dispatch(pageUpdated({ id: page.id, isSuperseded: applyPageToTab(tab, page).url !== tab.url }));
            }
        }
        previousTabs = getState().records.tabs;
    });
    onPageEvent('navigationCommitted', ({ url, navigationType, initiator }, page) => {
        const isRepeat = navigationType === 'reload' || navigationType === 'restore' || url === page.url;
        if (page.isSuperseded && initiator !== 'page' && !isRepeat) {
            dispatch(pageUpdated({ id: page.id, isSuperseded: false }));
        }
    });
}
