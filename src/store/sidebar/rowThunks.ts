import { createRateLimiter } from '../../utils/rateLimiter';
import { isPrivateTab, isSavedTab } from '../../utils/records/tabs';
import { getGroupTabs, resolveItems } from '../../utils/sidebar/spaceContents';
import { loadNewerPageUnlessBusy } from '../browsing/newerPageThunks';
import { showTab } from '../browsing/tabThunks';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { privateTabsClosed } from '../selection/privateTabsSlice';
import { selectActiveMember } from '../splitGroups/splitGroupSelectors';
import { groupIntoSplitView } from '../splitGroups/splitGroupThunks';
import { selectCurrentTabTree, selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { selectTab } from '../tabs/tabSelectors';
import { sidebarClosed } from '../ui/browserSlice';
import { closeItems } from './removalThunks';
import { selectGroupTabs } from './sidebarSelectors';

/** A second close within this time is ignored, because the next row has moved under the finger. */
const DOUBLE_TAP_INTERVAL_MS = 400;

const getCloseRateLimiter = definePerStoreValue(() => createRateLimiter(1, DOUBLE_TAP_INTERVAL_MS));

/** Shows the tab of a row and closes the drawer. A group's row in Today opens on the page that it last showed. */
export function openRow(tabId: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const tab = state.records.tabs.get(tabId);
        const groupTabs = tab?.state === 'today' && getGroupTabs(selectCurrentTabTree(state), tab);
        dispatch(showTab(groupTabs ? selectActiveMember(state, groupTabs).id : tabId));
        dispatch(loadNewerPageUnlessBusy());
        dispatch(sidebarClosed());
    };
}

/**
 * The x of a row: closes its private tab, or archives the Today tabs of its group and closes the saved pages. The x of
 * a saved page never archives, so in a group with Today tabs it closes that page alone.
 */
export function closeRow(tabId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const tab = selectTab(getState(), tabId);
        const groupTabs = selectGroupTabs(getState(), tabId);
        if (tab && isPrivateTab(tab)) {
            dispatch(privateTabsClosed([tabId]));
        } else if (tab) {
            const closesAlone = isSavedTab(tab) && !groupTabs.every(isSavedTab);
            await dispatch(closeItems(tab.spaceId, closesAlone ? [tabId] : groupTabs.map(({ id }) => id), 'archive'));
        }
    };
}

/** `closeRow` for a tap in the list. It ignores the second tap of a double tap, which hits the row that moved up. */
export function closeTappedRow(tabId: string): AppThunk {
    return dispatch => {
        const acquirePermit = dispatch(getCloseRateLimiter());
        if (acquirePermit('closeRow', Date.now())) {
            dispatch(closeRow(tabId));
        }
    };
}

/** Groups tabs into Split View, with the columns in sidebar order. Resolves false after a refusal or failure. */
export function groupItems(spaceId: string, itemIds: readonly string[]): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => {
        const items = resolveItems(selectSpaceContents(getState(), spaceId), itemIds);
        return dispatch(groupIntoSplitView(items.map(({ id }) => id)));
    };
}
