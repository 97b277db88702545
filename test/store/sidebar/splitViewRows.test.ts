import { selectOpenTabIds } from '../../../src/store/browsing/openTabSelectors';
import { moveItems } from '../../../src/store/sidebar/moveThunks';
import { archiveItems, archiveTodayTabs, closeItems } from '../../../src/store/sidebar/removalThunks';
import { selectSidebarRows } from '../../../src/store/sidebar/sidebarSelectors';
import { selectSpaceContents } from '../../../src/store/tabs/spaceContentsSelectors';
import { isItemRow } from '../../../src/utils/sidebar/sidebarRows';
import { addSpace } from '../../fixtures/browsing';
import { pressUndo, readOutline, startAppWithOutline } from '../../fixtures/sidebar';
import type { TestApp } from '../../support/testApp';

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
