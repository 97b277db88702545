// The only module that parses URLs. The root import of whatwg-url crashes under Metro, so this imports its parser.
import { getDomain } from 'tldts';
import {
    parseURL,
    serializeHost,
    serializePath,
    serializeURL,
    serializeURLOrigin,
} from 'whatwg-url/lib/url-state-machine';

export interface ParsedUrl {
    href: string;
    /** Lower case, without the colon. */
    scheme: string;
    /** Punycode for an IDN; empty if the URL has no host. */
    hostname: string;
    /** Null for the scheme's default port. */
    port: number | null;
    origin: string;
    path: string;
    fragment: string | null;
}

/** Returns null for an invalid URL. One call costs about 0.35 ms on Hermes, so keep it out of long loops. */
export function parseUrl(text: string): ParsedUrl | null {
    const record = parseURL(text);
    return (
        record && {
            href: serializeURL(record),
            scheme: record.scheme,
            hostname: record.host === null ? '' : serializeHost(record.host),
            port: record.port,
            origin: serializeURLOrigin(record),
            path: serializePath(record),
            fragment: record.fragment,
        }
    );
}

/** Checks the scheme only, without parsing. */
export function isHttpUrl(text: string): boolean {
    return /^https?:\/\//i.test(text);
}

/** Returns null unless `url` is a valid http(s) URL. */
export function getHttpOrigin(url: string): string | null {
    return isHttpUrl(url) ? (parseUrl(url)?.origin ?? null) : null;
}

/** Returns the registrable domain, private suffixes included, or `hostname` itself if it has none. */
export function getSite(hostname: string): string {
    return getDomain(hostname, { allowPrivateDomains: true }) ?? hostname;
}

export function stripCredentials(url: string): string {
    const record = url.includes('@') ? parseURL(url) : null;
    return record ? serializeURL({ ...record, username: '', password: '' }) : url;
}

/** Returns the host and any port for display, without a leading `www.`, or `url` itself if it has no host. */
export function formatHost(url: string): string {
    const parsedUrl = parseUrl(url);
    if (!parsedUrl?.hostname) {
        return url;
    }
    const { hostname, port } = parsedUrl;
    const shortHostname = getSite(hostname) === hostname ? hostname : hostname.replace(/^www\./, '');
    return port === null ? shortHostname : `${shortHostname}:${port}`;
}
