import type { BrowsingScope, Page } from '../../types/pages';
import type { PermissionKind } from '../../types/permissions';
import type { DocumentGrant } from '../../types/prompts';
import { logError } from '../../utils/log';
import { getDocumentOrigin } from '../../utils/permissions';
import { extractSite } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { selectPage, selectPages, selectScopePages } from '../pages/pageSelectors';
import { pageUpdated } from '../pages/pagesSlice';
import { selectPageDecision } from '../permissions/permissionSelectors';
import { selectHasOneTimeGrant } from './promptSelectors';
import { captureStopped, grantsEnded, isGrantOfOrigin } from './promptsSlice';

function selectIsGrantValid(state: RootState, pageId: string, { kind, origin, topOrigin }: DocumentGrant): boolean {
    const decision = selectPageDecision(state, pageId, { kinds: [kind], origin, topOrigin });
    return decision === 'allow' || (decision === 'ask' && selectHasOneTimeGrant(state, pageId, kind, origin));
}

/** The pages of `scope` that hold a grant: any one, or only one that involves `origin` and is of `kind`. */
export function selectPagesWithGrant(
    state: RootState,
    scope: BrowsingScope,
    origin?: string,
    kind?: PermissionKind,
): Page[] {
    const isMatch = (grant: DocumentGrant): boolean =>
        (!origin || isGrantOfOrigin(grant, origin)) && (!kind || grant.kind === kind);
    return selectScopePages(state, scope).filter(({ id }) => state.prompts.grantsByPageId[id]?.some(isMatch));
}

function selectPageWithRevokedGrant(state: RootState): Page | undefined {
    return selectPages(state).find(({ id }) =>
        state.prompts.grantsByPageId[id]?.some(grant => !selectIsGrantValid(state, id, grant)),
    );
}

/**
 * Ends a page's captures and location watches by replacing its web view. A reload would not be enough: the old document
 * keeps running for as long as its server delays the response.
 */
function restartPage(pageId: string): AppThunk {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        if (page) {
            dispatch(grantsEnded(pageId));
            dispatch(pageUpdated({ id: pageId, captureKinds: [], viewGeneration: page.viewGeneration + 1 }));
        }
    };
}

/** Ends a page's camera and microphone tracks. Its site has to ask again in that page, even if it is allowed. */
export function stopCapture(pageId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const page = selectPage(getState(), pageId);
        if (!page) {
            return;
        }
        dispatch(captureStopped({ pageId, site: extractSite(getDocumentOrigin(page.url)) }));
        const isStopped = await services.webEngine
            .stopCapture(pageId)
            .catch(error => logError(`stopCapture failed for pageId=${pageId}`, error));
        if (!isStopped) {
            dispatch(restartPage(pageId));
        }
    };
}

/** Restarts each page that holds a permission which neither a stored choice nor a one-time answer still allows. */
export function revokePermissions({ dispatch, onStateChange }: EffectContext): void {
    onStateChange(selectPageWithRevokedGrant, page => page && dispatch(restartPage(page.id)));
}
