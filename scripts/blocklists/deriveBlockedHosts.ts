/** A host-anchored network rule in Adblock Plus syntax: `[@@]||host(^|/path)[$options]`. */
const HOST_RULE = /^(@@)?\|\|([\w-]+(?:\.[\w-]+)+)([\^/][^$]*)(?:\$(.*))?$/;

/** Options that do not narrow a rule, given that only third-party requests are blocked. */
const NEUTRAL_OPTIONS = ['third-party', 'important'];

/** An exception that is limited to these types allows nothing that a page needs in order to work. */
const NONESSENTIAL_TYPES = ['popup', 'document', 'elemhide', 'generichide', 'image', 'ping'];

export interface HostRule {
    host: string;
    isException: boolean;
    isWholeHost: boolean;
    options: string[];
}

export function parseHostRules(listText: string): HostRule[] {
    return listText.split('\n').flatMap(line => {
        const match = HOST_RULE.exec(line.trim().toLowerCase());
        if (!match) {
            return [];
        }
        const [, exceptionMarker, host, pathPattern, optionText] = match;
        return {
            host,
            isException: exceptionMarker !== undefined,
            isWholeHost: pathPattern === '^',
            options: (optionText?.split(',') ?? []).filter(option => !NEUTRAL_OPTIONS.includes(option)),
        };
    });
}

function appliesOnEverySite({ options }: HostRule): boolean {
    return !options.some(option => option.startsWith('domain=') || option === '~third-party');
}

/** A rule that denies a host both scripts and data requests leaves it no function, so it counts as a full block. */
function blocksWholeHost({ isException, isWholeHost, options }: HostRule): boolean {
    const blocksScriptsAndData = options.includes('script') && options.includes('xmlhttprequest');
    return !isException && isWholeHost && (options.length === 0 || blocksScriptsAndData);
}

function isEssentialException({ isException, options }: HostRule): boolean {
    return isException && (options.length === 0 || options.some(option => !NONESSENTIAL_TYPES.includes(option)));
}

/** For `a.b.example`, returns `b.example` and `example`. */
export function listParentDomains(host: string): string[] {
    const labels = host.split('.');
    return labels.slice(1).map((_, index) => labels.slice(index + 1).join('.'));
}

export function hasParentIn(domains: Set<string>, host: string): boolean {
    return listParentDomains(host).some(domain => domains.has(domain));
}

/**
 * Returns the sorted hosts that `listText` blocks entirely, on every site. An entry covers its subdomains.
 *
 * A host list cannot express exceptions, so a host is left out if an exception in `exceptionListTexts` names it, or
 * allows all of a parent domain or subdomain. `deriveSiteExceptions` handles the exceptions for particular sites.
 */
export function deriveBlockedHosts(listText: string, exceptionListTexts: string[]): string[] {
    const exceptions = exceptionListTexts
        .flatMap(parseHostRules)
        .filter(appliesOnEverySite)
        .filter(isEssentialException);
    const allowedDomains = new Set(exceptions.filter(rule => rule.isWholeHost).map(rule => rule.host));
    const excludedHosts = new Set([
        ...exceptions.map(rule => rule.host),
        ...[...allowedDomains].flatMap(listParentDomains),
    ]);

    const blockedHosts = new Set(
        parseHostRules(listText)
            .filter(appliesOnEverySite)
            .filter(blocksWholeHost)
            .map(rule => rule.host)
            .filter(host => !excludedHosts.has(host) && !hasParentIn(allowedDomains, host)),
    );
    return [...blockedHosts].filter(host => !hasParentIn(blockedHosts, host)).sort();
}
