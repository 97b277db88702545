import { logError } from '../../utils/log';
import type { EffectContext } from '../effectContext';
import { wipeDataStore } from '../pages/pageLifecycle';

/** Wipes the temporary store when the last private tab closes. The next launch removes whatever a failure leaves. */
export function wipePrivateStore({ dispatch, onStateChange, services }: EffectContext): void {
    onStateChange(
        state => state.privateTabs.dataStoreId,
        (_dataStoreId, previousDataStoreId) => {
            if (previousDataStoreId !== null) {
                Promise.all([
                    dispatch(wipeDataStore(previousDataStoreId)),
                    services.files.deleteTemporaryFiles(),
                ]).catch(error => logError('Failed to wipe the private data store', error));
            }
        },
    );
}
