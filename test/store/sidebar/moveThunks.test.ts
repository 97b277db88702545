import { showTab } from '../../../src/store/browsing/tabThunks';
import { selectTabPage } from '../../../src/store/pages/pageSelectors';
import { commitChanges } from '../../../src/store/records/commitChanges';
import { moveItems } from '../../../src/store/sidebar/moveThunks';
import { archiveItems } from '../../../src/store/sidebar/removalThunks';
import { updateTabs } from '../../../src/store/tabs/updateTabs';
import { addSpace } from '../../fixtures/browsing';
import {
    browseInTab,
    findTab,
    getUrl,
    pressUndo,
    readOutline,
    startAppWithOutline,
    buildRecords,
} from '../../fixtures/sidebar';
import { captureWarnings } from '../../support/expectedWarnings';
import { interruptAtEveryStep, waitUntilIdle, type TestApp } from '../../support/testApp';

function pullFolderParent(app: TestApp, folderId: string, parentId: string) {
    const folder = { ...app.getState().records.folders.get(folderId)!, parentId };
    return app.dispatch(commitChanges(() => ({ folders: [folder] }), { origin: 'sync' }));
}

describe('a move within a Space', () => {
    it('keeps the sidebar order of the items, not the order in which they were checked', async () => {
        const { app, spaceId } = await startAppWithOutline({
            pinned: ['p'],
            folders: [{ F: ['x'] }],
            today: ['a', 'b'],
        });

        await app.dispatch(moveItems(spaceId, ['b', 'p', 'a'], { kind: 'folder', folderId: 'F' }));

        expect(readOutline(app)).toEqual({ folders: [{ F: ['x', 'p', 'a', 'b'] }] });
    });

    it('moves the checked child of a checked folder only with that folder', async () => {
        const { app, spaceId } = await startAppWithOutline({ folders: [{ F: [{ G: ['x'] }] }, { H: [] }] });

        await app.dispatch(moveItems(spaceId, ['x', 'F', 'G'], { kind: 'folder', folderId: 'H' }));

        expect(readOutline(app)).toEqual({ folders: [{ H: [{ F: [{ G: ['x'] }] }] }] });
    });

    it('writes only the moved row', async () => {
        const { app, spaceId } = await startAppWithOutline({ today: ['a', 'b', 'c'] });
        const previousTabs = app.getState().records.tabs;

        await app.dispatch(moveItems(spaceId, ['a'], { kind: 'today', afterId: 'b' }));

        const changedTabs = [...app.getState().records.tabs.values()].filter(tab => tab !== previousTabs.get(tab.id));
        expect(changedTabs).toEqual([findTab(app, 'a')]);
    });

    it('keeps the order after the integers between two neighbors run out', async () => {
        const { app, spaceId } = await startAppWithOutline({ today: ['a', 'z', 'y', 'b'] });

        for (let moveIndex = 0; moveIndex < 40; moveIndex++) {
            await app.dispatch(moveItems(spaceId, [moveIndex % 2 === 0 ? 'y' : 'z'], { kind: 'today', afterId: 'a' }));
        }

        expect(readOutline(app)).toEqual({ today: ['a', 'z', 'y', 'b'] });
    });

    it.each(['F', 'G'])('refuses to move folder F into %s', async folderId => {
        const outline = { folders: [{ F: [{ G: [] }] }] };
        const { app, spaceId } = await startAppWithOutline(outline);

        await app.dispatch(moveItems(spaceId, ['F'], { kind: 'folder', folderId }));

        expect(app.getState().notice?.message).toBe("A folder can't be moved into itself.");
        expect(readOutline(app)).toEqual(outline);
    });

    it('refuses a folder that was deleted first', async () => {
        const { app, spaceId } = await startAppWithOutline({ folders: [{ F: [] }], today: ['a'] });

        app.dispatch(archiveItems(spaceId, ['F']));
        await app.dispatch(moveItems(spaceId, ['a'], { kind: 'folder', folderId: 'F' }));

        expect(app.getState().notice?.message).toBe('That folder has been deleted.');
        expect(readOutline(app)).toEqual({ today: ['a'] });
    });

    it('nests one folder of a synced cycle in the other', async () => {
        const { app, spaceId } = await startAppWithOutline({ folders: [{ F: [{ G: [] }] }] });
        await pullFolderParent(app, 'F', 'G');

        await app.dispatch(moveItems(spaceId, ['F'], { kind: 'folder', folderId: 'G' }));

        expect(readOutline(app)).toEqual({ folders: [{ G: [{ F: [] }] }] });
    });

    it('counts the move of a saved page to Today as a visit', async () => {
        const { app, spaceId } = await startAppWithOutline({ pinned: ['p'] });
        await app.dispatch(updateTabs(['p'], tab => ({ ...tab, lastVisitedAt: 0 })));
        const startTime = Date.now();

        await app.dispatch(moveItems(spaceId, ['p'], { kind: 'today' }));

        expect(findTab(app, 'p').lastVisitedAt).toBeGreaterThanOrEqual(startTime);
    });
});

describe('a move to another Space', () => {
    const OUTLINE = { pinned: ['p'], folders: [{ F: ['x', { G: ['y'] }] }], today: ['a', 'b'] };
    const ITEM_IDS = ['p', 'F', 'a', 'b'];

    async function startWithTwoSpaces() {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        const workId = await addSpace(app, 'Work');
        const moveToWork = (itemIds: string[]) =>
            app.dispatch(moveItems(spaceId, itemIds, { kind: 'space', spaceId: workId }));
        return { app, spaceId, workId, moveToWork };
    }

    it('keeps each item in its section, and a folder with its descendants', async () => {
        const { app, spaceId, workId, moveToWork } = await startWithTwoSpaces();

        await moveToWork(ITEM_IDS);

        expect([readOutline(app, spaceId), readOutline(app, workId)]).toEqual([{}, OUTLINE]);
    });

    it('keeps the id of a Today tab', async () => {
        const { app, moveToWork } = await startWithTwoSpaces();

        await moveToWork(['a']);

        expect(findTab(app, 'a').id).toBe('a');
    });

    it.each(['a', 'p', 'y'])('replaces the page of tab %s with one in the data store of that Space', async title => {
        const { app, workId, moveToWork } = await startWithTwoSpaces();
        const oldPageId = await browseInTab(app, title);

        await moveToWork(ITEM_IDS);
        app.dispatch(showTab(findTab(app, title).id));
        await waitUntilIdle();

        expect(app.engine.pages.has(oldPageId)).toBe(false);
        expect(app.engine.getPage(selectTabPage(app.getState(), findTab(app, title).id)!.id)).toMatchObject({
            dataStoreId: app.getState().records.spaces.get(workId)!.dataStoreId,
            requestedUrls: [getUrl(title)],
        });
    });

    it('is reverted by Undo', async () => {
        const { app, spaceId, workId, moveToWork } = await startWithTwoSpaces();
        await moveToWork(['x', 'G', 'b']);

        await pressUndo(app);

        expect([readOutline(app, spaceId), readOutline(app, workId)]).toEqual([OUTLINE, {}]);
    });

    it('moves everything or nothing when interrupted at any step', async () => {
        captureWarnings();
        await interruptAtEveryStep({
            async arrange(app) {
                const [workId, homeId] = [await addSpace(app, 'Work'), await addSpace(app, 'Home')];
                await app.dispatch(commitChanges(() => buildRecords(OUTLINE, homeId)));
                await browseInTab(app, 'p');
                return { homeId, workId };
            },
            act: (app, { homeId, workId }) =>
                app.dispatch(moveItems(homeId, ITEM_IDS, { kind: 'space', spaceId: workId })),
            verify(app, { homeId, workId }, isMoved) {
                expect([readOutline(app, homeId), readOutline(app, workId)]).toEqual(
                    isMoved ? [{}, OUTLINE] : [OUTLINE, {}],
                );
                expect(app.engine.pages.size).toBe(isMoved ? 0 : 1);
            },
        });
    });
});

describe('Undo of a move', () => {
    it('keeps the page that the tab has browsed to since', async () => {
        const { app, spaceId } = await startAppWithOutline({ today: ['a', 'b'] });
        await app.dispatch(moveItems(spaceId, ['a'], { kind: 'today', afterId: 'b' }));
        await browseInTab(app, 'a', getUrl('next'), 'next');

        await pressUndo(app);

        expect(readOutline(app)).toEqual({ today: ['next', 'b'] });
        expect(findTab(app, 'next').url).toBe(getUrl('next'));
    });

    it('creates no cycle when the former parent has moved into the folder', async () => {
        const { app, spaceId } = await startAppWithOutline({ folders: [{ F: [{ G: [] }] }] });
        await app.dispatch(moveItems(spaceId, ['G'], { kind: 'folder', folderId: null }));
        await pullFolderParent(app, 'F', 'G');

        await pressUndo(app);

        expect(readOutline(app)).toEqual({ folders: [{ G: [{ F: [] }] }] });
    });
});
