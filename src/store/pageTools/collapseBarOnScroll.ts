import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { selectCurrentPage, selectIsPeekOpen } from '../pages/pageSelectors';
import { selectCapturingPages } from '../prompts/captureSelectors';
import { barCollapseChanged } from '../ui/displaySlice';

/** The page whose scrolling may collapse the bar. During a capture the whole bar stays, because it holds the mark. */
function selectCollapsingPageId(state: RootState): string | undefined {
    const page = selectCurrentPage(state);
    const needsWholeBar =
        state.display.isTabletWindow || selectIsPeekOpen(state) || selectCapturingPages(state).length > 0;
    return needsWholeBar || page?.failure ? undefined : page?.id;
}

/** Collapses the bottom bar on a scroll down, and expands it on a scroll up, a navigation or a change of page. */
export function collapseBarOnScroll(context: EffectContext): void {
    const { dispatch, getState, onPageEvent, onStateChange, addCleanup, services } = context;
    let isScreenReaderEnabled = false;

    const setCollapsed = (isCollapsed: boolean): void => {
        if (isCollapsed !== getState().display.isBarCollapsed) {
            dispatch(barCollapseChanged(isCollapsed));
        }
    };

    onPageEvent('scrollDirectionChanged', ({ pageId, direction }) => {
        if (pageId === selectCollapsingPageId(getState())) {
            setCollapsed(direction === 'down' && !isScreenReaderEnabled);
        }
    });
    onPageEvent('navigationCommitted', ({ pageId, navigationType, initiator, isReplacement }) => {
        // An endless feed changes its own URL as the user scrolls.
        const isUrlUpdate = navigationType === 'sameDocument' && (isReplacement || initiator === 'page');
        if (pageId === selectCollapsingPageId(getState()) && !isUrlUpdate) {
            setCollapsed(false);
        }
    });
    onStateChange(selectCollapsingPageId, () => setCollapsed(false));
    addCleanup(
        services.screenReader.subscribe(isEnabled => {
            isScreenReaderEnabled = isEnabled;
            setCollapsed(false);
        }),
    );
}
