import { screen } from '@testing-library/react-native';
import { selectIsPrivateShown } from '../../src/store/spaces/spaceSelectors';
import { selectCurrentTab } from '../../src/store/tabs/tabSelectors';
import { chooseFromMenu, PAGE_URL, queryButton, renderWithPage } from '../support/pageMenu';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const SPACE_DATA_ACTIONS = ['Save to Folder', 'Pin', 'Add to Split View', 'History', 'Passwords'];
const OTHER_URL = 'https://news.example/other';

async function renderPinnedPageAtOtherUrl() {
    const fixture = await renderWithPage();
    await chooseFromMenu('Pin');
    await runAndSettle(() => fixture.app.engine.finishLoad(fixture.pageId, OTHER_URL, 'Other'));
    return fixture;
}

describe('the page menu', () => {
    it('offers the shortcuts and no page tool on the new-tab page', async () => {
        const shortcuts = ['New Tab', 'New Private Tab', 'History', 'Passwords', 'Settings'];
        await renderApp(await startTestApp());

        await pressControl('Menu');

        expect([...shortcuts, 'Find', 'Pin'].filter(queryButton)).toEqual(shortcuts);
    });

    it.each([
        [false, SPACE_DATA_ACTIONS],
        [true, []],
    ])("with isPrivate=%s offers these actions on a Space's data: %j", async (isPrivate, expectedActions) => {
        await renderWithPage({ isPrivate });

        await pressControl('Menu');

        expect(SPACE_DATA_ACTIONS.filter(queryButton)).toEqual(expectedActions);
    });

    it.each(['Save to Folder', 'Site Settings', 'New Tab', 'History', 'Passwords', 'Settings'])(
        'opens %s',
        async title => {
            await renderWithPage();

            await chooseFromMenu(title);

            expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
        },
    );

    it('opens New Tab Search in Private Browsing for New Private Tab', async () => {
        const { app } = await renderWithPage();

        await chooseFromMenu('New Private Tab');

        expect(screen.getByRole('heading', { name: 'New Tab' })).toBeOnTheScreen();
        expect(selectIsPrivateShown(app.getState())).toBe(true);
    });

    it('offers only Unpin for a pinned page at its saved URL', async () => {
        await renderWithPage();

        await chooseFromMenu('Pin');
        await pressControl('Menu');

        expect(['Pin', 'Unpin', 'Back to saved page', 'Save current page instead'].filter(queryButton)).toEqual([
            'Unpin',
        ]);
    });

    it('returns a saved page to its saved URL', async () => {
        const { app } = await renderPinnedPageAtOtherUrl();

        await chooseFromMenu('Back to saved page');

        expect([...app.engine.pages.values()]).toMatchObject([{ requestedUrls: [PAGE_URL, PAGE_URL] }]);
    });

    it('replaces the saved URL with the current one', async () => {
        const { app } = await renderPinnedPageAtOtherUrl();

        await chooseFromMenu('Save current page instead');

        expect(selectCurrentTab(app.getState()).savedUrl).toBe(OTHER_URL);
    });

    it('archives a Today tab, and shows it again on Undo', async () => {
        const { app } = await renderWithPage();
        await chooseFromMenu('Archive Tab');
        expect(screen.getByText('Archived 1 tab')).toBeOnTheScreen();

        await pressControl('Undo');

        expect(selectCurrentTab(app.getState()).url).toBe(PAGE_URL);
    });

    it('closes the page of a pinned tab and keeps the pin', async () => {
        const { app } = await renderPinnedPageAtOtherUrl();

        await chooseFromMenu('Close Tab');

        expect(app.engine.pages.size).toBe(0);
        expect([...app.getState().records.tabs.values()]).toMatchObject([{ state: 'pinned', url: PAGE_URL }]);
    });

    it('closes a private tab', async () => {
        const { app } = await renderWithPage({ isPrivate: true });

        await chooseFromMenu('Close Tab');

        expect(app.getState().privateTabs.tabs).toEqual([]);
    });

    it('copies the link', async () => {
        const { app } = await renderWithPage();
        const copyText = jest.spyOn(app.services.clipboard, 'copyText');

        await chooseFromMenu('Copy Link');

        expect(copyText).toHaveBeenCalledWith(PAGE_URL);
    });

    it.each([
        ['Share', 'shareUrl', [PAGE_URL, 'Story']],
        ['Export PDF', 'shareFile', ['/temporary/Story.pdf', 'application/pdf']],
    ])('calls the share sheet for %s, and then closes', async (title, methodName, expectedArguments) => {
        const { app } = await renderWithPage();
        const shareMethod = jest.spyOn(app.services.sharing, methodName);

        await chooseFromMenu(title);

        expect(shareMethod).toHaveBeenCalledWith(...expectedArguments);
        expect(queryButton(title)).toBeNull();
    });

    it('disables the tools that need a document on an error page', async () => {
        const { app, pageId } = await renderWithPage();
        await runAndSettle(() =>
            app.engine.emitEvent({ type: 'loadFailed', pageId, url: PAGE_URL, reason: 'offline' }),
        );

        await pressControl('Menu');

        ['Find', 'Zoom', 'Translate', 'Export PDF'].forEach(name => expect(queryButton(name)).toBeDisabled());
        expect(queryButton('Copy Link')).toBeEnabled();
    });
});
