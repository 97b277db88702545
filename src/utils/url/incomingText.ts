import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { parseWebAddress } from './addressInput';
import { findSharedUrl } from './sharedText';
import { isHttpUrl } from './url';

/** Any app can send an `atoll:` URL, so no request has both a link and a Space. */
export type IncomingRequest = { kind: 'openLink'; url: string } | { kind: 'showSpace'; dataStoreId: string };

const OPEN_URL_PREFIX = /^atoll:\/\/open\/?\?(?:[^&]*&)*?url=/i;
const SPACE_URL_PREFIX = 'atoll://space/';
/** Percent-encoding triples an ASCII URL's length at most. The rest is room for the prefix. */
const MAX_OPEN_URL_LENGTH = 4 * MAX_URL_LENGTH;

/** Names the Space by `dataStoreId`, which another app cannot guess. The first Space's `id` is a constant. */
export function buildSpaceShortcutUrl(dataStoreId: string): string {
    return SPACE_URL_PREFIX + dataStoreId;
}

function parseOpenUrl(atollUrl: string): string | null {
    if (atollUrl.length > MAX_OPEN_URL_LENGTH || !OPEN_URL_PREFIX.test(atollUrl)) {
        return null;
    }
    const value = atollUrl.replace(OPEN_URL_PREFIX, '');
    try {
        // In a value that is not percent-encoded, every later `&` belongs to the link.
        return parseWebAddress(isHttpUrl(value) ? value : decodeURIComponent(value.split(/[&#]/, 1)[0]));
    } catch {
        return null;
    }
}

/** Parses shared text, or a URL that the system opened the app with. Returns null if it has no http(s) link. */
export function parseIncomingText(text: string): IncomingRequest | null {
    if (text.startsWith(SPACE_URL_PREFIX)) {
        return { kind: 'showSpace', dataStoreId: text.slice(SPACE_URL_PREFIX.length) };
    }
    const url = /^atoll:\/\//i.test(text) ? parseOpenUrl(text) : findSharedUrl(text);
    return url ? { kind: 'openLink', url } : null;
}
