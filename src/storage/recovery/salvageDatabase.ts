import { CompiledQuery, sql } from 'kysely';
import type { SecretStore } from '../../types/persistence';
import { isInvalidRowError } from '../../utils/sqliteErrors';
import { applyMigrations, type Database } from '../database';
import { formatInsertClause } from '../insertClause';
import { MIGRATIONS } from '../migrations';
import { resetSyncProgress } from '../syncQueue';
import { updateSyncState } from '../syncState';
import { restoreLoginCopies } from './loginCopies';
import { attemptQuery, readIntactRows, type Row, type TableDefinition } from './readIntactRows';
import { writeRecoveryReport } from './recoveryReport';

/** `unreferencedSecrets` comes first, so that inserting a login takes its secrets off that list. */
async function listTables(database: Database): Promise<TableDefinition[]> {
    const { rows } = await sql<{ name: string; isWithoutRowId: number; columns: string; primaryKey: string }>`
        select name, wr as isWithoutRowId,
            (select json_group_array(name) from pragma_table_info(tables.name)) as columns,
            (select json_group_array(name order by pk) from pragma_table_info(tables.name) where pk) as primaryKey
        from pragma_table_list as tables
        where schema = 'main' and type = 'table' and name not like 'sqlite%'
        order by name = 'unreferencedSecrets' desc
    `.execute(database);
    return rows.map(({ name, isWithoutRowId, columns, primaryKey }) => ({
        name,
        columnNames: isWithoutRowId ? JSON.parse(columns) : ['rowid', ...JSON.parse(columns)],
        keyColumnNames: isWithoutRowId ? JSON.parse(primaryKey) : ['rowid'],
    }));
}

/** Skips the rows that the table rejects, and resolves whether there were none. */
async function insertValidRows(transaction: Database, table: TableDefinition, rows: readonly Row[]): Promise<boolean> {
    // Replacing overwrites the initial row of a one-row table, such as `syncState`.
    const statement = `replace ${formatInsertClause(table.name, table.columnNames, rows.length)}`;
    const values = rows.flatMap(row => table.columnNames.map(name => row[name]));
    try {
        await transaction.executeQuery(CompiledQuery.raw(statement, values));
        return true;
    } catch (error) {
        if (!isInvalidRowError(error)) {
            throw error;
        }
    }
    if (rows.length > 1) {
        for (const row of rows) {
            await insertValidRows(transaction, table, [row]);
        }
    }
    return false;
}

/** Copies into every table of `transaction`, and resolves the names of those that lost no row. */
async function copyTables(source: Database, transaction: Database): Promise<string[]> {
    const completeTableNames: string[] = [];
    for (const table of await listTables(transaction)) {
        const insertResults: boolean[] = [];
        const isUndamaged = await readIntactRows(source, table, async rows => {
            insertResults.push(await insertValidRows(transaction, table, rows));
        });
        if (isUndamaged && insertResults.every(Boolean)) {
            completeTableNames.push(table.name);
        }
    }
    return completeTableNames;
}

/** Resolves 0, the format with no tables, if the file's header is unreadable. */
async function readSourceVersion(source: Database): Promise<number> {
    // This makes SQLite accept a file that is shorter than its header says, or whose schema is partly lost.
    await attemptQuery(source, sql`pragma writable_schema = on`);
    const rows = await attemptQuery(source, sql<{ user_version: number }>`pragma user_version`);
    return rows?.[0].user_version ?? 0;
}

/** Fills the empty `database` with the readable rows of `source`. An interruption leaves it empty. */
export async function salvageDatabase(source: Database, database: Database, secretStore: SecretStore): Promise<void> {
    const sourceVersion = await readSourceVersion(source);
    // With a small cache, the copy rewrites the same index pages over and over. No web view needs the memory yet.
    await sql`pragma cache_size = -64000`.execute(database);
    await database.transaction().execute(async transaction => {
        await applyMigrations(transaction, MIGRATIONS.slice(0, sourceVersion));
        const completeTableNames = await copyTables(source, transaction);
        await applyMigrations(transaction, MIGRATIONS);
        await restoreLoginCopies(transaction, secretStore);
        // The user could not answer for a deletion whose snapshot is lost, so its data is recovered instead.
        await sql`
            delete from spaceDeletions where not isConfirmed and spaceId not in (select id from spaceSnapshots)
        `.execute(transaction);
        if (!completeTableNames.includes('syncState')) {
            // Nothing says which account holds the records that are marked as synced.
            await resetSyncProgress(transaction);
        }
        // A full pull brings back the lost records that the server has.
        await updateSyncState(transaction, { changeToken: null, skippedRecordIds: '[]' });
        await writeRecoveryReport(transaction, { source, completeTableNames });
    });
}
