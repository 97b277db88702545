import { parseUrl } from '../url/url';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** True for https, and for http on loopback: the only URLs that may carry an ID token or serve signing keys. */
export function isSecureUrl(url: string): boolean {
    const { scheme, hostname = '' } = parseUrl(url) ?? {};
    return scheme === 'https' || (scheme === 'http' && LOOPBACK_HOSTNAMES.includes(hostname));
}
