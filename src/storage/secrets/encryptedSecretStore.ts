import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { validate as isUuid } from 'uuid';
import { NONCE_BYTE_COUNT } from '../../constants/cryptography';
import type { Cryptography } from '../../types/cryptography';
import type { SecretStore } from '../../types/persistence';
import type { Keystore, SecretSqlConnection, SecretStoreMaintenance } from '../../types/secrets';
import { logError } from '../../utils/log';
import { createSerialQueue } from '../../utils/serialQueue';
import { createKeyManager, KEY_REF_PREFIX } from './keyManager';
import { createSecretDatabase, type SecretRow } from './secretDatabase';

export interface SecretServices {
    secretStore: SecretStore;
    secretStoreMaintenance: SecretStoreMaintenance;
}

/** The names of release 1's items. System frameworks can keep items of their own in an app's keychain. */
function isLegacySecretRef(secretRef: string): boolean {
    return isUuid(secretRef) || secretRef === 'sync-id-token';
}

/** Keeps secrets as ciphertexts in the database of `sqlConnection`, under a key that is in `keystore`. */
export function createSecretServices(
    sqlConnection: SecretSqlConnection,
    keystore: Keystore,
    cryptography: Cryptography,
): SecretServices {
    const database = createSecretDatabase(sqlConnection);
    const keyManager = createKeyManager(database, keystore, cryptography);
    // While an item migrates, a concurrent read could miss both copies, and a concurrent deletion could leave one.
    const enqueueLegacyTask = createSerialQueue();
    let pendingDeletionCount = 0;

    /** `secretRef` is the associated data, so a ciphertext cannot be read as another login's. */
    async function encryptSecret(secretRef: string, secret: string): Promise<SecretRow> {
        const { keyRef, key } = await keyManager.obtainCurrentKey();
        const nonce = await cryptography.generateRandomBytes(NONCE_BYTE_COUNT);
        const parameters = { key, nonce, associatedData: utf8fromStringLoose(secretRef) };
        const ciphertext = await cryptography.encryptBytes(utf8fromStringLoose(secret), parameters);
        return { secretRef, keyRef, nonce: toBase64(nonce), ciphertext: toBase64(ciphertext) };
    }

    async function decryptSecret({ secretRef, keyRef, nonce, ciphertext }: SecretRow): Promise<string> {
        const key = (await keyManager.readKey(keyRef))?.key;
        if (!key) {
            throw new Error(`The keystore has no keyRef=${keyRef} for secretRef=${secretRef}`);
        }
        const parameters = { key, nonce: fromBase64(nonce), associatedData: utf8fromStringLoose(secretRef) };
        return utf8toString(await cryptography.decryptBytes(fromBase64(ciphertext), parameters));
    }

    async function readEncryptedSecret(secretRef: string): Promise<string | null> {
        const row = await database.readSecretRow(secretRef);
        return row ? decryptSecret(row) : null;
    }

    /** Concurrent deletions share one truncation of the log, which costs more than a deletion. */
    async function deleteSecret(secretRef: string): Promise<void> {
        pendingDeletionCount += 1;
        try {
            await enqueueLegacyTask(() => keystore.deleteSecret(secretRef));
            await database.deleteSecretRow(secretRef);
        } finally {
            pendingDeletionCount -= 1;
        }
        if (pendingDeletionCount === 0) {
            await database.truncateWriteAheadLog();
        }
    }

    /** The item is deleted only after its ciphertext has been verified and stored. An existing row is newer. */
    async function migrateItem(secretRef: string): Promise<void> {
        const secret = await keystore.readSecret(secretRef);
        if (secret === null) {
            return;
        }
        const row = await encryptSecret(secretRef, secret);
        if ((await decryptSecret(row)) !== secret) {
            throw new Error(`The ciphertext for secretRef=${secretRef} does not decrypt to its secret`);
        }
        await database.writeSecretRow(row, 'ignore');
        // Rejects if an existing row is unreadable, in which case the item is still the only usable copy.
        await readEncryptedSecret(secretRef);
        await keystore.deleteSecret(secretRef);
    }

    async function migrateKeystoreItems(): Promise<void> {
        const isNewInstallation = await database.isNewInstallation();
        for (const secretRef of await keystore.listSecretRefs()) {
            try {
                if (isNewInstallation && (isLegacySecretRef(secretRef) || secretRef.startsWith(KEY_REF_PREFIX))) {
                    await keyManager.deleteForeignItem(secretRef);
                } else if (isLegacySecretRef(secretRef)) {
                    await enqueueLegacyTask(() => migrateItem(secretRef));
                }
            } catch (error) {
                logError(`Failed to migrate secretRef=${secretRef}; the next launch retries it`, error);
            }
        }
    }

    return {
        secretStore: {
            readSecret: async secretRef =>
                (await readEncryptedSecret(secretRef)) ??
                enqueueLegacyTask(async () => (await readEncryptedSecret(secretRef)) ?? keystore.readSecret(secretRef)),
            async writeSecret(secretRef, secret) {
                await database.writeSecretRow(await encryptSecret(secretRef, secret), 'replace');
            },
            deleteSecret,
        },
        secretStoreMaintenance: {
            markNewInstallation: database.markNewInstallation,
            migrateKeystoreItems,
            async listSecretRefs() {
                const keyRefs = await database.listKeyRefs();
                return (await Promise.all(keyRefs.map(database.listSecretRefs))).flat();
            },
            readKeyStatus: keyManager.readKeyStatus,
            async addKey() {
                await database.replaceIfCorrupt();
                await keyManager.addKey();
            },
        },
    };
}
