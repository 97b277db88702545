import type { EffectContext } from '../effectContext';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectSpaceTabs } from '../tabs/tabSelectors';
import type { RootState } from '../types';
import { spaceTabSelected } from './selectionSlice';

function findLastVisitedOpenTabId(state: RootState, spaceId: string): string | null {
    const tabIdsWithPage = selectTabIdsWithPage(state);
    const openTabs = selectSpaceTabs(state, spaceId).filter(
        tab => tab.state === 'today' || tabIdsWithPage.includes(tab.id),
    );
    return openTabs.length === 0
        ? null
        : openTabs.reduce((latest, tab) => (tab.lastVisitedAt >= latest.lastVisitedAt ? tab : latest)).id;
}

/** When a Space's selected tab is closed, archived or moved away, selects the open tab that it visited last. */
export function repairSelection({ dispatch, getState, onStateChange }: EffectContext): void {
    onStateChange(
        state => state.records.tabs,
        tabs => {
            for (const [spaceId, tabId] of Object.entries(getState().selection.tabIdBySpaceId)) {
                if (tabs.get(tabId)?.spaceId !== spaceId) {
                    dispatch(spaceTabSelected({ spaceId, tabId: findLastVisitedOpenTabId(getState(), spaceId) }));
                }
            }
        },
    );
}
