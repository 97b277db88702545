import { screen } from '@testing-library/react-native';
import { openSite, SITE_ORIGIN } from '../fixtures/prompts';
import { chooseFromMenu } from '../support/pageMenu';
import { PHONE_WINDOW, pressControl, renderApp, runAndSettle, TABLET_WINDOW } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

async function renderSite(windowSize = PHONE_WINDOW) {
    const app = await startTestApp();
    const site = await openSite(app);
    await renderApp(app, windowSize);
    return { app, ...site };
}

it.each([
    ['a phone', 'mobile', PHONE_WINDOW],
    ['a phone in landscape', 'mobile', { width: 932, height: 430 }],
    ['a narrow tablet window', 'mobile', { width: 507, height: 768 }],
    ['a tablet', 'desktop', TABLET_WINDOW],
])('gives %s the %s site by default', async (_name, defaultMode, windowSize) => {
    const { enginePage } = await renderSite(windowSize);

    expect(enginePage.contentModes).toEqual({ defaultMode, modeBySite: {} });
});

it.each([
    ['Request Desktop Site', 'desktop', PHONE_WINDOW],
    ['Request Mobile Site', 'mobile', TABLET_WINDOW],
])('%s sets the mode %s', async (title, mode, windowSize) => {
    const { enginePage } = await renderSite(windowSize);

    await chooseFromMenu(title);

    expect(enginePage.contentModes?.modeBySite).toEqual({ 'example.com': mode });
});

it('reloads a page with typed text when the user agrees', async () => {
    const { app, pageId, enginePage } = await renderSite();
    await runAndSettle(() => app.engine.postScriptMessage(pageId, SITE_ORIGIN, { type: 'fieldEdited' }));

    await chooseFromMenu('Request Desktop Site');
    await pressControl('Reload Now');

    expect(enginePage.commands).toEqual([['reloadPage']]);
});

it('shows the choice in Site Settings', async () => {
    await renderSite();
    await chooseFromMenu('Request Desktop Site');

    await chooseFromMenu('Site Settings');

    expect(screen.getByRole('button', { name: 'Site version' })).toHaveTextContent(
        /Desktop site For all of example.com/,
    );
});

it('follows the window again after Automatic is chosen', async () => {
    const { enginePage } = await renderSite();
    await chooseFromMenu('Request Desktop Site');

    await chooseFromMenu('Site Settings');
    await pressControl('Site version');
    await pressControl('Automatic', 'radio');

    expect(enginePage.contentModes?.modeBySite).toEqual({});
});
