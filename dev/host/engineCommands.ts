import path from 'node:path';
import { build } from 'esbuild';
import { isHttpUrl } from '../../src/utils/url/url';
import type { EngineCommands, HostMessage } from '../protocol';
import type { DataStores } from './dataStores';
import { HostedPage, type PageRegistry } from './hostedPage';
import type { WebView } from './webView/attachWebView';

async function bundlePageScript(): Promise<string> {
    const entryPoints = [path.resolve(__dirname, '../pageScript/index.ts')];
    const { outputFiles } = await build({ entryPoints, bundle: true, format: 'iife', write: false });
    return outputFiles[0].text;
}

function assertHttpUrl(url: string): void {
    if (!isHttpUrl(url)) {
        throw new Error('url must have the scheme http or https');
    }
}

/** The host's side of the `WebEngine` stand-in. */
export function createEngineCommands(
    dataStores: DataStores,
    sendMessage: (message: HostMessage) => void,
): EngineCommands {
    const pages = new Map<string, HostedPage>();
    const registry: PageRegistry = { pages, sendMessage };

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
            dataStores.initScript = `${await bundlePageScript()};\n${documentStartScript}`;
            return { missingFeatures: [], hasSystemFindBar: false };
        },

        listStores: () => dataStores.listStores(),
        clearStore: dataStoreId => dataStores.clearData(dataStoreId, null),
        clearSiteData: (dataStoreId, site) => dataStores.clearData(dataStoreId, site),
        deleteStore: dataStoreId => dataStores.deleteStore(dataStoreId).then(() => true),

        async createPage(pageId, dataStoreId, url) {
            assertHttpUrl(url);
            const dataStore = dataStores.openStore(dataStoreId);
            pages.set(pageId, new HostedPage(pageId, dataStore, registry, url));
            await dataStore;
        },
        async destroyPage(pageId) {
            const page = pages.get(pageId);
            pages.delete(pageId);
            await page?.destroyPage();
        },
        mountPage: (pageId, size) => pages.get(pageId)?.mountView(size),
        unmountPage: pageId => pages.get(pageId)?.unmountView(),
        resizePage: (pageId, size) => runCommand(pageId, ({ screencast }) => screencast.startStream(size)),
        sendInput: (pageId, input) => runCommand(pageId, webView => webView.sendInput(input)),

        loadUrl(pageId, url) {
            assertHttpUrl(url);
            return pages.get(pageId)?.loadUrl(url);
        },
        goBack: pageId => runCommand(pageId, ({ navigation }) => navigation.traverseHistory(-1)),
        goForward: pageId => runCommand(pageId, ({ navigation }) => navigation.traverseHistory(1)),
        reloadPage: pageId => runCommand(pageId, ({ navigation }) => navigation.reloadPage()),
        stopLoading: pageId => runCommand(pageId, ({ cdp }) => cdp.send('Page.stopLoading')),

        setPageActive: (pageId, isActive, isMediaSuspended) =>
            pages.get(pageId)?.updateSettings({ isActive, isMediaSuspended }),
        setZoom: (pageId, zoomPercent) => pages.get(pageId)?.updateSettings({ zoomPercent }),

        findInPage: (pageId, query) => runCommand(pageId, ({ scripts }) => scripts.callPageScript('findText', [query])),
        findNextMatch: (pageId, isForward) =>
            runCommand(pageId, ({ scripts }) => scripts.callPageScript('findNextMatch', [isForward])),
        stopFinding: pageId => runCommand(pageId, ({ scripts }) => scripts.callPageScript('stopFinding', [])),
        renderPdf: pageId => runQuery(pageId, async ({ page }) => (await page.pdf()).toString('base64')),
        runContentScript: (pageId, source) => runQuery(pageId, ({ scripts }) => scripts.runContentScript(source)),

        answerRequest: (pageId, requestId, answer) =>
            runCommand(pageId, ({ requests }) => requests.answerRequest(requestId, answer)),
        replyToMessage: (pageId, messageId, body) =>
            runQuery(pageId, ({ messages }) => messages.replyToMessage(messageId, body)),
    };
}
