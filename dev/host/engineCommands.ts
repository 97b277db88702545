import path from 'node:path';
import { build } from 'esbuild';
import { isHttpUrl } from '../../src/utils/url/url';
import type { EngineCommands, HostMessage } from '../protocol';
import { DataStores } from './dataStores';
import { Downloads } from './downloads';
import { HostedPage, type PageRegistry } from './hostedPage';
import type { WebView } from './webView/attachWebView';

async function bundlePageScript(): Promise<string> {
    const entryPoints = [path.resolve(__dirname, '../pageScript/index.ts')];
    const { outputFiles } = await build({ entryPoints, bundle: true, format: 'iife', write: false });
    return outputFiles[0].text;
}

function guardOncePerDocument(source: string): string {
    return `if (!document.atollHasScripts) { document.atollHasScripts = true;\n${source}\n}`;
}

function assertHttpUrl(url: string): void {
    if (!isHttpUrl(url)) {
        throw new Error('url must have the scheme http or https');
    }
}

function createEngineCommands(registry: PageRegistry): EngineCommands {
    const { pages, dataStores, downloads, sendMessage } = registry;

    /** Does nothing if the page has no web view. */
    async function runCommand(pageId: string, command: (webView: WebView) => Promise<unknown>): Promise<void> {
        await pages.get(pageId)?.webView?.then(command);
    }

    async function runQuery<Result>(pageId: string, query: (webView: WebView) => Promise<Result>): Promise<Result> {
        const webView = await pages.get(pageId)?.webView;
        if (!webView) {
            throw new Error(`pageId=${pageId} has no web view`);
        }
        return query(webView);
    }

    return {
        async initialize(documentStartScript) {
            dataStores.initScript = guardOncePerDocument(`${await bundlePageScript()};\n${documentStartScript}`);
            return { missingFeatures: [], hasSystemFindBar: false, canToggleSystemAutofill: true };
        },

        listStores: () => dataStores.listStores(),
        async clearStore(dataStoreId) {
            dataStores.getPageStates(dataStoreId).deleteStates();
            await dataStores.clearData(dataStoreId, null);
        },
        clearSiteData: (dataStoreId, site) => dataStores.clearData(dataStoreId, site),
        async deleteStore(dataStoreId) {
            downloads.deleteStoreDownloads(dataStoreId);
            await dataStores.deleteStore(dataStoreId);
            return true;
        },

        listPageStates: async dataStoreId => dataStores.getPageStates(dataStoreId).listStateIds(),
        deletePageStates: async (dataStoreId, stateIds) => dataStores.getPageStates(dataStoreId).deleteStates(stateIds),
        async clearNavigationHistory(dataStoreId) {
            dataStores.getPageStates(dataStoreId).deleteStates();
            const storePages = [...pages.values()].filter(page => page.dataStoreId === dataStoreId);
            await Promise.all(storePages.map(page => page.clearHistory()));
        },

        async createPage(pageId, dataStoreId, url) {
            assertHttpUrl(url);
            pages.set(pageId, new HostedPage(pageId, dataStoreId, registry, url));
            await dataStores.openStore(dataStoreId);
        },
        async destroyPage(pageId) {
            const page = pages.get(pageId);
            pages.delete(pageId);
            await page?.closeWebView();
        },
        mountPage: (pageId, size) => pages.get(pageId)?.mountView(size),
        unmountPage: pageId => pages.get(pageId)?.closeWebView(),
        resizePage: (pageId, size) => runCommand(pageId, ({ screencast }) => screencast.startStream(size)),
        sendInput: (pageId, input) => runCommand(pageId, webView => webView.sendInput(input)),
        chooseFiles: (pageId, files) => runCommand(pageId, webView => webView.chooseFiles(files)),

        loadUrl(pageId, url) {
            assertHttpUrl(url);
            return pages.get(pageId)?.loadUrl(url);
        },
        goBack: pageId => runCommand(pageId, ({ navigation }) => navigation.traverseHistory(-1)),
        goForward: pageId => runCommand(pageId, ({ navigation }) => navigation.traverseHistory(1)),
        reloadPage: pageId => runCommand(pageId, ({ navigation }) => navigation.reloadPage()),
        stopLoading: pageId => runCommand(pageId, ({ navigation }) => navigation.stopLoading()),
        resubmitForm: pageId => runQuery(pageId, ({ navigation }) => navigation.resubmitForm()),

        setPageActive: (pageId, isActive, isMediaSuspended) =>
            pages.get(pageId)?.updateSettings({ isActive, isMediaSuspended }),
        setZoom: (pageId, zoomPercent) => pages.get(pageId)?.updateSettings({ zoomPercent }),
        setBlockingPolicy: (pageId, blockingPolicy) => pages.get(pageId)?.updateSettings({ blockingPolicy }),
        setLinkScope: (pageId, linkScope) => pages.get(pageId)?.updateSettings({ linkScope }),
        setContentModes: (pageId, contentModes) => pages.get(pageId)?.updateSettings({ contentModes }),
        setCertificateExceptions: (pageId, certificateExceptions) =>
            pages.get(pageId)?.updateSettings({ certificateExceptions }),
        setPageStateId: (pageId, stateId) => pages.get(pageId)?.history.setStateId(stateId),

        findInPage: (pageId, query) => runCommand(pageId, ({ scripts }) => scripts.callPageScript('findText', [query])),
        findNextMatch: (pageId, isForward) =>
            runCommand(pageId, ({ scripts }) => scripts.callPageScript('findNextMatch', [isForward])),
        stopFinding: pageId => runCommand(pageId, ({ scripts }) => scripts.callPageScript('stopFinding', [])),
        renderPdf: pageId => runQuery(pageId, async ({ page }) => (await page.pdf()).toString('base64')),
        runContentScript: (pageId, source) => runQuery(pageId, ({ scripts }) => scripts.runContentScript(source)),
        stopCapture: pageId => runQuery(pageId, ({ scripts }) => scripts.stopCapture().then(() => true)),

        async downloadUrl(pageId, requestId, url) {
            await runQuery(pageId, webView => webView.downloads.downloadUrl(requestId, url)).catch(() =>
                sendMessage({
                    kind: 'event',
                    event: { type: 'downloadEnded', pageId, requestId, filePath: null, failureReason: 'failed' },
                }),
            );
        },
        listDownloads: async dataStoreId => downloads.listDownloads(dataStoreId),
        deleteDownload: async (dataStoreId, downloadId) => downloads.deleteDownload(dataStoreId, downloadId),
        readDownload: async filePath => downloads.readFile(filePath).toString('base64'),

        answerRequest: (pageId, requestId, answer) =>
            runCommand(pageId, ({ requests }) => requests.answerRequest(requestId, answer)),
        replyToMessage: (pageId, messageId, body) =>
            runQuery(pageId, ({ messages }) => messages.replyToMessage(messageId, body)),
    };
}

/** Starts the host's side of the `WebEngine` stand-in. Closing it ends every Chromium process that it has started. */
export function startEngine(
    dataDirectory: string,
    chromiumPath: string,
    sendMessage: (message: HostMessage) => void,
): { commands: EngineCommands; close(): Promise<void> } {
    const downloads = new Downloads(path.join(dataDirectory, 'downloads'));
    const transferDirectory = downloads.getTransferDirectory();
    const dataStores = new DataStores(path.join(dataDirectory, 'stores'), { chromiumPath, transferDirectory });
    return {
        commands: createEngineCommands({ pages: new Map(), dataStores, downloads, sendMessage }),
        close: () => dataStores.closeStores(),
    };
}
