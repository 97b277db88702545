import { screen } from '@testing-library/react-native';
import { deleteSearchEngine, saveSearchEngine } from '../../src/store/searchEngines/searchEngineThunks';
import { privateBrowsingShown } from '../../src/store/selection/privateTabsSlice';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { getRequestedUrl, openSearchEnginesScreen } from '../support/historyScreens';
import { pressControl, renderApp, runAndSettle, submitAddress, typeInAddressBar } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const DOCS_URL = 'https://docs.example/?q=coral%20reef';
const BING_URL = 'https://www.bing.com/search?q=coral%20reef';
const ECOSIA_URL = 'https://www.ecosia.org/search?q=coral%20reef';
const DUCKDUCKGO_URL = 'https://duckduckgo.com/?q=coral%20reef';

/** Chooses an engine in each named row of the Search Engines screen, and returns to the browser. */
async function renderWithEngines(engineNameByRow: Record<string, string>, isPrivate = false) {
    const app = await startTestApp();
    await app.dispatch(saveSearchEngine({ name: 'Docs', template: 'https://docs.example/?q=%s' }));
    await renderApp(app);
    await openSearchEnginesScreen();
    for (const [rowName, engineName] of Object.entries(engineNameByRow)) {
        await pressControl(rowName);
        await pressControl(engineName, 'radio');
    }
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Close sidebar');
    if (isPrivate) {
        await runAndSettle(() => app.dispatch(privateBrowsingShown()));
    }
    return app;
}

describe('the engine of a typed query', () => {
    it("is the Space's override, before the global default", async () => {
        const app = await renderWithEngines({ 'All Spaces': 'Bing', Personal: 'Docs' });

        await submitAddress('coral reef');

        expect(getRequestedUrl(app)).toBe(DOCS_URL);
    });

    it('is the global default in a Space without an override', async () => {
        const app = await renderWithEngines({ 'All Spaces': 'Bing', Personal: 'Docs' });
        await runAndSettle(() => addSpace(app, 'Work'));

        await submitAddress('coral reef');

        expect(getRequestedUrl(app)).toBe(BING_URL);
    });

    it('is the private default in Private Browsing, before the global default', async () => {
        const app = await renderWithEngines({ 'All Spaces': 'Bing', 'Private Browsing': 'Ecosia' }, true);

        await submitAddress('coral reef');

        expect(getRequestedUrl(app)).toBe(ECOSIA_URL);
    });

    it("is the Space's override in Private Browsing, before the private default", async () => {
        const app = await renderWithEngines({ 'Private Browsing': 'Ecosia', Personal: 'Docs' }, true);

        await submitAddress('coral reef');

        expect(getRequestedUrl(app)).toBe(DOCS_URL);
    });

    it.each([
        [{ Personal: 'Docs', 'Private Browsing': 'Ecosia' }, ECOSIA_URL],
        [{ 'Private Browsing': 'Docs', 'All Spaces': 'Bing' }, BING_URL],
        [{ 'Private Browsing': 'Docs', 'All Spaces': 'Docs' }, DUCKDUCKGO_URL],
    ])('is the next in precedence when Docs is deleted from %j', async (engineNameByRow, expectedUrl) => {
        const app = await renderWithEngines(engineNameByRow, true);
        const [docsId] = app.getState().records.searchEngines.keys();
        await runAndSettle(() => app.dispatch(deleteSearchEngine(docsId)));

        await submitAddress('coral reef');

        expect(getRequestedUrl(app)).toBe(expectedUrl);
    });
});

describe('a private tab, after another Space was on screen', () => {
    it('searches with the override of the Space that it was opened from', async () => {
        const app = await renderWithEngines({ 'Private Browsing': 'Ecosia', Personal: 'Docs' }, true);
        await runAndSettle(() => openLoadedTab(app, 'https://example.com/'));
        await runAndSettle(() => addSpace(app, 'Work'));
        await runAndSettle(() => app.dispatch(privateBrowsingShown()));

        await submitAddress('coral reef');

        expect(getRequestedUrl(app)).toBe(DOCS_URL);
    });

    it('offers the private default if the Space that it was opened from has no override', async () => {
        const app = await renderWithEngines({ 'Private Browsing': 'Ecosia', Personal: 'Docs' });
        const [personalId] = app.getState().records.spaces.keys();
        await runAndSettle(() => addSpace(app, 'Work'));
        await runAndSettle(() => openLoadedTab(app, 'https://example.com/', '', { isPrivate: true }));
        await runAndSettle(() => app.dispatch(spaceShown(personalId)));
        await runAndSettle(() => app.dispatch(privateBrowsingShown()));

        await typeInAddressBar('coral reef');

        expect(screen.getByText('Search with Ecosia')).toBeOnTheScreen();
    });
});

it.each([
    [{ 'All Spaces': 'Docs' }, 'DuckDuckGo becomes your default engine.'],
    [{ 'All Spaces': 'Bing', 'Private Browsing': 'Docs' }, 'Wherever it is in use, searches go to Bing instead.'],
])('names the engine that takes over before Docs is deleted from %j', async (engineNameByRow, expectedText) => {
    await renderWithEngines(engineNameByRow);
    await openSearchEnginesScreen();
    await pressControl('https://docs.example/?q=%s');

    await pressControl('Delete Engine');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
