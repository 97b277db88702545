import { screen } from '@testing-library/react-native';
import { addLogin } from '../../src/store/logins/manageThunks';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { selectSpace } from '../../src/store/spaces/spaceSelectors';
import { selectCurrentTabId } from '../../src/store/tabs/tabSelectors';
import { openLoadedTab } from '../fixtures/browsing';
import { addSavedPages } from '../fixtures/history';
import { captureWarnings } from '../support/expectedWarnings';
import { enterText, pressControl, runAndSettle } from '../support/renderApp';
import {
    listTabUrls,
    queryChooser,
    renderFromLaunchScreen,
    renderWithTwoSpaces,
    shareTexts,
    startWithTwoSpaces,
    waitForNextLink,
} from '../support/spaceScreens';
import { readStoredText, restartTestApp } from '../support/testApp';

const SHARED_URL = 'https://news.example/story';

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
        await waitForNextLink();
        await pressControl('Skip');
        await waitForNextLink();
        await pressControl('Work', 'radio');
        await pressControl('Open in Work');

        expect(listTabUrls(app, personalId)).toEqual(['https://a.example/']);
        expect(listTabUrls(app, workId)).toEqual(['https://c.example/']);
    });

    it('does not open the next link on a double tap', async () => {
        const { app, personalId } = await renderWithTwoSpaces();
        await shareTexts(app, 'https://a.example/', 'https://b.example/');
        jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

        await pressControl('Open in Personal');
        await pressControl('Open in Personal');
        jest.useRealTimers();

        expect(listTabUrls(app, personalId)).toEqual(['https://a.example/']);
    });

    it('shows its tab when it is already open in the chosen Space', async () => {
        const { app } = await renderWithTwoSpaces();
        const { tabId } = await runAndSettle(() => openLoadedTab(app, SHARED_URL));
        await runAndSettle(() => openLoadedTab(app, 'https://mail.example/'));

        await shareTexts(app, SHARED_URL);
        await pressControl('Open in Personal');

        expect(selectCurrentTabId(app.getState())).toBe(tabId);
    });

    it.each([
        { captureKinds: [], expectedLoadCount: 2 },
        { captureKinds: ['camera' as const], expectedLoadCount: 1 },
    ])('has $expectedLoadCount loads in a redirected tab that captures $captureKinds', async testCase => {
        const { app } = await renderWithTwoSpaces();
        const { pageId } = await runAndSettle(() => openLoadedTab(app, SHARED_URL));
        await runAndSettle(() => {
            app.engine.finishLoad(pageId, `${SHARED_URL}?user=0`, 'Call', 'newDocument', { initiator: 'page' });
            app.engine.emitEvent({ type: 'pageStateChanged', pageId, captureKinds: testCase.captureKinds });
        });

        await shareTexts(app, SHARED_URL);
        await pressControl('Open in Personal');

        expect(app.engine.getPage(pageId).requestedUrls).toHaveLength(testCase.expectedLoadCount);
    });

    it('is offered again after a kill', async () => {
        const { app } = await startWithTwoSpaces();
        app.services.incomingLinks.shareText(SHARED_URL);

        await renderFromLaunchScreen(await restartTestApp(app));

        expect(screen.getByText(SHARED_URL)).toBeOnTheScreen();
    });

    it('opens in Private Browsing and leaves no text on disk', async () => {
        const { app } = await renderWithTwoSpaces();
        await shareTexts(app, SHARED_URL);
        expect(readStoredText(app)).toContain('news.example');

        await pressControl('Private Browsing', 'radio');
        await pressControl('Open in Private Browsing');

        expect(selectCurrentPage(app.getState())).toMatchObject({ url: SHARED_URL, isPrivate: true });
        expect(readStoredText(app)).not.toContain('news.example');
    });

    it('is offered with what each Space has for its site', async () => {
        const { app, workId } = await renderWithTwoSpaces();
        await runAndSettle(async () => {
            await addSavedPages(app, [{ url: 'https://news.example/saved', title: 'Saved' }]);
            await openLoadedTab(app, 'https://news.example/', 'News', { spaceId: workId });
            await app.dispatch(addLogin(workId, { origin: 'https://news.example', username: 'ada', password: 'x' }));
        });

        await shareTexts(app, SHARED_URL);

        expect(screen.getByRole('radio', { name: 'Personal' })).toHaveAccessibilityValue({ text: 'Saved page' });
        expect(screen.getByRole('radio', { name: 'Work' })).toHaveAccessibilityValue({ text: 'ada · Open tab' });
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
