import { DEFAULT_SEARCH_ENGINE } from '../constants/searchEngines';
import type { SearchDefaults, SearchEngine } from '../types/records';

/** Returns the first engine that exists of the Space's override, the private default and the global default. */
export function resolveSearchEngine(
    engines: readonly SearchEngine[],
    defaults: SearchDefaults | undefined,
    overrideId: string | null,
    isPrivate: boolean,
): SearchEngine {
    const engineIds = [overrideId, isPrivate ? defaults?.privateId : null, defaults?.globalId];
    const [engine] = engineIds.flatMap(engineId => engines.filter(({ id }) => id === engineId));
    return engine ?? DEFAULT_SEARCH_ENGINE;
}

export function buildSearchUrl(template: string, query: string): string {
    return template.split('%s').join(encodeURIComponent(query));
}
