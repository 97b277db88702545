import { hasParentIn, listParentDomains, parseHostRules, type HostRule } from './deriveBlockedHosts';

const DOMAIN_OPTION = 'domain=';

/** A site in a `domain=` option. It excludes negations (`~site`) and wildcards (`site.*`). */
const SITE_PATTERN = /^[\w-]+(\.[\w-]+)+$/;

/** An exception that is limited to these types allows no request that a host list blocks. */
const UNBLOCKED_TYPES = ['popup', 'elemhide', 'generichide'];

function listSites({ options }: HostRule): string[] {
    const domainOption = options.find(option => option.startsWith(DOMAIN_OPTION)) ?? '';
    return domainOption
        .slice(DOMAIN_OPTION.length)
        .split('|')
        .filter(site => SITE_PATTERN.test(site));
}

function allowsThirdPartyRequests({ isException, options }: HostRule): boolean {
    const types = options.filter(option => !option.startsWith(DOMAIN_OPTION));
    const hasBlockedType = types.length === 0 || types.some(type => !UNBLOCKED_TYPES.includes(type));
    return isException && hasBlockedType && !options.includes('~third-party');
}

/**
 * Returns the exceptions for particular sites that concern one of `blockedHosts`, as sorted `<site> <host>` lines.
 * A pair has no path, so an exception for one path allows the whole host on that site.
 */
export function deriveSiteExceptions(listTexts: string[], blockedHosts: string[]): string[] {
    const blockedDomains = new Set(blockedHosts);
    const parentDomains = new Set(blockedHosts.flatMap(listParentDomains));
    const concernsBlockedHost = ({ host, isWholeHost }: HostRule): boolean =>
        blockedDomains.has(host) || hasParentIn(blockedDomains, host) || (isWholeHost && parentDomains.has(host));

    const lines = listTexts
        .flatMap(parseHostRules)
        .filter(allowsThirdPartyRequests)
        .filter(concernsBlockedHost)
        .flatMap(rule => listSites(rule).map(site => `${site} ${rule.host}`));
    return [...new Set(lines)].sort();
}
