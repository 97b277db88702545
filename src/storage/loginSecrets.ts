// The database and the `SecretStore` share no transaction. Two rules make a crash at any point safe: a secret is listed
// in `unreferencedSecrets` before it is written, and a row refers to a secret only after it is written.
import { sql } from 'kysely';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import type { LoginCredentials, SavedLogin, SecretChanges, StoredSecrets } from '../types/logins';
import type { SecretStore } from '../types/persistence';
import { splitIntoChunks } from '../utils/collections';
import { logError } from '../utils/log';
import type { Database } from './database';
import { writeLoginRows } from './logins';
import { buildValueList } from './valueList';

/** A row, and the secrets to store under those of its references that are unused so far. */
export interface LoginWrite {
    login: SavedLogin;
    secretsByRef: ReadonlyMap<string, string>;
}

const DELETIONS_PER_CHUNK = 100;

/** A new password makes the current one the previous one. Every other replaced secret is released for deletion. */
export function prepareLoginUpdate(savedLogin: SavedLogin, changes: SecretChanges): LoginWrite {
    const { password, previousPassword, note, totpUri } = changes;
    const login = { ...savedLogin };
    const secretsByRef = new Map<string, string>();
    const addSecret = (secret: string): string => {
        const secretRef = createUuid();
        secretsByRef.set(secretRef, secret);
        return secretRef;
    };
    if (password !== undefined) {
        login.previousSecretRef = login.secretRef;
        login.secretRef = addSecret(password);
        login.passwordChangedAt = Date.now();
    }
    if (previousPassword !== undefined) {
        login.previousSecretRef = addSecret(previousPassword);
    }
    if (note !== undefined) {
        login.noteSecretRef = note ? addSecret(note) : null;
    }
    if (totpUri !== undefined) {
        login.totpSecretRef = totpUri ? addSecret(totpUri) : null;
    }
    return { login, secretsByRef };
}

export function preparePasswordUpdate(login: SavedLogin, password: string): LoginWrite {
    return prepareLoginUpdate(login, { password });
}

export function prepareNewLogin(spaceId: string, credentials: LoginCredentials, isDraft = false): LoginWrite {
    const { origin, username, password, note, totpUri } = credentials;
    const newLogin: SavedLogin = {
        id: createUuid(),
        spaceId,
        origin,
        username,
        secretRef: createUuid(),
        previousSecretRef: null,
        noteSecretRef: null,
        totpSecretRef: null,
        isDraft,
        passwordChangedAt: Date.now(),
        lastUsedAt: null,
    };
    const { login, secretsByRef } = prepareLoginUpdate(newLogin, { note, totpUri });
    return { login, secretsByRef: new Map([[login.secretRef, password], ...secretsByRef]) };
}

/** Stores all of `writes` or none. Must not run concurrently with `deleteUnreferencedSecrets`. */
export async function writePasswords(
    database: Database,
    secretStore: SecretStore,
    writes: readonly LoginWrite[],
): Promise<void> {
    const secrets = writes.flatMap(write => [...write.secretsByRef]);
    if (secrets.length > 0) {
        await database
            .insertInto('unreferencedSecrets')
            .values(secrets.map(([secretRef]) => ({ secretRef })))
            .execute();
    }
    for (const [secretRef, secret] of secrets) {
        await secretStore.writeSecret(secretRef, secret);
    }
    await writeLoginRows(
        database,
        writes.map(write => write.login),
    );
}

/** Resolves null if the secret is missing or unreadable. The caller must keep the login's row. */
export async function readPassword(secretStore: SecretStore, secretRef: string): Promise<string | null> {
    try {
        return await secretStore.readSecret(secretRef);
    } catch (error) {
        logError(`Failed to read secretRef=${secretRef}`, error);
        return null;
    }
}

/** Resolves an empty string if `secretRef` is null, and null if its secret is missing or unreadable. */
export async function readOptionalSecret(secretStore: SecretStore, secretRef: string | null): Promise<string | null> {
    return secretRef === null ? '' : readPassword(secretStore, secretRef);
}

export async function readStoredSecrets(secretStore: SecretStore, login: SavedLogin): Promise<StoredSecrets> {
    return {
        password: await readPassword(secretStore, login.secretRef),
        note: await readOptionalSecret(secretStore, login.noteSecretRef),
        totpUri: await readOptionalSecret(secretStore, login.totpSecretRef),
    };
}

/** Lists for deletion those of `secretRefs` that were a login's and that no row refers to. Other secrets have names. */
export async function releaseOrphanedSecrets(database: Database, secretRefs: readonly string[]): Promise<void> {
    await sql`
        insert or ignore into unreferencedSecrets
        select * from ${buildValueList(secretRefs.filter(isUuid))}
        except select secretRef from logins
        except select previousSecretRef from logins
        except select noteSecretRef from logins
        except select totpSecretRef from logins`.execute(database);
}

/** Tries every secret, and rejects if any remains. Those stay listed for the next call. */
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
