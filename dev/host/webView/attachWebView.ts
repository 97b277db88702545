import type { Page } from '@playwright/test';
import { isHttpUrl } from '../../../src/utils/url/url';
import { BINDING_NAME, type PageInput, type UploadedFile } from '../../protocol';
import { trackBackForwardList, type BackForwardList } from './backForwardList';
import { createInputQueue } from './input';
import { interceptRequests } from './interception';
import { routeMessages, type Messages } from './messages';
import { createNavigation, type Navigation } from './navigation';
import { observeNavigation } from './navigationEvents';
import { observeDownloads, type PageDownloads } from './pageDownloads';
import { ignoreTeardownError, type PageSession, type WebViewDelegate, type WindowRequest } from './pageSession';
import { observePageState } from './pageState';
import { observePopups } from './popups';
import { observeRequests, type Requests } from './requests';
import { createScreencast, type Screencast } from './screencast';
import { createScripts, type Scripts } from './scripts';
import { observeFileChoosers } from './uploads';

/** A Chromium tab in the role of a native web view. */
export interface WebView {
    page: Page;
    downloads: PageDownloads;
    list: BackForwardList;
    messages: Messages;
    navigation: Navigation;
    requests: Requests;
    screencast: Screencast;
    scripts: Scripts;
    sendInput(input: PageInput): Promise<void>;
    chooseFiles(files: UploadedFile[]): Promise<void>;
    applySettings(): Promise<void>;
    close(): Promise<void>;
}

/** `windowRequest` is the call that opened a pop-up, and null for any other page. */
export async function attachWebView(
    page: Page,
    windowRequest: WindowRequest | null,
    delegate: WebViewDelegate,
): Promise<WebView> {
    const reportWindowClosed = (): void => delegate.emitEvent({ type: 'windowClosed' });
    page.on('close', reportWindowClosed);

    const cdp = await page.context().newCDPSession(page);
    const { targetInfo } = await cdp.send('Target.getTargetInfo');
    const session: PageSession = { ...delegate, page, cdp, mainFrameId: targetInfo.targetId };
    const scripts = createScripts(session);
    const requests = observeRequests(session);
    const events = observeNavigation(session);
    const pageState = observePageState(session);
    const list = trackBackForwardList(session, entries => {
        const { urls, currentIndex } = entries;
        delegate.saveState(entries);
        pageState.updateState({ canGoBack: currentIndex > 0, canGoForward: currentIndex < urls.length - 1 });
    });
    interceptRequests(session);
    observePopups(session);

    const webView: WebView = {
        page,
        list,
        requests,
        scripts,
        downloads: observeDownloads(session, requests),
        messages: routeMessages(session, { events, pageState, requests, scripts }),
        navigation: createNavigation(session, { events, list, requests }),
        screencast: createScreencast(session),
        sendInput: createInputQueue(session),
        chooseFiles: observeFileChoosers(session),
        async applySettings() {
            const { isActive, isMediaSuspended, zoomPercent, linkScope } = delegate.getSettings();
            const settings = { isActive, isMediaSuspended, zoomPercent, linkScope };
            await scripts.callPageScript('applySettings', [settings]).catch(ignoreTeardownError);
        },
        async close() {
            requests.cancelAllRequests();
            await page.off('close', reportWindowClosed).close();
        },
    };

    /** A same-origin pop-up's first page reuses the window of about:blank, where Chromium runs no init script again. */
    async function prepareDocument(): Promise<void> {
        if (windowRequest) {
            await cdp.send('Runtime.evaluate', { expression: delegate.initScript }).catch(ignoreTeardownError);
        }
        await webView.applySettings();
    }

    /** Playwright reports a pop-up after its first commit, and the load may end before this session exists. */
    async function reportPopupLoad({ url: openedUrl, hasUserGesture }: WindowRequest): Promise<void> {
        const { unreachableUrl } = (await cdp.send('Page.getFrameTree')).frameTree.frame;
        const url = unreachableUrl ?? page.url();
        if (isHttpUrl(url)) {
            events.expectNavigation({ initiator: hasUserGesture ? 'user' : 'page', isReplacement: false });
            events.reportFirstLoad(isHttpUrl(openedUrl) ? openedUrl : url, url, unreachableUrl !== undefined);
            delegate.saveState({ urls: [url], currentIndex: 0 });
        }
        page.waitForLoadState('load', { timeout: 0 })
            .then(async () =>
                pageState.updateState({ title: unreachableUrl ? '' : await page.title(), isLoading: false }),
            )
            .catch(ignoreTeardownError);
    }

    cdp.on('Page.frameNavigated', ({ frame }) => {
        if (frame.id === session.mainFrameId) {
            delegate.saveState({ scrollY: 0 });
            prepareDocument();
        }
    });
    await Promise.all([
        cdp.send('Fetch.enable', { handleAuthRequests: true }),
        cdp.send('Network.enable'),
        cdp.send('Page.enable'),
    ]);
    if (windowRequest) {
        await reportPopupLoad(windowRequest);
        await prepareDocument();
    }
    await cdp.send('Runtime.enable');
    await cdp.send('Runtime.addBinding', { name: BINDING_NAME });
    return webView;
}
