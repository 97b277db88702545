import type { ChoicesByOrigin, SiteChoices } from '../types/permissions';
import { buildPageSearchText, matchesAllWords, splitSearchWords } from './textSearch';

export interface SiteEntry {
    origin: string;
    choices: SiteChoices;
    searchText: string;
}

/** Sorted by host, ignoring the scheme and `www.`. */
export function listSiteEntries(choicesByOrigin: ChoicesByOrigin): SiteEntry[] {
    const entries: SiteEntry[] = [];
    choicesByOrigin.forEach((choices, origin) =>
        entries.push({ origin, choices, searchText: buildPageSearchText('', origin) }),
    );
    // Hosts are ASCII, so the much slower `localeCompare` would add nothing.
    return entries.sort(
        (first, second) => Number(first.searchText > second.searchText) - Number(first.searchText < second.searchText),
    );
}

export function filterSiteEntries(entries: readonly SiteEntry[], query: string): SiteEntry[] {
    const words = splitSearchWords(query);
    return entries.filter(({ searchText }) => matchesAllWords(searchText, words));
}
