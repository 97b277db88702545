import { screen } from '@testing-library/react-native';
import { openLoadedTab } from '../fixtures/browsing';
import { getUrl, readOutline } from '../fixtures/sidebar';
import { enterText, pressControl, pressDialogOpener } from '../support/renderApp';
import { chooseRowAction, OUTLINE, renderSidebar } from '../support/sidebarScreen';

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
        await pressDialogOpener('New Folder');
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
