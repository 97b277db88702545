import { nodeCryptography } from '../../dev/cryptography/nodeCryptography';

const { deriveKey } = nodeCryptography;

/** Lowers scrypt's cost until the mocks are restored. At the real cost, each key takes about half a second. */
export function lowerKeyDerivationCost() {
    jest.spyOn(nodeCryptography, 'deriveKey').mockImplementation((passphrase, parameters) =>
        deriveKey(passphrase, { ...parameters, cost: 16 }),
    );
}
