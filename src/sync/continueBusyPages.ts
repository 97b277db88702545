import { selectShownPage } from '../store/browsing/shownPageSelectors';
import type { RootState } from '../store/core/types';
import { selectBusyTabIds } from '../store/pages/pageSelectors';
import { getServerTime } from '../store/records/commitChanges';
import { selectSpaceTabs } from '../store/tabs/tabSelectors';
import type { ChangeSet, PageTransfer, Tab } from '../types/records';
import { getOrderBeforeAll } from '../utils/records/order';
import { applyChanges, stampChanges } from '../utils/records/records';
import { createTodayTab } from '../utils/records/tabs';

/**
 * Gives a new Today tab to each page with typed text, media or a pop-up, if `remoteChanges` close or archive its tab
 * or move it to another Space.
 */
export function continueBusyPages(state: RootState, remoteChanges: ChangeSet, now: number): ChangeSet {
    const busyTabs = selectBusyTabIds(state).flatMap(tabId => state.records.tabs.get(tabId) ?? []);
    if (busyTabs.length === 0) {
        return {};
    }
    const nextRecords = applyChanges(state.records, remoteChanges);
    const tabs: Tab[] = [];
    const pageTransfers: PageTransfer[] = [];
    for (const busyTab of busyTabs) {
        const { id: sourceTabId, spaceId, zoom } = busyTab;
        if (nextRecords.spaces.has(spaceId) && nextRecords.tabs.get(sourceTabId)?.spaceId !== spaceId) {
            const { url, title } = selectShownPage(state, sourceTabId) ?? busyTab;
            const order = getOrderBeforeAll([...selectSpaceTabs(state, spaceId), ...tabs]);
            const tab = { ...createTodayTab(spaceId, url, order, now), title, zoom };
            tabs.push(tab);
            pageTransfers.push({ spaceId, sourceTabId, tabId: tab.id });
        }
    }
    return stampChanges({ tabs, pageTransfers }, getServerTime(state, now));
}
