import { screen } from '@testing-library/react-native';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { selectVisibleTabIds } from '../../src/store/tabs/tabSelectors';
import type { NavigationType } from '../../src/types/engineEvents';
import { browseInTab, findTab, getUrl, readOutline, startAppWithOutline, type Outline } from '../fixtures/sidebar';
import { chooseFromMenu, queryButton } from '../support/pageMenu';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';

const FOLDERS = [{ Food: ['Recipe'] }];

/** Renders the app with the tab "Recipe" on the page named `title`. */
async function renderRecipeTab(title: string, outline: Outline = { folders: FOLDERS }) {
    const { app } = await startAppWithOutline(outline);
    const pageId = await browseInTab(app, 'Recipe', getUrl(title), title);
    await renderApp(app);
    return { app, pageId };
}

describe('the page menu of a saved page that has navigated away', () => {
    it('saves the page on screen beside the saved page', async () => {
        const { app } = await renderRecipeTab('News');

        await chooseFromMenu('Save to Folder');
        await pressControl('Food', 'radio');
        await pressControl('Save');

        expect(readOutline(app)).toEqual({ folders: [{ Food: ['Recipe', 'News'] }] });
    });

    it('pins the page on screen', async () => {
        const { app } = await renderRecipeTab('News');

        await chooseFromMenu('Pin');

        expect(readOutline(app)).toEqual({ pinned: ['News'], folders: FOLDERS });
        expect(findTab(app, 'News').savedUrl).toBe(getUrl('News'));
    });

    it('gives the live page to the new pin', async () => {
        const { app, pageId } = await renderRecipeTab('News');

        await chooseFromMenu('Pin');

        expect(selectCurrentPage(app.getState())).toMatchObject({ id: pageId, tabId: findTab(app, 'News').id });
        expect([...app.engine.pages.values()]).toMatchObject([{ mountCount: 1 }]);
    });

    it('returns the saved page to its savedUrl after Pin', async () => {
        const { app } = await renderRecipeTab('News');

        await chooseFromMenu('Pin');

        expect(findTab(app, 'Recipe').url).toBe(getUrl('Recipe'));
    });

    it("gives the new pin the saved page's column in Split View", async () => {
        const { app } = await renderRecipeTab('News', {
            folders: FOLDERS,
            today: ['Shop'],
            grouped: ['Recipe', 'Shop'],
        });

        await chooseFromMenu('Pin');

        expect(selectVisibleTabIds(app.getState())).toEqual([findTab(app, 'News').id, 'Shop']);
    });

    it('keeps the page as a Today tab when Pin is undone', async () => {
        const { app } = await renderRecipeTab('News');

        await chooseFromMenu('Pin');
        await pressControl('Undo');

        expect(readOutline(app)).toEqual({ folders: FOLDERS, today: ['News'] });
    });

    it('offers no Unpin', async () => {
        await renderRecipeTab('News', { pinned: ['Recipe'] });

        await pressControl('Menu');

        expect(queryButton('Unpin')).toBeNull();
    });

    it('says where the page on screen is already saved', async () => {
        await renderRecipeTab('News', { folders: [...FOLDERS, { Reading: ['News'] }] });

        await chooseFromMenu('Save to Folder');

        expect(screen.getByText('In Reading')).toBeOnTheScreen();
    });

    it('confirms Save current page instead', async () => {
        await renderRecipeTab('News');

        await chooseFromMenu('Save current page instead');

        expect(screen.getByText('Saved in place of “Recipe”')).toBeOnTheScreen();
    });

    it('reverts Save current page instead on Undo', async () => {
        const { app } = await renderRecipeTab('News');

        await chooseFromMenu('Save current page instead');
        await pressControl('Undo');

        expect(findTab(app, 'Recipe').savedUrl).toBe(getUrl('Recipe'));
    });
});

describe('the page menu in Split View', () => {
    it('pins only the focused page', async () => {
        const { app } = await renderRecipeTab('Recipe', { today: ['Recipe', 'Shop'], grouped: ['Recipe', 'Shop'] });

        await chooseFromMenu('Pin');

        expect(readOutline(app)).toEqual({ pinned: ['Recipe'], today: ['Shop'] });
    });
});

describe('the page menu after a failed load', () => {
    async function renderFailedLoad(outline: Outline) {
        const { app, pageId } = await renderRecipeTab('Recipe', outline);
        await runAndSettle(() =>
            app.engine.emitEvent({ type: 'loadFailed', pageId, url: getUrl('Down'), reason: 'offline' }),
        );
        return { app, pageId, getTab: () => app.getState().records.tabs.get('Recipe')! };
    }

    it('pins the URL that failed', async () => {
        const { getTab } = await renderFailedLoad({ today: ['Recipe'] });

        await chooseFromMenu('Pin');

        expect(getTab()).toMatchObject({ savedUrl: getUrl('Down'), title: '' });
    });

    it.each([
        ['Down', 'Down'],
        ['Other', ''],
    ])('makes a pin whose title, once %s loads, is %j', async (title, expectedTitle) => {
        const { app, pageId, getTab } = await renderFailedLoad({ today: ['Recipe'] });
        await chooseFromMenu('Pin');

        await runAndSettle(() => app.engine.finishLoad(pageId, getUrl(title), title));
        // Flushes the throttled write.
        await runAndSettle(() => app.services.appLifecycle.changeState('background'));

        expect(getTab().title).toBe(expectedTitle);
    });

    it('loads the savedUrl of a pin on Back to saved page', async () => {
        const { app, pageId } = await renderFailedLoad({ pinned: ['Recipe'] });

        await chooseFromMenu('Back to saved page');

        expect(app.engine.getPage(pageId).requestedUrls).toEqual([getUrl('Recipe'), getUrl('Recipe')]);
    });
});

describe('a savedUrl that redirects', () => {
    const TARGET_URL = 'https://www.recipe.example/en';

    async function renderRedirectedPin() {
        const { app, pageId } = await renderRecipeTab('Recipe', { pinned: ['Recipe'] });
        const commitUrl = (url: string, commitFields = {}, navigationType: NavigationType = 'newDocument') =>
            runAndSettle(() => app.engine.finishLoad(pageId, url, 'Recipe', navigationType, commitFields));
        await commitUrl(TARGET_URL, { requestedUrl: getUrl('Recipe') });
        const queryBackToSavedPage = async () => {
            await runAndSettle(() => app.services.appLifecycle.changeState('background'));
            await pressControl('Menu');
            return queryButton('Back to saved page');
        };
        return { commitUrl, queryBackToSavedPage };
    }

    it('has not been left at its target', async () => {
        const { queryBackToSavedPage } = await renderRedirectedPin();

        expect(await queryBackToSavedPage()).toBeNull();
    });

    it("has not been left after a script's redirect", async () => {
        const { commitUrl, queryBackToSavedPage } = await renderRedirectedPin();

        await commitUrl(`${TARGET_URL}/home`, { initiator: 'page' });

        expect(await queryBackToSavedPage()).toBeNull();
    });

    it('has not been left after going back to its target', async () => {
        const { commitUrl, queryBackToSavedPage } = await renderRedirectedPin();

        await commitUrl(getUrl('News'), { initiator: 'user' });
        await commitUrl(TARGET_URL);

        expect(await queryBackToSavedPage()).toBeNull();
    });

    it('has not been left after the sign-in that it redirected to', async () => {
        const { commitUrl, queryBackToSavedPage } = await renderRedirectedPin();

        await commitUrl('https://recipe.example/login', { requestedUrl: getUrl('Recipe') });
        await commitUrl(TARGET_URL, { initiator: 'user', isFormSubmission: true });

        expect(await queryBackToSavedPage()).toBeNull();
    });

    it('has been left after pushState', async () => {
        const { commitUrl, queryBackToSavedPage } = await renderRedirectedPin();

        await commitUrl(`${TARGET_URL}/soup`, { initiator: 'page' }, 'sameDocument');

        expect(await queryBackToSavedPage()).toBeOnTheScreen();
    });

    it('has been left after a tapped link', async () => {
        const { commitUrl, queryBackToSavedPage } = await renderRedirectedPin();

        await commitUrl(`${TARGET_URL}/soup`, { initiator: 'user' });

        expect(await queryBackToSavedPage()).toBeOnTheScreen();
    });

    it('has been left when a script navigates a minute later', async () => {
        const { commitUrl, queryBackToSavedPage } = await renderRedirectedPin();
        const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

        await commitUrl(`${TARGET_URL}/next-video`, { initiator: 'page' });
        clock.mockRestore();

        expect(await queryBackToSavedPage()).toBeOnTheScreen();
    });
});
