import { isTappedTotpLink } from '../../utils/logins/totp';
import { createRateLimiter } from '../../utils/rateLimiter';
import { decideNavigation } from '../../utils/url/navigationPolicy';
import type { EffectContext } from '../core/effectContext';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { selectCurrentScopeKey } from '../spaces/spaceSelectors';
import { externalUrlAnswered, externalUrlRequested } from '../ui/browserSlice';

/** Without a tap, a page may ask once in this time, so that it cannot trap the user. */
const AUTOMATIC_PROMPT_WINDOW_MS = 30_000;

/** Asks before a visible page opens another app. */
export function handleExternalNavigations({ dispatch, getState, onPageEvent, onStateChange }: EffectContext): void {
    const acquirePermit = createRateLimiter(1, AUTOMATIC_PROMPT_WINDOW_MS);

    onPageEvent('externalNavigation', (event, page) => {
        const { pageId, url, hasUserGesture } = event;
        const decision = decideNavigation(url);
        if (
            decision.kind !== 'askToOpenApp' ||
            !selectIsPageVisible(getState(), pageId) ||
            isTappedTotpLink(event, page)
        ) {
            return;
        }
        if (hasUserGesture || acquirePermit(pageId, Date.now())) {
            dispatch(externalUrlRequested(decision.url));
        }
    });
    // An `intent:` URL's fallback opens in the scope on screen, which must be the one that asked.
    onStateChange(
        selectCurrentScopeKey,
        () => getState().browser.pendingExternalUrl && dispatch(externalUrlAnswered()),
    );
}
