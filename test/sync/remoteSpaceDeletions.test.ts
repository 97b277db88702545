import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { addLogin } from '../../src/store/logins/manageThunks';
import { deleteTab } from '../../src/store/sidebar/removalThunks';
import { pinTab, saveLink } from '../../src/store/sidebar/savedPageThunks';
import { selectSpaces } from '../../src/store/spaces/spaceSelectors';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { eraseDeletedSpace, keepDeletedSpace } from '../../src/sync/remoteSpaceDeletions';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { downloadFile, listFileNames } from '../fixtures/downloads';
import { ADA, pauseKeystoreWrites, readCredentials } from '../fixtures/logins';
import { readOutline } from '../fixtures/sidebar';
import {
    findSpace,
    insertFolder,
    insertTab,
    listSpaceNames,
    startDevice,
    startSyncedDevices,
    syncInOrder,
    turnOnSync,
    updateTab,
} from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import { restartTestApp, waitUntilIdle } from '../support/testApp';
import { NO_LOCAL_DATA, readLocalData, SIGNED_IN_DATA, signInToSite } from './localSpaceData';

let server, phone, tablet, workSpace;

installFakeClock();
beforeEach(async () => {
    ({ server, phone, tablet } = await startSyncedDevices());
    await addSpace(tablet, 'Work');
    workSpace = findSpace(tablet, 'Work');
    await syncInOrder(tablet, phone);
});

async function deleteWorkOnPhone() {
    await phone.dispatch(deleteSpace(workSpace.id));
    await syncInOrder(phone, tablet);
}

it('wipes a Space that has no saved logins without asking', async () => {
    const { pageId } = await openLoadedTab(tablet, 'https://example.com/');
    tablet.engine.getSiteData(pageId).set('example.com', 'session=ada');

    await deleteWorkOnPhone();

    expect(listSpaceNames(tablet)).toEqual(['Personal']);
    expect(tablet.disk.dataStores.has(workSpace.dataStoreId)).toBe(false);
    expect(await readLocalData(tablet, workSpace)).toEqual(NO_LOCAL_DATA);
});

it("removes the URL of the Space's auto-archived tab from the server", async () => {
    const tabId = await insertTab(phone, { spaceId: workSpace.id, url: 'https://work.example/' });
    await syncInOrder(phone);
    await updateTab(phone, tabId, { state: 'archived', isAutoArchived: true }, 'passive');
    expect(JSON.stringify(server.listRecords())).toContain('work.example');

    await phone.dispatch(deleteSpace(workSpace.id));
    await syncInOrder(phone);

    expect(JSON.stringify(server.listRecords())).not.toContain('work.example');
});

it('creates one replacement when two devices delete the last two Spaces', async () => {
    await phone.dispatch(deleteSpace(workSpace.id));
    await tablet.dispatch(deleteSpace(FIRST_SPACE_ID));

    for (let round = 0; round < 3; round++) {
        await Promise.all([syncInOrder(phone), syncInOrder(tablet)]);
    }

    expect(selectSpaces(phone.getState())).toMatchObject([{ id: findSpace(tablet, 'Personal').id }]);
});

describe('a deleted Space that has saved logins', () => {
    beforeEach(() => signInToSite(tablet, 'Work'));

    it('disappears but keeps its local data, across a restart, until the user answers', async () => {
        await deleteWorkOnPhone();

        tablet = await restartTestApp(tablet);

        expect(listSpaceNames(tablet)).toEqual(['Personal']);
        expect(tablet.getState().sync.unconfirmedDeletions).toMatchObject([{ name: 'Work', loginCount: 1 }]);
        expect(await readLocalData(tablet, workSpace)).toEqual(SIGNED_IN_DATA);
    });

    it('loses its local data when the user erases it', async () => {
        await deleteWorkOnPhone();

        await tablet.dispatch(eraseDeletedSpace(workSpace.id));

        expect(await readLocalData(tablet, workSpace)).toEqual(NO_LOCAL_DATA);
    });

    it('has its local data when kept as a new Space', async () => {
        await deleteWorkOnPhone();

        await tablet.dispatch(keepDeletedSpace(workSpace.id));
        tablet = await restartTestApp(tablet);

        expect(await readLocalData(tablet, findSpace(tablet, 'Work'))).toEqual(SIGNED_IN_DATA);
    });

    it('reaches other devices with its saved pages when kept as a new Space', async () => {
        const folderId = await insertFolder(tablet, { spaceId: workSpace.id });
        await insertTab(tablet, {
            spaceId: workSpace.id,
            state: 'pinned',
            savedUrl: 'https://saved.example/',
            folderId,
        });
        await syncInOrder(tablet, phone);
        await deleteWorkOnPhone();

        await tablet.dispatch(keepDeletedSpace(workSpace.id));
        await syncInOrder(tablet, phone);

        const { folders, tabs } = phone.getState().records;
        const savedPage = [...tabs.values()].find(({ savedUrl }) => savedUrl === 'https://saved.example/');
        const spaceId = findSpace(phone, 'Work').id;
        expect([savedPage, folders.get(savedPage.folderId)]).toMatchObject([{ spaceId }, { spaceId }]);
    });

    it('gets its local data back when an edit on a later day wins over the deletion', async () => {
        const offlineDevice = await turnOnSync(await startDevice(server));
        await deleteWorkOnPhone();
        jest.setSystemTime(Date.now() + millisecondsInDay);
        await offlineDevice.dispatch(updateSpace(workSpace.id, { name: 'Office' }));

        await syncInOrder(offlineDevice, tablet);

        expect(tablet.getState().sync.unconfirmedDeletions).toEqual([]);
        expect(await readLocalData(tablet, findSpace(tablet, 'Office'))).toEqual(SIGNED_IN_DATA);
    });
});

describe('a deleted Space that has a download', () => {
    beforeEach(async () => {
        const { pageId } = await openLoadedTab(tablet, 'https://example.com/');
        await downloadFile(tablet, pageId, 'ticket.pdf');
        await deleteWorkOnPhone();
    });

    it('makes its device ask', () => {
        expect(tablet.getState().sync.unconfirmedDeletions).toMatchObject([{ name: 'Work', downloadCount: 1 }]);
    });

    it('has the download when kept as a new Space', async () => {
        await tablet.dispatch(keepDeletedSpace(workSpace.id));

        expect(await listFileNames(tablet, { spaceId: workSpace.id, isPrivate: false })).toEqual(['ticket.pdf']);
    });
});

const savePage = () =>
    tablet.dispatch(saveLink('https://saved.example/', { spaceId: workSpace.id, folderId: null, title: 'Saved' }));

describe.each([
    ['the deletion', () => syncInOrder(phone, tablet, phone, tablet)],
    ['the saved page', () => syncInOrder(tablet, phone, tablet)],
])('a page saved offline in a Space that another device deletes, when %s syncs first', (_firstChange, syncDevices) => {
    async function deleteWorkAndSync() {
        jest.setSystemTime(Date.now() + 60_000);
        await phone.dispatch(deleteSpace(workSpace.id));
        await syncDevices();
    }

    it('makes its device ask, also after a restart', async () => {
        await savePage();

        await deleteWorkAndSync();

        expect((await restartTestApp(tablet)).getState().sync.unconfirmedDeletions).toMatchObject([
            { name: 'Work', loginCount: 0, unseenPageCount: 1 },
        ]);
    });

    it('makes its device ask if it was a Today tab on both', async () => {
        const tabId = await insertTab(tablet, { spaceId: workSpace.id });
        await syncInOrder(tablet, phone);
        await tablet.dispatch(pinTab(tabId));

        await deleteWorkAndSync();

        expect(tablet.getState().sync.unconfirmedDeletions).toMatchObject([{ unseenPageCount: 1 }]);
    });

    it('reaches the other device when the user keeps the Space', async () => {
        await savePage();
        await deleteWorkAndSync();

        await tablet.dispatch(keepDeletedSpace(workSpace.id));
        await syncInOrder(tablet, phone);

        expect(readOutline(phone, findSpace(phone, 'Work').id)).toEqual({ pinned: ['Saved'] });
    });

    it('returns with the Space when an edit on a later day wins over the deletion', async () => {
        const offlineDevice = await turnOnSync(await startDevice(server));
        await savePage();
        await deleteWorkAndSync();
        jest.setSystemTime(Date.now() + millisecondsInDay);
        await offlineDevice.dispatch(updateSpace(workSpace.id, { name: 'Office' }));

        await syncInOrder(offlineDevice, tablet, phone);

        expect(readOutline(phone, workSpace.id)).toEqual({ pinned: ['Saved'] });
    });
});

it.each([
    ['with the Space', async () => {}],
    ['before the Space', (tabId: string) => phone.dispatch(deleteTab(workSpace.id, tabId))],
])('does not ask about a saved page that the other device deleted %s', async (_description, editPage) => {
    const tabId = await insertTab(tablet, { spaceId: workSpace.id, state: 'pinned', savedUrl: 'https://example.com/' });
    await syncInOrder(tablet, phone);
    await editPage(tabId);
    jest.setSystemTime(Date.now() + 60_000);

    await deleteWorkOnPhone();

    expect(tablet.getState().sync.unconfirmedDeletions).toEqual([]);
});

it('keeps a login that is being saved when the deletion arrives', async () => {
    const resumeKeystoreWrites = pauseKeystoreWrites(tablet);
    const save = tablet.dispatch(addLogin(workSpace.id, ADA));
    await waitUntilIdle();

    const deletion = deleteWorkOnPhone();
    await waitUntilIdle();
    resumeKeystoreWrites();
    await Promise.all([save, deletion]);

    expect(await readCredentials(tablet, workSpace.id)).toEqual([ADA]);
});
