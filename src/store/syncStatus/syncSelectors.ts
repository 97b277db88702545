import type { SyncStatus } from '../../types/sync';
import type { RootState } from '../core/types';

export function selectIsSyncEnabled(state: RootState): boolean {
    return state.sync.isEnabled;
}

export function selectSyncStatus({ sync: { isEnabled, isSyncing, problem } }: RootState): SyncStatus {
    if (!isEnabled) {
        return problem === 'noCloudAccount' ? 'noCloudAccount' : 'off';
    }
    if (isSyncing) {
        return 'syncing';
    }
    return problem ? 'error' : 'idle';
}
