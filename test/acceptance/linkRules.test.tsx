import { screen } from '@testing-library/react-native';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { openLoadedTab } from '../fixtures/browsing';
import { enterText, pressControl, renderApp, runAndSettle, submitAddress } from '../support/renderApp';
import {
    countTaps,
    listTabUrls,
    queryChooser,
    renderFromLaunchScreen,
    renderWithTwoSpaces,
    shareTexts,
    startWithTwoSpaces,
} from '../support/spaceScreens';
import { readStoredText, restartTestApp, type TestApp } from '../support/testApp';

const TICKET_URL = 'https://tracker.example/acme/issues/7';
const ALWAYS_LABEL = 'Always open links like this here';

/** Personal is on screen, and `tracker.example/acme` opens in Work. */
async function startWithRule() {
    const fixture = await startWithTwoSpaces();
    const rule = { spaceId: fixture.workId, host: 'tracker.example', pathPrefix: '/acme' };
    await fixture.app.database.insertInto('linkRules').values(rule).execute();
    return fixture;
}

async function renderWithRule() {
    const fixture = await startWithRule();
    await renderApp(fixture.app);
    return fixture;
}

function readRules(app: TestApp) {
    return app.database.selectFrom('linkRules').selectAll().execute();
}

async function openLinkRules(spaceName: string) {
    await pressControl('Menu');
    await pressControl('Settings');
    await pressControl(spaceName);
    await pressControl('Link Rules');
}

describe('the chooser', () => {
    it('stores no rule by default', async () => {
        const { app } = await renderWithTwoSpaces();
        await shareTexts(app, TICKET_URL);

        await pressControl('Open in Personal');

        expect(await readRules(app)).toEqual([]);
    });

    it('stores a rule for the host', async () => {
        const { app, workId } = await renderWithTwoSpaces();
        await shareTexts(app, TICKET_URL);

        await pressControl('Work', 'radio');
        await pressControl(ALWAYS_LABEL, 'switch');
        await pressControl('Open in Work');

        expect(await readRules(app)).toEqual([{ spaceId: workId, host: 'tracker.example', pathPrefix: '' }]);
    });

    it.each([
        ['Work', '/acme'],
        ['Personal', ''],
    ])('defaults a rule for %s to pathPrefix=%j when Personal uses the host', async (spaceName, pathPrefix) => {
        const { app } = await renderWithTwoSpaces();
        await runAndSettle(() => openLoadedTab(app, 'https://tracker.example/globex', 'Globex'));
        await shareTexts(app, TICKET_URL);

        await pressControl(ALWAYS_LABEL, 'switch');
        await pressControl(spaceName, 'radio');
        await pressControl(`Open in ${spaceName}`);

        expect(await readRules(app)).toMatchObject([{ host: 'tracker.example', pathPrefix }]);
    });

    it('stores a rule for the chosen path prefix', async () => {
        const { app } = await renderWithTwoSpaces();
        await shareTexts(app, TICKET_URL);

        await pressControl(ALWAYS_LABEL, 'switch');
        await pressControl('Links to');
        await pressControl('tracker.example/acme', 'radio');
        await pressControl('Open in Personal');

        expect(await readRules(app)).toMatchObject([{ host: 'tracker.example', pathPrefix: '/acme' }]);
    });

    it('applies a new rule to the other waiting links', async () => {
        const { app, personalId } = await renderWithTwoSpaces();
        await shareTexts(app, TICKET_URL, 'https://news.example/', 'https://tracker.example/8');

        await pressControl(ALWAYS_LABEL, 'switch');
        await pressControl('Open in Personal');

        expect(listTabUrls(app, personalId)).toEqual([TICKET_URL, 'https://tracker.example/8']);
        expect(screen.getByText('https://news.example/')).toBeOnTheScreen();
    });

    it('stores no rule for Private Browsing', async () => {
        const { app } = await renderWithTwoSpaces();
        await shareTexts(app, TICKET_URL);

        await pressControl(ALWAYS_LABEL, 'switch');
        await pressControl('Private Browsing', 'radio');
        await pressControl('Open in Private Browsing');

        expect(await readRules(app)).toEqual([]);
    });
});

describe('a link that matches a rule', () => {
    it.each([TICKET_URL, `atoll://open?url=${encodeURIComponent(TICKET_URL)}`])(
        'opens in its Space with 0 taps: %s',
        async text => {
            const { app, workId } = await renderWithRule();

            const tapCount = await countTaps(() => shareTexts(app, text));

            expect(tapCount).toBe(0);
            expect(selectCurrentPage(app.getState())).toMatchObject({ url: TICKET_URL, spaceId: workId });
            expect(screen.getByRole('button', { name: 'Spaces, now in Work' })).toBeOnTheScreen();
        },
    );

    it('opens on a cold start', async () => {
        const { app, workId } = await startWithRule();
        const configureServices = services => services.incomingLinks.shareText(TICKET_URL);

        const restartedApp = await restartTestApp({ ...app, configureServices });
        await renderFromLaunchScreen(restartedApp);

        expect(selectCurrentPage(restartedApp.getState())).toMatchObject({ url: TICKET_URL, spaceId: workId });
        expect(screen.getByText('Opened in Work')).toBeOnTheScreen();
    });

    it('closes the screens that cover the browser', async () => {
        const { app } = await renderWithRule();
        await pressControl('Menu');
        await pressControl('Settings');

        await shareTexts(app, TICKET_URL);

        expect(screen.getByRole('button', { name: 'Spaces, now in Work' })).toBeOnTheScreen();
    });

    it('moves to the Space chosen from the notice', async () => {
        const { app, personalId, workId } = await renderWithRule();
        await shareTexts(app, TICKET_URL);

        await pressControl('Change Space');
        await pressControl('Personal', 'radio');
        await pressControl('Open in Personal');

        expect(listTabUrls(app, personalId)).toEqual([TICKET_URL]);
        expect(listTabUrls(app, workId)).toEqual([]);
    });

    it('keeps a tab that was open before the link when another Space is chosen', async () => {
        const { app, workId } = await renderWithRule();
        await shareTexts(app, TICKET_URL);
        await shareTexts(app, TICKET_URL);

        await pressControl('Change Space');
        await pressControl('Personal', 'radio');
        await pressControl('Open in Personal');

        expect(listTabUrls(app, workId)).toEqual([TICKET_URL]);
    });

    it('keeps a tab with typed text when another Space is chosen', async () => {
        const { app, workId } = await renderWithRule();
        await shareTexts(app, TICKET_URL);
        const pageId = selectCurrentPage(app.getState())!.id;
        await runAndSettle(() => {
            app.engine.finishLoad(pageId, TICKET_URL, 'Ticket');
            app.engine.postScriptMessage(pageId, 'https://tracker.example', { type: 'fieldEdited' });
        });

        await pressControl('Change Space');
        await pressControl('Personal', 'radio');
        await pressControl('Open in Personal');

        expect(listTabUrls(app, workId)).toEqual([TICKET_URL]);
    });

    it('moves its rule to the Space chosen with the switch on', async () => {
        const { app, personalId } = await renderWithRule();
        await shareTexts(app, TICKET_URL);

        await pressControl('Change Space');
        await pressControl('Personal', 'radio');
        await pressControl(ALWAYS_LABEL, 'switch');
        await pressControl('Open in Personal');

        expect(await readRules(app)).toEqual([{ spaceId: personalId, host: 'tracker.example', pathPrefix: '/acme' }]);
    });

    it('is not offered Private Browsing once a Space has loaded it', async () => {
        const { app } = await renderWithRule();
        await shareTexts(app, TICKET_URL);

        await pressControl('Change Space');

        expect(queryChooser()).toBeOnTheScreen();
        expect(screen.queryByRole('radio', { name: 'Private Browsing' })).toBeNull();
    });

    it('stays in the current Space when it is typed', async () => {
        const { app, personalId } = await renderWithRule();

        await submitAddress(TICKET_URL);

        expect(selectCurrentPage(app.getState())).toMatchObject({ url: TICKET_URL, spaceId: personalId });
    });
});

describe('a rule', () => {
    it('is erased with its Space', async () => {
        const { app, workId } = await startWithRule();

        await app.dispatch(deleteSpace(workId));

        expect(readStoredText(app)).not.toContain('tracker.example');
    });

    it('is added in Space Settings', async () => {
        const { app, workId } = await renderWithTwoSpaces();
        await openLinkRules('Work');

        await pressControl('Add Rule');
        await enterText('Host and optional path', 'https://www.Tracker.example/acme/');
        await pressControl('Save');
        await runAndSettle(() => app.dispatch(spaceShown(workId)));

        expect(screen.getByRole('button', { name: 'tracker.example/acme' })).toBeOnTheScreen();
    });

    it('is replaced by its edited form', async () => {
        const { app } = await renderWithRule();
        await openLinkRules('Work');

        await pressControl('tracker.example/acme');
        await enterText('Host and optional path', 'tracker.example/globex');
        await pressControl('Save');

        expect(await readRules(app)).toMatchObject([{ pathPrefix: '/globex' }]);
    });

    it('stops applying once it is removed', async () => {
        const { app } = await renderWithRule();
        await openLinkRules('Work');

        await pressControl('Remove tracker.example/acme');
        await shareTexts(app, TICKET_URL);

        expect(queryChooser()).toBeOnTheScreen();
    });

    it.each([
        ['tracker.example/ACME', 'These links already open in Work.'],
        ['two words', 'Enter a host and an optional path, such as example.com/team.'],
    ])('is refused for %j', async (text, expectedError) => {
        await renderWithRule();
        await openLinkRules('Personal');

        await pressControl('Add Rule');
        await enterText('Host and optional path', text);
        await pressControl('Save');

        expect(screen.getByText(expectedError)).toBeOnTheScreen();
    });
});
