import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { runImport } from '../../../src/store/browserImport/runImport';
import { changeRetentionPeriod } from '../../../src/store/history/retention';
import { selectCurrentSpaceId, selectSpaces } from '../../../src/store/spaces/spaceSelectors';
import { readSavedNodes } from '../../fixtures/bookmarks';
import { addSpace } from '../../fixtures/browsing';
import {
    createHistoryItem,
    createZip,
    formatSafariHistory,
    formatSafariPasswords,
    importExport,
    planExport,
    SAFARI_FILES,
    VISIT_TIME,
} from '../../fixtures/exportFiles';
import { addVisits, listHistory, listHistoryUrls } from '../../fixtures/history';
import { ADA, BOB, buildCredentials, readCredentials } from '../../fixtures/logins';
import { cancelAtProgress } from '../../support/cancelAtProgress';
import { captureWarnings } from '../../support/expectedWarnings';
import { interruptAtEveryStep, moveToBackground, startTestApp, type TestApp } from '../../support/testApp';

const SAFARI_ZIP = createZip(SAFARI_FILES);

function readSpaces(app: TestApp) {
    return Promise.all(
        selectSpaces(app.getState()).map(async ({ id, name }) => ({
            name,
            savedNodes: readSavedNodes(app, id),
            logins: await readCredentials(app, id),
            historyUrls: await listHistoryUrls(app, id),
        })),
    );
}

describe("an import of Safari's ZIP", () => {
    const EXPECTED_SPACES = [
        {
            name: 'Personal',
            savedNodes: [{ children: [{ name: 'Favorites', children: [{ title: 'Mail' }, { title: 'News' }] }] }],
            logins: [ADA, BOB],
            historyUrls: ['https://recipes.example/'],
        },
        { name: 'Work', savedNodes: [], logins: [], historyUrls: ['https://tracker.example/'] },
    ];

    it("stores each part, and a profile's history in a new Space", async () => {
        const app = await startTestApp();

        await importExport(app, SAFARI_ZIP);

        expect(await readSpaces(app)).toMatchObject(EXPECTED_SPACES);
        expect(selectCurrentSpaceId(app.getState())).toBe(FIRST_SPACE_ID);
    });

    it('stores nothing for the preview', async () => {
        const app = await startTestApp();

        await planExport(app, SAFARI_ZIP);

        expect(await readSpaces(app)).toEqual([{ name: 'Personal', savedNodes: [], logins: [], historyUrls: [] }]);
    });

    it('adds nothing the second time', async () => {
        const app = await startTestApp();
        await importExport(app, SAFARI_ZIP);

        const { partResults } = await importExport(app, SAFARI_ZIP);

        expect(partResults.map(({ storedCount }) => storedCount)).toEqual([0, 0, 0, 0]);
        expect(await readSpaces(app)).toMatchObject(EXPECTED_SPACES);
    });

    it('is completed by a second import after an interruption at any step', async () => {
        captureWarnings();
        await interruptAtEveryStep({
            arrange: app => planExport(app, SAFARI_ZIP),
            act: (app, plan) => app.dispatch(runImport(plan)),
            async verify(app) {
                await importExport(app, SAFARI_ZIP);
                expect(await readSpaces(app)).toMatchObject(EXPECTED_SPACES);
            },
        });
    });

    it('stores all but the passwords without device authentication', async () => {
        const app = await startTestApp();
        jest.spyOn(app.services.deviceAuthenticator, 'authenticateUser').mockResolvedValue('failed');

        await importExport(app, SAFARI_ZIP);

        expect(await readSpaces(app)).toMatchObject([{ ...EXPECTED_SPACES[0], logins: [] }, EXPECTED_SPACES[1]]);
    });

    it('needs authentication again if the user left the app after the preview', async () => {
        const app = await startTestApp();
        const plan = await planExport(app, SAFARI_ZIP);
        await moveToBackground(app);
        jest.spyOn(app.services.deviceAuthenticator, 'authenticateUser').mockResolvedValue('failed');

        expect(await app.dispatch(runImport(plan))).toBeNull();
        expect(await readCredentials(app, FIRST_SPACE_ID)).toEqual([]);
    });
});

describe('an import of history', () => {
    const HISTORY = formatSafariHistory([createHistoryItem('News', { visit_count: 7 })]);

    it('keeps the title, the visit count and the time', async () => {
        const app = await startTestApp();

        await importExport(app, HISTORY);

        expect(await app.database.selectFrom('historyEntries').selectAll().execute()).toMatchObject([
            { title: 'News', site: 'news.example', visitCount: 7, lastVisitAt: VISIT_TIME },
        ]);
    });

    it('leaves an entry that the Space has unchanged', async () => {
        const app = await startTestApp();
        await addVisits(app, [{ url: 'https://news.example/', title: 'Read in Atoll' }]);
        const entries = await listHistory(app);

        await importExport(app, HISTORY);

        expect(await listHistory(app)).toEqual(entries);
    });

    it('skips and counts the pages that are older than the retention period', async () => {
        const app = await startTestApp();
        await app.dispatch(changeRetentionPeriod(FIRST_SPACE_ID, 'month'));
        const items = [createHistoryItem('Old'), createHistoryItem('New', { time_usec: Date.now() * 1000 })];

        const { partResults } = await importExport(app, formatSafariHistory(items));

        expect(partResults[0].part.counts).toEqual({ newCount: 1, existingCount: 0, expiredCount: 1 });
        expect(await listHistoryUrls(app)).toEqual(['https://new.example/']);
    });

    it('writes nothing to a Space that was deleted after the preview', async () => {
        const app = await startTestApp();
        const workId = await addSpace(app, 'Work');
        const plan = await planExport(app, HISTORY, workId);
        await app.dispatch(deleteSpace(workId));

        const result = await app.dispatch(runImport(plan));

        expect(result).toMatchObject({ status: 'failed', failureMessage: 'That Space has been deleted.' });
        expect(await listHistoryUrls(app, workId)).toEqual([]);
    });
});

describe('a cancelled import', () => {
    it.each([
        [
            'historyEntries',
            250,
            formatSafariHistory(Array.from({ length: 600 }, (_, index) => createHistoryItem(`Page${index}`))),
        ],
        ['logins', 50, formatSafariPasswords(buildCredentials(120))],
    ])('reports the rows that it left in %s', async (tableName, expectedCount, content) => {
        const app = await startTestApp();

        const result = await importExport(app, content, cancelAtProgress(0));

        expect(result).toMatchObject({ status: 'cancelled', partResults: [{ storedCount: expectedCount }] });
        expect(await app.database.selectFrom(tableName).select('spaceId').execute()).toHaveLength(expectedCount);
    });
});
