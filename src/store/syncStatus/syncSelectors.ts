import type { SyncStatus } from '../../types/sync';
import type { RootState } from '../core/types';

export function selectIsSyncEnabled(state: RootState): boolean {
    return state.sync.isEnabled;
}

export function selectSyncStatus({ sync: { isEnabled, isSyncing, errorKind } }: RootState): SyncStatus {
    if (!isEnabled) {
        return errorKind === 'noCloudAccount' ? 'noCloudAccount' : 'off';
    }
    if (isSyncing) {
        return 'syncing';
    }
    return errorKind ? 'error' : 'idle';
}
