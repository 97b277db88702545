import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_URL_LENGTH } from '../../src/constants/pageLimits';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { privateBrowsingShown } from '../../src/store/selection/privateTabsSlice';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { addVisits } from '../fixtures/history';
import {
    enterText,
    pressControl,
    renderApp,
    runAndSettle,
    submitAddress,
    typeInAddressBar,
} from '../support/renderApp';
import { startTestApp, type TestApp } from '../support/testApp';

const LONG_URL = `https://a.example/${'x'.repeat(MAX_URL_LENGTH)}`;
const VISITED_URLS = [
    'https://git.lab.example/a',
    'https://git.lab.example/b',
    'https://git.lab.example/c',
    'https://git.later.example/',
    'https://git.later.example/',
    'https://git.la/',
    'https://www.kelp.example/',
    'http://nas.boat:8080/files',
];

async function renderWithHistory() {
    const app = await startTestApp();
    await addVisits(
        app,
        VISITED_URLS.map(url => ({ url })),
    );
    await renderApp(app);
    return app;
}

function pressGoKey(fieldLabel = 'Address bar') {
    return runAndSettle(() => fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing'));
}

function getCurrentUrl(app: TestApp) {
    return selectCurrentPage(app.getState())?.url;
}

describe('host completion', () => {
    it.each([
        ['git.l', 'https://git.lab.example/'],
        ['Git.Lat', 'https://git.later.example/'],
        ['git.la', 'https://git.la/'],
        ['ke', 'https://www.kelp.example/'],
        ['www.k', 'https://www.kelp.example/'],
        ['nas', 'http://nas.boat:8080/'],
    ])('opens %j as %s', async (text, expectedUrl) => {
        const app = await renderWithHistory();

        await submitAddress(text);

        expect(getCurrentUrl(app)).toBe(expectedUrl);
    });

    it('shows the rest of the host inline, and as the address row', async () => {
        await renderWithHistory();

        await typeInAddressBar('git.l');

        expect(screen.getByText('ab.example')).toBeOnTheScreen();
        expect(
            screen.getByRole('button', { name: 'Open git.lab.example', value: { text: /address/ } }),
        ).toBeOnTheScreen();
    });

    it('is removed by Backspace, which keeps the typed text', async () => {
        const app = await renderWithHistory();
        await typeInAddressBar('git.l');

        await enterText('Address bar', 'git.');
        await pressGoKey();

        expect(getCurrentUrl(app)).toMatch(/q=git\.l$/);
    });

    it('does not return while text is deleted', async () => {
        const app = await renderWithHistory();
        await typeInAddressBar('git log');

        await enterText('Address bar', 'git');
        await pressGoKey();

        expect(getCurrentUrl(app)).toMatch(/q=git$/);
    });

    it('becomes typed text when it is pressed', async () => {
        await renderWithHistory();
        await typeInAddressBar('git.l');

        await pressControl('Complete to git.lab.example');

        expect(screen.getByLabelText('Address bar')).toHaveDisplayValue('git.lab.example');
    });

    it('works in New Tab Search', async () => {
        const app = await renderWithHistory();
        await pressControl('Search tabs, history or the web');

        await enterText('Search or enter address', 'git.l');
        await pressGoKey('Search or enter address');

        expect(getCurrentUrl(app)).toBe('https://git.lab.example/');
    });

    it.each([
        ['another Space', app => addSpace(app, 'Work')],
        ['Private Browsing', app => app.dispatch(privateBrowsingShown())],
    ])('offers no host in %s', async (_name, changeScope) => {
        const app = await renderWithHistory();
        await runAndSettle(() => changeScope(app));

        await submitAddress('git.l');

        expect(getCurrentUrl(app)).toMatch(/q=git\.l$/);
    });
});

describe('text longer than MAX_URL_LENGTH', () => {
    it('is refused when pasted, and the field keeps its text', async () => {
        await renderApp(await startTestApp());
        await typeInAddressBar('kelp');

        await enterText('Address bar', LONG_URL);

        expect(screen.getByLabelText('Address bar').props.value).toHaveLength('kelp'.length);
        expect(screen.getByText(/too long/)).toBeOnTheScreen();
    });

    it('opens no tab when percent-encoding takes it over the limit', async () => {
        const app = await startTestApp();
        await renderApp(app);

        await submitAddress(`https://a.example/${'環'.repeat(MAX_URL_LENGTH / 8)}`);

        expect(app.getState().records.tabs.size).toBe(0);
        expect(screen.getByText(/too long/)).toBeOnTheScreen();
    });

    it("is left out of the field when it is the page's own URL", async () => {
        const app = await startTestApp();
        const { pageId } = await openLoadedTab(app, 'https://a.example/');
        app.engine.finishLoad(pageId, LONG_URL);
        await renderApp(app);

        await runAndSettle(() => screen.getByLabelText('Address bar').props.onFocus());

        expect(screen.getByLabelText('Address bar').props.value).toHaveLength(0);
    });
});
