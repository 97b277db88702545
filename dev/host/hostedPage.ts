import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Size } from '../../src/types/layout';
import { isHttpUrl } from '../../src/utils/url/url';
import type { HostMessage, PageSettings } from '../protocol';
import type { DataStore } from './dataStore';
import { attachWebView, type WebView } from './webView/attachWebView';
import { ignoreTeardownError, type PageEvent } from './webView/pageSession';

export interface PageRegistry {
    pages: Map<string, HostedPage>;
    sendMessage(message: HostMessage): void;
}

/**
 * The lifecycle of one `pageId`. Chromium cannot export a back/forward list, so an unmounted page keeps its Chromium
 * tab, sends no events, and reloads at the next mount.
 */
export class HostedPage {
    /** Null before the first mount and after a renderer crash. */
    webView: Promise<WebView> | null = null;
    private state: 'unmounted' | 'mounted' | 'pendingPopup' = 'unmounted';
    private settings: PageSettings = { isActive: true, isMediaSuspended: false, zoomPercent: 100 };
    private readonly bufferedEvents: PageEvent[] = [];
    private isUrlCommitted = false;

    constructor(
        private readonly pageId: string,
        private readonly dataStore: Promise<DataStore>,
        private readonly registry: PageRegistry,
        private url: string,
    ) {}

    async mountView(size: Size): Promise<void> {
        const isPopup = this.state === 'pendingPopup';
        this.state = 'mounted';
        this.bufferedEvents.splice(0).forEach(event => this.emitEvent(event));
        this.webView ??= this.dataStore.then(async ({ context }) => this.attachPage(await context.newPage()));
        const { navigation, screencast } = await this.webView;
        const operations = [screencast.startStream(size)];
        if (!isPopup) {
            operations.push(this.isUrlCommitted ? navigation.restoreUrl(this.url) : navigation.loadUrl(this.url));
        }
        await Promise.all(operations);
    }

    async unmountView(): Promise<void> {
        this.state = 'unmounted';
        const webView = await this.webView;
        webView?.requests.cancelRequests();
        await Promise.all([webView?.screencast.stopStream(), webView?.applySettings()]);
    }

    async destroyPage(): Promise<void> {
        this.state = 'unmounted';
        await this.closeWebView();
    }

    async loadUrl(url: string): Promise<void> {
        if (this.state === 'mounted' && this.webView) {
            await (await this.webView).navigation.loadUrl(url);
        } else {
            this.url = url;
            this.isUrlCommitted = false;
        }
    }

    async updateSettings(changes: Partial<PageSettings>): Promise<void> {
        this.settings = { ...this.settings, ...changes };
        await (await this.webView)?.applySettings();
    }

    private attachPage(page: Page): Promise<WebView> {
        page.on('crash', () => {
            this.closeWebView().catch(ignoreTeardownError);
            this.emitEvent({ type: 'rendererCrashed' });
        });
        return attachWebView(page, {
            getSettings: () =>
                this.state === 'mounted' ? this.settings : { ...this.settings, isMediaSuspended: true },
            emitEvent: event => this.emitEvent(event),
            emitFrame: jpegBase64 => this.registry.sendMessage({ kind: 'frame', pageId: this.pageId, jpegBase64 }),
            openPopup: (popupPage, hasUserGesture) => this.openPopup(popupPage, hasUserGesture),
        });
    }

    private async closeWebView(): Promise<void> {
        const { webView } = this;
        this.webView = null;
        await (await webView)?.close();
    }

    private openPopup(page: Page, hasUserGesture: boolean): void {
        if (this.state === 'unmounted') {
            page.close().catch(ignoreTeardownError);
            return;
        }
        const url = isHttpUrl(page.url()) ? page.url() : '';
        const popup = new HostedPage(randomUUID(), this.dataStore, this.registry, url);
        popup.state = 'pendingPopup';
        popup.webView = popup.attachPage(page);
        popup.webView.catch(ignoreTeardownError);
        this.registry.pages.set(popup.pageId, popup);
        this.emitEvent({ type: 'popupRequested', popupPageId: popup.pageId, url, hasUserGesture });
    }

    private emitEvent(event: PageEvent): void {
        if (event.type === 'navigationCommitted' && this.state === 'mounted') {
            this.url = event.url;
            this.isUrlCommitted = true;
        }
        if (this.state === 'pendingPopup') {
            this.bufferedEvents.push(event);
        } else if (this.state === 'mounted' || event.type === 'requestCancelled') {
            this.registry.sendMessage({ kind: 'event', event: { ...event, pageId: this.pageId } });
        }
    }
}
