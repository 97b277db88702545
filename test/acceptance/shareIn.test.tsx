import { screen } from '@testing-library/react-native';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { selectCurrentSpaceId, selectSpace } from '../../src/store/spaces/spaceSelectors';
import { selectSpaceTabs } from '../../src/store/tabs/tabSelectors';
import { launchStatusChanged } from '../../src/store/ui/launchSlice';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { captureWarnings } from '../support/expectedWarnings';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { restartTestApp, startTestApp, type TestApp } from '../support/testApp';

const SHARED_URL = 'https://news.example/story';

/** Starts an app with the Spaces Personal, which is on screen, and Work. */
async function startWithTwoSpaces() {
    const app = await startTestApp();
    const personalId = selectCurrentSpaceId(app.getState());
    const workId = await addSpace(app, 'Work');
    app.dispatch(spaceShown(personalId));
    return { app, personalId, workId };
}

async function renderWithTwoSpaces() {
    const fixture = await startWithTwoSpaces();
    await renderApp(fixture.app);
    return fixture;
}

/** Mounts the navigator after its container, as a real launch does. */
async function renderFromLaunchScreen(app: TestApp) {
    app.dispatch(launchStatusChanged('loading'));
    await renderApp(app);
    await runAndSettle(() => app.dispatch(launchStatusChanged('ready')));
}

function shareTexts(app: TestApp, ...texts: string[]) {
    return runAndSettle(() => texts.forEach(text => app.services.incomingLinks.shareText(text)));
}

function listTabUrls(app: TestApp, spaceId: string) {
    return selectSpaceTabs(app.getState(), spaceId).map(tab => tab.url);
}

function queryChooser() {
    return screen.queryByRole('heading', { name: 'Open in which Space?' });
}

describe('a link shared from another app', () => {
    it('opens as a tab in the data store of the chosen Space', async () => {
        const { app, personalId, workId } = await renderWithTwoSpaces();

        await shareTexts(app, SHARED_URL);
        await pressControl('Work', 'radio');
        await pressControl('Open in Work');

        expect(listTabUrls(app, workId)).toEqual([SHARED_URL]);
        expect(listTabUrls(app, personalId)).toEqual([]);
        expect([...app.engine.pages.values()]).toMatchObject([
            {
                dataStoreId: selectSpace(app.getState(), workId).dataStoreId,
                requestedUrls: [SHARED_URL],
                isMounted: true,
            },
        ]);
        expect(queryChooser()).toBeNull();
    });

    it('loads nothing before the user confirms a Space', async () => {
        const { app } = await renderWithTwoSpaces();

        await shareTexts(app, SHARED_URL);
        await pressControl('Work', 'radio');

        expect(app.engine.pages.size).toBe(0);
    });

    it('preselects the last used Space', async () => {
        const { app, workId } = await renderWithTwoSpaces();
        await runAndSettle(() => app.dispatch(spaceShown(workId)));

        await shareTexts(app, SHARED_URL);

        expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Work');
    });

    it('is discarded by Cancel', async () => {
        const { app } = await renderWithTwoSpaces();
        await shareTexts(app, SHARED_URL);

        await pressControl('Cancel');

        expect(app.getState().records.tabs.size).toBe(0);
        expect(queryChooser()).toBeNull();
    });

    it('opens beside the restored tabs on a cold start', async () => {
        const { app, workId } = await startWithTwoSpaces();
        await openLoadedTab(app, 'https://mail.example/', 'Mail', { spaceId: workId });
        const configureServices = services => services.incomingLinks.shareText(SHARED_URL);
        const restartedApp = await restartTestApp({ ...app, configureServices });
        await renderFromLaunchScreen(restartedApp);

        await pressControl('Open in Work');

        expect(listTabUrls(restartedApp, workId)).toEqual(['https://mail.example/', SHARED_URL]);
    });

    it('is found inside shared text', async () => {
        const { app, personalId } = await renderWithTwoSpaces();

        await shareTexts(app, `Worth a read (${SHARED_URL}).`);
        await pressControl('Open in Personal');

        expect(listTabUrls(app, personalId)).toEqual([SHARED_URL]);
    });

    it('gets a message and no chooser when the text has no link', async () => {
        const { app } = await renderWithTwoSpaces();

        await shareTexts(app, 'See you at noon');

        expect(screen.getByText('What you shared has no web link to open.')).toBeOnTheScreen();
        expect(queryChooser()).toBeNull();
    });

    it('is offered in turn with every other queued link', async () => {
        const { app, personalId, workId } = await renderWithTwoSpaces();
        await shareTexts(app, 'https://a.example/', 'https://b.example/', 'https://c.example/');

        await pressControl('Open in Personal');
        await pressControl('Skip');
        await pressControl('Work', 'radio');
        await pressControl('Open in Work');

        expect(listTabUrls(app, personalId)).toEqual(['https://a.example/']);
        expect(listTabUrls(app, workId)).toEqual(['https://c.example/']);
    });

    it('leaves Private Browsing for the chosen Space', async () => {
        const { app, personalId } = await renderWithTwoSpaces();
        await runAndSettle(() => openLoadedTab(app, 'https://gift.example/', 'Gift', { isPrivate: true }));

        await shareTexts(app, SHARED_URL);
        await pressControl('Open in Personal');

        expect(selectCurrentPage(app.getState())).toMatchObject({
            url: SHARED_URL,
            spaceId: personalId,
            isPrivate: false,
        });
    });

    it('is offered over another screen, and then shown in the browser', async () => {
        const { app } = await renderWithTwoSpaces();
        await pressControl('Menu');
        await pressControl('Settings');
        await pressControl('Appearance');

        await shareTexts(app, SHARED_URL);
        await pressControl('Open in Personal');

        expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
        expect(screen.queryByText('Default zoom')).toBeNull();
    });

    it('asks before it discards a form beneath the chooser', async () => {
        const { app } = await renderWithTwoSpaces();
        await pressControl(/^Spaces, now in/);
        await pressControl('Add a Space');
        await enterText('Space name', 'Clients');

        await shareTexts(app, SHARED_URL);
        await pressControl('Open in Personal');
        await pressControl('Keep Editing');

        expect(screen.getByLabelText('Space name')).toHaveDisplayValue('Clients');
    });

    it('stays in the chooser when its tab cannot be saved', async () => {
        const { app } = await renderWithTwoSpaces();
        await shareTexts(app, SHARED_URL);
        captureWarnings();
        app.services.faults.failAfterSteps(0);

        await pressControl('Open in Personal');

        expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
        expect(screen.getByText(SHARED_URL)).toBeOnTheScreen();
    });
});
