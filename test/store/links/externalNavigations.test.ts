import { MAX_URL_LENGTH } from '../../../src/constants/pageLimits';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { spaceShown } from '../../../src/store/selection/selectionSlice';
import { externalUrlAnswered } from '../../../src/store/ui/browserSlice';
import { openLoadedTab } from '../../fixtures/browsing';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

const PAGE_URL = 'https://news.example/';

let app: TestApp;
let pageId: string;

beforeEach(async () => {
    app = await startTestApp();
    ({ pageId } = await openLoadedTab(app, PAGE_URL));
});

function emitExternalNavigation(url: string, { hasUserGesture }: { hasUserGesture: boolean }) {
    app.engine.emitEvent({ type: 'externalNavigation', pageId, url, hasUserGesture });
}

it('does not let a page ask again without a tap by loading a new document', () => {
    emitExternalNavigation('tel:1', { hasUserGesture: false });
    app.dispatch(externalUrlAnswered());
    app.engine.finishLoad(pageId, `${PAGE_URL}?again`);

    emitExternalNavigation('tel:1', { hasUserGesture: false });

    expect(app.getState().browser.pendingExternalUrl).toBeNull();
});

it('ignores a URL longer than MAX_URL_LENGTH', () => {
    emitExternalNavigation(`tel:${'1'.repeat(MAX_URL_LENGTH)}`, { hasUserGesture: false });

    expect(app.getState().browser.pendingExternalUrl).toBeNull();
});

it("withdraws a private page's question when a Space is shown", async () => {
    ({ pageId } = await openLoadedTab(app, PAGE_URL, '', { isPrivate: true }));
    emitExternalNavigation('tel:1', { hasUserGesture: true });
    expect(app.getState().browser.pendingExternalUrl).toBe('tel:1');

    app.dispatch(spaceShown(FIRST_SPACE_ID));

    expect(app.getState().browser.pendingExternalUrl).toBeNull();
});

it('keeps a pop-up that its opener wrote and the user typed in', async () => {
    pageId = app.engine.requestPopup(pageId, '');
    await waitUntilIdle();
    app.engine.postScriptMessage(pageId, 'https://news.example', { type: 'fieldEdited' });

    emitExternalNavigation('tel:1', { hasUserGesture: true });
    await waitUntilIdle();

    expect(app.engine.pages.has(pageId)).toBe(true);
});
