import type { DatabaseQuarantine, SecretStore, SqlConnection } from './persistence';

/** The connection to the database of ciphertexts. */
export type SecretSqlConnection = SqlConnection & Pick<DatabaseQuarantine, 'quarantineDatabase'>;

/** The platform keystore. Its items never move to another device, and on iOS they outlive the app. */
export interface Keystore extends SecretStore {
    listSecretRefs(): Promise<string[]>;
}

export interface KeyStatus {
    /** False if reading the current key fails. No secret can be written then. */
    canWrite: boolean;
    /** The secrets whose key is missing or unreadable. */
    unreadableSecretRefs: string[];
}

/** The operations on the encrypted `SecretStore` as a whole. */
export interface SecretStoreMaintenance {
    /** Records that the keystore's items belong to an earlier installation. Call it on the first launch only. */
    markNewInstallation(): Promise<void>;
    /**
     * Encrypts the secrets that release 1 kept as keystore items, or deletes the items of an earlier installation.
     * An item that fails stays for the next call. It is safe to interrupt and to repeat.
     */
    migrateKeystoreItems(): Promise<void>;
    /** Lists every encrypted secret, readable or not. */
    listSecretRefs(): Promise<string[]>;
    readKeyStatus(): Promise<KeyStatus>;
    /**
     * Encrypts later secrets under a new key. The old key and its ciphertexts stay, in case it becomes readable. A
     * database that is too damaged to list its keys is set aside.
     */
    addKey(): Promise<void>;
}
