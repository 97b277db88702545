import type { EffectContext } from '../core/effectContext';
import { selectCurrentPage } from '../pages/pageSelectors';
import { findResultReceived } from './toolBarSlice';
import { closeToolBar } from './toolBarThunks';

/** Records find results, and closes the find or zoom bar when its page navigates or leaves the address bar. */
export function trackToolBar({ dispatch, getState, onPageEvent, onStateChange }: EffectContext): void {
    onPageEvent('findResult', ({ pageId, matchCount, activeMatchIndex }) =>
        dispatch(findResultReceived({ pageId, matchCount, activeMatchIndex })),
    );
    onPageEvent('navigationCommitted', ({ pageId, navigationType }) => {
        if (navigationType !== 'sameDocument' && getState().pageToolBar?.pageId === pageId) {
            dispatch(closeToolBar());
        }
    });
    onStateChange(
        state => state.pageToolBar !== null && state.pageToolBar.pageId !== selectCurrentPage(state)?.id,
        isOrphaned => isOrphaned && dispatch(closeToolBar()),
    );
}
