import { deleteUnreferencedSecrets } from '../../storage/loginSecrets';
import { logError } from '../../utils/log';
import { createSerialQueue } from '../../utils/serialQueue';
import type { EffectContext } from '../core/effectContext';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { loginsChanged } from './loginsSlice';

const getLoginQueue = definePerStoreValue(createSerialQueue);

/** Dispatches `task` when no other login task is running. A task must not wait for another one. */
export function enqueueLoginTask<Result>(task: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
    return dispatch => {
        const enqueueTask = dispatch(getLoginQueue());
        return enqueueTask(() => dispatch(task));
    };
}

/** Deletes the secrets that no login refers to. Must run as, or inside, a login task. */
function cleanUpSecrets(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { database, services }) =>
        deleteUnreferencedSecrets(database, services.secretStore).catch(error =>
            logError('Secret cleanup failed; the next write or launch retries it', error),
        );
}

/** Every write to logins goes through here. Afterwards, even on failure, the secrets that it released are deleted. */
export function enqueueLoginWrite<Result>(write: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
    return enqueueLoginTask(async dispatch => {
        try {
            return await dispatch(write);
        } finally {
            dispatch(loginsChanged());
            await dispatch(cleanUpSecrets());
        }
    });
}

/** Finishes the deletions, and rolls back the saves, that an earlier process left incomplete. */
export function recoverInterruptedLoginWrites({ dispatch }: EffectContext): void {
    dispatch(enqueueLoginTask(cleanUpSecrets()));
}
