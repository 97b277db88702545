import { resolveItems, getRowTabs } from '../../utils/spaceContents';
import { sidebarClosed } from '../browser/browserSlice';
import { selectActiveMember } from '../splitGroups/splitGroupSelectors';
import { groupIntoSplitView } from '../splitGroups/splitGroupThunks';
import { showTab } from '../tabs/tabThunks';
import type { AppThunk } from '../types';
import { selectCurrentOutline, selectSpaceContents } from './spaceContentsSelectors';

/** Shows the tab of a row and closes the drawer. A Split View group opens on the page that it last showed. */
export function openRow(tabId: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const storedTab = state.records.tabs.get(tabId);
        const rowTabs = storedTab && getRowTabs(selectCurrentOutline(state), storedTab);
        dispatch(showTab(rowTabs ? selectActiveMember(state, rowTabs).id : tabId));
        dispatch(sidebarClosed());
    };
}

/** Groups tabs into Split View, with the columns in sidebar order. Resolves false after a refusal or failure. */
export function groupItems(spaceId: string, itemIds: readonly string[]): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => {
        const items = resolveItems(selectSpaceContents(getState(), spaceId), itemIds);
        return dispatch(groupIntoSplitView(items.map(({ id }) => id)));
    };
}
