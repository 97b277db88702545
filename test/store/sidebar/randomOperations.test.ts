import fc from 'fast-check';
import { readSpaceRecords } from '../../../src/storage/records';
import { noticeDismissed } from '../../../src/store/notice/noticeSlice';
import { spaceShown } from '../../../src/store/selection/selectionSlice';
import { moveItems } from '../../../src/store/sidebar/moveThunks';
import { archiveItems, closeItems, selectAffectedItems } from '../../../src/store/sidebar/removalThunks';
import { dropRow } from '../../../src/store/sidebar/reorderThunks';
import { selectSidebarRows } from '../../../src/store/sidebar/sidebarSelectors';
import { multiSelectStarted } from '../../../src/store/sidebar/sidebarSlice';
import { selectSpaces } from '../../../src/store/spaces/spaceSelectors';
import { selectSpaceContents, selectCurrentTabTree } from '../../../src/store/tabs/spaceContentsSelectors';
import { filterTabs, isFolder, isInCycle, listTreeItems } from '../../../src/utils/sidebar/folderTree';
import { addSpace } from '../../fixtures/browsing';
import { pressUndo, readOutline, startAppWithOutline, toOutline } from '../../fixtures/sidebar';
import { restartTestApp, type TestApp } from '../../support/testApp';
import { runTestCleanups } from '../../support/testCleanups';

const SEED = 20270107;
const RUN_COUNT = 40;

const OUTLINE = {
    pinned: ['p1', 'p2', 'p3'],
    folders: [{ A: ['a1', { B: ['b1', { C: ['c1', 'c2'] }] }, 'a2'] }, { D: ['d1', { E: [] }] }, { F: ['f1'] }],
    today: ['t1', 't2', 't3', 't4', 't5', 't6', 't7', 't8'],
    collapsed: ['C'],
    grouped: ['t2', 't4'],
};

const operationArbitrary = fc.record({
    kind: fc.constantFrom('pinned', 'today', 'folder', 'folder', 'space', 'drop', 'drop', 'archive', 'close'),
    spaceIndex: fc.constantFrom(0, 0, 1),
    itemIndexes: fc.array(fc.nat(100), { minLength: 1, maxLength: 3 }),
    targetIndex: fc.nat(100),
    /** `undoPrevious` presses the Undo of the operation before, as if this one had arrived through sync. */
    followUp: fc.constantFrom('none', 'none', 'undo', 'undoPrevious', 'restart'),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getSpaceIds(app: TestApp) {
    return selectSpaces(app.getState()).map(({ id }) => id);
}

function readOutlines(app: TestApp) {
    return getSpaceIds(app).map(spaceId => readOutline(app, spaceId));
}

/** The titles of every tab in the database, archived ones included. */
async function readStoredTitles(app: TestApp) {
    const tabLists = await app.dispatch((_dispatch, _getState, { database }) =>
        Promise.all(getSpaceIds(app).map(spaceId => readSpaceRecords(database, 'tabs', spaceId))),
    );
    return tabLists.flatMap(tabs => tabs.map(({ title }) => title)).sort();
}

/** Resolves the titles of the tabs that the operation is expected to delete. */
async function runOperation(app: TestApp, { kind, spaceIndex, itemIndexes, targetIndex }: Operation) {
    const [spaceId, otherSpaceId] = [getSpaceIds(app)[spaceIndex], getSpaceIds(app)[1 - spaceIndex]];
    const items = listTreeItems(selectSpaceContents(app.getState(), spaceId));
    const itemIds = itemIndexes.flatMap(index => items[index % items.length]?.id ?? []);
    const folderIds = [null, ...items.filter(isFolder).map(({ id }) => id)];
    app.dispatch(noticeDismissed());

    if (kind === 'close') {
        const tabs = filterTabs(selectAffectedItems(app.getState(), spaceId, itemIds));
        await app.dispatch(closeItems(spaceId, itemIds));
        return tabs.filter(tab => tab.state === 'today').map(({ title }) => title);
    }
    if (kind === 'archive') {
        await app.dispatch(archiveItems(spaceId, itemIds));
    } else if (kind === 'drop') {
        app.dispatch(spaceShown(spaceId));
        app.dispatch(multiSelectStarted(itemIds));
        const rowCount = selectSidebarRows(app.getState()).length;
        await app.dispatch(dropRow(itemIndexes[0] % rowCount, targetIndex % rowCount));
    } else {
        const folderId = folderIds[targetIndex % folderIds.length];
        await app.dispatch(moveItems(spaceId, itemIds, { kind, folderId, spaceId: otherSpaceId }));
    }
    return [];
}

async function checkOperations(operations: Operation[]) {
    let { app } = await startAppWithOutline(OUTLINE);
    await addSpace(app, 'Work');
    const expectedTitles = new Set(await readStoredTitles(app));
    let previous: { undoOperation?: () => unknown; deletedTitles: string[] } | null = null;

    for (const operation of operations) {
        const outlinesBefore = readOutlines(app);
        const deletedTitles = await runOperation(app, operation);
        const outlinesAfter = readOutlines(app);
        deletedTitles.forEach(title => expectedTitles.delete(title));

        if (operation.followUp === 'undo') {
            await pressUndo(app);
            deletedTitles.forEach(title => expectedTitles.add(title));
            expect(readOutlines(app)).toEqual(outlinesBefore);
        } else if (operation.followUp === 'undoPrevious') {
            await previous?.undoOperation?.();
            previous?.deletedTitles.forEach(title => expectedTitles.add(title));
        } else if (operation.followUp === 'restart') {
            app = await restartTestApp(app);
            expect(readOutlines(app)).toEqual(outlinesAfter);
        }
        previous =
            operation.followUp === 'none'
                ? { undoOperation: app.getState().notice?.action?.onPress, deletedTitles }
                : null;

        const { folders } = app.getState().records;
        expect([...folders.values()].filter(folder => isInCycle(folder, folders))).toEqual([]);
        expect(await readStoredTitles(app)).toEqual([...expectedTitles].sort());
        // The sidebar reads an incrementally updated index, and `readOutline` reads the records.
        expect(toOutline(selectCurrentTabTree(app.getState()))).toEqual(readOutline(app));
    }
}

it('loses no tab, duplicates none and creates no cycle under random moves, deletions, undos and restarts', async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 10, maxLength: 30 });

    await fc.assert(fc.asyncProperty(operationsArbitrary, checkOperations).afterEach(runTestCleanups), {
        seed: SEED,
        numRuns: RUN_COUNT,
        // Shrinking restarts the app hundreds of times, which would exceed the test's timeout.
        endOnFailure: true,
    });
});
