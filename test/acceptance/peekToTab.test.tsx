import { fireEvent, screen } from '@testing-library/react-native';
import { selectPageTab } from '../../src/store/browsing/shownPageSelectors';
import { selectCurrentPage, selectPeekPage } from '../../src/store/pages/pageSelectors';
import { selectCurrentTab } from '../../src/store/tabs/tabSelectors';
import { buildSpaceShortcutUrl } from '../../src/utils/url/incomingText';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { LINK_URL, longPressLink } from '../fixtures/links';
import { PHONE_WINDOW, pressControl, renderApp, runAndSettle, TABLET_WINDOW } from '../support/renderApp';
import { shareTexts } from '../support/spaceScreens';
import { readStoredText, startTestApp } from '../support/testApp';

async function peekAtLink(isPrivate = false, windowSize = PHONE_WINDOW) {
    const app = await startTestApp();
    const spaceId = await addSpace(app, 'Work');
    const source = await openLoadedTab(app, 'https://news.example/', 'News', { isPrivate });
    await renderApp(app, windowSize);

    await longPressLink(app, source.pageId);
    await pressControl('Peek');
    const peekPage = app.engine.getPage(selectPeekPage(app.getState())!.id);
    await runAndSettle(() => app.engine.finishLoad(peekPage.id, LINK_URL, 'Story'));
    return { app, spaceId, source, peekPage };
}

it('keeps a peeked link as a new today tab in the current Space', async () => {
    const { app, spaceId } = await peekAtLink();

    await pressControl('Keep as Tab');

    expect(selectCurrentTab(app.getState())).toMatchObject({ spaceId, state: 'today', url: LINK_URL, title: 'Story' });
    expect(app.getState().records.tabs.size).toBe(2);
});

it('keeps the page without reloading it', async () => {
    const { app, peekPage } = await peekAtLink();

    await pressControl('Keep as Tab');

    expect(selectCurrentPage(app.getState())?.id).toBe(peekPage.id);
    expect(peekPage).toMatchObject({ mountCount: 1, requestedUrls: [LINK_URL] });
});

it("shows the peeked page's host in place of the address bar", async () => {
    await peekAtLink();

    expect(screen.getByText('linked.example')).toBeOnTheScreen();
    expect(screen.queryByText('news.example')).toBeNull();
});

it("names the peeked page's Space", async () => {
    await peekAtLink();

    expect(screen.getByText('Work')).toBeOnTheScreen();
});

it('returns to the untouched page on Close', async () => {
    const { app, source } = await peekAtLink();

    await pressControl('Close');

    expect([...app.getState().records.tabs.keys()]).toEqual([source.tabId]);
    expect([...app.engine.pages.values()]).toMatchObject([{ id: source.pageId, mountCount: 1 }]);
});

it.each([false, true])('loads in the data store of the page it came from, with isPrivate=%s', async isPrivate => {
    const { app, source, peekPage } = await peekAtLink(isPrivate);

    expect(peekPage.dataStoreId).toBe(app.engine.getPage(source.pageId).dataStoreId);
});

it.each([false, true])('stores a kept page unless it is private, with isPrivate=%s', async isPrivate => {
    const { app } = await peekAtLink(isPrivate);

    await pressControl('Keep as Tab');

    expect(selectCurrentTab(app.getState())).toMatchObject({ url: LINK_URL });
    expect(readStoredText(app).includes('linked.example')).toBe(!isPrivate);
});

describe('a Peek with typed text', () => {
    async function typeInPeek(isPrivate = false, windowSize = PHONE_WINDOW) {
        const { app, peekPage } = await peekAtLink(isPrivate, windowSize);
        await runAndSettle(() =>
            app.engine.postScriptMessage(peekPage.id, 'https://linked.example', { type: 'fieldEdited' }),
        );
        return { app, peekPage };
    }

    it.each([
        ['a tap outside the sheet', () => screen.getByTestId('peekBackdrop', { includeHiddenElements: true }), 'press'],
        ['Close', () => screen.getByRole('button', { name: 'Close' }), 'press'],
        ["a screen reader's escape gesture", () => screen.getByText('linked.example'), 'accessibilityEscape'],
    ])('asks before %s discards it', async (_title, getElement, eventName) => {
        const { peekPage } = await typeInPeek();

        await runAndSettle(() => {
            fireEvent(getElement(), eventName);
        });

        expect(screen.getByText('Close this page?')).toBeOnTheScreen();
        expect(peekPage.isMounted).toBe(true);
    });

    it.each([
        ['Close News', 'Cancel', true],
        ['Close News', 'Close Page', false],
        ['Close All', 'Cancel', true],
        ['Close All', 'Close Page', false],
    ])('over the last private tab, after %s and %s is kept: %s', async (buttonName, answer, isKept) => {
        const { app, peekPage } = await typeInPeek(true, TABLET_WINDOW);

        await runAndSettle(() => {
            fireEvent.press(screen.getByRole('button', { name: buttonName }));
        });
        await pressControl(answer);

        expect(app.engine.pages.has(peekPage.id)).toBe(isKept);
    });

    it("becomes a tab when the app icon's shortcut shows its Space", async () => {
        const { app, peekPage } = await typeInPeek();

        await shareTexts(app, buildSpaceShortcutUrl(peekPage.dataStoreId));

        expect(selectPageTab(app.getState(), peekPage.id)).toMatchObject({ state: 'today', url: LINK_URL });
    });

    it('becomes a tab when a link from another app shows the page behind it', async () => {
        const { app, peekPage } = await typeInPeek();

        await shareTexts(app, 'https://news.example/');
        await pressControl('Open in Work');

        expect(selectPageTab(app.getState(), peekPage.id)).toMatchObject({ state: 'today', url: LINK_URL });
    });

    it.each([
        ['Cancel', true],
        ['Close Page', false],
    ])('after a second Peek and %s is kept: %s', async (answer, isKept) => {
        const { app, peekPage } = await typeInPeek();

        await longPressLink(app, peekPage.id);
        await pressControl('Peek');
        await pressControl(answer);

        expect(selectPeekPage(app.getState())!.id === peekPage.id).toBe(isKept);
    });
});
