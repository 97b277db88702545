import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { selectSpaces } from '../../../src/store/spaces/spaceSelectors';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { finishRecovery, restartWithDamage } from '../../fixtures/damagedFiles';
import { listSpaceNames, startSyncedDevices, syncInOrder, turnOnSync } from '../../fixtures/syncDevices';
import { captureWarnings } from '../../support/expectedWarnings';
import { restartTestApp, startTestApp, type TestApp } from '../../support/testApp';

async function signIn(app: TestApp, username: string, isPrivate = false) {
    const { pageId } = await openLoadedTab(app, 'https://mail.example/', username, { isPrivate });
    app.engine.getSiteData(pageId).set('mail.example', username);
}

async function startWithTwoAccounts() {
    const app = await startTestApp();
    await signIn(app, 'alice');
    const workId = await addSpace(app, 'Work');
    await signIn(app, 'bob');
    return { app, workId };
}

function listAccounts(app: TestApp) {
    const spaces = selectSpaces(app.getState());
    return spaces.map(({ name, dataStoreId }) => [name, app.engine.stores.get(dataStoreId)?.get('mail.example')]);
}

describe.each([
    ['emptied', (databasePath: string) => truncateSync(databasePath)],
    ['removed', (databasePath: string) => rmSync(databasePath)],
])('a launch after the database was %s', (_description, loseFile) => {
    it('brings each Space back, still signed in', async () => {
        const { app } = await startWithTwoAccounts();

        const recoveredApp = await finishRecovery(await restartWithDamage(app, loseFile));

        expect(listAccounts(await restartTestApp(recoveredApp))).toEqual([
            ['Personal', 'alice'],
            ['Work', 'bob'],
        ]);
    });

    it('makes a Space of each persistent data store if AsyncStorage is lost too', async () => {
        const { app } = await startWithTwoAccounts();
        await signIn(app, 'private', true);
        app.disk.keyValues.clear();

        const recoveredApp = await finishRecovery(await restartWithDamage(app, loseFile));

        expect(listAccounts(recoveredApp)).toEqual([
            ['Recovered Space 1', 'alice'],
            ['Recovered Space 2', 'bob'],
        ]);
    });

    it('stops at the report until the user has read it', async () => {
        const { app } = await startWithTwoAccounts();

        const restartedApp = await restartTestApp(await restartWithDamage(app, loseFile));

        expect(restartedApp.getState().launch.status).toBe('recovered');
    });
});

describe('a lost database', () => {
    it('does not bring back a deleted Space', async () => {
        const { app, workId } = await startWithTwoAccounts();
        await app.dispatch(deleteSpace(workId));

        const recoveredApp = await finishRecovery(await restartWithDamage(app, rmSync));

        expect(listSpaceNames(recoveredApp)).toEqual(['Personal']);
    });

    it('is not taken for a first launch while the data stores cannot be listed', async () => {
        captureWarnings();
        const { app } = await startWithTwoAccounts();
        app.disk.keyValues.clear();
        app.configureServices = ({ webEngine }) => jest.spyOn(webEngine, 'listStores').mockRejectedValue(new Error());
        const failedApp = await restartWithDamage(app, rmSync);
        failedApp.configureServices = undefined;

        const recoveredApp = await finishRecovery(await restartTestApp(failedApp));

        expect(listAccounts(recoveredApp).map(([, username]) => username)).toEqual(['alice', 'bob']);
    });

    it("gets its tabs back from sync, each beside its Space's cookies", async () => {
        const { phone } = await startSyncedDevices();
        const workId = await addSpace(phone, 'Work');
        await signIn(phone, 'bob');
        await syncInOrder(phone);
        const recoveredApp = await finishRecovery(await restartWithDamage(phone, rmSync));

        await turnOnSync(recoveredApp);

        expect([...recoveredApp.getState().records.tabs.values()]).toMatchObject([{ spaceId: workId }]);
        expect(listAccounts(recoveredApp)).toEqual([
            ['Personal', undefined],
            ['Work', 'bob'],
        ]);
    });
});

describe('a database that has lost its latest commits', () => {
    it('gets back the Space that they created', async () => {
        const app = await restartTestApp(await startTestApp());
        const earlierBytes = readFileSync(app.disk.databasePath);
        await addSpace(app, 'Work');
        await signIn(app, 'bob');

        const restartedApp = await restartWithDamage(app, databasePath => writeFileSync(databasePath, earlierBytes));

        expect(listAccounts(await finishRecovery(restartedApp))).toContainEqual(['Work', 'bob']);
    });
});

describe('a new installation', () => {
    function startObservedApp() {
        return startTestApp({
            configureServices: services => jest.spyOn(services.secretStoreMaintenance, 'markNewInstallation'),
        });
    }

    it('is marked at the first launch', async () => {
        const { services } = await startObservedApp();

        expect(services.secretStoreMaintenance.markNewInstallation).toHaveBeenCalled();
    });

    it('is not marked after the database was lost', async () => {
        const { services } = await finishRecovery(await restartWithDamage(await startObservedApp(), rmSync));

        expect(services.secretStoreMaintenance.markNewInstallation).not.toHaveBeenCalled();
    });
});
