import { v4 as createUuid } from 'uuid';
import { RECORD_TABLE_NAMES } from '../constants/records';
import type { Database } from '../storage/database';
import { readRecordsById } from '../storage/records';
import { markQueueAsSent, readQueuedRecords } from '../storage/syncQueue';
import { readAllSpaces } from '../storage/syncSpaces';
import { readSyncState, updateSyncState } from '../storage/syncState';
import type { AppThunk } from '../store/core/types';
import type { ChangeSet, RecordEntry } from '../types/records';
import type { PushedRecord, PushResult, RejectionReason } from '../types/syncClient';
import { decodeWireRecords, encodeWireRecord } from '../utils/sync/syncCodec';
import { MAX_PAGE_RECORD_COUNT, MAX_PAYLOAD_LENGTH, takePage } from '../utils/sync/syncProtocol';
import { SyncRequestError } from '../utils/sync/syncRequestError';
import { commitOrThrow } from './commitOrThrow';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import type { SyncSession } from './syncSession';

/** A merged or restamped record is pushed again. One that is still queued after this many rounds waits for the next sync. */
const MAX_ROUND_COUNT = 3;

interface OutgoingRecord extends RecordEntry {
    wireRecord: PushedRecord;
}

interface PushOutcome extends RecordEntry {
    status: 'accepted' | 'superseded' | RejectionReason;
}

async function prepareOutgoingRecords(transaction: Database): Promise<OutgoingRecord[]> {
    const queuedRecords = await readQueuedRecords(transaction);
    if (queuedRecords.length === 0) {
        return [];
    }
    await markQueueAsSent(transaction);
    const { skippedRecordIds } = await readSyncState(transaction);
    const syncIdBySpaceId = new Map((await readAllSpaces(transaction)).map(({ id, syncId }) => [id, syncId]));
    return queuedRecords.map(({ syncedChangeId, ...entry }) => {
        const wireRecord = encodeWireRecord(entry, syncIdBySpaceId);
        // A version that this release cannot read cannot be merged, so the server keeps the newer of the two.
        const baseChangeId = skippedRecordIds.includes(wireRecord.id) ? undefined : syncedChangeId;
        return { ...entry, wireRecord: { ...wireRecord, baseChangeId } };
    });
}

function toOutcome(entry: RecordEntry, result: PushResult): PushOutcome {
    return { ...entry, status: result.status === 'rejected' ? result.reason : result.status };
}

/** Pushes one page, dequeues the accepted records, and merges the versions that superseded any of the others. */
function pushPage(session: SyncSession, entries: OutgoingRecord[]): AppThunk<Promise<PushOutcome[]>> {
    return async (dispatch, _getState, { database }) => {
        const syncState = await readSyncState(database);
        const records = entries.map(({ wireRecord }) => wireRecord);
        const pushId = createUuid();
        await updateSyncState(database, { pendingPushId: pushId });
        const { results, changeToken } = await session.push({ changeToken: syncState.changeToken, records, pushId });
        if (results.length !== records.length) {
            throw new SyncRequestError('refused', `resultCount=${results.length}; expected ${records.length}`);
        }
        const acceptedEntries = entries.filter((_entry, index) => results[index].status === 'accepted');
        const acceptedIds = new Set(acceptedEntries.map(({ wireRecord }) => wireRecord.id));
        const skippedRecordIds = JSON.stringify(syncState.skippedRecordIds.filter(id => !acceptedIds.has(id)));
        const supersedingRecords = results.flatMap(result => (result.status === 'superseded' ? result.record : []));
        await dispatch(
            commitOrThrow('sync', async (state, now, transaction) => {
                await updateSyncState(transaction, { changeToken, pendingPushId: null, skippedRecordIds });
                const changes = await mergeRemoteRecords(state, now, transaction, [
                    decodeWireRecords(supersedingRecords),
                ]);
                return { ...changes, serverVersions: [...(changes.serverVersions ?? []), ...acceptedEntries] };
            }),
        );
        return entries.map((entry, index) => toOutcome(entry, results[index]));
    };
}

function isNewRecord({ wireRecord }: OutgoingRecord): boolean {
    return wireRecord.baseChangeId === null && !wireRecord.deleted;
}

/** Splits off all new records but one, which tests whether the account has room again after the deletions. */
function splitAfterProbe(entries: readonly OutgoingRecord[]): OutgoingRecord[][] {
    const newEntries = entries.filter(isNewRecord);
    return [[...entries.filter(entry => !isNewRecord(entry)), ...newEntries.slice(0, 1)], newEntries.slice(1)];
}

/** Sends no further new record once the server has rejected one for the record limit. */
function pushBatches(session: SyncSession, batches: OutgoingRecord[][]): AppThunk<Promise<PushOutcome[]>> {
    return async dispatch => {
        const outcomes: PushOutcome[] = [];
        let isAtLimit = false;
        for (const unsentEntries of batches) {
            while (unsentEntries.length > 0) {
                const candidates = unsentEntries.splice(0, MAX_PAGE_RECORD_COUNT);
                const entries = isAtLimit ? candidates.filter(entry => !isNewRecord(entry)) : candidates;
                const pageLength = takePage(entries.map(({ wireRecord }) => wireRecord)).length;
                unsentEntries.unshift(...entries.splice(pageLength));
                const pageOutcomes: PushOutcome[] = pageLength > 0 ? await dispatch(pushPage(session, entries)) : [];
                isAtLimit ||= pageOutcomes.some(({ status }) => status === 'recordLimit');
                outcomes.push(...pageOutcomes);
            }
        }
        return outcomes;
    };
}

function pushQueuedRecords(session: SyncSession): AppThunk<Promise<PushOutcome[]>> {
    return async (dispatch, getState, { database }) => {
        const entries = await database.transaction().execute(prepareOutgoingRecords);
        // An oversized record might fit in no page, so it is rejected here.
        const isOversized = ({ wireRecord }: OutgoingRecord): boolean => wireRecord.payload.length > MAX_PAYLOAD_LENGTH;
        const outcomes = entries
            .filter(isOversized)
            .map((entry): PushOutcome => ({ ...entry, status: 'invalidRecord' }));
        const validEntries = entries.filter(entry => !isOversized(entry));
        const batches = getState().sync.errorKind === 'recordLimit' ? splitAfterProbe(validEntries) : [validEntries];
        return outcomes.concat(await dispatch(pushBatches(session, batches)));
    };
}

/** Stamps the records with the corrected time. Their stamps are reset first, because a stamp otherwise only rises. */
function restampRecords(entries: readonly RecordEntry[]): AppThunk<Promise<ChangeSet>> {
    return commitOrThrow('user', async (_state, _now, transaction) => {
        const tables = [];
        for (const tableName of RECORD_TABLE_NAMES) {
            const ids = entries.filter(entry => entry.tableName === tableName).map(({ record }) => record.id);
            const records = await readRecordsById(transaction, tableName, ids);
            tables.push([tableName, records.map(record => ({ ...record, updatedAt: 0 }))]);
        }
        return Object.fromEntries(tables);
    });
}

/** Resolves the reason for each record that the server rejected. Those records stay queued. */
export function pushChanges(session: SyncSession): AppThunk<Promise<RejectionReason[]>> {
    const needsAnotherRound = ({ status }: PushOutcome): boolean => status === 'superseded' || status === 'futureStamp';
    return async dispatch => {
        let outcomes = await dispatch(pushQueuedRecords(session));
        for (let roundCount = 1; roundCount < MAX_ROUND_COUNT && outcomes.some(needsAnotherRound); roundCount++) {
            await dispatch(restampRecords(outcomes.filter(({ status }) => status === 'futureStamp')));
            outcomes = await dispatch(pushQueuedRecords(session));
        }
        return outcomes.flatMap(({ status }) => (status === 'accepted' || status === 'superseded' ? [] : status));
    };
}
