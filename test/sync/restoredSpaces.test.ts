import { millisecondsInWeek } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { countSpaceContents } from '../../src/store/backup/spaceDataOwners';
import { selectTabPage } from '../../src/store/pages/pageSelectors';
import { disableSync } from '../../src/sync/syncAccount';
import { buildIdToken, FakeSyncClient } from '../fakes/fakeSyncClient';
import { createBackupBytes, restoreBackupBytes } from '../fixtures/backup/backupFiles';
import { startFilledApp } from '../fixtures/backup/filledApp';
import { readUserData } from '../fixtures/backup/userData';
import { browseInTab } from '../fixtures/sidebar';
import {
    findSpace,
    insertTab,
    listSpaceNames,
    readTab,
    shareAccount,
    startDevice,
    startSyncedDevices,
    syncInOrder,
    turnOnSync,
    updateTab,
} from '../fixtures/syncDevices';
import { captureWarnings } from '../support/expectedWarnings';
import { lowerKeyDerivationCost } from '../support/fastKeyDerivation';
import { restartTestApp, startTestApp, type TestApp } from '../support/testApp';

let source: TestApp;
let workId: string;

beforeEach(async () => {
    lowerKeyDerivationCost();
    ({ app: source, workId } = await startFilledApp());
});

afterEach(() => jest.restoreAllMocks());

it('sends the restored records to another device as new ones', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await insertTab(phone, { state: 'archived', archivedAt: 1 });

    await restoreBackupBytes(phone, await createBackupBytes(phone));
    await syncInOrder(phone, tablet);

    const { tabs } = (await readUserData(tablet)).tables;
    expect(tabs.map(({ spaceId }) => spaceId).sort()).toEqual(['Personal', 'Personal (2)']);
});

it("adds no auto-archived tab to another device's Today list", async () => {
    const { phone, tablet } = await startSyncedDevices();
    const oldPhone = await startTestApp();
    const lastVisitedAt = Date.now() - millisecondsInWeek;
    await insertTab(oldPhone, { state: 'archived', archivedAt: Date.now(), isAutoArchived: true, lastVisitedAt });

    await restoreBackupBytes(phone, await createBackupBytes(oldPhone));
    await syncInOrder(phone, tablet);

    expect((await readUserData(tablet)).tables.tabs).toMatchObject([{ state: 'archived' }]);
});

it('keeps a restored Space whose original the account has deleted', async () => {
    const { server, tablet } = await startSyncedDevices();
    shareAccount(source, tablet);
    await turnOnSync(source);
    const workBytes = await createBackupBytes(source, [workId]);
    await source.dispatch(deleteSpace(workId));
    await syncInOrder(source);
    const newPhone = await startDevice(server);

    await restoreBackupBytes(newPhone, workBytes);
    await turnOnSync(newPhone);

    expect(listSpaceNames(newPhone)).toEqual(['Personal', 'Work']);
});

it("keeps the old phone's first Space when the new phone starts the account", async () => {
    const newPhone = await startDevice(new FakeSyncClient());
    await restoreBackupBytes(newPhone, await createBackupBytes(source));
    await turnOnSync(newPhone);
    shareAccount(source, newPhone);

    await turnOnSync(source);

    expect(source.getState().records.spaces.has(FIRST_SPACE_ID)).toBe(true);
});

it('keeps an empty first Space that other devices share', async () => {
    const { phone } = await startSyncedDevices();

    await restoreBackupBytes(phone, await createBackupBytes(source, [workId]));

    expect(listSpaceNames(phone)).toEqual(['Personal', 'Work']);
});

it("does not delete the account's first Space when sync is turned on afterwards", async () => {
    const { server, tablet } = await startSyncedDevices();
    const newPhone = await startDevice(server);
    await restoreBackupBytes(newPhone, await createBackupBytes(source, [workId]));

    await syncInOrder(await turnOnSync(newPhone), tablet);

    expect([newPhone, tablet].map(listSpaceNames)).toEqual([
        ['Personal', 'Work'],
        ['Personal', 'Work'],
    ]);
});

describe('a first sync with the account that has the originals', () => {
    const FILED_URL = 'https://work.example/filed';
    let server: FakeSyncClient;
    let newPhone: TestApp;

    function listSavedPages(device: TestApp, url: string) {
        return [...device.getState().records.tabs.values()].filter(({ savedUrl }) => savedUrl === url);
    }

    function renameFiledPage(device: TestApp, title: string) {
        return updateTab(device, listSavedPages(device, FILED_URL)[0].id, { title, hasCustomTitle: true });
    }

    async function restoreOnNewPhone() {
        await restoreBackupBytes(newPhone, await createBackupBytes(source));
    }

    beforeEach(async () => {
        server = new FakeSyncClient();
        newPhone = await startDevice(server);
        shareAccount(source, newPhone);
        await turnOnSync(source);
    });

    it('leaves the new phone with the same data as the old one', async () => {
        await restoreOnNewPhone();

        await syncInOrder(await turnOnSync(newPhone), source);

        expect(listSpaceNames(newPhone)).toEqual(['Personal', 'Work']);
        for (const name of ['Personal', 'Work']) {
            expect(await newPhone.dispatch(countSpaceContents(findSpace(newPhone, name).id))).toEqual(
                await source.dispatch(countSpaceContents(findSpace(source, name).id)),
            );
        }
    });

    it('adds no record to the account, and changes no payload', async () => {
        const readPayloads = () => new Map(server.listRecords().map(({ id, payload }) => [id, payload]));
        const expectedPayloads = readPayloads();
        await restoreOnNewPhone();

        await turnOnSync(newPhone);

        expect(readPayloads()).toEqual(expectedPayloads);
    });

    it('takes an edit that the account received after the backup', async () => {
        const bytes = await createBackupBytes(source);
        await renameFiledPage(source, 'Later');
        await syncInOrder(source);
        await restoreBackupBytes(newPhone, bytes);

        await turnOnSync(newPhone);

        expect(listSavedPages(newPhone, FILED_URL)).toMatchObject([{ title: 'Later' }]);
    });

    it('keeps an edit that only the backup has', async () => {
        await renameFiledPage(source, 'Unsynced');
        await source.dispatch(disableSync());
        await restoreOnNewPhone();

        await turnOnSync(newPhone);

        expect(listSavedPages(newPhone, FILED_URL)).toMatchObject([{ title: 'Unsynced' }]);
    });

    it('sends an edit that was made after the restore', async () => {
        await restoreOnNewPhone();
        await renameFiledPage(newPhone, 'New');

        await syncInOrder(await turnOnSync(newPhone), source);

        expect(listSavedPages(source, FILED_URL)).toMatchObject([{ title: 'New', spaceId: workId }]);
    });

    it("puts a page that was saved after the restore in the account's folder", async () => {
        await restoreOnNewPhone();
        const [{ spaceId, folderId }] = listSavedPages(newPhone, FILED_URL);
        await insertTab(newPhone, { spaceId, folderId, state: 'pinned', savedUrl: 'https://new.example/' });

        await syncInOrder(await turnOnSync(newPhone), source);

        expect(listSavedPages(source, 'https://new.example/')).toMatchObject([
            { folderId: listSavedPages(source, FILED_URL)[0].folderId },
        ]);
    });

    it('leaves an auto-archived tab in the Archive', async () => {
        const tabId = await insertTab(source, { lastVisitedAt: Date.now() - millisecondsInWeek });
        await syncInOrder(source);
        await updateTab(source, tabId, { state: 'archived', archivedAt: 5, isAutoArchived: true }, 'passive');
        await restoreOnNewPhone();

        await turnOnSync(newPhone);

        expect(await readTab(newPhone, tabId)).toMatchObject({ state: 'archived', archivedAt: 5 });
    });

    it('keeps the page on screen', async () => {
        await restoreOnNewPhone();
        const pageId = await browseInTab(newPhone, listSavedPages(newPhone, FILED_URL)[0].id, FILED_URL);

        await turnOnSync(newPhone);

        expect(selectTabPage(newPhone.getState(), listSavedPages(source, FILED_URL)[0].id)?.id).toBe(pageId);
    });

    it('finishes after a kill between the change of ids and the merge', async () => {
        captureWarnings();
        await restoreOnNewPhone();
        const unsubscribe = newPhone.store.subscribe(() => {
            if (findSpace(newPhone, 'Personal').syncId === FIRST_SPACE_ID) {
                unsubscribe();
                newPhone.services.faults.failAfterSteps(0);
            }
        });
        await turnOnSync(newPhone);
        expect(newPhone.services.faults.hasFailed()).toBe(true);

        newPhone = await restartTestApp(newPhone);

        expect([...newPhone.getState().records.tabs.keys()].sort()).toEqual(
            [...source.getState().records.tabs.keys()].sort(),
        );
    });

    it('keeps a second copy of a Space apart', async () => {
        await restoreOnNewPhone();
        await restoreBackupBytes(newPhone, await createBackupBytes(source, [workId]));

        await turnOnSync(newPhone);

        expect(listSpaceNames(newPhone)).toEqual(['Personal', 'Work', 'Work (2)']);
    });

    it("keeps a restored first Space apart from another account's", async () => {
        const otherServer = new FakeSyncClient();
        await insertTab(await turnOnSync(await startDevice(otherServer, buildIdToken('other-user'))));
        newPhone = await startDevice(otherServer, buildIdToken('other-user'));
        await restoreOnNewPhone();

        await turnOnSync(newPhone);

        expect(listSpaceNames(newPhone)).toEqual(['Personal', 'Personal', 'Work']);
    });
});
