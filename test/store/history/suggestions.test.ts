import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { readHistoryBatch } from '../../../src/store/history/historyThunks';
import { findSuggestions, type SearchDepth } from '../../../src/store/history/suggestions';
import { selectCurrentScope } from '../../../src/store/spaces/spaceSelectors';
import { openLoadedTab } from '../../fixtures/browsing';
import { addSavedPages, addVisits, fillKeystrokeScanRange } from '../../fixtures/history';
import { captureWarnings } from '../../support/expectedWarnings';
import { startTestApp, type TestApp } from '../../support/testApp';

async function findTitles(app: TestApp, query: string, depth: SearchDepth = 'keystroke') {
    const suggestions = await app.dispatch(findSuggestions(selectCurrentScope(app.getState()), query, depth));
    const { openTabs, historyEntries, savedPages, historyStatus } = suggestions;
    const [tabs, history, saved] = [openTabs, historyEntries, savedPages].map(pages => pages.map(({ title }) => title));
    return { tabs, history, saved, historyStatus };
}

function createPages(name: string, pageCount: number) {
    return Array.from({ length: pageCount }, (_item, index) => ({
        url: `https://${name}.example/${index}`,
        title: `Report ${name} ${index}`,
    }));
}

describe('history suggestions', () => {
    it('match words in any order across title and URL, ignoring case and accents', async () => {
        const app = await startTestApp();
        await addVisits(app, [
            { url: 'https://maps.example/', title: 'ΑΘΉΝΑ Café' },
            { url: 'https://news.example/', title: 'Café' },
        ]);

        expect((await findTitles(app, 'MAPS cafe αθηνα')).history).toEqual(['ΑΘΉΝΑ Café']);
    });

    it.each(['a%c', 'a_c', 'a\\c', "a'c"])('treat %s as ordinary characters', async query => {
        const app = await startTestApp();
        await addVisits(app, [
            { url: 'https://one.test/', title: query },
            { url: 'https://two.test/', title: 'abc' },
        ]);

        expect((await findTitles(app, query)).history).toEqual([query]);
    });

    it('are the most used pages for an empty query, with old visits counting less', async () => {
        const app = await startTestApp();
        const createVisits = (title: string, visitCount: number, ageInDays: number) =>
            Array(visitCount).fill({ url: `https://${title}.example/`, title, ageMs: ageInDays * millisecondsInDay });
        await addVisits(app, [
            ...createVisits('old', 7, 90),
            ...createVisits('frequent', 3, 30),
            ...createVisits('new', 1, 0),
        ]);

        expect((await findTitles(app, ' ')).history).toEqual(['frequent', 'new', 'old']);
    });

    it.each(['keystroke', 'full'] as const)('are the highest ranked of many matches in a %s search', async depth => {
        const app = await startTestApp();
        const pages = createPages('visited', 20).map((page, index) => ({ ...page, ageMs: (index + 10) % 20 }));
        await addVisits(app, pages);

        expect((await findTitles(app, 'report', depth)).history).toEqual(pages.slice(10, 14).map(({ title }) => title));
    });

    it('leave an entry beyond the keystroke range to the full search', async () => {
        const app = await startTestApp();
        await addVisits(app, [{ url: 'https://old.example/', title: 'Forgotten', ageMs: millisecondsInDay }]);
        await fillKeystrokeScanRange(app);

        expect(await findTitles(app, 'forgotten')).toMatchObject({ history: [], historyStatus: 'partial' });
        expect(await findTitles(app, 'forgotten', 'full')).toMatchObject({
            history: ['Forgotten'],
            historyStatus: 'complete',
        });
    });

    it('accept a pasted document as the query', async () => {
        const app = await startTestApp();
        const query = Array.from({ length: 50_000 }, (_item, index) => index.toString(36)).join(' ');

        expect((await findTitles(app, query, 'full')).historyStatus).toBe('complete');
    });
});

describe('the sections of suggestions', () => {
    it('are each capped', async () => {
        const app = await startTestApp();
        for (const { url, title } of createPages('open', 5)) {
            await openLoadedTab(app, url, title);
        }
        await addVisits(app, createPages('visited', 20));
        await addSavedPages(app, createPages('saved', 20));

        const { tabs, history, saved } = await findTitles(app, 'report');

        expect([tabs.length, history.length, saved.length]).toEqual([3, 4, 3]);
    });

    it('hold the most recently visited of the matching saved pages', async () => {
        const app = await startTestApp();
        const agesInMs = [40, 10, 50, 30, 20];
        await addSavedPages(
            app,
            createPages('saved', 5).map((page, index) => ({ ...page, ageMs: agesInMs[index] })),
        );

        expect((await findTitles(app, 'report')).saved).toEqual(['Report saved 1', 'Report saved 4', 'Report saved 3']);
    });

    it('do not repeat an open tab under history', async () => {
        const app = await startTestApp();
        await openLoadedTab(app, 'https://site.example/', 'Report');

        expect(await findTitles(app, 'report')).toMatchObject({ tabs: ['Report'], history: [] });
    });

    it('still offer tabs when history cannot be read', async () => {
        captureWarnings();
        const app = await startTestApp();
        await openLoadedTab(app, 'https://site.example/', 'Report');
        app.services.faults.failAfterSteps(0);

        expect(await findTitles(app, 'report')).toMatchObject({ tabs: ['Report'], historyStatus: 'failed' });
    });

    it('hold only private tabs in Private Browsing', async () => {
        const app = await startTestApp();
        await addSavedPages(app, createPages('saved', 1));
        await openLoadedTab(app, 'https://site.example/', 'Report');
        await openLoadedTab(app, 'https://private.example/', 'Private report', { isPrivate: true });

        expect(await findTitles(app, 'report')).toMatchObject({ tabs: ['Private report'], history: [], saved: [] });
    });
});

describe('readHistoryBatch', () => {
    it('continues after the last entry when many share a time', async () => {
        const app = await startTestApp();
        const pages = createPages('visited', 5);
        await addVisits(app, pages);

        const firstPage = await app.dispatch(readHistoryBatch(FIRST_SPACE_ID, 'report', 3));
        const secondPage = await app.dispatch(readHistoryBatch(FIRST_SPACE_ID, 'report', 3, firstPage[2]));

        expect([...firstPage, ...secondPage]).toMatchObject(pages.reverse());
    });
});
