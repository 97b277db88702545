import type { Database } from '../../storage/database';
import { writeChanges } from '../../storage/records';
import type { ChangeSet } from '../../types/records';
import { stampChanges } from '../../utils/records/records';
import { createYielder } from '../../utils/timeSlicing';
import type { AppThunk, RootState } from '../core/types';
import { getCommitQueue, getServerTime } from './commitChanges';
import { changesCommitted } from './recordsReducer';

/** Passes new records to `writeBatch`. A record may refer only to stored ones and to those passed before it. */
export type BatchRule<Result> = (
    state: RootState,
    writeBatch: (batch: ChangeSet) => Promise<void>,
    transaction: Database,
) => Promise<Result>;

/**
 * A user commit that adds more records than one time slice can stamp or reduce. It is one transaction, after which
 * Redux receives a batch at a time. Resolves the result of `rule`. Unlike `commitChanges`, it rejects on failure.
 */
export function commitBatches<Result>(rule: BatchRule<Result>): AppThunk<Promise<Result>> {
    return (dispatch, getState, { database }) => {
        const enqueueTask = dispatch(getCommitQueue());
        return enqueueTask(async () => {
            const stampedBatches: ChangeSet[] = [];
            const serverTime = getServerTime(getState(), Date.now());
            const result = await database.transaction().execute(transaction => {
                function writeBatch(batch: ChangeSet): Promise<void> {
                    const changes = stampChanges(batch, serverTime);
                    stampedBatches.push(changes);
                    return writeChanges(transaction, changes);
                }
                return rule(getState(), writeBatch, transaction);
            });
            const yieldIfDue = createYielder();
            for (const changes of stampedBatches) {
                await yieldIfDue();
                dispatch(changesCommitted({ changes, origin: 'user' }));
            }
            return result;
        });
    };
}
