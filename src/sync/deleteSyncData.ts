import { readSyncState } from '../storage/syncState';
import type { AppThunk } from '../store/core/types';
import { noticeShown } from '../store/notice/noticeSlice';
import { reportFailure } from '../store/notice/reportFailure';
import { RefusalError } from '../utils/refusalError';
import { isTokenRefusal } from '../utils/sync/syncRequestError';
import { disableSync, requestCredential } from './syncAccount';
import { getSessionQueue, readIdToken } from './syncSession';

function deleteAccount(idToken: string): AppThunk<Promise<void>> {
    return (dispatch, _getState, { services }) => {
        const enqueueTask = dispatch(getSessionQueue());
        return enqueueTask(async () => {
            await services.syncClient?.deleteAccount(idToken);
            await dispatch(disableSync({ isAccountDeleted: true }));
            dispatch(noticeShown({ message: 'Deleted your sync data' }));
        });
    };
}

/** Resolves false if the device has no token that the server accepts. */
function deleteWithStoredToken(): AppThunk<Promise<boolean>> {
    return async dispatch => {
        const idToken = await dispatch(readIdToken()).catch(() => null);
        if (!idToken) {
            return false;
        }
        try {
            await dispatch(deleteAccount(idToken));
            return true;
        } catch (error) {
            if (isTokenRefusal(error)) {
                return false;
            }
            throw error;
        }
    };
}

function deleteAfterSignIn(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, services }) => {
        const credential = await dispatch(requestCredential());
        if (!credential) {
            return;
        }
        const { accountKey } = await readSyncState(database);
        if (accountKey !== null && accountKey !== credential.accountKey) {
            const { providerName } = services.cloudAccount;
            throw new RefusalError(`This device synced with a different ${providerName}. Nothing was deleted.`);
        }
        await dispatch(deleteAccount(credential.idToken));
    };
}

/** Erases the account on the server and turns sync off. May show the system's sign-in, so dispatch it only on a tap. */
export function deleteSyncData(): AppThunk<Promise<void>> {
    return async dispatch => {
        try {
            if (!(await dispatch(deleteWithStoredToken()))) {
                await dispatch(deleteAfterSignIn());
            }
        } catch (error) {
            dispatch(reportFailure(error, "Couldn't delete your sync data. Check your connection and try again."));
        }
    };
}
