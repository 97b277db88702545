import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import { RECORD_TABLE_NAMES } from '../constants/records';
import type { ChangeSet, RecordByTable, RecordLists, RecordTableName, SyncedRecord } from '../types/records';
import { splitIntoChunks } from '../utils/collections';
import type { Database } from './database';
import { formatInsertClause } from './insertClause';
import { readUnarchivedTabs } from './launchTabs';
import { decodeRows, encodeRecords, getRecordColumns } from './recordRows';
import { buildSyncBaseAssignment, writeServerVersions } from './syncBases';
import { buildValueList } from './valueList';

/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/** Reads the records that satisfy `condition`, which may end with `order by` and `limit` clauses. */
export async function readRecordsWhere<Name extends RecordTableName>(
    database: Database,
    tableName: Name,
    condition: RawBuilder<unknown>,
): Promise<RecordByTable[Name][]> {
    const columns = sql.join(getRecordColumns(tableName).map(column => sql.id(column)));
    const { rows } = await sql<object>`select ${columns} from ${sql.id(tableName)} where ${condition}`.execute(
        database,
    );
    return decodeRows(tableName, rows);
}

/** Includes tombstones and archived tabs. */
export function readRecordsById<Name extends RecordTableName>(
    database: Database,
    tableName: Name,
    ids: readonly string[],
): Promise<RecordByTable[Name][]> {
    return readRecordsWhere(database, tableName, sql`id in ${buildValueList(ids)}`);
}

/** Includes archived tabs. */
export function readSpaceRecords<Name extends 'tabs' | 'folders' | 'splitGroups'>(
    database: Database,
    tableName: Name,
    spaceId: string,
): Promise<RecordByTable[Name][]> {
    return readRecordsWhere(database, tableName, sql`deleted = 0 and spaceId = ${spaceId}`);
}

/** Reads the records that the app holds in memory: all but tombstones and archived tabs. */
export async function readLaunchRecords(database: Database): Promise<RecordLists> {
    const isLive = sql`deleted = 0`;
    return {
        spaces: await readRecordsWhere(database, 'spaces', isLive),
        themes: await readRecordsWhere(database, 'themes', isLive),
        tabs: await readUnarchivedTabs(database),
        folders: await readRecordsWhere(database, 'folders', isLive),
        splitGroups: await readRecordsWhere(database, 'splitGroups', isLive),
        searchEngines: await readRecordsWhere(database, 'searchEngines', isLive),
        searchDefaults: await readRecordsWhere(database, 'searchDefaults', isLive),
    };
}

function buildUpsert(tableName: RecordTableName, records: readonly SyncedRecord[]): CompiledQuery {
    const columns = getRecordColumns(tableName);
    const rows = encodeRecords(tableName, records);
    const assignments = columns.map(column => `"${column}" = excluded."${column}"`).join(', ');
    return CompiledQuery.raw(
        `insert ${formatInsertClause(tableName, columns, rows.length)}
        on conflict (id) do update set ${assignments}, ${buildSyncBaseAssignment(tableName)}`,
        rows.flat(),
    );
}

export async function writeChanges(transaction: Database, changes: ChangeSet): Promise<void> {
    for (const tableName of RECORD_TABLE_NAMES) {
        for (const records of splitIntoChunks<SyncedRecord>(changes[tableName] ?? [], MAX_ROWS_PER_STATEMENT)) {
            await transaction.executeQuery(buildUpsert(tableName, records));
        }
    }
    await writeServerVersions(transaction, changes.serverVersions ?? []);
}

/** Undefined for the private store and for the store of a deleted Space. */
export async function readSpaceIdOfStore(database: Database, dataStoreId: string): Promise<string | undefined> {
    const query = database.selectFrom('spaces').select('id');
    const space = await query.where('dataStoreId', '=', dataStoreId).where('deleted', '=', 0).executeTakeFirst();
    return space?.id;
}
