import { v4 as createUuid } from 'uuid';
import { RECORD_TABLE_NAMES } from '../../constants/records';
import type { ChangeSet, RecordMaps, SyncedRecord, Tab } from '../../types/records';

function isHeldInMemory(record: SyncedRecord | Tab): boolean {
    return !record.deleted && !('state' in record && record.state === 'archived');
}

function mergeIntoMap(
    recordsById: ReadonlyMap<string, SyncedRecord>,
    changedRecords: readonly SyncedRecord[],
): ReadonlyMap<string, SyncedRecord> {
    const mergedRecords = new Map(recordsById);
    for (const record of changedRecords) {
        if (isHeldInMemory(record)) {
            mergedRecords.set(record.id, record);
        } else {
            mergedRecords.delete(record.id);
        }
    }
    return mergedRecords;
}

/** Returns the records after `changes`. The map of an unchanged table keeps its identity. */
export function applyChanges(records: RecordMaps, changes: ChangeSet): RecordMaps {
    let nextRecords = records;
    for (const tableName of RECORD_TABLE_NAMES) {
        const changedRecords = changes[tableName];
        if (changedRecords?.length) {
            nextRecords = { ...nextRecords, [tableName]: mergeIntoMap(records[tableName], changedRecords) };
        }
    }
    return nextRecords;
}

/** Stamps each changed record with `time`, or just above its previous stamp if that is later. */
export function stampChanges(changes: ChangeSet, time: number): ChangeSet {
    const changeId = createUuid();
    const stampRecord = (record: SyncedRecord): SyncedRecord => ({
        ...record,
        changeId,
        updatedAt: Math.max(time, record.updatedAt + 1),
    });
    const stampedTables = RECORD_TABLE_NAMES.map(tableName => [tableName, changes[tableName]?.map(stampRecord)]);
    return { ...changes, ...Object.fromEntries(stampedTables) };
}
