import { cleanupAsync, screen } from '@testing-library/react-native';
import { createBackupBytes, PASSPHRASE, readSavedBackup } from '../fixtures/backup/backupFiles';
import { startFilledApp } from '../fixtures/backup/filledApp';
import { readUserData } from '../fixtures/backup/userData';
import { shareAccount, startSyncedDevices, syncInOrder, turnOnSync } from '../fixtures/syncDevices';
import { captureWarnings } from '../support/expectedWarnings';
import { lowerKeyDerivationCost } from '../support/fastKeyDerivation';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { startTestApp, type TestApp } from '../support/testApp';

const MAX_TAP_COUNT = 10;

/** The system's sheets are not rendered here. Each takes a tap for the location, and one for the file or for Save. */
const SYSTEM_SHEET_TAP_COUNT = 2;

let oldPhone: TestApp;
let tapCount: number;

beforeEach(async () => {
    lowerKeyDerivationCost();
    ({ app: oldPhone } = await startFilledApp());
    tapCount = 0;
});

async function tapControl(name: string | RegExp, role?: string) {
    tapCount += 1;
    await pressControl(name, role);
}

async function fillField(label: string, text: string) {
    tapCount += (await screen.findByLabelText(label)).props.autoFocus ? 0 : 1;
    await enterText(label, text);
}

async function openSettings(app: TestApp) {
    await renderApp(app);
    await tapControl('Open sidebar');
    await tapControl('Settings');
}

async function submitBackupForm(passphrase = PASSPHRASE, confirmation = passphrase) {
    await openSettings(oldPhone);
    await tapControl('Back Up');
    await fillField('Passphrase', passphrase);
    await fillField('Repeat passphrase', confirmation);
    await tapControl('Back Up 2 Spaces');
}

async function chooseFileOnNewPhone(bytes: Uint8Array) {
    const newPhone = await startTestApp();
    newPhone.services.files.setPickedFile('Atoll Backup.atollbackup', bytes);
    await renderApp(newPhone);
    await tapControl('Restore from Backup');
    await tapControl('Choose Backup File');
    return newPhone;
}

async function chooseFileInSettings(app: TestApp, bytes: Uint8Array) {
    app.services.files.setPickedFile('Atoll Backup.atollbackup', bytes);
    await openSettings(app);
    await tapControl('Restore');
    await tapControl('Choose Backup File');
}

async function submitPassphrase(passphrase = PASSPHRASE) {
    await fillField('Passphrase', passphrase);
    await tapControl('Continue');
}

it('moves to a new phone with the same data, field for field, in at most 10 taps on each', async () => {
    await submitBackupForm();
    await tapControl('Done');
    const backupTapCount = tapCount;
    await cleanupAsync();
    tapCount = 0;

    const newPhone = await chooseFileOnNewPhone(readSavedBackup(oldPhone));
    await submitPassphrase();
    await tapControl('Restore 2 Spaces');
    await tapControl('Done');

    expect(await readUserData(newPhone)).toEqual(await readUserData(oldPhone));
    expect(backupTapCount + SYSTEM_SHEET_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
    expect(tapCount + SYSTEM_SHEET_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

describe('Back Up', () => {
    it.each([
        ['short', 'short', 'Use at least 8 characters.'],
        [PASSPHRASE, 'another passphrase', "The two passphrases don't match."],
    ])('refuses the passphrase %j repeated as %j', async (passphrase, confirmation, message) => {
        await submitBackupForm(passphrase, confirmation);

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(oldPhone.services.files.savedDiskPaths).toEqual([]);
    });

    it('shows the last backup in Settings', async () => {
        await submitBackupForm();
        await tapControl('Done');

        expect(await screen.findByText(/Last backup: \w+ \d+, \d{4}\sNo passwords changed since/)).toBeOnTheScreen();
    });

    it('keeps the form when the file cannot be written', async () => {
        captureWarnings();
        oldPhone.services.files.appendBytes = () => Promise.reject(new Error('No space left on device'));

        await submitBackupForm();

        expect(await screen.findByText(/Couldn't save the backup/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
    });

    it('stops at Cancel', async () => {
        let resumeWrites: () => void;
        const pause = new Promise<void>(resolve => (resumeWrites = resolve));
        oldPhone.services.files.appendBytes = () => pause;
        await submitBackupForm();

        await tapControl('Cancel');
        await runAndSettle(resumeWrites);

        expect(await screen.findByText('Cancelled.')).toBeOnTheScreen();
        expect(oldPhone.services.files.savedFiles.size).toBe(0);
    });

    it('is offered by Delete Space, for that Space alone', async () => {
        await openSettings(oldPhone);
        await tapControl('Settings for Work');
        await tapControl('Delete Space');

        await tapControl('Back Up First');

        expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Work');
    });
});

describe('Restore', () => {
    it('asks again after a wrong passphrase', async () => {
        await chooseFileOnNewPhone(await createBackupBytes(oldPhone));

        await submitPassphrase('wrong passphrase');

        expect(await screen.findByText(/isn't this backup's passphrase/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue('wrong passphrase');
    });

    it('offers no Space of a file that is cut off', async () => {
        await chooseFileOnNewPhone((await createBackupBytes(oldPhone)).subarray(0, -1));

        await submitPassphrase();

        expect(await screen.findByText(/cut off/)).toBeOnTheScreen();
        expect(screen.queryByRole('checkbox')).toBeNull();
    });

    it('says which Spaces are here already, and chooses none of them', async () => {
        await chooseFileInSettings(oldPhone, await createBackupBytes(oldPhone));

        await submitPassphrase();

        expect(await screen.findAllByText(/Already here.*\s2 tabs, 2 saved pages/)).toHaveLength(2);
        expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
    });

    it('says that a Space which sync brought lacks the logins', async () => {
        const { phone: newPhone } = await startSyncedDevices();
        shareAccount(oldPhone, newPhone);
        await syncInOrder(await turnOnSync(oldPhone), newPhone);
        await chooseFileInSettings(newPhone, await createBackupBytes(oldPhone));

        await submitPassphrase();

        expect(await screen.findAllByText(/Already here, but with 2 fewer saved logins/)).toHaveLength(2);
    });
});
