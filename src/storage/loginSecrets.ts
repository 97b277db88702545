// SQLite and the keystore share no transaction. Two rules make a crash at any point safe: an item is listed in
// `unreferencedSecrets` before it is written, and a row refers to an item only after it is written.
import { v4 as createUuid } from 'uuid';
import type { LoginCredentials, SavedLogin } from '../types/logins';
import type { SecretStore } from '../types/persistence';
import { splitIntoChunks } from '../utils/collections';
import { logError } from '../utils/log';
import type { Database } from './database';
import { writeLoginRows } from './logins';

/** A row whose `secretRef` is unused so far, and the password to store under it. */
export interface PasswordWrite {
    login: SavedLogin;
    password: string;
}

const DELETIONS_PER_CHUNK = 100;

export function prepareNewLogin(spaceId: string, credentials: LoginCredentials, isDraft = false): PasswordWrite {
    const { origin, username, password } = credentials;
    const secretFields = { secretRef: createUuid(), previousSecretRef: null, passwordChangedAt: Date.now() };
    return {
        login: { id: createUuid(), spaceId, origin, username, isDraft, lastUsedAt: null, ...secretFields },
        password,
    };
}

/** The current password becomes the previous one, and the one before that is released for deletion. */
export function preparePasswordUpdate(login: SavedLogin, password: string): PasswordWrite {
    const secretFields = { secretRef: createUuid(), previousSecretRef: login.secretRef, passwordChangedAt: Date.now() };
    return { login: { ...login, ...secretFields }, password };
}

/** Stores all of `writes` or none. Must not run concurrently with `deleteUnreferencedSecrets`. */
export async function writePasswords(
    database: Database,
    secretStore: SecretStore,
    writes: readonly PasswordWrite[],
): Promise<void> {
    if (writes.length === 0) {
        return;
    }
    const logins = writes.map(write => write.login);
    await database
        .insertInto('unreferencedSecrets')
        .values(logins.map(({ secretRef }) => ({ secretRef })))
        .execute();
    for (const { login, password } of writes) {
        await secretStore.writeSecret(login.secretRef, password);
    }
    await writeLoginRows(database, logins);
}

/** Resolves null if the item is missing or unreadable. The caller must keep the login's row. */
export async function readPassword(secretStore: SecretStore, secretRef: string): Promise<string | null> {
    try {
        return await secretStore.readSecret(secretRef);
    } catch (error) {
        logError(`Failed to read secretRef=${secretRef}`, error);
        return null;
    }
}

/** Tries every item, and rejects if any remains. Those stay listed for the next call. */
export async function deleteUnreferencedSecrets(database: Database, secretStore: SecretStore): Promise<void> {
    const rows = await database.selectFrom('unreferencedSecrets').select('secretRef').execute();
    let failureCount = 0;
    for (const secretRefs of splitIntoChunks(
        rows.map(row => row.secretRef),
        DELETIONS_PER_CHUNK,
    )) {
        const results = await Promise.allSettled(secretRefs.map(secretRef => secretStore.deleteSecret(secretRef)));
        const deletedRefs = secretRefs.filter((_secretRef, index) => results[index].status === 'fulfilled');
        await database.deleteFrom('unreferencedSecrets').where('secretRef', 'in', deletedRefs).execute();
        failureCount += secretRefs.length - deletedRefs.length;
    }
    if (failureCount > 0) {
        throw new Error(`deleteSecret failed for ${failureCount} of ${rows.length} unreferenced secrets`);
    }
}
