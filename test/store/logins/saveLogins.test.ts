import { SIGN_IN_TIMEOUT_MS } from '../../../src/constants/loginLimits';
import { selectVisibleSaveOffer } from '../../../src/store/logins/loginSelectors';
import { addLogin } from '../../../src/store/logins/manageThunks';
import {
    acceptSaveOffer,
    declineSaveOffer,
    excludeOfferedOrigin,
    removeExclusion,
} from '../../../src/store/logins/saveThunks';
import { destroyPages } from '../../../src/store/pages/pageLifecycle';
import { openLoadedTab } from '../../fixtures/browsing';
import {
    ADA,
    BOB,
    createLoginFrame,
    ORIGIN,
    readCredentials,
    SIGN_IN_FORM,
    startOnLoginPage,
} from '../../fixtures/logins';

const SIGN_IN = { username: ADA.username, currentPassword: ADA.password };
const ADA_ON_WWW = { ...ADA, origin: 'https://www.example.com' };

const getOffer = app => selectVisibleSaveOffer(app.getState());

afterEach(() => jest.useRealTimers());

describe('the offer after a submission', () => {
    it.each([
        ['a sign-in', [], SIGN_IN],
        ['a sign-up', [], { username: 'ada', newPassword: 'new' }],
        ['a second account', [BOB], SIGN_IN],
        ['another password on another host of the site', [ADA_ON_WWW], { ...SIGN_IN, currentPassword: 'new' }],
    ])('is Save for %s', async (_case, savedLogins, submission) => {
        const { frame } = await startOnLoginPage(savedLogins);

        expect(await frame.submitForm(submission)).toMatchObject({
            origin: ORIGIN,
            username: 'ada',
            updatedLoginId: null,
        });
    });

    it.each([
        ['a sign-in with another password', [ADA, BOB], { username: 'ada', currentPassword: 'new' }],
        ['a capitalized username', [ADA], { username: 'Ada', currentPassword: 'new' }],
        ['a change form without a username', [ADA, BOB], { currentPassword: ADA.password, newPassword: 'new' }],
        ['a change form on another host', [ADA_ON_WWW], { ...SIGN_IN, newPassword: 'new' }],
        ["a reset form for the site's only account", [ADA], { newPassword: 'new' }],
    ])('is Update for %s', async (_case, savedLogins, submission) => {
        const { frame, loginIds } = await startOnLoginPage(savedLogins);

        expect(await frame.submitForm(submission)).toMatchObject({ username: 'ada', updatedLoginId: loginIds[0] });
    });

    it.each([
        ['an unchanged password', [ADA], SIGN_IN],
        ['an unchanged password without a username', [BOB, ADA], { currentPassword: ADA.password }],
        ['an unchanged password from another host', [ADA_ON_WWW], SIGN_IN],
        ['a username alone', [], { username: 'ada' }],
        ['a malformed message', [], { username: 'ada', currentPassword: 42 }],
        ['an oversized password', [], { username: 'ada', currentPassword: 'x'.repeat(10_001) }],
    ])('is absent for %s', async (_case, savedLogins, submission) => {
        const { frame } = await startOnLoginPage(savedLogins);

        expect(await frame.submitForm(submission)).toBeUndefined();
    });

    it('is Update when the saved password is unreadable', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([ADA]);
        app.disk.secrets.clear();

        expect(await frame.submitForm(SIGN_IN)).toMatchObject({ updatedLoginId: loginIds[0] });
    });

    it("names a frame's own origin", async () => {
        const { app, frame } = await startOnLoginPage();

        const offer = await createLoginFrame(app, frame.pageId, 'https://other.org', false).submitForm(SIGN_IN);

        expect(offer.origin).toBe('https://other.org');
    });

    it('is absent for a second secret after a saved password', async () => {
        const { frame } = await startOnLoginPage([ADA]);
        await frame.submitForm(SIGN_IN);
        const form = { ...SIGN_IN_FORM, hasUsernameField: false, passwordFieldName: 'word' };

        expect(await frame.submitForm({ form, currentPassword: 'otter' })).toBeUndefined();
    });

    it('still waits after the page signs in to another site', async () => {
        const { app, frame } = await startOnLoginPage();
        const offer = await frame.submitForm(SIGN_IN);

        app.dispatch(
            declineSaveOffer(await createLoginFrame(app, frame.pageId, 'https://other.org').submitForm(SIGN_IN)),
        );

        expect(getOffer(app)).toBe(offer);
    });

    it('is absent for a hidden page', async () => {
        const { app, frame } = await startOnLoginPage();
        await openLoadedTab(app, 'https://other.org/');

        expect(await frame.submitForm(SIGN_IN)).toBeUndefined();
    });

    it.each([
        [ORIGIN, 'ada'],
        ['https://other.org', ''],
    ])('for a step two on %s has the username "%s"', async (stepTwoOrigin, expectedUsername) => {
        const { app, frame } = await startOnLoginPage();
        await frame.submitForm({ username: 'ada' });
        app.engine.finishLoad(frame.pageId, `${stepTwoOrigin}/password`);

        const offer = await createLoginFrame(app, frame.pageId, stepTwoOrigin).submitForm({ currentPassword: 'new' });

        expect(offer.username).toBe(expectedUsername);
    });

    it('is withdrawn when a retry uses the saved password', async () => {
        const { frame } = await startOnLoginPage([ADA]);
        await frame.submitForm({ ...SIGN_IN, currentPassword: 'mistyped' });

        expect(await frame.submitForm(SIGN_IN)).toBeUndefined();
    });

    it('expires', async () => {
        const { app, frame } = await startOnLoginPage();
        jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
        expect(await frame.submitForm(SIGN_IN)).toBeDefined();

        jest.advanceTimersByTime(SIGN_IN_TIMEOUT_MS);

        expect(getOffer(app)).toBeUndefined();
    });

    it('reads the keystore only for the last of a burst of submissions', async () => {
        const { app, frame } = await startOnLoginPage([ADA]);
        const readSecret = jest.spyOn(app.services.secretStore, 'readSecret');

        await Promise.all(
            Array.from({ length: 40 }, (_item, index) => frame.submitForm({ currentPassword: `${index}` })),
        );

        expect(readSecret).toHaveBeenCalledTimes(1);
    });
});

describe('the account of a form with no username', () => {
    const CHANGE = { currentPassword: BOB.password, newPassword: 'new' };
    const BOTH_CHOICES = { accountChoices: [{ username: 'ada' }, { username: 'bob' }] };
    const NEW_LOGIN = { username: '', updatedLoginId: null, accountChoices: [] };

    it.each([
        ['has the old password, despite a hint', [ADA, BOB], 'ada', CHANGE, { username: 'bob' }],
        ['is not the only saved one if its old password differs', [ADA], '', CHANGE, NEW_LOGIN],
        ['is not the hinted one if its old password differs', [ADA], 'ada', CHANGE, NEW_LOGIN],
        ['is a hinted one that is not saved', [ADA], 'carol', CHANGE, { ...NEW_LOGIN, username: 'carol' }],
        [
            'is a choice if two have the old password',
            [{ ...ADA, password: BOB.password }, BOB],
            '',
            CHANGE,
            BOTH_CHOICES,
        ],
        [
            "is a choice in a sign-in with another account's password",
            [ADA, BOB],
            'bob',
            { currentPassword: ADA.password },
            BOTH_CHOICES,
        ],
        ['is a choice in a reset, despite a hint', [ADA, BOB], 'ada', { newPassword: 'new' }, BOTH_CHOICES],
        ['is a choice in a sign-in with an unknown password', [ADA, BOB], '', { currentPassword: 'new' }, BOTH_CHOICES],
    ])('%s', async (_case, savedLogins, hintedUsername, submission, expectedOffer) => {
        const { frame } = await startOnLoginPage(savedLogins);
        await frame.submitForm({ username: hintedUsername });

        expect(await frame.submitForm(submission)).toMatchObject(expectedOffer);
    });
});

describe('answering an offer', () => {
    it.each([
        ['navigates', (app, pageId) => app.engine.finishLoad(pageId, 'https://app.other.org/')],
        ['closes', (app, pageId) => app.dispatch(destroyPages([pageId]))],
    ])('saves the login although the page %s right after the submission', async (_event, leavePage) => {
        const { app, spaceId, frame } = await startOnLoginPage();
        const pendingOffer = frame.submitForm(SIGN_IN);
        leavePage(app, frame.pageId);

        await app.dispatch(acceptSaveOffer(await pendingOffer));

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
        expect(getOffer(app)).toBeUndefined();
    });

    it('updates the account that the user names when the form had no username', async () => {
        const { app, spaceId, frame } = await startOnLoginPage([ADA, BOB]);

        await app.dispatch(acceptSaveOffer(await frame.submitForm({ newPassword: 'new' }), { username: 'bob' }));
        await app.dispatch(acceptSaveOffer(getOffer(app)));

        expect(await readCredentials(app, spaceId)).toEqual([ADA, { ...BOB, password: 'new' }]);
    });

    it('asks again, as Update, if the account was saved after Save was offered', async () => {
        const { app, spaceId, frame } = await startOnLoginPage();
        const offer = await frame.submitForm({ ...SIGN_IN, currentPassword: 'other' });
        await app.dispatch(addLogin(spaceId, ADA));

        await app.dispatch(acceptSaveOffer(offer));

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
        expect(getOffer(app).updatedLoginId).not.toBeNull();
    });

    it('can be retried after the keystore fails', async () => {
        const { app, spaceId, frame } = await startOnLoginPage();
        jest.spyOn(app.services.secretStore, 'writeSecret').mockRejectedValueOnce(new Error('Keystore failure'));
        await expect(app.dispatch(acceptSaveOffer(await frame.submitForm(SIGN_IN)))).rejects.toThrow('Keystore');

        await app.dispatch(acceptSaveOffer(getOffer(app)));

        expect(await readCredentials(app, spaceId)).toEqual([ADA]);
    });

    it('does not ask again for the same submission after "Not now"', async () => {
        const { app, frame } = await startOnLoginPage();

        app.dispatch(declineSaveOffer(await frame.submitForm(SIGN_IN)));

        expect(await frame.submitForm(SIGN_IN)).toBeUndefined();
    });

    it('asks at the next sign-in after "Not now"', async () => {
        const { app, frame } = await startOnLoginPage();
        app.dispatch(declineSaveOffer(await frame.submitForm(SIGN_IN)));

        app.engine.finishLoad(frame.pageId, `${ORIGIN}/login`);

        expect(await frame.submitForm(SIGN_IN)).toBeDefined();
    });

    it('does not ask for any account after "Never for this site"', async () => {
        const { app, frame } = await startOnLoginPage();

        await app.dispatch(excludeOfferedOrigin(await frame.submitForm(SIGN_IN)));

        expect(await frame.submitForm({ ...SIGN_IN, username: 'bob' })).toBeUndefined();
    });

    it('still offers an update after "Never for this site"', async () => {
        const { app, frame, loginIds } = await startOnLoginPage([BOB]);

        await app.dispatch(excludeOfferedOrigin(await frame.submitForm(SIGN_IN)));

        expect(await frame.submitForm({ ...SIGN_IN, username: 'bob' })).toMatchObject({ updatedLoginId: loginIds[0] });
    });

    it('asks again once "Never for this site" is undone', async () => {
        const { app, spaceId, frame } = await startOnLoginPage();
        await app.dispatch(excludeOfferedOrigin(await frame.submitForm(SIGN_IN)));

        await app.dispatch(removeExclusion(spaceId, ORIGIN));

        expect(await frame.submitForm(SIGN_IN)).toBeDefined();
    });
});
