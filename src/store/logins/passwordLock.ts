import type { AuthenticationResult } from '../../types/device';
import { logError } from '../../utils/log';
import { RefusalError } from '../../utils/refusalError';
import type { EffectContext } from '../core/effectContext';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk, RootState } from '../core/types';
import { selectIsUnlocked, selectLockStatus, selectLoginSpaceName } from './loginSelectors';
import { lockChanged } from './loginsSlice';

/** A file picker that stays open for longer than this is treated as the user having left the app. */
export const FILE_PICKER_TIMEOUT_MS = 120_000;

/** The time until which an open file picker exempts the app from locking in the background; 0 without a picker. */
const getLockExemption = definePerStoreValue(() => ({ expiresAt: 0 }));

export function requireUnlocked(state: RootState, spaceId: string): void {
    if (!selectIsUnlocked(state, spaceId)) {
        throw new RefusalError('Unlock Passwords and try again.');
    }
}

/** Shows the system's prompt. It never rejects. */
export function authenticateUser(reason: string): AppThunk<Promise<AuthenticationResult>> {
    return (_dispatch, _getState, { services }) =>
        services.deviceAuthenticator.authenticateUser(reason).catch(error => {
            logError('Device authentication failed', error);
            return 'failed';
        });
}

export function unlockPasswords(spaceId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        dispatch(lockChanged({ spaceId, status: 'authenticating' }));
        const reason = `Unlock the passwords in ${selectLoginSpaceName(getState(), spaceId)}`;
        const status = await dispatch(authenticateUser(reason));
        // The screen may have closed while the prompt was showing.
        if (selectLockStatus(getState(), spaceId) === 'authenticating') {
            dispatch(lockChanged({ spaceId, status }));
        }
    };
}

function lockPasswords(): AppThunk {
    return (dispatch, getState) => {
        const { lock } = getState().logins;
        if (lock?.status === 'authenticated') {
            dispatch(lockChanged({ ...lock, status: 'locked' }));
        }
    };
}

/** Android's file picker is another activity, so it sends the app to the background although the user has not left. */
export function runFilePicker<Result>(showPicker: () => Promise<Result>): AppThunk<Promise<Result>> {
    return async dispatch => {
        const exemption = dispatch(getLockExemption());
        const expiresAt = Date.now() + FILE_PICKER_TIMEOUT_MS;
        exemption.expiresAt = expiresAt;
        try {
            return await showPicker();
        } finally {
            exemption.expiresAt = 0;
            if (Date.now() > expiresAt) {
                dispatch(lockPasswords());
            }
        }
    };
}

/** The exemption ends by time, because a picker that the system dismisses never settles its promise. */
export function lockPasswordsInBackground({ dispatch, onBackground, onForeground }: EffectContext): void {
    /** The expiry of the exemption under which the app went to the background, or null. */
    let lockDeadline: number | null = null;

    onBackground(() => {
        const { expiresAt } = dispatch(getLockExemption());
        if (Date.now() > expiresAt) {
            dispatch(lockPasswords());
        } else {
            lockDeadline = expiresAt;
        }
    });
    onForeground(() => {
        if (lockDeadline !== null && Date.now() > lockDeadline) {
            dispatch(lockPasswords());
        }
        lockDeadline = null;
    });
}
