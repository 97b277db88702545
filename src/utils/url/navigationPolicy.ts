import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { isHttpUrl, parseUrl } from './url';

export type NavigationDecision =
    { kind: 'load'; url: string } | { kind: 'askToOpenApp'; url: string } | { kind: 'refuse' };

const REFUSED_SCHEMES = new Set(['about', 'android-app', 'atoll', 'blob', 'content', 'data', 'file', 'javascript']);

function readIntentFallbackUrl(intentUrl: string): string {
    const encodedUrl = /;S\.browser_fallback_url=([^;]*)/.exec(intentUrl)?.[1] ?? '';
    try {
        return decodeURIComponent(encodedUrl);
    } catch {
        return '';
    }
}

/** The one policy that a URL passes before the app loads it or hands it to another app. */
export function decideNavigation(url: string): NavigationDecision {
    // A page can request URLs for other apps in a loop, and parsing a huge one would stall the app.
    const parsedUrl = isHttpUrl(url) || url.length <= MAX_URL_LENGTH ? parseUrl(url) : null;
    if (!parsedUrl || REFUSED_SCHEMES.has(parsedUrl.scheme)) {
        return { kind: 'refuse' };
    }
    if (parsedUrl.scheme === 'intent') {
        // An intent URL can address any component of any app, so only its web fallback is used.
        const fallbackUrl = readIntentFallbackUrl(url);
        return isHttpUrl(fallbackUrl) ? decideNavigation(fallbackUrl) : { kind: 'refuse' };
    }
    return { kind: isHttpUrl(parsedUrl.href) ? 'load' : 'askToOpenApp', url: parsedUrl.href };
}
