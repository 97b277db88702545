import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { readFrequentHistory } from '../../../src/storage/historyQueries';
import { readArchivedTitles } from '../../fixtures/archive';
import { addVisits, listHistory } from '../../fixtures/history';
import { insertTab, readTab } from '../../fixtures/syncDevices';
import { NOON_UTC } from '../../fixtures/wireRecords';
import { installFakeClock } from '../../support/fakeClock';
import { moveToBackground, restartTestApp, startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

const YEAR_MS = 365 * millisecondsInDay;

installFakeClock();

/** Leaves the app, sets the clock to `offsetMs` from the true time, and returns. */
async function setClockOffset(app: TestApp, offsetMs: number) {
    await moveToBackground(app);
    jest.setSystemTime(NOON_UTC + offsetMs);
    app.services.appLifecycle.changeState('active');
    await waitUntilIdle();
}

function visitPage(app: TestApp, title: string, visitCount: number, ageMs = 0) {
    return addVisits(app, Array(visitCount).fill({ url: `https://${title}.example/`, title, ageMs }));
}

async function listMostUsedTitles(app: TestApp) {
    const entries = await readFrequentHistory(app.database, FIRST_SPACE_ID, { words: [], limit: 10 });
    return entries.map(({ title }) => title);
}

describe('after the clock was a year ahead', () => {
    async function startWithClockAhead() {
        const app = await startTestApp();
        await visitPage(app, 'daily', 5, millisecondsInDay);
        await setClockOffset(app, YEAR_MS);
        await visitPage(app, 'future', 1);
        return app;
    }

    it('Most Used ranks a page from that time by its visits', async () => {
        const app = await startWithClockAhead();

        await setClockOffset(app, 0);

        expect(await listMostUsedTitles(app)).toEqual(['daily', 'future']);
    });

    it('a launch corrects the rank of a page that was visited again since', async () => {
        const app = await startWithClockAhead();
        jest.setSystemTime(NOON_UTC);
        await visitPage(app, 'future', 1);

        expect(await listMostUsedTitles(await restartTestApp(app))).toEqual(['daily', 'future']);
    });

    it('History has no future visit', async () => {
        const app = await startWithClockAhead();

        await setClockOffset(app, 0);

        const visitTimes = (await listHistory(app)).map(({ lastVisitAt }) => lastVisitAt);
        expect(visitTimes).toEqual([NOON_UTC, NOON_UTC - millisecondsInDay]);
    });

    it('a tab from that time is archived after the usual limit', async () => {
        const app = await startWithClockAhead();
        await insertTab(app, { title: 'Future' });
        await setClockOffset(app, 0);

        await setClockOffset(app, 13 * millisecondsInHour);

        expect(await readArchivedTitles(app)).toEqual(['Future']);
    });

    it('the Archive has no future date', async () => {
        const app = await startWithClockAhead();
        const tabId = await insertTab(app, { state: 'archived', archivedAt: Date.now() });

        await setClockOffset(app, 0);

        expect((await readTab(app, tabId)).archivedAt).toBe(NOON_UTC);
    });
});

describe('after the clock was a year behind', () => {
    async function setClockBackAndCorrectIt(app: TestApp) {
        await setClockOffset(app, -YEAR_MS);
        await setClockOffset(app, 0);
    }

    it('visits have their times again', async () => {
        const app = await startTestApp();
        await visitPage(app, 'mail', 1, millisecondsInDay);

        await setClockBackAndCorrectIt(app);

        expect(await listHistory(app)).toMatchObject([{ lastVisitAt: NOON_UTC - millisecondsInDay }]);
    });

    it('a much used page still outranks a new one', async () => {
        const app = await startTestApp();
        await visitPage(app, 'daily', 5, millisecondsInDay);

        await setClockBackAndCorrectIt(app);
        await visitPage(app, 'new', 1);

        expect(await listMostUsedTitles(app)).toEqual(['daily', 'new']);
    });

    it('a recently used tab stays open', async () => {
        const app = await startTestApp();
        await insertTab(app);

        await setClockBackAndCorrectIt(app);

        expect(await readArchivedTitles(app)).toEqual([]);
    });
});
