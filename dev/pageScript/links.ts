import { postToHost } from './postToHost';

const WEB_SCHEME_PATTERN = /^(https?|about|blob|data):/;

/** Reports long-pressed links, which the host sends as right-clicks, and cancels navigations to other schemes. */
export function observeLinks(): void {
    addEventListener('contextmenu', event => {
        const link = event.composedPath().find(target => target instanceof HTMLAnchorElement);
        if (link?.href && !event.defaultPrevented) {
            postToHost({ kind: 'linkLongPressed', url: link.href, text: link.innerText.trim() });
        }
        event.preventDefault();
    });
    navigation.addEventListener('navigate', event => {
        const { url } = event.destination;
        if (!WEB_SCHEME_PATTERN.test(url)) {
            event.preventDefault();
            postToHost({ kind: 'externalNavigation', url, hasUserGesture: navigator.userActivation.isActive });
        }
    });
}
