/** `secondUsername` applies to the rows that have no `username`. */
export type ColumnRole =
    'url' | 'urlList' | 'username' | 'secondUsername' | 'password' | 'totp' | 'note' | 'title' | 'ignored';

/**
 * The first match decides. A header's last word says what the column holds, as in "Login URL" and "Password Name".
 * Spaces are optional, because a header in one case has no word boundaries.
 */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
    ['ignored', /(match|autofill|icon|image) ?ur[il]s?$|enabled$/],
    ['totp', /\b(login)?t?otp|\b(2fa|mfa)|two ?factor|one ?time|authenticator/],
    ['urlList', /(ur[il]|site)s$|^login ?uri$/],
    ['url', /(ur[il]|site|web ?address|host ?name)$|\b(link|domain|host)$/],
    ['password', /pass ?(word|phrase)$|\b(pass|passwd|pwd|pw)$/],
    ['username', /(user|log ?[io]n|sign ?in) ?(name|id)?$|(account|customer|member) ?id$/],
    ['secondUsername', /\b(user|login)?(e ?)?mail ?(address|id)?$/],
    ['note', /(note|comment|remark)s?$|^(extra|memo|description)$/],
    ['title', /title$|^(name|account|service)$|(site|account|service|item|entry|password) ?name$/],
];

/** The exporting app's own bookkeeping, which an import can leave out without a report. */
const METADATA_PATTERN =
    /^(folder|group|categor|collection|vault|tag|fav|archive|reprompt|time|match|autofill|http|form ?action)|(type|icon|time|date|created|modified|updated|changed|used|enabled)$|^(gu|uu)?id$/;

/** Returns the header's words in lower case, without a remark in parentheses or a trailing number. */
function splitHeaderWords(header: string): string {
    return header
        .normalize('NFKC')
        .replace(/\(.*/, '')
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .toLowerCase()
        .replace(/[^a-z\d]+/g, ' ')
        .replace(/\d{1,3} ?$/, '')
        .trim();
}

export function classifyHeader(header: string): ColumnRole {
    const words = splitHeaderWords(header);
    return ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'ignored';
}

export function isMetadataHeader(header: string): boolean {
    return METADATA_PATTERN.test(splitHeaderWords(header));
}
