import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { clearArchive, deleteArchivedTab, restoreArchivedTab } from '../../../src/store/archive/archiveThunks';
import { archiveItems } from '../../../src/store/sidebar/removalThunks';
import { resolveSplitGroups } from '../../../src/utils/records/splitGroups';
import { expireTabs, readArchivedTitles } from '../../fixtures/archive';
import { addSpace } from '../../fixtures/browsing';
import { readOutline, startAppWithOutline } from '../../fixtures/sidebar';
import { insertTab, startSyncedDevices, syncInOrder } from '../../fixtures/syncDevices';
import { captureWarnings } from '../../support/expectedWarnings';
import {
    interruptAtEveryStep,
    moveToBackground,
    readStoredText,
    restartTestApp,
    type TestApp,
} from '../../support/testApp';

function archiveManually(app: TestApp, tabIds: string[]) {
    return app.dispatch(archiveItems(FIRST_SPACE_ID, tabIds));
}

function readGroupTitles(app: TestApp) {
    const { tabs, splitGroups } = app.getState().records;
    return [...resolveSplitGroups([...tabs.values()], splitGroups).values()].map(members =>
        members.map(tab => tab.title),
    );
}

describe.each([
    ['an auto-archived tab', expireTabs],
    ['a manually archived tab', archiveManually],
])('%s', (_description, archiveTabs) => {
    /** Mail and News are archived, and Wiki stays in Today. */
    async function startWithArchive(grouped: string[] = []) {
        const { app } = await startAppWithOutline({ today: ['Wiki', 'Mail', 'News'], grouped });
        await archiveTabs(app, ['Mail', 'News']);
        return app;
    }

    it('is restored to the top of Today, where the next launch leaves it', async () => {
        const app = await startWithArchive();

        await app.dispatch(restoreArchivedTab(FIRST_SPACE_ID, 'News'));

        expect(readOutline(await restartTestApp(app))).toEqual({ today: ['News', 'Wiki'] });
    });

    it('is restored with its Split View group, in column order', async () => {
        const app = await startWithArchive(['News', 'Mail']);

        await app.dispatch(restoreArchivedTab(FIRST_SPACE_ID, 'Mail'));

        expect(readGroupTitles(app)).toEqual([['News', 'Mail']]);
    });

    it('is restored as a plain tab when the rest of its group was deleted', async () => {
        const app = await startWithArchive(['News', 'Mail']);
        await app.dispatch(deleteArchivedTab(FIRST_SPACE_ID, 'News'));

        await app.dispatch(restoreArchivedTab(FIRST_SPACE_ID, 'Mail'));

        expect(readOutline(app)).toEqual({ today: ['Mail', 'Wiki'] });
        expect(readGroupTitles(app)).toEqual([]);
    });

    it('leaves no text in the stored files once it is deleted', async () => {
        const app = await startWithArchive();

        await app.dispatch(deleteArchivedTab(FIRST_SPACE_ID, 'News'));
        await moveToBackground(app);

        expect(readStoredText(app).includes('news.example')).toBe(false);
        expect(readStoredText(app).includes('mail.example')).toBe(true);
    });

    it('leaves no text in the stored files once the archive is cleared', async () => {
        const app = await startWithArchive();

        await app.dispatch(clearArchive(FIRST_SPACE_ID));

        expect(/(mail|news)\.example/.test(readStoredText(app))).toBe(false);
        expect(readStoredText(app).includes('wiki.example')).toBe(true);
    });

    it.each([
        ['restored', restoreArchivedTab],
        ['deleted', deleteArchivedTab],
        ['cleared', clearArchive],
    ])('cannot be %s from another Space', async (_action, createThunk) => {
        const app = await startWithArchive();
        const workId = await addSpace(app, 'Work');

        await app.dispatch(createThunk(workId, 'News'));

        expect(await readArchivedTitles(app)).toEqual(['Mail', 'News']);
    });
});

describe('with sync on', () => {
    async function startWithSyncedTab() {
        const { phone, tablet } = await startSyncedDevices();
        const tabId = await insertTab(phone, { title: 'News' });
        await syncInOrder(phone, tablet);
        return { phone, tablet, tabId };
    }

    it('clearing an auto-archived tab leaves it open on the other device', async () => {
        const { phone, tablet, tabId } = await startWithSyncedTab();
        await expireTabs(phone, [tabId]);

        await phone.dispatch(clearArchive(FIRST_SPACE_ID));
        await syncInOrder(phone, tablet, phone);

        expect(readOutline(tablet)).toEqual({ today: ['News'] });
        expect(readOutline(phone)).toEqual({});
    });

    it('clearing a manually archived tab deletes it on the other device', async () => {
        const { phone, tablet, tabId } = await startWithSyncedTab();
        await archiveManually(phone, [tabId]);
        await syncInOrder(phone, tablet);
        expect(await readArchivedTitles(tablet)).toEqual(['News']);

        await phone.dispatch(clearArchive(FIRST_SPACE_ID));
        await syncInOrder(phone, tablet);

        expect(await readArchivedTitles(tablet)).toEqual([]);
    });
});

it('keeps a tab in exactly one of Today and the archive when a restore is interrupted at any step', async () => {
    captureWarnings();
    await interruptAtEveryStep({
        arrange: app => insertTab(app, { title: 'News', state: 'archived', archivedAt: 1 }),
        act: (app, tabId) => app.dispatch(restoreArchivedTab(FIRST_SPACE_ID, tabId)),
        async verify(app, _tabId, isRestored) {
            expect(readOutline(app)).toEqual(isRestored ? { today: ['News'] } : {});
            expect(await readArchivedTitles(app)).toEqual(isRestored ? [] : ['News']);
        },
    });
});
