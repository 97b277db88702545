import type { Tab } from '../../types/records';
import type { AppThunk } from '../core/types';
import { destroyPages, openPage } from '../pages/pageLifecycle';
import { selectPages, selectTabPage } from '../pages/pageSelectors';
import { spaceTabSelected } from '../selection/selectionSlice';
import { updateTabs } from '../tabs/updateTabs';
import { chooseReplacementTabId } from './repairSelection';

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
        return dispatch(updateTabs(tabIds, tab => ({ ...tab, url: tab.savedUrl ?? tab.url }), 'passive'));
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
