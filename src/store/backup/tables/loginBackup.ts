import { sql } from 'kysely';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { MAX_NOTE_LENGTH, MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '../../../constants/loginLimits';
import { writePasswords, type LoginWrite } from '../../../storage/loginSecrets';
import type { LoginRow } from '../../../storage/schema/loginTables';
import { readRowBatches } from '../../../storage/tableBatches';
import type { SavedLogin } from '../../../types/logins';
import { parseTotpSecret } from '../../../utils/logins/totp';
import { originSchema, timeSchema, type BackupSource, type LocalTableBackup } from './tableBackup';

function createSecretSchema(maxLength: number): v.GenericSchema<string | null> {
    return v.nullable(v.pipe(v.string(), v.maxLength(maxLength)));
}

const loginSchema = v.object({
    origin: originSchema,
    username: v.pipe(v.string(), v.maxLength(MAX_USERNAME_LENGTH)),
    /** Null if the device could not read it. */
    password: createSecretSchema(MAX_PASSWORD_LENGTH),
    previousPassword: createSecretSchema(MAX_PASSWORD_LENGTH),
    note: createSecretSchema(MAX_NOTE_LENGTH),
    totpUri: v.nullable(v.pipe(v.string(), v.transform(parseTotpSecret), v.string())),
    isDraft: v.boolean(),
    passwordChangedAt: timeSchema,
    lastUsedAt: v.nullable(timeSchema),
});

type LoginItem = v.InferOutput<typeof loginSchema>;

async function readLoginItem(row: LoginRow, { readSecret }: BackupSource): Promise<LoginItem> {
    return {
        origin: row.origin,
        username: row.username,
        password: await readSecret(row.secretRef),
        previousPassword: row.previousSecretRef && (await readSecret(row.previousSecretRef)),
        note: row.noteSecretRef && (await readSecret(row.noteSecretRef)),
        totpUri: row.totpSecretRef && (await readSecret(row.totpSecretRef)),
        isDraft: row.isDraft === 1,
        passwordChangedAt: row.passwordChangedAt,
        lastUsedAt: row.lastUsedAt,
    };
}

function prepareLogin(
    { password, previousPassword, note, totpUri, ...fields }: LoginItem,
    spaceId: string,
): LoginWrite {
    const secretsByRef = new Map<string, string>();
    function addSecret(secret: string | null): string | null {
        if (secret === null) {
            return null;
        }
        const secretRef = createUuid();
        secretsByRef.set(secretRef, secret);
        return secretRef;
    }
    const login: SavedLogin = {
        id: createUuid(),
        spaceId,
        ...fields,
        // A login whose password was unreadable keeps its site and username, and stays unreadable.
        secretRef: addSecret(password) ?? createUuid(),
        previousSecretRef: addSecret(previousPassword),
        noteSecretRef: addSecret(note),
        totpSecretRef: addSecret(totpUri),
    };
    return { login, secretsByRef };
}

export const loginBackup: LocalTableBackup<LoginItem> = {
    schema: loginSchema,
    getCountKey: () => 'loginCount',
    readItems(source, onItems) {
        const condition = sql`spaceId = ${source.spaceId}`;
        return readRowBatches<LoginRow>(
            source.transaction,
            { tableName: 'logins', columns: [sql`*`], condition },
            async rows => {
                const items: LoginItem[] = [];
                for (const row of rows) {
                    items.push(await readLoginItem(row, source));
                }
                await onItems(items);
            },
        );
    },
    async writeItems(items, { database, secretStore, spaceId }) {
        const writes = items.map(item => prepareLogin(item, spaceId));
        await writePasswords(database, secretStore, writes);
        return 0;
    },
};
