import { weakMapMemoize } from '@reduxjs/toolkit';
import type { BrowsingScope } from '../../types/pages';
import type { ChoicesByOrigin } from '../../types/permissions';
import type { ContentMode, ContentModes } from '../../types/webEngine';
import { isPageBusy } from '../../utils/livePages';
import { extractHost, extractSite } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { applyPageSetting } from '../pages/applyPageSetting';
import { loadUrlInPage, reloadPage } from '../pages/pageNavigation';
import { selectIsPageVisible, selectPage, selectScopePages } from '../pages/pageSelectors';
import { selectRequestedUrl } from '../pages/redirectChains';
import { selectScopeChoices, selectStoreChoices } from './permissionSelectors';
import { updateContentMode } from './permissionThunks';

const getModeBySite = weakMapMemoize((choicesByOrigin: ChoicesByOrigin) => {
    const modeBySite = new Map<string, ContentMode>();
    choicesByOrigin.forEach(
        ({ contentMode }, origin) => contentMode && modeBySite.set(extractSite(origin), contentMode),
    );
    return modeBySite;
});

const getContentModes = weakMapMemoize((choicesByOrigin: ChoicesByOrigin, defaultMode: ContentMode): ContentModes => ({
    defaultMode,
    modeBySite: Object.fromEntries(getModeBySite(choicesByOrigin)),
}));

export function selectDefaultContentMode(state: RootState): ContentMode {
    return state.display.isTabletWindow ? 'desktop' : 'mobile';
}

/** Undefined if the site of `origin` follows the window. */
export function selectChosenContentMode(
    state: RootState,
    scope: BrowsingScope,
    origin: string,
): ContentMode | undefined {
    return getModeBySite(selectScopeChoices(state, scope)).get(extractSite(origin));
}

export function selectContentMode(state: RootState, scope: BrowsingScope, origin: string): ContentMode {
    return selectChosenContentMode(state, scope, origin) ?? selectDefaultContentMode(state);
}

/** Repeats a redirect to another host of the site, since a host such as `m.example.com` rarely redirects back. */
function reloadInNewMode(pageId: string): AppThunk {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        if (!page) {
            return;
        }
        const url = page.failure ? page.url : selectRequestedUrl(getState(), page);
        const hasChangedHost = extractHost(url) !== extractHost(page.url) && extractSite(url) === extractSite(page.url);
        dispatch(hasChangedHost ? loadUrlInPage(pageId, url) : reloadPage(pageId));
    };
}

/** Reloads the visible pages on the site of `origin`. For a busy page, it only offers to. */
function reloadSitePages(scope: BrowsingScope, origin: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const pages = selectScopePages(state, scope);
        const sitePages = pages
            .filter(page => selectIsPageVisible(state, page.id))
            .filter(page => extractSite(page.failure?.url ?? page.url) === extractSite(origin));
        for (const page of sitePages) {
            if (isPageBusy(page, pages)) {
                const message = `The ${selectContentMode(state, scope, origin)} site needs a reload, which loses unsaved changes.`;
                const action = { label: 'Reload Now', onPress: () => dispatch(reloadInNewMode(page.id)) };
                dispatch(noticeShown({ message, action }));
            } else {
                dispatch(reloadInNewMode(page.id));
            }
        }
    };
}

/** An undefined `mode` makes the site of `origin` follow the window. */
export function chooseContentMode(
    scope: BrowsingScope,
    origin: string,
    mode: ContentMode | undefined,
): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const previousMode = selectContentMode(getState(), scope, origin);
        await dispatch(updateContentMode(scope, origin, mode));
        if (selectContentMode(getState(), scope, origin) !== previousMode) {
            dispatch(reloadSitePages(scope, origin));
        }
    };
}

/** Switches the site of `origin` to the other mode. A return to the window's own mode stores nothing. */
export function toggleContentMode(scope: BrowsingScope, origin: string): AppThunk<Promise<void>> {
    return (dispatch, getState) => {
        const mode = selectContentMode(getState(), scope, origin) === 'mobile' ? 'desktop' : 'mobile';
        const isDefault = mode === selectDefaultContentMode(getState());
        return dispatch(chooseContentMode(scope, origin, isDefault ? undefined : mode));
    };
}

export function applyContentModes(context: EffectContext): void {
    applyPageSetting(
        context,
        (state, page) => getContentModes(selectStoreChoices(state, page.dataStoreId), selectDefaultContentMode(state)),
        (pageId, modes) => context.services.webEngine.setContentModes(pageId, modes),
    );
}
