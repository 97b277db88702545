import type { EffectContext } from '../core/effectContext';
import { selectCurrentPage } from '../pages/pageSelectors';
import { findResultReceived } from './toolPanelSlice';
import { closeToolPanel } from './toolPanelThunks';

/** Records find results, and closes the find or zoom bar when its page navigates or leaves the address bar. */
export function trackToolPanel({
    dispatch,
    getState,
    onDocumentEnded,
    onPageEvent,
    onStateChange,
}: EffectContext): void {
    onPageEvent('findResult', ({ pageId, matchCount, activeMatchIndex }) =>
        dispatch(findResultReceived({ pageId, matchCount, activeMatchIndex })),
    );
    onDocumentEnded(pageId => getState().pageToolPanel?.pageId === pageId && dispatch(closeToolPanel()));
    onStateChange(
        state => state.pageToolPanel !== null && state.pageToolPanel.pageId !== selectCurrentPage(state)?.id,
        isOrphaned => isOrphaned && dispatch(closeToolPanel()),
    );
}
