import type { WebEngine } from '../../src/types/webEngine';
import { addTemporaryFile } from './files';
import { bindCommand, bindQuery, hostMessages } from './hostConnection';
import { StreamedPage } from './StreamedPage';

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

    createPage: bindQuery('createPage'),
    destroyPage: bindQuery('destroyPage'),
    loadUrl: bindCommand('loadUrl'),
    goBack: bindCommand('goBack'),
    goForward: bindCommand('goForward'),
    reloadPage: bindCommand('reloadPage'),
    stopLoading: bindCommand('stopLoading'),

    setPageActive: bindCommand('setPageActive'),
    setZoom: bindCommand('setZoom'),
    // The preview has no content blocking.
    setBlockingPolicy: () => {},

    findInPage: bindCommand('findInPage'),
    findNextMatch: bindCommand('findNextMatch'),
    stopFinding: bindCommand('stopFinding'),
    async exportPdf(pageId, fileName) {
        const response = await fetch(`data:application/pdf;base64,${await renderPdf(pageId)}`);
        return addTemporaryFile(new File([await response.blob()], fileName));
    },
    runContentScript: bindQuery('runContentScript'),

    answerRequest: bindCommand('answerRequest'),
    replyToMessage: bindQuery('replyToMessage'),
};
