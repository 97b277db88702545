// Ciphertexts have a file of their own, so that damage to the main database, or its replacement, cannot reach them.
import type { SqlValue } from '../../types/persistence';
import type { SecretSqlConnection } from '../../types/secrets';
import { isCorruptionError } from '../../utils/sqliteErrors';

export const SECRET_DATABASE_FILE_NAME = 'secrets.sqlite';

export interface SecretRow {
    secretRef: string;
    /** The keystore item that holds the key. */
    keyRef: string;
    /** Both are in base64. */
    nonce: string;
    ciphertext: string;
}

export interface SecretDatabase {
    readSecretRow(secretRef: string): Promise<SecretRow | undefined>;
    /** `onConflict` applies if a row with this `secretRef` exists. */
    writeSecretRow(row: SecretRow, onConflict: 'replace' | 'ignore'): Promise<void>;
    /** The write-ahead log keeps the row until it is truncated. */
    deleteSecretRow(secretRef: string): Promise<void>;
    truncateWriteAheadLog(): Promise<void>;
    listSecretRefs(keyRef: string): Promise<string[]>;
    /** Oldest first. */
    listKeyRefs(): Promise<string[]>;
    addKeyRef(keyRef: string): Promise<void>;
    isNewInstallation(): Promise<boolean>;
    markNewInstallation(): Promise<void>;
    /** Sets the file aside, and starts an empty one, if it is too damaged to list its keys. */
    replaceIfCorrupt(): Promise<void>;
}

/** Each statement is idempotent, so an interrupted setup is simply repeated. */
const SETUP_STATEMENTS = [
    'pragma journal_mode = wal',
    // A commit must survive a power loss: a login row refers to it next, or its keystore item is deleted.
    'pragma synchronous = full',
    'pragma secure_delete = on',
    'create table if not exists encryptionKeys (id integer primary key, keyRef text not null) strict',
    `create table if not exists secrets (
        secretRef text primary key,
        keyRef text not null,
        nonce text not null,
        ciphertext text not null
    ) strict`,
    'create table if not exists flags (name text primary key) strict',
];

const NEW_INSTALLATION_FLAG = 'isNewInstallation';

/** Opens the file on first use, and tries again after a failure. */
export function createSecretDatabase(sqlConnection: SecretSqlConnection): SecretDatabase {
    let isSetUp = false;

    async function runQuery<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]> {
        if (!isSetUp) {
            for (const statement of SETUP_STATEMENTS) {
                await sqlConnection.executeSql(statement, []);
            }
            isSetUp = true;
        }
        return (await sqlConnection.executeSql(sql, parameters)).rows as Row[];
    }

    return {
        async readSecretRow(secretRef) {
            return (await runQuery<SecretRow>('select * from secrets where secretRef = ?', secretRef)).at(0);
        },
        async writeSecretRow({ secretRef, keyRef, nonce, ciphertext }, onConflict) {
            const sql = `insert or ${onConflict} into secrets values (?, ?, ?, ?)`;
            await runQuery(sql, secretRef, keyRef, nonce, ciphertext);
        },
        async deleteSecretRow(secretRef) {
            await runQuery('delete from secrets where secretRef = ?', secretRef);
        },
        async truncateWriteAheadLog() {
            await runQuery('pragma wal_checkpoint(truncate)');
        },
        async listSecretRefs(keyRef) {
            const rows = await runQuery<{ secretRef: string }>(
                'select secretRef from secrets where keyRef = ?',
                keyRef,
            );
            return rows.map(row => row.secretRef);
        },
        async listKeyRefs() {
            const rows = await runQuery<{ keyRef: string }>('select keyRef from encryptionKeys order by id');
            return rows.map(row => row.keyRef);
        },
        async addKeyRef(keyRef) {
            await runQuery('insert into encryptionKeys (keyRef) values (?)', keyRef);
        },
        async isNewInstallation() {
            return (await runQuery('select name from flags where name = ?', NEW_INSTALLATION_FLAG)).length > 0;
        },
        async replaceIfCorrupt() {
            try {
                await runQuery('select keyRef from encryptionKeys');
            } catch (error) {
                if (!isCorruptionError(error)) {
                    throw error;
                }
                await sqlConnection.quarantineDatabase();
                isSetUp = false;
            }
        },
        async markNewInstallation() {
            await runQuery('insert or ignore into flags values (?)', NEW_INSTALLATION_FLAG);
        },
    };
}
