import { deleteHistory } from '../../src/store/history/historyThunks';
import { keepDeletedSpace } from '../../src/sync/remoteSpaceDeletions';
import { listHistory } from '../fixtures/history';
import { readCredentials } from '../fixtures/logins';
import { EXPECTED_DATA } from '../fixtures/release1/expectedData';
import { CLUB_ID, createRelease1Disk, getTimeAtMinute, PERSONAL_ID } from '../fixtures/release1/release1';
import { installRelease1Clock } from '../fixtures/release1/release1Clock';
import { findSpace } from '../fixtures/syncDevices';
import { captureWarnings } from '../support/expectedWarnings';
import { startTestApp } from '../support/testApp';
import { runTestCleanups } from '../support/testCleanups';

installRelease1Clock();

describe('the data of release 1', () => {
    it.each(EXPECTED_DATA)('keeps the $name', async ({ readData, expected }) => {
        const app = await startTestApp({ disk: createRelease1Disk() });

        expect(await readData(app)).toMatchObject(expected);
    });

    it('keeps the earlier visit of a page when the later one is cleared', async () => {
        const app = await startTestApp({ disk: createRelease1Disk() });
        jest.spyOn(Date, 'now').mockReturnValue(getTimeAtMinute(65));

        await app.dispatch(deleteHistory(PERSONAL_ID, { kind: 'timeRange', timeRange: 'hour' }));

        expect(await listHistory(app, PERSONAL_ID)).toContainEqual(
            expect.objectContaining({ title: 'News', visitCount: 1, lastVisitAt: getTimeAtMinute(3) }),
        );
    });

    it('can restore the Space that another device deleted', async () => {
        const app = await startTestApp({ disk: createRelease1Disk() });

        await app.dispatch(keepDeletedSpace(CLUB_ID));

        const { id, dataStoreId } = findSpace(app, 'Club');
        const tabs = [...app.getState().records.tabs.values()];
        expect(tabs.filter(tab => tab.spaceId === id)).toMatchObject([{ title: 'Club inbox' }]);
        expect(await readCredentials(app, id)).toMatchObject([{ username: 'carol', password: 'carol-password' }]);
        expect(app.engine.stores.get(dataStoreId)!.get('club.example')).toBe('session=carol');
    });

    it('loses the password of the Space whose deletion was unfinished', async () => {
        const disk = createRelease1Disk();
        expect([...disk.secrets.values()]).toContain('dave-password');

        await startTestApp({ disk });

        expect([...disk.secrets.values()]).not.toContain('dave-password');
    });

    it('is whole after the first launch is killed at any storage operation', async () => {
        captureWarnings();
        for (let stepCount = 0, wasInterrupted = true; wasInterrupted; stepCount++) {
            const disk = createRelease1Disk();
            const killedApp = await startTestApp({
                disk,
                configureServices: ({ faults }) => faults.failAfterSteps(stepCount),
            });
            wasInterrupted = killedApp.services.faults.hasFailed();
            killedApp.killApp();

            const app = await startTestApp({ disk });

            for (const { name, readData, expected } of EXPECTED_DATA) {
                expect({ stepCount, [name]: await readData(app) }).toMatchObject({ stepCount, [name]: expected });
            }
            await runTestCleanups();
        }
    });
});
