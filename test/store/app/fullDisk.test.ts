import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { clearArchive } from '../../../src/store/archive/archiveThunks';
import { clearHistory } from '../../../src/store/history/historyThunks';
import { commitChanges } from '../../../src/store/records/commitChanges';
import { createTodayTab, toArchivedTab } from '../../../src/utils/records/tabs';
import { readArchivedTitles } from '../../fixtures/archive';
import { addSpace } from '../../fixtures/browsing';
import { addVisits, listHistory } from '../../fixtures/history';
import { listSpaceNames, startSyncedDevices, syncInOrder } from '../../fixtures/syncDevices';
import { ERASED_SPACE_DATA, fillTwoSpaces, readSpaceData } from '../../fixtures/usedSpace';
import { captureWarnings } from '../../support/expectedWarnings';
import { fillDisk } from '../../support/fullDisk';
import { restartTestApp, startTestApp, type TestApp } from '../../support/testApp';

beforeEach(() => {
    captureWarnings();
});

/** Makes the engine fail to clear the data store of one Space. */
function lockDataStore({ engine, getState }: TestApp, spaceId: string) {
    const { dataStoreId } = getState().records.spaces.get(spaceId)!;
    const { clearStore } = engine;
    engine.clearStore = id => (id === dataStoreId ? Promise.reject(new Error('Store is locked')) : clearStore(id));
}

describe.each([
    ['its vacuum', (app: TestApp) => fillDisk(app)],
    ['clearing its data store', lockDataStore],
])("a Space's deletion that fails at %s", (_description, causeFailure) => {
    it('does not stop the deletion of a second Space', async () => {
        const app = await startTestApp();
        const { work } = await fillTwoSpaces(app);
        const tripId = await addSpace(app, 'Trip');
        causeFailure(app, tripId);
        await app.dispatch(deleteSpace(tripId));

        await app.dispatch(deleteSpace(work.id));

        expect(await readSpaceData(app, work)).toEqual(ERASED_SPACE_DATA);
    });

    it('does not stop sync in either direction', async () => {
        const { phone, tablet } = await startSyncedDevices();
        const tripId = await addSpace(phone, 'Trip');
        await syncInOrder(phone, tablet);
        causeFailure(phone, tripId);
        await phone.dispatch(deleteSpace(tripId));
        await addSpace(tablet, 'Club');

        await syncInOrder(tablet, phone, tablet);

        expect(listSpaceNames(phone)).toEqual(['Club', 'Personal']);
        expect(listSpaceNames(tablet)).toEqual(['Club', 'Personal']);
    });

    it("still deletes the Space's passwords", async () => {
        const app = await startTestApp();
        const { work } = await fillTwoSpaces(app);
        causeFailure(app, work.id);

        await app.dispatch(deleteSpace(work.id));

        expect(await readSpaceData(app, work)).toMatchObject({ loginCount: 0, hasSecret: false });
    });

    it('is finished by the next launch', async () => {
        const app = await startTestApp();
        const { work } = await fillTwoSpaces(app);
        causeFailure(app, work.id);
        await app.dispatch(deleteSpace(work.id));

        expect(await readSpaceData(await restartTestApp(app), work)).toEqual(ERASED_SPACE_DATA);
    });
});

describe('Clear History on a nearly full disk', () => {
    it('deletes more entries than one transaction has room for', async () => {
        const app = await startTestApp();
        await addVisits(
            app,
            Array.from({ length: 100 }, (_item, index) => ({ url: `https://a.example/${index}` })),
        );
        fillDisk(app, 30);

        await app.dispatch(clearHistory(FIRST_SPACE_ID, 'all', false));

        expect(await listHistory(app)).toEqual([]);
    });

    it('clears the cookies even if no entry can be deleted', async () => {
        const app = await startTestApp();
        const { work } = await fillTwoSpaces(app);
        fillDisk(app, 0);

        await app.dispatch(clearHistory(work.id, 'all', true));

        expect(await readSpaceData(app, work)).toMatchObject({ hasCookie: false, historyEntryCount: 1 });
    });
});

describe('an archive that is larger than one transaction has room for', () => {
    it.each([
        ['Clear Archive', clearArchive],
        ['Delete Space', deleteSpace],
    ])('is deleted by %s', async (_description, deleteData) => {
        const app = await startTestApp();
        const spaceId = await addSpace(app, 'Work');
        const tabs = Array.from({ length: 2500 }, () =>
            toArchivedTab(createTodayTab(spaceId, 'https://a.example/', 0, 0), 0),
        );
        await app.dispatch(commitChanges(() => ({ tabs })));
        fillDisk(app, 1000);

        await app.dispatch(deleteData(spaceId));

        expect(await readArchivedTitles(app, { spaceId })).toEqual([]);
    });
});
