import { sql } from 'kysely';
import type { RecordByTable, RecordEntry, RecordTableName } from '../types/records';
import { groupByKey } from '../utils/collections';
import type { Database } from './database';
import { decodeRows, encodeRecords, getRecordColumns } from './recordRows';
import { buildValueList } from './valueList';

/**
 * For an upsert. The first edit of a synced row keeps that row as its base, and the first edit of a row that is being
 * pushed keeps it as `sentVersion`, which is the base if the push turns out to be stored. A deletion drops both.
 */
export function buildSyncBaseAssignment(tableName: RecordTableName): string {
    const keysAndValues = getRecordColumns(tableName).map(column => `'${column}', "${column}"`);
    const buildAssignment = (versionColumn: string, changeIdColumn: string): string => `${versionColumn} = case
        when excluded.deleted then null
        when ${changeIdColumn} = changeId and excluded.changeId != changeId then json_object(${keysAndValues.join(', ')})
        else ${versionColumn}
    end`;
    return `${buildAssignment('syncBase', 'syncedChangeId')}, ${buildAssignment('sentVersion', 'sentChangeId')}`;
}

export async function readSyncBases<Name extends RecordTableName>(
    database: Database,
    tableName: Name,
    ids: readonly string[],
): Promise<RecordByTable[Name][]> {
    const { rows } = await sql<{ syncBase: string }>`
        select syncBase from ${sql.id(tableName)} where id in ${buildValueList(ids)} and syncBase is not null
    `.execute(database);
    const baseRows = rows.map(({ syncBase }) => JSON.parse(syncBase));
    return decodeRows(tableName, baseRows);
}

async function writeSyncBase(transaction: Database, { tableName, record }: RecordEntry): Promise<void> {
    const [values] = encodeRecords(tableName, [record]);
    const row = Object.fromEntries(getRecordColumns(tableName).map((column, index) => [column, values[index]]));
    const syncBase = JSON.stringify(row);
    await transaction.updateTable(tableName).set({ syncBase }).where('id', '=', record.id).execute();
}

/** Dequeues each record that is at the server's version. For any other, that version becomes its base. */
export async function writeServerVersions(transaction: Database, versions: readonly RecordEntry[]): Promise<void> {
    for (const [tableName, entries] of groupByKey(versions, entry => entry.tableName)) {
        const changeIdById = Object.fromEntries(entries.map(({ record }) => [record.id, record.changeId]));
        const { rows } = await sql<{ id: string; needsBase: number }>`
            update ${sql.id(tableName)}
            set syncedChangeId = versions.value, syncBase = null, sentChangeId = null, sentVersion = null
            from (select key, value from json_each(${JSON.stringify(changeIdById)})) as versions
            where id = versions.key
            returning id, changeId != syncedChangeId and not deleted as needsBase
        `.execute(transaction);
        const changedIds = new Set(rows.filter(({ needsBase }) => needsBase).map(({ id }) => id));
        for (const entry of entries.filter(({ record }) => changedIds.has(record.id))) {
            await writeSyncBase(transaction, entry);
        }
    }
}
