import { createSelector } from '@reduxjs/toolkit';
import type { Page } from '../../types/pages';
import { isSignInUrl } from '../../utils/url/signInUrl';
import { isStorableUrl } from '../../utils/url/url';
import { extractSite } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { applyPageSetting } from '../pages/applyPageSetting';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { selectPageTab } from './shownPageSelectors';
import { openUrlInNewTab } from './tabThunks';

/** The site of a saved page: the one that `savedUrl` redirects to, unless that is a sign-in. Null for any other page. */
const selectLinkScope = createSelector(
    [
        (state: RootState, page: Page) => selectPageTab(state, page.id)?.savedUrl,
        (_state: RootState, page: Page) => page.savedUrlTarget,
    ],
    (savedUrl, target): string | null => {
        if (!savedUrl) {
            return null;
        }
        return extractSite(target?.savedUrl === savedUrl && !isSignInUrl(target.url) ? target.url : savedUrl);
    },
);

/** Opens a saved page's links to other sites in Today tabs. A sign-in stays, because it returns to the saved site. */
export function confineSavedPages(context: EffectContext): void {
    const { dispatch, getState, onPageEvent, services } = context;
    applyPageSetting(context, selectLinkScope, (pageId, site) => services.webEngine.setLinkScope(pageId, site));
    onPageEvent('linkIntercepted', async ({ url }, page) => {
        if (isSignInUrl(url) || !isStorableUrl(url)) {
            dispatch(loadUrlInPage(page.id, url));
        } else if (selectIsPageVisible(getState(), page.id)) {
            await dispatch(openUrlInNewTab(url, page));
        }
    });
}
