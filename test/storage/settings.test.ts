import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { archiveExpiredTabs } from '../../src/store/archive/autoArchiveTabs';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { readArchivedTitles } from '../fixtures/archive';
import { insertTab } from '../fixtures/syncDevices';
import { captureWarnings } from '../support/expectedWarnings';
import { restartTestApp, startTestApp } from '../support/testApp';

const TRUNCATED_JSON = '{"windowBorder":true,"sideb';

/** The app has one tab that is older than every limit. */
async function restartWithItem(key: string, json: string) {
    const app = await startTestApp();
    await insertTab(app, { title: 'Old', lastVisitedAt: 0 });
    app.disk.keyValues.set(key, json);
    return restartTestApp(app);
}

describe.each(['settings', 'selection', 'spaceCopies'])('a damaged item %s', key => {
    it.each([TRUNCATED_JSON, '', 'null', '[]', '{"tabCornerRadius":24}'])('lets the app open: %j', async json => {
        expect((await restartWithItem(key, json)).getState().launch.status).toBe('ready');
    });
});

describe('an invalid setting', () => {
    it('takes its default and leaves the others', async () => {
        const validSettings = { ...DEFAULT_SETTINGS, defaultZoom: 150, autoArchiveLimit: '7d' };

        const app = await restartWithItem('settings', JSON.stringify({ ...validSettings, tabCornerRadius: 24 }));

        expect(app.getState().settings).toEqual(validSettings);
    });
});

describe('an unreadable auto-archive limit', () => {
    it('archives nothing, also after another setting is stored', async () => {
        const app = await restartWithItem('settings', TRUNCATED_JSON);

        app.dispatch(settingsChanged({ borders: true }));

        expect(await readArchivedTitles(await restartTestApp(app))).toEqual([]);
    });

    it('is reported at launch', async () => {
        const app = await restartWithItem('settings', TRUNCATED_JSON);

        expect(app.getState().notice?.message).toContain("won't archive unused tabs until you choose");
    });

    it('ends when the user chooses again', async () => {
        const app = await restartWithItem('settings', TRUNCATED_JSON);

        app.dispatch(settingsChanged({ autoArchiveLimit: '24h' }));
        await app.dispatch(archiveExpiredTabs());

        expect(await readArchivedTitles(app)).toEqual(['Old']);
    });
});

describe('a failed read of AsyncStorage', () => {
    it.each([
        ['database disk image is malformed', 'ready'],
        ['disk I/O error', 'unreadableData'],
    ])('with "%s" ends the launch as %s', async (message, expectedStatus) => {
        captureWarnings();

        const app = await startTestApp({
            configureServices: ({ keyValueStore }) =>
                jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error(message)),
        });

        expect(app.getState().launch.status).toBe(expectedStatus);
    });
});
