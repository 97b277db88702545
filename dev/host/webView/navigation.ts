import type { LoadFailureReason, NavigationType } from '../../../src/types/engineEvents';
import { isHttpUrl } from '../../../src/utils/url/url';
import type { PageSession } from './pageSession';

export interface Navigation {
    loadUrl(url: string): Promise<void>;
    /** Loads `url` without adding a back/forward entry, and reports the commit as a `restore`. */
    restoreUrl(url: string): Promise<void>;
    reloadPage(): Promise<void>;
    traverseHistory(offset: -1 | 1): Promise<void>;
}

function getFailureReason(errorText: string): LoadFailureReason {
    if (errorText.includes('ERR_INTERNET_DISCONNECTED')) {
        return 'offline';
    }
    if (errorText.includes('ERR_NAME_')) {
        return 'hostNotFound';
    }
    return errorText.includes('ERR_CERT_') ? 'certificate' : 'unreachable';
}

/** Emits `navigationCommitted` and `loadFailed` for the main frame. */
export function observeNavigation({ page, cdp, mainFrameId, emitEvent }: PageSession): Navigation {
    let pendingType: NavigationType = 'newDocument';
    let isRestoreRequested = false;
    let requestedUrl = page.url();

    // Playwright reports a pop-up after its first commit.
    if (isHttpUrl(page.url())) {
        emitEvent({ type: 'navigationCommitted', url: page.url(), navigationType: 'newDocument' });
    }

    cdp.on('Page.frameStartedNavigating', ({ frameId, navigationType }) => {
        if (frameId === mainFrameId) {
            const startedType = navigationType.startsWith('reload') ? 'reload' : 'newDocument';
            pendingType = isRestoreRequested ? 'restore' : startedType;
            isRestoreRequested = false;
        }
    });
    cdp.on('Page.frameNavigated', ({ frame }) => {
        if (frame.id === mainFrameId && !frame.unreachableUrl) {
            const url = frame.url + (frame.urlFragment ?? '');
            emitEvent({ type: 'navigationCommitted', url, navigationType: pendingType });
        }
    });
    cdp.on('Page.navigatedWithinDocument', ({ frameId, url }) => {
        if (frameId === mainFrameId) {
            emitEvent({ type: 'navigationCommitted', url, navigationType: 'sameDocument' });
        }
    });
    page.on('requestfailed', request => {
        const errorText = request.failure()?.errorText ?? '';
        const isMainDocument = request.isNavigationRequest() && request.frame() === page.mainFrame();
        if (isMainDocument && !errorText.includes('ERR_ABORTED')) {
            emitEvent({ type: 'loadFailed', url: request.url(), reason: getFailureReason(errorText) });
        }
    });

    async function loadUrl(url: string): Promise<void> {
        requestedUrl = url;
        await cdp.send('Page.navigate', { url });
    }

    return {
        loadUrl,
        async restoreUrl(url) {
            isRestoreRequested = true;
            await (page.url() === url ? cdp.send('Page.reload') : loadUrl(url));
        },
        async reloadPage() {
            // A tab whose first load was stopped is still on about:blank.
            await (page.url() === 'about:blank' ? loadUrl(requestedUrl) : cdp.send('Page.reload'));
        },
        async traverseHistory(offset) {
            const { currentIndex, entries } = await cdp.send('Page.getNavigationHistory');
            const entry = entries[currentIndex + offset];
            if (entry && isHttpUrl(entry.url)) {
                await cdp.send('Page.navigateToHistoryEntry', { entryId: entry.id });
            }
        },
    };
}
