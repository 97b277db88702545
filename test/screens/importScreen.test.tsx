import { screen } from '@testing-library/react-native';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { selectIsUnlocked } from '../../src/store/logins/loginSelectors';
import { selectSpaces } from '../../src/store/spaces/spaceSelectors';
import { readSavedNodes } from '../fixtures/bookmarks';
import { addSpace } from '../fixtures/browsing';
import { createZip, SAFARI_FILES } from '../fixtures/exportFiles';
import { listHistoryUrls } from '../fixtures/history';
import { ADA, BOB, pauseKeystoreWrites, readCredentials } from '../fixtures/logins';
import { captureWarnings } from '../support/expectedWarnings';
import { installFakeClock } from '../support/fakeClock';
import { ADA_ROW, pressControls } from '../support/passwordScreens';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { moveToBackground, startTestApp } from '../support/testApp';

installFakeClock();

async function openImport(content: string | Uint8Array = createZip(SAFARI_FILES)) {
    const app = await startTestApp();
    app.services.files.setPickedFile('Safari Export.zip', content);
    await renderApp(app);
    await pressControls(/^Spaces, now in/, 'Settings for Personal', 'Import from Another Browser');
    return app;
}

async function openPreview(content?: string | Uint8Array) {
    const app = await openImport(content);
    await pressControl('Choose File');
    return app;
}

describe('the preview', () => {
    it('shows the counts of each part, and what is not imported', async () => {
        await openPreview();

        for (const text of [
            '2 bookmarks and 1 folder',
            '2 logins',
            'Work (new Space)',
            'Payment cards',
            'Extensions.json',
        ]) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
    });

    it('imports into the Space that the user chooses', async () => {
        const app = await openPreview();
        const clientId = await runAndSettle(() => addSpace(app, 'Client'));

        await pressControl('Import into');
        await pressControl('Client', 'radio');
        await pressControl('Import');

        expect(await readCredentials(app, clientId)).toEqual([ADA, BOB]);
        expect(await readCredentials(app, FIRST_SPACE_ID)).toEqual([]);
    });

    it('imports a profile into a new Space that the user names', async () => {
        const app = await openPreview();

        await pressControl('Import profile “Work” into');
        await pressControl('New Space…', 'radio');
        await enterText('Name', 'Office');
        await pressControls('Use This Name', 'Import');

        const [, { id, name }] = selectSpaces(app.getState());
        expect([name, await listHistoryUrls(app, id)]).toEqual(['Office', ['https://tracker.example/']]);
    });

    it('leaves out an unticked part, and creates no Space for it', async () => {
        const app = await openPreview();

        await pressControl('Bookmarks', 'checkbox');
        await pressControl('History - Work', 'checkbox');
        await pressControl('Import');

        expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual([]);
        expect(selectSpaces(app.getState())).toHaveLength(1);
        expect(screen.getByText('2 logins imported into Personal')).toBeOnTheScreen();
    });

    it('keeps the choice of logins after Back', async () => {
        const app = await openPreview();

        await pressControl('Review Passwords');
        await pressControl(ADA_ROW, 'checkbox');
        await pressControls('Back', 'Import');

        expect(await readCredentials(app, FIRST_SPACE_ID)).toEqual([BOB]);
    });

    it('asks for the columns of a CSV file without a header', async () => {
        const app = await openPreview(`${ADA.origin},${ADA.password}`);

        await pressControls('Passwords', 'Column 2');
        await pressControl('Password', 'radio');
        await pressControls('Continue', 'Done', 'Import');

        expect(await readCredentials(app, FIRST_SPACE_ID)).toEqual([{ ...ADA, username: '' }]);
    });
});

describe('the passwords of an export', () => {
    it('can be unlocked after a failed authentication', async () => {
        const app = await openImport();
        jest.spyOn(app.services.deviceAuthenticator, 'authenticateUser').mockResolvedValueOnce('failed');
        await pressControl('Choose File');
        expect(screen.getByText('Unlock to import them')).toBeOnTheScreen();

        await pressControl('Passwords');

        expect(screen.getByText('2 logins')).toBeOnTheScreen();
    });

    it('are hidden when the app leaves the foreground', async () => {
        const app = await openPreview();
        await pressControl('Review Passwords');

        await runAndSettle(() => moveToBackground(app));

        expect(screen.getByText('Passwords are locked')).toBeOnTheScreen();
    });

    it('leave the Space locked once the screen closes', async () => {
        const app = await openPreview();

        await pressControl('Back');

        expect(selectIsUnlocked(app.getState(), FIRST_SPACE_ID)).toBe(false);
    });
});

describe('the result', () => {
    it('names a skipped item that has a secret', async () => {
        await openPreview(`${SAFARI_FILES['Passwords.csv']}\nDoor code,,,5678,,`);

        await pressControl('Import');

        expect(screen.getByText('Row 4: Door code')).toBeOnTheScreen();
        expect(screen.queryByText(/Delete the file now/)).toBeNull();
    });

    it('does not say to delete an archive at once if it has an attachment', async () => {
        await openPreview(createZip({ 'Passwords.csv': SAFARI_FILES['Passwords.csv'], 'codes.txt': '4821' }));

        await pressControl('Import');

        expect(screen.getByText(/unless you need what wasn't imported/)).toBeOnTheScreen();
    });

    it('says what was imported before Cancel', async () => {
        const app = await openPreview();
        const resumeWrites = pauseKeystoreWrites(app);

        await pressControls('Import', 'Cancel');
        await runAndSettle(resumeWrites);

        expect(screen.getByText('Import cancelled')).toBeOnTheScreen();
        expect(screen.getByText('2 logins imported into Personal')).toBeOnTheScreen();
        expect(screen.getAllByText(/1 page still to import/)).toHaveLength(2);
    });

    it('leads back to the preview, which imports the rest after a failure', async () => {
        captureWarnings();
        const app = await openPreview();
        jest.spyOn(app.services.secretStore, 'writeSecret').mockRejectedValueOnce(new Error('Keystore full'));
        await pressControl('Import');
        expect(screen.getByText('The import stopped early')).toBeOnTheScreen();

        await pressControls('Back to Preview', 'Import');

        expect(await readCredentials(app, FIRST_SPACE_ID)).toEqual([ADA, BOB]);
    });
});

it('offers Restore for an Atoll backup', async () => {
    await openPreview('ATOLLBAK');

    await pressControl('Open Restore');

    expect(screen.getByRole('button', { name: 'Choose Backup File' })).toBeOnTheScreen();
});
