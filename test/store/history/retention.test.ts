import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { changeRetentionPeriod, readRetentionPeriod } from '../../../src/store/history/retention';
import { readArchivedTitles } from '../../fixtures/archive';
import { addSpace } from '../../fixtures/browsing';
import { addVisits, listHistory } from '../../fixtures/history';
import { insertTab, startSyncedDevices, syncInOrder } from '../../fixtures/syncDevices';
import { installFakeClock } from '../../support/fakeClock';
import {
    moveToBackground,
    readStoredText,
    restartTestApp,
    startTestApp,
    waitUntilIdle,
    type TestApp,
} from '../../support/testApp';

const ALL_TITLES = ['Age 20', 'Age 200', 'Age 400'];

installFakeClock();

/** Gives a Space a history entry and an archived tab for each of `ALL_TITLES`. */
async function addAgedItems(app: TestApp, spaceId = FIRST_SPACE_ID) {
    for (const ageInDays of [400, 200, 20]) {
        const title = `Age ${ageInDays}`;
        const ageMs = ageInDays * millisecondsInDay;
        await addVisits(app, [{ url: `https://site.example/${ageInDays}`, title, ageMs }], spaceId);
        await insertTab(app, { spaceId, title, state: 'archived', archivedAt: Date.now() - ageMs });
    }
}

async function startWithPeriod(period: 'month' | 'year' | 'forever') {
    const app = await startTestApp();
    await addAgedItems(app);
    await app.dispatch(changeRetentionPeriod(FIRST_SPACE_ID, period));
    return app;
}

async function expectTitles(app: TestApp, expectedTitles: string[], spaceId = FIRST_SPACE_ID) {
    expect((await listHistory(app, spaceId)).map(({ title }) => title)).toEqual(expectedTitles);
    expect(await readArchivedTitles(app, { spaceId })).toEqual(expectedTitles);
}

async function returnAfterDays(app: TestApp, dayCount: number) {
    await moveToBackground(app);
    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
    app.services.appLifecycle.changeState('active');
    await waitUntilIdle();
}

async function returnDaily(app: TestApp, dayCount: number) {
    for (let index = 0; index < dayCount; index++) {
        await returnAfterDays(app, 1);
    }
}

describe('a retention period', () => {
    it.each([
        { period: 'month', expectedTitles: ['Age 20'] },
        { period: 'year', expectedTitles: ['Age 20', 'Age 200'] },
        { period: 'forever', expectedTitles: ALL_TITLES },
    ] as const)('of $period keeps $expectedTitles', async ({ period, expectedTitles }) => {
        await expectTitles(await startWithPeriod(period), [...expectedTitles]);
    });

    it('deletes what expires after a restart', async () => {
        const app = await restartTestApp(await startWithPeriod('month'));

        await returnDaily(app, 11);

        await expectTitles(app, []);
    });

    it('deletes nothing more once it is forever again', async () => {
        const app = await startWithPeriod('month');
        await app.dispatch(changeRetentionPeriod(FIRST_SPACE_ID, 'forever'));

        await returnDaily(app, 11);

        await expectTitles(app, ['Age 20']);
    });

    it('erases the title of an expired visit to a page that was visited since', async () => {
        const app = await startWithPeriod('forever');
        await addVisits(app, [{ url: 'https://site.example/200', title: 'New title' }]);

        await app.dispatch(changeRetentionPeriod(FIRST_SPACE_ID, 'month'));
        await moveToBackground(app);

        expect(readStoredText(app)).toContain('New title');
        expect(readStoredText(app)).not.toContain('Age 200');
    });

    it("leaves another Space's items", async () => {
        const app = await startWithPeriod('forever');
        const workId = await addSpace(app, 'Work');
        await addAgedItems(app, workId);

        await app.dispatch(changeRetentionPeriod(workId, 'month'));

        await expectTitles(app, ['Age 20'], workId);
        await expectTitles(app, ALL_TITLES);
    });

    it('is deleted with its Space', async () => {
        const app = await startWithPeriod('month');
        await addSpace(app, 'Work');

        await app.dispatch(deleteSpace(FIRST_SPACE_ID));

        expect(await app.dispatch(readRetentionPeriod(FIRST_SPACE_ID))).toBe('forever');
    });

    it("leaves the archived tabs on the user's other devices", async () => {
        const { phone, tablet } = await startSyncedDevices();
        await addAgedItems(phone);
        await syncInOrder(phone, tablet);

        await phone.dispatch(changeRetentionPeriod(FIRST_SPACE_ID, 'month'));
        await syncInOrder(phone, tablet, phone);

        expect(await readArchivedTitles(phone)).toEqual(['Age 20']);
        expect(await readArchivedTitles(tablet)).toEqual(ALL_TITLES);
    });
});

describe('a clock that jumps a year ahead', () => {
    let app: TestApp;

    beforeEach(async () => {
        app = await startWithPeriod('month');
        await returnAfterDays(app, 365);
    });

    it('deletes nothing, also on the following days', async () => {
        app = await restartTestApp(app);

        await returnDaily(app, 3);

        await expectTitles(app, ['Age 20']);
    });

    it('still counts the days that pass after it', async () => {
        await returnDaily(app, 11);

        await expectTitles(app, []);
    });

    it('delays nothing once it is corrected', async () => {
        await returnAfterDays(app, -365);

        await returnDaily(app, 11);

        await expectTitles(app, []);
    });

    it('counts once the user confirms the date', async () => {
        await app.getState().notice!.action!.onPress();

        await expectTitles(app, []);
    });

    it('does not delay the deletion of later visits', async () => {
        await addVisits(app, [{ url: 'https://site.example/later' }]);

        await returnDaily(app, 31);

        await expectTitles(app, []);
    });
});
