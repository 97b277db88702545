import { v4 as createUuid } from 'uuid';
import { UNSTAMPED_FIELDS } from '../../constants/records';
import type { ChangeSet, RecordMaps, SplitGroup, Tab } from '../../types/records';
import { RefusalError } from '../refusalError';
import { createEqualWidths } from './columnWidths';
import { findGroupMembers, findTabsByGroupId, MAX_SPLIT_TAB_COUNT, MIN_SPLIT_TAB_COUNT } from './splitGroups';
import { toUngroupedTab } from './tabs';
import { toSplitGroupTombstone } from './tombstones';

type GroupChanges = Required<Pick<ChangeSet, 'tabs' | 'splitGroups'>>;

function assertWithinLimit(tabCount: number): void {
    if (tabCount > MAX_SPLIT_TAB_COUNT) {
        throw new RefusalError('Split View holds up to four pages.');
    }
}

function createSplitGroup(spaceId: string): SplitGroup {
    return { ...UNSTAMPED_FIELDS, id: createUuid(), spaceId, columnWidths: [], activeIndex: 0 };
}

/** Makes `members` the only tabs of `group`, in equal columns. Fewer than two dissolve the group. */
export function setGroupMembers(records: RecordMaps, group: SplitGroup, members: readonly Tab[]): GroupChanges {
    const previousTabs = findTabsByGroupId(records.tabs, group.id);
    if (members.length < MIN_SPLIT_TAB_COUNT) {
        return { tabs: previousTabs.map(toUngroupedTab), splitGroups: [toSplitGroupTombstone(group)] };
    }
    const removedTabs = previousTabs.filter(tab => !members.includes(tab)).map(toUngroupedTab);
    const groupedTabs = members.map((tab, splitIndex) => ({ ...tab, splitGroupId: group.id, splitIndex }));
    return {
        tabs: [...groupedTabs, ...removedTabs],
        splitGroups: [{ ...group, columnWidths: createEqualWidths(members.length), activeIndex: 0 }],
    };
}

/** Groups tabs in the order of `tabIds`. A tab that is in a group brings that group's other members. */
export function groupTabs(records: RecordMaps, tabIds: readonly string[]): GroupChanges {
    const tabs = tabIds.flatMap(tabId => records.tabs.get(tabId) ?? []);
    assertWithinLimit(tabs.length);
    const members = new Set<Tab>();
    const previousGroups = new Set<SplitGroup>();
    for (const tab of tabs) {
        const previousGroup = records.splitGroups.get(tab.splitGroupId ?? '');
        const previousMembers = findGroupMembers(records, tab.splitGroupId);
        if (previousGroup && previousMembers.includes(tab)) {
            previousGroups.add(previousGroup);
            previousMembers.forEach(member => members.add(member));
        }
        members.add(tab);
    }
    assertWithinLimit(members.size);
    if (members.size < MIN_SPLIT_TAB_COUNT || tabs.some(({ spaceId }) => spaceId !== tabs[0].spaceId)) {
        throw new RefusalError('Choose two to four pages of one Space for Split View.');
    }

    const [group = createSplitGroup(tabs[0].spaceId), ...mergedGroups] = previousGroups;
    const changes = setGroupMembers(records, group, [...members]);
    const tombstones = mergedGroups.map(toSplitGroupTombstone);
    return { ...changes, splitGroups: [...changes.splitGroups, ...tombstones] };
}

/** Takes `tabs` out of their groups. The result includes those tabs, ungrouped, and the members that remain. */
export function removeGroupMembers(records: RecordMaps, tabs: readonly Tab[]): GroupChanges {
    const tabIds = new Set(tabs.map(({ id }) => id));
    const groups = new Set(tabs.flatMap(tab => records.splitGroups.get(tab.splitGroupId ?? '') ?? []));
    const groupChanges = [...groups].map(group => {
        const remainingMembers = findGroupMembers(records, group.id).filter(({ id }) => !tabIds.has(id));
        return setGroupMembers(records, group, remainingMembers);
    });
    return {
        tabs: groupChanges.flatMap(changes => changes.tabs),
        splitGroups: groupChanges.flatMap(changes => changes.splitGroups),
    };
}
