import {
    ACCESSIBLE,
    getAllGenericPasswordServices,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from '../types/secrets';

/**
 * Items have no `accessControl`: the system destroys a key that is bound to authentication when the user removes the
 * screen lock, and the item is the only copy. `DeviceAuthenticator` gates the Passwords screen instead.
 */
export const keystore: Keystore = {
    async readSecret(secretRef) {
        const credentials = await getGenericPassword({ service: secretRef });
        return credentials ? credentials.password : null;
    },
    async writeSecret(secretRef, secret) {
        // secretRef doubles as the username, because Android rejects an empty one.
        const result = await setGenericPassword(secretRef, secret, {
            service: secretRef,
            accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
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
    listSecretRefs: () => getAllGenericPasswordServices(),
};
