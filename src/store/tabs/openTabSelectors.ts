import { createSelector } from '@reduxjs/toolkit';
import { listTabsInRowOrder } from '../../utils/spaceContents';
import { createListSelector } from '../createListSelector';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectCurrentOutline } from '../sidebar/spaceContentsSelectors';
import { selectIsPrivateShown } from '../spaces/spaceSelectors';
import type { RootState } from '../types';

export const selectPrivateTabIds = createListSelector(
    [(state: RootState) => state.privateTabs.tabs],
    (tabs): string[] => tabs.map(({ id }) => id),
);

const selectTabsInSidebarOrder = createSelector([selectCurrentOutline], listTabsInRowOrder);

const selectOpenSpaceTabIds = createSelector(
    [selectTabsInSidebarOrder, selectTabIdsWithPage],
    (tabs, tabIdsWithPage): string[] => {
        const idSet = new Set(tabIdsWithPage);
        return tabs.filter(tab => tab.state === 'today' || idSet.has(tab.id)).map(({ id }) => id);
    },
);

/** What the tab count and the address bar swipe cover, in sidebar order: open saved pages and Today's tabs. */
export function selectOpenTabIds(state: RootState): string[] {
    return selectIsPrivateShown(state) ? selectPrivateTabIds(state) : selectOpenSpaceTabIds(state);
}
