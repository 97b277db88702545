import { listLogins } from '../../../src/store/logins/loginQueries';
import { addLogin, editLogin, moveLogins, restorePreviousPassword } from '../../../src/store/logins/manageThunks';
import { addSpace } from '../../fixtures/browsing';
import { ADA, BOB, listKeystoreValues, readCredentials, readLoginRows, startUnlocked } from '../../fixtures/logins';

describe('editing logins', () => {
    it('keeps exactly one previous password', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);

        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, password: 'second' }));
        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, password: 'third' }));

        expect(listKeystoreValues(app)).toEqual(['second', 'third']);
    });

    it('keeps the password when the edit has none', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);

        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, username: 'ada2', password: '' }));

        expect(await readCredentials(app, spaceId)).toEqual([{ ...ADA, username: 'ada2' }]);
    });

    it('restores the previous password without losing the current one', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);
        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, password: 'second' }));

        await app.dispatch(restorePreviousPassword(spaceId, loginIds[0]));

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
        expect(listKeystoreValues(app)).toContain('second');
    });

    it('refuses to restore an unreadable previous password', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);
        app.disk.secrets.clear();
        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, password: 'second' }));

        await expect(app.dispatch(restorePreviousPassword(spaceId, loginIds[0]))).rejects.toThrow("can't be read");
    });

    it.each([
        ['add', spaceId => addLogin(spaceId, { ...BOB, password: 'other' })],
        ['rename to', (spaceId, loginId) => editLogin(spaceId, loginId, { ...BOB, password: 'other' })],
    ])('refuses to %s an account that the Space already has', async (_verb, createThunk) => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA, BOB]);

        await expect(app.dispatch(createThunk(spaceId, loginIds[0]))).rejects.toThrow('already has a login');

        expect(await readCredentials(app, spaceId)).toEqual([ADA, BOB]);
    });
});

describe('moveLogins', () => {
    it('merges a login that the target Space has with the same password', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA, BOB]);
        const workSpaceId = await addSpace(app, 'Work');
        await app.dispatch(addLogin(workSpaceId, ADA));

        await app.dispatch(moveLogins(spaceId, loginIds, workSpaceId));

        expect(await readLoginRows(app, spaceId)).toEqual([]);
        expect(await readCredentials(app, workSpaceId)).toEqual([ADA, BOB]);
    });

    it('leaves both logins in place when the target Space has another password', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);
        const workSpaceId = await addSpace(app, 'Work');
        await app.dispatch(addLogin(workSpaceId, { ...ADA, password: 'other' }));

        const result = await app.dispatch(moveLogins(spaceId, loginIds, workSpaceId));

        expect(result).toEqual({ movedCount: 0, conflictCount: 1 });
        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
        expect(await readCredentials(app, workSpaceId)).toEqual([{ ...ADA, password: 'other' }]);
    });
});

describe('listLogins', () => {
    it.each([
        ['MAIL ada', ['ada']],
        ['https://mail.example.com/inbox', ['ada']],
        ['жанна', ['Жанна']],
        ['%', []],
        ['a '.repeat(2_000), ['ada']],
    ])('searches hosts and usernames (case %#)', async (searchQuery, expectedUsernames) => {
        const { app, spaceId } = await startUnlocked([ADA, { ...BOB, origin: 'https://shop.org', username: 'Жанна' }]);

        const logins = await app.dispatch(listLogins(spaceId, searchQuery));

        expect(logins.map(login => login.username)).toEqual(expectedUsernames);
    });
});
