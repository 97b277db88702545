import type { LinkPattern } from '../../types/links';
import { formatHost, isHttpUrl, parseUrl } from './url';

const MAX_PATTERN_LENGTH = 512;
/** Deep enough for an account in a path such as `/mail/u/1`. */
const MAX_OFFERED_SEGMENT_COUNT = 3;

const PATH = /^https?:\/\/[^/?#]*([^?#]*)/;
const HOST_AND_PORT = /^([\w-]+(\.[\w-]+)*|\[.+\])(:\d+)?$/;

/** Returns the pattern for the host and the whole path of a normalized http(s) URL. */
function toLinkPattern(url: string): LinkPattern {
    return {
        host: formatHost(url).replace(/\.(?=:|$)/, ''),
        pathPrefix: (PATH.exec(url)?.[1] ?? '').replace(/\/$/, ''),
    };
}

/** Compares whole host labels and whole path segments. */
function containsPattern(outer: LinkPattern, inner: LinkPattern): boolean {
    return (
        `.${inner.host}`.endsWith(`.${outer.host}`) &&
        `${inner.pathPrefix}/`.toLowerCase().startsWith(`${outer.pathPrefix}/`.toLowerCase())
    );
}

/** Positive if `first` is the longer match: it has the longer host, or the same host and the longer path. */
function compareSpecificity(first: LinkPattern, second: LinkPattern): number {
    return first.host.length - second.host.length || first.pathPrefix.length - second.pathPrefix.length;
}

export function formatLinkPattern({ host, pathPrefix }: LinkPattern): string {
    return host + pathPrefix;
}

/** Returns the user-facing description of what `pattern` covers. */
export function describeLinkPattern({ pathPrefix }: LinkPattern): string {
    return pathPrefix === '' ? 'The whole site' : 'This page and the pages under it';
}

export function isSamePattern(first: LinkPattern, second: LinkPattern): boolean {
    return formatLinkPattern(first).toLowerCase() === formatLinkPattern(second).toLowerCase();
}

/** Parses a typed host with an optional scheme and path. Returns null for anything else, such as a query or `*`. */
export function parseLinkPattern(typedText: string): LinkPattern | null {
    const text = typedText.trim();
    const url = isHttpUrl(text) ? text : `https://${text}`;
    const hasOnlyHostAndPath = /^https?:\/\/[^\s?#*@/]*[^\s?#*@/:](\/[^\s?#*]*)?$/i;
    const parsedUrl = text.length <= MAX_PATTERN_LENGTH && hasOnlyHostAndPath.test(url) ? parseUrl(url) : null;
    const pattern = parsedUrl && toLinkPattern(parsedUrl.href);
    return pattern && HOST_AND_PORT.test(pattern.host) ? pattern : null;
}

export function findLongestMatch<Pattern extends LinkPattern>(
    patterns: readonly Pattern[],
    url: string,
): Pattern | undefined {
    const link = toLinkPattern(url);
    return patterns
        .filter(pattern => containsPattern(pattern, link))
        .sort(compareSpecificity)
        .at(-1);
}

/** Lists the patterns to offer for `url`, the shortest first. None of them would lose to `currentMatch`. */
export function listLinkPatterns(url: string, currentMatch?: LinkPattern): LinkPattern[] {
    const { host, pathPrefix } = toLinkPattern(url);
    // The first segment is the empty one before the leading slash.
    const segments = pathPrefix.split('/', MAX_OFFERED_SEGMENT_COUNT + 1);
    const shortestPattern = currentMatch ?? { host, pathPrefix: '' };
    const longerPatterns = segments
        .map((_segment, index) => ({ host, pathPrefix: segments.slice(0, index + 1).join('/') }))
        .filter(pattern => compareSpecificity(pattern, shortestPattern) > 0)
        .filter(pattern => !pattern.pathPrefix.endsWith('/') && pattern.pathPrefix.length <= MAX_PATTERN_LENGTH);
    return [shortestPattern, ...longerPatterns];
}
