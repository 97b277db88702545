import { millisecondsInWeek } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { countSpaceContents } from '../../src/store/backup/spaceDataOwners';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { createBackupBytes, restoreBackupBytes } from '../fixtures/backup/backupFiles';
import { startFilledApp } from '../fixtures/backup/filledApp';
import { readUserData } from '../fixtures/backup/userData';
import {
    insertTab,
    listSpaceNames,
    shareAccount,
    startDevice,
    startSyncedDevices,
    syncInOrder,
    turnOnSync,
} from '../fixtures/syncDevices';
import { lowerKeyDerivationCost } from '../support/fastKeyDerivation';
import { startTestApp, type TestApp } from '../support/testApp';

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

it('leaves the original on the server unchanged when sync is turned on afterwards', async () => {
    const { server, tablet } = await startSyncedDevices();
    shareAccount(source, tablet);
    await turnOnSync(source);
    const counts = await source.dispatch(countSpaceContents(workId));
    const newPhone = await startDevice(server);
    await restoreBackupBytes(newPhone, await createBackupBytes(source, [workId]));

    await syncInOrder(await turnOnSync(newPhone), source);

    expect(listSpaceNames(source)).toEqual(['Personal', 'Work', 'Work']);
    expect(await source.dispatch(countSpaceContents(workId))).toEqual(counts);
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
