import type { RecordMaps, Tab } from '../../types/records';
import type { TabPlacement } from '../../types/sidebar';
import { groupByKey } from '../collections';
import { mergeByOrder } from '../records/order';

/** The unarchived tabs of one Space. */
export interface TabLists<Item extends TabPlacement = Tab> {
    /** Keyed by `today`, `pinned` or a folder's id. Each list is in sidebar order. */
    tabsByListKey: ReadonlyMap<string, Item[]>;
    /** The tabs that name a Split View group. */
    groupedTabs: Item[];
}

export type TabListsBySpaceId = ReadonlyMap<string, TabLists<TabPlacement>>;

export const EMPTY_TAB_LISTS: TabLists<never> = { tabsByListKey: new Map(), groupedTabs: [] };

const PLACEMENT_FIELDS = ['spaceId', 'state', 'folderId', 'order', 'splitGroupId', 'splitIndex'] as const;

function getListKey(tab: TabPlacement): string {
    return tab.state === 'today' ? 'today' : (tab.folderId ?? 'pinned');
}

function getSpaceId(tab: Tab): string {
    return tab.spaceId;
}

function hasSamePlacement(first: Tab | undefined, second: Tab | undefined): boolean {
    return PLACEMENT_FIELDS.every(field => first?.[field] === second?.[field]);
}

/** Rebuilds only the lists that lose or gain a tab. */
function replaceTabs<Item extends TabPlacement>(
    lists: TabLists<Item>,
    removedTabs: readonly Item[],
    addedTabs: readonly Item[],
): TabLists<Item> {
    const removedIds = new Set(removedTabs.map(({ id }) => id));
    const isKept = ({ id }: Item): boolean => !removedIds.has(id);
    const addedTabsByListKey = groupByKey(addedTabs, getListKey);
    const tabsByListKey = new Map(lists.tabsByListKey);
    for (const listKey of new Set([...removedTabs.map(getListKey), ...addedTabsByListKey.keys()])) {
        const keptTabs = (tabsByListKey.get(listKey) ?? []).filter(isKept);
        tabsByListKey.set(listKey, mergeByOrder(keptTabs, addedTabsByListKey.get(listKey) ?? []));
    }
    const groupedTabs = lists.groupedTabs.filter(isKept).concat(addedTabs.filter(tab => tab.splitGroupId !== null));
    return { tabsByListKey, groupedTabs };
}

export function buildTabLists(tabs: readonly Tab[]): TabLists {
    return replaceTabs(EMPTY_TAB_LISTS, [], tabs);
}

export function buildTabListsBySpaceId(tabs: readonly Tab[]): TabListsBySpaceId {
    return new Map(
        Array.from(groupByKey(tabs, getSpaceId), ([spaceId, spaceTabs]) => [spaceId, buildTabLists(spaceTabs)]),
    );
}

/** Applies the changes that add, remove or move a tab. Any other, such as a visit, leaves the lists identical. */
export function updateTabLists(
    listsBySpaceId: TabListsBySpaceId,
    previousTabsById: RecordMaps['tabs'],
    tabsById: RecordMaps['tabs'],
    changedTabs: readonly Tab[],
): TabListsBySpaceId {
    const changedIds = [...new Set(changedTabs.map(({ id }) => id))];
    const movedIds = changedIds.filter(id => !hasSamePlacement(previousTabsById.get(id), tabsById.get(id)));
    const removedTabsBySpaceId = groupByKey(
        movedIds.flatMap(id => previousTabsById.get(id) ?? []),
        getSpaceId,
    );
    const addedTabsBySpaceId = groupByKey(
        movedIds.flatMap(id => tabsById.get(id) ?? []),
        getSpaceId,
    );
    const nextListsBySpaceId = new Map(listsBySpaceId);
    for (const spaceId of new Set([...removedTabsBySpaceId.keys(), ...addedTabsBySpaceId.keys()])) {
        const lists = listsBySpaceId.get(spaceId) ?? EMPTY_TAB_LISTS;
        const removedTabs = removedTabsBySpaceId.get(spaceId) ?? [];
        nextListsBySpaceId.set(spaceId, replaceTabs(lists, removedTabs, addedTabsBySpaceId.get(spaceId) ?? []));
    }
    return nextListsBySpaceId;
}
