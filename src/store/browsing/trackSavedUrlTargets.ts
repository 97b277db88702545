import type { EngineEventOf } from '../../types/engineEvents';
import { matchesSavedUrl } from '../../utils/records/tabs';
import { MAX_CLIENT_REDIRECT_DELAY_MS } from '../../utils/url/redirectChain';
import { isSignInUrl } from '../../utils/url/signInUrl';
import type { EffectContext } from '../core/effectContext';
import { pagesRemoved, pageUpdated } from '../pages/pagesSlice';
import { selectPageTab } from './shownPageSelectors';

/** True if `commit` continues a load that first committed `elapsedMs` ago: a client redirect, or a step of a sign-in. */
function isContinuation(commit: EngineEventOf<'navigationCommitted'>, previousUrl: string, elapsedMs: number): boolean {
    const { initiator, navigationType, isReplacement, isFormSubmission } = commit;
    if (isSignInUrl(previousUrl)) {
        return isFormSubmission || initiator === 'page';
    }
    const isPushState = navigationType === 'sameDocument' && !isReplacement;
    return initiator === 'page' && !isPushState && elapsedMs <= MAX_CLIENT_REDIRECT_DELAY_MS;
}

/** Records the URL at which a load of a saved page's `savedUrl` ends, after its redirects and any sign-in. */
export function trackSavedUrlTargets({ dispatch, getState, onAction, onPageEvent }: EffectContext): void {
    const loadTimeByPageId = new Map<string, number>();

    onPageEvent('navigationCommitted', (commit, page) => {
        const savedUrl = selectPageTab(getState(), page.id)?.savedUrl;
        if (!savedUrl) {
            return;
        }
        // A form that posts to `savedUrl` can redirect anywhere.
        const isSavedUrlLoad = !commit.isFormSubmission && matchesSavedUrl(commit.requestedUrl, savedUrl);
        if (isSavedUrlLoad) {
            loadTimeByPageId.set(page.id, Date.now());
        }
        const wasAtTarget = page.savedUrlTarget?.savedUrl === savedUrl && page.savedUrlTarget.url === page.url;
        const elapsedMs = Date.now() - (loadTimeByPageId.get(page.id) ?? 0);
        if (isSavedUrlLoad || (wasAtTarget && isContinuation(commit, page.url, elapsedMs))) {
            dispatch(pageUpdated({ id: page.id, savedUrlTarget: { savedUrl, url: commit.url } }));
        }
    });
    onAction(pagesRemoved, pageIds => pageIds.forEach(pageId => loadTimeByPageId.delete(pageId)));
}
