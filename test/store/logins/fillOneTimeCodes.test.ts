import { fillOneTimeCode, listCodeLogins } from '../../../src/store/logins/fillThunks';
import { parseTotpSecret } from '../../../src/utils/logins/totp';
import { addSpace } from '../../fixtures/browsing';
import { ADA, BOB, openLoginPage, startOnLoginPage } from '../../fixtures/logins';

const LOGINS = [ADA, BOB].map(login => ({ ...login, totpUri: parseTotpSecret('JBSWY3DPEHPK3PXP') }));

async function listCodeUsernames(app, frame) {
    const logins = await app.dispatch(listCodeLogins(await frame.focusField({ role: null, acceptsCode: true })));
    return logins.map(login => login.username);
}

describe('a one-time-code field', () => {
    it.each([
        ['bob', ['bob']],
        ['carol', []],
    ])('after a sign-in as %s is offered the codes of %j', async (username, expectedUsernames) => {
        const { app, frame } = await startOnLoginPage(LOGINS);

        await frame.submitForm({ username, currentPassword: BOB.password });

        expect(await listCodeUsernames(app, frame)).toEqual(expectedUsernames);
    });

    it('is offered every account with a code when the page named none', async () => {
        const { app, frame } = await startOnLoginPage([...LOGINS, { ...ADA, username: 'carol' }]);

        expect(await listCodeUsernames(app, frame)).toEqual(['ada', 'bob']);
    });

    it('gets no code from another Space', async () => {
        const { app, frame, loginIds } = await startOnLoginPage(LOGINS);
        await app.dispatch(fillOneTimeCode(await frame.focusField({ role: null, acceptsCode: true }), loginIds[0]));
        expect(frame.listReplies()).toEqual([{ type: 'fillOneTimeCode', code: expect.stringMatching(/^\d{6}$/) }]);

        await addSpace(app, 'Work');
        const workRequest = await (await openLoginPage(app)).focusField({ role: null, acceptsCode: true });

        await expect(app.dispatch(fillOneTimeCode(workRequest, loginIds[0]))).rejects.toThrow("can't be read");
    });
});
