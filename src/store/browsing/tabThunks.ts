import { v4 as createUuid } from 'uuid';
import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import type { BrowsingScope, PrivateTab } from '../../types/pages';
import { getOrderBeforeAll } from '../../utils/records/order';
import { createTodayTab, isPrivateTab } from '../../utils/records/tabs';
import { toTabTombstone } from '../../utils/records/tombstones';
import { RefusalError } from '../../utils/refusalError';
import { LONG_ADDRESS_MESSAGE } from '../../utils/url/addressInput';
import { getHttpOrigin } from '../../utils/url/url';
import type { AppThunk } from '../core/types';
import { openPage } from '../pages/pageLifecycle';
import { selectTabPage } from '../pages/pageSelectors';
import { commitChanges } from '../records/commitChanges';
import { privateTabAdded, privateTabsClosed, privateTabShown } from '../selection/privateTabsSlice';
import { tabShown } from '../selection/selectionSlice';
import { requireSpace } from '../spaces/spaceThunks';
import { selectCurrentTabId, selectSpaceTabs, selectTab } from '../tabs/tabSelectors';
import { selectOpenTabIds } from './openTabSelectors';

/** Shows a tab, switching to its Space or to Private Browsing. */
export function showTab(tabId: string): AppThunk {
    return (dispatch, getState) => {
        const tab = selectTab(getState(), tabId);
        if (tab && isPrivateTab(tab)) {
            dispatch(privateTabShown(tabId));
        } else if (tab) {
            if (tab.state === 'pinned' && !selectTabPage(getState(), tabId)) {
                // Opening a saved page is a visit, whereas a page that is opened on demand counts as a restore.
                dispatch(openPage({ tabId, spaceId: tab.spaceId, isPrivate: false, url: tab.url }));
            }
            dispatch(tabShown({ spaceId: tab.spaceId, tabId }));
        }
    };
}

/** Shows the previous (-1) or next (1) open tab. Returns whether there is one. */
export function showAdjacentTab(offset: -1 | 1): AppThunk<boolean> {
    return (dispatch, getState) => {
        const tabIds = selectOpenTabIds(getState());
        const currentTabId = selectCurrentTabId(getState());
        const adjacentTabId = tabIds[tabIds.findIndex(tabId => tabId === currentTabId) + offset];
        if (adjacentTabId) {
            dispatch(showTab(adjacentTabId));
        }
        return adjacentTabId !== undefined;
    };
}

/** An overlong URL still loads, but its tab keeps only the origin. */
function toStoredUrl(url: string): string {
    if (url.length <= MAX_URL_LENGTH) {
        return url;
    }
    const origin = getHttpOrigin(url);
    if (!origin) {
        throw new RefusalError(LONG_ADDRESS_MESSAGE);
    }
    return `${origin}/`;
}

/** Adds a tab at the top of Today or of the private list, with no page. Resolves its id, or null on failure. */
export function addTab(url: string, { spaceId, isPrivate }: BrowsingScope): AppThunk<Promise<string | null>> {
    return async (dispatch, getState) => {
        if (isPrivate) {
            const tab: PrivateTab = { id: createUuid(), isPrivate, spaceId, url, title: '', zoom: null };
            dispatch(
                privateTabAdded({ tab, dataStoreId: getState().privateTabs.dataStoreId ?? `private-${createUuid()}` }),
            );
            return tab.id;
        }
        const changes = await dispatch(
            commitChanges((state, now) => {
                const order = getOrderBeforeAll(selectSpaceTabs(state, requireSpace(state, spaceId).id));
                return { tabs: [createTodayTab(spaceId, toStoredUrl(url), order, now)] };
            }),
        );
        return changes?.tabs?.[0].id ?? null;
    };
}

/** Opens an http(s) URL in a new tab of `scope`, and shows it. Resolves the tab's id, or null on failure. */
export function openUrlInNewTab(url: string, { spaceId, isPrivate }: BrowsingScope): AppThunk<Promise<string | null>> {
    return async dispatch => {
        const tabId = await dispatch(addTab(url, { spaceId, isPrivate }));
        if (tabId) {
            dispatch(openPage({ tabId, spaceId, isPrivate, url }));
            dispatch(showTab(tabId));
        }
        return tabId;
    };
}

/** Deletes a Today or private tab without archiving it. Does nothing for a saved page. */
export function discardTab(tabId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (!getState().records.tabs.has(tabId)) {
            dispatch(privateTabsClosed([tabId]));
            return;
        }
        await dispatch(
            commitChanges(state => {
                const tab = state.records.tabs.get(tabId);
                return tab?.state === 'today' ? { tabs: [toTabTombstone(tab)] } : {};
            }),
        );
    };
}
