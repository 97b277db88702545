import { DEFAULT_SEARCH_ENGINE } from '../constants/searchEngines';
import type { SearchDefaults, SearchEngine } from '../types/records';
import { normalizeSearchText } from './textSearch';
import { parseUrl, stripCredentials } from './url/url';
import { validateName } from './validateName';

const MAX_NAME_LENGTH = 40;
const MAX_TEMPLATE_LENGTH = 2000;

/** Matches a surrogate pair, or else a lone surrogate, for which `encodeURIComponent` throws. */
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

export type SearchEngineDraft = Pick<SearchEngine, 'name' | 'template'>;

/** The user-facing error of each field, or null where it is valid. */
export type SearchEngineErrors = Record<keyof SearchEngineDraft, string | null>;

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
    const wellFormedQuery = query.replace(SURROGATES, match => (match.length === 2 ? match : '\ufffd'));
    // `replace` would expand patterns such as `$&` in the query.
    return template.split('%s').join(encodeURIComponent(wellFormedQuery));
}

function validateEngineName(name: string, otherEngines: readonly SearchEngine[]): string | null {
    const isDuplicate = otherEngines.some(engine => normalizeSearchText(engine.name) === normalizeSearchText(name));
    return validateName(name, MAX_NAME_LENGTH) ?? (isDuplicate ? 'Another search engine has this name.' : null);
}

function validateTemplate(template: string): string | null {
    if (!/^https:\/\//i.test(template)) {
        return 'Start the address with https://';
    }
    if (!template.includes('%s')) {
        return 'Put %s in the address where the search words go.';
    }
    if (template.length > MAX_TEMPLATE_LENGTH) {
        return `Use ${MAX_TEMPLATE_LENGTH} characters or fewer.`;
    }
    const [firstUrl, secondUrl] = ['a', 'b'].map(query => parseUrl(buildSearchUrl(template, query)));
    if (!firstUrl || /[^\S ]/.test(template)) {
        return "That isn't a valid web address.";
    }
    if (stripCredentials(firstUrl.href) !== firstUrl.href) {
        return 'Remove the username and password from the address.';
    }
    return firstUrl.origin === secondUrl?.origin ? null : "Put %s after the site's name, not inside it.";
}

export function trimSearchEngineDraft({ name, template }: SearchEngineDraft): SearchEngineDraft {
    return { name: name.trim(), template: template.trim() };
}

/** `engineId` is the engine among `engines` that `draft` edits, if any. */
export function validateSearchEngine(
    draft: SearchEngineDraft,
    engines: readonly SearchEngine[],
    engineId?: string,
): SearchEngineErrors {
    const { name, template } = trimSearchEngineDraft(draft);
    const otherEngines = engines.filter(({ id }) => id !== engineId);
    return { name: validateEngineName(name, otherEngines), template: validateTemplate(template) };
}
