import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { fillLogin } from '../../../src/store/logins/fillThunks';
import { selectVisibleSaveOffer } from '../../../src/store/logins/loginSelectors';
import { addLogin, deleteLogins, readLoginPassword } from '../../../src/store/logins/manageThunks';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import { acceptSaveOffer, excludeOfferedOrigin } from '../../../src/store/logins/saveThunks';
import { addSpace } from '../../fixtures/browsing';
import {
    ADA,
    BOB,
    listKeystoreValues,
    openLoginPage,
    readCredentials,
    startAppWithLogins,
    startOnLoginPage,
} from '../../fixtures/logins';
import { readStoredText } from '../../support/testApp';

const BOB_SIGN_IN = { username: BOB.username, currentPassword: BOB.password };

describe('a login saved in one Space', () => {
    it('is not listed in another', async () => {
        const { app, spaceId } = await startAppWithLogins([ADA]);

        expect(await readCredentials(app, await addSpace(app, 'Work'))).toEqual([]);
        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('is not offered in another', async () => {
        const { app, frame } = await startOnLoginPage([ADA]);
        expect(await frame.listOffers()).toHaveLength(1);

        await addSpace(app, 'Work');

        expect(await (await openLoginPage(app)).listOffers()).toEqual([]);
    });

    it('cannot be filled by id in another', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA]);
        await app.dispatch(fillLogin(await frame.focusField(), loginIds[0]));
        await addSpace(app, 'Work');
        const workFrame = await openLoginPage(app);

        await expect(app.dispatch(fillLogin(await workFrame.focusField(), loginIds[0]))).rejects.toThrow('no longer');

        expect([frame.listReplies().length, workFrame.listReplies().length]).toEqual([1, 0]);
    });

    it('cannot be read by id from another', async () => {
        const { app, spaceId, loginIds } = await startAppWithLogins([ADA]);
        await app.dispatch(unlockPasswords(spaceId));
        expect(await app.dispatch(readLoginPassword(spaceId, loginIds[0]))).toBe(ADA.password);

        const workSpaceId = await addSpace(app, 'Work');
        await app.dispatch(unlockPasswords(workSpaceId));

        await expect(app.dispatch(readLoginPassword(workSpaceId, loginIds[0]))).rejects.toThrow('no longer');
    });

    it('cannot be deleted by id from another', async () => {
        const { app, spaceId, loginIds } = await startAppWithLogins([ADA]);
        const workSpaceId = await addSpace(app, 'Work');
        await app.dispatch(unlockPasswords(workSpaceId));

        await app.dispatch(deleteLogins(workSpaceId, loginIds));

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('is not offered in a private tab opened from that Space', async () => {
        const { app, frame } = await startOnLoginPage([ADA]);
        expect(await frame.focusField()).not.toBeNull();

        expect(await (await openLoginPage(app, ADA.origin, true)).focusField()).toBeNull();
    });
});

describe('a submitted login', () => {
    it('leaves no offer when it comes from a private tab', async () => {
        const { app } = await startAppWithLogins();

        await (await openLoginPage(app, BOB.origin, true)).submitForm(BOB_SIGN_IN);

        expect(app.getState().logins.saveOffers).toEqual([]);
    });

    it("is offered and saved in its page's Space only", async () => {
        const { app, spaceId, frame } = await startOnLoginPage();
        const offer = await frame.submitForm(BOB_SIGN_IN);

        const workSpaceId = await addSpace(app, 'Work');
        expect(selectVisibleSaveOffer(app.getState())).toBeUndefined();
        await app.dispatch(acceptSaveOffer(offer));

        expect(await readCredentials(app, workSpaceId)).toEqual([]);
        expect(await readCredentials(app, spaceId)).toEqual([BOB]);
    });

    it('is still offered in another Space after "Never for this site"', async () => {
        const { app, frame } = await startOnLoginPage();
        await app.dispatch(excludeOfferedOrigin(await frame.submitForm(BOB_SIGN_IN)));

        await addSpace(app, 'Work');

        expect(await (await openLoginPage(app)).submitForm(BOB_SIGN_IN)).toBeDefined();
    });

    it('never puts its password in Redux or on disk outside the keystore', async () => {
        const { app, frame } = await startOnLoginPage();
        const states = [];
        app.store.subscribe(() => states.push(JSON.stringify(app.getState())));

        await app.dispatch(acceptSaveOffer(await frame.submitForm(BOB_SIGN_IN)));

        for (const text of [states.join(), readStoredText(app)]) {
            expect(text).toContain(BOB.username);
            expect(text).not.toContain(BOB.password);
        }
    });
});

describe('deleting a Space', () => {
    it("removes its current and previous passwords, and keeps another Space's", async () => {
        const { app, spaceId, frame } = await startOnLoginPage([ADA]);
        await app.dispatch(acceptSaveOffer(await frame.submitForm({ newPassword: 'ada-secret-2' })));
        await app.dispatch(addLogin(await addSpace(app, 'Work'), BOB));

        await app.dispatch(deleteSpace(spaceId));

        expect(listKeystoreValues(app)).toEqual([BOB.password]);
    });

    it('leaves neither its usernames nor its excluded sites in the database file', async () => {
        const { app, spaceId, frame } = await startOnLoginPage(
            [{ ...ADA, username: 'ada.lovelace' }],
            'https://never.org',
        );
        await app.dispatch(excludeOfferedOrigin(await frame.submitForm(BOB_SIGN_IN)));
        await addSpace(app, 'Work');
        expect(readStoredText(app)).toContain('ada.lovelace');

        await app.dispatch(deleteSpace(spaceId));

        expect(readStoredText(app)).not.toMatch(/ada\.lovelace|never\.org/);
    });

    it('discards its unanswered offer', async () => {
        const { app, spaceId, frame } = await startOnLoginPage();
        await frame.submitForm(BOB_SIGN_IN);
        await addSpace(app, 'Work');

        await app.dispatch(deleteSpace(spaceId));

        expect(app.getState().logins.saveOffers).toEqual([]);
    });

    it('refuses a later save into it', async () => {
        const { app, spaceId } = await startAppWithLogins();
        await addSpace(app, 'Work');
        await app.dispatch(deleteSpace(spaceId));

        await expect(app.dispatch(addLogin(spaceId, ADA))).rejects.toThrow('deleted');
    });
});
