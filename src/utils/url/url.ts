// The only module that parses URLs. The root import of whatwg-url crashes under Metro, so this imports its parser.
import { getDomain } from 'tldts';
import { parseURL, serializeHost, serializeURL, serializeURLOrigin } from 'whatwg-url/lib/url-state-machine';
import { MAX_URL_LENGTH } from '../../constants/pageLimits';

/** Captures the scheme and its slashes. Credentials end at the last `@` before the path. */
const CREDENTIALS = /^([a-z][a-z\d+.-]*:[/\\]+)[^/\\?#]*@/i;
const SCHEME_AND_AUTHORITY = /^[^/?#]*\/*[^/?#]*/;
/** Far above the 253 characters that DNS allows a host. */
const MAX_ORIGIN_LENGTH = 1000;

export interface ParsedUrl {
    href: string;
    /** Lower case, without the colon. */
    scheme: string;
    /** Punycode for an IDN; empty if the URL has no host. */
    hostname: string;
    /** Null for the scheme's default port. */
    port: number | null;
    origin: string;
}

/** Returns null for an invalid URL. The parser is slow without a JIT, so keep it out of long loops. */
export function parseUrl(text: string): ParsedUrl | null {
    const record = parseURL(text);
    return (
        record && {
            href: serializeURL(record),
            scheme: record.scheme,
            hostname: record.host === null ? '' : serializeHost(record.host),
            port: record.port,
            origin: serializeURLOrigin(record),
        }
    );
}

/** Parses only the scheme, host and port. A page can give itself a URL of megabytes, which takes seconds to parse. */
export function parseOrigin(url: string): Pick<ParsedUrl, 'origin' | 'hostname' | 'port'> | null {
    const prefix = SCHEME_AND_AUTHORITY.exec(stripCredentials(url))?.[0] ?? '';
    return prefix.length <= MAX_ORIGIN_LENGTH ? parseUrl(prefix) : null;
}

/** Checks the scheme only, without parsing. */
export function isHttpUrl(text: string): boolean {
    return /^https?:\/\//i.test(text);
}

/** True if a tab or a history entry can hold `url`. */
export function isStorableUrl(url: string): boolean {
    return isHttpUrl(url) && url.length <= MAX_URL_LENGTH;
}

/** Returns null unless `url` is a valid http(s) URL. */
export function getHttpOrigin(url: string): string | null {
    return isHttpUrl(url) ? (parseOrigin(url)?.origin ?? null) : null;
}

/** Returns the registrable domain, private suffixes included, or `hostname` itself if it has none. */
export function getSite(hostname: string): string {
    return getDomain(hostname, { allowPrivateDomains: true }) ?? hostname;
}

export function stripCredentials(url: string): string {
    return url.replace(CREDENTIALS, '$1');
}

/** Returns the host and any port for display, without a leading `www.`, or the start of `url` if it has no host. */
export function formatHost(url: string): string {
    const parsedUrl = parseOrigin(url);
    if (!parsedUrl?.hostname) {
        return url.slice(0, MAX_ORIGIN_LENGTH);
    }
    const { hostname, port } = parsedUrl;
    const hasWwwSubdomain = hostname.startsWith('www.') && getSite(hostname) !== hostname;
    const shortHostname = hasWwwSubdomain ? hostname.slice('www.'.length) : hostname;
    return port === null ? shortHostname : `${shortHostname}:${port}`;
}
