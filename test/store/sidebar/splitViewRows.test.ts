import { selectOpenTabIds } from '../../../src/store/browsing/openTabSelectors';
import { selectTabIdsWithPage } from '../../../src/store/pages/pageSelectors';
import { moveItems } from '../../../src/store/sidebar/moveThunks';
import { archiveItems, archiveTodayTabs, closeItems, deleteTab } from '../../../src/store/sidebar/removalThunks';
import { closeRow, openRow } from '../../../src/store/sidebar/rowThunks';
import { selectSidebarRows } from '../../../src/store/sidebar/sidebarSelectors';
import { selectSpaceContents } from '../../../src/store/tabs/spaceContentsSelectors';
import { selectCurrentTabId, selectVisibleTabIds } from '../../../src/store/tabs/tabSelectors';
import { isItemRow } from '../../../src/utils/sidebar/sidebarRows';
import { readArchivedTitles } from '../../fixtures/archive';
import { addSpace } from '../../fixtures/browsing';
import { browseInTab, pressUndo, readOutline, startAppWithOutline } from '../../fixtures/sidebar';
import { waitUntilIdle, type TestApp } from '../../support/testApp';

const OUTLINE = { today: ['a', 'left', 'b', 'right'], grouped: ['left', 'right'] };

function readGroups(app: TestApp, spaceId: string) {
    const { membersByGroupId } = selectSpaceContents(app.getState(), spaceId);
    return [...membersByGroupId.values()].map(members => members.map(({ title }) => title));
}

describe('a Split View group', () => {
    it('has one row, at the position of its first tab', async () => {
        const { app } = await startAppWithOutline(OUTLINE);

        const itemRows = selectSidebarRows(app.getState()).filter(isItemRow);

        expect(itemRows.map(({ id }) => id)).toEqual(['a', 'left', 'b']);
    });

    it('has adjacent tabs in the order of the address bar swipe', async () => {
        const { app } = await startAppWithOutline(OUTLINE);

        expect(selectOpenTabIds(app.getState())).toEqual(['a', 'left', 'right', 'b']);
    });

    it('is saved as a unit', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);

        await app.dispatch(moveItems(spaceId, ['left'], { kind: 'pinned' }));

        expect(readOutline(app)).toEqual({ pinned: ['left', 'right'], today: ['a', 'b'] });
        expect(readGroups(app, spaceId)).toEqual([['left', 'right']]);
    });

    it('moves to another Space as a unit', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        const workId = await addSpace(app, 'Work');

        await app.dispatch(moveItems(spaceId, ['left'], { kind: 'space', spaceId: workId }));

        expect(readGroups(app, workId)).toEqual([['left', 'right']]);
    });

    it('is skipped by Archive All when it holds a saved page', async () => {
        const { app, spaceId } = await startAppWithOutline({ pinned: ['p'], today: ['a', 'b'], grouped: ['p', 'b'] });

        await app.dispatch(archiveTodayTabs(spaceId));

        expect(readOutline(app)).toEqual({ pinned: ['p'], today: ['b'] });
    });

    describe.each([
        ['archived', archiveItems],
        ['closed', closeItems],
    ])('that is %s', (_title, removeItems) => {
        it('leaves the sidebar as a unit', async () => {
            const { app, spaceId } = await startAppWithOutline(OUTLINE);

            await app.dispatch(removeItems(spaceId, ['left']));

            expect(readOutline(app)).toEqual({ today: ['a', 'b'] });
            expect(app.getState().records.splitGroups.size).toBe(0);
        });

        it('is a group again after Undo', async () => {
            const { app, spaceId } = await startAppWithOutline(OUTLINE);
            await app.dispatch(removeItems(spaceId, ['left']));

            await pressUndo(app);

            expect(readGroups(app, spaceId)).toEqual([['left', 'right']]);
        });
    });
});

describe('a group of a Today tab and a saved page', () => {
    const folders = [{ F: ['saved'] }];
    const MIXED_OUTLINE = { folders, today: ['tab', 'other'], grouped: ['tab', 'saved'] };

    it('lists the saved page in its folder', async () => {
        const { app } = await startAppWithOutline(MIXED_OUTLINE);

        const itemRows = selectSidebarRows(app.getState()).filter(isItemRow);

        expect(itemRows.map(({ id }) => id)).toEqual(['F', 'saved', 'tab', 'other']);
    });

    it('lists a pin as a tile', async () => {
        const { app } = await startAppWithOutline({ pinned: ['pin'], today: ['tab'], grouped: ['tab', 'pin'] });

        expect(selectSidebarRows(app.getState())[0]).toMatchObject({ kind: 'pinnedTiles', tabIds: ['pin'] });
    });

    it("opens on the saved page from that page's row", async () => {
        const { app } = await startAppWithOutline(MIXED_OUTLINE);

        app.dispatch(openRow('saved'));

        expect(selectVisibleTabIds(app.getState())).toEqual(['tab', 'saved']);
        expect(selectCurrentTabId(app.getState())).toBe('saved');
    });

    it("archives the Today tab on the x of the group's row", async () => {
        const { app } = await startAppWithOutline(MIXED_OUTLINE);

        await app.dispatch(closeRow('tab'));

        expect(await readArchivedTitles(app)).toEqual(['tab']);
        expect(readOutline(app)).toEqual({ folders, today: ['other'] });
    });

    it("closes only the saved page on that page's x", async () => {
        const { app, spaceId } = await startAppWithOutline(MIXED_OUTLINE);
        await browseInTab(app, 'tab');
        await browseInTab(app, 'saved');

        await app.dispatch(closeRow('saved'));

        expect(selectTabIdsWithPage(app.getState())).toEqual(['tab']);
        expect(readGroups(app, spaceId)).toEqual([]);
    });

    it.each(['tab', 'saved'])('is a group again after Undo of the x on %s', async tabId => {
        const { app, spaceId } = await startAppWithOutline(MIXED_OUTLINE);
        await browseInTab(app, 'saved');
        await app.dispatch(closeRow(tabId));
        await waitUntilIdle();

        await pressUndo(app);

        expect(readGroups(app, spaceId)).toEqual([['tab', 'saved']]);
    });

    it('keeps the saved page in its folder when the row is dragged within Today', async () => {
        const { app, spaceId } = await startAppWithOutline(MIXED_OUTLINE);

        await app.dispatch(moveItems(spaceId, ['tab'], { kind: 'today', afterId: 'other' }));

        expect(readOutline(app)).toEqual({ folders, today: ['other', 'tab'] });
    });

    it.each([
        ['archived', (spaceId: string) => archiveItems(spaceId, ['tab'])],
        ['deleted', (spaceId: string) => deleteTab(spaceId, 'tab')],
    ])('keeps the saved page in its folder when the row is %s', async (_title, removeRow) => {
        const { app, spaceId } = await startAppWithOutline(MIXED_OUTLINE);

        await app.dispatch(removeRow(spaceId));

        expect(readOutline(app)).toEqual({ folders, today: ['other'] });
    });
});

describe('a group of saved pages', () => {
    it('closes as a unit and stays a group', async () => {
        const { app, spaceId } = await startAppWithOutline({ pinned: ['p', 'q'], grouped: ['p', 'q'] });
        await browseInTab(app, 'p');
        await browseInTab(app, 'q');

        await app.dispatch(closeRow('q'));

        expect(selectTabIdsWithPage(app.getState())).toEqual([]);
        expect(readGroups(app, spaceId)).toEqual([['p', 'q']]);
    });
});
