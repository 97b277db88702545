import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { isHttpUrl, parseUrl, type ParsedUrl } from './url';

export type NavigationDecision =
    { kind: 'load'; url: string } | { kind: 'askToOpenApp'; url: string } | { kind: 'refuse' };

/** A `fido:` link lets a nearby device sign in with the user's passkey (CVE-2024-9956). */
const REFUSED_SCHEMES = new Set([
    'about',
    'android-app',
    'atoll',
    'blob',
    'content',
    'data',
    'fido',
    'file',
    'javascript',
]);

/** An intent URL names the scheme of its data in a parameter, or directly after `intent:`. */
const INTENT_DATA_SCHEME = /^intent:([^:/?#]+):|;scheme=([^;]*)/g;

/** Returns an empty string for invalid percent-encoding. */
function decodeIntentValue(encodedValue: string): string {
    try {
        return decodeURIComponent(encodedValue);
    } catch {
        return '';
    }
}

/** Returns the http(s) page that an `intent:` URL names for a device without its app, or null. */
export function findIntentFallbackUrl(url: string): string | null {
    const fallbackUrl = decodeIntentValue(/^intent:.*?;S\.browser_fallback_url=([^;]*)/.exec(url)?.[1] ?? '');
    return isHttpUrl(fallbackUrl) ? fallbackUrl : null;
}

function listSchemes({ scheme, href }: ParsedUrl): string[] {
    const matches = scheme === 'intent' ? [...href.matchAll(INTENT_DATA_SCHEME)] : [];
    return [scheme, ...matches.map(match => decodeIntentValue(match[1] ?? match[2]).toLowerCase())];
}

/** The one policy that a URL passes before the app loads it or hands it to another app. */
export function decideNavigation(url: string): NavigationDecision {
    // A page can request URLs for other apps in a loop, and parsing a huge one would stall the app.
    const parsedUrl = isHttpUrl(url) || url.length <= MAX_URL_LENGTH ? parseUrl(url) : null;
    if (!parsedUrl || listSchemes(parsedUrl).some(scheme => REFUSED_SCHEMES.has(scheme))) {
        return { kind: 'refuse' };
    }
    return { kind: isHttpUrl(parsedUrl.href) ? 'load' : 'askToOpenApp', url: parsedUrl.href };
}
