import type { ImportEntry } from '../../types/loginImport';
import type { LoginAccount } from '../../types/logins';
import { buildPageSearchText, matchesAllWords, splitSearchWords } from '../textSearch';

/** Entries that need a decision come first. The alternatives for one account stay together. */
function getEntryRank({ status, hasAlternative }: ImportEntry): number {
    if (hasAlternative || status === 'conflict') {
        return 0;
    }
    return status === 'duplicate' ? 2 : 1;
}

export function buildLoginSearchText({ origin, username }: LoginAccount): string {
    return buildPageSearchText(username, origin);
}

/** A pasted URL is reduced to its origin, since a login has no path. */
export function splitLoginSearchWords(searchQuery: string): string[] {
    return splitSearchWords(searchQuery.replace(/(https?:\/\/[^/\s]*)\S*/gi, '$1'));
}

/** Returns a function that searches `entries`. Their search texts are built once, not at each keystroke. */
export function createImportEntrySearch(entries: ImportEntry[]): (searchQuery: string) => ImportEntry[] {
    const sortedEntries = [...entries].sort((first, second) => getEntryRank(first) - getEntryRank(second));
    const searchTexts = sortedEntries.map(buildLoginSearchText);
    return searchQuery => {
        const words = splitLoginSearchWords(searchQuery);
        return sortedEntries.filter((_entry, index) => matchesAllWords(searchTexts[index], words));
    };
}
