import type { FirstLoad } from '../pageHistory';
import type { BackForwardEntries, SavedPageState } from '../pageStates';
import type { BackForwardList } from './backForwardList';
import { APP_CAUSE, type NavigationEvents } from './navigationEvents';
import { ignoreTeardownError, type PageSession } from './pageSession';
import type { Requests } from './requests';

/** The navigations that the app starts. */
export interface Navigation {
    loadUrl(url: string): Promise<void>;
    /** Loads the current URL of a state, with its list and scroll position. */
    restoreState(firstLoad: FirstLoad): Promise<void>;
    reloadPage(): Promise<void>;
    resubmitForm(): Promise<boolean>;
    stopLoading(): Promise<void>;
    traverseHistory(offset: -1 | 1): Promise<void>;
}

export function createNavigation(
    { page, cdp }: PageSession,
    { events, list, requests }: { events: NavigationEvents; list: BackForwardList; requests: Requests },
): Navigation {
    /** Repeats the last load, for a tab that is still on about:blank because that load was stopped. */
    let repeatLoad: (() => Promise<void>) | null = null;
    let pendingScrollY = 0;

    function prepareNavigation(entries: BackForwardEntries | null = null, isRestore = false): void {
        requests.cancelDocumentRequests();
        events.expectNavigation(APP_CAUSE, isRestore);
        list.replaceAtNextCommit(entries);
        pendingScrollY = 0;
    }

    async function loadUrl(url: string, state: SavedPageState | null = null, isRestore = false): Promise<void> {
        prepareNavigation(state, isRestore);
        pendingScrollY = state?.scrollY ?? 0;
        repeatLoad = () => loadUrl(url, state, isRestore);
        await cdp.send('Page.navigate', { url }).catch(ignoreTeardownError);
    }

    async function reloadPage(): Promise<void> {
        prepareNavigation();
        await (page.url() === 'about:blank' ? repeatLoad?.() : cdp.send('Page.reload'));
    }

    cdp.on('Page.loadEventFired', () => {
        if (pendingScrollY > 0) {
            const expression = `scrollTo({ top: ${pendingScrollY}, behavior: 'instant' })`;
            cdp.send('Runtime.evaluate', { expression }).catch(ignoreTeardownError);
            pendingScrollY = 0;
        }
    });

    return {
        loadUrl: url => loadUrl(url),
        restoreState: ({ state, isRestore }) => loadUrl(state.urls[state.currentIndex], state, isRestore),
        reloadPage,
        async resubmitForm() {
            const hasFailedForm = events.hasFailedForm();
            if (hasFailedForm) {
                // The entry of Chromium's error page keeps the request's body.
                await reloadPage();
            }
            return hasFailedForm;
        },
        async stopLoading() {
            prepareNavigation();
            await cdp.send('Page.stopLoading');
        },
        async traverseHistory(offset) {
            const entryId = await list.findEntryId(offset);
            if (entryId !== undefined) {
                prepareNavigation();
                await cdp.send('Page.navigateToHistoryEntry', { entryId });
                return;
            }
            const { urls, currentIndex } = await list.readEntries();
            const targetIndex = currentIndex + offset;
            if (urls[targetIndex]) {
                await loadUrl(urls[targetIndex], { urls, currentIndex: targetIndex, scrollY: 0 });
            }
        },
    };
}
