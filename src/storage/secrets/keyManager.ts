// There is one key, unless it has been lost. Each key gets a keystore item with a new name, so none is ever overwritten.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { v4 as createUuid } from 'uuid';
import { KEY_BYTE_COUNT } from '../../constants/cryptography';
import type { Cryptography } from '../../types/cryptography';
import type { KeyStatus, Keystore } from '../../types/secrets';
import { logError } from '../../utils/log';
import { createSerialQueue } from '../../utils/serialQueue';
import type { SecretDatabase } from './secretDatabase';

export const KEY_REF_PREFIX = 'encryption-key-';

interface EncryptionKey {
    keyRef: string;
    key: Uint8Array;
}

export interface KeyManager {
    /** Resolves null if the keystore has no such item, and rejects after a read error. */
    readKey(keyRef: string): Promise<EncryptionKey | null>;
    /** Resolves the newest key. Adds one if the keystore does not have it, and rejects after a read error. */
    obtainCurrentKey(): Promise<EncryptionKey>;
    addKey(): Promise<void>;
    /** Deletes the keystore item unless it is a key of this installation. */
    deleteForeignItem(secretRef: string): Promise<void>;
    readKeyStatus(): Promise<KeyStatus>;
}

/** A key is read from the keystore once and then kept in memory, because a read can take seconds on Android. */
export function createKeyManager(database: SecretDatabase, keystore: Keystore, cryptography: Cryptography): KeyManager {
    const keysByRef = new Map<string, EncryptionKey>();
    const enqueueTask = createSerialQueue();
    let currentKey: EncryptionKey | null = null;

    async function readKey(keyRef: string): Promise<EncryptionKey | null> {
        if (!keysByRef.has(keyRef)) {
            const encodedKey = await keystore.readSecret(keyRef);
            if (encodedKey !== null) {
                keysByRef.set(keyRef, { keyRef, key: fromBase64(encodedKey) });
            }
        }
        return keysByRef.get(keyRef) ?? null;
    }

    async function readNewestKey(): Promise<EncryptionKey | null> {
        const keyRef = (await database.listKeyRefs()).at(-1);
        return keyRef ? readKey(keyRef) : null;
    }

    /** Nothing is encrypted under a key until the keystore has returned it. */
    async function createKey(): Promise<EncryptionKey> {
        const keyRef = KEY_REF_PREFIX + createUuid();
        await keystore.writeSecret(keyRef, toBase64(await cryptography.generateRandomBytes(KEY_BYTE_COUNT)));
        const storedKey = await readKey(keyRef);
        if (!storedKey) {
            throw new Error(`The keystore did not store keyRef=${keyRef}`);
        }
        await database.addKeyRef(keyRef);
        return storedKey;
    }

    return {
        readKey,
        obtainCurrentKey: () =>
            enqueueTask(async () => {
                currentKey ??= (await readNewestKey()) ?? (await createKey());
                return currentKey;
            }),
        addKey: () =>
            enqueueTask(async () => {
                currentKey = await createKey();
            }),
        // Queued, because a key that is being created is in the keystore before it is in the database.
        deleteForeignItem: secretRef =>
            enqueueTask(async () => {
                if (!(await database.listKeyRefs()).includes(secretRef)) {
                    await keystore.deleteSecret(secretRef);
                }
            }),
        async readKeyStatus() {
            const keyRefs = await database.listKeyRefs();
            const status: KeyStatus = { canWrite: true, unreadableSecretRefs: [] };
            for (const keyRef of keyRefs) {
                const key = await readKey(keyRef).catch(error => {
                    logError(`Failed to read keyRef=${keyRef}`, error);
                    status.canWrite = keyRef !== keyRefs.at(-1);
                });
                if (!key) {
                    status.unreadableSecretRefs = status.unreadableSecretRefs.concat(
                        await database.listSecretRefs(keyRef),
                    );
                }
            }
            return status;
        },
    };
}
