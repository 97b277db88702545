import { screen } from '@testing-library/react-native';
import { formatLoginCsv } from '../../src/utils/logins/loginCsv';
import { ADA, BOB, buildCredentials, readCredentials } from '../fixtures/logins';
import { captureWarnings } from '../support/expectedWarnings';
import { ADA_ROW, openPasswords, pressControls, renderLoginPage, renderPasswords } from '../support/passwordScreens';
import { enterText, pressControl, runAndSettle } from '../support/renderApp';

const sendToBackground = app => runAndSettle(() => app.services.appLifecycle.changeState('background'));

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

    it('selects no hidden row after Select All and a search', async () => {
        const { app, spaceId } = await renderPasswords([ADA, BOB]);
        await pressControls('More actions', 'Select Logins', 'Select All');

        await enterText('Search sites and usernames', 'bob');
        await pressControls('Select All', 'Delete', 'Delete');

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('restores the previous password once on a double tap', async () => {
        const { app, spaceId } = await renderPasswords([ADA]);
        await pressControls(ADA_ROW, 'Edit');
        await enterText('New password', 'second');
        await pressControl('Save');

        await pressControls('Restore Previous Password', 'Restore Previous Password');

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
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

describe('the state of the key', () => {
    it('says how many passwords stayed on another device', async () => {
        const { app, frame } = await renderLoginPage([ADA, BOB]);
        const keyStatus = { canWrite: true, unreadableSecretRefs: [...app.disk.secrets.keys()] };
        jest.spyOn(app.services.secretStoreMaintenance, 'readKeyStatus').mockResolvedValue(keyStatus);

        await openPasswords(frame);

        expect(screen.getByText("2 passwords can't be read")).toBeOnTheScreen();
    });

    it('clears a transient read error on Try Again', async () => {
        const { app, frame } = await renderLoginPage([ADA]);
        const keyStatus = { canWrite: false, unreadableSecretRefs: [] };
        jest.spyOn(app.services.secretStoreMaintenance, 'readKeyStatus').mockResolvedValueOnce(keyStatus);
        await openPasswords(frame);

        await pressControl('Try Again');

        expect(screen.queryByText("Passwords can't be read or saved")).toBeNull();
    });
});

describe('export', () => {
    it('exports from the Space deletion dialog, after a warning', async () => {
        const { app } = await renderLoginPage([ADA]);
        await pressControls(/^Spaces, now in/, 'Settings for Personal', 'Delete Space', 'Export Passwords');
        expect(screen.getByText(/isn't encrypted/)).toBeOnTheScreen();

        await pressControl('Export');

        expect([...app.services.files.savedFiles.values()]).toEqual([formatLoginCsv([ADA])]);
    });
});
