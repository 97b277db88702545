import { detectArticle, openReader, selectIsReaderOpen } from '../../../src/store/pageTools/readerThunks';
import { getPalette } from '../../../src/theme/palette';
import { openLoadedTab } from '../../fixtures/browsing';
import { attachScriptedDocument } from '../../fixtures/scriptedDocument';
import { startTestApp, waitUntilIdle } from '../../support/testApp';

const ARTICLE_URL = 'https://news.example/story';
const COLORS = getPalette(false, '#2F6FDE');

async function startWithArticle(documentOptions = {}) {
    const app = await startTestApp();
    const { pageId } = await openLoadedTab(app, ARTICLE_URL);
    const showReader = () => app.dispatch(openReader(pageId, COLORS));
    return { app, pageId, showReader, document: attachScriptedDocument(app, documentOptions) };
}

describe('Reader', () => {
    it.each([
        ['newDocument', 'https://news.example/next', false],
        ['reload', ARTICLE_URL, false],
        ['sameDocument', 'https://news.example/next', false],
        ['sameDocument', `${ARTICLE_URL}#notes`, true],
    ])('after a %s navigation to %s has isOpen=%s', async (navigationType, url, expected) => {
        const { app, pageId, showReader } = await startWithArticle();
        await showReader();

        app.engine.finishLoad(pageId, url, '', navigationType);

        expect(selectIsReaderOpen(app.getState(), pageId)).toBe(expected);
    });

    it('is removed from a document that navigates with pushState', async () => {
        const { app, pageId, showReader, document } = await startWithArticle();
        await showReader();

        app.engine.finishLoad(pageId, 'https://news.example/next', '', 'sameDocument');
        await waitUntilIdle();

        expect(document.isReaderOpen).toBe(false);
    });

    it('is removed from a document that committed while it was opening', async () => {
        const { app, pageId, showReader, document } = await startWithArticle();

        const opening = showReader();
        app.engine.finishLoad(pageId, 'https://other.example/');
        await opening;

        expect(document.isReaderOpen).toBe(false);
    });

    it('shows a notice when no article can be extracted', async () => {
        const { app, pageId, showReader } = await startWithArticle({ isArticle: false });

        await showReader();

        expect(app.getState().notice.message).toBe("Couldn't show this page in Reader.");
        expect(selectIsReaderOpen(app.getState(), pageId)).toBe(false);
    });

    it.each([
        ['invalid JSON', '{'],
        ['the wrong type', '"true"'],
        ['an oversized result', `true${' '.repeat(100_000)}`],
    ])('detects no article when the page returns %s', async (_description, result) => {
        const { app, pageId } = await startWithArticle();
        app.engine.runContentScript = async () => result;

        expect(await app.dispatch(detectArticle(pageId))).toBeNull();
    });
});
