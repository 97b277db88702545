import { readSpaceRecords } from '../../../src/storage/records';
import { selectCurrentUrl } from '../../../src/store/pages/pageSelectors';
import { commitChanges } from '../../../src/store/records/commitChanges';
import { archiveItems, closeItems, deleteTab } from '../../../src/store/sidebar/removalThunks';
import { selectCurrentTab } from '../../../src/store/tabs/tabSelectors';
import { toTabTombstone } from '../../../src/utils/records/tombstones';
import { browseInTab, findTab, getUrl, pressUndo, readOutline, startAppWithOutline } from '../../fixtures/sidebar';
import type { TestApp } from '../../support/testApp';

const OUTLINE = { pinned: ['p'], folders: [{ F: ['x', { G: ['y'] }] }, { H: [] }], today: ['a', 'b', 'c'] };

async function readArchivedTabs(app: TestApp, spaceId: string) {
    const tabs = await app.dispatch((_dispatch, _getState, { database }) =>
        readSpaceRecords(database, 'tabs', spaceId),
    );
    return tabs.filter(tab => tab.state === 'archived');
}

describe('archiveItems', () => {
    it('deletes a folder and archives the pages at every depth under their saved URLs', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await browseInTab(app, 'y', getUrl('elsewhere'));

        await app.dispatch(archiveItems(spaceId, ['F']));

        expect(readOutline(app).folders).toEqual([{ H: [] }]);
        expect((await readArchivedTabs(app, spaceId)).map(({ url }) => url)).toEqual([getUrl('x'), getUrl('y')]);
    });

    it('keeps the Undo of the first call when it is repeated', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await Promise.all([app.dispatch(archiveItems(spaceId, ['a'])), app.dispatch(archiveItems(spaceId, ['a']))]);

        await pressUndo(app);

        expect(readOutline(app)).toEqual(OUTLINE);
    });
});

describe('closeItems', () => {
    it('deletes Today tabs without archiving them, and keeps saved pages and folders', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);

        await app.dispatch(closeItems(spaceId, ['p', 'F', 'a', 'c']));

        expect(readOutline(app)).toEqual({ ...OUTLINE, today: ['b'] });
        expect(await readArchivedTabs(app, spaceId)).toEqual([]);
    });

    it('destroys the page of a saved tab and returns the tab to savedUrl without stamping it', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        const { changeId } = findTab(app, 'x');
        const pageId = await browseInTab(app, 'x', getUrl('elsewhere'));

        await app.dispatch(closeItems(spaceId, ['x']));

        expect(app.engine.pages.has(pageId)).toBe(false);
        expect(findTab(app, 'x')).toMatchObject({ url: getUrl('x'), changeId });
    });

    it('selects another open tab in place of a closed saved page', async () => {
        const { app, spaceId } = await startAppWithOutline({ pinned: ['p', 'q'], today: ['a'] });
        await browseInTab(app, 'p');

        await app.dispatch(closeItems(spaceId, ['p']));

        expect(selectCurrentTab(app.getState())?.id).toBe('a');
    });
});

describe('Undo', () => {
    it.each([
        ['archiving', (spaceId: string) => archiveItems(spaceId, ['p', 'b'])],
        ['deleting a folder', (spaceId: string) => archiveItems(spaceId, ['F'])],
        ['closing', (spaceId: string) => closeItems(spaceId, ['a', 'c'])],
        ['deleting a saved page', (spaceId: string) => deleteTab(spaceId, 'x')],
    ])('restores the sidebar after %s', async (_title, createThunk) => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await app.dispatch(createThunk(spaceId));
        expect(readOutline(app)).not.toEqual(OUTLINE);

        await pressUndo(app);

        expect(readOutline(app)).toEqual(OUTLINE);
        expect(await readArchivedTabs(app, spaceId)).toEqual([]);
    });

    it('gives a restored tab a new id', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await app.dispatch(closeItems(spaceId, ['a']));

        await pressUndo(app);

        expect(findTab(app, 'a').id).not.toBe('a');
    });

    it('gives a restored folder a new id', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await app.dispatch(archiveItems(spaceId, ['F']));

        await pressUndo(app);

        expect(findTab(app, 'x').folderId).toMatch(/^[\da-f-]{36}$/);
    });

    it.each(['b', 'x'])('shows the page of closed tab %s again', async tabId => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await browseInTab(app, tabId, getUrl('elsewhere'));
        await app.dispatch(closeItems(spaceId, [tabId]));

        await pressUndo(app);

        expect(selectCurrentUrl(app.getState())).toBe(getUrl('elsewhere'));
    });

    it('restores a tab once when it is pressed twice', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await app.dispatch(closeItems(spaceId, ['a']));

        await Promise.all([pressUndo(app), pressUndo(app)]);

        expect(readOutline(app)).toEqual(OUTLINE);
    });

    it('does not restore a tab that was deleted from the archive since', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await app.dispatch(archiveItems(spaceId, ['a', 'b']));
        const [archivedTab] = await readArchivedTabs(app, spaceId);
        await app.dispatch(commitChanges(() => ({ tabs: [toTabTombstone(archivedTab)] })));

        await pressUndo(app);

        expect(readOutline(app).today).toEqual(['b', 'c']);
    });
});
