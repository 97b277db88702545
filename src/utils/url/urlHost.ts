import { toUnicode } from 'punycode/punycode.js';
import { OPAQUE_ORIGIN } from '../../constants/permissions';
import { getSite } from './url';

const HTTP_HOST = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]*)/i;

/**
 * Returns the host and any port of an http(s) URL, or an empty string. It is cheap enough for every row of a list, but
 * neither validates nor canonicalizes: a security decision needs a URL that is already normalized.
 */
export function extractHost(url: string): string {
    return HTTP_HOST.exec(url)?.[1].toLowerCase() ?? '';
}

/** As `extractHost`, without the port. */
export function extractHostname(url: string): string {
    return extractHost(url).replace(/:\d+$/, '');
}

/**
 * Returns the registrable domain of a URL or origin that is already normalized, or its hostname if it has none. The
 * opaque origin is its own site.
 */
export function extractSite(normalizedUrl: string): string {
    return getSite(extractHostname(normalizedUrl) || OPAQUE_ORIGIN);
}

/** Decodes the Punycode labels of `host`. The result can imitate another host, so never show it as an address. */
export function toUnicodeHost(host: string): string {
    try {
        return toUnicode(host);
    } catch {
        return host;
    }
}
