import type QuickCrypto from 'react-native-quick-crypto';
import { createCryptography } from '../utils/cryptography';

/** The library creates native objects while it loads, so a launch that reads no secret does not load it. */
export const cryptography = createCryptography((): typeof QuickCrypto => require('react-native-quick-crypto').default);
