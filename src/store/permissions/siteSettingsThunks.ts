import type { BrowsingScope } from '../../types/pages';
import type { PermissionKind, PermissionValue } from '../../types/permissions';
import { isPageBusy } from '../../utils/livePages';
import { formatRequester } from '../../utils/permissionLabels';
import { getDocumentOrigin } from '../../utils/permissions';
import { extractSite } from '../../utils/url/urlHost';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reloadPage } from '../pages/pageNavigation';
import { selectDataStoreId, selectIsPageVisible, selectStorePages } from '../pages/pageSelectors';
import { runWithPagesDestroyed } from '../pages/runWithPagesDestroyed';
import { selectScopeChoices } from './permissionSelectors';
import { resetSiteChoices, updateSiteChoices } from './permissionThunks';

/** Reloads the visible pages of `origin` in `scope`, except the busy ones. */
function reloadIdlePages(scope: BrowsingScope, origin: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const pages = selectStorePages(state, selectDataStoreId(state, scope));
        pages
            .filter(page => selectIsPageVisible(state, page.id) && !isPageBusy(page, pages))
            .filter(page => getDocumentOrigin(page.url) === origin)
            .forEach(page => dispatch(reloadPage(page.id)));
    };
}

export function changeSiteSetting(
    scope: BrowsingScope,
    origin: string,
    kind: PermissionKind,
    value: PermissionValue,
): AppThunk<Promise<void>> {
    return async dispatch => {
        const isSaved = await dispatch(updateSiteChoices(scope, origin, { [kind]: value }));
        if (isSaved && kind === 'blocking') {
            dispatch(reloadIdlePages(scope, origin));
        }
    };
}

/** Returns every setting of `origin` to `ask`, and offers Undo. */
export function resetSiteSettings(scope: BrowsingScope, origin: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const previousChoices = selectScopeChoices(getState(), scope).get(origin) ?? {};
        if (await dispatch(resetSiteChoices(scope, origin))) {
            const action = {
                label: 'Undo',
                onPress: () => dispatch(updateSiteChoices(scope, origin, previousChoices)),
            };
            dispatch(noticeShown({ message: `${formatRequester(origin)} was reset`, action }));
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
