/** True if `hostname` is `domain` or one of its subdomains. */
export function isWithinDomain(hostname: string, domain: string): boolean {
    return hostname === domain || hostname.endsWith(`.${domain}`);
}
