import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { importLogins } from '../../../src/store/logins/importThunks';
import { addLogin, deleteLogins } from '../../../src/store/logins/manageThunks';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import {
    addPasswordKey,
    deleteOrphanedSecrets,
    readPasswordKeyStatus,
} from '../../../src/store/logins/secretMaintenance';
import { selectCurrentSpaceId } from '../../../src/store/spaces/spaceSelectors';
import { selectSafeEntries } from '../../../src/utils/logins/importEntries';
import { createFakeDisk } from '../../fakes/fakePersistence';
import { previewEntries } from '../../fixtures/loginImport';
import { ADA, BOB, readLoginRows } from '../../fixtures/logins';
import device from '../../fixtures/release1/device.json';
import { createRelease1Disk } from '../../fixtures/release1/release1';
import { installRelease1Clock } from '../../fixtures/release1/release1Clock';
import { getSecretDatabasePath, readLoginSecrets, startEncryptedApp, TOTP_KEY, TOTP_URI } from '../../fixtures/secrets';
import { captureWarnings } from '../../support/expectedWarnings';
import { readStoredText, restartTestApp, waitUntilIdle } from '../../support/testApp';
import { runTestCleanups } from '../../support/testCleanups';

const KEY_REF = expect.stringMatching(/^encryption-key-/);

/** Dave's Space is being deleted, which the first launch finishes. */
const RELEASE_1_ITEMS = Object.entries(device.secrets).filter(([, secret]) => secret !== 'dave-password');

const rejectRead = () => Promise.reject(new Error('Keystore is busy'));

async function startWithAda() {
    const app = await startEncryptedApp();
    const spaceId = selectCurrentSpaceId(app.getState());
    await app.dispatch(addLogin(spaceId, { ...ADA, note: 'ada-note', totpUri: TOTP_URI }));
    await app.dispatch(unlockPasswords(spaceId));
    return { app, spaceId };
}

/** Restarts the app of `startWithAda` unlocked, so that the key is no longer in memory. */
async function restartWithAda() {
    const { app: firstApp, spaceId } = await startWithAda();
    firstApp.killApp();
    let keystore;
    const app = await startEncryptedApp(firstApp.disk, deviceKeystore => (keystore = deviceKeystore));
    await app.dispatch(unlockPasswords(spaceId));
    return { app, spaceId, keystore };
}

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

async function readPasswords(app, spaceId) {
    return (await readLoginSecrets(app, spaceId)).map(secrets => secrets.password);
}

function readRelease1Items({ services }) {
    return Promise.all(RELEASE_1_ITEMS.map(async ([ref]) => [ref, await services.secretStore.readSecret(ref)]));
}

function readSecretFiles({ disk }) {
    const filePaths = [getSecretDatabasePath(disk), `${getSecretDatabasePath(disk)}-wal`].filter(existsSync);
    return filePaths.map(filePath => readFileSync(filePath, 'utf8')).join();
}

function querySecretDatabase({ disk }, sql) {
    const database = new Database(getSecretDatabasePath(disk));
    const values = database.prepare(sql).pluck().all();
    database.close();
    return values;
}

describe('the encrypted secret store', () => {
    it('keeps one key in the keystore, however many secrets there are', async () => {
        const { app, spaceId } = await restartWithAda();

        await app.dispatch(addLogin(spaceId, BOB));

        expect([...app.disk.secrets.keys()]).toEqual([KEY_REF]);
    });

    it('creates one key for concurrent first writes', async () => {
        const { services, disk } = await startEncryptedApp();

        await Promise.all(['a', 'b', 'c'].map(ref => services.secretStore.writeSecret(ref, 'secret')));

        expect([...disk.secrets.keys()]).toEqual([KEY_REF]);
    });

    it('reads every secret after a restart with one keystore read', async () => {
        const { app, spaceId, keystore } = await restartWithAda();
        const readSecret = jest.spyOn(keystore, 'readSecret');

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([
            { password: ADA.password, note: 'ada-note', totpUri: TOTP_URI },
        ]);
        expect(readSecret).toHaveBeenCalledTimes(1);
    });

    it.each(['\uFEFFleading BOM', 'nul \0 and 🔑', ' '])('keeps %j unchanged', async secret => {
        const { secretStore } = (await startEncryptedApp()).services;

        await secretStore.writeSecret('ref', secret);

        expect(await secretStore.readSecret('ref')).toBe(secret);
    });

    it('writes no secret or key to a file in plain text', async () => {
        const { app } = await startWithAda();

        const storedText = readStoredText(app) + readSecretFiles(app);

        const secrets = [ADA.password, 'ada-note', TOTP_KEY, ...app.disk.secrets.values()];
        expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);
    });

    it("removes a deleted login's ciphertexts from the file", async () => {
        const { app, spaceId } = await startWithAda();
        const ciphertexts = querySecretDatabase(app, 'select ciphertext from secrets');
        const listStoredCiphertexts = () => ciphertexts.filter(text => readSecretFiles(app).includes(text));
        expect(listStoredCiphertexts()).toHaveLength(3);

        await app.dispatch(deleteLogins(spaceId, [(await readLoginRows(app, spaceId))[0].id]));

        expect(listStoredCiphertexts()).toEqual([]);
    });

    it('rejects a ciphertext that is stored under another secretRef', async () => {
        const app = await startEncryptedApp();
        await app.services.secretStore.writeSecret('first', 'secret');

        querySecretDatabase(app, "update secrets set secretRef = 'second' returning secretRef");

        await expect(app.services.secretStore.readSecret('second')).rejects.toThrow('authenticate');
    });

    it('encrypts nothing under a key that the keystore did not keep', async () => {
        const app = await startEncryptedApp(createFakeDisk(), keystore => (keystore.writeSecret = async () => {}));

        await expect(app.services.secretStore.writeSecret('ref', 'secret')).rejects.toThrow('did not store');
    });

    it("deletes on request the secrets of lost rows, but not a login's or the sync token", async () => {
        const { app, spaceId } = await startWithAda();
        await app.services.secretStore.writeSecret('sync-id-token', 'token');
        const expectedRefs = await app.services.secretStoreMaintenance.listSecretRefs();
        await app.dispatch(addLogin(spaceId, BOB));
        await app.database.deleteFrom('logins').where('username', '=', 'bob').execute();
        await app.database.deleteFrom('unreferencedSecrets').execute();

        await app.dispatch(deleteOrphanedSecrets());

        expect(await app.services.secretStoreMaintenance.listSecretRefs()).toEqual(expectedRefs);
    });
});

describe('when reading the key fails', () => {
    beforeEach(() => {
        captureWarnings();
    });

    it('refuses a write, and leaves the keystore as it is', async () => {
        const { app, spaceId, keystore } = await restartWithAda();
        const expectedItems = [...app.disk.secrets];
        keystore.readSecret = rejectRead;

        await expect(app.dispatch(addLogin(spaceId, BOB))).rejects.toThrow('Keystore is busy');

        expect([...app.disk.secrets]).toEqual(expectedItems);
    });

    it('reads the password once the error has passed', async () => {
        const { app, spaceId, keystore } = await restartWithAda();
        jest.spyOn(keystore, 'readSecret').mockImplementationOnce(rejectRead);

        expect(await readPasswords(app, spaceId)).toEqual([null]);
        expect(await readPasswords(app, spaceId)).toEqual([ADA.password]);
    });

    it('reports that nothing can be saved', async () => {
        const { app, spaceId, keystore } = await restartWithAda();
        keystore.readSecret = rejectRead;

        expect(await app.dispatch(readPasswordKeyStatus(spaceId))).toEqual({ canSave: false, unreadableCount: 1 });
    });

    it('keeps the old key readable after the user adds a new one', async () => {
        const { app, spaceId } = await restartWithAda();

        await app.dispatch(addPasswordKey(spaceId));
        await app.dispatch(addLogin(spaceId, BOB));

        expect(await readPasswords(await restartTestApp(app), spaceId)).toEqual([ADA.password, BOB.password]);
    });
});

describe('when the database of ciphertexts is damaged', () => {
    it('saves again after the user adds a key, and keeps the damaged file', async () => {
        captureWarnings();
        const disk = createRelease1Disk();
        writeFileSync(getSecretDatabasePath(disk), 'not a database');
        const app = await startEncryptedApp(disk);

        await app.services.secretStoreMaintenance.addKey();
        await app.services.secretStore.writeSecret('ref', 'secret');

        expect(await app.services.secretStore.readSecret('ref')).toBe('secret');
        expect(readFileSync(`${getSecretDatabasePath(disk)}.damaged`, 'utf8')).toBe('not a database');
    });
});

describe('on another device, which has the files but not the key', () => {
    async function restoreToOtherDevice() {
        captureWarnings();
        const fixture = await restartWithAda();
        fixture.app.disk.secrets.clear();
        return fixture;
    }

    it('counts the unreadable passwords', async () => {
        const { app, spaceId } = await restoreToOtherDevice();

        expect(await app.dispatch(readPasswordKeyStatus(spaceId))).toEqual({ canSave: true, unreadableCount: 1 });
    });

    it('saves new passwords, and keeps the old logins', async () => {
        const { app, spaceId } = await restoreToOtherDevice();

        await app.dispatch(addLogin(spaceId, BOB));

        expect(await readPasswords(app, spaceId)).toEqual([null, BOB.password]);
    });

    it('restores the passwords from an export without a choice for each', async () => {
        const { app, spaceId } = await restoreToOtherDevice();

        await app.dispatch(importLogins(spaceId, [...selectSafeEntries(await previewEntries(app, spaceId, [ADA]))]));

        expect(await readPasswords(app, spaceId)).toEqual([ADA.password]);
        expect(await app.dispatch(readPasswordKeyStatus(spaceId))).toMatchObject({ unreadableCount: 0 });
    });
});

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
