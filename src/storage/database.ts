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
    await sql`pragma journal_mode = wal`.execute(database);
    await sql`pragma secure_delete = on`.execute(database);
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
