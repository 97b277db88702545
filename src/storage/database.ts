import { Kysely, sql } from 'kysely';
import type { SqlConnection } from '../types/persistence';
import type { Migration } from './migrations';
import type { HistoryTables } from './schema/historyTables';
import type { LinkTables } from './schema/linkTables';
import type { LoginTables } from './schema/loginTables';
import type { PermissionTables } from './schema/permissionTables';
import type { RecordTables } from './schema/recordTables';
import type { RecoveryTables } from './schema/recoveryTables';
import type { SyncTables } from './schema/syncTables';
import { createSqliteDialect } from './sqliteDialect';

export interface DatabaseSchema
    extends RecordTables, HistoryTables, LinkTables, LoginTables, PermissionTables, RecoveryTables, SyncTables {}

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

export async function readFormatVersion(database: Database): Promise<number> {
    const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
    return rows[0].user_version;
}

/** Applies those of `migrations` that the database lacks. */
export async function applyMigrations(transaction: Database, migrations: readonly Migration[]): Promise<void> {
    for (const statement of migrations.slice(await readFormatVersion(transaction)).flat()) {
        await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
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
    if (formatVersion < migrations.length) {
        await database.transaction().execute(transaction => applyMigrations(transaction, migrations));
    }
}

/** Call after deleting sensitive rows, outside any transaction: the log keeps their text until it is truncated. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
    await sql`pragma wal_checkpoint(truncate)`.execute(database);
}
