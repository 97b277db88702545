import type { ImportEntry, ImportStatus, LoginAccount } from '../types/logins';
import { getOriginHost } from './loginMatching';

/** Entries that need a decision come first. */
const STATUS_ORDER: ImportStatus[] = ['conflict', 'new', 'duplicate'];

/** Each word becomes an SQL condition, and SQLite limits the depth of an expression. */
const MAX_WORD_COUNT = 20;

/** Returns the text that a search matches against: the host and username in lower case. */
export function getSearchText({ origin, username }: LoginAccount): string {
    return `${getOriginHost(origin)} ${username}`.toLowerCase();
}

/** Returns the words that must all occur in a login's search text. A pasted URL is reduced to its host. */
export function splitSearchQuery(searchQuery: string): string[] {
    const text = searchQuery.toLowerCase().replace(/https?:\/\/([^/\s]*)\S*/g, '$1');
    return text.split(/\s+/).filter(Boolean).slice(0, MAX_WORD_COUNT);
}

export function searchImportEntries(entries: ImportEntry[], searchQuery: string): ImportEntry[] {
    const words = splitSearchQuery(searchQuery);
    const matches = entries.filter(entry => words.every(word => getSearchText(entry).includes(word)));
    return STATUS_ORDER.flatMap(status => matches.filter(entry => entry.status === status));
}
