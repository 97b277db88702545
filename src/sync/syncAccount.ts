import { resetSyncProgress } from '../storage/syncQueue';
import { readSyncState, updateSyncState } from '../storage/syncState';
import type { AppThunk } from '../store/core/types';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../store/notice/reportFailure';
import { syncRequested, syncStateChanged, type SyncErrorKind } from '../store/syncStatus/syncSlice';
import { readAccountKey } from '../utils/sync/syncIdToken';
import { getSessionQueue, ID_TOKEN_SECRET_REF } from './syncSession';

interface Credential {
    idToken: string;
    accountKey: string;
}

/** Loads the stored state, and syncs if sync is on. */
export function resumeSync(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, services }) => {
        const { isEnabled, lastSyncAt } = await readSyncState(database);
        dispatch(
            syncStateChanged({ isEnabled: isEnabled && services.syncClient !== null, lastSyncAt, errorKind: null }),
        );
        dispatch(syncRequested());
    };
}

/** Turns sync off and deletes the ID token. Edits stay queued, and the server keeps its copy. */
export function disableSync(errorKind: SyncErrorKind | null = null): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, services }) => {
        try {
            await updateSyncState(database, { isEnabled: 0 });
            dispatch(syncStateChanged({ isEnabled: false, errorKind }));
            await services.secretStore.deleteSecret(ID_TOKEN_SECRET_REF);
        } catch (error) {
            dispatch(reportFailure(error, SAVE_FAILURE_MESSAGE));
        }
    };
}

/** Resolves null if the user cancels, the device has no account, or the sign-in fails. */
function requestCredential(): AppThunk<Promise<Credential | null>> {
    return async (dispatch, _getState, { services }) => {
        try {
            const result = await services.cloudAccount.requestIdToken();
            if (result.status === 'issued') {
                return { idToken: result.idToken, accountKey: readAccountKey(result.idToken) };
            }
            if (result.status === 'noAccount') {
                await dispatch(disableSync('noCloudAccount'));
            }
        } catch (error) {
            dispatch(reportFailure(error, "Couldn't sign in. Check your connection and try again."));
        }
        return null;
    };
}

function applyCredential({ idToken, accountKey }: Credential): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database, services }) => {
        const previousAccountKey = (await readSyncState(database)).accountKey;
        const isDifferentAccount = previousAccountKey !== null && previousAccountKey !== accountKey;
        const { isEnabled, warnedAccountKey } = getState().sync;
        if (isDifferentAccount && (isEnabled || warnedAccountKey !== accountKey)) {
            await dispatch(disableSync('accountChanged'));
            dispatch(syncStateChanged({ warnedAccountKey: accountKey }));
            return;
        }
        // Sync is off whenever the account changes, and is turned on last, so an interruption cannot mix accounts.
        await services.secretStore.writeSecret(ID_TOKEN_SECRET_REF, idToken);
        await database.transaction().execute(async transaction => {
            if (isDifferentAccount) {
                await resetSyncProgress(transaction);
                await updateSyncState(transaction, { hasPulled: 0, lastSyncAt: null });
            }
            await updateSyncState(transaction, { accountKey, isEnabled: 1 });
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
