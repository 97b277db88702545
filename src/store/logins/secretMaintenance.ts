import { countLoginsBySecretRef } from '../../storage/logins';
import { releaseOrphanedSecrets } from '../../storage/loginSecrets';
import { updateLoginCopies } from '../../storage/recovery/loginCopies';
import { logError } from '../../utils/log';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { enqueueLoginTask, enqueueLoginWrite } from './loginQueue';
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

/** Updates the copies that a recovery reads. That takes time in proportion to all logins, so no save waits for it. */
export function copyLoginsInBackground({ dispatch, onBackground }: EffectContext): void {
    let copiedRevision: number | null = null;
    const copyLogins = enqueueLoginTask(async (_dispatch, getState, { database, services }) => {
        const { revision } = getState().logins;
        if (revision !== copiedRevision) {
            await updateLoginCopies(database, services.secretStore);
            copiedRevision = revision;
        }
    });
    onBackground(() =>
        dispatch(copyLogins).catch(error => logError('Failed to store the copies of the logins', error)),
    );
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
