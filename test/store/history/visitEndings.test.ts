import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteHistory } from '../../../src/store/history/historyThunks';
import { findSuggestions } from '../../../src/store/history/suggestions';
import { openLoadedTab } from '../../fixtures/browsing';
import { addVisits, createFaviconUri, listHistory, listHistoryUrls, sendFavicon } from '../../fixtures/history';
import { installFakeClock } from '../../support/fakeClock';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

const MAP_ORIGIN = 'https://maps.example';
const MAP_URL = `${MAP_ORIGIN}/`;
const OTHER_URL = 'https://other.example/';

let app: TestApp;
let pageId: string;

installFakeClock();

beforeEach(async () => {
    app = await startTestApp();
    ({ pageId } = await openLoadedTab(app, MAP_URL, 'Map'));
});

async function advanceTime(durationMs = 10_000) {
    jest.advanceTimersByTime(durationMs);
    await waitUntilIdle();
}

function replaceState(url: string) {
    app.engine.finishLoad(pageId, url, 'Map', 'sameDocument', { initiator: 'user', isReplacement: true });
}

function deleteRange(timeRange: 'hour' | 'all') {
    return app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'timeRange', timeRange }));
}

describe('replaceState', () => {
    it('updates the entry and adds none', async () => {
        for (let index = 1; index <= 40; index++) {
            replaceState(`${MAP_URL}#x=${index}`);
            await advanceTime(1000);
        }
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([{ url: `${MAP_URL}#x=40`, title: 'Map', visitCount: 1 }]);
    });

    it('leaves an earlier visit to the replaced URL', async () => {
        await advanceTime();
        ({ pageId } = await openLoadedTab(app, MAP_URL, 'Map'));

        replaceState(`${MAP_URL}#x=1`);
        await advanceTime();

        expect(await listHistory(app)).toMatchObject([
            { url: `${MAP_URL}#x=1`, visitCount: 1 },
            { url: MAP_URL, visitCount: 1 },
        ]);
    });

    it('is stored when the user leaves at once', async () => {
        replaceState(`${MAP_URL}#x=1`);

        app.engine.finishLoad(pageId, OTHER_URL, 'Other');

        expect(await listHistoryUrls(app)).toEqual([OTHER_URL, `${MAP_URL}#x=1`]);
    });

    it('does not bring back a deleted entry', async () => {
        await deleteRange('all');

        replaceState(`${MAP_URL}#x=1`);
        await advanceTime();

        expect(await listHistory(app)).toEqual([]);
    });

    it('is covered by clearing the last hour, however old its page is', async () => {
        await advanceTime(millisecondsInDay);
        replaceState(`${MAP_URL}#clinic`);

        await deleteRange('hour');

        expect(await listHistory(app)).toEqual([]);
    });
});

describe('a page that is replaced while it loads', () => {
    it.each([
        { initiator: 'user', isVisit: true },
        { initiator: 'app', isVisit: true },
        { initiator: 'page', isVisit: false },
    ] as const)('by initiator=$initiator has isVisit=$isVisit', async ({ initiator, isVisit }) => {
        app.engine.emitEvent({ type: 'navigationCommitted', pageId, url: OTHER_URL });
        app.engine.emitEvent({ type: 'pageStateChanged', pageId, title: 'Other', isLoading: true });

        app.engine.finishLoad(pageId, `${OTHER_URL}next`, 'Next', 'newDocument', { initiator });

        expect((await listHistoryUrls(app)).includes(OTHER_URL)).toBe(isVisit);
    });
});

describe('a loaded page that navigates by itself', () => {
    function redirectPage() {
        app.engine.finishLoad(pageId, OTHER_URL, 'Other', 'newDocument', { initiator: 'page' });
    }

    it('at once is not a visit', async () => {
        redirectPage();

        expect(await listHistoryUrls(app)).toEqual([OTHER_URL]);
    });

    it('at once leaves no favicon', async () => {
        await sendFavicon(app, pageId, MAP_ORIGIN, createFaviconUri());

        redirectPage();
        await waitUntilIdle();

        expect(await app.database.selectFrom('favicons').selectAll().execute()).toEqual([]);
    });

    it('after 10 seconds is a visit', async () => {
        await advanceTime();

        redirectPage();

        expect(await listHistoryUrls(app)).toEqual([OTHER_URL, MAP_URL]);
    });
});

describe('an open page whose entry was deleted', () => {
    it.each([
        { navigationType: 'reload', initiator: 'app', expectedUrls: [MAP_URL] },
        { navigationType: 'newDocument', initiator: 'app', expectedUrls: [MAP_URL] },
        { navigationType: 'reload', initiator: 'page', expectedUrls: [] },
        { navigationType: 'restore', initiator: 'app', expectedUrls: [] },
    ] as const)(
        'has $expectedUrls after a $navigationType by $initiator',
        async ({ navigationType, initiator, expectedUrls }) => {
            await deleteRange('all');

            app.engine.finishLoad(pageId, MAP_URL, 'Map', navigationType, { initiator });
            await advanceTime();

            expect(await listHistoryUrls(app)).toEqual(expectedUrls);
        },
    );
});

it('lists a most used page once, whatever its query or fragment', async () => {
    const variants = Array.from({ length: 10 }, (_item, index) => [`?x=${index}`, `#x=${index}?y`]).flat();
    await addVisits(app, [{ url: OTHER_URL, ageMs: millisecondsInDay }]);
    await addVisits(
        app,
        [...variants, '?x=3'].map(variant => ({ url: MAP_URL + variant })),
    );

    const scope = { spaceId: FIRST_SPACE_ID, isPrivate: false };
    const { historyEntries } = await app.dispatch(findSuggestions(scope, '', 'keystroke'));

    expect(historyEntries.map(({ url }) => url)).toEqual([`${MAP_URL}?x=3`, OTHER_URL]);
});
