import { AUTH_TAG_BYTE_COUNT, KEY_BYTE_COUNT } from '../constants/cryptography';
import type { Cryptography } from '../types/cryptography';
import { concatBytes } from './concatBytes';

const ALGORITHM = 'aes-256-gcm';

interface CipherStream {
    setAAD(associatedData: Uint8Array): unknown;
    update(bytes: Uint8Array): Uint8Array;
    final(): Uint8Array;
}

type CipherFactory<Cipher> = (algorithm: typeof ALGORITHM, key: Uint8Array, nonce: Uint8Array) => CipherStream & Cipher;

/** The part of Node's `crypto` API that `Cryptography` needs. react-native-quick-crypto implements it too. */
export interface CryptoModule {
    randomBytes(byteCount: number): Uint8Array;
    createCipheriv: CipherFactory<{ getAuthTag(): Uint8Array }>;
    createDecipheriv: CipherFactory<{ setAuthTag(authTag: Uint8Array): unknown }>;
    scrypt(
        passphrase: Uint8Array,
        salt: Uint8Array,
        keyByteCount: number,
        options: { N: number; r: number; p: number; maxmem: number },
        callback: (error: Error | null, key?: Uint8Array) => void,
    ): void;
}

/** `loadModule` is called by each operation, and not before the first. */
export function createCryptography(loadModule: () => CryptoModule): Cryptography {
    return {
        generateRandomBytes: async byteCount => new Uint8Array(loadModule().randomBytes(byteCount)),
        async encryptBytes(plaintext, { key, nonce, associatedData }) {
            const cipher = loadModule().createCipheriv(ALGORITHM, key, nonce);
            cipher.setAAD(associatedData);
            return concatBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
        },
        async decryptBytes(ciphertext, { key, nonce, associatedData }) {
            // GCM would accept a shorter tag, which is easier to forge.
            if (ciphertext.length < AUTH_TAG_BYTE_COUNT) {
                throw new Error(`ciphertext.length=${ciphertext.length}; the minimum is ${AUTH_TAG_BYTE_COUNT}`);
            }
            const decipher = loadModule().createDecipheriv(ALGORITHM, key, nonce);
            decipher.setAAD(associatedData);
            decipher.setAuthTag(ciphertext.slice(-AUTH_TAG_BYTE_COUNT));
            return concatBytes([decipher.update(ciphertext.slice(0, -AUTH_TAG_BYTE_COUNT)), decipher.final()]);
        },
        deriveKey(passphrase, { salt, cost, blockSize, parallelization }) {
            // Twice what scrypt needs. The default limit is 32 MB.
            const maxmem = 256 * blockSize * (cost + parallelization);
            const options = { N: cost, r: blockSize, p: parallelization, maxmem };
            return new Promise((resolve, reject) =>
                loadModule().scrypt(passphrase, salt, KEY_BYTE_COUNT, options, (error, key) =>
                    key ? resolve(new Uint8Array(key)) : reject(error),
                ),
            );
        },
    };
}
