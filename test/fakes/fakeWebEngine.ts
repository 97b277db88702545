import { useEffect } from 'react';
import { createEmitter } from '../../dev/emitter';
import type { EngineEvent, EngineEventOf, NavigationType } from '../../src/types/engineEvents';
import type { PageViewProps, WebEngine } from '../../src/types/webEngine';
import { completeEvent, type PartialEngineEvent } from './fakeEngineEvents';
import { createFakePage, type FakePage } from './fakePage';
import { getStoreFiles } from './fakeStoreFiles';

/** The website data of each data store, by site. It stands for the disk, so it outlives a restart. */
export type FakeDataStores = Map<string, Map<string, string>>;

/** An engine that loads nothing. It records the app's commands, and a test emits the pages' events. */
export function createFakeWebEngine(stores: FakeDataStores, beginStep: () => void) {
    const events = createEmitter<EngineEvent>();
    const pages = new Map<string, FakePage>();
    /** Includes destroyed pages, whose downloads go on. */
    const dataStoreIdByPageId = new Map<string, string>();
    let lastId = 0;

    const emitEvent = (event: PartialEngineEvent) => events.emitValue(completeEvent(event));
    const getFiles = (dataStoreId: string) => getStoreFiles(stores.get(dataStoreId));

    function getPage(pageId: string) {
        const page = pages.get(pageId);
        if (!page) {
            throw new Error(`Unknown pageId=${pageId}`);
        }
        return page;
    }

    function addPage(id: string, dataStoreId: string, requestedUrls: string[]) {
        stores.set(dataStoreId, stores.get(dataStoreId) ?? new Map());
        pages.set(id, createFakePage(id, dataStoreId, requestedUrls));
        dataStoreIdByPageId.set(id, dataStoreId);
    }

    function updatePage(pageId: string, fields: Partial<FakePage>) {
        Object.assign(pages.get(pageId) ?? {}, fields);
    }

    function createCommandRecorder(name: string) {
        return (pageId: string, ...commandArguments: unknown[]) => {
            pages.get(pageId)?.commands.push([name, ...commandArguments]);
        };
    }

    function createQueryRecorder<Result>(name: string, result: Result) {
        return async (pageId: string, ...queryArguments: unknown[]) => {
            getPage(pageId).commands.push([name, ...queryArguments]);
            return result;
        };
    }

    function saveEntries(page: FakePage, entryUrls: string[]) {
        page.entryUrls = entryUrls;
        if (page.stateId && entryUrls.length > 0) {
            getFiles(page.dataStoreId).pageStates.set(page.stateId, entryUrls);
        }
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
        initialize: async () => ({ missingFeatures: [], hasSystemFindBar: false, canToggleSystemAutofill: true }),
        subscribe: events.subscribe,
        listStores: async () => [...stores.keys()],
        async clearStore(dataStoreId) {
            beginStep();
            stores.get(dataStoreId)?.clear();
            getFiles(dataStoreId).pageStates.clear();
        },
        async deleteStore(dataStoreId) {
            beginStep();
            const isInUse = [...pages.values()].some(page => page.dataStoreId === dataStoreId);
            return !isInUse && stores.delete(dataStoreId);
        },
        async clearSiteData(dataStoreId, site) {
            stores.get(dataStoreId)?.delete(site);
        },
        listPageStates: async dataStoreId => [...getFiles(dataStoreId).pageStates.keys()],
        deletePageStates: async (dataStoreId, ids) => ids.forEach(id => getFiles(dataStoreId).pageStates.delete(id)),
        async clearNavigationHistory(dataStoreId) {
            getFiles(dataStoreId).pageStates.clear();
            const storePages = [...pages.values()].filter(page => page.dataStoreId === dataStoreId);
            storePages.forEach(page => saveEntries(page, page.entryUrls.slice(-1)));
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
        resubmitForm: createQueryRecorder('resubmitForm', true),
        printPage: createQueryRecorder('printPage', undefined),
        stopCapture: createQueryRecorder('stopCapture', true),
        downloadUrl: createCommandRecorder('downloadUrl'),
        findInPage: createCommandRecorder('findInPage'),
        findNextMatch: createCommandRecorder('findNextMatch'),
        stopFinding: createCommandRecorder('stopFinding'),
        setPageActive: (pageId, isActive, isMediaSuspended) => updatePage(pageId, { isActive, isMediaSuspended }),
        setZoom: (pageId, zoomPercent) => updatePage(pageId, { zoomPercent }),
        setBlockingPolicy: (pageId, blockingPolicy) => updatePage(pageId, { blockingPolicy }),
        setSystemAutofill: (pageId, hasSystemAutofill) => updatePage(pageId, { hasSystemAutofill }),
        setLinkScope: (pageId, linkScope) => updatePage(pageId, { linkScope }),
        setContentModes: (pageId, contentModes) => updatePage(pageId, { contentModes }),
        setCertificateExceptions: (pageId, certificateExceptions) => updatePage(pageId, { certificateExceptions }),
        setPageStateId(pageId, stateId) {
            const page = pages.get(pageId);
            if (page) {
                const savedUrls = getFiles(page.dataStoreId).pageStates.get(stateId ?? '') ?? [];
                const isRestored = page.entryUrls.length === 0 && savedUrls.at(-1) === page.requestedUrls[0];
                page.stateId = stateId;
                saveEntries(page, isRestored ? savedUrls : page.entryUrls);
            }
        },
        listDownloads: async dataStoreId => [...getFiles(dataStoreId).downloads.values()],
        async deleteDownload(dataStoreId, downloadId) {
            getFiles(dataStoreId).downloads.delete(downloadId);
        },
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
        getFiles,
        emitEvent,
        /** The website data that a page sees, by site. */
        getSiteData: (pageId: string) => stores.get(getPage(pageId).dataStoreId)!,
        /** Commits a navigation and finishes loading it. */
        finishLoad(
            pageId: string,
            url: string,
            title = '',
            navigationType: NavigationType = 'newDocument',
            commitFields: Partial<EngineEventOf<'navigationCommitted'>> = {},
        ) {
            const page = pages.get(pageId);
            if (page && page.entryUrls.at(-1) !== url) {
                saveEntries(page, [...page.entryUrls, url]);
            }
            if (navigationType !== 'sameDocument') {
                updatePage(pageId, { pendingMessageId: null });
            }
            emitEvent({ ...commitFields, type: 'navigationCommitted', pageId, url, navigationType });
            emitEvent({ type: 'pageStateChanged', pageId, title });
        },
        /** Completes a download of the page, also after its destruction. Returns the file's path. */
        finishDownload(pageId: string, requestId: string, fileName = 'report.pdf', mimeType = 'application/pdf') {
            const filePath = `/downloads/${requestId}/${fileName}`;
            const file = {
                downloadId: requestId,
                fileName,
                filePath,
                mimeType,
                byteCount: 1000,
                finishedAt: Date.now(),
            };
            getFiles(dataStoreIdByPageId.get(pageId)!).downloads.set(requestId, file);
            emitEvent({ type: 'downloadEnded', pageId, requestId, filePath });
            return filePath;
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
