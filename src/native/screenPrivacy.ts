import type { ScreenPrivacy } from '../types/device';
import NativePrivacy from './specs/NativePrivacy';

export const screenPrivacy: ScreenPrivacy = {
    setProtected: isProtected => NativePrivacy.setScreenProtected(isProtected),
    setKeyboardPrivate: isPrivate => NativePrivacy.setKeyboardPrivate(isPrivate),
};
