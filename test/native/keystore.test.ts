import './mockTurboModules';
import { NativeModules } from 'react-native';
import { keystore } from '../../src/native/keystore';

const { getGenericPasswordForOptions: readItem, setGenericPasswordForOptions: writeItem } =
    NativeModules.RNKeychainManager;

describe('keystore', () => {
    it('writes a device-only item that is not bound to authentication', async () => {
        writeItem.mockResolvedValue({ service: 'ref' });

        await keystore.writeSecret('ref', 'secret');

        const expectedOptions = {
            service: 'ref',
            accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
            storage: 'KeystoreAESGCM_NoAuth',
            cloudSync: false,
            authenticationPrompt: expect.anything(),
        };
        expect(writeItem).toHaveBeenCalledWith(expectedOptions, 'ref', 'secret');
    });

    it('rejects when the keystore does not store the item', async () => {
        writeItem.mockResolvedValue(false);

        await expect(keystore.writeSecret('ref', 'secret')).rejects.toThrow('secretRef=ref');
    });

    it.each([
        [{ username: 'ref', password: 'secret' }, 'secret'],
        [false, null],
    ])('reads the keystore result %j as %j', async (result, expected) => {
        readItem.mockResolvedValue(result);

        await expect(keystore.readSecret('ref')).resolves.toBe(expected);
    });

    it('rejects when an item cannot be read', async () => {
        readItem.mockRejectedValue(new Error('decryption failed'));

        await expect(keystore.readSecret('ref')).rejects.toThrow('decryption failed');
    });
});
