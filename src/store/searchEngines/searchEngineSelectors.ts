import { createSelector } from '@reduxjs/toolkit';
import { SEARCH_DEFAULTS_ID } from '../../constants/recordIds';
import { BUILT_IN_SEARCH_ENGINES } from '../../constants/searchEngines';
import type { BrowsingScope } from '../../types/pages';
import type { SearchEngine } from '../../types/records';
import type { SearchEngineSetting } from '../../types/searchEngines';
import { resolveSearchEngine } from '../../utils/searchEngines';
import type { RootState } from '../types';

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

/** The engine that a setting names. Undefined if it names none or a deleted one, and so follows the default. */
export function selectChosenEngine(state: RootState, setting: SearchEngineSetting): SearchEngine | undefined {
    const engines = selectSearchEngines(state);
    const defaults = state.records.searchDefaults.get(SEARCH_DEFAULTS_ID);
    if (setting.kind === 'global') {
        return resolveSearchEngine(engines, defaults, null, false);
    }
    const engineId =
        setting.kind === 'private' ? defaults?.privateId : state.records.spaces.get(setting.spaceId)?.searchEngineId;
    return engines.find(({ id }) => id === engineId);
}
