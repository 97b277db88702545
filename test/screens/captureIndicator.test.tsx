import { screen, within } from '@testing-library/react-native';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { openSite, startCapture } from '../fixtures/prompts';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const CURRENT_PAGE_LABEL = 'This page is using your camera and microphone';
const OTHER_TAB_LABEL = 'Another tab is using your camera and microphone';

async function renderCapturingSite(isPrivate = false) {
    const app = await startTestApp();
    const site = await openSite(app, { isPrivate });
    await startCapture(app, site, ['camera', 'mic']);
    await renderApp(app);
    return { app, site };
}

describe("the address bar's capture button", () => {
    it('stops the capture', async () => {
        const { site } = await renderCapturingSite();

        await pressControl(CURRENT_PAGE_LABEL);
        await pressControl('Stop Camera and Microphone');

        expect(site.enginePage.commands).toContainEqual(['stopCapture']);
    });

    it('is removed when the capture ends', async () => {
        const { app, site } = await renderCapturingSite();
        const button = screen.getByRole('button', { name: CURRENT_PAGE_LABEL });

        await runAndSettle(() => app.engine.emitEvent({ type: 'pageStateChanged', pageId: site.pageId }));

        expect(button).not.toBeOnTheScreen();
    });

    it('goes to a capturing tab in another Space', async () => {
        const { app, site } = await renderCapturingSite();
        await runAndSettle(() => addSpace(app, 'Work'));

        await pressControl(OTHER_TAB_LABEL);
        await pressControl('Go to Tab');

        expect(selectCurrentPage(app.getState())?.id).toBe(site.pageId);
    });

    it("does not name a private tab's site in a Space", async () => {
        const { app, site } = await renderCapturingSite(true);
        await runAndSettle(() => app.dispatch(spaceShown(site.scope.spaceId)));

        await pressControl(OTHER_TAB_LABEL);

        expect(screen.getByRole('button', { name: 'Go to Tab' })).toHaveAccessibilityValue({
            text: 'In Private Browsing',
        });
    });
});

it("marks only the capturing page's Space in the sidebar", async () => {
    const { app } = await renderCapturingSite();
    await runAndSettle(() => addSpace(app, 'Work'));

    await pressControl('Open sidebar');

    const markedButtons = screen.getAllByRole('button', { name: /^Switch to/, value: { text: /^Using your camera/ } });
    expect(markedButtons).toEqual([screen.getByRole('button', { name: 'Switch to Personal' })]);
});

it.each([
    { isPrivate: false, expectedName: 'Personal' },
    { isPrivate: true, expectedName: 'Private Browsing' },
])('marks only $expectedName in the Space Switcher', async ({ isPrivate, expectedName }) => {
    await renderCapturingSite(isPrivate);

    await pressControl(/^Spaces, now in/);

    expect(screen.getByRole('radio', { value: { text: /^Using your camera/ } })).toHaveAccessibleName(expectedName);
});

it("marks only the capturing tab's row", async () => {
    const { app } = await renderCapturingSite();
    await runAndSettle(() => openLoadedTab(app, 'https://example.org/', 'News'));

    await pressControl('Open sidebar');

    const countMarks = (name: string) =>
        within(screen.getByRole('button', { name })).queryAllByTestId('captureIcon').length;
    expect(['meet.example.com', 'News'].map(countMarks)).toEqual([1, 0]);
});
