import { countLoginsBySecretRef } from '../../storage/logins';
import { releaseOrphanedSecrets } from '../../storage/loginSecrets';
import { logError } from '../../utils/log';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { enqueueLoginWrite } from './loginQueue';
import { requireUnlocked } from './passwordLock';

export interface PasswordKeyStatus {
    canSave: boolean;
    /** The Space's logins whose password is encrypted under a missing or unreadable key. */
    unreadableCount: number;
}

export function migrateKeystoreItems({ services }: EffectContext): void {
    services.secretStoreMaintenance
        .migrateKeystoreItems()
        .catch(error => logError('Failed to list the keystore items; the next launch retries it', error));
}

/** Deletes the secrets whose login rows were lost with a damaged database. */
export function deleteOrphanedSecrets(): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (_dispatch, _getState, { database, services }) =>
        releaseOrphanedSecrets(database, await services.secretStoreMaintenance.listSecretRefs()),
    );
}

export function readPasswordKeyStatus(spaceId: string): AppThunk<Promise<PasswordKeyStatus>> {
    return async (_dispatch, _getState, { database, services }) => {
        const { canWrite, unreadableSecretRefs } = await services.secretStoreMaintenance.readKeyStatus();
        const unreadableCount = await countLoginsBySecretRef(database, spaceId, unreadableSecretRefs);
        return { canSave: canWrite, unreadableCount };
    };
}

/** Lets passwords be saved again after a read error that persists. Only the user can tell it from a transient one. */
export function addPasswordKey(spaceId: string): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (_dispatch, getState, { services }) => {
        requireUnlocked(getState(), spaceId);
        await services.secretStoreMaintenance.addKey();
    });
}
