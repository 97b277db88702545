import { geolocationScript } from '../generated/geolocationScript';
import type { CertificateException, WebEngine } from '../types/webEngine';
import { sanitizeFileName } from '../utils/fileName';
import { subscribeToEngineEvents } from './engineEvents';
import { PageView } from './PageView';
import NativeWebEngine from './specs/NativeWebEngine';

function groupFingerprintsByHost(exceptions: CertificateException[]): Record<string, string[]> {
    const fingerprintsByHost = new Map<string, string[]>();
    for (const { host, fingerprint } of exceptions) {
        fingerprintsByHost.set(host, [...(fingerprintsByHost.get(host) ?? []), fingerprint]);
    }
    return Object.fromEntries(fingerprintsByHost);
}

export const webEngine: WebEngine = {
    PageView,
    initialize: documentStartScript => NativeWebEngine.initializeEngine(documentStartScript, geolocationScript),
    subscribe: subscribeToEngineEvents,

    listStores: () => NativeWebEngine.listStores(),
    clearStore: dataStoreId => NativeWebEngine.clearStore(dataStoreId),
    deleteStore: dataStoreId => NativeWebEngine.deleteStore(dataStoreId),
    clearSiteData: (dataStoreId, site) => NativeWebEngine.clearSiteData(dataStoreId, site),

    listPageStates: dataStoreId => NativeWebEngine.listPageStates(dataStoreId),
    deletePageStates: (dataStoreId, stateIds) => NativeWebEngine.deletePageStates(dataStoreId, stateIds),
    clearNavigationHistory: dataStoreId => NativeWebEngine.clearNavigationHistory(dataStoreId),

    createPage: (pageId, dataStoreId, url) => NativeWebEngine.createPage(pageId, dataStoreId, url),
    destroyPage: pageId => NativeWebEngine.destroyPage(pageId),
    loadUrl: (pageId, url) => NativeWebEngine.loadUrl(pageId, url),
    goBack: pageId => NativeWebEngine.goBack(pageId),
    goForward: pageId => NativeWebEngine.goForward(pageId),
    reloadPage: pageId => NativeWebEngine.reloadPage(pageId),
    stopLoading: pageId => NativeWebEngine.stopLoading(pageId),
    resubmitForm: pageId => NativeWebEngine.resubmitForm(pageId),

    setPageActive: (pageId, isActive, isMediaSuspended) =>
        NativeWebEngine.setPageActive(pageId, isActive, isMediaSuspended),
    setZoom: (pageId, zoomPercent) => NativeWebEngine.setZoom(pageId, zoomPercent),
    setBlockingPolicy(pageId, policy) {
        const levelByOrigin = Object.fromEntries(policy.siteLevels.map(({ origin, level }) => [origin, level]));
        NativeWebEngine.setBlockingPolicy(pageId, policy.level, levelByOrigin);
    },
    setPageStateId: (pageId, stateId) => NativeWebEngine.setPageStateId(pageId, stateId ?? ''),
    setSystemAutofill: (pageId, isEnabled) => NativeWebEngine.setSystemAutofill(pageId, isEnabled),
    setLinkScope: (pageId, site) => NativeWebEngine.setLinkScope(pageId, site ?? ''),
    setContentModes: (pageId, modes) => NativeWebEngine.setContentModes(pageId, modes.defaultMode, modes.modeBySite),
    setCertificateExceptions: (pageId, exceptions) =>
        NativeWebEngine.setCertificateExceptions(pageId, groupFingerprintsByHost(exceptions)),

    findInPage: (pageId, query) => NativeWebEngine.findInPage(pageId, query),
    findNextMatch: (pageId, isForward) => NativeWebEngine.findNextMatch(pageId, isForward),
    stopFinding: pageId => NativeWebEngine.stopFinding(pageId),
    exportPdf: (pageId, fileName) => NativeWebEngine.exportPdf(pageId, sanitizeFileName(fileName)),
    printPage: (pageId, jobName) => NativeWebEngine.printPage(pageId, jobName),
    stopCapture: pageId => NativeWebEngine.stopCapture(pageId),
    runContentScript: (pageId, source) => NativeWebEngine.runContentScript(pageId, source),

    downloadUrl: (pageId, downloadId, url) => NativeWebEngine.downloadUrl(pageId, downloadId, url),
    listDownloads: dataStoreId => NativeWebEngine.listDownloads(dataStoreId),
    deleteDownload: (dataStoreId, downloadId) => NativeWebEngine.deleteDownload(dataStoreId, downloadId),

    answerRequest: (pageId, requestId, { isAccepted, text = '', username = '', password = '' }) =>
        NativeWebEngine.answerRequest(pageId, requestId, isAccepted, text, username, password),
    replyToMessage: (pageId, messageId, body) => NativeWebEngine.replyToMessage(pageId, messageId, body),
};
