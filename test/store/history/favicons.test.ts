import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { loadFavicon, selectFavicon } from '../../../src/store/history/faviconCache';
import { deleteHistory } from '../../../src/store/history/historyThunks';
import { openLoadedTab } from '../../fixtures/browsing';
import { createFaviconUri, listHistory, sendFavicon } from '../../fixtures/history';
import {
    moveToBackground,
    readStoredText,
    restartTestApp,
    startTestApp,
    waitUntilIdle,
    type TestApp,
} from '../../support/testApp';

const HOST = 'site.example';
const ORIGIN = `https://${HOST}`;
const FAVICON_URI = createFaviconUri();

async function readFavicon(app: TestApp) {
    app.dispatch(loadFavicon(FIRST_SPACE_ID, HOST));
    await waitUntilIdle();
    return selectFavicon(app.getState(), FIRST_SPACE_ID, HOST);
}

async function openSite(dataUri = FAVICON_URI, isMainFrame = true) {
    const app = await startTestApp();
    const { pageId } = await openLoadedTab(app, `${ORIGIN}/`, 'Home');
    await sendFavicon(app, pageId, ORIGIN, dataUri, isMainFrame);
    return { app, pageId };
}

describe('receiving a favicon', () => {
    it('keeps it across a restart', async () => {
        const { app } = await openSite();

        expect(await readFavicon(await restartTestApp(app))).toBe(FAVICON_URI);
    });

    it.each([
        ['a remote URL', `${ORIGIN}/favicon.png`],
        ['an SVG', 'data:image/svg+xml;base64,PHN2Zy8+'],
        ['other content that claims to be a PNG', `data:image/png;base64,${btoa('<svg></svg>'.repeat(9))}`],
        ['huge dimensions', createFaviconUri('pixels', 30_000)],
        ['too many bytes', createFaviconUri('x'.repeat(20_000))],
        ['text after the Base64', `${FAVICON_URI}"),url("${ORIGIN}`],
    ])('rejects %s', async (_description, dataUri) => {
        const { app } = await openSite(dataUri);

        expect(await readFavicon(app)).toBeUndefined();
    });

    it('ignores a subframe', async () => {
        const { app } = await openSite(FAVICON_URI, false);

        expect(await readFavicon(app)).toBeUndefined();
    });

    it('ignores a private tab, even on a site that is in history', async () => {
        const { app } = await openSite();
        const { pageId } = await openLoadedTab(app, `${ORIGIN}/`, 'Home', { isPrivate: true });

        await sendFavicon(app, pageId, ORIGIN, createFaviconUri('private'));

        expect(await readFavicon(app)).toBe(FAVICON_URI);
    });

    it('stops storing the favicons of a page that keeps sending them', async () => {
        const { app, pageId } = await openSite();

        for (let index = 2; index <= 20; index++) {
            await sendFavicon(app, pageId, ORIGIN, createFaviconUri(`icon ${index}`));
        }

        expect(await readFavicon(app)).toBe(createFaviconUri('icon 12'));
    });
});

describe('removing a favicon', () => {
    const deleteSite = (app: TestApp) => app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'site', site: HOST }));

    it("erases it from the cache and the file with its host's last entry", async () => {
        const { app } = await openSite();
        expect(readStoredText(app).includes(FAVICON_URI)).toBe(true);

        await deleteSite(app);
        await moveToBackground(app);

        expect(await readFavicon(app)).toBeUndefined();
        expect(readStoredText(app).includes(FAVICON_URI)).toBe(false);
    });

    it('keeps it while its host has another entry', async () => {
        const { app, pageId } = await openSite();
        app.engine.finishLoad(pageId, `${ORIGIN}/next`, 'Next');
        const [entry] = await listHistory(app);

        await app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'entry', entryId: entry.id }));

        expect(await readFavicon(app)).toBe(FAVICON_URI);
    });

    it('does not store one that arrives after the deletion', async () => {
        const { app, pageId } = await openSite();
        await deleteSite(app);

        await sendFavicon(app, pageId, ORIGIN, FAVICON_URI);

        expect(await readFavicon(app)).toBeUndefined();
    });
});
