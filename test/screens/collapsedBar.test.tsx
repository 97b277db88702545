import { screen } from '@testing-library/react-native';
import type { PartialEngineEvent } from '../fakes/fakeEngineEvents';
import { openLoadedTab } from '../fixtures/browsing';
import { PAGE_URL, queryButton } from '../support/pageMenu';
import { PHONE_WINDOW, pressControl, renderApp, runAndSettle, TABLET_WINDOW } from '../support/renderApp';
import { startTestApp, type TestApp } from '../support/testApp';

const NEXT_URL = `${PAGE_URL}/2`;

let app: TestApp;
let pageId: string;

async function renderPage(windowSize = PHONE_WINDOW) {
    app = await startTestApp();
    ({ pageId } = await openLoadedTab(app, PAGE_URL));
    await renderApp(app, windowSize);
}

function emitEvent(event: PartialEngineEvent) {
    return runAndSettle(() => app.engine.emitEvent(event));
}

function scrollPage(direction: 'up' | 'down') {
    return emitEvent({ type: 'scrollDirectionChanged', pageId, direction });
}

function openAnotherTab() {
    return runAndSettle(() => openLoadedTab(app, NEXT_URL));
}

function enableScreenReader() {
    return runAndSettle(() => app.services.screenReader.emitValue(true));
}

it("leaves only the Space's name and the host after a scroll down", async () => {
    await renderPage();

    await scrollPage('down');

    expect(queryButton('Show toolbar')).toHaveTextContent('Personalnews.example');
    expect(queryButton('Menu')).toBeNull();
});

it.each<[string, () => Promise<unknown>]>([
    ['a scroll up', () => scrollPage('up')],
    ['a tap', () => pressControl('Show toolbar')],
    ['a navigation', () => emitEvent({ type: 'navigationCommitted', pageId, url: NEXT_URL })],
    ['a failed load', () => emitEvent({ type: 'loadFailed', pageId, url: NEXT_URL, reason: 'offline' })],
    ['a tab switch', openAnotherTab],
    ['the start of a capture', () => emitEvent({ type: 'pageStateChanged', pageId, captureKinds: ['mic'] })],
    ['the start of a screen reader', enableScreenReader],
])('comes back after %s', async (_name, runAction) => {
    await renderPage();
    await scrollPage('down');

    await runAction();

    expect(queryButton('Menu')).toBeOnTheScreen();
});

it('renders neither the page nor the whole bar again when it collapses', async () => {
    await renderPage();
    const views = [screen.getByTestId('pageLayer'), screen.getByLabelText('Address bar'), queryButton('Menu')!];
    const previousProps = views.map(view => view.props);

    await scrollPage('down');

    expect(views.map((view, index) => view.props === previousProps[index])).toEqual([true, true, true]);
});

it('stays collapsed when the page updates its own URL', async () => {
    await renderPage();
    await scrollPage('down');

    await emitEvent({
        type: 'navigationCommitted',
        pageId,
        url: NEXT_URL,
        navigationType: 'sameDocument',
        initiator: 'page',
    });

    expect(queryButton('Show toolbar')).toBeOnTheScreen();
});

it.each<[string, () => Promise<unknown>]>([
    ['under a screen reader', enableScreenReader],
    ['for a hidden page', openAnotherTab],
])('does not collapse %s', async (_name, arrange) => {
    await renderPage();
    await arrange();

    await scrollPage('down');

    expect(queryButton('Menu')).toBeOnTheScreen();
});

it('does not collapse on a tablet', async () => {
    await renderPage(TABLET_WINDOW);

    await scrollPage('down');

    expect(queryButton('Menu')).toBeOnTheScreen();
});
