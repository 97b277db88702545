import './mockTurboModules';
import { NativeModules } from 'react-native';
import { externalApps } from '../../src/native/externalApps';

it('rejects without naming the URL when no app handles it', async () => {
    NativeModules.ExternalApps.openUrl.mockResolvedValue(false);

    await expect(externalApps.openUrl('mailto:ada@example.com')).rejects.toThrow(/^No app handles url$/);
});
