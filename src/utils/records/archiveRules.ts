import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import type { ChangeSet, RecordMaps, Tab } from '../../types/records';
import type { AutoArchiveLimit } from '../../types/settings';
import { ORDER_GAP } from './order';
import { applyChanges } from './records';
import { groupTabs } from './splitGroupRules';
import { MIN_SPLIT_TAB_COUNT, resolveSplitGroups } from './splitGroups';
import { toUngroupedTab } from './tabs';

const DURATION_MS_BY_LIMIT: Record<AutoArchiveLimit, number> = {
    '12h': 12 * millisecondsInHour,
    '24h': millisecondsInDay,
    '7d': millisecondsInWeek,
    never: Infinity,
    paused: Infinity,
};

export function isTabExpired(tab: Tab, limit: AutoArchiveLimit, now: number): boolean {
    return tab.state === 'today' && tab.lastVisitedAt <= now - DURATION_MS_BY_LIMIT[limit];
}

/**
 * Returns the Today tabs of every Space that were last visited `limit` ago or earlier, except `exemptTabIds`.
 * A Split View group expires only when all of its members do.
 */
export function findExpiredTabs(
    records: RecordMaps,
    limit: AutoArchiveLimit,
    exemptTabIds: readonly string[],
    now: number,
): Tab[] {
    const isExpired = (tab: Tab): boolean => isTabExpired(tab, limit, now) && !exemptTabIds.includes(tab.id);
    const tabs = Array.from(records.tabs.values());
    const membersByGroupId = resolveSplitGroups(tabs, records.splitGroups);
    return tabs.filter(isExpired).filter(tab => membersByGroupId.get(tab.splitGroupId ?? '')?.every(isExpired) ?? true);
}

/** Returns one archived tab, or the members of one archived group, to Today. The last of `tabs` gets `lastOrder`. */
export function buildRestoreChanges(
    records: RecordMaps,
    tabs: readonly Tab[],
    lastOrder: number,
    now: number,
): ChangeSet {
    const todayTabs = tabs.map<Tab>((tab, index) => ({
        ...tab,
        state: 'today',
        order: lastOrder - (tabs.length - 1 - index) * ORDER_GAP,
        lastVisitedAt: now,
        archivedAt: null,
        isAutoArchived: false,
    }));
    // Auto-archive keeps a group's record, since other devices still show the group. Manual archiving deletes it.
    const hasGroupRecord = tabs.some(tab => records.splitGroups.get(tab.splitGroupId ?? '')?.spaceId === tab.spaceId);
    if (hasGroupRecord) {
        return { tabs: todayTabs };
    }
    const changes = { tabs: todayTabs.map(toUngroupedTab) };
    const tabIds = tabs.map(({ id }) => id);
    return tabs.length < MIN_SPLIT_TAB_COUNT ? changes : groupTabs(applyChanges(records, changes), tabIds);
}
