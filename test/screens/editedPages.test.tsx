import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { PAGE_URL, queryButton, renderWithPage } from '../support/pageMenu';
import { pressControl, pressDialogOpener, runAndSettle, submitAddress } from '../support/renderApp';

const OTHER_URL = 'https://other.example/';

async function renderEditedPage() {
    const fixture = await renderWithPage();
    await runAndSettle(() => fixture.app.engine.postScriptMessage(fixture.pageId, PAGE_URL, { type: 'fieldEdited' }));
    return fixture;
}

describe('Reload', () => {
    it('reloads an unedited page at once', async () => {
        const { enginePage } = await renderWithPage();

        await pressDialogOpener('Reload');

        expect(enginePage.commands).toEqual([['reloadPage']]);
    });

    it('keeps an edited page when the confirmation is cancelled', async () => {
        const { enginePage } = await renderEditedPage();

        await pressDialogOpener('Reload');
        await pressControl('Cancel');

        expect(enginePage.commands).toEqual([]);
    });

    it('reloads an edited page after the confirmation', async () => {
        const { enginePage } = await renderEditedPage();

        await pressDialogOpener('Reload');
        await pressControl('Reload Page');

        expect(enginePage.commands).toEqual([['reloadPage']]);
    });

    it('offers to send a failed form again without that confirmation', async () => {
        const { app, pageId } = await renderEditedPage();
        const failure = { url: PAGE_URL, reason: 'offline', isFormSubmission: true } as const;
        await runAndSettle(() => app.engine.emitEvent({ type: 'loadFailed', pageId, ...failure }));

        await pressDialogOpener('Reload');

        expect(queryButton('Send Again')).toBeOnTheScreen();
    });
});

it('opens an address that is typed over an edited page in a new tab', async () => {
    const { app, enginePage } = await renderEditedPage();

    await submitAddress(OTHER_URL);

    expect(enginePage.requestedUrls).toEqual([PAGE_URL]);
    expect(selectCurrentPage(app.getState())?.url).toBe(OTHER_URL);
});

it.each([
    { description: 'reloads an unedited page', renderPage: renderWithPage, expectedCommands: [['reloadPage']] },
    { description: 'keeps an edited page', renderPage: renderEditedPage, expectedCommands: [] },
])('a pull to refresh $description', async ({ renderPage, expectedCommands }) => {
    const { app, pageId, enginePage } = await renderPage();

    await runAndSettle(() => app.engine.emitEvent({ type: 'refreshPulled', pageId }));

    expect(enginePage.commands).toEqual(expectedCommands);
});
