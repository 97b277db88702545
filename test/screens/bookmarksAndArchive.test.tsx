import { screen } from '@testing-library/react-native';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { selectVisibleTabIds } from '../../src/store/tabs/tabSelectors';
import { expireTabs } from '../fixtures/archive';
import { createLink, formatBrowserExport, readSavedNodes } from '../fixtures/bookmarks';
import { addSpace } from '../fixtures/browsing';
import { readOutline, startAppWithOutline } from '../fixtures/sidebar';
import { captureWarnings } from '../support/expectedWarnings';
import { installFakeClock } from '../support/fakeClock';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { startTestApp, type TestApp } from '../support/testApp';

// A virtualized list renders again from a timer, which a real clock can fire outside `act`.
installFakeClock();

async function openSpaceScreen(app: TestApp, linkName: string) {
    await renderApp(app);
    await pressControl(/^Spaces, now in/);
    await pressControl('Settings for Personal');
    await pressControl(linkName);
}

describe('the Archive screen', () => {
    async function openArchive(grouped: string[] = []) {
        const { app } = await startAppWithOutline({ today: ['Mail', 'News'], grouped });
        await expireTabs(app, ['Mail', 'News']);
        await openSpaceScreen(app, 'Archive');
        return app;
    }

    it('shows only the tabs that match a search', async () => {
        await openArchive();

        await enterText('Search the Archive', 'news');

        expect(screen.getByText('News')).toBeOnTheScreen();
        expect(screen.queryByText('Mail')).toBeNull();
    });

    it('reopens a Split View group when one of its rows is pressed', async () => {
        const app = await openArchive(['Mail', 'News']);
        expect(screen.getByText('Split View · news.example')).toBeOnTheScreen();

        await pressControl('News');

        expect(selectVisibleTabIds(app.getState())).toEqual(['Mail', 'News']);
        expect(screen.queryByLabelText('Search the Archive')).toBeNull();
    });

    it.each([
        ['Restore to Today', { today: ['News'] }],
        ['Delete from Archive', {}],
    ])('removes only that row after %s', async (menuItem, expectedOutline) => {
        const app = await openArchive();

        await pressControl('Actions for News');
        await pressControl(menuItem);

        expect(screen.getByLabelText(/^Actions for/)).toHaveAccessibleName('Actions for Mail');
        expect(readOutline(app)).toEqual(expectedOutline);
    });

    it('clears after a confirmation', async () => {
        await openArchive();

        await pressControl('Clear…');
        await pressControl('Clear Archive');

        expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
    });
});

describe('the Bookmarks screen', () => {
    const BOOKMARKS_HTML = formatBrowserExport([
        { name: 'Reading', children: [createLink('Mail'), createLink('News')] },
        { title: 'Print', url: 'javascript:print()' },
    ]);

    async function openBookmarks(fileText = BOOKMARKS_HTML) {
        const app = await startTestApp();
        const workId = await addSpace(app, 'Work');
        app.services.files.setPickedFile('bookmarks.html', fileText);
        await openSpaceScreen(app, 'Import or Export Bookmarks');
        return { app, workId };
    }

    it('previews the counts of a file', async () => {
        await openBookmarks();

        await pressControl('Import into Personal');

        expect(screen.getByText('2 bookmarks and 1 folder')).toBeOnTheScreen();
        expect(screen.getByText('1 entry skipped')).toBeOnTheScreen();
    });

    it('gives the reason for a skipped entry in the summary', async () => {
        await openBookmarks();

        await pressControl('Import into Personal');
        await pressControl('Import');

        expect(screen.getByText('Imported 2 bookmarks and 1 folder')).toBeOnTheScreen();
        expect(screen.getByText("A bookmarklet, which Atoll doesn't run")).toBeOnTheScreen();
    });

    it('imports into the Space that the user chooses', async () => {
        const { app, workId } = await openBookmarks();

        await pressControl('Work', 'radio');
        await pressControl('Import into Work');
        await pressControl('Import');

        expect(readSavedNodes(app, workId)).toHaveLength(1);
        expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual([]);
    });

    it('says why a file is not a bookmarks file', async () => {
        await openBookmarks('{"children":[]}');

        await pressControl('Import into Personal');

        expect(screen.getByText(/This is a JSON backup/)).toBeOnTheScreen();
    });

    it('returns to the preview after a failed write', async () => {
        captureWarnings();
        const { app } = await openBookmarks();
        await pressControl('Import into Personal');
        app.services.faults.failAfterSteps(0);

        await pressControl('Import');

        expect(screen.getByText(/Couldn't save that change/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
    });

    it("saves an export under the Space's name", async () => {
        const { app } = await startAppWithOutline({ pinned: ['Mail'] });
        await openSpaceScreen(app, 'Import or Export Bookmarks');

        await pressControl('Export from Personal');

        expect([...app.services.files.savedFiles.keys()]).toEqual(['/temporary/Atoll Bookmarks - Personal.html']);
        expect(screen.getByText('Exported 1 bookmark')).toBeOnTheScreen();
    });
});
