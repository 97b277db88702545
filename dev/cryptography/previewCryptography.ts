import type { Cryptography } from '../../src/types/cryptography';
import { parseWithBytes, stringifyWithBytes } from './byteJson';

export type CryptographyCommand = (methodName: keyof Cryptography, parametersJson: string) => Promise<string>;

/** Runs each operation on the host, because a browser has no scrypt. */
export function createPreviewCryptography(runCommand: CryptographyCommand): Cryptography {
    const bindMethod =
        (methodName: keyof Cryptography) =>
        async (...parameters: unknown[]): Promise<Uint8Array> =>
            parseWithBytes(await runCommand(methodName, stringifyWithBytes(parameters)));
    return {
        generateRandomBytes: bindMethod('generateRandomBytes'),
        encryptBytes: bindMethod('encryptBytes'),
        decryptBytes: bindMethod('decryptBytes'),
        deriveKey: bindMethod('deriveKey'),
    };
}
