import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { selectOpenTabIds } from '../../src/store/browsing/openTabSelectors';
import { showTab } from '../../src/store/browsing/tabThunks';
import { saveTab } from '../../src/store/sidebar/savedPageThunks';
import { selectCurrentTabId } from '../../src/store/tabs/tabSelectors';
import { browseInTab, readOutline, startAppWithOutline } from '../fixtures/sidebar';
import { queryButton } from '../support/pageMenu';
import { enterText, pressControl, renderApp, runAndSettle, TABLET_WINDOW } from '../support/renderApp';
import { chooseRowAction, renderSidebar } from '../support/sidebarScreen';

const FOLDERS = Array.from({ length: 50 }, (_, index) => ({ [`Area${index}`]: [{ [`Topic${index}`]: [] }] }));

afterEach(() => jest.restoreAllMocks());

describe('a sidebar with 100 folders', () => {
    it('opens at the current tab', async () => {
        await renderSidebar({ folders: FOLDERS, today: ['News'] }, app => browseInTab(app, 'News'));

        expect(queryButton('Archive News')).toBeOnTheScreen();
    });

    it('opens at the collapsed folder that holds the current tab', async () => {
        const folders = [...FOLDERS.slice(0, 25), { Food: ['Recipe'] }, ...FOLDERS.slice(25)];

        await renderSidebar({ folders, collapsed: ['Food'] }, app => browseInTab(app, 'Recipe'));

        expect(queryButton('Food')).toBeOnTheScreen();
    });

    it('keeps New Tab outside the list that scrolls', async () => {
        await renderSidebar({ pinned: ['Mail'], folders: FOLDERS }, app => browseInTab(app, 'Mail'));

        expect(queryButton('New Tab')).toBeOnTheScreen();
        expect(within(screen.getByTestId('sidebarList')).queryByText('New Tab')).toBeNull();
    });

    it('scrolls to a tab that is shown while it is docked', async () => {
        const { app } = await startAppWithOutline({ pinned: ['Mail'], folders: FOLDERS, today: ['News'] });
        await browseInTab(app, 'Mail');
        await renderApp(app, TABLET_WINDOW);
        const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');

        await runAndSettle(() => app.dispatch(showTab('News')));

        expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 103 }));
    });
});

describe('a list of 540 dp', () => {
    async function layOutList(pinnedCount: number) {
        const pinned = Array.from({ length: pinnedCount }, (_, index) => `Pin${index}`);
        await renderSidebar({ pinned, today: ['News'] }, app => browseInTab(app, 'News'));
        const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
        const layout = { x: 0, y: 0, width: 340, height: 540 };
        await runAndSettle(() => fireEvent(screen.getByTestId('sidebarList'), 'layout', { nativeEvent: { layout } }));
        return scrollToIndex;
    }

    it('scrolls past the pinned tiles that push the current tab out of view', async () => {
        const scrollToIndex = await layOutList(28);

        expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 8 }));
    });

    it('stays at the top while the current tab is in view', async () => {
        const scrollToIndex = await layOutList(20);

        expect(scrollToIndex).not.toHaveBeenCalled();
    });

    it('renders the first tiles at once, although it scrolls', async () => {
        await layOutList(28);

        expect(queryButton('Pin0')).toBeOnTheScreen();
    });
});

describe('the folder picker with 100 folders', () => {
    async function openSaveSheet() {
        const app = await renderSidebar({ folders: FOLDERS, today: ['News', 'Old'] }, async startedApp => {
            await startedApp.dispatch(saveTab('Old', { spaceId: FIRST_SPACE_ID, folderId: 'Topic40', title: 'Old' }));
            await browseInTab(startedApp, 'News');
        });
        await pressControl('Close sidebar');
        await pressControl('Menu');
        await pressControl('Save to Folder');
        return app;
    }

    it('lists the last used folder first, and selects it', async () => {
        await openSaveSheet();

        const [, firstFolder] = screen.getAllByRole('radio');

        expect(firstFolder).toHaveAccessibleName('Recent: Area40 / Topic40');
        expect(firstFolder).toBeChecked();
    });

    it('names the selected folder in the header without its ancestors', async () => {
        await openSaveSheet();

        expect(screen.getByText('In Topic40')).toBeOnTheScreen();
    });

    it('starts with subfolders hidden', async () => {
        await openSaveSheet();

        expect(screen.queryByRole('radio', { name: 'Area0 / Topic0' })).toBeNull();
    });

    it('saves into a subfolder of an expanded folder', async () => {
        const app = await openSaveSheet();

        await pressControl('Expand Area0');
        await pressControl('Area0 / Topic0', 'radio');
        await pressControl('Save');

        expect(readOutline(app).folders![0]).toEqual({ Area0: [{ Topic0: ['News'] }] });
    });

    it('scrolls to a folder that was chosen in a search once the search ends', async () => {
        await openSaveSheet();
        const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
        await enterText('Search folders', 'Topic30');
        await pressControl('Area30 / Topic30', 'radio');

        await enterText('Search folders', '');

        await waitFor(() => expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 31 })));
    });
});

describe("a folder's menu", () => {
    const folders = [{ Trips: ['day10', { Maps: ['atlas'] }, 'Day2', 'budget'] }];

    it('sorts subfolders and then pages by name', async () => {
        const app = await renderSidebar({ folders });

        await chooseRowAction('Trips', 'Sort by Name');

        expect(readOutline(app).folders).toEqual([{ Trips: [{ Maps: ['atlas'] }, 'budget', 'Day2', 'day10'] }]);
    });

    it('reverts Sort by Name on Undo', async () => {
        const app = await renderSidebar({ folders });

        await chooseRowAction('Trips', 'Sort by Name');
        await pressControl('Undo');

        expect(readOutline(app)).toEqual({ folders });
    });

    it("opens the folder's own pages, and shows the first", async () => {
        const app = await renderSidebar({ folders });

        await chooseRowAction('Trips', 'Open All');

        expect(selectOpenTabIds(app.getState())).toEqual(['day10', 'Day2', 'budget']);
        expect(selectCurrentTabId(app.getState())).toBe('day10');
    });

    it('mounts only the first page of Open All', async () => {
        const app = await renderSidebar({ folders });

        await chooseRowAction('Trips', 'Open All');

        expect([...app.engine.pages.values()].filter(page => page.mountCount > 0)).toHaveLength(1);
    });

    it('closes the pages of Open All on Undo', async () => {
        const app = await renderSidebar({ folders });

        await chooseRowAction('Trips', 'Open All');
        await pressControl('Undo');

        expect(selectOpenTabIds(app.getState())).toEqual([]);
    });

    it('refuses Open All for more than 50 pages', async () => {
        await renderSidebar({
            folders: [{ Trips: Array.from({ length: 51 }, (_, index) => `page${index}`) }],
            collapsed: ['Trips'],
        });

        await chooseRowAction('Trips', 'Open All');

        expect(screen.getByText('Open All opens up to 50 pages. This folder has 51.')).toBeOnTheScreen();
    });
});
