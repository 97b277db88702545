import { screen } from '@testing-library/react-native';
import { formatLoginCsv } from '../../src/utils/logins/loginCsv';
import { ADA, BOB, readCredentials } from '../fixtures/logins';
import { readLoginSecrets } from '../fixtures/secrets';
import { ADA_ROW, pressControls, renderPasswords } from '../support/passwordScreens';
import { enterText, pressControl } from '../support/renderApp';

const IMPORT_ONE = 'Import 1 Login into Personal';

const FILE_WITH_OMISSIONS = `name,url,username,password,note,fields
Mail,${ADA.origin},ada,pw,,PIN: 1234
Door code,,,,5678,
Empty folder,,,,,`;

async function chooseFile(savedLogins, text) {
    const fixture = await renderPasswords(savedLogins);
    fixture.app.services.files.setPickedFile('passwords.csv', text);
    await pressControls('More actions', 'Import Passwords', 'Choose CSV File');
    return fixture;
}

describe('the import preview', () => {
    it('does not replace a different password unless its row is chosen', async () => {
        const { app, spaceId } = await chooseFile([ADA], formatLoginCsv([{ ...ADA, password: 'other' }, BOB]));

        await pressControl(IMPORT_ONE);

        expect(screen.getByText('1 login added')).toBeOnTheScreen();
        expect(await readCredentials(app, spaceId)).toEqual([ADA, BOB]);
    });

    it('imports only the rows chosen through a search', async () => {
        const { app, spaceId } = await chooseFile([], formatLoginCsv([ADA, BOB]));

        await pressControl('Select None');
        await enterText('Search this file', 'bob');
        await pressControls('Select All', IMPORT_ONE);

        expect(await readCredentials(app, spaceId)).toEqual([BOB]);
    });

    it('makes two rows for one saved account one choice', async () => {
        const text = `name,url,username,password\nOld,${ADA.origin},ada,first\nNew,${ADA.origin},ada,second`;
        const { app, spaceId } = await chooseFile([ADA], text);

        await pressControl(`${ADA_ROW}, Row 2: Old`, 'checkbox');
        await pressControl(`${ADA_ROW}, Row 3: New`, 'checkbox');
        await pressControl(IMPORT_ONE);

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([
            { password: 'second', previousPassword: ADA.password },
        ]);
    });

    it('offers another file when this one has nothing new', async () => {
        const { app } = await chooseFile([ADA], formatLoginCsv([ADA]));
        app.services.files.setPickedFile('other.csv', formatLoginCsv([BOB]));

        await pressControl('Choose Another File');

        expect(screen.getByRole('button', { name: IMPORT_ONE })).toBeEnabled();
    });
});

describe('assigning columns', () => {
    it('imports a file with no header', async () => {
        const { app, spaceId } = await chooseFile([], `ada,${ADA.password},${ADA.origin}`);
        expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

        await pressControl('Column 1');
        await pressControl('Username', 'radio');
        await pressControl('Column 2');
        await pressControl('Password', 'radio');
        await pressControls('Continue', IMPORT_ONE);

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('lets the user prefer the email to the user ID', async () => {
        const text = `URL,User ID,Email,Password\n${ADA.origin},1815,ada@example.com,pw`;
        const { app, spaceId } = await chooseFile([], text);

        await pressControl('Email');
        await pressControl('Username', 'radio');
        await pressControls('Continue', IMPORT_ONE);

        expect(await readCredentials(app, spaceId)).toMatchObject([{ username: 'ada@example.com' }]);
    });

    it('can put custom fields into the note', async () => {
        const { app, spaceId } = await chooseFile([], FILE_WITH_OMISSIONS);

        await pressControls('File options', 'Assign Columns', 'fields');
        await pressControl('Note', 'radio');
        await pressControls('Continue', IMPORT_ONE);

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([{ note: 'PIN: 1234' }]);
    });
});

describe('the result of an import', () => {
    it('says to delete a file that has been imported whole', async () => {
        await chooseFile([], formatLoginCsv([ADA]));

        await pressControl(IMPORT_ONE);

        expect(screen.getByText(/Delete the file now/)).toBeOnTheScreen();
    });

    it('names the rows that still hold secrets instead', async () => {
        await chooseFile([], FILE_WITH_OMISSIONS);

        await pressControl(IMPORT_ONE);

        expect(screen.queryByText(/Delete the file now/)).toBeNull();
        expect(screen.getAllByText(/^Row \d/).map(text => text.props.children)).toEqual([
            'Row 2: Mail',
            'Row 3: Door code',
        ]);
    });

    it('leads back to the list of the rows left out', async () => {
        await chooseFile([], FILE_WITH_OMISSIONS);

        await pressControls(IMPORT_ONE, 'Back to Preview');

        expect(screen.getByText('Row 4: Empty folder')).toBeOnTheScreen();
    });
});
