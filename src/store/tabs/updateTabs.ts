import type { ChangeOrigin, Tab } from '../../types/records';
import type { AppThunk } from '../core/types';
import { commitChanges, type ChangeRule } from '../records/commitChanges';

/** Commits `updateTab` for each of `tabIds` that is stored and unarchived. Resolves false on failure. */
export function updateTabs(
    tabIds: readonly string[],
    updateTab: (tab: Tab, now: number) => Tab,
    origin: ChangeOrigin = 'user',
): AppThunk<Promise<boolean>> {
    const buildChanges: ChangeRule = ({ records }, now) => ({
        tabs: [...new Set(tabIds)].flatMap(tabId => records.tabs.get(tabId) ?? []).map(tab => updateTab(tab, now)),
    });
    return async (dispatch, getState) => {
        const hasStoredTab = tabIds.some(tabId => getState().records.tabs.has(tabId));
        return !hasStoredTab || (await dispatch(commitChanges(buildChanges, { origin }))) !== null;
    };
}
