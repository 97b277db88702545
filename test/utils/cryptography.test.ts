import { nodeCryptography } from '../../dev/cryptography/nodeCryptography';

const fromHex = hex => new Uint8Array(Buffer.from(hex, 'hex'));
const fromText = text => new Uint8Array(Buffer.from(text));

/** Test case 14 of the GCM specification. */
const PARAMETERS = { key: new Uint8Array(32), nonce: new Uint8Array(12), associatedData: new Uint8Array(0) };
const PLAINTEXT = new Uint8Array(16);
const CIPHERTEXT = fromHex('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');

describe('createCryptography', () => {
    it('encrypts with AES-256-GCM, and appends the tag', async () => {
        expect(await nodeCryptography.encryptBytes(PLAINTEXT, PARAMETERS)).toEqual(CIPHERTEXT);
    });

    it('decrypts a ciphertext with its tag', async () => {
        expect(await nodeCryptography.decryptBytes(CIPHERTEXT, PARAMETERS)).toEqual(PLAINTEXT);
    });

    it.each([
        ['another key', CIPHERTEXT, { key: new Uint8Array(32).fill(1) }],
        ['another nonce', CIPHERTEXT, { nonce: new Uint8Array(12).fill(1) }],
        ['other associated data', CIPHERTEXT, { associatedData: fromText('other') }],
        ['a changed byte', CIPHERTEXT.slice().fill(0, 0, 1), {}],
        ['a truncated tag', fromHex('530f8afb'), {}],
    ])('refuses to decrypt with %s', async (_case, ciphertext, changes) => {
        await expect(nodeCryptography.decryptBytes(ciphertext, { ...PARAMETERS, ...changes })).rejects.toThrow();
    });

    it("derives RFC 7914's key", async () => {
        const parameters = { salt: fromText('NaCl'), cost: 1024, blockSize: 8, parallelization: 16 };

        expect(await nodeCryptography.deriveKey(fromText('password'), parameters)).toEqual(
            fromHex('fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162'),
        );
    });

    it("allows a cost beyond scrypt's default memory limit", async () => {
        const parameters = { salt: fromText('NaCl'), cost: 2 ** 17, blockSize: 8, parallelization: 1 };

        expect(await nodeCryptography.deriveKey(fromText('password'), parameters)).toHaveLength(32);
    });
});
