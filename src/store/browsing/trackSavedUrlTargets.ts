import { matchesSavedUrl } from '../../utils/records/tabs';
import type { EffectContext } from '../core/effectContext';
import { pagesRemoved, pageUpdated } from '../pages/pagesSlice';
import { selectPageTab } from './shownPageSelectors';

/** A later navigation by a script, such as a player's next video, is not a redirect. */
const CLIENT_REDIRECT_WINDOW_MS = 10_000;

/** Records the URL at which a load of a saved page's `savedUrl` ends, after the server's and the page's redirects. */
export function trackSavedUrlTargets({ dispatch, getState, onAction, onPageEvent }: EffectContext): void {
    const deadlineByPageId = new Map<string, number>();

    onPageEvent('navigationCommitted', ({ url, requestedUrl, initiator }, page) => {
        const savedUrl = selectPageTab(getState(), page.id)?.savedUrl;
        if (!savedUrl) {
            return;
        }
        // A form that posts to `savedUrl` can redirect anywhere, so only the app's own loads count.
        const isSavedUrlLoad = initiator === 'app' && matchesSavedUrl(requestedUrl, savedUrl);
        if (isSavedUrlLoad) {
            deadlineByPageId.set(page.id, Date.now() + CLIENT_REDIRECT_WINDOW_MS);
        }
        const isClientRedirect =
            initiator === 'page' &&
            page.url === page.savedUrlTarget?.url &&
            Date.now() < (deadlineByPageId.get(page.id) ?? 0);
        if (isSavedUrlLoad || isClientRedirect) {
            dispatch(pageUpdated({ id: page.id, savedUrlTarget: { savedUrl, url } }));
        }
    });
    onAction(pagesRemoved, pageIds => pageIds.forEach(pageId => deadlineByPageId.delete(pageId)));
}
