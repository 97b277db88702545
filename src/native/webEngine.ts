import { geolocationScript } from '../generated/geolocationScript';
import type { WebEngine } from '../types/webEngine';
import { sanitizeFileName } from '../utils/fileName';
import { subscribeToEngineEvents } from './engineEvents';
import { PageView } from './PageView';
import NativeWebEngine from './specs/NativeWebEngine';

export const webEngine: WebEngine = {
    PageView,
    initialize: documentStartScript => NativeWebEngine.initializeEngine(documentStartScript, geolocationScript),
    subscribe: subscribeToEngineEvents,

    listStores: () => NativeWebEngine.listStores(),
    clearStore: dataStoreId => NativeWebEngine.clearStore(dataStoreId),
    deleteStore: dataStoreId => NativeWebEngine.deleteStore(dataStoreId),
    clearSiteData: (dataStoreId, site) => NativeWebEngine.clearSiteData(dataStoreId, site),

    createPage: (pageId, dataStoreId, url) => NativeWebEngine.createPage(pageId, dataStoreId, url),
    destroyPage: pageId => NativeWebEngine.destroyPage(pageId),
    loadUrl: (pageId, url) => NativeWebEngine.loadUrl(pageId, url),
    goBack: pageId => NativeWebEngine.goBack(pageId),
    goForward: pageId => NativeWebEngine.goForward(pageId),
    reloadPage: pageId => NativeWebEngine.reloadPage(pageId),
    stopLoading: pageId => NativeWebEngine.stopLoading(pageId),

    setPageActive: (pageId, isActive, isMediaSuspended) =>
        NativeWebEngine.setPageActive(pageId, isActive, isMediaSuspended),
    setZoom: (pageId, zoomPercent) => NativeWebEngine.setZoom(pageId, zoomPercent),
    setBlockingPolicy(pageId, policy) {
        const levelByOrigin = Object.fromEntries(policy.siteLevels.map(({ origin, level }) => [origin, level]));
        NativeWebEngine.setBlockingPolicy(pageId, policy.level, levelByOrigin);
    },

    findInPage: (pageId, query) => NativeWebEngine.findInPage(pageId, query),
    findNextMatch: (pageId, isForward) => NativeWebEngine.findNextMatch(pageId, isForward),
    stopFinding: pageId => NativeWebEngine.stopFinding(pageId),
    exportPdf: (pageId, fileName) => NativeWebEngine.exportPdf(pageId, sanitizeFileName(fileName)),
    runContentScript: (pageId, source) => NativeWebEngine.runContentScript(pageId, source),

    answerRequest: (pageId, requestId, { isAccepted, text = '', username = '', password = '' }) =>
        NativeWebEngine.answerRequest(pageId, requestId, isAccepted, text, username, password),
    replyToMessage: (pageId, messageId, body) => NativeWebEngine.replyToMessage(pageId, messageId, body),
};
