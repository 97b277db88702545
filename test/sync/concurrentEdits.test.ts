import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { renameTab } from '../../src/store/browsing/editTabThunks';
import { commitChanges } from '../../src/store/records/commitChanges';
import { moveItems } from '../../src/store/sidebar/moveThunks';
import { archiveItems, closeItems } from '../../src/store/sidebar/removalThunks';
import { pinTab, saveLink, saveTab } from '../../src/store/sidebar/savedPageThunks';
import { selectSidebarRows } from '../../src/store/sidebar/sidebarSelectors';
import { selectSpaceDraft } from '../../src/store/spaces/spaceSelectors';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { selectSpaceContents } from '../../src/store/tabs/spaceContentsSelectors';
import { groupTabs } from '../../src/utils/records/splitGroupRules';
import { openLoadedTab } from '../fixtures/browsing';
import { readOutline } from '../fixtures/sidebar';
import { insertFolder, insertTab, readTab, startSyncedDevices, syncInOrder } from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';

const SAVED_URL = 'https://example.com/';
const spaceId = FIRST_SPACE_ID;

let phone, tablet;

installFakeClock();
beforeEach(async () => {
    ({ phone, tablet } = await startSyncedDevices());
});

const syncBothWays = () => syncInOrder(phone, tablet, phone);
const readFolderTree = () => selectSpaceContents(phone.getState(), spaceId);
const commitGroup = (device, tabIds) => device.dispatch(commitChanges(({ records }) => groupTabs(records, tabIds)));

it('keeps a page saved when another device browses in its stale Today tab a day later', async () => {
    const folderId = await insertFolder(phone);
    const { tabId, pageId } = await openLoadedTab(tablet, SAVED_URL);
    await syncBothWays();
    await phone.dispatch(saveTab(tabId, { spaceId, folderId, title: 'Saved' }));
    jest.setSystemTime(Date.now() + millisecondsInDay);
    tablet.engine.finishLoad(pageId, 'https://example.com/next', 'Next');
    await jest.advanceTimersByTimeAsync(1000);

    await syncBothWays();

    expect(readFolderTree().childrenByFolderId.get(folderId)).toMatchObject([{ savedUrl: SAVED_URL }]);
    expect(readFolderTree().todayTabs).toEqual([]);
});

describe.each([
    ['archived', tabId => archiveItems(spaceId, [tabId]), 'state'],
    ['moved', tabId => moveItems(spaceId, [tabId], { kind: 'today', afterId: null }), 'order'],
    ['renamed', tabId => renameTab(tabId, 'Renamed'), 'title'],
])('a Today tab that one device %s before another browsed in it', (_description, fileTab, field) => {
    it.each([
        ['filing', () => syncInOrder(phone, tablet, phone)],
        ['browsing', () => syncInOrder(tablet, phone, tablet)],
    ])('keeps both changes when the %s syncs first', async (_firstChange, syncDevices) => {
        const { tabId, pageId } = await openLoadedTab(tablet, SAVED_URL);
        await insertTab(tablet, { order: -1 });
        await syncBothWays();
        await phone.dispatch(fileTab(tabId));
        const expectedFields = { [field]: (await readTab(phone, tabId))[field], url: 'https://example.com/next' };
        jest.setSystemTime(Date.now() + 60_000);
        tablet.engine.finishLoad(pageId, expectedFields.url, 'Next');
        await jest.advanceTimersByTimeAsync(1000);

        await syncDevices();

        expect(await readTab(phone, tabId)).toMatchObject(expectedFields);
        expect(await readTab(tablet, tabId)).toMatchObject(expectedFields);
    });
});

it('syncs a URL that a page sets while the write of its title is queued', async () => {
    const { tabId, pageId } = await openLoadedTab(tablet, SAVED_URL);
    await jest.advanceTimersByTimeAsync(1000);
    await syncBothWays();
    tablet.engine.emitEvent({ type: 'pageStateChanged', pageId, title: 'Next' });
    tablet.engine.finishLoad(pageId, SAVED_URL, 'Next', 'sameDocument');
    tablet.engine.finishLoad(pageId, 'https://example.com/next', 'Next', 'sameDocument');
    await jest.advanceTimersByTimeAsync(1000);

    await syncBothWays();

    expect((await readTab(phone, tabId)).url).toBe('https://example.com/next');
});

it('restores a tab on other devices when its synced deletion is undone', async () => {
    await tablet.dispatch(closeItems(spaceId, [await insertTab(tablet)]));
    await syncBothWays();

    await tablet.getState().notice.action.onPress();
    await syncBothWays();

    expect(readFolderTree().todayTabs).toHaveLength(1);
});

it('shows two folders that were moved into each other at the root', async () => {
    const folderIds = [await insertFolder(phone, { order: 0 }), await insertFolder(phone, { order: 1 })];
    await syncBothWays();
    await phone.dispatch(moveItems(spaceId, [folderIds[0]], { kind: 'folder', folderId: folderIds[1] }));
    await tablet.dispatch(moveItems(spaceId, [folderIds[1]], { kind: 'folder', folderId: folderIds[0] }));

    await syncBothWays();

    expect(folderIds.map(id => phone.getState().records.folders.get(id).parentId)).toEqual([
        folderIds[1],
        folderIds[0],
    ]);
    expect(readFolderTree().rootFolders).toHaveLength(2);
});

it('shows a page that was saved into a deleted folder at the root', async () => {
    const folderId = await insertFolder(phone);
    await syncBothWays();
    await phone.dispatch(archiveItems(spaceId, [folderId]));
    await tablet.dispatch(saveLink(SAVED_URL, { spaceId, folderId, title: 'Saved' }));

    await syncBothWays();

    expect(readFolderTree().pinnedTabs).toMatchObject([{ savedUrl: SAVED_URL }]);
});

it('shows the fifth tab of a group as a plain tab', async () => {
    const tabIds = await Promise.all([0, 1, 2, 3, 4].map(order => insertTab(phone, { order })));
    await commitGroup(phone, tabIds.slice(0, 3));
    await syncBothWays();
    await commitGroup(phone, [tabIds[0], tabIds[3]]);
    const expectedRowCount = selectSidebarRows(phone.getState()).length;
    await commitGroup(tablet, [tabIds[0], tabIds[4]]);

    await syncBothWays();

    const groups = [...selectSpaceContents(phone.getState(), spaceId).membersByGroupId.values()];
    expect(groups.map(members => members.length)).toEqual([4]);
    expect(selectSidebarRows(phone.getState())).toHaveLength(expectedRowCount);
});

it('has one pin when both devices pin a tab offline', async () => {
    const tabId = await insertTab(phone, { title: 'Mail' });
    await syncBothWays();
    await phone.dispatch(pinTab(tabId));
    await tablet.dispatch(pinTab(tabId));

    await syncBothWays();

    expect([phone, tablet].map(device => readOutline(device))).toEqual([{ pinned: ['Mail'] }, { pinned: ['Mail'] }]);
});

it.each([
    [
        'theme',
        { theme: { templateName: '', emblemColors: ['#111111', '#222222', '#333333'], sidebarColor: '#444444' } },
    ],
    ['blocking level', { blockingLevel: 'strict' }],
])("keeps a Space's new name when another device changes its %s offline", async (_description, edits) => {
    await phone.dispatch(updateSpace(spaceId, { name: 'Home' }));
    jest.setSystemTime(Date.now() + 60_000);
    await tablet.dispatch(updateSpace(spaceId, edits));

    await syncBothWays();

    expect(selectSpaceDraft(phone.getState(), spaceId)).toMatchObject({ name: 'Home', ...edits });
    expect(selectSpaceDraft(tablet.getState(), spaceId)).toMatchObject({ name: 'Home', ...edits });
});

it("keeps a tab's new name when another device groups it offline", async () => {
    const tabIds = [await insertTab(phone, { order: 0 }), await insertTab(phone, { order: 1 })];
    await syncBothWays();
    await phone.dispatch(renameTab(tabIds[0], 'Renamed'));
    jest.setSystemTime(Date.now() + 60_000);
    await commitGroup(tablet, tabIds);

    await syncBothWays();

    const expectedFields = { title: 'Renamed', splitGroupId: expect.any(String) };
    expect(await readTab(phone, tabIds[0])).toMatchObject(expectedFields);
    expect(await readTab(tablet, tabIds[0])).toMatchObject(expectedFields);
});
