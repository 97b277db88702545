// An encrypted copy of the `logins` rows beside their secrets, so that damage to the database cannot separate a
// password from its site, username and Space.
import * as v from 'valibot';
import type { SecretStore } from '../../types/persistence';
import { splitIntoChunks } from '../../utils/collections';
import { parseJsonAs } from '../../utils/json';
import type { Database } from '../database';
import { readPassword } from '../loginSecrets';
import type { LoginRow } from '../schema/loginTables';
import { insertNewRows, MAX_BATCH_ROW_COUNT } from '../tableBatches';

const LOGIN_COPIES_SECRET_REF = 'login-copies';

const loginRowsSchema: v.GenericSchema<unknown, LoginRow[]> = v.array(
    v.object({
        id: v.string(),
        spaceId: v.string(),
        origin: v.string(),
        site: v.string(),
        username: v.string(),
        searchText: v.string(),
        secretRef: v.string(),
        previousSecretRef: v.nullable(v.string()),
        noteSecretRef: v.nullable(v.string()),
        totpSecretRef: v.nullable(v.string()),
        isDraft: v.number(),
        passwordChangedAt: v.number(),
        lastUsedAt: v.nullable(v.number()),
    }),
);

async function readCopiesJson(secretStore: SecretStore): Promise<string> {
    return (await readPassword(secretStore, LOGIN_COPIES_SECRET_REF)) ?? '[]';
}

export function deleteLoginCopies(secretStore: SecretStore): Promise<void> {
    return secretStore.deleteSecret(LOGIN_COPIES_SECRET_REF);
}

export async function updateLoginCopies(database: Database, secretStore: SecretStore): Promise<void> {
    const json = JSON.stringify(await database.selectFrom('logins').selectAll().execute());
    if (json !== (await readCopiesJson(secretStore))) {
        // Only a deletion erases the previous ciphertext, which may name a login that has been deleted since.
        await deleteLoginCopies(secretStore);
        await secretStore.writeSecret(LOGIN_COPIES_SECRET_REF, json);
    }
}

/** Inserts the copies that `database` lacks. A login whose password is deleted, or is about to be, stays deleted. */
export async function restoreLoginCopies(database: Database, secretStore: SecretStore): Promise<void> {
    const copies = parseJsonAs(loginRowsSchema, await readCopiesJson(secretStore)) ?? [];
    const knownSecrets = await database
        .selectFrom('logins')
        .select('secretRef')
        .unionAll(database.selectFrom('unreferencedSecrets').select('secretRef'))
        .execute();
    const knownSecretRefs = new Set(knownSecrets.map(({ secretRef }) => secretRef));
    const lostRows: LoginRow[] = [];
    for (const copy of copies.filter(({ secretRef }) => !knownSecretRefs.has(secretRef))) {
        if ((await readPassword(secretStore, copy.secretRef)) !== null) {
            lostRows.push(copy);
        }
    }
    for (const rows of splitIntoChunks(lostRows, MAX_BATCH_ROW_COUNT)) {
        await insertNewRows(database, 'logins', rows);
    }
}
