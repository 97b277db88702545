import type { Tab } from '../../types/records';
import type { SavablePage } from '../../types/sidebar';
import { getOrderBeforeAll } from '../../utils/records/order';
import { createTodayTab, toUngroupedTab } from '../../utils/records/tabs';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk, RootState } from '../core/types';
import { destroyPages, openPage } from '../pages/pageLifecycle';
import { selectPages, selectTabPage } from '../pages/pageSelectors';
import { commitChanges, type ChangeRule } from '../records/commitChanges';
import { pageTransferred, spaceTabSelected } from '../selection/selectionSlice';
import { selectSpaceTabs } from '../tabs/tabSelectors';
import { updateTabs } from '../tabs/updateTabs';
import { chooseReplacementTabId } from './repairSelection';

export function requireTab(state: RootState, spaceId: string, tabId: string): Tab {
    const tab = state.records.tabs.get(tabId);
    if (tab?.spaceId !== spaceId) {
        throw new RefusalError('That tab has been closed.');
    }
    return tab;
}

export function resetToSavedUrls(tabIds: readonly string[]): AppThunk<Promise<unknown>> {
    return updateTabs(tabIds, tab => ({ ...tab, url: tab.savedUrl ?? tab.url }), 'passive');
}

/**
 * Moves the live page of a saved tab, with its Split View column, to a new Today tab, and returns the saved tab to its
 * `savedUrl`. Resolves the new tab's id, or null on failure.
 */
export function detachPage(savedTabId: string, { spaceId, url, title }: SavablePage): AppThunk<Promise<string | null>> {
    const buildChanges: ChangeRule = (state, now) => {
        const savedTab = requireTab(state, spaceId, savedTabId);
        const { zoom, splitGroupId, splitIndex } = savedTab;
        const order = getOrderBeforeAll(selectSpaceTabs(state, spaceId));
        const todayTab = { ...createTodayTab(spaceId, url, order, now), title, zoom, splitGroupId, splitIndex };
        return { tabs: splitGroupId === null ? [todayTab] : [todayTab, toUngroupedTab(savedTab)] };
    };
    return async dispatch => {
        const tabId = (await dispatch(commitChanges(buildChanges)))?.tabs?.[0].id;
        if (!tabId) {
            return null;
        }
        dispatch(pageTransferred({ spaceId, sourceTabId: savedTabId, tabId }));
        await dispatch(resetToSavedUrls([savedTabId]));
        return tabId;
    };
}

/** Destroys the pages of saved tabs, and returns each tab to its `savedUrl`. */
export function closeSavedPages(spaceId: string, tabs: readonly Tab[]): AppThunk<Promise<unknown>> {
    const tabIds = tabs.map(({ id }) => id);
    return (dispatch, getState) => {
        // A selected tab would get a new page at once, so the selection moves first.
        if (tabIds.includes(getState().selection.tabIdBySpaceId[spaceId])) {
            dispatch(spaceTabSelected({ spaceId, tabId: chooseReplacementTabId(getState(), spaceId, 'user', tabIds) }));
        }
        const pages = selectPages(getState()).filter(({ tabId }) => tabId !== null && tabIds.includes(tabId));
        dispatch(destroyPages(pages.map(({ id }) => id)));
        return dispatch(resetToSavedUrls(tabIds));
    };
}

/** Reverts `closeSavedPages`. `closedTabs` are the tabs as they were before it. */
export function reopenSavedPages(
    closedTabs: readonly Tab[],
    selectedTabId: string | undefined,
): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        for (const { id: tabId, spaceId, url } of closedTabs) {
            if (getState().records.tabs.get(tabId)?.spaceId !== spaceId || selectTabPage(getState(), tabId)) {
                continue;
            }
            dispatch(openPage({ tabId, spaceId, isPrivate: false, url, isRestoring: true }));
            if (tabId === selectedTabId) {
                dispatch(spaceTabSelected({ spaceId, tabId }));
            }
            await dispatch(updateTabs([tabId], tab => ({ ...tab, url }), 'passive'));
        }
    };
}
