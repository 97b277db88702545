import { createSelector } from '@reduxjs/toolkit';
import type { BrowsingScope, Page } from '../../types/pages';
import { isPageBusy } from '../../utils/livePages';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectCurrentScope, selectSpace } from '../spaces/spaceSelectors';
import { selectCurrentTabId, selectOnScreenTabIds } from '../tabs/tabSelectors';

/** In order of creation. */
export const selectPages = createSelector([(state: RootState) => state.pages.pagesById], (pagesById): Page[] =>
    Object.values(pagesById).filter(page => page !== undefined),
);

export function selectPage(state: RootState, pageId: string | null | undefined): Page | undefined {
    return pageId ? state.pages.pagesById[pageId] : undefined;
}

export function selectTabPage(state: RootState, tabId: string | undefined): Page | undefined {
    return selectPages(state).find(page => page.tabId === tabId);
}

/** The page that owns the address bar. */
export function selectCurrentPage(state: RootState): Page | undefined {
    return selectTabPage(state, selectCurrentTabId(state));
}

export function selectPeekPage(state: RootState): Page | undefined {
    return selectPages(state).find(page => page.tabId === null);
}

export function selectIsPeekOpen(state: RootState): boolean {
    return selectPeekPage(state) !== undefined;
}

/** The URL that failed if the page shows an error, and otherwise the page's own. */
export function selectPageUrl(state: RootState, pageId: string | undefined): string | undefined {
    const page = selectPage(state, pageId);
    return page?.failure?.url ?? page?.url;
}

/** The URL that the address bar stands for, or undefined on the new-tab page. */
export function selectCurrentUrl(state: RootState): string | undefined {
    return selectPageUrl(state, selectCurrentPage(state)?.id);
}

export const selectTabIdsWithPage = createListSelector([selectPages], (pages): string[] =>
    pages.flatMap(page => page.tabId ?? []),
);

/** The pages of the tabs on screen, and any Peek page. */
export const selectVisiblePageIds = createListSelector([selectPages, selectOnScreenTabIds], (pages, tabIds): string[] =>
    pages.filter(({ tabId }) => tabId === null || tabIds.includes(tabId)).map(({ id }) => id),
);

export function selectIsPageVisible(state: RootState, pageId: string): boolean {
    return selectVisiblePageIds(state).includes(pageId);
}

const selectLivePages = createSelector(
    [selectPages, (state: RootState) => state.pages.livePageIds],
    (pages, livePageIds): Page[] => pages.filter(({ id }) => livePageIds.includes(id)),
);

/** In order of creation, because moving a native view among its siblings detaches it. */
export const selectMountedPageIds = createListSelector([selectLivePages], (pages): string[] =>
    pages.map(({ id }) => id),
);

export const selectBusyTabIds = createListSelector([selectLivePages], (pages): string[] =>
    pages.filter(page => isPageBusy(page, pages)).flatMap(page => page.tabId ?? []),
);

/** Undefined if the Space is deleted, or if there is no private tab. */
export function selectDataStoreId(state: RootState, { spaceId, isPrivate }: BrowsingScope): string | undefined {
    return isPrivate ? (state.privateTabs.dataStoreId ?? undefined) : selectSpace(state, spaceId)?.dataStoreId;
}

export function selectCurrentDataStoreId(state: RootState): string | undefined {
    return selectDataStoreId(state, selectCurrentScope(state));
}

export function selectStorePages(state: RootState, dataStoreId: string | undefined): Page[] {
    return selectPages(state).filter(page => page.dataStoreId === dataStoreId);
}

export function selectScopePages(state: RootState, scope: BrowsingScope): Page[] {
    return selectStorePages(state, selectDataStoreId(state, scope));
}
