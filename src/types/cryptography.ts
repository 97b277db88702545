export interface CipherParameters {
    /** 32 bytes. */
    key: Uint8Array;
    /** 12 bytes. Never encrypt twice with the same key and nonce. */
    nonce: Uint8Array;
    /** Authenticated, but neither encrypted nor included in the ciphertext. */
    associatedData: Uint8Array;
}

export interface ScryptParameters {
    salt: Uint8Array;
    /** scrypt's N, r and p. It needs 128 * N * r bytes of memory, so bound any values that come from a file. */
    cost: number;
    blockSize: number;
    parallelization: number;
}

/** AES-256-GCM and scrypt in native code. Without a JIT, JavaScript is too slow for either. */
export interface Cryptography {
    generateRandomBytes(byteCount: number): Promise<Uint8Array>;
    /** Resolves the encrypted bytes, followed by a 16-byte authentication tag. */
    encryptBytes(plaintext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
    /** Rejects unless `ciphertext` is a result of `encryptBytes` with the same `parameters`. */
    decryptBytes(ciphertext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
    /** Resolves a 32-byte key. */
    deriveKey(passphrase: Uint8Array, parameters: ScryptParameters): Promise<Uint8Array>;
}
