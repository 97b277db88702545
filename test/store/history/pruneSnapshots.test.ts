import { millisecondsInDay } from 'date-fns/constants';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteHistory } from '../../../src/store/history/historyThunks';
import { addVisits, listHistory } from '../../fixtures/history';
import { moveToBackground, startTestApp } from '../../support/testApp';

async function startWithPrunedVisits(agesInDays: number[]) {
    const app = await startTestApp();
    await addVisits(
        app,
        agesInDays.map(age => ({ url: 'https://site.example/', title: `Age ${age}`, ageMs: age * millisecondsInDay })),
    );
    await moveToBackground(app);
    return app;
}

describe('leaving the app', () => {
    it.each([
        { agesInDays: [40, 39, 38], expectedTitles: [] },
        { agesInDays: [10, 9, 8, 6, 5], expectedTitles: ['Age 8', 'Age 6'] },
    ])('keeps the snapshots $expectedTitles of visits aged $agesInDays', async ({ agesInDays, expectedTitles }) => {
        const { database } = await startWithPrunedVisits(agesInDays);

        const snapshots = await database.selectFrom('historySnapshots').select('title').orderBy('visitCount').execute();

        expect(snapshots.map(({ title }) => title)).toEqual(expectedTitles);
    });

    it('still lets clearing 7 days restore the visit before them', async () => {
        const app = await startWithPrunedVisits([10, 9, 8, 6, 5]);

        await app.dispatch(deleteHistory(FIRST_SPACE_ID, { kind: 'timeRange', timeRange: 'week' }));

        expect(await listHistory(app)).toMatchObject([{ title: 'Age 8', visitCount: 3 }]);
    });
});
