import { openPage } from '../../../src/store/pages/pageLifecycle';
import { changeZoom } from '../../../src/store/pageTools/zoom';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { selectCurrentScope } from '../../../src/store/spaces/spaceSelectors';
import { openLoadedTab } from '../../fixtures/browsing';
import { restartTestApp, startTestApp, waitUntilIdle } from '../../support/testApp';

async function startWithTab(scope = {}) {
    const app = await startTestApp();
    const { tabId, pageId } = await openLoadedTab(app, 'https://a.example/', 'A', scope);
    return { app, tabId, enginePage: app.engine.getPage(pageId) };
}

describe('zoom', () => {
    it.each([false, true])('changes one tab only, with isPrivate=%s', async isPrivate => {
        const { app, tabId, enginePage } = await startWithTab({ isPrivate });
        const otherTab = await openLoadedTab(app, 'https://a.example/other');

        await app.dispatch(changeZoom(tabId, 'in'));

        expect(enginePage.zoomPercent).toBe(110);
        expect(app.engine.getPage(otherTab.pageId).zoomPercent).toBe(100);
    });

    it.each([
        ['in', 300],
        ['out', 50],
    ])('counts every rapid step %s, and stops at %i percent', async (direction, expectedPercent) => {
        const { app, tabId, enginePage } = await startWithTab();

        await Promise.all(Array.from({ length: 8 }, () => app.dispatch(changeZoom(tabId, direction))));

        expect(enginePage.zoomPercent).toBe(expectedPercent);
    });

    it('follows defaultZoom in a tab that has no zoom', async () => {
        const { app, enginePage } = await startWithTab();

        app.dispatch(settingsChanged({ defaultZoom: 140 }));

        expect(enginePage.zoomPercent).toBe(140);
    });

    it('ignores defaultZoom in a tab that has its own', async () => {
        const { app, tabId, enginePage } = await startWithTab();
        await app.dispatch(changeZoom(tabId, 'out'));

        app.dispatch(settingsChanged({ defaultZoom: 140 }));

        expect(enginePage.zoomPercent).toBe(90);
    });

    it('returns to defaultZoom on reset', async () => {
        const { app, tabId, enginePage } = await startWithTab();
        app.dispatch(settingsChanged({ defaultZoom: 140 }));
        await app.dispatch(changeZoom(tabId, 'in'));

        await app.dispatch(changeZoom(tabId, 'reset'));

        expect(enginePage.zoomPercent).toBe(140);
    });

    it('gives a Peek page defaultZoom', async () => {
        const { app } = await startWithTab();
        app.dispatch(settingsChanged({ defaultZoom: 140 }));

        const pageId = app.dispatch(
            openPage({ ...selectCurrentScope(app.getState()), tabId: null, url: 'https://b.example/' }),
        );
        await waitUntilIdle();

        expect(app.engine.getPage(pageId).zoomPercent).toBe(140);
    });

    it('survives a restart', async () => {
        const { app, tabId } = await startWithTab();
        await app.dispatch(changeZoom(tabId, 'in'));

        const { engine } = await restartTestApp(app);

        expect([...engine.pages.values()]).toMatchObject([{ zoomPercent: 110 }]);
    });

    it('does not stamp the tab for sync', async () => {
        const { app, tabId } = await startWithTab();
        const previousTab = app.getState().records.tabs.get(tabId);

        await app.dispatch(changeZoom(tabId, 'in'));

        expect(app.getState().records.tabs.get(tabId)).toEqual({ ...previousTab, zoom: 110 });
    });
});
