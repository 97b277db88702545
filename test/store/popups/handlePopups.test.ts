import { MAX_URL_LENGTH } from '../../../src/constants/pageLimits';
import { MAX_AUTOMATIC_POPUP_COUNT, MAX_BLOCKED_POPUP_COUNT } from '../../../src/constants/permissions';
import { discardTab } from '../../../src/store/browsing/tabThunks';
import { selectCurrentPage } from '../../../src/store/pages/pageSelectors';
import { selectVisibleBlockedPopups } from '../../../src/store/popups/popupSelectors';
import { acceptPopup } from '../../../src/store/popups/popupThunks';
import { addSpace } from '../../fixtures/browsing';
import { openSite, OTHER_ORIGIN, SITE_ORIGIN, type TestSite } from '../../fixtures/prompts';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

function requestAutomaticPopup() {
    return app.engine.requestPopup(site.pageId, OTHER_ORIGIN, false);
}

async function openBlankPopup() {
    const popupPageId = app.engine.requestPopup(site.pageId, '');
    await waitUntilIdle();
    return popupPageId;
}

function listTabIds() {
    return [...app.getState().records.tabs.keys()];
}

describe('a blocked pop-up', () => {
    it("opens as the engine's own pending window, which keeps window.opener", async () => {
        const popupPageId = requestAutomaticPopup();

        await app.dispatch(acceptPopup(popupPageId));

        expect(selectCurrentPage(app.getState())).toMatchObject({ id: popupPageId, openerPageId: site.pageId });
        expect(app.engine.getPage(popupPageId).requestedUrls).toEqual([]);
    });

    it('is refused once its opener has MAX_BLOCKED_POPUP_COUNT', () => {
        const popupPageIds = Array.from({ length: 20 }, requestAutomaticPopup);

        expect([...app.engine.pages.keys()]).toEqual([site.pageId, ...popupPageIds.slice(0, MAX_BLOCKED_POPUP_COUNT)]);
    });

    it.each([
        { cause: 'navigates', changeOpener: () => site.reloadFromScript() },
        { cause: 'opens another after a tap', changeOpener: openBlankPopup },
        { cause: 'closes', changeOpener: () => app.dispatch(discardTab(site.tabId)) },
        { cause: 'is denied pop-ups', changeOpener: () => site.storeChoices({ popups: 'deny' }) },
    ])('is destroyed when its opener $cause', async ({ changeOpener }) => {
        const popupPageId = requestAutomaticPopup();

        await changeOpener();

        expect(app.engine.pages.has(popupPageId)).toBe(false);
    });

    it('is destroyed once newer ones reach MAX_TOTAL_BLOCKED_POPUP_COUNT', async () => {
        const oldestPopupPageId = requestAutomaticPopup();
        const otherSites = [await openSite(app), await openSite(app)];

        for (const { pageId } of otherSites) {
            Array.from({ length: MAX_BLOCKED_POPUP_COUNT }, () => app.engine.requestPopup(pageId, OTHER_ORIGIN, false));
        }

        expect(app.engine.pages.has(oldestPopupPageId)).toBe(false);
    });

    it('is not offered over another Space', async () => {
        requestAutomaticPopup();

        await addSpace(app, 'Work');

        expect(selectVisibleBlockedPopups(app.getState())).toEqual([]);
    });
});

it.each([true, false])('explains a denied pop-up only after a tap: hasUserGesture=%s', async hasUserGesture => {
    await site.storeChoices({ popups: 'deny' });

    app.engine.requestPopup(site.pageId, OTHER_ORIGIN, hasUserGesture);

    expect(app.getState().notice !== null).toBe(hasUserGesture);
});

describe('an allowed pop-up', () => {
    it("opens in its opener's Space, behind the Space on screen", async () => {
        await site.storeChoices({ popups: 'allow' });
        await addSpace(app, 'Work');

        const popupPageId = requestAutomaticPopup();
        await waitUntilIdle();

        expect(app.getState().pages.pagesById[popupPageId]?.spaceId).toBe(site.scope.spaceId);
        expect(selectCurrentPage(app.getState())).toBeUndefined();
    });

    it('is blocked past the rate limit', async () => {
        await site.storeChoices({ popups: 'allow' });

        Array.from({ length: 50 }, requestAutomaticPopup);
        await waitUntilIdle();

        expect(listTabIds()).toHaveLength(1 + MAX_AUTOMATIC_POPUP_COUNT);
    });

    it('leaves no tab if it closes before its tab is committed', async () => {
        const popupPageId = app.engine.requestPopup(site.pageId, '');

        app.engine.emitEvent({ type: 'windowClosed', pageId: popupPageId });
        await waitUntilIdle();

        expect(listTabIds()).toEqual([site.tabId]);
        expect([...app.engine.pages.keys()]).toEqual([site.pageId]);
    });

    it('returns to its opener when it closes itself', async () => {
        const popupPageId = await openBlankPopup();

        app.engine.emitEvent({ type: 'windowClosed', pageId: popupPageId });
        await waitUntilIdle();

        expect(listTabIds()).toEqual([site.tabId]);
        expect(selectCurrentPage(app.getState())?.id).toBe(site.pageId);
    });
});

describe('a pop-up that never shows a document', () => {
    it('closes after it asks to open another app', async () => {
        const pageId = await openBlankPopup();

        app.engine.emitEvent({ type: 'externalNavigation', pageId, url: 'mailto:a@example.com', hasUserGesture: true });
        await waitUntilIdle();

        expect(app.getState().browser.pendingExternalUrl).toBe('mailto:a@example.com');
        expect(listTabIds()).toEqual([site.tabId]);
    });
});

it("gives a pop-up's tab the opener's URL when its own is longer than MAX_URL_LENGTH", async () => {
    app.engine.requestPopup(site.pageId, `${OTHER_ORIGIN}/${'a'.repeat(MAX_URL_LENGTH)}`);
    await waitUntilIdle();

    const { tabId } = selectCurrentPage(app.getState())!;
    expect(tabId).not.toBe(site.tabId);
    expect(app.getState().records.tabs.get(tabId!)!.url).toBe(`${SITE_ORIGIN}/`);
});
