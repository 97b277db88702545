import { groupTabs, removeGroupMembers, setGroupMembers } from '../../utils/records/splitGroupRules';
import { showTab } from '../browsing/tabThunks';
import type { AppThunk } from '../core/types';
import { attemptCommit, commitChanges } from '../records/commitChanges';
import { selectCurrentTabId, selectVisibleTabIds } from '../tabs/tabSelectors';
import { sidebarClosed } from '../ui/browserSlice';

/** Groups tabs of one Space and shows the group. Resolves false after a refusal or failure, which it has shown. */
export function groupIntoSplitView(tabIds: readonly string[]): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const changes = await dispatch(commitChanges(state => groupTabs(state.records, tabIds)));
        if (!changes) {
            return false;
        }
        if (!selectVisibleTabIds(getState()).includes(tabIds[0])) {
            dispatch(showTab(tabIds[0]));
        }
        dispatch(sidebarClosed());
        return true;
    };
}

/** Makes a member a plain tab. If it owned the address bar, the rest of its group stays on screen. */
export function removeFromSplitView(tabId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const remainingTabId = selectVisibleTabIds(getState()).find(id => id !== tabId);
        const changes = await dispatch(
            commitChanges(({ records }) => {
                const tab = records.tabs.get(tabId);
                return tab ? removeGroupMembers(records, [tab]) : {};
            }),
        );
        if (changes && remainingTabId && selectCurrentTabId(getState()) === tabId) {
            dispatch(showTab(remainingTabId));
        }
    };
}

export function dissolveSplitView(groupId: string): AppThunk<Promise<unknown>> {
    return commitChanges(({ records }) => {
        const group = records.splitGroups.get(groupId);
        return group ? setGroupMembers(records, group, []) : {};
    });
}

/** Stores a group's column widths. Resolves false after a failure, which it has shown. */
export function resizeColumns(groupId: string, columnWidths: number[]): AppThunk<Promise<boolean>> {
    return attemptCommit(({ records }) => {
        const group = records.splitGroups.get(groupId);
        return group ? { splitGroups: [{ ...group, columnWidths }] } : {};
    });
}

/** Gives the address bar to the page at `index` of the group on screen, if there is one. */
export function focusSplitPage(index: number): AppThunk {
    return (dispatch, getState) => {
        const tabId = selectVisibleTabIds(getState())[index];
        if (tabId && tabId !== selectCurrentTabId(getState())) {
            dispatch(showTab(tabId));
        }
    };
}
