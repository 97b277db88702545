import { useEffect } from 'react';
import { createEmitter } from '../../dev/emitter';
import type { EngineEvent, NavigationType } from '../../src/types/engineEvents';
import type { RequestAnswer } from '../../src/types/pageRequests';
import type { BlockingPolicy, PageViewProps, WebEngine } from '../../src/types/webEngine';

/** The website data of each data store, by site. It stands for the disk, so it outlives a restart. */
export type FakeDataStores = Map<string, Map<string, string>>;

export interface FakePage {
    id: string;
    dataStoreId: string;
    /** The initial URL, then each one passed to `loadUrl`. */
    requestedUrls: string[];
    /** The other commands that the page received, as `[name, ...arguments]`. */
    commands: unknown[][];
    answers: Record<string, RequestAnswer[]>;
    replies: { messageId: string; body: string }[];
    pendingMessageId: string | null;
    mountCount: number;
    isMounted: boolean;
    isActive?: boolean;
    isMediaSuspended?: boolean;
    zoomPercent?: number;
    blockingPolicy?: BlockingPolicy;
}

/** An engine that loads nothing. It records the app's commands, and a test emits the pages' events. */
export function createFakeWebEngine(stores: FakeDataStores, beginStep: () => void) {
    const events = createEmitter<EngineEvent>();
    const pages = new Map<string, FakePage>();
    let lastId = 0;

    function getPage(pageId: string) {
        const page = pages.get(pageId);
        if (!page) {
            throw new Error(`Unknown pageId=${pageId}`);
        }
        return page;
    }

    function addPage(id: string, dataStoreId: string, requestedUrls: string[]) {
        stores.set(dataStoreId, stores.get(dataStoreId) ?? new Map());
        const history = { commands: [], answers: {}, replies: [], pendingMessageId: null };
        pages.set(id, { ...history, id, dataStoreId, requestedUrls, mountCount: 0, isMounted: false });
    }

    function updatePage(pageId: string, fields: Partial<FakePage>) {
        Object.assign(pages.get(pageId) ?? {}, fields);
    }

    function createCommandRecorder(name: string) {
        return (pageId: string, ...commandArguments: unknown[]) => {
            pages.get(pageId)?.commands.push([name, ...commandArguments]);
        };
    }

    function PageView({ pageId }: PageViewProps) {
        useEffect(() => {
            updatePage(pageId, { isMounted: true, mountCount: (pages.get(pageId)?.mountCount ?? 0) + 1 });
            return () => updatePage(pageId, { isMounted: false });
        }, [pageId]);
        return null;
    }

    const engine: WebEngine = {
        PageView,
        initialize: async () => ({ missingFeatures: [], hasSystemFindBar: false }),
        subscribe: events.subscribe,
        listStores: async () => [...stores.keys()],
        async clearStore(dataStoreId) {
            beginStep();
            stores.get(dataStoreId)?.clear();
        },
        async deleteStore(dataStoreId) {
            beginStep();
            const isInUse = [...pages.values()].some(page => page.dataStoreId === dataStoreId);
            return !isInUse && stores.delete(dataStoreId);
        },
        async clearSiteData(dataStoreId, site) {
            stores.get(dataStoreId)?.delete(site);
        },
        createPage: async (pageId, dataStoreId, url) => addPage(pageId, dataStoreId, [url]),
        async destroyPage(pageId) {
            pages.delete(pageId);
        },
        loadUrl: (pageId, url) => pages.get(pageId)?.requestedUrls.push(url),
        goBack: createCommandRecorder('goBack'),
        goForward: createCommandRecorder('goForward'),
        reloadPage: createCommandRecorder('reloadPage'),
        stopLoading: createCommandRecorder('stopLoading'),
        findInPage: createCommandRecorder('findInPage'),
        findNextMatch: createCommandRecorder('findNextMatch'),
        stopFinding: createCommandRecorder('stopFinding'),
        setPageActive: (pageId, isActive, isMediaSuspended) => updatePage(pageId, { isActive, isMediaSuspended }),
        setZoom: (pageId, zoomPercent) => updatePage(pageId, { zoomPercent }),
        setBlockingPolicy: (pageId, blockingPolicy) => updatePage(pageId, { blockingPolicy }),
        exportPdf: async (_pageId, fileName) => `/temporary/${fileName}`,
        // A test that needs a result replaces this with `jest.spyOn`.
        runContentScript: pageId => Promise.reject(new Error(`pageId=${pageId} has no document`)),
        answerRequest(pageId, requestId, answer) {
            const answers = pages.get(pageId)?.answers ?? {};
            answers[requestId] = [...(answers[requestId] ?? []), answer];
        },
        async replyToMessage(pageId, messageId, body) {
            const page = pages.get(pageId);
            if (page?.pendingMessageId !== messageId) {
                return false;
            }
            page.pendingMessageId = null;
            page.replies.push({ messageId, body });
            return true;
        },
    };

    return {
        ...engine,
        stores,
        pages,
        getPage,
        emitEvent: events.emitValue,
        /** The website data that a page sees, by site. */
        getSiteData: (pageId: string) => stores.get(getPage(pageId).dataStoreId)!,
        /** Commits a navigation and finishes loading it. */
        finishLoad(pageId: string, url: string, title = '', navigationType: NavigationType = 'newDocument') {
            if (navigationType !== 'sameDocument') {
                updatePage(pageId, { pendingMessageId: null });
            }
            const flags = { canGoBack: false, canGoForward: false, isLoading: false, isCapturing: false };
            events.emitValue({ type: 'navigationCommitted', pageId, url, navigationType });
            events.emitValue({ type: 'pageStateChanged', pageId, title, ...flags });
        },
        /** Returns the id of the pending pop-up. */
        requestPopup(pageId: string, url: string, hasUserGesture = true) {
            const popupPageId = `popup-${++lastId}`;
            addPage(popupPageId, getPage(pageId).dataStoreId, []);
            events.emitValue({ type: 'popupRequested', pageId, popupPageId, url, hasUserGesture });
            return popupPageId;
        },
        postScriptMessage(
            pageId: string,
            origin: string,
            message: unknown,
            { isMainFrame = true, awaitsReply = false } = {},
        ) {
            const messageId = awaitsReply ? `message-${++lastId}` : null;
            if (messageId) {
                updatePage(pageId, { pendingMessageId: messageId });
            }
            events.emitValue({
                type: 'scriptMessage',
                pageId,
                messageId,
                origin,
                isMainFrame,
                body: JSON.stringify(message),
            });
        },
    };
}
