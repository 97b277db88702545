import type { ChangeOrigin } from '../../types/records';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { changesCommitted } from '../records/recordsReducer';
import { spaceTabSelected } from '../selection/selectionSlice';
import { selectSpaceTabs } from '../tabs/tabSelectors';

/** Prefers tabs that have a page. After a pull it chooses no other, because a synced tab loads only when opened. */
export function chooseReplacementTabId(
    state: RootState,
    spaceId: string,
    origin: ChangeOrigin,
    excludedIds: readonly string[] = [],
): string | null {
    const tabIdsWithPage = selectTabIdsWithPage(state);
    const tabs = selectSpaceTabs(state, spaceId).filter(({ id }) => !excludedIds.includes(id));
    const tabsWithPage = tabs.filter(tab => tabIdsWithPage.includes(tab.id));
    const candidates =
        tabsWithPage.length > 0 || origin === 'sync' ? tabsWithPage : tabs.filter(tab => tab.state === 'today');
    return candidates.sort((first, second) => second.lastVisitedAt - first.lastVisitedAt)[0]?.id ?? null;
}

/** When a Space's selected tab is closed, archived or moved away, selects the open tab that it visited last. */
export function repairSelection({ dispatch, getState, onAction }: EffectContext): void {
    onAction(changesCommitted, ({ origin }) => {
        for (const [spaceId, tabId] of Object.entries(getState().selection.tabIdBySpaceId)) {
            if (getState().records.tabs.get(tabId)?.spaceId !== spaceId) {
                dispatch(spaceTabSelected({ spaceId, tabId: chooseReplacementTabId(getState(), spaceId, origin) }));
            }
        }
    });
}
