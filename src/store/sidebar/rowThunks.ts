import { isPrivateTab, isSavedTab } from '../../utils/records/tabs';
import { resolveItems, getRowTabs } from '../../utils/sidebar/spaceContents';
import { showTab } from '../browsing/tabThunks';
import type { AppThunk } from '../core/types';
import { privateTabsClosed } from '../selection/privateTabsSlice';
import { selectActiveMember } from '../splitGroups/splitGroupSelectors';
import { groupIntoSplitView } from '../splitGroups/splitGroupThunks';
import { selectCurrentTabTree, selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { sidebarClosed } from '../ui/browserSlice';
import { archiveItems, closeItems } from './removalThunks';
import { selectRowTabs } from './sidebarSelectors';

/** Shows the tab of a row and closes the drawer. A Split View group opens on the page that it last showed. */
export function openRow(tabId: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const storedTab = state.records.tabs.get(tabId);
        const rowTabs = storedTab && getRowTabs(selectCurrentTabTree(state), storedTab);
        dispatch(showTab(rowTabs ? selectActiveMember(state, rowTabs).id : tabId));
        dispatch(sidebarClosed());
    };
}

/** Closes a row's private tab or saved page, which stays saved. Archives a row of Today tabs. */
export function closeRow(tabId: string): AppThunk {
    return (dispatch, getState) => {
        const tabs = selectRowTabs(getState(), tabId);
        if (tabs.some(isPrivateTab)) {
            dispatch(privateTabsClosed([tabId]));
        } else if (tabs.length > 0) {
            const removeItems = tabs.some(isSavedTab) ? closeItems : archiveItems;
            dispatch(removeItems(tabs[0].spaceId, [tabId]));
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
