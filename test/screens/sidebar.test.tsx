import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { selectCurrentTabId } from '../../src/store/tabs/tabSelectors';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { browseInTab, findTab, getUrl, readOutline } from '../fixtures/sidebar';
import { enterText, pressControl, runAndSettle } from '../support/renderApp';
import { measureSidebarRendering } from '../support/sidebarRendering';
import { checkRows, OUTLINE, renderSidebar } from '../support/sidebarScreen';
import type { TestApp } from '../support/testApp';

function layOutSpaceButton(spaceName: string, y: number) {
    const layout = { x: 0, y, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
    const button = screen.getByLabelText(`Switch to ${spaceName}`);
    return runAndSettle(() => fireEvent(button, 'layout', { nativeEvent: { layout } }));
}

describe('the sidebar', () => {
    it('shows a tapped tile and closes', async () => {
        const app = await renderSidebar();

        await pressControl('Mail');

        expect(selectCurrentTabId(app.getState())).toBe('Mail');
        expect(app.getState().browser.isSidebarOpen).toBe(false);
    });

    it('hides the pages of a tapped folder', async () => {
        await renderSidebar();

        await pressControl('Research');

        expect(screen.getByText('Roadmap')).toBeOnTheScreen();
        expect(screen.queryByText('Paper')).toBeNull();
    });

    it('archives a Today tab from its row, and restores it on Undo', async () => {
        await renderSidebar();
        await pressControl('Archive News');
        expect(screen.queryByText('News')).toBeNull();

        await pressControl('Undo');

        expect(screen.getByText('News')).toBeOnTheScreen();
    });

    it.each([
        [150, ['Shop']],
        [600, undefined],
    ])('after two taps on x that are %i ms apart leaves Today with %j', async (intervalMs, expectedTitles) => {
        const app = await renderSidebar();
        const firstTapTime = Date.now();
        const clock = jest.spyOn(Date, 'now').mockReturnValue(firstTapTime);

        await pressControl('Archive News');
        clock.mockReturnValue(firstTapTime + intervalMs);
        await pressControl('Archive Shop');
        clock.mockRestore();

        expect(readOutline(app).today).toEqual(expectedTitles);
    });

    it('closes an open saved page and keeps its row', async () => {
        await renderSidebar(OUTLINE, app => browseInTab(app, 'Roadmap'));

        await pressControl('Close Roadmap');

        expect(screen.getByText('Roadmap')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Close Roadmap')).toBeNull();
    });

    it('offers to load the savedUrl of a saved page that has navigated away', async () => {
        const app = await renderSidebar(OUTLINE, startedApp => browseInTab(startedApp, 'Roadmap', getUrl('other')));

        await pressControl('Roadmap has left its saved page');
        await pressControl('Back to saved page');

        expect(findTab(app, 'Roadmap').url).toBe(getUrl('Roadmap'));
    });

    it('creates a folder from the Space menu', async () => {
        const app = await renderSidebar({});

        await pressControl('Space menu');
        await pressControl('New Folder');
        await enterText('Folder name', ' Trips ');
        await pressControl('Create');

        expect(readOutline(app)).toEqual({ folders: [{ Trips: [] }] });
    });

    it('opens the Space strip at the current Space', async () => {
        await renderSidebar();

        await layOutSpaceButton('Personal', 88);

        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 88, animated: false });
    });

    it('scrolls the Space strip to a Space that becomes current', async () => {
        await renderSidebar(OUTLINE, app => addSpace(app, 'Club'));
        await pressControl('Switch to Personal');
        await layOutSpaceButton('Club', 132);

        await pressControl('Switch to Club');

        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 132, animated: false });
    });

    it('applies the corner radius and border settings', async () => {
        await renderSidebar(OUTLINE, app => app.dispatch(settingsChanged({ tabCornerRadius: 3, borders: true })));

        expect(screen.getByLabelText('Mail')).toHaveStyle({ borderRadius: 3 });
        expect(screen.getByLabelText('Mail')).not.toHaveStyle({ borderColor: 'transparent' });
    });

    it('renders two rows when a tab is selected', async () => {
        expect((await measureSidebarRendering(100)).selectionRenderCount).toBe(2);
    });

    it('renders no row for load progress', async () => {
        expect((await measureSidebarRendering(100)).progressRenderCount).toBe(0);
    });
});

describe('the sidebar in Private Browsing', () => {
    const openPrivateTab = (app: TestApp) => openLoadedTab(app, getUrl('secret'), 'Secret', { isPrivate: true });

    it("lists the private tabs and nothing of the Space's", async () => {
        await renderSidebar(OUTLINE, openPrivateTab);

        expect(screen.getByText('Secret')).toBeOnTheScreen();
        expect(screen.queryByText(/^(Mail|Projects|News|Archive|History)$/)).toBeNull();
    });

    it('offers no multi-select', async () => {
        const app = await renderSidebar(OUTLINE, openPrivateTab);

        await checkRows('Secret');

        expect(app.getState().sidebar.isMultiSelecting).toBe(false);
    });

    it('closes every private tab with Close All', async () => {
        const app = await renderSidebar(OUTLINE, openPrivateTab);

        await pressControl('Close All');

        expect(app.getState().privateTabs.tabs).toEqual([]);
    });
});
