import { logError } from '../../utils/log';
import type { EffectContext } from '../core/effectContext';
import { wipeDataStore } from '../pages/pageLifecycle';

function logFailure(error: unknown): void {
    logError('Failed to wipe the private session', error);
}

/** Wipes the temporary store when the last private tab closes. The next launch removes whatever a failure leaves. */
export function wipePrivateStore({ dispatch, onStateChange, services }: EffectContext): void {
    onStateChange(
        state => state.privateTabs.dataStoreId,
        (_dataStoreId, previousDataStoreId) => {
            if (previousDataStoreId !== null) {
                dispatch(wipeDataStore(previousDataStoreId)).catch(logFailure);
                services.files.deleteTemporaryFiles().catch(logFailure);
            }
        },
    );
}
