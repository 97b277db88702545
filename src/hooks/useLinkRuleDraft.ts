import { useMemo, useState } from 'react';
import type { LinkPattern, WaitingLink } from '../types/links';
import { listLinkPatterns } from '../utils/url/linkPatterns';

export interface LinkRuleDraft {
    isEnabled: boolean;
    pattern: LinkPattern;
    offeredPatterns: LinkPattern[];
    setIsEnabled(isEnabled: boolean): void;
    setPattern(pattern: LinkPattern): void;
}

/** The rule that the chooser would store. If `isHostShared` with another Space, it defaults to a part of the host. */
export function useLinkRuleDraft(link: WaitingLink, isHostShared: boolean): LinkRuleDraft {
    const offeredPatterns = useMemo(() => listLinkPatterns(link.url, link.ruleResult?.rule), [link]);
    const [isEnabled, setIsEnabled] = useState(false);
    const [chosenPattern, setPattern] = useState<LinkPattern>();
    const [shortestPattern, nextPattern = shortestPattern] = offeredPatterns;
    const defaultPattern = isHostShared && shortestPattern.pathPrefix === '' ? nextPattern : shortestPattern;
    return { isEnabled, pattern: chosenPattern ?? defaultPattern, offeredPatterns, setIsEnabled, setPattern };
}
