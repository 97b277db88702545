import { sql } from 'kysely';
import { RECORD_TABLE_NAMES } from '../constants/records';
import type { RecordLists } from '../types/records';
import type { WireRecord } from '../types/syncClient';
import { groupByKey } from '../utils/collections';
import type { Database } from './database';
import { readRecordsWhere } from './records';
import { updateSyncState } from './syncState';

const IS_DIRTY = sql`syncedChangeId is not changeId`;

/** Reads, as of one moment, every record whose version the server is not known to hold. */
export function readDirtyRecords(database: Database): Promise<RecordLists> {
    return database.transaction().execute(async transaction => ({
        spaces: await readRecordsWhere(transaction, 'spaces', IS_DIRTY),
        themes: await readRecordsWhere(transaction, 'themes', IS_DIRTY),
        // The deletion of an auto-archived tab is local to this device.
        tabs: await readRecordsWhere(transaction, 'tabs', sql`${IS_DIRTY} and not (deleted and isAutoArchived)`),
        folders: await readRecordsWhere(transaction, 'folders', IS_DIRTY),
        splitGroups: await readRecordsWhere(transaction, 'splitGroups', IS_DIRTY),
        searchEngines: await readRecordsWhere(transaction, 'searchEngines', IS_DIRTY),
        searchDefaults: await readRecordsWhere(transaction, 'searchDefaults', IS_DIRTY),
    }));
}

/** Dequeues the given versions. A record that was edited since has another `changeId`, and stays dirty. */
export async function markVersionsSynced(transaction: Database, versions: readonly WireRecord[]): Promise<void> {
    for (const [tableName, records] of groupByKey(versions, ({ type }) => type)) {
        const changeIdById = JSON.stringify(Object.fromEntries(records.map(({ id, changeId }) => [id, changeId])));
        await sql`
            update ${sql.id(tableName)} set syncedChangeId = changeId
            where (id, changeId) in (select key, value from json_each(${changeIdById}))
        `.execute(transaction);
    }
}

/** Makes the next sync pull and push every record. */
export async function resetSyncProgress(transaction: Database): Promise<void> {
    for (const tableName of RECORD_TABLE_NAMES) {
        await transaction.updateTable(tableName).set({ syncedChangeId: null }).execute();
    }
    await updateSyncState(transaction, { changeToken: null });
}
