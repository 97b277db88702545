import type { RecordMaps, Tab } from '../../types/records';
import type { TabPlacement } from '../../types/sidebar';
import { groupByKey } from '../collections';

export const MIN_SPLIT_TAB_COUNT = 2;
export const MAX_SPLIT_TAB_COUNT = 4;

function compareBySplitIndex(first: TabPlacement, second: TabPlacement): number {
    return (first.splitIndex ?? 0) - (second.splitIndex ?? 0) || (first.id < second.id ? -1 : 1);
}

/**
 * Maps each group's id to its two to four members among `tabs`, in column order. Sync can leave a group too large,
 * too small, in another Space or without its record; the tabs that this omits are shown as plain tabs.
 */
export function resolveSplitGroups<Item extends TabPlacement>(
    tabs: readonly Item[],
    splitGroupsById: RecordMaps['splitGroups'],
): Map<string, Item[]> {
    const groupedTabs = tabs.filter(tab => tab.splitGroupId !== null);
    const membersByGroupId = new Map<string, Item[]>();
    for (const [groupId, groupTabs] of groupByKey(groupedTabs, tab => tab.splitGroupId ?? '')) {
        const spaceId = splitGroupsById.get(groupId)?.spaceId;
        const members = groupTabs.filter(tab => tab.spaceId === spaceId).sort(compareBySplitIndex);
        if (members.length >= MIN_SPLIT_TAB_COUNT) {
            membersByGroupId.set(groupId, members.slice(0, MAX_SPLIT_TAB_COUNT));
        }
    }
    return membersByGroupId;
}

/** Returns every tab that names `groupId`, including those that `resolveSplitGroups` omits. */
export function findTabsByGroupId(tabsById: RecordMaps['tabs'], groupId: string): Tab[] {
    return Array.from(tabsById.values()).filter(tab => tab.splitGroupId === groupId);
}

/** Returns the members of one group in column order, or an empty list if `groupId` resolves to no group. */
export function findGroupMembers(
    { tabs, splitGroups }: Pick<RecordMaps, 'tabs' | 'splitGroups'>,
    groupId: string | null,
): Tab[] {
    return groupId === null
        ? []
        : (resolveSplitGroups(findTabsByGroupId(tabs, groupId), splitGroups).get(groupId) ?? []);
}
