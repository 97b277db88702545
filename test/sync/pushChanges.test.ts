import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { commitChanges } from '../../src/store/records/commitChanges';
import { createTodayTab } from '../../src/utils/records/tabs';
import { SyncRequestError } from '../../src/utils/sync/syncRequestError';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { openLoadedTab } from '../fixtures/browsing';
import {
    findSpace,
    insertTab,
    readTab,
    startDevice,
    startSyncedDevices,
    syncInOrder,
    turnOnSync,
    updateTab,
} from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import { restartTestApp } from '../support/testApp';

const SAVED_PAGE = { state: 'pinned', savedUrl: 'https://example.com/' };

installFakeClock();

const findServerRecord = (server, recordId) => server.listRecords().find(({ id }) => id === recordId);

it('sends neither a private tab nor a dataStoreId', async () => {
    const { server, phone } = await startSyncedDevices();
    await openLoadedTab(phone, 'https://public.example/');
    await openLoadedTab(phone, 'https://private.example/', '', { isPrivate: true });

    await syncInOrder(phone);

    const sentText = JSON.stringify(server.requests);
    expect(sentText).toContain('public.example');
    expect(sentText).not.toContain('private.example');
    expect(sentText).not.toContain(findSpace(phone, 'Personal').dataStoreId);
});

it('sends only the allowed fields of a saved page, with savedUrl as its URL', async () => {
    const { server, phone } = await startSyncedDevices();
    const tabId = await insertTab(phone, { ...SAVED_PAGE, url: 'https://example.com/inbox/42', zoom: 150 });

    await syncInOrder(phone);

    expect(JSON.parse(findServerRecord(server, tabId).payload)).toEqual({
        spaceId: FIRST_SPACE_ID,
        url: SAVED_PAGE.savedUrl,
        title: '',
        hasCustomTitle: false,
        filedAt: Date.now(),
        state: 'pinned',
        folderId: null,
        splitGroupId: null,
        splitIndex: null,
        order: 0,
        archivedAt: null,
    });
});

it('does not send the auto-archive of a tab that is still queued', async () => {
    const { phone, tablet } = await startSyncedDevices();
    const tabId = await insertTab(phone);
    await updateTab(phone, tabId, { state: 'archived', archivedAt: Date.now(), isAutoArchived: true }, 'passive');

    await syncInOrder(phone, tablet);

    expect(await readTab(tablet, tabId)).toMatchObject({ state: 'today' });
});

it('does not send the deletion of an auto-archived tab that is still queued', async () => {
    const { phone, tablet } = await startSyncedDevices();
    const tabId = await insertTab(tablet);
    await syncInOrder(tablet, phone);
    await updateTab(phone, tabId, { order: 1 });
    await updateTab(phone, tabId, { state: 'archived', isAutoArchived: true, deleted: true }, 'passive');

    await syncInOrder(phone, tablet);

    expect(await readTab(tablet, tabId)).toMatchObject({ deleted: false });
});

it('sends no push when nothing is queued', async () => {
    const { server, phone, tablet } = await startSyncedDevices();
    await insertTab(phone);
    await syncInOrder(phone);
    const push = jest.spyOn(server, 'push');

    await syncInOrder(phone, tablet);

    expect(push).not.toHaveBeenCalled();
});

it('keeps an edit made during a push queued', async () => {
    const { server, phone, tablet } = await startSyncedDevices();
    const tabId = await insertTab(phone);
    jest.spyOn(server, 'push').mockImplementationOnce(async (idToken, request) => {
        await updateTab(phone, tabId, { title: 'Edited during push' });
        return server.push(idToken, request);
    });

    await syncInOrder(phone, phone, tablet);

    expect(await readTab(tablet, tabId)).toMatchObject({ title: 'Edited during push' });
});

it('keeps an edit queued across a failed push and a restart', async () => {
    const { server, phone } = await startSyncedDevices();
    const tabId = await insertTab(phone);
    jest.spyOn(server, 'push').mockRejectedValueOnce(new SyncRequestError('timeout', 'Simulated timeout'));
    await syncInOrder(phone);

    await restartTestApp(phone);

    expect(findServerRecord(server, tabId)).toBeDefined();
});

it('applies the version that supersedes a pushed one', async () => {
    const { server, phone } = await startSyncedDevices();
    const tabId = await insertTab(phone);
    jest.spyOn(server, 'push').mockImplementationOnce((idToken, request) => {
        server.writeRecords([{ ...request.records[0], deleted: true }]);
        return server.push(idToken, request);
    });

    await syncInOrder(phone);

    expect(await readTab(phone, tabId)).toMatchObject({ deleted: true, url: '' });
});

it('merges an edit that another device pushed between its pull and its push', async () => {
    const { server, phone, tablet } = await startSyncedDevices();
    const tabId = await insertTab(phone);
    await syncInOrder(phone, tablet);
    await updateTab(tablet, tabId, { title: 'Mine', hasCustomTitle: true });
    jest.setSystemTime(Date.now() + 1000);
    await updateTab(phone, tabId, { order: 7 });
    jest.spyOn(server, 'push').mockImplementationOnce(async (idToken, request) => {
        await syncInOrder(tablet);
        return server.push(idToken, request);
    });

    await syncInOrder(phone);

    expect(JSON.parse(findServerRecord(server, tabId).payload)).toMatchObject({ title: 'Mine', order: 7 });
});

it("drops the last synced URL with a tab's deletion", async () => {
    const { phone } = await startSyncedDevices();
    const tabId = await insertTab(phone, { url: 'https://synced.example/' });
    const readRowText = async () => JSON.stringify(await phone.database.selectFrom('tabs').selectAll().execute());
    await syncInOrder(phone);
    await updateTab(phone, tabId, { url: 'https://next.example/' });
    expect(await readRowText()).toContain('synced.example');

    await updateTab(phone, tabId, { deleted: true });

    expect(await readRowText()).not.toContain('synced.example');
});

it('stamps an edit with server time on a device whose clock is slow', async () => {
    const server = new FakeSyncClient();
    server.getServerTime = () => Date.now() + millisecondsInDay;
    const device = await turnOnSync(await startDevice(server));

    const tabId = await insertTab(device);

    expect(await readTab(device, tabId)).toMatchObject({ updatedAt: server.getServerTime() });
});

it('restamps an edit that a fast clock stamped before the first sync', async () => {
    const server = new FakeSyncClient();
    server.getServerTime = () => Date.now() - millisecondsInDay;
    const device = await startDevice(server);
    const tabId = await insertTab(device);

    await turnOnSync(device);

    expect(findServerRecord(server, tabId)).toMatchObject({ updatedAt: server.getServerTime() });
});

it('reports an oversized record and pushes the others', async () => {
    const { server, phone } = await startSyncedDevices();
    await insertTab(phone, { url: `https://example.com/${'x'.repeat(2_000_000)}` });
    const tabId = await insertTab(phone);

    await syncInOrder(phone);

    expect(phone.getState().sync.errorKind).toBe('rejectedRecords');
    expect(findServerRecord(server, tabId)).toBeDefined();
});

it('keeps a record queued while the account is at its record limit', async () => {
    const { server, phone } = await startSyncedDevices();
    server.maxRecordCount = 0;
    const tabId = await insertTab(phone);
    await syncInOrder(phone);
    expect(phone.getState().sync.errorKind).toBe('recordLimit');

    server.maxRecordCount = Infinity;
    await syncInOrder(phone);

    expect(findServerRecord(server, tabId)).toBeDefined();
});

describe('with 1,200 new records at the record limit', () => {
    async function startAtLimit() {
        const { server, phone } = await startSyncedDevices();
        const storedTabId = await insertTab(phone);
        await syncInOrder(phone);
        server.maxRecordCount = server.listRecords().length;
        const tabs = Array.from({ length: 1200 }, (_, order) =>
            createTodayTab(FIRST_SPACE_ID, SAVED_PAGE.savedUrl, order, Date.now()),
        );
        await phone.dispatch(commitChanges(() => ({ tabs })));

        async function countRecordsSentBySync() {
            server.requests.length = 0;
            await syncInOrder(phone);
            return server.requests.flatMap(request => ('records' in request ? request.records : [])).length;
        }
        return { server, phone, storedTabId, countRecordsSentBySync };
    }

    it('sends one page of them, and then one record per sync', async () => {
        const { countRecordsSentBySync } = await startAtLimit();

        expect([
            await countRecordsSentBySync(),
            await countRecordsSentBySync(),
            await countRecordsSentBySync(),
        ]).toEqual([500, 1, 1]);
    });

    it('still sends an edit of a stored record', async () => {
        const { server, phone, storedTabId } = await startAtLimit();
        await syncInOrder(phone);
        await updateTab(phone, storedTabId, { title: 'Edited' });

        await syncInOrder(phone);

        expect(findServerRecord(server, storedTabId).payload).toContain('Edited');
    });

    it('sends all of them in the first sync after there is room', async () => {
        const { server, phone, countRecordsSentBySync } = await startAtLimit();
        await syncInOrder(phone);

        server.maxRecordCount = Infinity;

        expect(await countRecordsSentBySync()).toBe(1200);
        expect(phone.getState().sync.errorKind).toBeNull();
    });
});

it('uploads every record again after the server is restored', async () => {
    const { server, phone } = await startSyncedDevices();
    await insertTab(phone);
    await syncInOrder(phone);
    const expectedRecords = server.listRecords();
    server.restoreEmptyBackup();

    await syncInOrder(phone);

    expect(new Set(server.listRecords())).toEqual(new Set(expectedRecords));
});
