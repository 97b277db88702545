import type { SplitGroup } from '../../types/records';
import type { TabPlacement } from '../../types/sidebar';
import { normalizeColumnWidths } from '../../utils/records/columnWidths';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectCurrentTabId, selectVisibleTabIds } from '../tabs/tabSelectors';

/** The group of the current tab, or undefined if that tab is shown as a plain one. */
export function selectCurrentSplitGroup(state: RootState): SplitGroup | undefined {
    const tabIds = selectVisibleTabIds(state);
    const groupId = tabIds.length > 1 ? state.records.tabs.get(tabIds[0])?.splitGroupId : null;
    return groupId ? state.records.splitGroups.get(groupId) : undefined;
}

/** The index, among the visible tabs, of the one that owns the address bar. */
export function selectActiveIndex(state: RootState): number {
    return Math.max(selectVisibleTabIds(state).indexOf(selectCurrentTabId(state) ?? ''), 0);
}

/** One fraction for each visible tab. */
export const selectColumnWidths = createListSelector(
    [selectCurrentSplitGroup, selectVisibleTabIds],
    (group, tabIds): number[] => normalizeColumnWidths(group?.columnWidths ?? [], tabIds.length),
);

/** The member that owned the address bar when the group was last shown. `members` is in column order. */
export function selectActiveMember(state: RootState, members: readonly TabPlacement[]): TabPlacement {
    const group = state.records.splitGroups.get(members[0].splitGroupId ?? '');
    return members[group?.activeIndex ?? 0] ?? members[0];
}
