import { createSelector } from '@reduxjs/toolkit';
import type { BrowsingScope } from '../../types/pages';
import type { ChoicesByOrigin, PermissionQuery, PermissionValue } from '../../types/permissions';
import { decidePermission } from '../../utils/permissions';
import { listSiteEntries } from '../../utils/permissionSearch';
import type { RootState } from '../core/types';
import { selectDataStoreId, selectPage } from '../pages/pageSelectors';

const NO_CHOICES: ChoicesByOrigin = new Map();

export function selectStoreChoices(state: RootState, dataStoreId: string | undefined): ChoicesByOrigin {
    return (dataStoreId && state.permissions.get(dataStoreId)) || NO_CHOICES;
}

export function selectScopeChoices(state: RootState, scope: BrowsingScope): ChoicesByOrigin {
    return selectStoreChoices(state, selectDataStoreId(state, scope));
}

/** Decides `query` from the choices of the page's own data store. A private page never gets the device's media id. */
export function selectPageDecision(state: RootState, pageId: string, query: PermissionQuery): PermissionValue {
    const page = selectPage(state, pageId);
    if (page?.isPrivate && query.kinds.includes('protectedMedia')) {
        return 'deny';
    }
    return decidePermission(query, selectStoreChoices(state, page?.dataStoreId));
}

/** Every site with a stored choice in a Space. */
export const selectSiteEntries = createSelector(
    [(state: RootState, spaceId: string) => selectScopeChoices(state, { spaceId, isPrivate: false })],
    listSiteEntries,
);
