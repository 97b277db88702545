import { createSqliteConnection } from '../../dev/sqliteConnection';
import { buildIdToken, FakeSyncClient } from '../fakes/fakeSyncClient';
import { createRelease1Disk } from '../fixtures/release1/release1';
import { syncInOrder, turnOnSync } from '../fixtures/syncDevices';
import { startTestApp } from '../support/testApp';

it('notices a revoked credential of a sign-in that release 1 stored', async () => {
    const device = await startTestApp({
        disk: createRelease1Disk(),
        configureServices(services) {
            services.syncClient = new FakeSyncClient();
            services.cloudAccount.getCredentialState = async userId => (userId === 'ada' ? 'revoked' : 'unknown');
        },
    });

    await syncInOrder(device);

    expect(device.getState().sync).toMatchObject({ isEnabled: false, errorKind: 'credentialRevoked' });
});

it("reconnects to an account that release 1 stored under the short spelling of Google's issuer", async () => {
    const disk = createRelease1Disk();
    const sqlite = createSqliteConnection(disk.databasePath);
    await sqlite.executeSql('update syncState set accountKey = ?', [JSON.stringify(['accounts.google.com', 'ada'])]);
    sqlite.close();
    const idToken = buildIdToken('ada', 'accounts.google.com');
    const device = await startTestApp({
        disk,
        configureServices(services) {
            services.syncClient = new FakeSyncClient();
            services.cloudAccount.requestIdToken = async () => ({ status: 'issued', idToken, userId: '' });
        },
    });

    await syncInOrder(await turnOnSync(device));

    expect(device.getState().sync).toMatchObject({ isEnabled: true, errorKind: null });
});
