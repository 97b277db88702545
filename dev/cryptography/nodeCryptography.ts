import crypto from 'node:crypto';
import type { Cryptography } from '../../src/types/cryptography';
import { createCryptography } from '../../src/utils/cryptography';
import { parseWithBytes, stringifyWithBytes } from './byteJson';

/** The stand-in for react-native-quick-crypto in tests and in the preview's host. */
export const nodeCryptography = createCryptography(() => crypto);

/** The host's side of `createPreviewCryptography`. */
export async function runCryptography(methodName: keyof Cryptography, parametersJson: string): Promise<string> {
    const parameters = parseWithBytes<unknown[]>(parametersJson);
    return stringifyWithBytes(await Reflect.apply(nodeCryptography[methodName], nodeCryptography, parameters));
}
