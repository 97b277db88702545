import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../types/persistence';

/**
 * Items have no `accessControl`: the system destroys a key that is bound to authentication when the user removes the
 * screen lock, and the item is the only copy. `DeviceAuthenticator` gates the Passwords screen instead.
 */
export const secretStore: SecretStore = {
    async readSecret(secretRef) {
        const credentials = await getGenericPassword({ service: secretRef });
        return credentials ? credentials.password : null;
    },
    async writeSecret(secretRef, secret, { isThisDeviceOnly = false } = {}) {
        // secretRef doubles as the username, because Android rejects an empty one.
        const result = await setGenericPassword(secretRef, secret, {
            service: secretRef,
            accessible: isThisDeviceOnly ? ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY : ACCESSIBLE.WHEN_UNLOCKED,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
            cloudSync: false,
        });
        if (!result) {
            throw new Error(`setGenericPassword returned false for secretRef=${secretRef}`);
        }
    },
    async deleteSecret(secretRef) {
        await resetGenericPassword({ service: secretRef });
    },
};
