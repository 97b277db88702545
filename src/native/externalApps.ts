import { Platform } from 'react-native';
import type { ExternalApps } from '../types/sharing';
import NativeExternalApps from './specs/NativeExternalApps';
import NativeIncomingLinks from './specs/NativeIncomingLinks';

export const externalApps: ExternalApps = {
    async openUrl(url) {
        if (!(await NativeExternalApps.openUrl(url))) {
            // The URL is left out, because it must not reach a log.
            throw new Error('No app handles url');
        }
    },
    openAppLink: url => NativeExternalApps.openAppLink(url),
    openFile: (filePath, mimeType) => NativeExternalApps.openFile(filePath, mimeType),
    canBecomeDefaultBrowser: Platform.OS === 'android',
    requestDefaultBrowserRole: () => NativeIncomingLinks.requestDefaultBrowserRole(),
};
