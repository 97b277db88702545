import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Size } from '../../src/types/layout';
import { isHttpUrl } from '../../src/utils/url/url';
import type { HostMessage } from '../protocol';
import type { DataStore } from './dataStore';
import type { DataStores } from './dataStores';
import type { Downloads, DownloadSource } from './downloads';
import { PageHistory } from './pageHistory';
import { attachWebView, type WebView } from './webView/attachWebView';
import { ignoreTeardownError, type PageEvent, type PageSettings, type WindowRequest } from './webView/pageSession';

export interface PageRegistry {
    pages: Map<string, HostedPage>;
    dataStores: DataStores;
    downloads: Downloads;
    sendMessage(message: HostMessage): void;
}

const DEFAULT_SETTINGS: PageSettings = {
    isActive: true,
    isMediaSuspended: false,
    zoomPercent: 100,
    linkScope: null,
    blockingPolicy: { level: 'off', siteLevels: [] },
    certificateExceptions: [],
    contentModes: { defaultMode: 'mobile', modeBySite: {} },
};

/** The events that a page still sends after its web view has closed. */
const LATE_EVENT_TYPES: PageEvent['type'][] = ['requestCancelled', 'downloadProgressed', 'downloadEnded'];

/** The lifecycle of one `pageId`. Each mount has a Chromium tab of its own. */
export class HostedPage {
    /** Null while the page is unmounted, and after a renderer crash. */
    webView: Promise<WebView> | null = null;
    readonly history: PageHistory;
    private settings = DEFAULT_SETTINGS;
    /** The events of a pop-up that the app has not mounted yet. Null for any other page. */
    private bufferedEvents: PageEvent[] | null = null;
    private readonly popupByWindowName = new Map<string, HostedPage>();

    constructor(
        private readonly pageId: string,
        readonly dataStoreId: string,
        private readonly registry: PageRegistry,
        url: string,
    ) {
        this.history = new PageHistory(registry.dataStores.getPageStates(dataStoreId), url);
    }

    async mountView(size: Size): Promise<void> {
        const { bufferedEvents } = this;
        this.bufferedEvents = null;
        bufferedEvents?.forEach(event => this.emitEvent(event));
        const isNewView = this.webView === null;
        const { navigation, screencast } = await (this.webView ?? this.openWebView(({ context }) => context.newPage()));
        await Promise.all([
            screencast.startStream(size),
            isNewView && navigation.restoreState(this.history.takeFirstLoad()),
        ]);
    }

    async closeWebView(): Promise<void> {
        const { webView } = this;
        this.webView = null;
        await (await webView)?.close();
    }

    async loadUrl(url: string): Promise<void> {
        if (this.webView) {
            await (await this.webView).navigation.loadUrl(url);
        } else {
            this.history.requestUrl(url);
        }
    }

    async clearHistory(): Promise<void> {
        this.history.clearEntries();
        await (await this.webView)?.list.clearEntries();
    }

    async updateSettings(changes: Partial<PageSettings>): Promise<void> {
        this.settings = { ...this.settings, ...changes };
        await (await this.webView)?.applySettings();
    }

    private openWebView(
        openTab: (dataStore: DataStore) => Promise<Page>,
        windowRequest: WindowRequest | null = null,
    ): Promise<WebView> {
        const { pageId, registry } = this;
        const isCurrent = (): boolean => this.webView === webView;
        const webView: Promise<WebView> = registry.dataStores.openStore(this.dataStoreId).then(async dataStore => {
            const page = await openTab(dataStore);
            page.on('crash', () => isCurrent() && this.reportCrash());
            return attachWebView(page, windowRequest, {
                downloadProgress: dataStore.downloadProgress,
                initScript: registry.dataStores.initScript,
                getSettings: () => this.settings,
                emitEvent: event => (isCurrent() || LATE_EVENT_TYPES.includes(event.type)) && this.emitEvent(event),
                emitFrame: jpegBase64 => registry.sendMessage({ kind: 'frame', pageId, jpegBase64 }),
                openPopup: (popupPage, request) =>
                    isCurrent() ? this.openPopup(popupPage, request) : popupPage.close().catch(ignoreTeardownError),
                focusPopup: windowName => this.popupByWindowName.get(windowName)?.emitEvent({ type: 'focusRequested' }),
                runDownload: (requestId, source) => this.runDownload(requestId, source),
                saveState: changes => isCurrent() && this.history.saveState(changes),
                showFileChooser: isMultiple => registry.sendMessage({ kind: 'fileChooser', pageId, isMultiple }),
            });
        });
        this.webView = webView;
        return webView;
    }

    private reportCrash(): void {
        this.closeWebView().catch(ignoreTeardownError);
        this.emitEvent({ type: 'rendererCrashed' });
    }

    private async runDownload(requestId: string, source: DownloadSource): Promise<void> {
        this.emitEvent(await this.registry.downloads.runDownload(this.dataStoreId, requestId, source));
    }

    private openPopup(page: Page, request: WindowRequest): void {
        const { windowName, hasUserGesture } = request;
        const url = isHttpUrl(request.url) ? request.url : '';
        const popup = new HostedPage(randomUUID(), this.dataStoreId, this.registry, url);
        popup.bufferedEvents = [];
        popup.settings = { ...this.settings, linkScope: null };
        popup.openWebView(async () => page, request).catch(ignoreTeardownError);
        this.registry.pages.set(popup.pageId, popup);
        this.popupByWindowName.set(windowName, popup);
        this.emitEvent({ type: 'popupRequested', popupPageId: popup.pageId, url, hasUserGesture });
    }

    private emitEvent(event: PageEvent): void {
        if (this.bufferedEvents) {
            this.bufferedEvents.push(event);
        } else {
            this.registry.sendMessage({ kind: 'event', event: { ...event, pageId: this.pageId } });
        }
    }
}
