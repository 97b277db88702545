import type { SafeParseResult } from 'valibot';
import type { PushResult, WireRecord } from '../src/types/syncClient';
import { compareVersions } from '../src/utils/sync/syncComparator';
import { getRecordKey, type pushedRecordSchema } from '../src/utils/sync/syncProtocol';
import { describeIssues } from './describeIssues';

const MAX_STAMP_LEAD_MS = 60_000;

interface PushContext {
    /** The stored versions of the pushed records. */
    storedRecords: readonly WireRecord[];
    /** How many more records the account may hold. */
    remainingRecordCount: number;
    serverTime: number;
    isInsertOnly: boolean;
}

export interface PushPlan {
    results: PushResult[];
    recordsToWrite: WireRecord[];
    insertedRecordCount: number;
}

/** Decides the result of each pushed record, and which of them to write. */
export function planPush(
    parsedRecords: readonly SafeParseResult<typeof pushedRecordSchema>[],
    { storedRecords, remainingRecordCount, serverTime, isInsertOnly }: PushContext,
): PushPlan {
    const storedByKey = new Map(storedRecords.map(record => [getRecordKey(record), record]));
    const writesByKey = new Map<string, WireRecord>();
    let insertedRecordCount = 0;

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
        if (!currentRecord) {
            if (insertedRecordCount >= remainingRecordCount) {
                return { status: 'rejected', reason: 'recordLimit', message: 'Account is at MAX_RECORDS_PER_ACCOUNT' };
            }
            insertedRecordCount += 1;
            writesByKey.set(key, record);
            return { status: 'accepted' };
        }
        const comparison = compareVersions(record, currentRecord);
        const hasStaleBase = baseChangeId !== undefined && baseChangeId !== currentRecord.changeId;
        if (isInsertOnly || comparison < 0 || (comparison > 0 && hasStaleBase)) {
            return { status: 'superseded', record: currentRecord };
        }
        if (comparison > 0) {
            writesByKey.set(key, record);
        }
        return { status: 'accepted' };
    });

    return { results, recordsToWrite: [...writesByKey.values()], insertedRecordCount };
}
