import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { importLogins } from '../../../src/store/logins/importThunks';
import { addLogin, deleteLogins } from '../../../src/store/logins/manageThunks';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import {
    addPasswordKey,
    deleteOrphanedSecrets,
    readPasswordKeyStatus,
} from '../../../src/store/logins/secretMaintenance';
import { selectSafeEntries } from '../../../src/utils/logins/importEntries';
import { createFakeDisk } from '../../fakes/fakePersistence';
import { previewEntries } from '../../fixtures/loginImport';
import { ADA, BOB, readLoginRows } from '../../fixtures/logins';
import { createRelease1Disk } from '../../fixtures/release1/release1';
import { getSecretDatabasePath, readLoginSecrets, startEncryptedApp, TOTP_KEY, TOTP_URI } from '../../fixtures/secrets';
import { captureWarnings } from '../../support/expectedWarnings';
import { readStoredText, restartTestApp } from '../../support/testApp';
import { KEY_REF, rejectRead, startWithAda } from './secretStoreSetup';

/** Restarts the app of `startWithAda` unlocked, so that the key is no longer in memory. */
async function restartWithAda() {
    const { app: firstApp, spaceId } = await startWithAda();
    firstApp.killApp();
    let keystore;
    const app = await startEncryptedApp(firstApp.disk, deviceKeystore => (keystore = deviceKeystore));
    await app.dispatch(unlockPasswords(spaceId));
    return { app, spaceId, keystore };
}

async function readPasswords(app, spaceId) {
    return (await readLoginSecrets(app, spaceId)).map(secrets => secrets.password);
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
