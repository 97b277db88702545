import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { createArchiveReader } from '../../../src/store/archive/archiveReader';
import { commitChanges } from '../../../src/store/records/commitChanges';
import { createTodayTab, toArchivedTab } from '../../../src/utils/records/tabs';
import { expireTabs, readArchivedTitles } from '../../fixtures/archive';
import { addSpace } from '../../fixtures/browsing';
import { startAppWithOutline } from '../../fixtures/sidebar';
import { startTestApp } from '../../support/testApp';

const FIRST_PAGE = { offset: 0, limit: 50 };

async function startWithArchive(entries: { title: string; url?: string; archivedAt?: number }[]) {
    const app = await startTestApp();
    const tabs = entries.map(({ title, url = 'https://example.com/', archivedAt = 1 }) =>
        toArchivedTab({ ...createTodayTab(FIRST_SPACE_ID, url, 0, 0), title }, archivedAt),
    );
    await app.dispatch(commitChanges(() => ({ tabs })));
    return { app, readArchive: app.dispatch(createArchiveReader(FIRST_SPACE_ID)) };
}

describe('an archive reader', () => {
    it('lists the most recently archived tab first', async () => {
        const { readArchive } = await startWithArchive([2, 3, 1].map(archivedAt => ({ title: '', archivedAt })));

        expect((await readArchive('', FIRST_PAGE)).map(entry => entry.archivedAt)).toEqual([3, 2, 1]);
    });

    it('returns each of many tabs with one archivedAt exactly once across pages', async () => {
        const titles = Array.from({ length: 420 }, (_, index) => `Tab ${index}`);
        const { readArchive } = await startWithArchive(titles.map(title => ({ title })));

        const pages = await Promise.all([0, 150, 300].map(offset => readArchive('', { offset, limit: 150 })));

        expect(
            pages
                .flat()
                .map(entry => entry.title)
                .sort(),
        ).toEqual(titles.sort());
    });

    it.each([
        ['CAFE', ['Café menu']],
        ['menu paris.example', ['Café menu']],
        ['%', ['100% cotton']],
        ['menu cotton', []],
    ])('matches the query %j with %j', async (query, expectedTitles) => {
        const { app } = await startWithArchive([
            { title: 'Café menu', url: 'https://paris.example/' },
            { title: '100% cotton' },
        ]);

        expect(await readArchivedTitles(app, { query })).toEqual(expectedTitles);
    });

    it('finds a match behind many newer tabs', async () => {
        const newerEntries = Array.from({ length: 500 }, () => ({ title: 'Other', archivedAt: 2 }));
        const { readArchive } = await startWithArchive([...newerEntries, { title: 'Invoice' }]);

        expect(await readArchive('invoice', FIRST_PAGE)).toMatchObject([{ title: 'Invoice' }]);
    });

    it('includes a tab that was archived after its first read', async () => {
        const { app, spaceId } = await startAppWithOutline({ today: ['News'] });
        const readArchive = app.dispatch(createArchiveReader(spaceId));
        await readArchive('', FIRST_PAGE);

        await expireTabs(app, ['News']);

        expect(await readArchive('', FIRST_PAGE)).toMatchObject([{ title: 'News' }]);
    });

    it.each(['', 'invoice'])("never returns another Space's tabs for the query %j", async query => {
        const { app } = await startWithArchive([{ title: 'Invoice' }]);
        const workId = await addSpace(app, 'Work');

        expect(await readArchivedTitles(app, { spaceId: workId, query })).toEqual([]);
        expect(await readArchivedTitles(app, { spaceId: FIRST_SPACE_ID, query })).toEqual(['Invoice']);
    });
});
