import type { EffectContext } from '../effectContext';
import { commitChanges } from '../records/commitChanges';
import type { AppThunk } from '../types';
import { selectVisibleTabIds } from './tabSelectors';

function markTabsVisited(tabIds: readonly string[]): AppThunk {
    return (dispatch, getState) => {
        const storedTabIds = [...new Set(tabIds)].filter(tabId => getState().records.tabs.has(tabId));
        if (storedTabIds.length === 0) {
            return;
        }
        dispatch(
            commitChanges(
                (state, now) => {
                    const tabs = storedTabIds.flatMap(tabId => state.records.tabs.get(tabId) ?? []);
                    return { tabs: tabs.map(tab => ({ ...tab, lastVisitedAt: now })) };
                },
                { origin: 'passive' },
            ),
        );
    };
}

/** Updates `lastVisitedAt` when a tab comes on screen, when it leaves, and when the app leaves the foreground. */
export function recordTabVisits({ dispatch, getState, onStateChange, onBackground }: EffectContext): void {
    onStateChange(selectVisibleTabIds, (tabIds, previousTabIds) =>
        dispatch(markTabsVisited([...previousTabIds, ...tabIds])),
    );
    onBackground(() => dispatch(markTabsVisited(selectVisibleTabIds(getState()))));
}
