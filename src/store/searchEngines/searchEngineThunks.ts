import { v4 as createUuid } from 'uuid';
import { SEARCH_DEFAULTS_ID } from '../../constants/recordIds';
import { UNSTAMPED_FIELDS } from '../../constants/records';
import { INITIAL_SEARCH_DEFAULTS } from '../../constants/searchEngines';
import type { SearchEngine } from '../../types/records';
import { toSearchEngineTombstone } from '../../utils/records/tombstones';
import { RefusalError } from '../../utils/refusalError';
import { trimSearchEngineDraft, validateSearchEngine, type SearchEngineDraft } from '../../utils/searchEngines';
import type { AppThunk, RootState } from '../core/types';
import { attemptCommit } from '../records/commitChanges';
import { selectSearchEngines } from './searchEngineSelectors';

function requireCustomEngine(state: RootState, engineId: string): SearchEngine {
    const engine = state.records.searchEngines.get(engineId);
    if (!engine) {
        throw new RefusalError('That search engine has been deleted.');
    }
    return engine;
}

/** Edits the custom engine `engineId`, or adds one if that is undefined. */
export function saveSearchEngine(draft: SearchEngineDraft, engineId?: string): AppThunk<Promise<boolean>> {
    return attemptCommit(state => {
        const errors = validateSearchEngine(draft, selectSearchEngines(state), engineId);
        const error = errors.name ?? errors.template;
        if (error) {
            throw new RefusalError(error);
        }
        const engine = engineId ? requireCustomEngine(state, engineId) : { ...UNSTAMPED_FIELDS, id: createUuid() };
        return { searchEngines: [{ ...engine, ...trimSearchEngineDraft(draft), builtIn: false }] };
    });
}

/** Settings that name the engine are left as they are: `resolveSearchEngine` skips an id that no longer exists. */
export function deleteSearchEngine(engineId: string): AppThunk<Promise<boolean>> {
    return attemptCommit(state => ({
        searchEngines: [toSearchEngineTombstone(requireCustomEngine(state, engineId))],
    }));
}

export function setDefaultSearchEngine(field: 'globalId' | 'privateId', engineId: string): AppThunk<Promise<boolean>> {
    return attemptCommit(state => {
        const defaults = state.records.searchDefaults.get(SEARCH_DEFAULTS_ID) ?? INITIAL_SEARCH_DEFAULTS;
        return { searchDefaults: [{ ...defaults, [field]: engineId }] };
    });
}
