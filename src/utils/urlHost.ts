import { toUnicode } from 'punycode/punycode.js';

const HTTP_HOST = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]*)/i;

/**
 * Returns the host and any port of an http(s) URL, or an empty string. It is cheap enough for every row of a list, but
 * neither validates nor canonicalizes: a security decision uses `parseUrl`.
 */
export function extractHost(url: string): string {
    return HTTP_HOST.exec(url)?.[1].toLowerCase() ?? '';
}

/** Decodes the Punycode labels of `host`. The result can imitate another host, so never show it as an address. */
export function toUnicodeHost(host: string): string {
    try {
        return toUnicode(host);
    } catch {
        return host;
    }
}
