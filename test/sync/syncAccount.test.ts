import { selectSyncStatus } from '../../src/store/syncStatus/syncSelectors';
import { disableSync } from '../../src/sync/syncAccount';
import { ID_TOKEN_SECRET_REF } from '../../src/sync/syncSession';
import { buildIdToken, FakeSyncClient } from '../fakes/fakeSyncClient';
import { startEncryptedApp } from '../fixtures/secrets';
import { insertTab, startDevice, startSyncedDevices, syncInOrder, turnOnSync } from '../fixtures/syncDevices';
import { captureWarnings } from '../support/expectedWarnings';
import { installFakeClock } from '../support/fakeClock';
import { readStoredText, restartTestApp, waitUntilIdle } from '../support/testApp';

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
    const idToken = buildIdToken();
    const device = await startDevice(new FakeSyncClient(), idToken);
    const writeSecret = jest.spyOn(device.services.secretStore, 'writeSecret');

    await turnOnSync(device);

    expect(writeSecret).toHaveBeenCalledWith(expect.any(String), idToken);
    expect(readStoredText(device) + JSON.stringify(device.getState())).not.toContain(idToken);
});

it('deletes the ID token when sync is turned off', async () => {
    const { phone } = await startSyncedDevices();

    await phone.dispatch(disableSync());

    expect(phone.disk.secrets.size).toBe(0);
});

describe('the registration of a device that turns sync off', () => {
    async function turnOffSync(failure: 'unreachable' | null) {
        const { server, phone } = await startSyncedDevices();
        const idToken = phone.disk.secrets.get(ID_TOKEN_SECRET_REF)!;
        server.failure = failure;
        await phone.dispatch(disableSync());
        await waitUntilIdle();
        server.failure = null;
        return { phone, pullPage: () => server.pull(idToken, { changeToken: null }) };
    }

    it('ends', async () => {
        const { pullPage } = await turnOffSync(null);

        await expect(pullPage()).rejects.toMatchObject({ kind: 'unauthorized' });
    });

    it('ends on Retry if the device was offline', async () => {
        const { phone, pullPage } = await turnOffSync('unreachable');

        await phone.getState().notice!.action!.onPress();

        await expect(pullPage()).rejects.toMatchObject({ kind: 'unauthorized' });
    });

    it('is replaced when sync is turned on again', async () => {
        const { phone } = await turnOffSync(null);

        await turnOnSync(phone);

        expect(selectSyncStatus(phone.getState())).toBe('idle');
    });
});

describe('the credential state at launch', () => {
    async function restartWithCredentialState(credentialState: 'authorized' | 'revoked' | 'unknown') {
        const { server, phone } = await startSyncedDevices();
        const tabId = await insertTab(phone);
        const { configureServices } = phone;
        phone.configureServices = services => {
            configureServices!(services);
            services.cloudAccount.getCredentialState = async userId =>
                userId === 'test-user' ? credentialState : 'unknown';
        };
        const device = await restartTestApp(phone);
        return { device, tabId, isTabSent: server.listRecords().some(({ id }) => id === tabId) };
    }

    it.each(['authorized', 'unknown'] as const)('lets the device sync when it is %s', async credentialState => {
        expect(await restartWithCredentialState(credentialState)).toMatchObject({ isTabSent: true });
    });

    it('turns sync off, sends no record and keeps the data when it is revoked', async () => {
        const { device, tabId, isTabSent } = await restartWithCredentialState('revoked');

        expect(device.getState().sync).toMatchObject({ isEnabled: false, errorKind: 'credentialRevoked' });
        expect(isTabSent).toBe(false);
        expect(device.getState().records.tabs.has(tabId)).toBe(true);
    });
});

describe('with the encrypted secret store', () => {
    async function startEncryptedDevice() {
        captureWarnings();
        const syncClient = new FakeSyncClient();
        const screenLock = { isLocked: false };
        const device = await startEncryptedApp(undefined, (keystore, services) => {
            const { readSecret } = keystore;
            keystore.readSecret = secretRef =>
                screenLock.isLocked ? Promise.reject(new Error('errSecInteractionNotAllowed')) : readSecret(secretRef);
            services.syncClient = syncClient;
            services.cloudAccount.requestIdToken = async () => ({
                status: 'issued',
                idToken: buildIdToken(),
                userId: '',
            });
        });
        return { device: await turnOnSync(device), screenLock };
    }

    it('does not ask to reconnect after a launch while the device is locked', async () => {
        const { device, screenLock } = await startEncryptedDevice();
        screenLock.isLocked = true;

        const lockedDevice = await restartTestApp(device);

        expect(lockedDevice.getState().sync).toMatchObject({ isEnabled: true, errorKind: 'tokenUnreadable' });
    });

    it('syncs once the device is unlocked', async () => {
        const { device, screenLock } = await startEncryptedDevice();
        screenLock.isLocked = true;
        const restartedDevice = await restartTestApp(device);

        screenLock.isLocked = false;
        restartedDevice.services.appLifecycle.changeState('active');
        await waitUntilIdle();

        expect(selectSyncStatus(restartedDevice.getState())).toBe('idle');
    });

    it("asks to reconnect when a restored backup has the token's ciphertext without its key", async () => {
        const { device } = await startEncryptedDevice();
        device.disk.secrets.clear();

        expect((await restartTestApp(device)).getState().sync.errorKind).toBe('unauthorized');
    });
});

it("reconnects when Google's issuer has its other spelling", async () => {
    const device = await turnOnSync(
        await startDevice(new FakeSyncClient(), buildIdToken('ada', 'accounts.google.com')),
    );
    const idToken = buildIdToken('ada', 'https://accounts.google.com');
    device.services.cloudAccount.requestIdToken = async () => ({ status: 'issued', idToken, userId: '' });

    await turnOnSync(device);

    expect(selectSyncStatus(device.getState())).toBe('idle');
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
