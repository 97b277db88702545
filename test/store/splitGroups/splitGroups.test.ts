import { discardTab, showTab } from '../../../src/store/browsing/tabThunks';
import { commitChanges } from '../../../src/store/records/commitChanges';
import {
    selectActiveIndex,
    selectActiveMember,
    selectColumnWidths,
} from '../../../src/store/splitGroups/splitGroupSelectors';
import {
    dissolveSplitView,
    focusSplitPage,
    groupIntoSplitView,
    removeFromSplitView,
    resizeColumns,
} from '../../../src/store/splitGroups/splitGroupThunks';
import { selectVisibleTabIds } from '../../../src/store/tabs/tabSelectors';
import { columnVisibilityChanged } from '../../../src/store/ui/layoutSlice';
import type { SplitGroup } from '../../../src/types/records';
import { findGroupMembers } from '../../../src/utils/records/splitGroups';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { openNumberedTabs, openSplitView } from '../../fixtures/splitView';
import { restartTestApp, startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

async function startWithGroup(tabCount: number) {
    const app = await startTestApp();
    return { app, ...(await openSplitView(app, tabCount)) };
}

function getGroupIds(app: TestApp, tabIds: string[]) {
    return tabIds.map(tabId => app.getState().records.tabs.get(tabId)!.splitGroupId);
}

describe('grouping', () => {
    it('shows the tabs in the given order, in equal columns', async () => {
        const { app, tabIds } = await startWithGroup(4);

        expect(selectVisibleTabIds(app.getState())).toEqual(tabIds);
        expect(selectColumnWidths(app.getState())).toEqual([0.25, 0.25, 0.25, 0.25]);
    });

    it.each([
        [1, 'Choose two to four pages of one Space for Split View.'],
        [5, 'Split View holds up to four pages.'],
    ])('refuses %d tabs', async (tabCount, expectedMessage) => {
        const app = await startTestApp();
        const { tabIds } = await openNumberedTabs(app, tabCount);

        await app.dispatch(groupIntoSplitView(tabIds));

        expect(app.getState().notice?.message).toBe(expectedMessage);
        expect(app.getState().records.splitGroups.size).toBe(0);
    });

    it('refuses a tab of another Space', async () => {
        const { app, tabIds } = await startWithGroup(2);
        await addSpace(app, 'Work');
        const { tabId } = await openLoadedTab(app, 'https://work.example/');

        expect(await app.dispatch(groupIntoSplitView([tabIds[0], tabId]))).toBe(false);
    });

    it('merges two groups into one', async () => {
        const { app, tabIds, groupId } = await startWithGroup(2);
        const second = await openSplitView(app, 2);

        await app.dispatch(groupIntoSplitView([tabIds[0], second.tabIds[0]]));

        expect(selectVisibleTabIds(app.getState())).toEqual([...tabIds, ...second.tabIds]);
        expect([...app.getState().records.splitGroups.keys()]).toEqual([groupId]);
    });
});

describe('removing a page', () => {
    it('leaves the rest of the group on screen', async () => {
        const { app, tabIds } = await startWithGroup(3);

        await app.dispatch(removeFromSplitView(tabIds[0]));

        expect(selectVisibleTabIds(app.getState())).toEqual(tabIds.slice(1));
    });

    it('dissolves a group that has one page left', async () => {
        const { app, tabIds } = await startWithGroup(2);

        await app.dispatch(removeFromSplitView(tabIds[1]));

        expect(getGroupIds(app, tabIds)).toEqual([null, null]);
        expect(app.getState().records.splitGroups.size).toBe(0);
    });
});

it('remembers which page owned the address bar', async () => {
    const { app, tabIds, groupId } = await startWithGroup(3);

    app.dispatch(focusSplitPage(2));
    await openLoadedTab(app, 'https://other.example/');

    const members = findGroupMembers(app.getState().records, groupId);
    expect(selectActiveMember(app.getState(), members).id).toBe(tabIds[2]);
});

it.each([
    [false, null],
    [true, 'mailto:alice@example.com'],
])('lets an unfocused page prompt only as a column, with showsColumns=%s', async (showsColumns, expectedUrl) => {
    const { app, pages } = await startWithGroup(2);
    app.dispatch(columnVisibilityChanged(showsColumns));

    const url = 'mailto:alice@example.com';
    app.engine.emitEvent({ type: 'externalNavigation', pageId: pages[1].id, url, hasUserGesture: false });

    expect(app.getState().browser.pendingExternalUrl).toBe(expectedUrl);
});

describe('after a restart', () => {
    it('a group has its pages, widths and focus', async () => {
        const { app, tabIds, groupId } = await startWithGroup(3);
        await app.dispatch(resizeColumns(groupId, [0.2, 0.5, 0.3]));
        app.dispatch(focusSplitPage(1));

        const state = (await restartTestApp(app)).getState();

        expect(selectVisibleTabIds(state)).toEqual(tabIds);
        expect(selectColumnWidths(state)).toEqual([0.2, 0.5, 0.3]);
        expect(selectActiveIndex(state)).toBe(1);
    });

    it.each([
        [false, 1],
        [true, 3],
    ])('showsColumns=%s loads %d of three pages', async (showsColumns, expectedCount) => {
        const app = await restartTestApp((await startWithGroup(3)).app);

        app.dispatch(columnVisibilityChanged(showsColumns));
        await waitUntilIdle();

        expect(app.engine.pages.size).toBe(expectedCount);
    });
});

describe('a group that sync left inconsistent', () => {
    function overwriteGroup(app: TestApp, groupId: string, fields: Partial<SplitGroup>) {
        const group = { ...app.getState().records.splitGroups.get(groupId)!, ...fields };
        return app.dispatch(commitChanges(() => ({ splitGroups: [group] }), { origin: 'sync' }));
    }

    async function startWithFiveMembers() {
        const { app, tabIds, groupId } = await startWithGroup(4);
        const { tabId: fifthTabId } = await openLoadedTab(app, 'https://fifth.example/');
        const tab = { ...app.getState().records.tabs.get(fifthTabId)!, splitGroupId: groupId, splitIndex: 4 };
        await app.dispatch(commitChanges(() => ({ tabs: [tab] }), { origin: 'sync' }));
        return { app, tabIds, groupId, fifthTabId };
    }

    it('shows a fifth member as a plain tab', async () => {
        const { app, tabIds, fifthTabId } = await startWithFiveMembers();
        expect(selectVisibleTabIds(app.getState())).toEqual([fifthTabId]);

        app.dispatch(showTab(tabIds[0]));

        expect(selectVisibleTabIds(app.getState())).toEqual(tabIds);
    });

    it('releases a fifth member too when it is dissolved', async () => {
        const { app, tabIds, groupId, fifthTabId } = await startWithFiveMembers();

        await app.dispatch(dissolveSplitView(groupId));

        expect(getGroupIds(app, [...tabIds, fifthTabId])).toEqual([null, null, null, null, null]);
    });

    it('shows a lone member as a plain tab', async () => {
        const { app, tabIds } = await startWithGroup(2);

        await app.dispatch(discardTab(tabIds[1]));

        expect(selectColumnWidths(app.getState())).toEqual([1]);
    });

    it.each([{ deleted: true }, { spaceId: 'another-space' }])(
        'shows plain tabs when its record has %j',
        async fields => {
            const { app, tabIds, groupId } = await startWithGroup(2);

            await overwriteGroup(app, groupId, fields);

            expect(selectVisibleTabIds(app.getState())).toEqual([tabIds[0]]);
        },
    );

    it.each([[[0.3, 0.3, 0.4]], [[0.9, 0.1]], [[0.7, 0.7]]])('shows the widths %j as equal', async columnWidths => {
        const { app, groupId } = await startWithGroup(2);

        await overwriteGroup(app, groupId, { columnWidths });

        expect(selectColumnWidths(app.getState())).toEqual([0.5, 0.5]);
    });

    it('opens on its first page when activeIndex is out of range', async () => {
        const { app, tabIds, groupId } = await startWithGroup(2);
        await openLoadedTab(app, 'https://other.example/');

        await overwriteGroup(app, groupId, { activeIndex: 3 });

        const members = findGroupMembers(app.getState().records, groupId);
        expect(selectActiveMember(app.getState(), members).id).toBe(tabIds[0]);
    });
});
