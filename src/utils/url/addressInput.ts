import { parse as parseHostname } from 'tldts';
import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { parseUrl, type ParsedUrl } from './url';

export const LONG_ADDRESS_MESSAGE = 'That address or search is too long.';

export type AddressInput =
    | { kind: 'url'; url: string }
    | { kind: 'externalUrl'; url: string }
    /** `alternativeUrl` is set when the query could be an intranet address, such as `node.js` or `boatcam/live`. */
    | { kind: 'search'; query: string; alternativeUrl: string | null };

/** Reserved and intranet suffixes. No public authority issues certificates for them. */
const LOCAL_SUFFIX =
    /(^|\.)localhost$|\.(corp|example|home|home\.arpa|internal|intranet|invalid|lan|local|localdomain|private|test)$/;

/** `scheme://`, or one of the common schemes that take no slashes. Any other `word:` may be a search operator. */
const EXTERNAL_SCHEME =
    /^([a-z][a-z\d+.-]*:\/\/|(about|blob|content|data|facetime|file|geo|intent|javascript|magnet|mailto|sms|tel):\S)/i;

const IP_LITERAL = /^(\d{1,3}(\.\d{1,3}){3}|\[.+\])$/;
const DOMAIN_NAME = /^[\w-]+(\.[\w-]+)*$/;

function toSearchInput(query: string, alternativeUrl: string | null = null): AddressInput {
    return { kind: 'search', query, alternativeUrl };
}

function toUrlInput(parsedUrl: ParsedUrl | null, text: string): AddressInput {
    return parsedUrl ? { kind: 'url', url: parsedUrl.href } : toSearchInput(text);
}

export function hasPublicSuffix(hostname: string): boolean {
    // Validation would reject hosts that resolve, such as one with a label that ends in a hyphen.
    return parseHostname(hostname, { validateHostname: false }).isIcann === true;
}

function classifySchemelessInput(text: string): AddressInput {
    const [authority] = text.split(/[/?#]/, 1);
    const httpUrl = /[\s@\\]/.test(authority) || authority === '' ? null : parseUrl(`http://${text}`);
    if (!httpUrl) {
        return toSearchInput(text);
    }
    const typedHost = authority.replace(/:\d+$/, '');
    const hasPort = typedHost !== authority;
    const hostname = httpUrl.hostname.replace(/\.$/, '');
    const isIpLiteral = IP_LITERAL.test(hostname);
    // The parser also reads numbers such as `1.2` and `912345678` as IPv4 addresses.
    if (isIpLiteral ? !IP_LITERAL.test(typedHost) : !DOMAIN_NAME.test(hostname)) {
        return toSearchInput(text);
    }
    const isLocal = isIpLiteral || LOCAL_SUFFIX.test(hostname);
    const isPublic = !isLocal && hostname.includes('.') && hasPublicSuffix(hostname);
    if (!isLocal && !isPublic && !hasPort) {
        const hasPath = text.startsWith(`${authority}/`) && !/\s/.test(text);
        return toSearchInput(text, hostname.includes('.') || hasPath ? httpUrl.href : null);
    }
    const usesHttps = isPublic ? !authority.endsWith(':80') : httpUrl.port === 443;
    return toUrlInput(usesHttps ? parseUrl(`https://${text}`) : httpUrl, text);
}

/** Decides whether typed text is a web address, an address for another app, or a search. */
export function classifyAddressInput(text: string): AddressInput {
    const trimmedText = text.trim();
    if (/^https?:\S/i.test(trimmedText)) {
        return toUrlInput(parseUrl(trimmedText), trimmedText);
    }
    if (EXTERNAL_SCHEME.test(trimmedText)) {
        return { kind: 'externalUrl', url: trimmedText };
    }
    return classifySchemelessInput(trimmedText);
}

/** Returns the http(s) URL that typed text names, or null for any other input or an overlong URL. */
export function parseWebAddress(text: string): string | null {
    const input = classifyAddressInput(text);
    return input.kind === 'url' && input.url.length <= MAX_URL_LENGTH ? input.url : null;
}
