import { screen, waitFor } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { noticeShown } from '../../src/store/notice/noticeSlice';
import { selectCurrentTabId } from '../../src/store/tabs/tabSelectors';
import type { EngineEvent } from '../../src/types/engineEvents';
import { openLoadedTab } from '../fixtures/browsing';
import { captureWarnings } from '../support/expectedWarnings';
import { performSwipe, pressControl, renderApp, runAndSettle, submitAddress } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const IDLE_STATE = {
    type: 'pageStateChanged',
    title: '',
    canGoBack: false,
    canGoForward: false,
    isLoading: false,
    isCapturing: false,
};

async function renderPage(url = 'https://mail.example/') {
    const app = await startTestApp();
    const { pageId, tabId } = await openLoadedTab(app, url);
    await renderApp(app);
    const emitEvent = (fields: object) =>
        runAndSettle(() => app.engine.emitEvent({ pageId, ...fields } as EngineEvent));
    return { app, tabId, pageId, page: app.engine.getPage(pageId), emitEvent };
}

describe('the address bar', () => {
    it('keeps the committed host until a typed address commits', async () => {
        const { page } = await renderPage();

        await submitAddress('https://bank.example/');

        expect(page.requestedUrls).toContain('https://bank.example/');
        expect(screen.getByText('mail.example')).toBeOnTheScreen();
    });

    it('marks plain http', async () => {
        await renderPage('http://mail.example/');

        expect(screen.getByLabelText('Not secure')).toBeOnTheScreen();
    });

    it('shows the progress of a load', async () => {
        const { emitEvent } = await renderPage();

        await emitEvent({ ...IDLE_STATE, isLoading: true });
        await emitEvent({ type: 'loadProgressed', progress: 0.4 });

        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
    });

    it.each([
        ['Reload', false, 'reloadPage'],
        ['Stop loading', true, 'stopLoading'],
    ])('offers %s when isLoading is %s', async (label, isLoading, expectedCommand) => {
        const { page, emitEvent } = await renderPage();
        await emitEvent({ ...IDLE_STATE, isLoading });

        await pressControl(label);

        expect(page.commands).toEqual([[expectedCommand]]);
    });

    it('refuses a file address with a message', async () => {
        const { page } = await renderPage();

        await submitAddress('file:///data/notes.txt');

        expect(screen.getByText("Atoll doesn't open that kind of address.")).toBeOnTheScreen();
        expect(page.requestedUrls).toHaveLength(1);
    });
});

describe("a page's keyboard", () => {
    beforeEach(() => jest.mocked(KeyboardController.isVisible).mockReturnValue(true));
    afterEach(() => jest.mocked(KeyboardController.isVisible).mockReturnValue(false));

    it.each(['Open sidebar', 'Spaces, now in Personal'])('closes when "%s" covers the page', async label => {
        const { app, pageId } = await renderPage();
        const runContentScript = jest.spyOn(app.services.webEngine, 'runContentScript');

        await pressControl(label);

        expect(runContentScript).toHaveBeenCalledWith(pageId, expect.stringContaining('.blur()'));
    });
});

describe('a notice', () => {
    it('keeps its expiry time when the sidebar takes it over', async () => {
        const { app } = await renderPage();
        const action = { label: 'Undo', onPress: jest.fn() };
        await runAndSettle(() => app.dispatch(noticeShown({ message: 'Moved to Pinned', action })));
        const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);

        await pressControl('Open sidebar');
        clock.mockRestore();

        await waitFor(() => expect(app.getState().notice).toBeNull(), { timeout: 2000 });
    });
});

describe('an edge swipe', () => {
    it.each([
        ['leftEdgeSwipe', 150, 'goBack'],
        ['rightEdgeSwipe', -150, 'goForward'],
    ])('%s by %d sends %s', async (gestureTestId, translationX, expectedCommand) => {
        const { page, emitEvent } = await renderPage();
        await emitEvent({ ...IDLE_STATE, canGoBack: true, canGoForward: true });

        await performSwipe(gestureTestId, { translationX });

        expect(page.commands).toEqual([[expectedCommand]]);
    });

    it('opens the sidebar from the left when there is no back entry', async () => {
        await renderPage();

        await performSwipe('leftEdgeSwipe', { translationX: 150 });

        expect(screen.getByRole('button', { name: 'Close sidebar' })).toBeOnTheScreen();
    });
});

describe('an error page', () => {
    it.each([
        ['offline', "You're offline"],
        ['certificate', "This connection isn't private"],
    ])('explains the reason %s', async (reason, expectedTitle) => {
        const { emitEvent } = await renderPage();

        await emitEvent({ type: 'loadFailed', url: 'https://other.example/', reason });

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    it('retries the URL that failed', async () => {
        const { page, emitEvent } = await renderPage();
        await emitEvent({ type: 'loadFailed', url: 'https://other.example/', reason: 'offline' });

        await pressControl('Retry');

        expect(page.requestedUrls.at(-1)).toBe('https://other.example/');
    });

    it('replaces the view of a crashed renderer on Retry', async () => {
        const { page, emitEvent } = await renderPage();
        await emitEvent({ type: 'rendererCrashed' });

        await pressControl('Retry');

        expect(page.mountCount).toBe(2);
    });

    it('replaces the web view when the store cannot be bound', async () => {
        const app = await startTestApp();
        jest.spyOn(app.engine, 'createPage').mockRejectedValue(new Error('No profile'));
        const renderPageView = jest.spyOn(app.engine, 'PageView');
        await renderApp(app);

        await submitAddress('mail.example');

        expect(screen.getByText("This page wasn't opened")).toBeOnTheScreen();
        expect(renderPageView).not.toHaveBeenCalled();
    });
});

describe('a link to another app', () => {
    it.each([
        ['Open', [['tel:+15550100']]],
        ['Cancel', []],
    ])('follows the answer %s', async (answer, expectedCalls) => {
        const { app, emitEvent } = await renderPage();
        const openUrl = jest.spyOn(app.services.externalApps, 'openUrl');
        await emitEvent({ type: 'externalNavigation', url: 'tel:+15550100', hasUserGesture: true });

        await pressControl(answer);

        expect(openUrl.mock.calls).toEqual(expectedCalls);
    });

    it('hides the browser from screen readers while it asks', async () => {
        const { emitEvent } = await renderPage();
        expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();

        await emitEvent({ type: 'externalNavigation', url: 'tel:1', hasUserGesture: true });

        const hiddenViews = screen.UNSAFE_queryAllByProps({ 'aria-hidden': true });
        expect(hiddenViews.flatMap(view => view.findAllByProps({ label: 'Menu' }))).not.toHaveLength(0);
    });

    it('cannot ask a second time without a tap', async () => {
        const { emitEvent } = await renderPage();
        await emitEvent({ type: 'externalNavigation', url: 'tel:1', hasUserGesture: false });
        await pressControl('Cancel');

        await emitEvent({ type: 'externalNavigation', url: 'tel:1', hasUserGesture: false });

        expect(screen.queryByText('Open in another app?')).not.toBeOnTheScreen();
    });
});

describe('a pop-up', () => {
    it('shows no host until it commits', async () => {
        const { app, page } = await renderPage();

        await runAndSettle(() => app.engine.requestPopup(page.id, 'https://bank.example/'));

        expect(screen.getByText('about:blank')).toBeOnTheScreen();
    });

    it('closes and returns to its opener on Back', async () => {
        const { app, page, tabId } = await renderPage();
        await runAndSettle(() => app.engine.requestPopup(page.id, 'https://id.example/'));

        await pressControl('Go back');

        expect([...app.getState().records.tabs.keys()]).toEqual([tabId]);
        expect(selectCurrentTabId(app.getState())).toBe(tabId);
    });
});

it('opens the browser when a failed launch is tried again', async () => {
    captureWarnings();
    const app = await startTestApp({ configureServices: ({ faults }) => faults.failAfterSteps(0) });
    await renderApp(app);
    app.services.faults.failAfterSteps(Infinity);

    await pressControl('Try Again');

    expect(screen.getByLabelText('Address bar')).toBeOnTheScreen();
});
