import type { CDPSession, Page } from '@playwright/test';
import { BINDING_NAME, type PageInput } from '../../protocol';
import { createInputQueue } from './input';
import { routeMessages, type Messages } from './messages';
import { observeNavigation, type Navigation } from './navigation';
import { ignoreTeardownError, type PageSession, type WebViewDelegate } from './pageSession';
import { observePageState } from './pageState';
import { observeRequests, type Requests } from './requests';
import { createScreencast, type Screencast } from './screencast';
import { createScripts, type Scripts } from './scripts';

/** A Chromium tab in the role of a native web view. */
export interface WebView {
    page: Page;
    cdp: CDPSession;
    messages: Messages;
    navigation: Navigation;
    requests: Requests;
    screencast: Screencast;
    scripts: Scripts;
    sendInput(input: PageInput): Promise<void>;
    applySettings(): Promise<void>;
    close(): Promise<void>;
}

function observePopups({ page, cdp, openPopup }: PageSession): void {
    let hasUserGesture = false;
    cdp.on('Page.windowOpen', ({ userGesture }) => {
        hasUserGesture = userGesture;
    });
    page.on('popup', popupPage => openPopup(popupPage, hasUserGesture));
}

export async function attachWebView(page: Page, delegate: WebViewDelegate): Promise<WebView> {
    const reportWindowClosed = (): void => delegate.emitEvent({ type: 'windowClosed' });
    page.on('close', reportWindowClosed);

    const cdp = await page.context().newCDPSession(page);
    const { frameTree } = await cdp.send('Page.getFrameTree');
    const session: PageSession = { ...delegate, page, cdp, mainFrameId: frameTree.frame.id };
    const scripts = createScripts(session);
    const screencast = createScreencast(session);
    const requests = observeRequests(session);
    const navigation = observeNavigation(session);
    const pageState = observePageState(session);
    const messages = routeMessages(session, { pageState, requests, scripts });
    observePopups(session);

    async function applySettings(): Promise<void> {
        await scripts.callPageScript('applySettings', [delegate.getSettings()]).catch(ignoreTeardownError);
    }
    cdp.on('Page.frameNavigated', ({ frame }) => frame.id === session.mainFrameId && applySettings());

    await cdp.send('Page.enable');
    await cdp.send('Runtime.enable');
    await cdp.send('Runtime.addBinding', { name: BINDING_NAME });

    return {
        page,
        cdp,
        messages,
        navigation,
        requests,
        screencast,
        scripts,
        sendInput: createInputQueue(session),
        applySettings,
        async close() {
            requests.cancelRequests();
            await page.off('close', reportWindowClosed).close();
        },
    };
}
