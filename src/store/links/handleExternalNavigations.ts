import { createRateLimiter } from '../../utils/rateLimiter';
import { decideNavigation } from '../../utils/url/navigationPolicy';
import type { EffectContext } from '../core/effectContext';
import { noticeShown } from '../notice/noticeSlice';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { externalUrlRequested } from '../ui/browserSlice';

/** Without a tap, a page may ask once in this time, so that it cannot trap the user. */
const AUTOMATIC_PROMPT_WINDOW_MS = 30_000;

/** Asks before a visible page opens another app, and loads the web fallback of an `intent:` URL. */
export function handleExternalNavigations({ dispatch, getState, onPageEvent }: EffectContext): void {
    const acquirePermit = createRateLimiter(1, AUTOMATIC_PROMPT_WINDOW_MS);

    onPageEvent('externalNavigation', ({ pageId, url, hasUserGesture }) => {
        const decision = decideNavigation(url);
        if (decision.kind === 'refuse' || !selectIsPageVisible(getState(), pageId)) {
            return;
        }
        if (!hasUserGesture && !acquirePermit(pageId, Date.now())) {
            return;
        }
        const loadFallback = (): void => dispatch(loadUrlInPage(pageId, decision.url));
        if (decision.kind === 'askToOpenApp') {
            dispatch(externalUrlRequested(decision.url));
        } else if (hasUserGesture) {
            loadFallback();
        } else {
            // The event can come from a subframe, which must not navigate the tab without a tap.
            dispatch(noticeShown({ message: 'Redirect blocked', action: { label: 'Allow', onPress: loadFallback } }));
        }
    });
}
