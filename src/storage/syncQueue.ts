import { sql } from 'kysely';
import { RECORD_TABLE_NAMES } from '../constants/records';
import type { RecordEntry, RecordTableName } from '../types/records';
import { getRecordKey } from '../utils/sync/syncProtocol';
import type { Database } from './database';
import { readRecordsById } from './records';
import { updateSyncState } from './syncState';
import { buildValueList } from './valueList';

export interface QueuedRecord extends RecordEntry {
    syncedChangeId: string | null;
}

async function readTableQueue(transaction: Database, tableName: RecordTableName): Promise<QueuedRecord[]> {
    // The deletion of an auto-archived tab is local to this device.
    const tabClause = tableName === 'tabs' ? sql`and not (deleted and isAutoArchived)` : sql``;
    const { rows } = await sql<{ id: string; syncedChangeId: string | null }>`
        select id, syncedChangeId from ${sql.id(tableName)} where syncedChangeId is not changeId ${tabClause}
    `.execute(transaction);
    const syncedChangeIdById = new Map(rows.map(({ id, syncedChangeId }) => [id, syncedChangeId]));
    const records = await readRecordsById(transaction, tableName, [...syncedChangeIdById.keys()]);
    return records.map(record => ({ tableName, record, syncedChangeId: syncedChangeIdById.get(record.id) ?? null }));
}

/** Reads every record whose version the server is not known to hold. */
export async function readQueuedRecords(transaction: Database): Promise<QueuedRecord[]> {
    const queues: QueuedRecord[][] = [];
    for (const tableName of RECORD_TABLE_NAMES) {
        queues.push(await readTableQueue(transaction, tableName));
    }
    return queues.flat();
}

/** Notes which version of each queued record is about to be pushed. */
export async function markQueueAsSent(transaction: Database): Promise<void> {
    for (const tableName of RECORD_TABLE_NAMES) {
        await sql`
            update ${sql.id(tableName)} set sentChangeId = changeId, sentVersion = null
            where syncedChangeId is not changeId and sentChangeId is not changeId
        `.execute(transaction);
    }
    await updateSyncState(transaction, { pendingPushId: null });
}

/** Does for the records that a push stored what its response would have done, had it arrived. */
export async function acknowledgeSentRecords(transaction: Database, recordKeys: readonly string[]): Promise<void> {
    for (const tableName of recordKeys.length > 0 ? RECORD_TABLE_NAMES : []) {
        const keyPrefix = getRecordKey({ type: tableName, id: '' });
        const ids = recordKeys.filter(key => key.startsWith(keyPrefix)).map(key => key.slice(keyPrefix.length));
        await sql`
            update ${sql.id(tableName)}
            set syncedChangeId = sentChangeId, syncBase = sentVersion, sentChangeId = null, sentVersion = null
            where id in ${buildValueList(ids)} and sentChangeId is not null
        `.execute(transaction);
    }
}

/** Makes the next sync pull and push every record. */
export async function resetSyncProgress(transaction: Database): Promise<void> {
    for (const tableName of RECORD_TABLE_NAMES) {
        await transaction.updateTable(tableName).set({ syncedChangeId: null, syncBase: null }).execute();
    }
    await updateSyncState(transaction, { changeToken: null, pendingPushId: null });
}
