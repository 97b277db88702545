import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { selectCurrentTabId } from '../../src/store/tabs/tabSelectors';
import { sidebarOpened } from '../../src/store/ui/browserSlice';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { browseInTab, findTab, getUrl, readOutline, startAppWithOutline } from '../fixtures/sidebar';
import { captureWarnings } from '../support/expectedWarnings';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { measureSidebarRendering } from '../support/sidebarRendering';
import { checkRows, chooseRowAction, OUTLINE, renderSidebar } from '../support/sidebarScreen';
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

describe('multi-select', () => {
    it('moves the checked items to another Space, and ends', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        const workId = await addSpace(app, 'Work');
        app.dispatch(spaceShown(spaceId));
        app.dispatch(sidebarOpened());
        await renderApp(app);

        await checkRows('Shop', 'Research');
        await pressControl('Move');
        await pressControl('Move to Work');

        expect(readOutline(app, workId)).toEqual({ folders: [{ Research: ['Paper'] }], today: ['Shop'] });
        expect(screen.queryByText('Done')).toBeNull();
    });

    it('hides the Space strip', async () => {
        await renderSidebar();

        await checkRows('News');

        expect(screen.queryByLabelText('Switch to Personal')).toBeNull();
    });

    it('names the Space whose folders Move lists', async () => {
        await renderSidebar();

        await checkRows('Shop');
        await pressControl('Move');

        expect(screen.getByRole('heading', { name: 'Folders in Personal' })).toBeOnTheScreen();
    });

    it('keeps the items checked when the write fails', async () => {
        captureWarnings();
        const app = await renderSidebar();
        await checkRows('News', 'Shop');
        app.services.faults.failAfterSteps(0);

        await pressControl('Close');

        expect(screen.getByText(/^Couldn't save that change/)).toBeOnTheScreen();
        expect(screen.getByText('2 selected')).toBeOnTheScreen();
    });

    it('groups the checked tabs into one row, in sidebar order', async () => {
        const app = await renderSidebar();

        await checkRows('Shop', 'News');
        await pressControl('Group into Split View');
        await runAndSettle(() => app.dispatch(sidebarOpened()));

        expect(screen.getByLabelText('Split View: News, Shop')).toBeOnTheScreen();
    });

    it('says how many pages a folder holds before deleting it', async () => {
        const app = await renderSidebar();

        await chooseRowAction('Projects', 'Delete');
        expect(screen.getByText('It holds 2 pages, which will go to the Archive.')).toBeOnTheScreen();
        await pressControl('Delete');

        expect(readOutline(app).folders).toBeUndefined();
    });

    it('renames a tab', async () => {
        const app = await renderSidebar();

        await chooseRowAction('Mail', 'Rename');
        await enterText('Title', 'Inbox');
        await pressControl('Save');

        expect(readOutline(app).pinned).toEqual(['Inbox']);
    });

    it('rejects an edited address that is not a web address', async () => {
        const app = await renderSidebar();

        await chooseRowAction('Mail', 'Edit Address');
        await enterText('Address', 'file:///notes.txt');
        await pressControl('Save');

        expect(screen.getByText('Enter a web address, such as example.com.')).toBeOnTheScreen();
        expect(findTab(app, 'Mail').savedUrl).toBe(getUrl('Mail'));
    });

    it('reorders a row through an accessibility action', async () => {
        const app = await renderSidebar();
        await checkRows('News');

        const event = { nativeEvent: { actionName: 'Move down' } };
        await runAndSettle(() => fireEvent(screen.getByLabelText('Reorder News'), 'accessibilityAction', event));

        expect(readOutline(app).today).toEqual(['Shop', 'News']);
    });
});

describe('the Save to Folder sheet', () => {
    it('saves under an edited title in a folder that a search found', async () => {
        const app = await renderSidebar();

        await chooseRowAction('News', 'Save to Folder');
        await enterText('Title', 'Headlines');
        await enterText('Search folders', 'rese');
        await pressControl('Projects / Research', 'radio');
        await pressControl('Save');

        expect(readOutline(app).folders).toEqual([{ Projects: ['Roadmap', { Research: ['Paper', 'Headlines'] }] }]);
    });

    it('preselects the folder that was created in place for the previous page', async () => {
        const app = await renderSidebar({ today: ['News', 'Shop'] });
        await chooseRowAction('News', 'Save to Folder');
        // `pressControl` would wait for the handler, which waits for the dialog's answer.
        fireEvent.press(screen.getByRole('button', { name: 'New Folder' }));
        await enterText('Folder name', 'Later');
        await pressControl('Create');
        await pressControl('Save');

        await chooseRowAction('Shop', 'Save to Folder');
        await pressControl('Save');

        expect(readOutline(app)).toEqual({ folders: [{ Later: ['News', 'Shop'] }] });
    });

    it('says where the URL of a Today tab is already saved', async () => {
        await renderSidebar(OUTLINE, startedApp => openLoadedTab(startedApp, getUrl('Paper'), 'Copy'));

        await chooseRowAction('Copy', 'Save to Folder');

        expect(screen.getByText('In Projects / Research')).toBeOnTheScreen();
    });

    it('removes the saved page that has the URL of a Today tab', async () => {
        const app = await renderSidebar(OUTLINE, startedApp => openLoadedTab(startedApp, getUrl('Paper'), 'Copy'));
        await chooseRowAction('Copy', 'Save to Folder');

        await pressControl('Remove');

        expect(readOutline(app).folders).toEqual([{ Projects: ['Roadmap', { Research: [] }] }]);
    });

    it('moves a page that is already saved', async () => {
        const app = await renderSidebar();

        await chooseRowAction('Paper', 'Save to Folder');
        await pressControl('Move');
        await pressControl('Pinned', 'radio');
        await pressControl('Save');

        expect(readOutline(app).pinned).toEqual(['Mail', 'Paper']);
    });
});
