import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { showTab } from '../../../src/store/browsing/tabThunks';
import { selectPage } from '../../../src/store/pages/pageSelectors';
import { selectCurrentTabId } from '../../../src/store/tabs/tabSelectors';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

const ORIGIN = 'https://first.example';

async function startWithPage() {
    const app = await startTestApp();
    return { app, ...(await openLoadedTab(app, `${ORIGIN}/`)) };
}

async function openMoreTabs(app: TestApp, tabCount: number) {
    for (let index = 0; index < tabCount; index++) {
        await openLoadedTab(app, `https://site${index}.example/`);
    }
}

async function openEditedTabs(app: TestApp, tabCount: number) {
    const pageIds: string[] = [];
    for (let index = 0; index < tabCount; index++) {
        const { pageId } = await openLoadedTab(app, `${ORIGIN}/${index}`);
        app.engine.postScriptMessage(pageId, ORIGIN, { type: 'fieldEdited' });
        pageIds.push(pageId);
    }
    return pageIds;
}

describe('eviction', () => {
    it('keeps the visible page and the six most recently used', async () => {
        const { app, pageId } = await startWithPage();

        await openMoreTabs(app, 7);

        expect(app.getState().pages.livePageIds).toHaveLength(7);
        expect(app.getState().pages.livePageIds).not.toContain(pageId);
    });

    it('leaves an evicted page in the engine, which holds its back list', async () => {
        const { app, pageId } = await startWithPage();

        await openMoreTabs(app, 7);

        expect(app.engine.pages.has(pageId)).toBe(true);
    });

    it.each([{ type: 'fieldEdited' }, { type: 'audioChanged', isPlaying: true }])(
        'does not evict a page that reported %j',
        async message => {
            const { app, pageId } = await startWithPage();
            app.engine.postScriptMessage(pageId, ORIGIN, message);

            await openMoreTabs(app, 7);

            expect(app.getState().pages.livePageIds).toContain(pageId);
        },
    );

    it('keeps the 12 most recently used pages when more have an edited field', async () => {
        const app = await startTestApp();

        const pageIds = await openEditedTabs(app, 14);

        expect(app.getState().pages.livePageIds).toEqual(pageIds.slice(2).reverse());
    });

    it('keeps a page that plays audio when the cap is reached', async () => {
        const { app, pageId } = await startWithPage();
        app.engine.postScriptMessage(pageId, ORIGIN, { type: 'audioChanged', isPlaying: true });

        await openEditedTabs(app, 14);

        expect(app.getState().pages.livePageIds).toHaveLength(12);
        expect(app.getState().pages.livePageIds).toContain(pageId);
    });

    it.each([
        { tabCount: 12, expectedMessage: undefined },
        { tabCount: 13, expectedMessage: 'This page was unloaded to free memory. Check what you had typed.' },
    ])(
        'says $expectedMessage on a return to the first of $tabCount edited pages',
        async ({ tabCount, expectedMessage }) => {
            const app = await startTestApp();
            const [pageId] = await openEditedTabs(app, tabCount);

            app.dispatch(showTab(selectPage(app.getState(), pageId).tabId));

            expect(app.getState().notice?.message).toBe(expectedMessage);
        },
    );

    it('keeps only the visible page after a memory warning', async () => {
        const { app } = await startWithPage();
        const visibleTab = await openLoadedTab(app, 'https://visible.example/');

        app.services.appLifecycle.emitMemoryWarning();

        expect(app.getState().pages.livePageIds).toEqual([visibleTab.pageId]);
    });

    it("does not evict a pop-up's opener after a memory warning", async () => {
        const { app, pageId } = await startWithPage();
        app.engine.requestPopup(pageId, 'https://id.example/');
        await waitUntilIdle();

        app.services.appLifecycle.emitMemoryWarning();

        expect(app.getState().pages.livePageIds).toContain(pageId);
    });
});

describe('a page whose Space has left the screen', () => {
    async function leaveSpace() {
        const personal = await startWithPage();
        await addSpace(personal.app, 'Work');
        return { ...personal, workTab: await openLoadedTab(personal.app, 'https://work.example/', 'Work page') };
    }

    it('changes only its own tab when it navigates', async () => {
        const { app, pageId, tabId, workTab } = await leaveSpace();

        app.engine.finishLoad(pageId, `${ORIGIN}/late`, 'Late title');
        app.services.appLifecycle.changeState('background');
        await waitUntilIdle();

        const { tabs } = app.getState().records;
        expect(tabs.get(tabId)).toMatchObject({ spaceId: FIRST_SPACE_ID, url: `${ORIGIN}/late`, title: 'Late title' });
        expect(tabs.get(workTab.tabId)).toMatchObject({ url: 'https://work.example/', title: 'Work page' });
    });

    it('opens no pop-up in the Space on screen', async () => {
        const { app, pageId, workTab } = await leaveSpace();

        app.engine.requestPopup(pageId, 'https://id.example/');
        await waitUntilIdle();

        const workTabs = [...app.getState().records.tabs.values()].filter(tab => tab.spaceId !== FIRST_SPACE_ID);
        expect(workTabs.map(tab => tab.id)).toEqual([workTab.tabId]);
        expect(selectCurrentTabId(app.getState())).toBe(workTab.tabId);
    });

    it('has its media suspended', async () => {
        const { app, pageId } = await leaveSpace();

        expect(app.engine.getPage(pageId)).toMatchObject({ isActive: false, isMediaSuspended: true });
    });

    it('cannot ask to open another app', async () => {
        const { app, pageId } = await leaveSpace();

        app.engine.emitEvent({ type: 'externalNavigation', pageId, url: 'tel:1', hasUserGesture: true });

        expect(app.getState().browser.pendingExternalUrl).toBeNull();
    });
});

describe('script messages', () => {
    it.each([
        ['invalid JSON', '{"type":'],
        ['a value of the wrong type', '{"type":"audioChanged","isPlaying":"yes"}'],
        ['an oversized body', JSON.stringify({ type: 'fieldEdited', padding: 'x'.repeat(70_000) })],
    ])('change nothing when they hold %s', async (_description, body) => {
        const { app, pageId } = await startWithPage();
        const previousState = app.getState();

        app.engine.emitEvent({
            type: 'scriptMessage',
            pageId,
            messageId: null,
            origin: ORIGIN,
            isMainFrame: true,
            body,
        });

        expect(app.getState()).toBe(previousState);
    });

    it('are dropped past the rate limit', async () => {
        const { app, pageId } = await startWithPage();
        const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
        for (let index = 0; index < 50; index++) {
            app.engine.postScriptMessage(pageId, ORIGIN, { type: 'unknown' });
        }

        app.engine.postScriptMessage(pageId, ORIGIN, { type: 'fieldEdited' });
        clock.mockRestore();

        expect(selectPage(app.getState(), pageId)?.hasEditedFields).toBe(false);
    });
});
