import type { SearchDefaults, SearchEngine } from '../types/records';
import { SEARCH_DEFAULTS_ID } from './recordIds';
import { UNSTAMPED_FIELDS } from './records';

function defineEngine(id: string, name: string, template: string): SearchEngine {
    return { ...UNSTAMPED_FIELDS, id, name, template, builtIn: true };
}

/** Stored records refer to these ids, so an id never changes. The engines themselves are not stored. */
export const BUILT_IN_SEARCH_ENGINES: readonly SearchEngine[] = [
    defineEngine('00000000-0000-4000-8000-000000000101', 'DuckDuckGo', 'https://duckduckgo.com/?q=%s'),
    defineEngine('00000000-0000-4000-8000-000000000102', 'Google', 'https://www.google.com/search?q=%s'),
    defineEngine('00000000-0000-4000-8000-000000000103', 'Bing', 'https://www.bing.com/search?q=%s'),
    defineEngine('00000000-0000-4000-8000-000000000104', 'Brave Search', 'https://search.brave.com/search?q=%s'),
    defineEngine('00000000-0000-4000-8000-000000000105', 'Ecosia', 'https://www.ecosia.org/search?q=%s'),
    defineEngine('00000000-0000-4000-8000-000000000106', 'Startpage', 'https://www.startpage.com/do/search?q=%s'),
];

export const DEFAULT_SEARCH_ENGINE = BUILT_IN_SEARCH_ENGINES[0];

export const INITIAL_SEARCH_DEFAULTS: SearchDefaults = {
    ...UNSTAMPED_FIELDS,
    id: SEARCH_DEFAULTS_ID,
    globalId: DEFAULT_SEARCH_ENGINE.id,
    privateId: DEFAULT_SEARCH_ENGINE.id,
};
