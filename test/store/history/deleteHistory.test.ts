import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { clearHistory, deleteHistory } from '../../../src/store/history/historyThunks';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { addVisits, listHistory, listHistoryUrls } from '../../fixtures/history';
import { captureWarnings } from '../../support/expectedWarnings';
import { interruptAtEveryStep, moveToBackground, readStoredText, startTestApp } from '../../support/testApp';

const MAIL_URL = 'https://mail.example.com/';

describe('deleting history', () => {
    it('deletes one entry', async () => {
        const app = await startTestApp();
        await addVisits(app, [{ url: MAIL_URL }, { url: `${MAIL_URL}sent` }]);
        const [sentEntry] = await listHistory(app);

        await app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'entry', entryId: sentEntry.id }));

        expect(await listHistoryUrls(app)).toEqual([MAIL_URL]);
    });

    it('deletes a site with its subdomains and ports, and no similar site', async () => {
        const app = await startTestApp();
        for (const url of [MAIL_URL, 'http://example.com:8080/', 'https://myexample.com/']) {
            await openLoadedTab(app, url, 'Page');
        }

        await app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'site', site: 'example.com' }));

        expect(await listHistoryUrls(app)).toEqual(['https://myexample.com/']);
    });

    it.each([
        ['hour', 3],
        ['day', 2],
        ['week', 1],
        ['all', 0],
    ] as const)('leaves, for timeRange=%s, the %d older entries', async (timeRange, expectedCount) => {
        const app = await startTestApp();
        const visits = [0.9, 23, 167, 169].map(hours => ({ url: MAIL_URL + hours, ageMs: hours * millisecondsInHour }));
        await addVisits(app, visits);

        await app.dispatch(clearHistory(FIRST_SPACE_ID, timeRange, false));

        expect(await listHistoryUrls(app)).toEqual(visits.slice(visits.length - expectedCount).map(({ url }) => url));
    });

    it('returns a page that was also visited before the time range to its earlier state', async () => {
        const app = await startTestApp();
        const readRows = () => app.database.selectFrom('historyEntries').selectAll().execute();
        const createVisits = (title: string, agesInDays: number[]) =>
            agesInDays.map(days => ({ url: MAIL_URL, title, ageMs: days * millisecondsInDay }));
        await addVisits(app, createVisits('Inbox', [30, 20, 10]));
        const earlierRows = await readRows();
        await addVisits(app, createVisits('Surprise party', [3, 2, 0]));

        await app.dispatch(clearHistory(FIRST_SPACE_ID, 'week', false));

        expect(await readRows()).toEqual(earlierRows);
    });

    it('leaves the same page in another Space', async () => {
        const app = await startTestApp();
        await addVisits(app, [{ url: MAIL_URL }]);
        const workId = await addSpace(app, 'Work');
        await addVisits(app, [{ url: MAIL_URL }]);

        await app.dispatch(clearHistory(workId, 'all', false));

        expect(await listHistoryUrls(app, workId)).toEqual([]);
        expect(await listHistoryUrls(app, FIRST_SPACE_ID)).toEqual([MAIL_URL]);
    });

    it('deletes all or nothing when interrupted, and reports success only for all', async () => {
        captureWarnings();
        await interruptAtEveryStep({
            arrange: app => addVisits(app, [{ url: MAIL_URL }, { url: `${MAIL_URL}sent` }]),
            act: app => app.dispatch(clearHistory(FIRST_SPACE_ID, 'hour', false)),
            async verify(app, _fixture, isCleared) {
                expect(isCleared ? [0] : [0, 2]).toContain((await listHistory(app)).length);
            },
        });
    });
});

describe('the text of deleted history', () => {
    it('is gone from a file whose pages have been rebalanced', async () => {
        const app = await startTestApp();
        const visits = Array.from({ length: 3000 }, (_item, index) => {
            const scatteredIndex = (index * 7919) % 3001;
            const name = index % 10 === 0 ? 'confidential' : `site${index % 97}`;
            const title = `${name} ${'x'.repeat(scatteredIndex % 80)}`;
            return {
                url: `https://${name}.com/${scatteredIndex}`,
                title,
                ageMs: scatteredIndex * millisecondsInMinute,
            };
        });
        await addVisits(app, visits);
        expect(readStoredText(app).includes('confidential')).toBe(true);

        await app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'site', site: 'confidential.com' }));
        await moveToBackground(app);

        expect(readStoredText(app).includes('confidential')).toBe(false);
    });

    it('is gone for the recent titles of a page that stays', async () => {
        const app = await startTestApp();
        const recentVisit = { url: MAIL_URL, title: 'confidential' };
        await addVisits(app, [{ url: MAIL_URL, title: 'Inbox', ageMs: millisecondsInDay }, recentVisit, recentVisit]);

        await app.dispatch(clearHistory(FIRST_SPACE_ID, 'hour', false));

        expect(readStoredText(app).includes('Inbox')).toBe(true);
        expect(readStoredText(app).includes('confidential')).toBe(false);
    });
});

describe('cookies and website data', () => {
    async function signInToTwoSpaces() {
        const app = await startTestApp();
        const personalTab = await openLoadedTab(app, MAIL_URL, 'Mail');
        await addSpace(app, 'Work');
        const workTab = await openLoadedTab(app, MAIL_URL, 'Mail');
        const pageIds = [personalTab.pageId, workTab.pageId];
        pageIds.forEach(pageId => app.engine.getSiteData(pageId).set('example.com', 'session'));
        return { app, pageIds };
    }

    it.each([
        { includesWebsiteData: true, expectedSizes: [0, 1] },
        { includesWebsiteData: false, expectedSizes: [1, 1] },
    ])(
        'follow includesWebsiteData=$includesWebsiteData in that Space only',
        async ({ includesWebsiteData, expectedSizes }) => {
            const { app } = await signInToTwoSpaces();

            await app.dispatch(clearHistory(FIRST_SPACE_ID, 'hour', includesWebsiteData));

            expect([...app.engine.stores.values()].map(({ size }) => size)).toEqual(expectedSizes);
        },
    );

    it('are cleared while no page of that Space can write its session back', async () => {
        const { app, pageIds } = await signInToTwoSpaces();
        let runningPageIds;
        jest.spyOn(app.engine, 'clearStore').mockImplementation(async () => {
            runningPageIds = [...app.engine.pages.keys()];
        });

        await app.dispatch(clearHistory(FIRST_SPACE_ID, 'hour', true));

        expect(runningPageIds).toEqual([pageIds[1]]);
    });

    it('are followed by a new page for the visible tab', async () => {
        const app = await startTestApp();
        const { pageId } = await openLoadedTab(app, MAIL_URL, 'Mail');

        await app.dispatch(clearHistory(FIRST_SPACE_ID, 'hour', true));

        expect(app.engine.pages.has(pageId)).toBe(false);
        expect([...app.engine.pages.values()]).toMatchObject([{ requestedUrls: [MAIL_URL] }]);
    });
});
