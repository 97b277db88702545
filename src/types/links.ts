/** A set of links: a host with its subdomains, and optionally one path with everything beneath it. */
export interface LinkPattern {
    /** As `formatHost` returns it: lower case, in Punycode, with any port. */
    host: string;
    /** Empty, or percent-encoded path segments with a leading slash and no trailing one. Case is ignored. */
    pathPrefix: string;
}

/** Opens the matching links from other apps in one Space. Local to this device. */
export interface LinkRule extends LinkPattern {
    spaceId: string;
}

/** A link from another app that waits for the user to choose a Space. */
export interface WaitingLink {
    url: string;
    /** Set if a rule has already opened the link. `createdTabId` is null if it showed an existing tab. */
    ruleResult?: { rule: LinkRule; createdTabId: string | null };
}
