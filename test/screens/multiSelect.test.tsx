import { fireEvent, screen } from '@testing-library/react-native';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { sidebarOpened } from '../../src/store/ui/browserSlice';
import { addSpace } from '../fixtures/browsing';
import { findTab, getUrl, readOutline, startAppWithOutline } from '../fixtures/sidebar';
import { captureWarnings } from '../support/expectedWarnings';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { checkRows, chooseRowAction, OUTLINE, renderSidebar } from '../support/sidebarScreen';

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
