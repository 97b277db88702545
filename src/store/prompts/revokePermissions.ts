import type { Page } from '../../types/pages';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { selectPages } from '../pages/pageSelectors';
import { pageUpdated } from '../pages/pagesSlice';
import { selectPageDecision } from '../permissions/permissionSelectors';
import { grantsEnded } from './promptsSlice';

function selectPageWithRevokedGrant(state: RootState): Page | undefined {
    return selectPages(state).find(({ id }) =>
        state.prompts.grantsByPageId[id]?.some(
            ({ kind, origin, topOrigin }) =>
                selectPageDecision(state, id, { kinds: [kind], origin, topOrigin }) === 'deny',
        ),
    );
}

/**
 * Ends the captures and location watches of a page whose grant is now denied, by replacing its web view. A reload
 * would not be enough: the old document keeps running for as long as its server delays the response.
 */
export function revokePermissions({ dispatch, onStateChange }: EffectContext): void {
    onStateChange(selectPageWithRevokedGrant, page => {
        if (page) {
            dispatch(grantsEnded(page.id));
            dispatch(pageUpdated({ id: page.id, captureKinds: [], viewGeneration: page.viewGeneration + 1 }));
        }
    });
}
