import { screen } from '@testing-library/react-native';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { discardTab } from '../../src/store/browsing/tabThunks';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { openLoadedTab } from '../fixtures/browsing';
import { createFaviconUri, sendFavicon } from '../fixtures/history';
import { openHistoryScreen } from '../support/historyScreens';
import { renderApp } from '../support/renderApp';
import { readStoredText, startTestApp, waitUntilIdle, type TestApp } from '../support/testApp';

/** Loads a page and follows a pushState. Going to the background then flushes every delayed write. */
async function browseSite(app: TestApp, origin: string, title: string, isPrivate: boolean) {
    const { tabId, pageId } = await openLoadedTab(app, `${origin}/`, title, { isPrivate });
    await sendFavicon(app, pageId, origin, createFaviconUri(origin));
    app.engine.finishLoad(pageId, `${origin}/next`, `${title}, continued`, 'sameDocument');
    app.services.appLifecycle.changeState('background');
    await waitUntilIdle();
    app.services.appLifecycle.changeState('active');
    return tabId;
}

async function browseNormallyAndPrivately() {
    const app = await startTestApp();
    const normalTabId = await browseSite(app, 'https://news.example', 'Morning news', false);
    const privateTabId = await browseSite(app, 'https://gifts.example', 'Birthday ideas', true);
    await app.dispatch(discardTab(normalTabId));
    await app.dispatch(discardTab(privateTabId));
    app.dispatch(spaceShown(FIRST_SPACE_ID));
    await waitUntilIdle();
    return app;
}

describe('a page visited in a private tab', () => {
    it('is not listed in History', async () => {
        await renderApp(await browseNormallyAndPrivately());

        await openHistoryScreen();

        expect(screen.getByText('Morning news')).toBeOnTheScreen();
        expect(screen.queryByText(/Birthday ideas|gifts\.example/)).not.toBeOnTheScreen();
    });

    it('leaves no bytes in the database, its write-ahead log or the key-value store', async () => {
        const normalTexts = ['news.example', 'Morning news', createFaviconUri('https://news.example')];
        const privateTexts = ['gifts.example', 'Birthday ideas', 'birthday', createFaviconUri('https://gifts.example')];

        const storedText = readStoredText(await browseNormallyAndPrivately());

        expect([...normalTexts, ...privateTexts].filter(text => storedText.includes(text))).toEqual(normalTexts);
    });
});
