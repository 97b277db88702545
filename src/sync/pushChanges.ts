import { RECORD_TABLE_NAMES } from '../constants/records';
import { readRecordsById } from '../storage/records';
import { markVersionsSynced, readDirtyRecords } from '../storage/syncQueue';
import { readSyncState, updateSyncState } from '../storage/syncState';
import type { AppThunk } from '../store/core/types';
import type { ChangeSet } from '../types/records';
import type { RejectionReason, WireRecord } from '../types/syncClient';
import { decodeWireRecords, encodeWireRecords } from '../utils/sync/syncCodec';
import { MAX_PAYLOAD_LENGTH, takePage } from '../utils/sync/syncProtocol';
import { SyncRequestError } from '../utils/sync/syncRequestError';
import { commitOrThrow } from './commitOrThrow';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import type { SyncSession } from './syncSession';

interface Rejection {
    record: WireRecord;
    reason: RejectionReason;
}

/** Pushes one page, dequeues all but the rejected records, and applies the versions that superseded any of them. */
function pushPage(session: SyncSession, records: WireRecord[]): AppThunk<Promise<Rejection[]>> {
    return async (dispatch, _getState, { database }) => {
        const syncState = await readSyncState(database);
        const { results, changeToken } = await session.push({ changeToken: syncState.changeToken, records });
        if (results.length !== records.length) {
            throw new SyncRequestError('refused', `resultCount=${results.length}; expected ${records.length}`);
        }
        const settledRecords = records.filter((_record, index) => results[index].status !== 'rejected');
        const acceptedIds = new Set(
            records.flatMap(({ id }, index) => (results[index].status === 'accepted' ? id : [])),
        );
        const skippedRecordIds = JSON.stringify(syncState.skippedRecordIds.filter(id => !acceptedIds.has(id)));
        const supersedingRecords = results.flatMap(result => (result.status === 'superseded' ? result.record : []));
        await dispatch(
            commitOrThrow('sync', async (state, _now, transaction) => {
                await updateSyncState(transaction, { changeToken, skippedRecordIds });
                await markVersionsSynced(transaction, settledRecords);
                return mergeRemoteRecords(state, transaction, [decodeWireRecords(supersedingRecords)]);
            }),
        );
        return results.flatMap((result, index) =>
            result.status === 'rejected' ? { record: records[index], reason: result.reason } : [],
        );
    };
}

function pushDirtyRecords(session: SyncSession): AppThunk<Promise<Rejection[]>> {
    return async (dispatch, _getState, { database }) => {
        const dirtyRecords = encodeWireRecords(await readDirtyRecords(database));
        // An oversized record might fit in no page, so it is rejected here.
        const queuedRecords = dirtyRecords.filter(({ payload }) => payload.length <= MAX_PAYLOAD_LENGTH);
        const rejections = dirtyRecords
            .filter(({ payload }) => payload.length > MAX_PAYLOAD_LENGTH)
            .map((record): Rejection => ({ record, reason: 'invalidRecord' }));
        while (queuedRecords.length > 0) {
            const page = takePage(queuedRecords);
            queuedRecords.splice(0, page.length);
            rejections.push(...(await dispatch(pushPage(session, page))));
        }
        return rejections;
    };
}

/** Stamps the records with the corrected time. Their stamps are reset first, because a stamp otherwise only rises. */
function restampRecords(wireRecords: readonly WireRecord[]): AppThunk<Promise<ChangeSet>> {
    return commitOrThrow('user', async (_state, _now, transaction) => {
        const tables = [];
        for (const tableName of RECORD_TABLE_NAMES) {
            const ids = wireRecords.filter(({ type }) => type === tableName).map(({ id }) => id);
            const records = await readRecordsById(transaction, tableName, ids);
            tables.push([tableName, records.map(record => ({ ...record, updatedAt: 0 }))]);
        }
        return Object.fromEntries(tables);
    });
}

/** Resolves the reason for each record that the server rejected. Those records stay queued. */
export function pushChanges(session: SyncSession): AppThunk<Promise<RejectionReason[]>> {
    return async dispatch => {
        let rejections = await dispatch(pushDirtyRecords(session));
        const futureRecords = rejections.flatMap(({ record, reason }) => (reason === 'futureStamp' ? record : []));
        if (futureRecords.length > 0) {
            await dispatch(restampRecords(futureRecords));
            rejections = await dispatch(pushDirtyRecords(session));
        }
        return rejections.map(({ reason }) => reason);
    };
}
