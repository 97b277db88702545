import type { Tab } from '../../types/records';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectCurrentTabTree } from './spaceContentsSelectors';

/** The new-tab page is not virtualized. The sidebar lists the rest. */
const MAX_PIN_COUNT = 24;

/** The current Space's first pinned pages, in sidebar order. */
export const selectFirstPins = createListSelector(
    [selectCurrentTabTree, (state: RootState) => state.records.tabs],
    ({ pinnedTabs }, tabsById): Tab[] => pinnedTabs.slice(0, MAX_PIN_COUNT).flatMap(({ id }) => tabsById.get(id) ?? []),
);
