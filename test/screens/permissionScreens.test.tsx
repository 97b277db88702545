import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { selectScopeChoices } from '../../src/store/permissions/permissionSelectors';
import type { PermissionRequest } from '../../src/types/pageRequests';
import {
    ACCEPTED,
    ALERT_REQUEST,
    answerVisiblePermission,
    DENIED,
    DOWNLOAD_REQUEST,
    HTTP_AUTH_REQUEST,
    openSite,
    OTHER_ORIGIN,
    SITE_ORIGIN,
    type TestSite,
} from '../fixtures/prompts';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { startTestApp, type TestApp } from '../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
    await renderApp(app);
});

/** Waits for the tap guard to end. */
function waitUntilEnabled(name: string) {
    return waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
}

async function pressPromptButton(name: string) {
    await waitUntilEnabled(name);
    await pressControl(name);
}

function getSiteChoices() {
    return selectScopeChoices(app.getState(), site.scope).get(SITE_ORIGIN);
}

describe('the permission prompt', () => {
    it('names the site and the Space, with Remember off', async () => {
        await runAndSettle(() => site.requestPermission(['camera', 'mic']));

        expect(screen.getByText('meet.example.com wants to use your camera and microphone')).toBeOnTheScreen();
        expect(screen.getByText('In Personal')).toBeOnTheScreen();
        expect(screen.getByRole('checkbox', { name: 'Remember for this site' })).not.toBeChecked();
    });

    it('ignores a tap within TAP_GUARD_DURATION_MS of appearing', async () => {
        const request: PermissionRequest = { kind: 'permission', origin: SITE_ORIGIN, permissionKinds: ['camera'] };
        act(() => app.engine.emitEvent({ type: 'requestOpened', pageId: site.pageId, requestId: 'early', request }));

        await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Allow' })));

        expect(site.enginePage.answers).toEqual({});
    });

    it('stores the answer when Remember is on', async () => {
        const request = await runAndSettle(() => site.requestPermission(['location']));
        await waitUntilEnabled('Allow');

        await pressControl('Remember for this site', 'checkbox');
        await pressControl('Allow');

        expect(request.getAnswers()).toEqual(ACCEPTED);
        expect(getSiteChoices()).toEqual({ location: 'allow' });
    });

    it("links to the system's settings when the system refuses", async () => {
        jest.spyOn(app.services.systemPermissions, 'requestPermission').mockResolvedValue(false);
        const openSystemSettings = jest.spyOn(app.services.systemPermissions, 'openSystemSettings');
        await runAndSettle(() => site.requestPermission(['camera']));

        await pressPromptButton('Allow');
        await pressControl('Open Settings');

        expect(openSystemSettings).toHaveBeenCalledTimes(1);
    });
});

describe('other prompts', () => {
    it('returns the text typed into a prompt dialog', async () => {
        const request = await runAndSettle(() => site.openRequest({ ...ALERT_REQUEST, dialogKind: 'prompt' }));
        await waitUntilEnabled('OK');

        await enterText('Your answer', 'Q3 plan');
        await pressControl('OK');

        expect(request.getAnswers()).toEqual([{ isAccepted: true, text: 'Q3 plan' }]);
    });

    it.each([
        { request: ALERT_REQUEST, expectedTitle: 'widgets.example.org says' },
        { request: HTTP_AUTH_REQUEST, expectedTitle: 'widgets.example.org asks you to sign in' },
    ])("names the origin of a $request.kind request, not the top page's", async ({ request, expectedTitle }) => {
        await runAndSettle(() => site.openRequest({ ...request, origin: OTHER_ORIGIN }));

        expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    });

    it('offers to suppress repeated dialogs', async () => {
        await runAndSettle(() => site.openRequest(ALERT_REQUEST));
        await pressPromptButton('OK');
        await runAndSettle(() => site.openRequest(ALERT_REQUEST));

        await pressPromptButton('Block more dialogs');
        const request = await runAndSettle(() => site.openRequest(ALERT_REQUEST));

        expect(request.getAnswers()).toEqual(DENIED);
    });

    it('sends HTTP credentials to the engine without passing them through Redux', async () => {
        const stateSnapshots: string[] = [];
        app.store.subscribe(() => stateSnapshots.push(JSON.stringify(app.getState())));
        const request = await runAndSettle(() => site.openRequest(HTTP_AUTH_REQUEST));
        await waitUntilEnabled('Sign In');

        await enterText('Username', 'alice');
        await enterText('Password', 'staging-secret');
        await pressControl('Sign In');

        expect(request.getAnswers()).toEqual([{ isAccepted: true, username: 'alice', password: 'staging-secret' }]);
        expect(stateSnapshots.join()).not.toContain('staging-secret');
    });

    it('shows that an accepted download is running', async () => {
        const request = await runAndSettle(() => site.openRequest(DOWNLOAD_REQUEST));
        expect(screen.getByText('2.5 MB')).toBeOnTheScreen();

        await pressPromptButton('Download');

        expect(request.getAnswers()).toEqual(ACCEPTED);
        expect(screen.getByText('Downloading 1 file')).toBeOnTheScreen();
    });

    it('opens a blocked pop-up from its bar', async () => {
        const popupPageId = await runAndSettle(() => app.engine.requestPopup(site.pageId, OTHER_ORIGIN, false));
        expect(screen.getByText('Pop-up blocked')).toBeOnTheScreen();

        await pressPromptButton('Allow');

        expect(selectCurrentPage(app.getState())?.id).toBe(popupPageId);
    });
});

it('sends a page its blocking policy before its view mounts', async () => {
    const mountCounts: number[] = [];
    jest.spyOn(app.engine, 'setBlockingPolicy').mockImplementation(pageId => {
        mountCounts.push(app.engine.getPage(pageId).mountCount);
    });

    const { enginePage } = await runAndSettle(() => openSite(app, {}, OTHER_ORIGIN));

    expect([...mountCounts, enginePage.mountCount]).toEqual([0, 1]);
});

describe("a Space's list of sites", () => {
    beforeEach(async () => {
        await runAndSettle(() => site.storeChoices({ camera: 'allow' }));
        await runAndSettle(() => site.storeChoices({ popups: 'deny' }, OTHER_ORIGIN));
        await pressControl(/^Spaces, now in/);
        await pressControl('Settings for Personal');
        await pressControl('Site Settings');
    });

    it('filters by the search query', async () => {
        await enterText('Search sites', 'WIDG');

        expect(screen.getByRole('button', { name: 'Reset widgets.example.org' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Reset meet.example.com' })).toBeNull();
    });

    it('resets a site, with Undo', async () => {
        await pressControl('Reset meet.example.com');
        expect(getSiteChoices()).toBeUndefined();

        await pressControl('Undo');

        expect(getSiteChoices()).toEqual({ camera: 'allow' });
    });

    it("changes a setting in a site's Site Settings", async () => {
        await pressControl('meet.example.com');

        await pressControl('Content blocking');
        await pressControl('Allow ads and trackers', 'radio');

        expect(getSiteChoices()).toEqual({ camera: 'allow', blocking: 'allow' });
    });
});

it('opens both of two blocked pop-ups, and shows the first', async () => {
    const popupPageIds = await runAndSettle(() =>
        ['/invoice', '/receipt'].map(path => app.engine.requestPopup(site.pageId, SITE_ORIGIN + path, false)),
    );
    await screen.findByText('2 pop-ups blocked');

    await pressPromptButton('Allow');

    expect(Object.keys(app.getState().pages.pagesById)).toEqual([site.pageId, ...popupPageIds]);
    expect(selectCurrentPage(app.getState())?.id).toBe(popupPageIds[0]);
});

it('says that protected media identifies the device', async () => {
    await runAndSettle(() => site.requestPermission(['protectedMedia']));

    expect(screen.getByText('meet.example.com wants to play protected content')).toBeOnTheScreen();
    expect(screen.getByText(/identify your device/)).toBeOnTheScreen();
});

describe('Site Settings after an answer that was not remembered', () => {
    async function answerOnceAndOpenSettings(value: 'allow' | 'deny') {
        await runAndSettle(() => site.requestPermission(['camera']));
        await runAndSettle(() => answerVisiblePermission(app, value));
        await pressControl('Menu');
        await pressControl('Site Settings');
    }

    it.each([
        { value: 'allow', expectedText: 'Allowed for now' },
        { value: 'deny', expectedText: 'Denied for now' },
    ] as const)('shows $expectedText', async ({ value, expectedText }) => {
        await answerOnceAndOpenSettings(value);

        expect(screen.getByRole('button', { name: 'Camera' })).toHaveAccessibilityValue({ text: expectedText });
        expect(screen.getByRole('button', { name: 'Microphone' })).toHaveAccessibilityValue({ text: 'Ask' });
    });

    it('lets a denied site ask again after Ask is chosen', async () => {
        await answerOnceAndOpenSettings('deny');

        await pressControl('Camera');
        await pressControl('Ask', 'radio');

        const request = await runAndSettle(() => site.requestPermission(['camera']));
        expect(request.getAnswers()).toEqual([]);
    });

    it('lets a denied site ask again after a reset', async () => {
        await answerOnceAndOpenSettings('deny');

        await pressControl('Reset Permissions');

        const request = await runAndSettle(() => site.requestPermission(['camera']));
        expect(request.getAnswers()).toEqual([]);
    });
});

it('keeps a Deny that was chosen between a reset and its Undo', async () => {
    await runAndSettle(() => site.storeChoices({ camera: 'allow', mic: 'allow' }));
    await pressControl('Menu');
    await pressControl('Site Settings');
    await pressControl('Reset Permissions');
    await pressControl('Camera');
    await pressControl('Deny', 'radio');

    await pressControl('Undo');

    expect(getSiteChoices()).toEqual({ camera: 'deny', mic: 'allow' });
});
