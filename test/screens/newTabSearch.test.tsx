import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { selectCurrentTabId } from '../../src/store/tabs/tabSelectors';
import { openLoadedTab } from '../fixtures/browsing';
import { addSavedPages, addVisits, fillKeystrokeScanRange } from '../fixtures/history';
import { getRequestedUrl } from '../support/historyScreens';
import { enterText, pressControl, renderApp, runAndSettle, typeInAddressBar } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const VISITED_URL = 'https://visited.example/';

async function renderBrowser() {
    const app = await startTestApp();
    await addVisits(app, [{ url: VISITED_URL, title: 'Visited report', ageMs: millisecondsInDay }]);
    await addSavedPages(app, [{ url: 'https://saved.example/', title: 'Saved report' }]);
    const reportTab = await openLoadedTab(app, 'https://open.example/', 'Open report');
    const currentTab = await openLoadedTab(app, 'https://current.example/', 'Current');
    await renderApp(app);
    return { app, reportTab, currentTab };
}

async function typeInNewTabSearch(text: string) {
    await pressControl('Open sidebar');
    await pressControl('New Tab');
    await enterText('Search or enter address', text);
}

describe.each([
    { name: 'New Tab Search', typeText: typeInNewTabSearch, keepsTab: false },
    { name: 'the address bar', typeText: typeInAddressBar, keepsTab: true },
])('typing in $name', ({ typeText, keepsTab }) => {
    it('lists open tabs, history, saved pages and the search row, in that order', async () => {
        await renderBrowser();

        await typeText('report');

        expect(screen.getAllByLabelText(/report$/).map(({ props }) => props.accessibilityLabel)).toEqual([
            'Open report',
            'Visited report',
            'Saved report',
            'Search DuckDuckGo for report',
        ]);
    });

    it('switches to a chosen tab', async () => {
        const { app, reportTab } = await renderBrowser();
        await typeText('report');

        await pressControl('Open report');

        expect(selectCurrentTabId(app.getState())).toBe(reportTab.tabId);
    });

    it(`opens a chosen history entry in ${keepsTab ? 'the current' : 'a new'} tab`, async () => {
        const { app, currentTab } = await renderBrowser();
        await typeText('report');

        await pressControl('Visited report');

        expect(getRequestedUrl(app)).toBe(VISITED_URL);
        expect(selectCurrentTabId(app.getState()) === currentTab.tabId).toBe(keepsTab);
    });
});

describe('New Tab Search', () => {
    it('opens with the most used pages on a long press of the address bar', async () => {
        await renderBrowser();

        await runAndSettle(() => fireEvent(screen.getByLabelText('Address bar'), 'longPress'));

        expect(screen.getByText('Most used')).toBeOnTheScreen();
    });

    it('offers to open a dotted word as an address', async () => {
        const { app } = await renderBrowser();
        await typeInNewTabSearch('node.js');

        await pressControl('Open node.js');

        expect(getRequestedUrl(app)).toBe('http://node.js/');
    });

    it('finds an entry beyond the keystroke range once typing pauses', async () => {
        const { app } = await renderBrowser();
        await runAndSettle(() => fillKeystrokeScanRange(app));

        await typeInNewTabSearch('visited');

        expect(await screen.findByText('Visited report')).toBeOnTheScreen();
    });
});

describe('the new-tab page', () => {
    it('opens a most used page from its tile', async () => {
        const app = await startTestApp();
        await addVisits(app, [{ url: VISITED_URL, title: 'Mail' }]);
        await renderApp(app);

        await pressControl('Open Mail');

        expect(getRequestedUrl(app)).toBe(VISITED_URL);
    });
});
