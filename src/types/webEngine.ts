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
}

export interface BlockingPolicy {
    level: BlockingLevel;
    /** Levels that replace `level` while the main frame is on `origin`. */
    siteLevels: { origin: string; level: BlockingLevel }[];
}

export interface PageViewProps {
    pageId: string;
}

/**
 * The browser engine. A `dataStoreId` is a lower-case UUID for a persistent store, or `private-<uuid>` for the
 * temporary one; any other value is rejected. Commands for an unknown `pageId` do nothing, and queries reject.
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
    clearStore(dataStoreId: string): Promise<void>;
    /** Resolves false when the platform still holds the store; a later launch can delete it. */
    deleteStore(dataStoreId: string): Promise<boolean>;
    /** `site` is a registrable domain, or a host that has none (an IP literal, `localhost`). */
    clearSiteData(dataStoreId: string, site: string): Promise<void>;

    /** Registers a page. Rejects if the store cannot be bound or `url` is not http(s). */
    createPage(pageId: string, dataStoreId: string, url: string): Promise<void>;
    destroyPage(pageId: string): Promise<void>;
    /** Loads http(s) only. On an unmounted page, the next mount loads `url`. */
    loadUrl(pageId: string, url: string): void;
    goBack(pageId: string): void;
    goForward(pageId: string): void;
    reloadPage(pageId: string): void;
    stopLoading(pageId: string): void;

    // The page keeps these three settings across mounts, and accepts them before the first.
    /** An inactive page loses keyboard focus and leaves fullscreen. `isMediaSuspended` also pauses its media. */
    setPageActive(pageId: string, isActive: boolean, isMediaSuspended: boolean): void;
    setZoom(pageId: string, zoomPercent: number): void;
    setBlockingPolicy(pageId: string, policy: BlockingPolicy): void;

    findInPage(pageId: string, query: string): void;
    findNextMatch(pageId: string, isForward: boolean): void;
    stopFinding(pageId: string): void;
    /** Resolves the path of a temporary file that the caller deletes, or null if the system's print dialog took over. */
    exportPdf(pageId: string, fileName: string): Promise<string | null>;
    /**
     * Evaluates `source` in the main frame and resolves its completion value, which must be a string (not a promise).
     * Calls in one document share globals, but not necessarily with the document-start script.
     */
    runContentScript(pageId: string, source: string): Promise<string>;

    answerRequest(pageId: string, requestId: string, answer: RequestAnswer): void;
    /** Sends `body` to the frame that posted the message. Resolves false, and sends nothing, if its document is gone. */
    replyToMessage(pageId: string, messageId: string, body: string): Promise<boolean>;
}
