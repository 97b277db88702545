import { logError } from '../../utils/log';
import type { EffectContext } from '../core/effectContext';
import { wipeDataStore } from '../pages/pageLifecycle';

function logFailure(error: unknown): void {
    logError('Failed to wipe the private session', error);
}

/** Wipes the temporary store when the last private tab closes. The next launch removes whatever a failure leaves. */
export function wipePrivateStore({ dispatch, onStateChange, services }: EffectContext): void {
    let mayHavePrivateFiles = false;

    onStateChange(
        state => state.privateTabs.dataStoreId,
        (_dataStoreId, previousDataStoreId) => {
            if (previousDataStoreId !== null) {
                mayHavePrivateFiles = true;
                dispatch(wipeDataStore(previousDataStoreId)).catch(logFailure);
            }
        },
    );
    // The temporary files include the unsaved downloads of every Space.
    onStateChange(
        state => state.privateTabs.dataStoreId === null && state.downloads.length === 0,
        canDeleteFiles => {
            if (canDeleteFiles && mayHavePrivateFiles) {
                mayHavePrivateFiles = false;
                services.files.deleteTemporaryFiles().catch(logFailure);
            }
        },
    );
}
