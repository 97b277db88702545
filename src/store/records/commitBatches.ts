import { RECORD_TABLE_NAMES } from '../../constants/records';
import type { Database } from '../../storage/database';
import { writeChanges } from '../../storage/records';
import type { ChangeSet, RecordLists, SyncedRecord } from '../../types/records';
import { applyChanges, type RecordMapCopies } from '../../utils/records/records';
import { updateTabLists } from '../../utils/sidebar/tabLists';
import type { AppThunk, RootState } from '../core/types';
import { getCommitQueue } from './commitChanges';
import { changesCommitted } from './recordsReducer';

/** Passes each record, with its stamp, to `writeBatch` at most once. */
export type BatchRule<Result> = (
    state: RootState,
    writeBatch: (batch: Partial<RecordLists>) => Promise<void>,
    transaction: Database,
) => Promise<Result>;

function concatBatches(batches: readonly ChangeSet[]): ChangeSet {
    const noRecords: SyncedRecord[] = [];
    return Object.fromEntries(
        RECORD_TABLE_NAMES.map(name => [name, noRecords.concat(...batches.map(batch => batch[name] ?? []))]),
    );
}

/**
 * A user commit of more records than one time slice can write or reduce. It builds the next state a batch at a time,
 * within one transaction, and Redux receives it once. Resolves the result of `rule`, and rejects on failure.
 */
export function commitBatches<Result>(rule: BatchRule<Result>): AppThunk<Promise<Result>> {
    return (dispatch, getState, { database }) => {
        const enqueueTask = dispatch(getCommitQueue());
        return enqueueTask(async () => {
            const state = getState();
            const batches: ChangeSet[] = [];
            const mapCopies: RecordMapCopies = new Map();
            let nextRecords = state.records;

            function reduceBatch(changes: ChangeSet): void {
                const records = applyChanges(nextRecords, changes, mapCopies);
                const tabLists = updateTabLists(
                    nextRecords.tabListsBySpaceId,
                    state.records.tabs,
                    records.tabs,
                    changes.tabs ?? [],
                );
                nextRecords = { ...records, tabListsBySpaceId: tabLists };
                batches.push(changes);
            }

            const result = await database.transaction().execute(transaction => {
                async function writeBatch(batch: Partial<RecordLists>): Promise<void> {
                    await writeChanges(transaction, batch);
                    reduceBatch(batch);
                }
                return rule(state, writeBatch, transaction);
            });
            if (batches.length > 0) {
                dispatch(changesCommitted({ changes: concatBatches(batches), origin: 'user', nextRecords }));
            }
            return result;
        });
    };
}
