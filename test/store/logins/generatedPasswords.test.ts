import { fillGeneratedPassword } from '../../../src/store/logins/fillThunks';
import { acceptSaveOffer, declineSaveOffer } from '../../../src/store/logins/saveThunks';
import { ADA, listKeystoreValues, readCredentials, readLoginRows, startOnLoginPage } from '../../fixtures/logins';
import { restartTestApp } from '../../support/testApp';

async function startWithGeneratedPassword(savedLogins) {
    const { app, spaceId, frame } = await startOnLoginPage(savedLogins);
    await app.dispatch(fillGeneratedPassword(await frame.focusField({ role: 'newPassword', username: 'ada' })));
    return { app, spaceId, frame, password: frame.listReplies()[0].password };
}

describe('a generated password', () => {
    it('survives a restart without any submission', async () => {
        const { app, spaceId, password } = await startWithGeneratedPassword([]);

        expect(await readCredentials(await restartTestApp(app), spaceId)).toEqual([{ ...ADA, password }]);
    });

    it('becomes the login of the submitted username without a question', async () => {
        const { app, spaceId, frame, password } = await startWithGeneratedPassword([]);

        expect(await frame.submitForm({ username: 'ada2', newPassword: password })).toBeUndefined();

        expect(await readLoginRows(app, spaceId)).toMatchObject([{ username: 'ada2', isDraft: false }]);
        expect(listKeystoreValues(app)).toEqual([password]);
    });

    it('is kept beside the existing password when Update is declined', async () => {
        const { app, spaceId, frame, password } = await startWithGeneratedPassword([ADA]);

        app.dispatch(declineSaveOffer(await frame.submitForm({ newPassword: password })));

        expect(await readCredentials(app, spaceId)).toEqual([ADA, { ...ADA, password }]);
    });

    it('replaces the existing password when Update is confirmed', async () => {
        const { app, spaceId, frame, password } = await startWithGeneratedPassword([ADA]);

        await app.dispatch(acceptSaveOffer(await frame.submitForm({ newPassword: password })));

        expect(await readCredentials(app, spaceId)).toEqual([{ ...ADA, password }]);
    });

    it('is used again when the site shows the form again', async () => {
        const { app, frame, password } = await startWithGeneratedPassword([]);
        app.engine.finishLoad(frame.pageId, `${ADA.origin}/join`);

        await app.dispatch(fillGeneratedPassword(await frame.focusField({ role: 'newPassword' })));

        expect(frame.listReplies()).toMatchObject([{ password }, { password }]);
    });

    it('is not used again once the site has accepted it', async () => {
        const { app, frame, password } = await startWithGeneratedPassword([ADA]);
        await frame.submitForm({ newPassword: password });

        await app.dispatch(fillGeneratedPassword(await frame.focusField({ role: 'newPassword' })));

        expect(frame.listReplies()[1].password).not.toBe(password);
    });

    it('is deleted when the user saves another password for its form', async () => {
        const { app, frame } = await startWithGeneratedPassword([]);

        await app.dispatch(acceptSaveOffer(await frame.submitForm({ username: 'ada', newPassword: 'typed' })));

        expect(listKeystoreValues(app)).toEqual(['typed']);
    });

    it('is not filled if it cannot be stored', async () => {
        const { app, frame } = await startOnLoginPage();
        jest.spyOn(app.services.secretStore, 'writeSecret').mockRejectedValue(new Error('Keystore failure'));

        await expect(app.dispatch(fillGeneratedPassword(await frame.focusField()))).rejects.toThrow('Keystore');

        expect(frame.listReplies()).toEqual([]);
    });

    it('is not kept if the engine could not deliver it', async () => {
        const { app, frame } = await startOnLoginPage();
        jest.spyOn(app.engine, 'replyToMessage').mockResolvedValue(false);

        await app.dispatch(fillGeneratedPassword(await frame.focusField()));

        expect(listKeystoreValues(app)).toEqual([]);
    });
});
