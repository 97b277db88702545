import { millisecondsInDay } from 'date-fns/constants';
import type { SyncedRecord } from '../../types/records';

export type RecordVersion = Omit<SyncedRecord, 'id'>;

function getUtcDay(timestamp: number): number {
    return Math.floor(timestamp / millisecondsInDay);
}

/**
 * The conflict rule of both the app and the server: the greatest (UTC day, deleted, updatedAt, changeId) wins.
 * Returns a positive number if `left` wins, a negative one if `right` wins, and 0 if they are the same version.
 */
export function compareVersions(left: RecordVersion, right: RecordVersion): number {
    return (
        getUtcDay(left.updatedAt) - getUtcDay(right.updatedAt) ||
        Number(left.deleted) - Number(right.deleted) ||
        left.updatedAt - right.updatedAt ||
        // Not localeCompare, whose order depends on the device's locale.
        Number(left.changeId > right.changeId) - Number(left.changeId < right.changeId)
    );
}
