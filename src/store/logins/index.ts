import type { Effect, EffectContext } from '../core/effectContext';
import { clearReplacedSpaceState } from './clearReplacedSpaceState';
import { handleLoginMessages } from './handleLoginMessages';
import { cleanUpSecrets, enqueueLoginTask } from './loginQueue';
import { loginsReducer } from './loginsSlice';
import { lockPasswordsInBackground } from './passwordLock';

/** Finishes the deletions, and rolls back the saves, that an earlier process left incomplete. */
function recoverInterruptedWrites({ dispatch }: EffectContext): void {
    dispatch(enqueueLoginTask(cleanUpSecrets()));
}

export const loginReducers = { logins: loginsReducer };

export const loginEffects: Effect[] = [
    recoverInterruptedWrites,
    handleLoginMessages,
    lockPasswordsInBackground,
    clearReplacedSpaceState,
];
