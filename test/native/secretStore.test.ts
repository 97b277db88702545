import './mockTurboModules';
import { NativeModules } from 'react-native';
import { secretStore } from '../../src/native/secretStore';

const { getGenericPasswordForOptions: readItem, setGenericPasswordForOptions: writeItem } =
    NativeModules.RNKeychainManager;

describe('secretStore', () => {
    it('writes an unsynced item that is not bound to authentication', async () => {
        writeItem.mockResolvedValue({ service: 'ref' });

        await secretStore.writeSecret('ref', 'secret');

        const expectedOptions = {
            service: 'ref',
            accessible: 'AccessibleWhenUnlocked',
            storage: 'KeystoreAESGCM_NoAuth',
            cloudSync: false,
            authenticationPrompt: expect.anything(),
        };
        expect(writeItem).toHaveBeenCalledWith(expectedOptions, 'ref', 'secret');
    });

    it('restricts an isThisDeviceOnly item to the device', async () => {
        writeItem.mockResolvedValue({ service: 'ref' });

        await secretStore.writeSecret('ref', 'secret', { isThisDeviceOnly: true });

        expect(writeItem.mock.lastCall[0].accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
    });

    it('rejects when the keystore does not store the item', async () => {
        writeItem.mockResolvedValue(false);

        await expect(secretStore.writeSecret('ref', 'secret')).rejects.toThrow('secretRef=ref');
    });

    it.each([
        [{ username: 'ref', password: 'secret' }, 'secret'],
        [false, null],
    ])('reads the keystore result %j as %j', async (result, expected) => {
        readItem.mockResolvedValue(result);

        await expect(secretStore.readSecret('ref')).resolves.toBe(expected);
    });

    it('rejects when an item cannot be read', async () => {
        readItem.mockRejectedValue(new Error('decryption failed'));

        await expect(secretStore.readSecret('ref')).rejects.toThrow('decryption failed');
    });
});
