import { hasPublicSuffix } from './addressInput';

const IPV4_ADDRESS = /^\d+(\.\d+){3}$/;

/** Loopback, unique local (fc00::/7) and link-local (fe80::/10). */
const PRIVATE_IPV6_ADDRESS = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

/** The Public Suffix List has no rule for some of these, such as `za`. */
const COUNTRY_CODE_SUFFIX = /\.[a-z]{2}$/;

/** RFC 1918, loopback, link-local, and the shared range (100.64/10) from which mesh VPNs assign addresses. */
function isPrivateIpv4Address(address: string): boolean {
    const [first, second] = address.split('.').map(Number);
    return (
        first === 10 ||
        first === 127 ||
        (first === 100 && second >= 64 && second <= 127) ||
        (first === 169 && second === 254) ||
        (first === 172 && second >= 16 && second <= 31) ||
        (first === 192 && second === 168)
    );
}

/** True if no public authority can issue a certificate for `hostname`, which must come from the URL parser. */
export function isIntranetHost(hostname: string): boolean {
    if (hostname.startsWith('[')) {
        return PRIVATE_IPV6_ADDRESS.test(hostname);
    }
    if (IPV4_ADDRESS.test(hostname)) {
        return isPrivateIpv4Address(hostname);
    }
    const name = hostname.replace(/\.+$/, '');
    const isPublicName = hasPublicSuffix(name) || COUNTRY_CODE_SUFFIX.test(name);
    return !hostname.includes('.') || name.endsWith('.home.arpa') || !isPublicName;
}
