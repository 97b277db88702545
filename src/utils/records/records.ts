import { v4 as createUuid } from 'uuid';
import { RECORD_TABLE_NAMES } from '../../constants/records';
import type { ChangeSet, RecordMaps, RecordTableName, SyncedRecord, Tab } from '../../types/records';

export type RecordMapCopies = Map<RecordTableName, Map<string, SyncedRecord>>;

function isHeldInMemory(record: SyncedRecord | Tab): boolean {
    return !record.deleted && !('state' in record && record.state === 'archived');
}

function mergeIntoMap(recordsById: Map<string, SyncedRecord>, changedRecords: readonly SyncedRecord[]): void {
    for (const record of changedRecords) {
        if (isHeldInMemory(record)) {
            recordsById.set(record.id, record);
        } else {
            recordsById.delete(record.id);
        }
    }
}

/**
 * Returns the records after `changes`. The map of an unchanged table keeps its identity. Consecutive calls that share
 * `mapCopies` copy each map once, and then change that copy in place.
 */
export function applyChanges(
    records: RecordMaps,
    changes: ChangeSet,
    mapCopies: RecordMapCopies = new Map(),
): RecordMaps {
    let nextRecords = records;
    for (const tableName of RECORD_TABLE_NAMES) {
        const changedRecords = changes[tableName];
        if (changedRecords?.length) {
            const recordsById = mapCopies.get(tableName) ?? new Map<string, SyncedRecord>(records[tableName]);
            mapCopies.set(tableName, recordsById);
            mergeIntoMap(recordsById, changedRecords);
            nextRecords = { ...nextRecords, [tableName]: recordsById };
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
