import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { readSpaceChoices, writeSiteChoices } from '../../../src/storage/permissions';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { deleteHistory } from '../../../src/store/history/historyThunks';
import { FakeSyncClient } from '../../fakes/fakeSyncClient';
import { finishRecovery, recoverData, restartWithDamage } from '../../fixtures/damagedFiles';
import { addSavedPages } from '../../fixtures/history';
import { readLoginRows } from '../../fixtures/logins';
import { EXPECTED_DATA } from '../../fixtures/release1/expectedData';
import { createRelease1Disk } from '../../fixtures/release1/release1';
import { installRelease1Clock } from '../../fixtures/release1/release1Clock';
import {
    listSpaceNames,
    shareAccount,
    startDevice,
    startSyncedDevices,
    syncInOrder,
    turnOnSync,
} from '../../fixtures/syncDevices';
import { FILLED_SPACE_DATA, fillTwoSpaces, readSpaceData } from '../../fixtures/usedSpace';
import { zeroLeafPage } from '../../fixtures/zeroLeafPage';
import { captureWarnings } from '../../support/expectedWarnings';
import { restartTestApp, readStoredText, startTestApp, type TestApp } from '../../support/testApp';

const SAVED_PAGE_COUNT = 2000;

const zeroTabsPage = (databasePath: string) => zeroLeafPage(databasePath, 'tabs');

function addNumberedPages(app: TestApp, pageCount: number) {
    return addSavedPages(
        app,
        Array.from({ length: pageCount }, (_item, index) => ({ url: `https://saved.example/${index}` })),
    );
}

async function startFilledApp(savedPageCount = SAVED_PAGE_COUNT) {
    const app = await startTestApp();
    const spaces = await fillTwoSpaces(app);
    await addNumberedPages(app, savedPageCount);
    return { app, ...spaces };
}

function countSavedPages(app: TestApp) {
    return [...app.getState().records.tabs.values()].filter(({ state }) => state === 'pinned').length;
}

function listLosses(app: TestApp) {
    return app.getState().launch.recoveryReport!.counts.filter(({ lostCount }) => lostCount !== 0);
}

beforeEach(() => {
    captureWarnings();
});

describe.each([
    ['is cut in half', (databasePath: string) => truncateSync(databasePath, statSync(databasePath).size / 2 + 100)],
    ['has a zeroed page of tabs', zeroTabsPage],
    ['has lost the page of its Spaces', (databasePath: string) => zeroLeafPage(databasePath, 'spaces')],
])('a database that %s', (_description, damageFile) => {
    it('stops the launch and offers a recovery', async () => {
        const { app } = await startFilledApp();

        expect((await restartWithDamage(app, damageFile)).getState().launch.status).toBe('damagedData');
    });

    it('is recovered with each Space, its cookies and its logins', async () => {
        const { app, personal, work } = await startFilledApp();

        const recoveredApp = await finishRecovery(await restartWithDamage(app, damageFile));

        expect(recoveredApp.getState().records.spaces).toEqual(app.getState().records.spaces);
        expect(await readSpaceData(recoveredApp, personal)).toEqual(FILLED_SPACE_DATA);
        expect(await readSpaceData(recoveredApp, work)).toEqual(FILLED_SPACE_DATA);
    });

    it('is set aside unchanged', async () => {
        const damagedApp = await restartWithDamage((await startFilledApp()).app, damageFile);
        const { databasePath } = damagedApp.disk;
        const damagedBytes = readFileSync(databasePath);

        await finishRecovery(damagedApp);

        expect(readFileSync(`${databasePath}.damaged`).equals(damagedBytes)).toBe(true);
    });
});

describe('a recovery', () => {
    it('loses only the rows of the damaged page, and counts them', async () => {
        let lostCount = 0;
        const { app } = await startFilledApp();
        const damagedApp = await restartWithDamage(app, databasePath => (lostCount = zeroTabsPage(databasePath)));

        await recoverData(damagedApp);

        const keptCount = SAVED_PAGE_COUNT - lostCount;
        expect(countSavedPages(damagedApp)).toBe(keptCount);
        expect(listLosses(damagedApp)).toEqual([{ kind: 'savedPages', keptCount, lostCount }]);
    });

    it('loses nothing to a damaged index', async () => {
        const { app } = await startFilledApp();
        const damagedApp = await restartWithDamage(app, databasePath => zeroLeafPage(databasePath, 'tabsByState'));

        await recoverData(damagedApp);

        expect(countSavedPages(damagedApp)).toBe(SAVED_PAGE_COUNT);
        expect(listLosses(damagedApp)).toEqual([]);
    });

    it('reads both sides of the damage in a table that has no rowid', async () => {
        let lostCount = 0;
        const app = await startTestApp();
        await app.database.transaction().execute(async transaction => {
            for (let index = 0; index < 300; index++) {
                await writeSiteChoices(transaction, FIRST_SPACE_ID, `https://${index}.example`, { camera: 'deny' });
            }
        });
        const damagedApp = await restartWithDamage(app, path => (lostCount = zeroLeafPage(path, 'sitePermissions')));

        await recoverData(damagedApp);

        expect((await readSpaceChoices(damagedApp.database, FIRST_SPACE_ID)).size).toBe(300 - lostCount);
    });

    it('keeps the Spaces of a file whose header is overwritten', async () => {
        const { app } = await startFilledApp(0);
        const damagedApp = await restartWithDamage(app, path =>
            writeFileSync(path, readFileSync(path).fill(7, 0, 100)),
        );

        await finishRecovery(damagedApp);

        expect(damagedApp.getState().records.spaces).toEqual(app.getState().records.spaces);
    });

    it('lets sync bring back the lost pages', async () => {
        const { phone } = await startSyncedDevices();
        await addNumberedPages(phone, 100);
        await syncInOrder(phone);
        const recoveredApp = await finishRecovery(await restartWithDamage(phone, zeroTabsPage));

        await syncInOrder(recoveredApp);

        expect(countSavedPages(recoveredApp)).toBe(100);
    });

    it('uploads every record to the next account if the sync state was lost', async () => {
        const { phone } = await startSyncedDevices();
        await addNumberedPages(phone, 3);
        await syncInOrder(phone);
        const damagedApp = await restartWithDamage(phone, databasePath => zeroLeafPage(databasePath, 'syncState'));
        const recoveredApp = await finishRecovery(await restartTestApp(damagedApp));
        const otherDevice = await startDevice(new FakeSyncClient());
        shareAccount(recoveredApp, otherDevice);

        await turnOnSync(recoveredApp);

        expect(countSavedPages(await turnOnSync(otherDevice))).toBe(3);
    });

    it('leaves no text of a Space that is deleted afterwards', async () => {
        const { app, work } = await startFilledApp();
        const recoveredApp = await finishRecovery(await restartWithDamage(app, zeroTabsPage));

        await recoveredApp.dispatch(deleteSpace(work.id));

        expect(readStoredText(recoveredApp).includes(work.marker)).toBe(false);
    });

    it('lets a Space deletion erase a password whose row was lost', async () => {
        const { app, work } = await startFilledApp(0);
        const damagedApp = await restartWithDamage(app, databasePath => zeroLeafPage(databasePath, 'logins'));
        await expect(readLoginRows(damagedApp, work.id)).rejects.toBeDefined();
        const recoveredApp = await finishRecovery(await restartTestApp(damagedApp));
        expect(await readSpaceData(recoveredApp, work)).toMatchObject({ loginCount: 0, hasSecret: true });
        recoveredApp.services.secretStoreMaintenance.listSecretRefs = async () => [...app.disk.secrets.keys()];

        await recoveredApp.dispatch(deleteSpace(work.id));

        expect(await readSpaceData(recoveredApp, work)).toMatchObject({ hasSecret: false });
    });
});

describe('an interrupted recovery', () => {
    function killAtStatement(pattern: RegExp) {
        return ({ services: { sqlConnection, faults } }: TestApp) => {
            const { executeSql } = sqlConnection;
            sqlConnection.executeSql = (statement, parameters) => {
                if (pattern.test(statement)) {
                    faults.failAfterSteps(0);
                }
                return executeSql(statement, parameters);
            };
        };
    }

    it.each([
        ['before the file moves', (app: TestApp) => app.services.faults.failAfterSteps(0)],
        ['after the file moves', (app: TestApp) => app.services.faults.failAfterSteps(1)],
        ['while it copies rows', killAtStatement(/^replace into "tabs"/)],
        ['before the copy commits', killAtStatement(/^commit/)],
        ['before it restores the Spaces', killAtStatement(/^insert into "spaces"/)],
        ['before the report is dismissed', killAtStatement(/^select "report"/)],
    ])('has the same result when the app is killed %s', async (_description, scheduleKill) => {
        let lostCount = 0;
        const { app, work } = await startFilledApp(100);
        const damagedApp = await restartWithDamage(app, databasePath => {
            lostCount = zeroTabsPage(databasePath);
            zeroLeafPage(databasePath, 'spaces');
        });
        scheduleKill(damagedApp);
        await finishRecovery(damagedApp);
        expect(damagedApp.services.faults.hasFailed()).toBe(true);

        const recoveredApp = await finishRecovery(await restartTestApp(damagedApp));

        expect(countSavedPages(recoveredApp)).toBe(100 - lostCount);
        expect(await readSpaceData(recoveredApp, work)).toEqual(FILLED_SPACE_DATA);
    });
});

describe('damage that a launch does not read', () => {
    async function deleteFromDamagedHistory() {
        const { app } = await startFilledApp(0);
        const damagedApp = await restartWithDamage(app, databasePath => zeroLeafPage(databasePath, 'historyEntries'));
        await damagedApp.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'site', site: 'homesite.example' }));
        return damagedApp;
    }

    it('is named in the message of the action that meets it', async () => {
        const app = await deleteFromDamagedHistory();

        expect(app.getState().notice?.message).toContain("Some of Atoll's data is damaged");
    });

    it('makes the launch after that offer a recovery', async () => {
        const restartedApp = await restartTestApp(await deleteFromDamagedHistory());

        expect(restartedApp.getState().launch.status).toBe('damagedData');
    });
});

describe('a damaged database of release 1', () => {
    installRelease1Clock();

    async function recoverRelease1Data(treeName: string) {
        const disk = createRelease1Disk();
        zeroLeafPage(disk.databasePath, treeName);
        return finishRecovery(await startTestApp({ disk }));
    }

    it('is recovered and migrated with every readable record', async () => {
        const app = await recoverRelease1Data('tabsByState');

        for (const { name, readData, expected } of EXPECTED_DATA) {
            expect({ [name]: await readData(app) }).toMatchObject({ [name]: expected });
        }
    });

    it('gives cookies and rows separate Spaces when nothing says which belong together', async () => {
        const app = await recoverRelease1Data('spaces');

        expect(listSpaceNames(app)).toEqual([1, 2, 3, 4].map(number => `Recovered Space ${number}`));
    });
});
