import { readFileSync, writeFileSync } from 'node:fs';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { commitChanges } from '../../../src/store/records/commitChanges';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { selectCurrentSpace, selectSpaces } from '../../../src/store/spaces/spaceSelectors';
import { selectCurrentTab } from '../../../src/store/tabs/tabSelectors';
import { createTodayTab } from '../../../src/utils/records/tabs';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { captureWarnings } from '../../support/expectedWarnings';
import { restartTestApp, startTestApp } from '../../support/testApp';

describe('launch', () => {
    it('creates one empty Space named Personal the first time', async () => {
        const app = await startTestApp();

        expect(selectSpaces(app.getState()).map(space => space.name)).toEqual(['Personal']);
        expect(app.getState().records.tabs.size).toBe(0);
    });

    it('restores the Space and the tab that were on screen', async () => {
        const app = await startTestApp();
        await addSpace(app, 'Work');
        await openLoadedTab(app, 'https://mail.example/', 'Inbox');

        const state = (await restartTestApp(app)).getState();

        expect(selectCurrentSpace(state).name).toBe('Work');
        expect(selectCurrentTab(state)).toMatchObject({ url: 'https://mail.example/', title: 'Inbox' });
    });

    it('restores every field of a tab', async () => {
        const app = await startTestApp();
        const tab = {
            ...createTodayTab(FIRST_SPACE_ID, 'https://mail.example/inbox', -(2 ** 52), 1_700_000_000_001),
            updatedAt: 1_800_000_000_002,
            changeId: 'change',
            zoom: 125,
            title: 'Tab\t"quoted" \\ 🌴 שלום',
            hasCustomTitle: true,
            savedUrl: 'https://mail.example/',
            state: 'pinned',
            folderId: 'folder',
            splitGroupId: 'group',
            splitIndex: 2,
        };
        await app.dispatch(commitChanges(() => ({ tabs: [tab] }), { origin: 'passive' }));

        expect((await restartTestApp(app)).getState().records.tabs.get(tab.id)).toEqual(tab);
    });

    it('restores the settings', async () => {
        const app = await startTestApp();
        app.dispatch(settingsChanged({ defaultZoom: 150 }));

        expect((await restartTestApp(app)).getState().settings.defaultZoom).toBe(150);
    });

    it('loads the visible page only', async () => {
        const app = await startTestApp();
        await openLoadedTab(app, 'https://hidden.example/');
        await openLoadedTab(app, 'https://visible.example/');

        const { engine } = await restartTestApp(app);

        expect([...engine.pages.values()].flatMap(page => page.requestedUrls)).toEqual(['https://visible.example/']);
    });

    it('deletes the private store that a killed process left behind, and no other', async () => {
        const app = await startTestApp();
        await openLoadedTab(app, 'https://mail.example/');
        await openLoadedTab(app, 'https://private.example/', '', { isPrivate: true });

        const { engine, getState } = await restartTestApp(app);

        expect([...engine.stores.keys()]).toEqual([getState().records.spaces.get(FIRST_SPACE_ID)!.dataStoreId]);
    });

    it('loads no page on an engine that cannot isolate Spaces', async () => {
        const app = await startTestApp();
        await openLoadedTab(app, 'https://mail.example/');
        app.configureServices = ({ webEngine }) => {
            webEngine.initialize = async () => ({ missingFeatures: ['MULTI_PROFILE'], hasSystemFindBar: false });
        };

        const { engine, getState } = await restartTestApp(app);

        expect(getState().launch.status).toBe('unsupportedEngine');
        expect(engine.pages.size).toBe(0);
    });
});

describe.each([
    ['is damaged', 'damagedData', (bytes: Buffer) => bytes.fill(0xff, 0, 100)],
    // Bytes 60 to 63 of the file header hold `user_version`.
    ['comes from a newer version', 'newerData', (bytes: Buffer) => bytes.writeUInt32BE(99, 60)],
])('launch with a database that %s', (_description, expectedStatus, editFile) => {
    async function launchOnEditedFile() {
        captureWarnings();
        const app = await startTestApp();
        await openLoadedTab(app, 'https://mail.example/');
        app.killApp();
        const bytes = readFileSync(app.disk.databasePath);
        editFile(bytes);
        writeFileSync(app.disk.databasePath, bytes);
        return { bytes, app: await startTestApp({ disk: app.disk }) };
    }

    it(`ends with the status ${expectedStatus}`, async () => {
        const { app } = await launchOnEditedFile();

        expect(app.getState().launch.status).toBe(expectedStatus);
    });

    it('leaves the file untouched', async () => {
        const { app, bytes } = await launchOnEditedFile();

        app.killApp();

        expect(readFileSync(app.disk.databasePath).equals(bytes)).toBe(true);
    });

    it('deletes no data store', async () => {
        const { app } = await launchOnEditedFile();

        expect(app.engine.stores.size).toBe(1);
    });
});
