import { classifyAddressInput } from '../url/addressInput';
import { getHttpOrigin, isHttpUrl } from '../url/url';

/** A dotted host name, an IP address, `localhost`, or any host with a port. */
const SCHEMELESS_AUTHORITY_PATTERN =
    /^([^\s@:]+\.[^\s@:.\d][^\s@:.]*|(\d+\.){3}\d+|\[[\da-f:]+\](:\d+)?|localhost|[^\s@:]+:\d+)$/i;

/** An origin that the URL parser would return unchanged: lower-case ASCII, with no port and no punycode. */
const NORMALIZED_ORIGIN_PATTERN = /^https?:\/\/(?!.*xn--)([a-z0-9-]+\.)+[a-z]+$/;

const MAX_AUTHORITY_LENGTH = 1_000;

/** The origin that the address bar would open, or offer to open, for `authority`. */
function inferOrigin(authority: string): string | null {
    const input = classifyAddressInput(authority);
    const url = input.kind === 'search' ? input.alternativeUrl : input.url;
    return getHttpOrigin(url ?? `https://${authority}`);
}

/** Returns the origin of a typed or imported web address, or null if it is not one. */
export function parseLoginOrigin(address: string): string | null {
    const trimmedAddress = address.trim();
    const hasScheme = isHttpUrl(trimmedAddress);
    const [scheme, , authority] = (hasScheme ? trimmedAddress : `//${trimmedAddress}`).split(/[/?#]/, 3);
    if (authority.length > MAX_AUTHORITY_LENGTH) {
        return null;
    }
    if (!hasScheme) {
        return SCHEMELESS_AUTHORITY_PATTERN.test(authority) ? inferOrigin(authority) : null;
    }
    // Parsing would take most of an import's time, and most origins do not need it.
    const origin = `${scheme}//${authority}`;
    return NORMALIZED_ORIGIN_PATTERN.test(origin) ? origin : getHttpOrigin(origin);
}
