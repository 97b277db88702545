import { getHttpOrigin, isHttpUrl } from './url';

/** A dotted host name, an IPv4 address, `localhost`, or any host with a port. */
const SCHEMELESS_AUTHORITY_PATTERN = /^([^\s@:]+\.[^\s@:.\d][^\s@:.]*|(\d+\.){3}\d+|localhost|[^\s@:]+:\d+)$/i;

const MAX_AUTHORITY_LENGTH = 1_000;

/** Returns the origin of a typed or imported web address, or null if it is not one. No scheme means https. */
export function parseLoginOrigin(address: string): string | null {
    const trimmedAddress = address.trim();
    const hasScheme = isHttpUrl(trimmedAddress);
    const [scheme, , authority] = (hasScheme ? trimmedAddress : `https://${trimmedAddress}`).split(/[/?#]/, 3);
    if (authority.length > MAX_AUTHORITY_LENGTH || !(hasScheme || SCHEMELESS_AUTHORITY_PATTERN.test(authority))) {
        return null;
    }
    // Parsing time grows with the URL's length, so the path and query are left out.
    return getHttpOrigin(`${scheme}//${authority}`);
}
