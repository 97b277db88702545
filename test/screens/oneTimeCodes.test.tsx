import { fireEvent, screen } from '@testing-library/react-native';
import { addSpace } from '../fixtures/browsing';
import { ADA, BOB, openLoginPage, startAppWithLogins } from '../fixtures/logins';
import { OTHER_TOTP_URI, readLoginSecrets, TOTP_KEY, TOTP_URI } from '../fixtures/secrets';
import { ADA_ROW, pressControls, renderLoginPage, renderPasswords } from '../support/passwordScreens';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';

const TOTP_LINK = `otpauth://totp/Mail:bob?secret=${TOTP_KEY}&issuer=Mail`;
const LINKED_URI = expect.stringContaining(TOTP_KEY);

function tapTotpLink(app, pageId) {
    return runAndSettle(() =>
        app.engine.emitEvent({ type: 'externalNavigation', pageId, url: TOTP_LINK, hasUserGesture: true }),
    );
}

afterEach(() => {
    jest.restoreAllMocks();
});

describe("a login's screen", () => {
    async function renderLogin(secrets = {}) {
        const fixture = await renderPasswords([{ ...ADA, ...secrets }]);
        jest.spyOn(Date, 'now').mockReturnValue(45_000);
        await pressControl(ADA_ROW);
        return fixture;
    }

    it('shows the code and its time left for a pasted key', async () => {
        await renderLogin();

        await pressControl('Set Up One-Time Code');
        await enterText('One-time code setup key', TOTP_KEY.toLowerCase());
        await pressControl('Save');

        expect(screen.getByText('287 082')).toBeOnTheScreen();
        expect(screen.getByText('15 seconds left')).toBeOnTheScreen();
    });

    it('shows the next code when the period ends', async () => {
        await renderLogin({ totpUri: TOTP_URI });

        jest.spyOn(Date, 'now').mockReturnValue(60_000);

        expect(await screen.findByText('359 152', {}, { timeout: 10_000 })).toBeOnTheScreen();
    });

    it('copies the code without its space', async () => {
        const { app } = await renderLogin({ totpUri: TOTP_URI });
        const copySecret = jest.spyOn(app.services.clipboard, 'copySecret');

        await pressControl('Copy one-time code');

        expect(copySecret).toHaveBeenCalledWith('287082');
    });

    it('refuses a code in place of a setup key', async () => {
        await renderLogin();

        await pressControl('Edit');
        await enterText('One-time code setup key', '287082');
        await pressControl('Save');

        expect(screen.getByText(/whole setup key/)).toBeOnTheScreen();
    });

    it('removes the code, and nothing else, after a confirmation', async () => {
        const { app, spaceId } = await renderLogin({ totpUri: TOTP_URI, note: 'kept' });

        fireEvent.press(screen.getByLabelText('Remove one-time code'));
        await pressControl('Remove');

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([
            { password: ADA.password, note: 'kept', totpUri: '' },
        ]);
    });

    it('edits the stored note', async () => {
        await renderLogin({ note: 'first' });
        await pressControl('Edit');
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('first');

        await enterText('Note', 'second');
        await pressControl('Save');

        expect(screen.getByText('second')).toBeOnTheScreen();
    });
});

describe('a tapped otpauth: link', () => {
    it('gives its secret to the chosen login only', async () => {
        const { app, spaceId, frame } = await renderLoginPage([ADA, BOB]);

        await tapTotpLink(app, frame.pageId);
        await pressControl('bob');

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([{ totpUri: '' }, { totpUri: LINKED_URI }]);
    });

    it('does not list its accounts over another Space', async () => {
        const { app, frame } = await renderLoginPage([ADA]);
        await tapTotpLink(app, frame.pageId);

        await runAndSettle(() => addSpace(app, 'Work'));

        expect(screen.queryByText('Add One-Time Code')).toBeNull();
    });

    it('keeps its secret out of Redux', async () => {
        const { app, frame } = await renderLoginPage([ADA]);

        await tapTotpLink(app, frame.pageId);

        expect(screen.getByText('Add One-Time Code')).toBeOnTheScreen();
        expect(JSON.stringify(app.getState())).not.toContain(TOTP_KEY);
    });

    it('hides the browser behind its menu from the screen reader', async () => {
        const { app, frame } = await renderLoginPage([ADA]);

        await tapTotpLink(app, frame.pageId);

        const hiddenViews = screen.root.findAllByProps({ 'aria-hidden': true });
        expect(hiddenViews.flatMap(view => view.findAllByProps({ testID: 'pageLayer' })).length).toBeGreaterThan(0);
    });

    it('moves the secret that it replaces into the note', async () => {
        const { app, spaceId, frame } = await renderLoginPage([{ ...BOB, totpUri: OTHER_TOTP_URI }]);

        await tapTotpLink(app, frame.pageId);
        await pressControls('bob', 'Replace');

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([
            { totpUri: LINKED_URI, note: expect.stringContaining(OTHER_TOTP_URI) },
        ]);
    });

    it('starts a new login that lacks only the password', async () => {
        const { app, spaceId, frame } = await renderLoginPage();

        await tapTotpLink(app, frame.pageId);
        await pressControl('New Login');
        await enterText('Password', BOB.password);
        await pressControl('Save');

        expect(screen.getByLabelText('bob on mail.example.com')).toBeOnTheScreen();
        expect(await readLoginSecrets(app, spaceId)).toMatchObject([{ totpUri: LINKED_URI }]);
    });

    it('can still go to an authenticator app', async () => {
        const { app, frame } = await renderLoginPage([ADA]);
        const openUrl = jest.spyOn(app.services.externalApps, 'openUrl');

        await tapTotpLink(app, frame.pageId);
        await pressControl('Open in Another App');

        expect(openUrl).toHaveBeenCalledWith(TOTP_LINK);
    });

    it("does not list another Space's logins", async () => {
        const { app } = await startAppWithLogins([BOB]);
        await addSpace(app, 'Work');
        const { pageId } = await openLoginPage(app);
        await renderApp(app);

        await tapTotpLink(app, pageId);

        expect(screen.getByText('mail.example.com in Work')).toBeOnTheScreen();
        expect(screen.queryByText('bob')).toBeNull();
    });

    it('is only offered to another app from a private tab', async () => {
        const { app } = await startAppWithLogins([BOB]);
        const { pageId } = await openLoginPage(app, BOB.origin, true);
        await renderApp(app);

        await tapTotpLink(app, pageId);

        expect(screen.getByText('Open in another app?')).toBeOnTheScreen();
        expect(screen.queryByText('Add One-Time Code')).toBeNull();
    });
});
