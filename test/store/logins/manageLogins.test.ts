import { listLogins } from '../../../src/store/logins/loginQueries';
import { addLogin, editLogin, moveLogins, restorePreviousPassword } from '../../../src/store/logins/manageThunks';
import { computeOneTimeCode } from '../../../src/store/logins/oneTimeCodes';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import { addSpace } from '../../fixtures/browsing';
import { ADA, BOB, listKeystoreValues, readCredentials, readLoginRows, startUnlocked } from '../../fixtures/logins';
import { OTHER_TOTP_URI, readLoginSecrets, TOTP_URI } from '../../fixtures/secrets';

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

    it('restores the previous password once for two overlapping requests', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);
        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, password: 'second' }));
        const restorePassword = () => app.dispatch(restorePreviousPassword(spaceId, loginIds[0]));

        await Promise.all([restorePassword(), restorePassword()]);

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('keeps the note and the TOTP secret when the password changes', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([{ ...ADA, note: 'kept', totpUri: TOTP_URI }]);

        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, password: 'second' }));

        expect(await readLoginSecrets(app, spaceId)).toMatchObject([{ note: 'kept', totpUri: TOTP_URI }]);
    });

    it('deletes a note and a TOTP secret that the edit empties', async () => {
        const { app, spaceId, loginIds } = await startUnlocked([{ ...ADA, note: 'old', totpUri: TOTP_URI }]);

        await app.dispatch(editLogin(spaceId, loginIds[0], { ...ADA, note: '', totpUri: '' }));

        expect(listKeystoreValues(app)).toEqual([ADA.password]);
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

describe('computeOneTimeCode', () => {
    it("gives a code in the login's own Space only", async () => {
        const { app, spaceId, loginIds } = await startUnlocked([{ ...ADA, totpUri: TOTP_URI }]);
        const workSpaceId = await addSpace(app, 'Work');

        expect((await app.dispatch(computeOneTimeCode(spaceId, loginIds[0])))?.code).toMatch(/^\d{6}$/);
        expect(await app.dispatch(computeOneTimeCode(workSpaceId, loginIds[0]))).toBeNull();
    });
});

describe('moveLogins', () => {
    /** Saves ADA in two Spaces, each on top of its `initialSecrets`, and moves one onto the other. */
    async function mergeLogins(sourceSecrets, targetSecrets) {
        const { app, spaceId } = await startUnlocked();
        const workSpaceId = await addSpace(app, 'Work');
        async function saveAda(id, initialSecrets) {
            await app.dispatch(unlockPasswords(id));
            await app.dispatch(addLogin(id, { ...ADA, ...initialSecrets }));
            const [login] = await readLoginRows(app, id);
            await app.dispatch(editLogin(id, login.id, ADA));
            return login.id;
        }
        await saveAda(workSpaceId, targetSecrets);
        const result = await app.dispatch(moveLogins(spaceId, [await saveAda(spaceId, sourceSecrets)], workSpaceId));
        return { result, mergedSecrets: (await readLoginSecrets(app, workSpaceId))[0] };
    }

    it("gives the target's login the previous password, the note and the TOTP secret", async () => {
        const { mergedSecrets } = await mergeLogins(
            { password: 'old', note: 'home', totpUri: TOTP_URI },
            { note: 'work' },
        );

        expect(mergedSecrets).toMatchObject({ previousPassword: 'old', note: 'work\n\nhome', totpUri: TOTP_URI });
    });

    it.each([
        ['previous passwords', { password: 'old' }, { password: 'older' }],
        ['TOTP secrets', { totpUri: TOTP_URI }, { totpUri: OTHER_TOTP_URI }],
    ])('does not merge logins with different %s', async (_secret, sourceSecrets, targetSecrets) => {
        const { result } = await mergeLogins(sourceSecrets, targetSecrets);

        expect(result).toEqual({ movedCount: 0, conflictCount: 1 });
    });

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
