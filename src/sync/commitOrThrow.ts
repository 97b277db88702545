import type { AppThunk } from '../store/core/types';
import { commitChanges, type ChangeRule } from '../store/records/commitChanges';
import type { ChangeOrigin, ChangeSet } from '../types/records';

/** `commitChanges` for a step that the rest of a sync depends on. */
export function commitOrThrow(origin: ChangeOrigin, rule: ChangeRule): AppThunk<Promise<ChangeSet>> {
    return async dispatch => {
        const changes = await dispatch(commitChanges(rule, { origin }));
        if (!changes) {
            throw new Error(`Commit with origin=${origin} failed`);
        }
        return changes;
    };
}
