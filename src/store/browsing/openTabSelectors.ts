import { createSelector } from '@reduxjs/toolkit';
import { listTabsInRowOrder } from '../../utils/sidebar/spaceContents';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectIsPrivateShown } from '../spaces/spaceSelectors';
import { selectCurrentTabTree } from '../tabs/spaceContentsSelectors';

export const selectPrivateTabIds = createListSelector(
    [(state: RootState) => state.privateTabs.tabs],
    (tabs): string[] => tabs.map(({ id }) => id),
);

const selectTabsInSidebarOrder = createSelector([selectCurrentTabTree], listTabsInRowOrder);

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
