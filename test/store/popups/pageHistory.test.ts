import { renameTab } from '../../../src/store/browsing/editTabThunks';
import { showTab } from '../../../src/store/browsing/tabThunks';
import { selectPage } from '../../../src/store/pages/pageSelectors';
import { navigateBack } from '../../../src/store/popups/pageHistory';
import { pinTab } from '../../../src/store/sidebar/savedPageThunks';
import { selectCurrentTabId } from '../../../src/store/tabs/tabSelectors';
import { readArchivedTitles } from '../../fixtures/archive';
import { addSpace, openLoadedTab } from '../../fixtures/browsing';
import { getUrl, pressUndo } from '../../fixtures/sidebar';
import { startTestApp, waitUntilIdle } from '../../support/testApp';

async function openPopup(isPrivate = false) {
    const app = await startTestApp();
    const opener = await openLoadedTab(app, getUrl('opener'), 'Opener', { isPrivate });
    const pageId = app.engine.requestPopup(opener.pageId, getUrl('popup'));
    await waitUntilIdle();
    app.engine.finishLoad(pageId, getUrl('popup'), 'Popup');
    await waitUntilIdle();
    return { app, opener, pageId, tabId: selectCurrentTabId(app.getState())! };
}

type Popup = Awaited<ReturnType<typeof openPopup>>;

describe('going back from the first page of a pop-up', () => {
    it('shows the opener', async () => {
        const { app, opener } = await openPopup();

        await app.dispatch(navigateBack());

        expect(selectCurrentTabId(app.getState())).toBe(opener.tabId);
    });

    it('archives an unused tab', async () => {
        const { app } = await openPopup();

        await app.dispatch(navigateBack());

        expect(await readArchivedTitles(app)).toEqual(['Popup']);
    });

    it('offers Undo for the archived tab', async () => {
        const { app, tabId } = await openPopup();
        await app.dispatch(navigateBack());

        await pressUndo(app);

        expect(app.getState().records.tabs.get(tabId)?.state).toBe('today');
    });

    it('closes an unused private tab', async () => {
        const { app, opener } = await openPopup(true);

        await app.dispatch(navigateBack());

        expect(app.getState().privateTabs.tabs).toMatchObject([{ id: opener.tabId }]);
    });

    it.each<[string, (popup: Popup) => unknown]>([
        [
            'typed in',
            ({ app, pageId }) => app.engine.postScriptMessage(pageId, 'https://popup.example', { type: 'fieldEdited' }),
        ],
        [
            'browsed in',
            ({ app, pageId }) => app.engine.emitEvent({ type: 'pageStateChanged', pageId, canGoForward: true }),
        ],
        ['renamed', ({ app, tabId }) => app.dispatch(renameTab(tabId, 'Mine'))],
        ['pinned', ({ app, tabId }) => app.dispatch(pinTab(tabId))],
    ])('keeps the page of a tab that was %s', async (_title, changePopup) => {
        const popup = await openPopup();
        await changePopup(popup);

        await popup.app.dispatch(navigateBack());
        await waitUntilIdle();

        expect(selectPage(popup.app.getState(), popup.pageId)?.tabId).toBe(popup.tabId);
    });
});

describe('a named pop-up that its opener targets again', () => {
    it('is shown', async () => {
        const { app, opener, pageId, tabId } = await openPopup();
        app.dispatch(showTab(opener.tabId));

        app.engine.emitEvent({ type: 'focusRequested', pageId });

        expect(selectCurrentTabId(app.getState())).toBe(tabId);
    });

    it('is not shown over another Space', async () => {
        const { app, pageId } = await openPopup();
        const workId = await addSpace(app, 'Work');

        app.engine.emitEvent({ type: 'focusRequested', pageId });

        expect(app.getState().selection.spaceId).toBe(workId);
    });
});
