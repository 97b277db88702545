import type { Database } from '../../storage/database';
import { writeChanges } from '../../storage/records';
import type { ChangeOrigin, ChangeSet } from '../../types/records';
import { stampChanges } from '../../utils/records/records';
import { createSerialQueue } from '../../utils/serialQueue';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk, RootState } from '../core/types';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../notice/reportFailure';
import { changesCommitted } from './recordsReducer';

/**
 * Computes the changes from the current state, or throws a `RefusalError`. `transaction` reads the rows that are not
 * in memory (archived tabs, tombstones) and writes other tables atomically with the changes.
 */
export type ChangeRule = (state: RootState, now: number, transaction: Database) => ChangeSet | Promise<ChangeSet>;

export interface CommitOptions {
    /** Defaults to `user`. */
    origin?: ChangeOrigin;
}

export const getCommitQueue = definePerStoreValue(createSerialQueue);

/** The time with which a user commit at `now` stamps its records. */
export function getServerTime(state: RootState, now: number): number {
    return Math.round(now + state.settings.serverClockOffsetMs);
}

/**
 * Changes stored records. Runs `rule` on a serial queue, writes its result in one transaction, then
 * updates Redux. Resolves the committed changes, or null after a refusal or failure, which it has shown to the user.
 */
export function commitChanges(rule: ChangeRule, options: CommitOptions = {}): AppThunk<Promise<ChangeSet | null>> {
    const { origin = 'user' } = options;
    return (dispatch, getState, { database }) => {
        const writeRuleResult = async (transaction: Database): Promise<ChangeSet> => {
            const state = getState();
            const now = Date.now();
            const result = await rule(state, now, transaction);
            const changes = origin === 'user' ? stampChanges(result, getServerTime(state, now)) : result;
            await writeChanges(transaction, changes);
            return changes;
        };
        const enqueueTask = dispatch(getCommitQueue());
        return enqueueTask(async () => {
            try {
                const changes = await database.transaction().execute(writeRuleResult);
                dispatch(changesCommitted({ changes, origin }));
                return changes;
            } catch (error) {
                dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE));
                return null;
            }
        });
    };
}

/** `commitChanges` for a caller that needs to know only whether the commit succeeded. */
export function attemptCommit(rule: ChangeRule, options?: CommitOptions): AppThunk<Promise<boolean>> {
    return async dispatch => (await dispatch(commitChanges(rule, options))) !== null;
}

/** Resolves once the commits that are queued now have ended. */
export function waitForCommits(): AppThunk<Promise<void>> {
    return dispatch => {
        const enqueueTask = dispatch(getCommitQueue());
        return enqueueTask(async () => {});
    };
}
