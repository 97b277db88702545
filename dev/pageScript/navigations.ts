import type { NavigationInitiator } from '../../src/types/engineEvents';
import { isWithinDomain } from '../domains';
import { postToHost } from './postToHost';

const WEB_SCHEME_PATTERN = /^(https?|about|blob|data):/;

let linkScope: string | null = null;

export function setLinkScope(site: string | null): void {
    linkScope = site;
}

function leavesLinkScope({ destination, downloadRequest, sourceElement, userInitiated }: NavigateEvent): boolean {
    const isTappedLink = userInitiated && sourceElement instanceof HTMLAnchorElement && downloadRequest === null;
    return (
        linkScope !== null &&
        isTappedLink &&
        destination.url.startsWith('http') &&
        isWithinDomain(location.hostname, linkScope) &&
        !isWithinDomain(new URL(destination.url).hostname, linkScope)
    );
}

function getInitiator({ navigationType, userInitiated }: NavigateEvent): NavigationInitiator {
    if (navigationType === 'traverse' && userInitiated) {
        return 'app';
    }
    return navigator.userActivation.isActive ? 'user' : 'page';
}

/** Reports the cause of each navigation, and cancels those to other schemes or out of the link scope. */
export function observeNavigations(): void {
    navigation.addEventListener('navigate', event => {
        const { url } = event.destination;
        if (!WEB_SCHEME_PATTERN.test(url)) {
            event.preventDefault();
            const hasUserGesture = navigator.userActivation.isActive;
            postToHost({ kind: 'engineEvent', event: { type: 'externalNavigation', url, hasUserGesture } });
        } else if (leavesLinkScope(event)) {
            event.preventDefault();
            postToHost({ kind: 'engineEvent', event: { type: 'linkIntercepted', url } });
        } else if (window === window.top) {
            const cause = { initiator: getInitiator(event), isReplacement: event.navigationType === 'replace' };
            postToHost({ kind: 'navigationStarted', cause });
        }
    });
}

function reportTarget(windowName: string | undefined): void {
    if (windowName && !windowName.startsWith('_') && navigator.userActivation.isActive) {
        postToHost({ kind: 'windowTargeted', windowName });
    }
}

/** Reports the name of each window that a tap targets, for which DevTools has no event once the window exists. */
export function observeNamedWindows(): void {
    const openWindow = window.open.bind(window);
    window.open = (url, windowName, features) => {
        reportTarget(windowName);
        return openWindow(url, windowName, features);
    };
    addEventListener('click', event =>
        reportTarget(event.composedPath().find(target => target instanceof HTMLAnchorElement)?.target),
    );
}
