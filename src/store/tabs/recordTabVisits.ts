import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { selectVisibleTabIds } from './tabSelectors';
import { updateTabs } from './updateTabs';

function markTabsVisited(tabIds: readonly string[]): AppThunk {
    return updateTabs(tabIds, (tab, now) => ({ ...tab, lastVisitedAt: now }), 'passive');
}

/** Updates `lastVisitedAt` when a tab comes on screen, when it leaves, and when the app leaves the foreground. */
export function recordTabVisits({ dispatch, getState, onStateChange, onBackground }: EffectContext): void {
    onStateChange(selectVisibleTabIds, (tabIds, previousTabIds) =>
        dispatch(markTabsVisited([...previousTabIds, ...tabIds])),
    );
    onBackground(() => dispatch(markTabsVisited(selectVisibleTabIds(getState()))));
}
