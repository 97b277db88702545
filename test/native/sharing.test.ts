import './mockTurboModules';
import { NativeModules, Platform } from 'react-native';
import { sharing } from '../../src/native/sharing';

const { FileAccess, RNShare } = NativeModules;

afterEach(() => jest.restoreAllMocks());

describe('sharing', () => {
    it('resolves when the user dismisses the sheet', async () => {
        RNShare.open.mockResolvedValue({ success: false });

        await expect(sharing.shareUrl('https://example.com/', 'Example')).resolves.toBeUndefined();
    });

    it('shares a copy on Android, so that the caller can delete the original', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        RNShare.open.mockResolvedValue({ success: true });

        await sharing.shareFile('/cache/page.pdf', 'application/pdf');

        const [sourcePath, copyPath] = FileAccess.cp.mock.lastCall;
        expect(sourcePath).toBe('/cache/page.pdf');
        expect(RNShare.open.mock.lastCall[0].url).toBe(`file://${copyPath}`);
    });
});
