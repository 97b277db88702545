import { screen } from '@testing-library/react-native';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { formatLoginCsv } from '../../src/utils/logins/loginCsv';
import { addSpace } from '../fixtures/browsing';
import { ADA, BOB, buildCredentials, readCredentials, startOnLoginPage } from '../fixtures/logins';
import { captureWarnings } from '../support/expectedWarnings';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';

const ADA_ROW = 'ada on mail.example.com';
const ADA_SIGN_IN = { username: ADA.username, currentPassword: ADA.password };

async function renderLoginPage(savedLogins = []) {
    const fixture = await startOnLoginPage(savedLogins);
    const workSpaceId = await addSpace(fixture.app, 'Work');
    fixture.app.dispatch(spaceShown(fixture.spaceId));
    await renderApp(fixture.app);
    return { ...fixture, workSpaceId };
}

async function openPasswords(frame) {
    await runAndSettle(frame.focusField);
    await pressControl('Passwords in Personal');
}

async function renderPasswords(savedLogins = []) {
    const fixture = await renderLoginPage(savedLogins);
    await openPasswords(fixture.frame);
    return fixture;
}

async function pressControls(...names) {
    for (const name of names) {
        await pressControl(name);
    }
}

const sendToBackground = app => runAndSettle(() => app.services.appLifecycle.changeState('background'));

describe('the login bars', () => {
    it('names the Space in an offer to save', async () => {
        const { frame } = await renderLoginPage();

        await runAndSettle(() => frame.submitForm(ADA_SIGN_IN));

        expect(screen.getByText('Save password in Personal?')).toBeOnTheScreen();
    });

    it('saves a login on a tap', async () => {
        const { app, spaceId, frame } = await renderLoginPage();
        await runAndSettle(() => frame.submitForm(ADA_SIGN_IN));

        await pressControl('Save');

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('shows the host of a login from another host', async () => {
        const { frame } = await renderLoginPage([{ ...ADA, origin: 'https://www.example.com' }]);

        await runAndSettle(frame.focusField);

        expect(screen.getByText('www.example.com')).toBeOnTheScreen();
    });

    it('fills a login from another host on a tap', async () => {
        const { frame } = await renderLoginPage([{ ...ADA, origin: 'https://www.example.com' }]);
        await runAndSettle(frame.focusField);

        await pressControl(/^Fill ada/);

        expect(frame.listReplies()).toMatchObject([{ password: ADA.password }]);
    });

    it('lets "Never for this site" be undone from the Passwords screen', async () => {
        const { frame } = await renderLoginPage();
        await runAndSettle(() => frame.submitForm(ADA_SIGN_IN));
        await pressControl('Never for this site');

        await openPasswords(frame);
        await pressControls('More actions', 'Never-Saved Sites', 'Remove mail.example.com');

        expect(await runAndSettle(() => frame.submitForm(ADA_SIGN_IN))).toBeDefined();
    });
});

describe('the lock of the Passwords screen', () => {
    it.each([
        ['cancelled', 'Passwords are locked'],
        ['failed', /couldn't confirm/],
        ['passcodeNotSet', /in Settings ›/],
    ])('stays closed when authentication ends with %s', async (result, expectedText) => {
        const { app, frame } = await renderLoginPage([ADA]);
        jest.spyOn(app.services.deviceAuthenticator, 'authenticateUser').mockResolvedValue(result);

        await openPasswords(frame);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.queryByLabelText(ADA_ROW)).toBeNull();
    });

    it('asks again after the screen was left', async () => {
        const { app, frame } = await renderPasswords([ADA]);
        await pressControl('Back');
        jest.spyOn(app.services.deviceAuthenticator, 'authenticateUser').mockResolvedValue('cancelled');

        await openPasswords(frame);

        expect(screen.getByText('Passwords are locked')).toBeOnTheScreen();
    });

    it('covers the app in the app switcher while the screen is open', async () => {
        const { app, frame } = await renderLoginPage();
        const setProtected = jest.spyOn(app.services.screenPrivacy, 'setProtected');

        await openPasswords(frame);
        await pressControl('Back');

        expect(setProtected.mock.calls).toEqual([[true], [false]]);
    });

    it('masks a revealed password again after backgrounding', async () => {
        const { app } = await renderPasswords([ADA]);
        await pressControls(ADA_ROW, 'Show password');
        expect(screen.getByText(ADA.password)).toBeOnTheScreen();

        await sendToBackground(app);
        await pressControl('Unlock');

        expect(screen.queryByText(ADA.password)).toBeNull();
    });

    it("keeps a new login's typed text across backgrounding", async () => {
        const { app, spaceId } = await renderPasswords();
        await pressControl('Add login');
        await enterText('Website', 'mail.example.com');
        await enterText('Username', ADA.username);
        await enterText('Password', ADA.password);

        await sendToBackground(app);
        await pressControls('Unlock', 'Save');

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
        expect(screen.getByLabelText(ADA_ROW)).toBeOnTheScreen();
    });
});

describe('managing logins', () => {
    it('shows an error beside each invalid field', async () => {
        await renderPasswords();

        await pressControls('Add login', 'Save');

        expect(screen.getByText(/Enter a web address/)).toBeOnTheScreen();
        expect(screen.getByText('Enter a password.')).toBeOnTheScreen();
    });

    it('copies a password as a secret', async () => {
        const { app } = await renderPasswords([ADA]);
        const copySecret = jest.spyOn(app.services.clipboard, 'copySecret');

        await pressControls(ADA_ROW, 'Copy password');

        expect(copySecret).toHaveBeenCalledWith(ADA.password);
    });

    it('offers re-entry of an unreadable password', async () => {
        const { app } = await renderPasswords([ADA]);
        app.disk.secrets.clear();

        await pressControls(ADA_ROW, 'Show password', "The password can't be read");
        await enterText('New password', 'entered-again');
        await pressControls('Save', 'Show password');

        expect(screen.getByText('entered-again')).toBeOnTheScreen();
    });

    it('moves the selected search results to another Space', async () => {
        const { app, workSpaceId } = await renderPasswords([ADA, BOB]);

        await enterText('Search sites and usernames', 'bob');
        await pressControls('More actions', 'Select Logins', 'Select All', 'Move to Space', 'Work');

        expect(await readCredentials(app, workSpaceId)).toEqual([BOB]);
    });

    it('deletes a selection that extends past the loaded page', async () => {
        const { app } = await renderPasswords(buildCredentials(60));

        await pressControls('More actions', 'Select Logins', 'Select All', 'Delete', 'Delete');

        expect(screen.getByText('No passwords in this Space')).toBeOnTheScreen();
        expect(app.disk.secrets.size).toBe(0);
    });

    it('shows a failed read as an error that can be retried', async () => {
        const { app, frame } = await renderLoginPage([ADA]);
        captureWarnings();
        app.services.faults.failAfterSteps(0);
        await openPasswords(frame);

        app.services.faults.failAfterSteps(Infinity);
        await pressControl('Try Again');

        expect(screen.getByLabelText(ADA_ROW)).toBeOnTheScreen();
    });
});

describe('import and export', () => {
    async function renderImportPreview(savedLogins, text) {
        const fixture = await renderPasswords(savedLogins);
        fixture.app.services.files.setPickedFile('passwords.csv', text);
        await pressControls('More actions', 'Import Passwords', 'Choose CSV File');
        return fixture;
    }

    it('does not replace a different password unless its row is chosen', async () => {
        const { app, spaceId } = await renderImportPreview([ADA], formatLoginCsv([{ ...ADA, password: 'other' }, BOB]));

        await pressControl('Import 1 Login into Personal');

        expect(screen.getByText('1 login added')).toBeOnTheScreen();
        expect(await readCredentials(app, spaceId)).toEqual([ADA, BOB]);
    });

    it('imports only the rows chosen through a search', async () => {
        const { app, spaceId } = await renderImportPreview([], formatLoginCsv([ADA, BOB]));

        await pressControl('Select None');
        await enterText('Search this file', 'bob');
        await pressControls('Select All', 'Import 1 Login into Personal');

        expect(await readCredentials(app, spaceId)).toEqual([BOB]);
    });

    it('shows the skipped rows and the counts of what is not imported', async () => {
        await renderImportPreview([], 'name,url,username,password,note,totp\nDoor code,,,,1234,SECRET');

        expect(screen.getByText('Row 2: Door code')).toBeOnTheScreen();
        expect(screen.getByText(/1 note and 1 one-time-code secret/)).toBeOnTheScreen();
    });

    it('exports from the Space deletion dialog, after a warning', async () => {
        const { app } = await renderLoginPage([ADA]);
        await pressControls(/^Spaces, now in/, 'Settings for Personal', 'Delete Space', 'Export Passwords');
        expect(screen.getByText(/isn't encrypted/)).toBeOnTheScreen();

        await pressControl('Export');

        expect([...app.services.files.savedFiles.values()]).toEqual([formatLoginCsv([ADA])]);
    });
});
