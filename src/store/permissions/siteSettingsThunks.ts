import type { BrowsingScope } from '../../types/pages';
import type { PermissionKind, PermissionValue } from '../../types/permissions';
import { isPageBusy } from '../../utils/livePages';
import { formatRequester } from '../../utils/permissionLabels';
import { getDocumentOrigin } from '../../utils/permissions';
import { extractSite } from '../../utils/url/urlHost';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reloadPage } from '../pages/pageNavigation';
import { selectDataStoreId, selectIsPageVisible, selectScopePages, selectStorePages } from '../pages/pageSelectors';
import { runWithPagesDestroyed } from '../pages/runWithPagesDestroyed';
import { selectScopeChoices } from './permissionSelectors';
import { oneTimeAnswersCleared } from './permissionsReducer';
import { resetAllChoices, resetSiteChoices, restoreSiteChoices, updateSiteChoices } from './permissionThunks';

/** Reloads the visible pages of `origin` in `scope`, except the busy ones. */
function reloadIdlePages(scope: BrowsingScope, origin: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const pages = selectScopePages(state, scope);
        pages
            .filter(page => selectIsPageVisible(state, page.id) && !isPageBusy(page, pages))
            .filter(page => getDocumentOrigin(page.url) === origin)
            .forEach(page => dispatch(reloadPage(page.id)));
    };
}

function clearOneTimeAnswers(scope: BrowsingScope, origin?: string, kind?: PermissionKind): AppThunk {
    return (dispatch, getState) => {
        const pageIds = selectScopePages(getState(), scope).map(({ id }) => id);
        dispatch(oneTimeAnswersCleared({ pageIds, origin, kind }));
    };
}

/** Stores `value`, which also replaces any one-time answer for `kind`. */
export function changeSiteSetting(
    scope: BrowsingScope,
    origin: string,
    kind: PermissionKind,
    value: PermissionValue,
): AppThunk<Promise<void>> {
    return async dispatch => {
        if (!(await dispatch(updateSiteChoices(scope, origin, { [kind]: value })))) {
            return;
        }
        dispatch(clearOneTimeAnswers(scope, origin, kind));
        if (kind === 'blocking') {
            dispatch(reloadIdlePages(scope, origin));
        }
    };
}

/** Returns every setting of `origin` to `ask`, and offers Undo. */
export function resetSiteSettings(scope: BrowsingScope, origin: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const previousChoices = selectScopeChoices(getState(), scope).get(origin) ?? {};
        if (await dispatch(resetSiteChoices(scope, origin))) {
            dispatch(clearOneTimeAnswers(scope, origin));
            const action = {
                label: 'Undo',
                onPress: () => dispatch(restoreSiteChoices(scope, origin, previousChoices)),
            };
            dispatch(noticeShown({ message: `${formatRequester(origin)} was reset`, action }));
        }
    };
}

export function resetAllSiteSettings(scope: BrowsingScope): AppThunk<Promise<void>> {
    return async dispatch => {
        if (await dispatch(resetAllChoices(scope))) {
            dispatch(clearOneTimeAnswers(scope));
        }
    };
}

/** Erases the cookies and storage of `origin`'s whole site from the data store of `scope`, and restarts its pages. */
export function clearSiteData(scope: BrowsingScope, origin: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { webEngine } }) => {
        const dataStoreId = selectDataStoreId(getState(), scope);
        if (!dataStoreId) {
            return;
        }
        const site = extractSite(origin);
        const pages = selectStorePages(getState(), dataStoreId).filter(
            page => extractSite(getDocumentOrigin(page.url)) === site,
        );
        await dispatch(runWithPagesDestroyed(pages, () => webEngine.clearSiteData(dataStoreId, site)));
    };
}
