import type { WebEngine } from '../../src/types/webEngine';
import { addTemporaryFile, decodeFile } from './files';
import { bindCommand, bindQuery, hostMessages } from './hostConnection';
import { StreamedPage } from './StreamedPage';
import { showSystemNotice } from './systemNotice';

const renderPdf = bindQuery('renderPdf');

/** Forwards each call to the host, which runs the pages in Chromium. */
export const webEngine: WebEngine = {
    PageView: StreamedPage,
    initialize: bindQuery('initialize'),
    subscribe: listener => hostMessages.subscribe(message => message.kind === 'event' && listener(message.event)),

    listStores: bindQuery('listStores'),
    clearStore: bindQuery('clearStore'),
    deleteStore: bindQuery('deleteStore'),
    clearSiteData: bindQuery('clearSiteData'),

    listPageStates: bindQuery('listPageStates'),
    deletePageStates: bindQuery('deletePageStates'),
    clearNavigationHistory: bindQuery('clearNavigationHistory'),

    createPage: bindQuery('createPage'),
    destroyPage: bindQuery('destroyPage'),
    loadUrl: bindCommand('loadUrl'),
    goBack: bindCommand('goBack'),
    goForward: bindCommand('goForward'),
    reloadPage: bindCommand('reloadPage'),
    stopLoading: bindCommand('stopLoading'),
    resubmitForm: bindQuery('resubmitForm'),

    setPageActive: bindCommand('setPageActive'),
    setZoom: bindCommand('setZoom'),
    setBlockingPolicy: bindCommand('setBlockingPolicy'),
    setLinkScope: bindCommand('setLinkScope'),
    setContentModes: bindCommand('setContentModes'),
    setCertificateExceptions: bindCommand('setCertificateExceptions'),
    setPageStateId: bindCommand('setPageStateId'),
    // The preview has no system password manager.
    setSystemAutofill: () => {},

    findInPage: bindCommand('findInPage'),
    findNextMatch: bindCommand('findNextMatch'),
    stopFinding: bindCommand('stopFinding'),
    exportPdf: async (pageId, fileName) => addTemporaryFile(await decodeFile(await renderPdf(pageId), fileName)),
    printPage: (_pageId, jobName) => showSystemNotice(`A phone shows the print dialog for ${jobName}.`),
    runContentScript: bindQuery('runContentScript'),
    stopCapture: bindQuery('stopCapture'),

    downloadUrl: bindCommand('downloadUrl'),
    listDownloads: bindQuery('listDownloads'),
    deleteDownload: bindQuery('deleteDownload'),

    answerRequest: bindCommand('answerRequest'),
    replyToMessage: bindQuery('replyToMessage'),
};
