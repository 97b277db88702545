import { createSelector } from '@reduxjs/toolkit';
import { SEARCH_DEFAULTS_ID } from '../../constants/recordIds';
import { BUILT_IN_SEARCH_ENGINES } from '../../constants/searchEngines';
import type { BrowsingScope } from '../../types/pages';
import type { SearchEngine } from '../../types/records';
import { resolveSearchEngine } from '../../utils/searchEngines';
import type { RootState } from '../core/types';
import { selectCurrentPage } from '../pages/pageSelectors';
import { selectCurrentScope } from '../spaces/spaceSelectors';

/** The built-in engines, then the user's own by name. */
export const selectSearchEngines = createSelector(
    [(state: RootState) => state.records.searchEngines],
    (customEngines): SearchEngine[] => [
        ...BUILT_IN_SEARCH_ENGINES,
        ...[...customEngines.values()].sort((first, second) => first.name.localeCompare(second.name)),
    ],
);

export function selectSearchEngine(state: RootState, { spaceId, isPrivate }: BrowsingScope): SearchEngine {
    const defaults = state.records.searchDefaults.get(SEARCH_DEFAULTS_ID);
    const overrideId = state.records.spaces.get(spaceId)?.searchEngineId ?? null;
    return resolveSearchEngine(selectSearchEngines(state), defaults, overrideId, isPrivate);
}

/** A private tab keeps the Space that it was opened from, whichever Space has been on screen since. */
export function selectTargetSearchEngine(state: RootState, target: 'currentTab' | 'newTab'): SearchEngine {
    const page = target === 'currentTab' ? selectCurrentPage(state) : undefined;
    return selectSearchEngine(state, page ?? selectCurrentScope(state));
}

/** The engine of a Space that has no override. */
export function selectDefaultSearchEngine(state: RootState, isPrivate: boolean): SearchEngine {
    const defaults = state.records.searchDefaults.get(SEARCH_DEFAULTS_ID);
    return resolveSearchEngine(selectSearchEngines(state), defaults, null, isPrivate);
}
