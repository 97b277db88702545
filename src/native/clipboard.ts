import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types/sharing';
import NativePrivacy from './specs/NativePrivacy';

export const clipboard: Clipboard = {
    copyText: text => SystemClipboard.setString(text),
    copySecret: secret => NativePrivacy.writeSecretToClipboard(secret),
};
