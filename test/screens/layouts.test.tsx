import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SidebarSurface } from '../../src/components/sidebar/SidebarSurface';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { selectCurrentColor } from '../../src/store/spaces/spaceSelectors';
import { groupIntoSplitView } from '../../src/store/splitGroups/splitGroupThunks';
import { selectCurrentTabId, selectVisibleTabIds } from '../../src/store/tabs/tabSelectors';
import type { Fold } from '../../src/types/device';
import { openNumberedTabs, openSplitView } from '../fixtures/splitView';
import {
    performSwipe,
    PHONE_WINDOW,
    pressControl,
    renderApp,
    runAndSettle,
    setWindowSize,
    submitAddress,
    TABLET_WINDOW,
    typeInAddressBar,
} from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const DUAL_DISPLAY: Fold = {
    posture: 'flat',
    orientation: 'vertical',
    bounds: { x: 500, y: 0, width: 24, height: 768 },
};

async function renderPages(tabCount: number, windowSize = PHONE_WINDOW, fold: Fold | null = null) {
    const app = await startTestApp();
    const { tabIds, pages } = await (tabCount > 1 ? openSplitView(app, tabCount) : openNumberedTabs(app, 1));
    app.services.foldMonitor.emitValue(fold);
    await renderApp(app, windowSize);
    return { app, tabIds, pages };
}

function getSlotStyle(pageId: string) {
    return getAnimatedStyle(screen.getByTestId(`pageSlot-${pageId}`, { includeHiddenElements: true }));
}

it('remounts no page through grouping, resizing, rotating, folding and ungrouping', async () => {
    const app = await startTestApp();
    const { tabIds, pages } = await openNumberedTabs(app, 2);
    await renderApp(app, TABLET_WINDOW);

    await runAndSettle(() => app.dispatch(groupIntoSplitView(tabIds)));
    await performSwipe('columnHandle-0', { translationX: 100 });
    await pressControl('Hide sidebar');
    await runAndSettle(() => app.dispatch(settingsChanged({ windowBorder: true })));
    await runAndSettle(() => setWindowSize(PHONE_WINDOW));
    await runAndSettle(() => setWindowSize(TABLET_WINDOW));
    await runAndSettle(() => app.services.foldMonitor.emitValue(DUAL_DISPLAY));
    await pressControl('Remove column 1 from Split View');

    const untouchedPage = { isMounted: true, mountCount: 1, requestedUrls: [expect.any(String)], commands: [] };
    expect(pages).toMatchObject([untouchedPage, untouchedPage]);
});

describe('Split View on a phone', () => {
    it('activates only the page on screen', async () => {
        const { pages } = await renderPages(3);

        expect(pages.map(page => page.isActive)).toEqual([true, false, false]);
    });

    it('moves to the next page on a swipe across the toolbar', async () => {
        const { pages } = await renderPages(3);

        await performSwipe('rnrc-gesture-handler', { translationX: -250 });

        expect(await screen.findByText('page2.example')).toBeOnTheScreen();
        await waitFor(() => expect(getSlotStyle(pages[0].id).transform).toEqual([{ translateX: -PHONE_WINDOW.width }]));
    });

    it('moves to the next page when a screen reader adjusts the dots', async () => {
        const { app, tabIds } = await renderPages(3);
        const dots = screen.getByLabelText('Split View');

        await runAndSettle(() => fireEvent(dots, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));

        expect(selectCurrentTabId(app.getState())).toBe(tabIds[1]);
    });
});

describe('Split View on a tablet', () => {
    it('activates every column', async () => {
        const { pages } = await renderPages(3, TABLET_WINDOW);

        expect(pages.map(page => page.isActive)).toEqual([true, true, true]);
    });

    it('loads a typed address in the focused column', async () => {
        const { pages } = await renderPages(2, TABLET_WINDOW);

        await pressControl('Column 2, page2.example');
        await submitAddress('https://typed.example/');

        expect(pages.map(page => page.requestedUrls.at(-1))).toEqual([
            'https://page1.example/',
            'https://typed.example/',
        ]);
    });

    it('shows the other page alone when one of two columns is removed', async () => {
        const { app, tabIds } = await renderPages(2, TABLET_WINDOW);

        await pressControl('Remove column 1 from Split View');

        expect(selectVisibleTabIds(app.getState())).toEqual([tabIds[1]]);
    });
});

describe('the sidebar', () => {
    it('collapses when it is docked', async () => {
        await renderPages(1, TABLET_WINDOW);

        await pressControl('Hide sidebar');

        expect(screen.queryByLabelText('New Space')).toBeNull();
    });

    it('does not cover the page when a window narrows below the docking width', async () => {
        await renderPages(1, TABLET_WINDOW);
        await pressControl('Hide sidebar');
        await pressControl('Open sidebar');

        await runAndSettle(() => setWindowSize(PHONE_WINDOW));

        expect(screen.queryByLabelText('New Space')).toBeNull();
    });

    it('discards text typed in Private Browsing when it switches to a Space', async () => {
        await renderPages(1, TABLET_WINDOW);
        await pressControl('Switch to Private Browsing');
        await typeInAddressBar('private query');

        await pressControl('Switch to Personal');

        expect(screen.getByLabelText('Address bar')).toHaveDisplayValue('');
    });

    it('closes again after a short swipe from the left edge', async () => {
        await renderPages(1);

        await performSwipe('leftEdgeSwipe', { translationX: 30 });

        expect(screen.queryByLabelText('New Space')).toBeNull();
    });

    it('closes on a swipe to the left', async () => {
        await renderPages(1);
        await pressControl('Open sidebar');

        await performSwipe('drawerSwipe', { translationX: -150 });

        expect(screen.queryByLabelText('New Space')).toBeNull();
    });
});

describe('a dual display', () => {
    it('has the controls in the sidebar', async () => {
        await renderPages(1, TABLET_WINDOW, DUAL_DISPLAY);

        expect(within(screen.UNSAFE_getByType(SidebarSurface)).getByLabelText('Address bar')).toBeOnTheScreen();
    });

    it('gives each page of a group one display', async () => {
        const { pages } = await renderPages(2, TABLET_WINDOW, DUAL_DISPLAY);

        const toDp = (percentage: string) => (parseFloat(percentage) / 100) * TABLET_WINDOW.width;
        const frames = pages.map(({ id }) => [getSlotStyle(id).left, getSlotStyle(id).width].map(toDp));

        expect(frames).toEqual([
            [0, 500],
            [524, 500],
        ]);
    });

    it('shows the controls beside the focused page when a group opens the sidebar', async () => {
        const { pages } = await renderPages(2, TABLET_WINDOW, DUAL_DISPLAY);

        await pressControl('Open sidebar');

        expect(screen.getByLabelText('Address bar')).toBeOnTheScreen();
        expect(pages.map(page => page.isActive)).toEqual([true, false]);
    });
});

it("frames the page in the Space's color when the window border is on", async () => {
    const { app } = await renderPages(1);

    await runAndSettle(() => app.dispatch(settingsChanged({ windowBorder: true })));

    expect(screen.getByTestId('pageLayer')).toHaveStyle({
        padding: 5,
        backgroundColor: selectCurrentColor(app.getState()),
    });
});

describe('a reclaimed renderer', () => {
    it('is replaced without an error when its hidden page is next shown', async () => {
        const app = await startTestApp();
        const { pages } = await openNumberedTabs(app, 2);
        await renderApp(app);
        await runAndSettle(() => app.engine.emitEvent({ type: 'rendererCrashed', pageId: pages[0].id }));
        expect(pages[0].isMounted).toBe(false);

        await performSwipe('addressBarSwipe', { translationX: -150 });

        expect(pages[0]).toMatchObject({ isMounted: true, mountCount: 2 });
        expect(screen.queryByText('This page stopped working')).toBeNull();
    });

    it('is replaced without an error when the app returns to the foreground', async () => {
        const { app, pages } = await renderPages(1);
        await runAndSettle(() => app.services.appLifecycle.changeState('background'));
        await runAndSettle(() => app.engine.emitEvent({ type: 'rendererCrashed', pageId: pages[0].id }));

        await runAndSettle(() => app.services.appLifecycle.changeState('active'));

        expect(pages[0]).toMatchObject({ isMounted: true, mountCount: 2 });
        expect(screen.queryByText('This page stopped working')).toBeNull();
    });
});

it('goes back from an error page to the document that was committed before it', async () => {
    const { app, pages } = await renderPages(1);
    const pageId = pages[0].id;
    const flags = { canGoBack: true, canGoForward: false, isLoading: false, isCapturing: false };
    await runAndSettle(() => {
        app.engine.emitEvent({ type: 'loadFailed', pageId, url: 'https://down.example/', reason: 'offline' });
        app.engine.emitEvent({ type: 'pageStateChanged', pageId, title: 'Page 1', ...flags });
    });
    // Both engines answer by reporting the covered document again.
    jest.spyOn(app.engine, 'goBack').mockImplementation(() =>
        app.engine.finishLoad(pageId, 'https://page1.example/', 'Page 1', 'restore'),
    );

    await pressControl('Go back');

    expect(screen.queryByText("You're offline")).toBeNull();
    expect(screen.getByText('page1.example')).toBeOnTheScreen();
});
