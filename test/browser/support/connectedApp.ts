import type { Page } from '@playwright/test';
import { closeReader, detectArticle, openReader } from '../../../src/store/pageTools/readerThunks';
import { detectPageLanguage, showOriginal, translatePage } from '../../../src/store/pageTools/translationThunks';
import { getPalette } from '../../../src/theme/palette';
import { openLoadedTab } from '../../fixtures/browsing';
import { startTestApp } from '../../support/testApp';

export const DOCUMENT_URL = 'https://site.test/article';

/** The store loads content scripts with import(), which the require hooks of Playwright and the benchmarks miss. */
export async function registerTypeScriptLoader() {
    await import('tsx');
}

/**
 * Starts the real store with one tab whose content scripts run in `page`. They run in the page's own world, as on
 * Android, where its Content-Security-Policy applies to them. No request leaves the browser.
 */
export async function startConnectedApp(page: Page) {
    const app = await startTestApp();
    const { dispatch } = app;
    const { pageId } = await openLoadedTab(app, DOCUMENT_URL);
    const session = await page.context().newCDPSession(page);
    await page.route('**/*', route => route.fulfill({ status: 404, body: '' }));
    app.engine.runContentScript = async (_pageId, expression) => {
        const { result } = await session.send('Runtime.evaluate', { expression, allowUnsafeEvalBlockedByCSP: false });
        if (result.type !== 'string') {
            throw new Error(result.description);
        }
        return result.value;
    };

    return {
        translator: app.services.translator,
        async loadHtml(html: string, headers: Record<string, string> = {}) {
            const response = { contentType: 'text/html;charset=utf-8', body: `<!doctype html>${html}`, headers };
            await page.route(DOCUMENT_URL, route => route.fulfill(response), { times: 1 });
            await page.goto(DOCUMENT_URL);
        },
        detectArticle: () => dispatch(detectArticle(pageId)),
        openReader: (isDark = false) => dispatch(openReader(pageId, getPalette(isDark, '#2F6FDE'))),
        closeReader: () => dispatch(closeReader(pageId)),
        detectLanguage: () => dispatch(detectPageLanguage(pageId)),
        translatePage: () => dispatch(translatePage(pageId, { sourceLanguage: 'es', targetLanguage: 'en' })),
        showOriginal: () => dispatch(showOriginal(pageId)),
    };
}
