import type { SafeParseResult } from 'valibot';
import type { PushResult, WireRecord } from '../src/types/syncClient';
import { compareVersions } from '../src/utils/sync/syncComparator';
import { getRecordKey, type pushedRecordSchema } from '../src/utils/sync/syncProtocol';
import { describeIssues } from './describeIssues';

const MAX_STAMP_LEAD_MS = 60_000;

interface PushContext {
    /** The stored versions of the pushed records. */
    storedRecords: readonly WireRecord[];
    /** How many more live records the account may hold. */
    remainingRecordCount: number;
    remainingTombstoneCount: number;
    serverTime: number;
    isInsertOnly: boolean;
}

export interface PushPlan {
    results: PushResult[];
    recordsToWrite: WireRecord[];
    /** The change in the number of live records. */
    recordCountDelta: number;
    tombstoneCountDelta: number;
}

/** Decides the result of each pushed record, and which of them to write. */
export function planPush(
    parsedRecords: readonly SafeParseResult<typeof pushedRecordSchema>[],
    { storedRecords, remainingRecordCount, remainingTombstoneCount, serverTime, isInsertOnly }: PushContext,
): PushPlan {
    const storedByKey = new Map(storedRecords.map(record => [getRecordKey(record), record]));
    const writesByKey = new Map<string, WireRecord>();
    let recordCountDelta = 0;
    let tombstoneCountDelta = 0;

    const results = parsedRecords.map((parseResult): PushResult => {
        if (!parseResult.success) {
            return {
                status: 'rejected',
                reason: 'invalidRecord',
                message: describeIssues(parseResult.issues, 'record'),
            };
        }
        const { baseChangeId, ...record } = parseResult.output;
        if (record.updatedAt > serverTime + MAX_STAMP_LEAD_MS) {
            const message = `updatedAt=${record.updatedAt} is over ${MAX_STAMP_LEAD_MS} ms ahead of serverTime=${serverTime}`;
            return { status: 'rejected', reason: 'futureStamp', message };
        }
        const key = getRecordKey(record);
        const currentRecord = writesByKey.get(key) ?? storedByKey.get(key);
        if (currentRecord) {
            const comparison = compareVersions(record, currentRecord);
            const hasStaleBase = baseChangeId !== undefined && baseChangeId !== currentRecord.changeId;
            if (isInsertOnly || comparison < 0 || (comparison > 0 && hasStaleBase)) {
                return { status: 'superseded', record: currentRecord };
            }
            if (comparison === 0) {
                return { status: 'accepted' };
            }
        } else if (record.deleted && tombstoneCountDelta >= remainingTombstoneCount) {
            // It deletes nothing here. If it displaced another, devices that resync would displace each other's forever.
            return { status: 'accepted' };
        }
        const liveCountChange = Number(!record.deleted) - Number(currentRecord?.deleted === false);
        if (liveCountChange > 0 && recordCountDelta >= remainingRecordCount) {
            return { status: 'rejected', reason: 'recordLimit', message: 'Account is at MAX_RECORDS_PER_ACCOUNT' };
        }
        recordCountDelta += liveCountChange;
        tombstoneCountDelta += Number(record.deleted) - Number(currentRecord?.deleted === true);
        writesByKey.set(key, record);
        return { status: 'accepted' };
    });

    return { results, recordsToWrite: [...writesByKey.values()], recordCountDelta, tombstoneCountDelta };
}
