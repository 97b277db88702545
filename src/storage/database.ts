import { Kysely, sql } from 'kysely';
import type { SqlConnection } from '../types/persistence';
import type { Migration } from './migrations';
import type { HistoryTables } from './schema/historyTables';
import type { LoginTables } from './schema/loginTables';
import type { PermissionTables } from './schema/permissionTables';
import type { RecordTables } from './schema/recordTables';
import type { SyncTables } from './schema/syncTables';
import { createSqliteDialect } from './sqliteDialect';

export interface DatabaseSchema extends RecordTables, HistoryTables, LoginTables, PermissionTables, SyncTables {}

/** The database, or a transaction on it. Inside a transaction use only its handle: the other one waits forever. */
export type Database = Kysely<DatabaseSchema>;

export class NewerDatabaseError extends Error {}

/** Includes each pragma whose default differs between op-sqlite and better-sqlite3, so that tests run as a phone does. */
const CONNECTION_PRAGMAS = [
    'journal_mode = wal',
    'secure_delete = on',
    // The keystore and the data stores are changed on the strength of a commit, so it must survive a power failure.
    'synchronous = full',
    'foreign_keys = on',
    // A vacuum builds a temporary copy of the whole database.
    'temp_store = file',
    // A negative size is in KiB.
    'cache_size = -8000',
];

export function createDatabase(sqlConnection: SqlConnection): Database {
    return new Kysely({ dialect: createSqliteDialect(sqlConnection) });
}

async function readFormatVersion(database: Database): Promise<number> {
    const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
    return rows[0].user_version;
}

/** Configures the connection and applies the missing migrations. Writes nothing to an unreadable or newer file. */
export async function prepareDatabase(database: Database, migrations: readonly Migration[]): Promise<void> {
    const formatVersion = await readFormatVersion(database);
    if (formatVersion > migrations.length) {
        throw new NewerDatabaseError(`formatVersion=${formatVersion}; the maximum supported is ${migrations.length}`);
    }
    for (const pragma of CONNECTION_PRAGMAS) {
        await sql.raw(`pragma ${pragma}`).execute(database);
    }
    if (formatVersion === migrations.length) {
        return;
    }
    await database.transaction().execute(async transaction => {
        for (const statement of migrations.slice(formatVersion).flat()) {
            await sql.raw(statement).execute(transaction);
        }
        await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
    });
}

/** Call after deleting sensitive rows, outside any transaction: the log keeps their text until it is truncated. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
    await sql`pragma wal_checkpoint(truncate)`.execute(database);
}
