import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { clearArchive, deleteArchivedTab } from '../../../src/store/archive/archiveThunks';
import { clearHistory, deleteHistory } from '../../../src/store/history/historyThunks';
import { addLogin, deleteLogins } from '../../../src/store/logins/manageThunks';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import { addSpace } from '../../fixtures/browsing';
import { addVisits, listHistory } from '../../fixtures/history';
import { ADA, readLoginRows } from '../../fixtures/logins';
import { insertTab } from '../../fixtures/syncDevices';
import { captureWarnings } from '../../support/expectedWarnings';
import { fillDisk } from '../../support/fullDisk';
import { moveToBackground, readStoredText, restartTestApp, startTestApp, type TestApp } from '../../support/testApp';

const URL = 'https://confidential.example/';

function startObservedApp() {
    return startTestApp({ configureServices: ({ sqlConnection }) => jest.spyOn(sqlConnection, 'executeSql') });
}

function countVacuums({ services }: TestApp) {
    return jest.mocked(services.sqlConnection.executeSql).mock.calls.filter(([sql]) => sql === 'vacuum').length;
}

function addArchivedTab(app: TestApp) {
    return insertTab(app, { url: URL, state: 'archived', archivedAt: Date.now() });
}

async function addAndDeleteHistoryEntry(app: TestApp) {
    await addVisits(app, [{ url: URL }]);
    const [{ id }] = await listHistory(app);
    await app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'entry', entryId: id }));
}

async function addAndDeleteArchivedTab(app: TestApp) {
    await app.dispatch(deleteArchivedTab(FIRST_SPACE_ID, await addArchivedTab(app)));
}

async function addAndDeleteLogin(app: TestApp) {
    await app.dispatch(addLogin(FIRST_SPACE_ID, { ...ADA, username: 'confidential' }));
    await app.dispatch(unlockPasswords(FIRST_SPACE_ID));
    const [{ id }] = await readLoginRows(app, FIRST_SPACE_ID);
    await app.dispatch(deleteLogins(FIRST_SPACE_ID, [id]));
}

async function addAndClearHistory(app: TestApp) {
    await addVisits(app, [{ url: URL }]);
    return app.dispatch(clearHistory(FIRST_SPACE_ID, 'all', false));
}

async function addAndClearArchive(app: TestApp) {
    await addArchivedTab(app);
    return app.dispatch(clearArchive(FIRST_SPACE_ID));
}

async function addAndDeleteSpace(app: TestApp) {
    return app.dispatch(deleteSpace(await addSpace(app, 'confidential')));
}

describe.each([
    ['a history entry', addAndDeleteHistoryEntry],
    ['an archived tab', addAndDeleteArchivedTab],
    ['a login', addAndDeleteLogin],
])('deleting %s', (_description, addAndDelete) => {
    it('runs no vacuum in the foreground', async () => {
        const app = await startObservedApp();

        await addAndDelete(app);

        expect(countVacuums(app)).toBe(0);
    });

    it('erases its text when the app leaves the foreground', async () => {
        const app = await startTestApp();
        await addAndDelete(app);

        await moveToBackground(app);

        expect(readStoredText(app).includes('confidential')).toBe(false);
    });

    it('shares one vacuum with other deletions', async () => {
        const app = await startObservedApp();
        await addAndDelete(app);
        await addAndDelete(app);

        await moveToBackground(app);
        await moveToBackground(app);

        expect(countVacuums(app)).toBe(1);
    });
});

describe('an erasure that a killed process left pending', () => {
    async function restartWithPendingErasure() {
        const app = await startObservedApp();
        await addAndDeleteHistoryEntry(app);
        return restartTestApp(app);
    }

    it('does not delay the launch', async () => {
        expect(countVacuums(await restartWithPendingErasure())).toBe(0);
    });

    it('runs when the app next leaves the foreground', async () => {
        const app = await restartWithPendingErasure();

        await moveToBackground(app);

        expect(countVacuums(app)).toBe(1);
    });
});

describe.each([
    ['Clear History', addAndClearHistory],
    ['Clear Archive', addAndClearArchive],
    ['Delete Space', addAndDeleteSpace],
])('%s', (_description, addAndDelete) => {
    beforeEach(() => {
        captureWarnings();
    });

    it('erases the text at once', async () => {
        const app = await startTestApp();

        await addAndDelete(app);

        expect(readStoredText(app).includes('confidential')).toBe(false);
    });

    it('succeeds with a message when the disk has no room for a vacuum', async () => {
        const app = await startTestApp();
        fillDisk(app);

        expect(await addAndDelete(app)).toBe(true);
        expect(app.getState().notice?.message).toContain('Atoll will erase the last traces later');
    });

    it('repeats a failed vacuum when the app leaves the foreground', async () => {
        const app = await startObservedApp();
        const freeDisk = fillDisk(app);
        await addAndDelete(app);
        freeDisk();

        await moveToBackground(app);

        expect(countVacuums(app)).toBe(1);
    });
});
