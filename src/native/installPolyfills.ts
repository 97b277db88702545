// Hermes lacks crypto.getRandomValues, which uuid calls, and TextDecoder, which whatwg-url constructs on import.
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, { TextDecoder });
