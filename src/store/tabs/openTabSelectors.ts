import { compareByOrder } from '../../utils/order';
import { createListSelector } from '../createListSelector';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectCurrentSpaceId } from '../spaces/spaceSelectors';
import type { RootState } from '../types';
import { selectSpaceTabs } from './tabSelectors';

const selectPrivateTabIds = createListSelector([(state: RootState) => state.privateTabs.tabs], (tabs): string[] =>
    tabs.map(({ id }) => id),
);

const selectOpenSpaceTabIds = createListSelector(
    [(state: RootState) => selectSpaceTabs(state, selectCurrentSpaceId(state)), selectTabIdsWithPage],
    (tabs, tabIdsWithPage): string[] => {
        const openSavedTabs = tabs.filter(tab => tab.state === 'pinned' && tabIdsWithPage.includes(tab.id));
        const todayTabs = tabs.filter(tab => tab.state === 'today');
        return [...openSavedTabs.sort(compareByOrder), ...todayTabs.sort(compareByOrder)].map(({ id }) => id);
    },
);

/** What the tab count and the address bar swipe cover, in sidebar order: open saved pages and Today's tabs. */
export function selectOpenTabIds(state: RootState): string[] {
    return state.privateTabs.isShown ? selectPrivateTabIds(state) : selectOpenSpaceTabIds(state);
}
