import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { captureWarnings } from '../../support/expectedWarnings';
import { restartTestApp, startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

describe('a failed write of the settings', () => {
    let app: TestApp;

    beforeEach(async () => {
        captureWarnings();
        app = await startTestApp();
        app.dispatch(settingsChanged({ autoArchiveLimit: '7d' }));
        await waitUntilIdle();
        jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    });

    it('returns the setting to its stored value', async () => {
        app.dispatch(settingsChanged({ autoArchiveLimit: 'never' }));
        await waitUntilIdle();

        expect(app.getState().settings.autoArchiveLimit).toBe('7d');
    });

    it('does not revert a later change that is stored', async () => {
        app.dispatch(settingsChanged({ defaultZoom: 150 }));
        app.dispatch(settingsChanged({ defaultZoom: 200 }));

        expect((await restartTestApp(app)).getState().settings.defaultZoom).toBe(200);
    });

    it('still collapses the sidebar', async () => {
        app.dispatch(settingsChanged({ isSidebarCollapsed: true }));
        await waitUntilIdle();

        expect(app.getState().settings.isSidebarCollapsed).toBe(true);
    });

    it('is not retried', async () => {
        app.dispatch(settingsChanged({ autoArchiveLimit: 'never' }));
        await waitUntilIdle();

        expect(app.services.keyValueStore.setItem).toHaveBeenCalledTimes(1);
    });
});
