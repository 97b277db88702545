import { keepPeekAsTab, openPeek } from '../../../src/store/browsing/peekThunks';
import { discardTab } from '../../../src/store/browsing/tabThunks';
import { selectCurrentPage, selectPage, selectPeekPage } from '../../../src/store/pages/pageSelectors';
import { selectCurrentScope } from '../../../src/store/spaces/spaceSelectors';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { captureWarnings } from '../../support/expectedWarnings';
import { restartTestApp, startTestApp, waitUntilIdle } from '../../support/testApp';

const PEEK_ORIGIN = 'https://linked.example';

async function startPeek(isPrivate = false) {
    const app = await startTestApp();
    const source = await openLoadedTab(app, 'https://news.example/', 'News', { isPrivate });
    const scope = selectCurrentScope(app.getState());
    app.dispatch(openPeek(`${PEEK_ORIGIN}/`, scope));
    await waitUntilIdle();
    const pageId = selectPeekPage(app.getState())!.id;
    app.engine.finishLoad(pageId, `${PEEK_ORIGIN}/`, 'Story');
    return { app, source, scope, pageId };
}

it('closes when another Space is shown', async () => {
    const { app, pageId } = await startPeek();

    await addSpace(app, 'Work');

    expect(app.engine.pages.has(pageId)).toBe(false);
});

it('becomes a tab of its own Space when it holds typed text and another Space is shown', async () => {
    const { app, scope, pageId } = await startPeek();
    app.engine.postScriptMessage(pageId, PEEK_ORIGIN, { type: 'fieldEdited' });

    await addSpace(app, 'Work');
    await waitUntilIdle();

    const tab = app.getState().records.tabs.get(selectPage(app.getState(), pageId)!.tabId!);
    expect(tab).toMatchObject({ spaceId: scope.spaceId, title: 'Story' });
});

it('is shown again, as a tab, when its pop-up closes', async () => {
    const { app, pageId } = await startPeek();
    const popupPageId = app.engine.requestPopup(pageId, 'https://login.example/');
    await waitUntilIdle();

    app.engine.emitEvent({ type: 'windowClosed', pageId: popupPageId });
    await waitUntilIdle();

    expect(selectCurrentPage(app.getState())?.id).toBe(pageId);
});

it('does not keep Private Browsing alive after the last private tab closes', async () => {
    const { app, source, pageId } = await startPeek(true);
    const { dataStoreId } = app.engine.getPage(pageId);
    app.engine.postScriptMessage(pageId, PEEK_ORIGIN, { type: 'fieldEdited' });

    await app.dispatch(discardTab(source.tabId));
    await waitUntilIdle();

    expect(app.getState().privateTabs.tabs).toEqual([]);
    expect(app.engine.stores.has(dataStoreId)).toBe(false);
});

it('gets one tab when it is kept twice at once', async () => {
    const { app } = await startPeek();

    await Promise.all([app.dispatch(keepPeekAsTab()), app.dispatch(keepPeekAsTab())]);

    expect(app.getState().records.tabs.size).toBe(2);
});

it('stays open when its tab cannot be written', async () => {
    const { app, pageId } = await startPeek();
    await waitUntilIdle();
    captureWarnings();
    app.services.faults.failAfterSteps(0);

    await app.dispatch(keepPeekAsTab());

    expect(selectPeekPage(app.getState())?.id).toBe(pageId);
});

it('keeps its typed text when another Space is shown and it cannot become a tab', async () => {
    const { app, pageId } = await startPeek();
    app.engine.finishLoad(pageId, `blob:${PEEK_ORIGIN}/editor`);
    app.engine.postScriptMessage(pageId, PEEK_ORIGIN, { type: 'fieldEdited' });

    await addSpace(app, 'Work');
    await waitUntilIdle();

    expect(selectPeekPage(app.getState())?.id).toBe(pageId);
});

it('is not restored after a restart', async () => {
    const { app } = await startPeek();

    const restartedApp = await restartTestApp(app);

    expect([...restartedApp.engine.pages.values()]).toMatchObject([{ requestedUrls: ['https://news.example/'] }]);
});
