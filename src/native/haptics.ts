import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types/device';

export const haptics: Haptics = {
    playFeedback: kind => trigger(kind === 'selection' ? 'selection' : 'impactLight'),
};
