import { millisecondsInMinute } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { discardTab } from '../../../src/store/browsing/tabThunks';
import { deleteHistory } from '../../../src/store/history/historyThunks';
import { selectCurrentPage } from '../../../src/store/pages/pageSelectors';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { listHistory, listHistoryUrls } from '../../fixtures/history';
import { restartTestApp, startTestApp, waitUntilIdle } from '../../support/testApp';

const HOME_URL = 'https://site.example/';
const NEXT_URL = 'https://site.example/next';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

async function advanceTime(durationMs = 5000) {
    jest.advanceTimersByTime(durationMs);
    await waitUntilIdle();
}

async function openHomePage() {
    const app = await startTestApp();
    return { app, ...(await openLoadedTab(app, HOME_URL, 'Home')) };
}

describe('recording a visit', () => {
    it('stores a loaded page with its title', async () => {
        const { app } = await openHomePage();

        expect(await listHistory(app)).toMatchObject([
            { url: HOME_URL, title: 'Home', visitCount: 1, lastVisitAt: Date.now() },
        ]);
    });

    it('counts a revisit in the same entry', async () => {
        const { app } = await openHomePage();

        await openLoadedTab(app, HOME_URL, 'Home');

        expect(await listHistory(app)).toMatchObject([{ visitCount: 2 }]);
    });

    it('stores a pushState navigation', async () => {
        const { app, pageId } = await openHomePage();

        app.engine.finishLoad(pageId, NEXT_URL, 'Next', 'sameDocument');
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([{ url: NEXT_URL, title: 'Next' }, { title: 'Home' }]);
    });

    it("uses the page's Space while another is on screen", async () => {
        const { app, pageId } = await openHomePage();
        const workId = await addSpace(app, 'Work');

        app.engine.finishLoad(pageId, NEXT_URL, 'Next');

        expect(await listHistoryUrls(app, FIRST_SPACE_ID)).toContain(NEXT_URL);
        expect(await listHistoryUrls(app, workId)).toEqual([]);
    });

    it('strips credentials from the URL', async () => {
        const app = await startTestApp();

        await openLoadedTab(app, 'https://alice:secret@site.example/', 'Home');

        expect(await listHistoryUrls(app)).toEqual([HOME_URL]);
    });

    it('stores an untitled page when its tab closes', async () => {
        const app = await startTestApp();
        const { tabId } = await openLoadedTab(app, HOME_URL);

        await app.dispatch(discardTab(tabId));

        expect(await listHistoryUrls(app)).toEqual([HOME_URL]);
    });

    it('stores a waiting visit when the app goes to the background', async () => {
        const { app, pageId } = await openHomePage();
        app.engine.finishLoad(pageId, NEXT_URL, 'Next', 'sameDocument');

        app.services.appLifecycle.changeState('background');

        expect(await listHistoryUrls(app)).toContain(NEXT_URL);
    });
});

describe('what is not a visit', () => {
    it.each([
        ['a reload', HOME_URL, 'reload'],
        ['a restore', NEXT_URL, 'restore'],
        ['a page that loads itself again', HOME_URL, 'newDocument'],
        ['a replaceState that keeps the URL', HOME_URL, 'sameDocument'],
        ['about:blank', 'about:blank', 'newDocument'],
        ['a blob URL', `blob:${HOME_URL}1`, 'newDocument'],
        ['an oversized URL', HOME_URL + 'x'.repeat(20_000), 'newDocument'],
    ] as const)('skips %s', async (_description, url, navigationType) => {
        const { app, pageId } = await openHomePage();

        app.engine.finishLoad(pageId, url, 'Home', navigationType);
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([{ url: HOME_URL, visitCount: 1 }]);
    });

    it('skips the tab that a launch reopens', async () => {
        const app = await restartTestApp((await openHomePage()).app);

        app.engine.finishLoad(selectCurrentPage(app.getState())!.id, HOME_URL, 'Home');
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([{ visitCount: 1 }]);
    });

    it('skips a failed load', async () => {
        const { app, pageId } = await openHomePage();

        app.engine.emitEvent({ type: 'loadFailed', pageId, url: NEXT_URL, reason: 'offline' });
        await advanceTime();

        expect(await listHistoryUrls(app)).toEqual([HOME_URL]);
    });

    it('skips a client-side redirect', async () => {
        const app = await startTestApp();
        const { pageId } = await openLoadedTab(app, 'https://redirect.example/');
        await advanceTime(300);

        app.engine.finishLoad(pageId, HOME_URL, 'Home', 'newDocument', { initiator: 'page' });
        await advanceTime();

        expect(await listHistoryUrls(app)).toEqual([HOME_URL]);
    });
});

describe('titles', () => {
    it('updates a title that arrives late', async () => {
        const { app, pageId } = await openHomePage();
        await advanceTime();

        app.engine.finishLoad(pageId, HOME_URL, 'Inbox', 'sameDocument');
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([{ title: 'Inbox', visitCount: 1 }]);
    });

    it('keeps the title of a page that sets the next title before its pushState', async () => {
        const { app, pageId } = await openHomePage();

        app.engine.finishLoad(pageId, HOME_URL, 'Next', 'sameDocument');
        app.engine.emitEvent({ type: 'navigationCommitted', pageId, url: NEXT_URL, navigationType: 'sameDocument' });
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([{ title: 'Next' }, { title: 'Home' }]);
    });

    it('keeps the stored title when a revisit has none', async () => {
        const { app } = await openHomePage();

        await openLoadedTab(app, HOME_URL);
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([{ title: 'Home', visitCount: 2 }]);
    });
});

describe('a page in a loop', () => {
    it('leaves only the last of its rapid pushState URLs', async () => {
        const { app, pageId } = await openHomePage();

        for (let index = 1; index <= 200; index++) {
            app.engine.finishLoad(pageId, HOME_URL + index, `Step ${index}`, 'sameDocument');
            await advanceTime(50);
        }
        await advanceTime();

        expect(await listHistoryUrls(app)).toEqual([`${HOME_URL}200`, HOME_URL]);
    });

    it.each([
        { intervalMs: 10, expectedCount: 30 },
        { intervalMs: millisecondsInMinute / 20, expectedCount: 300 },
    ])('records $expectedCount of 400 loads that are $intervalMs ms apart', async ({ intervalMs, expectedCount }) => {
        const { app, pageId } = await openHomePage();

        for (let index = 1; index < 400; index++) {
            app.engine.finishLoad(pageId, HOME_URL + index, 'Step');
            await advanceTime(intervalMs);
        }

        expect(await listHistory(app)).toHaveLength(expectedCount);
    });

    it('does not keep the next site out of history', async () => {
        const { app, pageId } = await openHomePage();
        for (let index = 0; index < 100; index++) {
            app.engine.finishLoad(pageId, HOME_URL + index, 'Step');
        }

        app.engine.finishLoad(pageId, 'https://other.example/', 'Other');

        expect(await listHistoryUrls(app)).toContain('https://other.example/');
    });

    it('stops updating a title that keeps changing', async () => {
        const { app, pageId } = await openHomePage();

        for (let index = 1; index <= 100; index++) {
            app.engine.finishLoad(pageId, HOME_URL, `Tick ${index}`, 'sameDocument');
            await advanceTime(1000);
        }

        expect(await listHistory(app)).toMatchObject([{ title: 'Tick 9' }]);
    });
});

describe('a delayed write', () => {
    it.each([
        ['visit', NEXT_URL],
        ['title', HOME_URL],
    ])('of a %s does not bring back deleted history', async (_description, url) => {
        const { app, pageId } = await openHomePage();
        app.engine.finishLoad(pageId, url, 'Changed', 'sameDocument');

        await app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'timeRange', timeRange: 'all' }));
        app.engine.finishLoad(pageId, url, 'Changed again', 'sameDocument');
        await advanceTime();

        expect(await listHistory(app)).toEqual([]);
    });

    it('leaves nothing in a deleted Space', async () => {
        const { app, pageId } = await openHomePage();
        await addSpace(app, 'Work');
        app.engine.finishLoad(pageId, NEXT_URL, 'Next', 'sameDocument');

        await app.dispatch(deleteSpace(FIRST_SPACE_ID));
        await advanceTime();

        expect(await listHistory(app, FIRST_SPACE_ID)).toEqual([]);
    });
});
