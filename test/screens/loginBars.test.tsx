import { screen } from '@testing-library/react-native';
import { parseTotpSecret } from '../../src/utils/logins/totp';
import { ADA, BOB, createLoginFrame, readCredentials, startOnLoginPage } from '../fixtures/logins';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';

const ADA_SIGN_IN = { username: ADA.username, currentPassword: ADA.password };
const QUESTION = 'Save password in Personal?';

async function renderLoginPage(savedLogins = []) {
    const fixture = await startOnLoginPage(savedLogins);
    await renderApp(fixture.app);
    return fixture;
}

async function renderOffer(submission = ADA_SIGN_IN, savedLogins = []) {
    const fixture = await renderLoginPage(savedLogins);
    await runAndSettle(() => fixture.frame.submitForm(submission));
    return fixture;
}

async function chooseOption(label) {
    await pressControl('Password options');
    await pressControl(label);
}

describe('the save bar', () => {
    it('saves a login on a tap', async () => {
        const { app, spaceId } = await renderOffer();

        await pressControl('Save');

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('reveals the password that it will save', async () => {
        await renderOffer();

        await chooseOption('Show or Edit');
        await pressControl('Show password');

        expect(screen.getByDisplayValue(ADA.password)).toHaveProp('secureTextEntry', false);
    });

    it('does not reveal a saved password that was filled', async () => {
        await renderOffer({ ...ADA_SIGN_IN, isPasswordFilled: true });

        await chooseOption('Show or Edit');

        expect(screen.getByDisplayValue(ADA.username)).toBeOnTheScreen();
        expect(screen.queryByDisplayValue(ADA.password)).toBeNull();
    });

    it('saves an edited username and password', async () => {
        const { app, spaceId } = await renderOffer();

        await chooseOption('Show or Edit');
        await enterText('Username', BOB.username);
        await enterText('Password', BOB.password);
        await pressControl('Save');

        expect(await readCredentials(app, spaceId)).toEqual([BOB]);
    });

    it('updates the account that the user picks', async () => {
        const { app, spaceId } = await renderOffer({ newPassword: 'new' }, [ADA, BOB]);

        await pressControl('Save…');
        await pressControl(/^bob/);

        expect(await readCredentials(app, spaceId)).toEqual([ADA, { ...BOB, password: 'new' }]);
    });

    it('offers again after "Never for this site" is undone', async () => {
        const { frame } = await renderOffer();
        await chooseOption('Never for this site');

        await pressControl('Undo');
        await runAndSettle(() => frame.submitForm(ADA_SIGN_IN));

        expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    });

    it('is the only bar when the next page focuses a login field', async () => {
        const { frame } = await renderOffer(ADA_SIGN_IN, [BOB]);

        await runAndSettle(frame.focusField);

        expect(screen.getByText(QUESTION)).toBeOnTheScreen();
        expect(screen.queryByLabelText('Fill bob')).toBeNull();
    });

    it('gives way to the fill bar once it is answered', async () => {
        const { frame } = await renderOffer(ADA_SIGN_IN, [BOB]);
        await runAndSettle(frame.focusField);

        await pressControl('Not now');

        expect(screen.getByLabelText('Fill bob')).toBeOnTheScreen();
    });
});

describe('the fill bar', () => {
    it('fills a login from another host, which it names', async () => {
        const { frame } = await renderLoginPage([{ ...ADA, origin: 'https://www.example.com' }]);
        await runAndSettle(frame.focusField);

        await pressControl('Fill ada, www.example.com');

        expect(frame.listReplies()).toMatchObject([{ password: ADA.password }]);
    });

    it.each(['currentPassword', 'newPassword'])('has the accounts and the generator for role=%s', async role => {
        const { frame } = await renderLoginPage([ADA]);

        await runAndSettle(() => frame.focusField({ role }));

        expect(screen.getByLabelText('Fill ada')).toBeOnTheScreen();
        expect(screen.getByLabelText('Use Strong Password')).toBeOnTheScreen();
    });

    it("names the origin of another site's frame", async () => {
        const { app, frame } = await renderLoginPage();

        await runAndSettle(createLoginFrame(app, frame.pageId, 'https://id.other.org', false).focusField);

        expect(screen.getByText('id.other.org')).toBeOnTheScreen();
    });

    it('fills a one-time code', async () => {
        const { frame } = await renderLoginPage([{ ...ADA, totpUri: parseTotpSecret('JBSWY3DPEHPK3PXP') }]);
        await runAndSettle(() => frame.focusField({ role: null, acceptsCode: true }));

        await pressControl('Fill Code for ada');

        expect(frame.listReplies()).toMatchObject([{ type: 'fillOneTimeCode' }]);
    });
});
