import { unpinTab } from '../../../src/store/sidebar/savedPageThunks';
import { openLoadedTab } from '../../fixtures/browsing';
import { browseInTab, getUrl, readOutline, startAppWithOutline } from '../../fixtures/sidebar';
import { readTab, startSyncedDevices, syncInOrder, updateTab } from '../../fixtures/syncDevices';
import { installFakeClock } from '../../support/fakeClock';
import { restartTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

installFakeClock();

async function advanceClock(durationMs = 5000) {
    await waitUntilIdle();
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitUntilIdle();
}

async function changeTitle(app: TestApp, pageId: string, title: string, durationMs?: number) {
    app.engine.emitEvent({ type: 'pageStateChanged', pageId, title });
    await advanceClock(durationMs);
}

async function startWithSharedTab(title: string) {
    const { phone, tablet } = await startSyncedDevices();
    const { tabId, pageId } = await openLoadedTab(phone, getUrl('first'), title);
    await advanceClock();
    await syncInOrder(phone, tablet);
    return { phone, tablet, tabId, pageId };
}

describe("a tab's title", () => {
    it('is stored when it arrives while the URL is being written', async () => {
        const { app } = await startAppWithOutline({ today: ['First'] });
        const pageId = await browseInTab(app, 'First');
        await advanceClock();
        const { sqlConnection } = app.services;
        const executeSql = sqlConnection.executeSql.bind(sqlConnection);
        jest.spyOn(sqlConnection, 'executeSql').mockImplementation((sql, parameters) => {
            if (sql.includes('"tabs"')) {
                app.engine.emitEvent({ type: 'pageStateChanged', pageId, title: 'Second' });
            }
            return executeSql(sql, parameters);
        });

        app.engine.finishLoad(pageId, getUrl('second'));
        await advanceClock();

        expect(readOutline(await restartTestApp(app))).toEqual({ today: ['Second'] });
    });

    it("becomes the page's own when a pin that has navigated away is unpinned", async () => {
        const { app } = await startAppWithOutline({ pinned: ['Recipe'] });
        await browseInTab(app, 'Recipe', getUrl('news'), 'News');

        await app.dispatch(unpinTab('Recipe'));
        await advanceClock();

        expect(readOutline(app)).toEqual({ today: ['News'] });
    });

    it.each(['', 'Loading…'])('is synced when it replaces %j after the URL was pushed', async firstTitle => {
        const { phone, tablet, tabId, pageId } = await startWithSharedTab(firstTitle);

        await changeTitle(phone, pageId, 'Inbox');
        await syncInOrder(phone, tablet);

        expect((await readTab(tablet, tabId)).title).toBe('Inbox');
    });

    it('is synced after a run of progress titles', async () => {
        const { phone, tablet, tabId, pageId } = await startWithSharedTab('0%');
        for (let percent = 10; percent < 100; percent += 10) {
            await changeTitle(phone, pageId, `${percent}%`, 1000);
        }

        await changeTitle(phone, pageId, 'Report');
        await syncInOrder(phone, tablet);

        expect((await readTab(tablet, tabId)).title).toBe('Report');
    });

    it('stops being synced when it keeps changing', async () => {
        const { phone, tablet, tabId, pageId } = await startWithSharedTab('Inbox');

        for (let unreadCount = 1; unreadCount <= 10; unreadCount++) {
            await changeTitle(phone, pageId, `Inbox (${unreadCount})`);
        }
        await syncInOrder(phone, tablet);

        expect((await readTab(tablet, tabId)).title).toBe('Inbox (3)');
        expect((await readTab(phone, tabId)).title).toBe('Inbox (10)');
    });

    it('queues nothing for sync after a reload', async () => {
        const { phone, tabId, pageId } = await startWithSharedTab('Inbox');
        const { changeId } = await readTab(phone, tabId);

        phone.engine.finishLoad(pageId, getUrl('first'), 'Loading…', 'reload');
        await changeTitle(phone, pageId, 'Inbox');

        expect((await readTab(phone, tabId)).changeId).toBe(changeId);
    });
});

describe('a URL that sync has changed', () => {
    async function startWithSupersededPage() {
        const devices = await startWithSharedTab('First');
        await updateTab(devices.tablet, devices.tabId, { url: getUrl('newer'), title: 'Newer' });
        await syncInOrder(devices.tablet, devices.phone);
        return devices;
    }

    it.each([
        ['a reload', getUrl('first'), 'reload', 'app'],
        ['a reload that redirects', getUrl('login'), 'reload', 'app'],
        ["the page's own navigation", getUrl('refreshed'), 'newDocument', 'page'],
    ] as const)('is kept after %s', async (_title, url, navigationType, initiator) => {
        const { phone, tabId, pageId } = await startWithSupersededPage();
        const expectedTab = await readTab(phone, tabId);

        phone.engine.finishLoad(pageId, url, 'First', navigationType, { initiator });
        await advanceClock();

        expect(await readTab(phone, tabId)).toEqual(expectedTab);
    });

    it("is kept after a change of the page's title", async () => {
        const { phone, tabId, pageId } = await startWithSupersededPage();
        const expectedTab = await readTab(phone, tabId);

        await changeTitle(phone, pageId, 'First (1)');

        expect(await readTab(phone, tabId)).toEqual(expectedTab);
    });

    it('is replaced when the user navigates', async () => {
        const { phone, tabId, pageId } = await startWithSupersededPage();

        phone.engine.finishLoad(pageId, getUrl('link'), 'Link', 'newDocument', { initiator: 'user' });
        await advanceClock();

        expect(await readTab(phone, tabId)).toMatchObject({ url: getUrl('link'), title: 'Link' });
    });
});
