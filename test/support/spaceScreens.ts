import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { selectCurrentSpaceId } from '../../src/store/spaces/spaceSelectors';
import { selectSpaceTabs } from '../../src/store/tabs/tabSelectors';
import { launchStatusChanged } from '../../src/store/ui/launchSlice';
import { addSpace } from '../fixtures/browsing';
import { renderApp, runAndSettle } from './renderApp';
import { startTestApp, type TestApp } from './testApp';

/** Starts an app with the Spaces Personal, which is on screen, and Work. */
export async function startWithTwoSpaces() {
    const app = await startTestApp();
    const personalId = selectCurrentSpaceId(app.getState());
    const workId = await addSpace(app, 'Work');
    app.dispatch(spaceShown(personalId));
    return { app, personalId, workId };
}

export async function renderWithTwoSpaces() {
    const fixture = await startWithTwoSpaces();
    await renderApp(fixture.app);
    return fixture;
}

/** Mounts the navigator after its container, as a real launch does. */
export async function renderFromLaunchScreen(app: TestApp) {
    app.dispatch(launchStatusChanged('loading'));
    await renderApp(app);
    await runAndSettle(() => app.dispatch(launchStatusChanged('ready')));
}

export function shareTexts(app: TestApp, ...texts: string[]) {
    return runAndSettle(() => texts.forEach(text => app.services.incomingLinks.shareText(text)));
}

export function listTabUrls(app: TestApp, spaceId: string) {
    return selectSpaceTabs(app.getState(), spaceId).map(tab => tab.url);
}

export function queryChooser() {
    return screen.queryByRole('heading', { name: 'Open in which Space?' });
}

/** Waits out the tap guard that follows the chooser's previous link. */
export function waitForNextLink() {
    return waitFor(() => expect(screen.getByRole('button', { name: /^Open in / })).toBeEnabled(), { timeout: 5000 });
}

/** Resolves the number of presses that `performSteps` fires. */
export async function countTaps(performSteps: () => Promise<unknown>) {
    const pressSpy = jest.spyOn(fireEvent, 'press');
    try {
        await performSteps();
        return pressSpy.mock.calls.length;
    } finally {
        pressSpy.mockRestore();
    }
}
