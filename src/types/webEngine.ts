import type { ComponentType } from 'react';
import type { EngineEvent } from './engineEvents';
import type { RequestAnswer } from './pageRequests';
import type { BlockingLevel } from './records';
import type { Unsubscribe } from './subscription';

export interface EngineCapabilities {
    /** Engine features that isolation requires and this device lacks. No page loads unless it is empty. */
    missingFeatures: string[];
    /** True when `findInPage` presents the system's own find bar, and no `findResult` is sent. */
    hasSystemFindBar: boolean;
    /** False on iOS, where Password AutoFill is device-wide and `setSystemAutofill` does nothing. */
    canToggleSystemAutofill: boolean;
}

export interface BlockingPolicy {
    level: BlockingLevel;
    /** Levels that replace `level` while the main frame is on `origin`. */
    siteLevels: { origin: string; level: BlockingLevel }[];
}

export type ContentMode = 'mobile' | 'desktop';

export interface ContentModes {
    defaultMode: ContentMode;
    /** Modes that replace `defaultMode` on a site and its subdomains. */
    modeBySite: Record<string, ContentMode>;
}

export interface CertificateException {
    /** Lower case, with no port. An IPv6 literal keeps its brackets. */
    host: string;
    /** The SHA-256 of the server's own DER certificate, as 64 lower-case hex digits. */
    fingerprint: string;
}

export interface DownloadedFile {
    /** The `requestId` of the download's events. */
    downloadId: string;
    fileName: string;
    /** Valid until the app exits, because iOS moves an app's files at an update. */
    filePath: string;
    /** From the extension of `fileName`, or `application/octet-stream`. */
    mimeType: string;
    byteCount: number;
    /** In milliseconds since the epoch. */
    finishedAt: number;
}

export interface PageViewProps {
    pageId: string;
    /** Turns off iOS's pull to refresh, which reloads without asking. */
    hasEditedFields?: boolean;
}

/**
 * The browser engine. A `dataStoreId` is a lower-case UUID for a persistent store, or `private-<uuid>` for the
 * temporary one; any other value is rejected. Commands for an unknown `pageId` do nothing, and queries reject.
 * A persistent store keeps its cookies through a kill, including those with no expiry.
 */
export interface WebEngine {
    /**
     * Fills its parent with a page. The first mount loads the URL given to `createPage`. Unmounting frees the web
     * view and keeps the back/forward list in memory, and the next mount restores it.
     */
    PageView: ComponentType<PageViewProps>;
    /** Called once, before any other method. `documentStartScript` runs in every frame before the page's scripts. */
    initialize(documentStartScript: string): Promise<EngineCapabilities>;
    subscribe(listener: (event: EngineEvent) => void): Unsubscribe;

    /** Lists every store on disk, including a private one that a killed process left behind. */
    listStores(): Promise<string[]>;
    /** Erases website data, saved session cookies and saved page states. Downloads stay. */
    clearStore(dataStoreId: string): Promise<void>;
    /**
     * Resolves false when the platform still holds the store; a later launch can delete it. Either way, the store's
     * downloads are cancelled and deleted, with its saved session cookies and page states.
     */
    deleteStore(dataStoreId: string): Promise<boolean>;
    /** `site` is a registrable domain, or a host that has none (an IP literal, `localhost`). */
    clearSiteData(dataStoreId: string, site: string): Promise<void>;

    // These three run after the saves that earlier calls, such as `destroyPage`, have caused.
    /** Lists the ids of a store's saved page states; see `setPageStateId`. */
    listPageStates(dataStoreId: string): Promise<string[]>;
    /** Ignores an unknown id. A page that still has one of the ids saves its state again. */
    deletePageStates(dataStoreId: string, stateIds: string[]): Promise<void>;
    /**
     * Deletes a store's saved page states, and cuts the back/forward list of each of its pages to the current entry. A
     * page keeps its document where the platform allows, and otherwise reloads it as a `restore`. On iOS 26 this also
     * removes the store's sites from Screen Time.
     */
    clearNavigationHistory(dataStoreId: string): Promise<void>;

    /** Registers a page. Rejects if the store cannot be bound or `url` is not http(s). */
    createPage(pageId: string, dataStoreId: string, url: string): Promise<void>;
    destroyPage(pageId: string): Promise<void>;
    /** Loads http(s) only. On an unmounted page, the next mount loads `url`. */
    loadUrl(pageId: string, url: string): void;
    goBack(pageId: string): void;
    goForward(pageId: string): void;
    reloadPage(pageId: string): void;
    stopLoading(pageId: string): void;
    /**
     * Sends the form of the last `loadFailed` again, with no prompt. Resolves false, and loads nothing, if the engine
     * cannot repeat the request: on iOS, a form with a file or one for another origin.
     */
    resubmitForm(pageId: string): Promise<boolean>;

    // The page keeps these settings across mounts, and accepts them before the first. A pop-up starts with its
    // opener's, except the state id and the link scope.
    /** An inactive page loses keyboard focus and leaves fullscreen. `isMediaSuspended` also pauses its media. */
    setPageActive(pageId: string, isActive: boolean, isMediaSuspended: boolean): void;
    setZoom(pageId: string, zoomPercent: number): void;
    setBlockingPolicy(pageId: string, policy: BlockingPolicy): void;
    /**
     * Makes the engine keep the page's back/forward list and scroll position under `stateId` (1 to 64 of
     * `A-Za-z0-9_-`), in a protected file of its store. The first mount restores that state if its current URL is the
     * one given to `createPage`, and never sends a form again. A phone keeps the 100 latest states of each store, and
     * the private store keeps none. Null, the default, saves nothing.
     */
    setPageStateId(pageId: string, stateId: string | null): void;
    /** Lets the system's password manager see the page from its next mount. Off by default, and in the private store. */
    setSystemAutofill(pageId: string, isEnabled: boolean): void;
    /**
     * While the document is on `site` or a subdomain, a tapped http(s) link that would take the main frame elsewhere is
     * cancelled and reported as `linkIntercepted`. Redirects, POSTs, new windows and the app's own loads never are.
     * Null, the default, intercepts nothing.
     */
    setLinkScope(pageId: string, site: string | null): void;
    /** Sets the user agent and viewport of later main-frame loads, and reloads nothing. The default is `mobile`. */
    setContentModes(pageId: string, modes: ContentModes): void;
    /**
     * The page, its subresources and its downloads accept these certificates although the system does not. After
     * removing one, replace the view. An open connection can outlast its exception until it is idle.
     */
    setCertificateExceptions(pageId: string, exceptions: CertificateException[]): void;

    findInPage(pageId: string, query: string): void;
    findNextMatch(pageId: string, isForward: boolean): void;
    stopFinding(pageId: string): void;
    /** Resolves the path of a temporary file that the caller deletes, or null if the system's print dialog took over. */
    exportPdf(pageId: string, fileName: string): Promise<string | null>;
    /** Shows the system's print dialog. On iOS, where it is a modal of the app, resolves when it closes. */
    printPage(pageId: string, jobName: string): Promise<void>;
    /** Ends the page's camera and microphone tracks. Resolves false on Android, where only replacing the view can. */
    stopCapture(pageId: string): Promise<boolean>;
    /**
     * Evaluates `source` in the main frame and resolves its completion value, which must be a string (not a promise).
     * Calls in one document share globals, but not necessarily with the document-start script.
     */
    runContentScript(pageId: string, source: string): Promise<string>;

    /**
     * Downloads an http(s), `blob:` or `data:` URL in the page's store, with no `requestOpened`. `downloadId` is a new
     * UUID, and is the `requestId` of its events. One `downloadEnded` always follows, also for an unknown page.
     */
    downloadUrl(pageId: string, downloadId: string, url: string): void;
    /** Lists a store's complete downloads, in any order. They last until they or their store are deleted. */
    listDownloads(dataStoreId: string): Promise<DownloadedFile[]>;
    /** Deletes a download's file. One that is running ends as `cancelled`. Ignores an unknown id. */
    deleteDownload(dataStoreId: string, downloadId: string): Promise<void>;

    answerRequest(pageId: string, requestId: string, answer: RequestAnswer): void;
    /** Sends `body` to the frame that posted the message. Resolves false, and sends nothing, if its document is gone. */
    replyToMessage(pageId: string, messageId: string, body: string): Promise<boolean>;
}
