import {
    DOWNLOAD_POLL_INTERVAL_MS,
    DOWNLOAD_TIMEOUT_MS,
    MAX_BATCH_SIZE,
    TARGET_WRITE_COUNT,
} from '../../../src/constants/translation';
import { discardTab } from '../../../src/store/browsing/tabThunks';
import { detectPageLanguage, showOriginal, translatePage } from '../../../src/store/pageTools/translationThunks';
import { openLoadedTab } from '../../fixtures/browsing';
import { attachScriptedDocument, FRENCH_TEXT, SPANISH_TEXT } from '../../fixtures/scriptedDocument';
import { installFakeClock } from '../../support/fakeClock';
import { startTestApp, waitUntilIdle } from '../../support/testApp';

installFakeClock();

async function startWithDocument(documentOptions = {}) {
    const app = await startTestApp();
    const { tabId, pageId } = await openLoadedTab(app, 'https://news.example/story');
    return {
        app,
        tabId,
        pageId,
        translator: app.services.translator,
        document: attachScriptedDocument(app, documentOptions),
        translateFrom: sourceLanguage => app.dispatch(translatePage(pageId, { sourceLanguage, targetLanguage: 'en' })),
        getStatus: () => app.getState().translations[pageId]?.status,
    };
}

async function finishDownload() {
    await jest.advanceTimersByTimeAsync(5 * DOWNLOAD_POLL_INTERVAL_MS);
}

describe('detectPageLanguage', () => {
    it.each([
        [SPANISH_TEXT, 'en', 'es'],
        ['Xyzzy', 'pt-BR', 'pt-BR'],
        ['Xyzzy', '{{ locale }}', null],
    ])('resolves text=%j with declaredLanguage=%j to %j', async (text, declaredLanguage, expectedLanguage) => {
        const { app, pageId } = await startWithDocument({ texts: [text], declaredLanguage });

        expect(await app.dispatch(detectPageLanguage(pageId))).toBe(expectedLanguage);
    });
});

describe('translatePage', () => {
    it('translates every text in batches', async () => {
        const texts = Array.from({ length: 120 }, (_, index) => `Texto ${index}`);
        const { document, translator, translateFrom } = await startWithDocument({ texts });
        const translateTexts = jest.spyOn(translator, 'translateTexts');

        await translateFrom('es');

        expect(document.texts).toEqual(texts.map(text => `[en] ${text}`));
        expect(translateTexts.mock.calls.map(([, batch]) => batch.length)).toEqual([50, 50, 20]);
    });

    describe('on a long page', () => {
        const texts = Array.from({ length: 10_001 }, (_, index) => `Texto ${index}`);

        async function translateLongPage() {
            const { document, translateFrom } = await startWithDocument({ texts });
            const writeBatch = jest.spyOn(document.functions, 'writeBatch');
            await translateFrom('es');
            return { document, writeSizes: writeBatch.mock.calls.map(([, , translations]) => translations.length) };
        }

        it('writes each translation to its own text', async () => {
            expect((await translateLongPage()).document.texts).toEqual(texts.map(text => `[en] ${text}`));
        });

        it('writes the first batch by itself', async () => {
            expect((await translateLongPage()).writeSizes[0]).toBe(MAX_BATCH_SIZE);
        });

        it('bounds the number of writes', async () => {
            expect((await translateLongPage()).writeSizes.length).toBeLessThan(2 * TARGET_WRITE_COUNT);
        });
    });

    it.each([
        ['translated', 'es', [SPANISH_TEXT]],
        ['unsupported', 'ja', [SPANISH_TEXT]],
        ['downloading', 'fr', [FRENCH_TEXT]],
        ['noText', 'es', []],
    ])('reports status=%s', async (expectedStatus, sourceLanguage, texts) => {
        const { translateFrom, getStatus } = await startWithDocument({ texts });

        await translateFrom(sourceLanguage);

        expect(getStatus()).toBe(expectedStatus);
    });

    it.each([
        ['the translator rejects', ({ translator }) => (translator.translateTexts = () => Promise.reject(new Error()))],
        ['the translator drops a text', ({ translator }) => (translator.translateTexts = async () => [])],
        ['a batch is malformed', ({ document }) => (document.functions.readBatch = () => [1])],
        ['a batch is empty', ({ document }) => (document.functions.readBatch = () => [])],
    ])('fails and writes nothing when %s', async (_description, injectFault) => {
        const fixture = await startWithDocument();
        injectFault(fixture);

        await fixture.translateFrom('es');

        expect(fixture.getStatus()).toBe('failed');
        expect(fixture.document.texts).toEqual([SPANISH_TEXT]);
    });

    it.each([
        ['a navigation', ({ app, pageId }) => app.engine.finishLoad(pageId, 'https://other.example/')],
        ['pushState', ({ app, pageId }) => app.engine.finishLoad(pageId, 'https://news.example/2', '', 'sameDocument')],
        ['a crash', ({ app, pageId }) => app.engine.emitEvent({ type: 'rendererCrashed', pageId })],
        ['closing the tab', ({ app, tabId }) => app.dispatch(discardTab(tabId))],
        ['Show Original', ({ app, pageId }) => app.dispatch(showOriginal(pageId))],
    ])('sends the page no batch that was in flight during %s', async (_description, cancelRun) => {
        const fixture = await startWithDocument();
        const writeBatch = jest.spyOn(fixture.document.functions, 'writeBatch');
        fixture.translator.translateTexts = async (_pair, texts) => {
            await cancelRun(fixture);
            return texts;
        };

        await fixture.translateFrom('es');

        expect(writeBatch).not.toHaveBeenCalled();
        expect(fixture.getStatus()).toBeUndefined();
    });

    it('restores the original text when it replaces an earlier translation', async () => {
        const { document, translateFrom } = await startWithDocument();
        await translateFrom('es');

        await translateFrom('fr');
        await waitUntilIdle();

        expect(document.texts).toEqual([SPANISH_TEXT]);
    });
});

describe('a language download', () => {
    it('is followed by the translation', async () => {
        const { document, translateFrom } = await startWithDocument({ texts: [FRENCH_TEXT] });
        await translateFrom('fr');

        await finishDownload();

        expect(document.texts).toEqual([`[en] ${FRENCH_TEXT}`]);
    });

    it("is noticed when the user starts it later in the system's settings", async () => {
        const { translator, translateFrom, getStatus } = await startWithDocument();
        jest.spyOn(translator, 'requestDownload').mockResolvedValueOnce();
        await translateFrom('fr');
        await jest.advanceTimersByTimeAsync(30_000);

        await translator.requestDownload({ sourceLanguage: 'fr', targetLanguage: 'en' });
        await finishDownload();

        expect(getStatus()).toBe('translated');
    });

    it('translates nothing if the page navigates first', async () => {
        const { app, pageId, document, translateFrom } = await startWithDocument({ texts: [FRENCH_TEXT] });
        await translateFrom('fr');

        app.engine.finishLoad(pageId, 'https://other.example/');
        await finishDownload();

        expect(document.texts).toEqual([FRENCH_TEXT]);
    });

    it('fails after DOWNLOAD_TIMEOUT_MS', async () => {
        const { translator, translateFrom, getStatus } = await startWithDocument();
        translator.getPairStatus = async () => 'downloading';
        await translateFrom('fr');

        await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS + DOWNLOAD_POLL_INTERVAL_MS);

        expect(getStatus()).toBe('downloadFailed');
    });

    it('fails when the system rejects the request', async () => {
        const { translator, translateFrom, getStatus } = await startWithDocument();
        translator.requestDownload = () => Promise.reject(new Error('No settings activity'));

        await translateFrom('fr');

        expect(getStatus()).toBe('downloadFailed');
    });
});
