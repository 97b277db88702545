import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { renameTab } from '../../src/store/browsing/editTabThunks';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import type { BookmarkNode } from '../../src/types/bookmarks';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { createLink, formatBrowserExport, importBookmarkFile } from '../fixtures/bookmarks';
import { browseInTab, findTab, getUrl, readOutline } from '../fixtures/sidebar';
import { findSpace, startDevice, syncInOrder, turnOnSync } from '../fixtures/syncDevices';
import type { TestApp } from '../support/testApp';

const createFolder = (name: string, ...children: BookmarkNode[]) => ({ name, children });
const BOOKMARKS = [createLink('Mail'), createFolder('Recipes', createFolder('Soups', createLink('Pho')))];

let server: FakeSyncClient, phone: TestApp, tablet: TestApp;

beforeEach(async () => {
    server = new FakeSyncClient();
    phone = await startDevice(server);
    tablet = await startDevice(server);
});

async function importOnBoth(phoneNodes: BookmarkNode[], tabletNodes = phoneNodes) {
    await importBookmarkFile(phone, FIRST_SPACE_ID, formatBrowserExport(phoneNodes));
    await importBookmarkFile(tablet, FIRST_SPACE_ID, formatBrowserExport(tabletNodes));
}

async function turnOnBoth() {
    await syncInOrder(await turnOnSync(phone));
    await syncInOrder(await turnOnSync(tablet), phone);
}

/** Lists each saved page as "parent/title". */
function listPagePaths(device: TestApp) {
    const { tabs, folders } = device.getState().records;
    return [...tabs.values()].map(tab => `${folders.get(tab.folderId!)!.name}/${tab.title}`).sort();
}

it('has one of each folder and page when both devices imported the same bookmarks', async () => {
    await importOnBoth(BOOKMARKS);
    const expectedOutline = readOutline(phone);

    await turnOnBoth();

    expect([readOutline(phone), readOutline(tablet)]).toEqual([expectedOutline, expectedOutline]);
});

it('uploads no tombstone for a merged item', async () => {
    await importOnBoth(BOOKMARKS);

    await turnOnBoth();

    expect(server.listRecords().filter(({ deleted }) => deleted)).toEqual([]);
});

it('puts the different children of two equal folders in one', async () => {
    await importOnBoth(
        [createFolder('Soups', createLink('Pho'))],
        [createFolder('Soups', createLink('Miso'), createFolder('Cold', createLink('Gazpacho')))],
    );

    await turnOnBoth();

    const [[{ Soups: children }, ...otherFolders]] = Object.values(readOutline(phone).folders![0]);
    expect(new Set(children)).toEqual(new Set(['Pho', 'Miso', { Cold: ['Gazpacho'] }]));
    expect(otherFolders).toEqual([]);
});

it('keeps equal pages that have different parents', async () => {
    await importOnBoth([createFolder('Home', createLink('Mail'))], [createFolder('Work', createLink('Mail'))]);

    await turnOnBoth();

    expect(listPagePaths(phone)).toEqual(['Home/Mail', 'Work/Mail']);
});

it('keeps sibling folders of one name apart', async () => {
    await importOnBoth([createFolder('Misc', createLink('First')), createFolder('Misc', createLink('Second'))]);
    const expectedOutline = readOutline(phone);

    await turnOnBoth();

    expect(readOutline(tablet)).toEqual(expectedOutline);
});

it('keeps the equal items of different Spaces', async () => {
    await importOnBoth(BOOKMARKS);
    const expectedOutline = readOutline(phone);
    await phone.dispatch(updateSpace(FIRST_SPACE_ID, { name: 'Work' }));

    await turnOnBoth();

    const outlines = ['Work', 'Personal'].map(name => readOutline(tablet, findSpace(tablet, name).id));
    expect(outlines).toEqual([expectedOutline, expectedOutline]);
});

it('keeps the title that the user typed for one of two equal pages', async () => {
    await importOnBoth([createFolder('Soups', createLink('Pho'))]);
    await tablet.dispatch(renameTab(findTab(tablet, 'Pho').id, 'Dinner'));

    await turnOnBoth();

    expect(listPagePaths(phone)).toEqual(['Soups/Dinner']);
});

it('keeps both pages when each has a typed title', async () => {
    await importOnBoth([createFolder('Soups', createLink('Pho'))]);
    await phone.dispatch(renameTab(findTab(phone, 'Pho').id, 'Lunch'));
    await tablet.dispatch(renameTab(findTab(tablet, 'Pho').id, 'Dinner'));

    await turnOnBoth();

    expect(listPagePaths(phone)).toEqual(['Soups/Dinner', 'Soups/Lunch']);
});

it('keeps a merged page on screen', async () => {
    await importOnBoth(BOOKMARKS);
    const pageId = await browseInTab(tablet, findTab(tablet, 'Mail').id, getUrl('Mail'), 'Mail');

    await turnOnBoth();

    expect(selectCurrentPage(tablet.getState())).toMatchObject({ id: pageId, tabId: findTab(phone, 'Mail').id });
});
