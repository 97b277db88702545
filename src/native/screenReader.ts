import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../types/device';
import { logError } from '../utils/log';
import { toUnsubscribe } from './toUnsubscribe';

export const screenReader: ScreenReader = {
    subscribe(listener) {
        AccessibilityInfo.isScreenReaderEnabled().then(listener, error =>
            logError('isScreenReaderEnabled failed', error),
        );
        return toUnsubscribe(AccessibilityInfo.addEventListener('screenReaderChanged', listener));
    },
    announceMessage: message => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
