import { SyncRequestError } from '../../src/utils/sync/syncRequestError';
import type { FakeSyncClient } from '../fakes/fakeSyncClient';
import { insertTab, readTab, startSyncedDevices, syncInOrder, updateTab } from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import { restartTestApp, type TestApp } from '../support/testApp';

let server: FakeSyncClient, phone: TestApp, tablet: TestApp;

installFakeClock();
beforeEach(async () => {
    ({ server, phone, tablet } = await startSyncedDevices());
});

async function pushWithoutResponse({ isStored }: { isStored: boolean }) {
    jest.spyOn(server, 'push').mockImplementationOnce(async (idToken, request) => {
        if (isStored) {
            await server.push(idToken, request);
        }
        throw new SyncRequestError('timeout', 'Simulated timeout');
    });
    await syncInOrder(phone);
}

async function insertSyncedTab() {
    const tabId = await insertTab(phone, { order: 0 });
    await syncInOrder(phone, tablet);
    return tabId;
}

async function renameLater(tabId: string) {
    jest.setSystemTime(Date.now() + 60_000);
    await updateTab(phone, tabId, { title: 'Renamed', hasCustomTitle: true });
}

it('keeps the undo of an edit that was stored, also after a restart', async () => {
    const tabId = await insertSyncedTab();
    await updateTab(phone, tabId, { order: 1 });
    await pushWithoutResponse({ isStored: true });
    await updateTab(phone, tabId, { order: 0 });

    await syncInOrder(await restartTestApp(phone), tablet);

    expect(await readTab(tablet, tabId)).toMatchObject({ order: 0 });
});

it('merges the edits that two devices make to a new record that was stored', async () => {
    const tabId = await insertTab(phone);
    await pushWithoutResponse({ isStored: true });
    await syncInOrder(tablet);
    await updateTab(tablet, tabId, { order: 2 });
    await renameLater(tabId);

    await syncInOrder(tablet, phone, tablet);

    expect(await readTab(tablet, tabId)).toMatchObject({ order: 2, title: 'Renamed' });
});

it("keeps another device's undo of an edit that was stored", async () => {
    const tabId = await insertSyncedTab();
    await updateTab(phone, tabId, { order: 1 });
    await pushWithoutResponse({ isStored: true });
    await syncInOrder(tablet);
    await updateTab(tablet, tabId, { order: 0 });
    await renameLater(tabId);

    await syncInOrder(tablet, phone, tablet);

    expect(await readTab(tablet, tabId)).toMatchObject({ order: 0, title: 'Renamed' });
});

it('keeps an edit that was not stored', async () => {
    const tabId = await insertSyncedTab();
    await updateTab(phone, tabId, { order: 1 });
    await pushWithoutResponse({ isStored: false });
    await updateTab(tablet, tabId, { url: 'https://example.com/next' });
    await renameLater(tabId);

    await syncInOrder(tablet, phone, tablet);

    expect(await readTab(tablet, tabId)).toMatchObject({ order: 1, title: 'Renamed', url: 'https://example.com/next' });
});

it("drops the sent URL with a tab's deletion", async () => {
    const tabId = await insertTab(phone, { url: 'https://sent.example/' });
    const readRowText = async () => JSON.stringify(await phone.database.selectFrom('tabs').selectAll().execute());
    await pushWithoutResponse({ isStored: true });
    await updateTab(phone, tabId, { url: 'https://next.example/' });
    expect(await readRowText()).toContain('sent.example');

    await updateTab(phone, tabId, { deleted: true });

    expect(await readRowText()).not.toContain('sent.example');
});
