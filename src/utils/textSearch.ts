import { extractHost, toUnicodeHost } from './url/urlHost';

/** The rest of a longer query is ignored. The limit keeps a pasted document within SQLite's expression limits. */
const MAX_QUERY_LENGTH = 512;

/** The rest of a longer URL, usually a token, is not searchable. */
const MAX_SEARCHED_URL_LENGTH = 512;

const PRINTABLE_ASCII = /^[ -~]*$/;

/**
 * The marks that people leave out when typing: Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the
 * nukta and variation selectors. The vowel signs of Indic scripts and Thai are letters of their words, and stay.
 */
const OPTIONAL_MARKS =
    /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c\u1dc0-\u1dff\ufe00-\ufe0f\u0640]/g;

/** Characters that Unicode does not decompose. */
const REPLACEMENT_BY_CHARACTER: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ð: 'd',
    đ: 'd',
    ħ: 'h',
    ı: 'i',
    ł: 'l',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    // SQLite's `like` stops at a NUL character.
    '\0': ' ',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENT_BY_CHARACTER).join('')}]`, 'g');

/** Nearly every URL starts with this, so it would match most short queries. */
const URL_PREFIX = /^(https?:\/\/(www\.)?|www\.)/i;

/** Folds case, accents and compatibility forms, so that texts that differ only in those become equal. */
export function normalizeSearchText(text: string): string {
    if (PRINTABLE_ASCII.test(text)) {
        return text.toLowerCase();
    }
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(REPLACED_CHARACTERS, character => REPLACEMENT_BY_CHARACTER[character]);
}

function decodePercentEscapes(escapes: string): string {
    try {
        return decodeURIComponent(escapes);
    } catch {
        // The bytes are not UTF-8.
        return escapes;
    }
}

/** Returns `url` as people read it: percent-decoded, without its scheme and `www.`, and truncated. */
export function toReadableUrl(url: string): string {
    const shortUrl = url.replace(URL_PREFIX, '');
    const decodedUrl = shortUrl.includes('%') ? shortUrl.replace(/(%[\da-f]{2})+/gi, decodePercentEscapes) : shortUrl;
    return decodedUrl.slice(0, MAX_SEARCHED_URL_LENGTH);
}

/** Returns the normalized text in which a page's title and URL are searched. */
export function buildPageSearchText(title: string, url: string): string {
    const text = `${title} ${toReadableUrl(url)}`;
    return normalizeSearchText(url.includes('xn--') ? `${text} ${toUnicodeHost(extractHost(url))}` : text);
}

/** Returns the distinct normalized words of `query`. A word that is a URL matches that URL's search text. */
export function splitSearchWords(query: string): string[] {
    const typedWords = query.trim().split(/\s+/, MAX_QUERY_LENGTH);
    const readableWords = typedWords.map(word => (URL_PREFIX.test(word) ? toReadableUrl(word) : word));
    const text = normalizeSearchText(readableWords.join(' ')).slice(0, MAX_QUERY_LENGTH);
    return [...new Set(text.split(' '))].filter(word => word !== '');
}

/** True if `searchText`, which is normalized, contains each of `words`. No words match any text. */
export function matchesAllWords(searchText: string, words: readonly string[]): boolean {
    return words.every(word => searchText.includes(word));
}
