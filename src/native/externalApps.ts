import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../types/sharing';
import NativeIncomingLinks from './specs/NativeIncomingLinks';

export const externalApps: ExternalApps = {
    async openUrl(url) {
        try {
            await Linking.openURL(url);
        } catch {
            // Linking's error message contains the URL, which must not reach a log.
            throw new Error('Linking.openURL found no app for the URL');
        }
    },
    canBecomeDefaultBrowser: Platform.OS === 'android',
    requestDefaultBrowserRole: () => NativeIncomingLinks.requestDefaultBrowserRole(),
};
