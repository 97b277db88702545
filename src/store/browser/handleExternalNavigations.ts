import { decideNavigation } from '../../utils/navigationPolicy';
import type { EffectContext } from '../effectContext';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { externalUrlRequested } from './browserSlice';

/** Asks before a visible page opens another app. Without a tap, a document may ask once, so it cannot trap the user. */
export function handleExternalNavigations({ dispatch, getState, onPageEvent }: EffectContext): void {
    const promptedPageIds = new Set<string>();

    onPageEvent('navigationCommitted', ({ navigationType }, page) => {
        if (navigationType === 'newDocument') {
            promptedPageIds.delete(page.id);
        }
    });
    onPageEvent('externalNavigation', ({ url, hasUserGesture }, page) => {
        const decision = decideNavigation(url);
        const canPrompt = selectIsPageVisible(getState(), page.id) && (hasUserGesture || !promptedPageIds.has(page.id));
        if (decision.kind === 'load') {
            dispatch(loadUrlInPage(page.id, decision.url));
        } else if (decision.kind === 'askToOpenApp' && canPrompt) {
            promptedPageIds.add(page.id);
            dispatch(externalUrlRequested(decision.url));
        }
    });
}
