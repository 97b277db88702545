import { sql } from 'kysely';
import { RECORD_TABLE_NAMES } from '../constants/records';
import type { RecordEntry, RecordTableName } from '../types/records';
import type { Database } from './database';
import { readRecordsById } from './records';
import { updateSyncState } from './syncState';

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

/** Makes the next sync pull and push every record. */
export async function resetSyncProgress(transaction: Database): Promise<void> {
    for (const tableName of RECORD_TABLE_NAMES) {
        await transaction.updateTable(tableName).set({ syncedChangeId: null, syncBase: null }).execute();
    }
    await updateSyncState(transaction, { changeToken: null });
}
