import type { Database } from '../storage/database';
import { resetSyncProgress } from '../storage/syncQueue';
import { readSyncState, updateSyncState } from '../storage/syncState';
import type { AppThunk } from '../store/core/types';
import { noticeShown } from '../store/notice/noticeSlice';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../store/notice/reportFailure';
import { syncRequested, syncStateChanged } from '../store/syncStatus/syncSlice';
import type { SyncDisabledReason } from '../types/sync';
import { readAccountKey } from '../utils/sync/syncIdToken';
import { isTokenRefusal } from '../utils/sync/syncRequestError';
import { getSessionQueue, ID_TOKEN_SECRET_REF, readIdToken } from './syncSession';

interface Credential {
    idToken: string;
    accountKey: string;
    userId: string;
}

const DISABLED_MESSAGES: Record<SyncDisabledReason, string> = {
    accountDeleted: 'Sync is off because its data was deleted from another device.',
    credentialRevoked: 'Sync is off because its account is no longer signed in.',
};

/** Loads the stored state, and syncs if sync is on. */
export function resumeSync(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, services }) => {
        const { isEnabled, disabledReason, lastSyncAt } = await readSyncState(database);
        dispatch(
            syncStateChanged({
                isEnabled: isEnabled && services.syncClient !== null,
                lastSyncAt,
                errorKind: disabledReason,
            }),
        );
        dispatch(syncRequested());
    };
}

/** Only the user retries a failure, because no request is made unasked while sync is off. */
function endRegistration(idToken: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        try {
            await services.syncClient?.unregisterDevice(idToken);
        } catch (error) {
            if (!isTokenRefusal(error)) {
                const action = { label: 'Retry', onPress: () => dispatch(endRegistration(idToken)) };
                dispatch(noticeShown({ message: "Sync is off, but Atoll couldn't sign out of the server.", action }));
            }
        }
    };
}

/** Makes the next sync a first one. */
async function resetAccountProgress(transaction: Database): Promise<void> {
    await resetSyncProgress(transaction);
    await updateSyncState(transaction, { hasPulled: 0, lastSyncAt: null });
}

interface DisableOptions {
    /** Shown until sync is turned on again. */
    disabledReason?: SyncDisabledReason | null;
    isAccountDeleted?: boolean;
}

/** Turns sync off, deletes the ID token and ends its registration. Edits stay queued. */
export function disableSync({ disabledReason = null, isAccountDeleted }: DisableOptions = {}): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, services }) => {
        try {
            await database.transaction().execute(async transaction => {
                if (isAccountDeleted) {
                    await resetAccountProgress(transaction);
                }
                await updateSyncState(transaction, { isEnabled: 0, disabledReason });
            });
            await dispatch(resumeSync());
            const idToken = isAccountDeleted ? null : await dispatch(readIdToken()).catch(() => null);
            if (idToken) {
                // Not awaited, so that the switch does not wait for the network.
                dispatch(endRegistration(idToken));
            }
            await services.secretStore.deleteSecret(ID_TOKEN_SECRET_REF);
        } catch (error) {
            dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE));
        }
    };
}

/** Turns sync off for a cause outside this app, and tells the user. */
export function handleEndedAccount(disabledReason: SyncDisabledReason): AppThunk<Promise<void>> {
    return async dispatch => {
        dispatch(noticeShown({ message: DISABLED_MESSAGES[disabledReason] }));
        await dispatch(disableSync({ disabledReason, isAccountDeleted: disabledReason === 'accountDeleted' }));
    };
}

/** Resolves null if the user cancels, the device has no account, or the sign-in fails. */
export function requestCredential(): AppThunk<Promise<Credential | null>> {
    return async (dispatch, _getState, { services }) => {
        try {
            const result = await services.cloudAccount.requestIdToken();
            if (result.status === 'issued') {
                return { ...result, accountKey: readAccountKey(result.idToken) };
            }
            if (result.status === 'noAccount') {
                await dispatch(disableSync());
                dispatch(syncStateChanged({ errorKind: 'noCloudAccount' }));
            }
        } catch (error) {
            dispatch(reportFailure(error, "Couldn't sign in. Check your connection and try again."));
        }
        return null;
    };
}

function applyCredential({ idToken, accountKey, userId }: Credential): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database, services }) => {
        const previousAccountKey = (await readSyncState(database)).accountKey;
        const isDifferentAccount = previousAccountKey !== null && previousAccountKey !== accountKey;
        const { isEnabled, warnedAccountKey } = getState().sync;
        if (isDifferentAccount && (isEnabled || warnedAccountKey !== accountKey)) {
            await dispatch(disableSync());
            dispatch(syncStateChanged({ errorKind: 'accountChanged', warnedAccountKey: accountKey }));
            return;
        }
        // Sync is off whenever the account changes, and is turned on last, so an interruption cannot mix accounts.
        await services.secretStore.writeSecret(ID_TOKEN_SECRET_REF, idToken);
        await database.transaction().execute(async transaction => {
            if (isDifferentAccount) {
                await resetAccountProgress(transaction);
            }
            await updateSyncState(transaction, { accountKey, cloudUserId: userId, isEnabled: 1, disabledReason: null });
        });
        dispatch(syncStateChanged({ warnedAccountKey: null }));
        await dispatch(resumeSync());
    };
}

/** Signs in and turns sync on; also the Reconnect action. May show system UI, so dispatch it only on a tap. */
export function enableSync(): AppThunk<Promise<void>> {
    return async dispatch => {
        const credential = await dispatch(requestCredential());
        if (credential) {
            const enqueueTask = dispatch(getSessionQueue());
            await enqueueTask(() => dispatch(applyCredential(credential))).catch(error =>
                dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE)),
            );
        }
    };
}
