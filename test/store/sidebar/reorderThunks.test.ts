import { dropRow, shiftItem } from '../../../src/store/sidebar/reorderThunks';
import { selectSidebarRows } from '../../../src/store/sidebar/sidebarSelectors';
import { multiSelectStarted } from '../../../src/store/sidebar/sidebarSlice';
import { readOutline, startAppWithOutline, type Outline } from '../../fixtures/sidebar';

/** Drops the row `itemId` directly below the row `previousRowId`, and returns the resulting outline. */
async function dropBelow(outline: Outline, itemId: string, previousRowId: string, checkedIds: string[] = []) {
    const { app } = await startAppWithOutline(outline);
    app.dispatch(multiSelectStarted(checkedIds));
    const rowIds = selectSidebarRows(app.getState()).map(({ id }) => id);
    const toIndex = rowIds.filter(id => id !== itemId).indexOf(previousRowId) + 1;
    await app.dispatch(dropRow(rowIds.indexOf(itemId), toIndex));
    return readOutline(app);
}

type DropCase = [title: string, outline: Outline, itemId: string, previousRowId: string, expectedOutline: Outline];

describe('dropping a tab', () => {
    it.each<DropCase>([
        ['moves it down', { today: ['a', 'b', 'c'] }, 'a', 'b', { today: ['b', 'a', 'c'] }],
        ['moves it to the top', { today: ['a', 'b', 'c'] }, 'c', 'heading/today', { today: ['c', 'a', 'b'] }],
        ['pins it', { today: ['a'] }, 'a', 'heading/pinned', { pinned: ['a'] }],
        [
            'saves it between two pages',
            { folders: [{ F: ['x', 'y'] }], today: ['a'] },
            'a',
            'x',
            { folders: [{ F: ['x', 'a', 'y'] }] },
        ],
        [
            'saves it in a collapsed folder',
            { folders: [{ F: ['x'] }], collapsed: ['F'], today: ['a'] },
            'a',
            'F',
            { folders: [{ F: ['a', 'x'] }] },
        ],
        [
            'passes a collapsed subfolder',
            { folders: [{ F: ['a', { G: [] }] }], collapsed: ['G'] },
            'a',
            'G',
            { folders: [{ F: [{ G: [] }, 'a'] }] },
        ],
        [
            'takes it out of its folder',
            { folders: [{ F: ['a'] }], today: ['b'] },
            'a',
            'b',
            { folders: [{ F: [] }], today: ['b', 'a'] },
        ],
        [
            'pins it above the first folder',
            { pinned: ['p'], folders: [{ F: ['a'] }] },
            'a',
            'heading/folder',
            { pinned: ['p', 'a'], folders: [{ F: [] }] },
        ],
    ])('%s', async (_title, outline, itemId, previousRowId, expectedOutline) => {
        expect(await dropBelow(outline, itemId, previousRowId)).toEqual(expectedOutline);
    });

    it('takes the other checked tabs with it', async () => {
        expect(await dropBelow({ today: ['a', 'b', 'c', 'd'] }, 'c', 'd', ['c', 'a'])).toEqual({
            today: ['b', 'd', 'a', 'c'],
        });
    });
});

describe('dropping a folder', () => {
    it.each<DropCase>([
        [
            'passes an expanded folder',
            { folders: [{ F: [] }, { G: ['x'] }] },
            'F',
            'x',
            { folders: [{ G: ['x'] }, { F: [] }] },
        ],
        [
            'nests it above a page',
            { folders: [{ F: [] }, { G: ['x'] }] },
            'F',
            'G',
            { folders: [{ G: [{ F: [] }, 'x'] }] },
        ],
        [
            'moves it to the start of the root',
            { folders: [{ G: [{ F: [] }] }] },
            'F',
            'heading/folder',
            { folders: [{ F: [] }, { G: [] }] },
        ],
        [
            'moves it to the end of the root from Today',
            { folders: [{ G: [{ F: [] }] }] },
            'F',
            'heading/today',
            { folders: [{ G: [] }, { F: [] }] },
        ],
        [
            'changes nothing among its own children',
            { folders: [{ F: [{ G: ['x'] }] }] },
            'F',
            'G',
            { folders: [{ F: [{ G: ['x'] }] }] },
        ],
    ])('%s', async (_title, outline, itemId, previousRowId, expectedOutline) => {
        expect(await dropBelow(outline, itemId, previousRowId)).toEqual(expectedOutline);
    });
});

describe('shiftItem', () => {
    it.each([
        ['b', -1, ['b', 'a', 'c']],
        ['b', 1, ['a', 'c', 'b']],
        ['a', -1, ['a', 'b', 'c']],
        ['c', 1, ['a', 'b', 'c']],
    ] as const)('shifts %s by %i within its list', async (itemId, offset, expectedTitles) => {
        const { app } = await startAppWithOutline({ pinned: ['a', 'b', 'c'], today: ['d'] });
        app.dispatch(multiSelectStarted([]));

        await app.dispatch(shiftItem(itemId, offset));

        expect(readOutline(app).pinned).toEqual(expectedTitles);
    });
});
