import { selectSyncStatus } from '../../src/store/syncStatus/syncSelectors';
import { disableSync } from '../../src/sync/syncAccount';
import { buildIdToken, FakeSyncClient } from '../fakes/fakeSyncClient';
import { insertTab, startDevice, startSyncedDevices, syncInOrder, turnOnSync } from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import { readStoredText, restartTestApp } from '../support/testApp';

installFakeClock();

function switchCloudAccount(device, subject) {
    device.services.cloudAccount.requestIdToken = async () => ({ status: 'issued', idToken: buildIdToken(subject) });
}

it.each([
    ['noAccount', 'noCloudAccount'],
    ['cancelled', 'off'],
])('stays off when the sign-in result is %s', async (status, expectedStatus) => {
    const server = new FakeSyncClient();
    const device = await startDevice(server);
    device.services.cloudAccount.requestIdToken = async () => ({ status });

    await turnOnSync(device);

    expect(selectSyncStatus(device.getState())).toBe(expectedStatus);
    expect(server.requests).toEqual([]);
});

it('keeps the ID token in the secret store only', async () => {
    const device = await startDevice(new FakeSyncClient());
    const writeSecret = jest.spyOn(device.services.secretStore, 'writeSecret');

    await turnOnSync(device);

    expect(writeSecret).toHaveBeenCalledWith(expect.any(String), buildIdToken());
    expect(readStoredText(device) + JSON.stringify(device.getState())).not.toContain(buildIdToken());
});

it('deletes the ID token when sync is turned off', async () => {
    const { phone } = await startSyncedDevices();

    await phone.dispatch(disableSync());

    expect(phone.disk.secrets.size).toBe(0);
});

it('sends no further request when sync is turned off during a pull', async () => {
    const { server, phone } = await startSyncedDevices();
    await insertTab(phone);
    const push = jest.spyOn(server, 'push');
    jest.spyOn(server, 'pull').mockImplementationOnce(async (idToken, request) => {
        await phone.dispatch(disableSync());
        return server.pull(idToken, request);
    });

    await syncInOrder(phone);

    expect(push).not.toHaveBeenCalled();
});

it('asks to reconnect when a restored backup has no ID token', async () => {
    const { phone } = await startSyncedDevices();
    phone.disk.secrets.clear();

    const restoredPhone = await restartTestApp(phone);

    expect(restoredPhone.getState().sync.errorKind).toBe('unauthorized');
});

describe('with a different cloud account', () => {
    it('turns sync off and uploads nothing', async () => {
        const { server, phone } = await startSyncedDevices();
        switchCloudAccount(phone, 'other');

        await turnOnSync(phone);

        expect(phone.getState().sync).toMatchObject({ isEnabled: false, errorKind: 'accountChanged' });
        expect(server.listRecords('other')).toEqual([]);
    });

    it('uploads already synced records once the user turns sync on again', async () => {
        const { server, phone } = await startSyncedDevices();
        const tabId = await insertTab(phone);
        await syncInOrder(phone);
        switchCloudAccount(phone, 'other');
        await turnOnSync(phone);

        await turnOnSync(phone);

        expect(server.listRecords('other').map(({ id }) => id)).toContain(tabId);
    });
});
