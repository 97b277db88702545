import { readSyncState } from '../storage/syncState';
import { definePerStoreValue } from '../store/core/perStoreValue';
import type { AppThunk } from '../store/core/types';
import { settingsChanged } from '../store/settings/settingsSlice';
import { selectIsSyncEnabled } from '../store/syncStatus/syncSelectors';
import type { PullRequest, PullResponse, PushRequest, PushResponse } from '../types/syncClient';
import { createSerialQueue } from '../utils/serialQueue';
import { SyncRequestError } from '../utils/sync/syncRequestError';

export const ID_TOKEN_SECRET_REF = 'sync-id-token';

/** A smaller change of the measured offset is network jitter. */
const CLOCK_OFFSET_TOLERANCE_MS = 1000;

/** The `SyncClient` of one sync, bound to the device's ID token. */
export interface SyncSession {
    pull(request: PullRequest): Promise<PullResponse>;
    push(request: PushRequest): Promise<PushResponse>;
}

/** Serializes syncs and account changes, so that no response is applied under another account. */
export const getSessionQueue = definePerStoreValue(createSerialQueue);

/** Resolves null if there is no token, or if its key is gone, as on a device that was restored from a backup. */
export function readIdToken(): AppThunk<Promise<string | null>> {
    return async (_dispatch, _getState, { services: { secretStore, secretStoreMaintenance } }) => {
        try {
            return await secretStore.readSecret(ID_TOKEN_SECRET_REF);
        } catch {
            // `canWrite` is false while the keystore refuses to answer.
            const keyStatus = await secretStoreMaintenance.readKeyStatus().catch(() => null);
            if (keyStatus?.canWrite && keyStatus.unreadableSecretRefs.includes(ID_TOKEN_SECRET_REF)) {
                return null;
            }
            throw new SyncRequestError('tokenUnreadable', `Failed to read secretRef=${ID_TOKEN_SECRET_REF}`);
        }
    };
}

/** Each request of the session throws once sync is off, and each response corrects the clock that stamps edits. */
export function openSyncSession(): AppThunk<Promise<SyncSession>> {
    return async (dispatch, getState, { database, services: { cloudAccount, syncClient } }) => {
        const idToken = await dispatch(readIdToken());
        if (!idToken || !syncClient) {
            throw new SyncRequestError('unauthorized', 'The keystore has no ID token');
        }
        const { cloudUserId } = await readSyncState(database);
        if (cloudUserId && (await cloudAccount.getCredentialState(cloudUserId)) === 'revoked') {
            throw new SyncRequestError('credentialRevoked', 'The cloud account has credentialState=revoked');
        }

        async function sendRequest<Result extends { serverTime: number }>(
            callServer: () => Promise<Result>,
        ): Promise<Result> {
            if (!selectIsSyncEnabled(getState())) {
                throw new Error('Sync was turned off');
            }
            const response = await callServer();
            const serverClockOffsetMs = response.serverTime - Date.now();
            if (Math.abs(serverClockOffsetMs - getState().settings.serverClockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
                dispatch(settingsChanged({ serverClockOffsetMs }));
            }
            return response;
        }

        return {
            pull: request => sendRequest(() => syncClient.pull(idToken, request)),
            push: request => sendRequest(() => syncClient.push(idToken, request)),
        };
    };
}
