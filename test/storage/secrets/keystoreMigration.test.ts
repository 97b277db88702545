import { mkdirSync, rmSync } from 'node:fs';
import { createFakeDisk } from '../../fakes/fakePersistence';
import device from '../../fixtures/release1/device.json';
import { createRelease1Disk } from '../../fixtures/release1/release1';
import { installRelease1Clock } from '../../fixtures/release1/release1Clock';
import { getSecretDatabasePath, startEncryptedApp } from '../../fixtures/secrets';
import { captureWarnings } from '../../support/expectedWarnings';
import { restartTestApp, waitUntilIdle } from '../../support/testApp';
import { runTestCleanups } from '../../support/testCleanups';
import { KEY_REF, rejectRead, startWithAda } from './secretStoreSetup';

/** Dave's Space is being deleted, which the first launch finishes. */
const RELEASE_1_ITEMS = Object.entries(device.secrets).filter(([, secret]) => secret !== 'dave-password');

function createReinstalledDisk() {
    return { ...createFakeDisk(), secrets: new Map(RELEASE_1_ITEMS) };
}

/** Kills the app at each storage operation after the listing of the keystore, and verifies the next launch. */
async function interruptMigrationAtEveryStep(createDisk, verifyApp) {
    captureWarnings();
    for (let stepCount = 0, wasInterrupted = true; wasInterrupted; stepCount++) {
        const killedApp = await startEncryptedApp(createDisk(), (keystore, { faults }) => {
            const { listSecretRefs } = keystore;
            keystore.listSecretRefs = () => {
                faults.failAfterSteps(stepCount);
                return listSecretRefs();
            };
        });
        wasInterrupted = killedApp.services.faults.hasFailed();
        killedApp.killApp();
        await verifyApp(await startEncryptedApp(killedApp.disk));
        await runTestCleanups();
    }
}

function readRelease1Items({ services }) {
    return Promise.all(RELEASE_1_ITEMS.map(async ([ref]) => [ref, await services.secretStore.readSecret(ref)]));
}

describe('the keystore items of release 1', () => {
    installRelease1Clock();

    it('become ciphertexts, the sync token included', async () => {
        const app = await startEncryptedApp(createRelease1Disk());

        expect([...app.disk.secrets.keys()]).toEqual([KEY_REF]);
        expect(await readRelease1Items(app)).toEqual(RELEASE_1_ITEMS);
    });

    it('are all migrated after the migration is killed at any storage operation', () =>
        interruptMigrationAtEveryStep(createRelease1Disk, async app => {
            expect(await readRelease1Items(app)).toEqual(RELEASE_1_ITEMS);
            expect(await app.services.secretStoreMaintenance.listSecretRefs()).toHaveLength(RELEASE_1_ITEMS.length);
            expect([...app.disk.secrets.keys()].filter(ref => ref in device.secrets)).toEqual([]);
        }));

    it('stay readable if the cipher is faulty', async () => {
        captureWarnings();

        const app = await startEncryptedApp(createRelease1Disk(), (_keystore, services) => {
            services.cryptography = { ...services.cryptography, decryptBytes: async () => new Uint8Array(0) };
        });

        expect(await readRelease1Items(app)).toEqual(RELEASE_1_ITEMS);
    });

    it('stay readable while the key cannot be created', async () => {
        captureWarnings();

        const app = await startEncryptedApp(createRelease1Disk(), keystore => {
            keystore.writeSecret = () => Promise.reject(new Error('Keystore is full'));
        });

        expect(await readRelease1Items(app)).toEqual(RELEASE_1_ITEMS);
    });

    it('survive a read error, and migrate at the next launch', async () => {
        captureWarnings();
        const firstApp = await startEncryptedApp(createRelease1Disk(), keystore => (keystore.readSecret = rejectRead));
        firstApp.killApp();

        const app = await startEncryptedApp(firstApp.disk);

        expect([...app.disk.secrets.keys()]).toEqual([KEY_REF]);
        expect(await readRelease1Items(app)).toEqual(RELEASE_1_ITEMS);
    });

    it.each([
        ['deletion', secretStore => secretStore.deleteSecret('sync-id-token'), null],
        ['write', secretStore => secretStore.writeSecret('sync-id-token', 'newer'), 'newer'],
    ])('do not undo a %s that happens during their migration', async (_change, changeSecret, expectedSecret) => {
        let resumeRead;
        const { services } = await startEncryptedApp(createRelease1Disk(), keystore => {
            const { readSecret } = keystore;
            const pause = new Promise(resolve => (resumeRead = resolve));
            keystore.readSecret = async ref => {
                const secret = await readSecret(ref);
                return ref === 'sync-id-token' ? pause.then(() => secret) : secret;
            };
        });

        const change = changeSecret(services.secretStore);
        await waitUntilIdle();
        resumeRead();
        await Promise.all([change, waitUntilIdle()]);

        expect(await services.secretStore.readSecret('sync-id-token')).toBe(expectedSecret);
    });

    it('are kept when the database has been lost, which is not a reinstall', async () => {
        captureWarnings();
        const disk = createRelease1Disk();
        rmSync(disk.databasePath);

        const app = await restartTestApp(await startEncryptedApp(disk));

        expect(await readRelease1Items(app)).toEqual(RELEASE_1_ITEMS);
    });
});

describe('a reinstall, which keeps only the keystore', () => {
    it('deletes the earlier key', async () => {
        const { app } = await startWithAda();

        const { disk } = await startEncryptedApp({ ...createFakeDisk(), secrets: new Map(app.disk.secrets) });

        expect([...disk.secrets.keys()]).toEqual([]);
    });

    it("deletes release 1's items after their deletion is killed at any storage operation", () =>
        interruptMigrationAtEveryStep(createReinstalledDisk, async ({ disk }) => {
            expect([...disk.secrets.keys()]).toEqual([]);
        }));

    it("deletes release 1's items after a first launch that failed to record the reinstall", async () => {
        captureWarnings();
        const disk = createReinstalledDisk();
        mkdirSync(getSecretDatabasePath(disk));
        (await startEncryptedApp(disk)).killApp();
        rmSync(getSecretDatabasePath(disk), { recursive: true });

        await startEncryptedApp(disk);

        expect([...disk.secrets.keys()]).toEqual([]);
    });
});
