import { extractProfileName } from '../../../src/utils/browserImport/historyJson';
import {
    createHistoryItem,
    EXPORT_READ_TIME,
    formatSafariHistory,
    formatTakeoutHistory,
    readExport,
    VISIT_TIME,
} from '../../fixtures/exportFiles';

async function readHistory(text: string) {
    return (await readExport(text)).parts[0].history;
}

function readSafariItem(fields: object) {
    return readHistory(formatSafariHistory([createHistoryItem('News', fields)]));
}

describe('a history file', () => {
    it.each([
        ['visit_count', { visit_count: 7 }, { visitCount: 7, lastVisitAt: VISIT_TIME }],
        ['visits_count', { visits_count: 7 }, { visitCount: 7 }],
        ['a time in a string', { time_usec: `${VISIT_TIME}999` }, { lastVisitAt: VISIT_TIME }],
        ['a future time as now', { time_usec: 9e18 }, { lastVisitAt: EXPORT_READ_TIME }],
        ['a missing title', { title: undefined }, { title: '' }],
        [
            'a page that redirected only at its last visit',
            { destination_url: 'https://login.example/' },
            { title: 'News' },
        ],
        ['a URL without its password', { url: 'https://ada:secret@news.example/' }, { url: 'https://news.example/' }],
        ['a Unicode host as Punycode', { url: 'HTTPS://Bücher.example' }, { url: 'https://xn--bcher-kva.example/' }],
    ])('reads %s', async (_description, fields, expectedPage) => {
        expect((await readSafariItem(fields)).pages).toMatchObject([expectedPage]);
    });

    it.each([
        ['a redirect', { title: undefined, destination_url: 'https://other.example/' }],
        ['a failed load', { title: undefined, latest_visit_was_load_failure: true }],
        ['another scheme', { url: 'chrome://newtab/' }],
        ['a URL without a host', { url: 'https://' }],
        ['a time that is not a number', { time_usec: 'yesterday' }],
        ['an empty time', { time_usec: '' }],
    ])('counts %s as skipped', async (_description, fields) => {
        expect(await readSafariItem(fields)).toEqual({ pages: [], skippedCount: 1 });
    });

    it("merges Takeout's visits of one URL, under the newest title", async () => {
        const visits = [
            ['Middle', 2000],
            ['Newest', 3000],
            ['Oldest', 1000],
        ].map(([title, time]) => createHistoryItem('News', { title, time_usec: time }));

        const { pages } = await readHistory(formatTakeoutHistory(visits));

        expect(pages).toMatchObject([{ title: 'Newest', visitCount: 3, lastVisitAt: 3 }]);
    });
});

describe('extractProfileName', () => {
    it.each([
        ['History - Work.json', 'Work'],
        ['Verlauf – Kunde A - B.json', 'Kunde A - B'],
        ['History.json', null],
        ['History (1).json', null],
    ])('reads %s as %s', (fileName, expectedName) => {
        expect(extractProfileName(fileName)).toBe(expectedName);
    });
});
