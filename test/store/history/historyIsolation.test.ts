import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { createArchiveReader } from '../../../src/store/archive/archiveReader';
import { loadFavicon, selectFavicon } from '../../../src/store/history/faviconCache';
import { findSuggestions } from '../../../src/store/history/suggestions';
import { commitChanges } from '../../../src/store/records/commitChanges';
import { createTodayTab, toArchivedTab } from '../../../src/utils/records/tabs';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { addSavedPages, addVisits, createFaviconUri, listHistory, sendFavicon } from '../../fixtures/history';
import { restartTestApp, startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

const HOST = 'payroll.example';
const ORIGIN = `https://${HOST}`;

/** Leaves pages of one site in every list of a second Space. */
async function browseInWorkSpace() {
    const app = await startTestApp();
    const workId = await addSpace(app, 'Work');
    const { pageId } = await openLoadedTab(app, `${ORIGIN}/open`, 'Open');
    await sendFavicon(app, pageId, ORIGIN, createFaviconUri());
    await addVisits(app, [{ url: `${ORIGIN}/visited` }]);
    await addSavedPages(app, [{ url: `${ORIGIN}/saved` }]);
    await app.dispatch(
        commitChanges((_state, now) => ({
            tabs: [toArchivedTab(createTodayTab(workId, `${ORIGIN}/archived`, 0, now), now)],
        })),
    );
    return { app: await restartTestApp(app), workId };
}

function searchSpace(app: TestApp, spaceId: string, query = 'payroll') {
    return app.dispatch(findSuggestions({ spaceId, isPrivate: false }, query, 'full'));
}

const READER_BY_LIST_NAME: Record<string, (app: TestApp, spaceId: string) => Promise<unknown[]>> = {
    history: listHistory,
    'suggested tabs': async (app, spaceId) => (await searchSpace(app, spaceId)).openTabs,
    'suggested history': async (app, spaceId) => (await searchSpace(app, spaceId)).historyEntries,
    'suggested saved pages': async (app, spaceId) => (await searchSpace(app, spaceId)).savedPages,
    'most used pages': async (app, spaceId) => (await searchSpace(app, spaceId, '')).historyEntries,
    archive: (app, spaceId) => app.dispatch(createArchiveReader(spaceId))('', { offset: 0, limit: 10 }),
    favicons: async (app, spaceId) => {
        [...app.getState().records.spaces.keys()].forEach(id => app.dispatch(loadFavicon(id, HOST)));
        await waitUntilIdle();
        return [selectFavicon(app.getState(), spaceId, HOST)].filter(Boolean);
    },
};

describe('a page visited in one Space', () => {
    it.each(Object.entries(READER_BY_LIST_NAME))('is in the %s of that Space only', async (_listName, readList) => {
        const { app, workId } = await browseInWorkSpace();

        expect(await readList(app, workId)).not.toEqual([]);
        expect(await readList(app, FIRST_SPACE_ID)).toEqual([]);
    });
});

describe('an open private tab', () => {
    it('is not suggested in the Space that it was opened from', async () => {
        const app = await startTestApp();
        await openLoadedTab(app, `${ORIGIN}/open`, 'Open');
        await openLoadedTab(app, `${ORIGIN}/private`, 'Private', { isPrivate: true });

        expect(await searchSpace(app, FIRST_SPACE_ID)).toMatchObject({
            openTabs: [{ title: 'Open' }],
            historyEntries: [],
        });
    });
});
