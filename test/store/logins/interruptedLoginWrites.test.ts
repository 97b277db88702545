import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { fillGeneratedPassword } from '../../../src/store/logins/fillThunks';
import { importLogins } from '../../../src/store/logins/importThunks';
import {
    addLogin,
    deleteLogins,
    editLogin,
    moveLogins,
    restorePreviousPassword,
} from '../../../src/store/logins/manageThunks';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import { acceptSaveOffer } from '../../../src/store/logins/saveThunks';
import { selectCurrentSpaceId, selectSpace } from '../../../src/store/spaces/spaceSelectors';
import { addSpace } from '../../fixtures/browsing';
import { previewEntries } from '../../fixtures/loginImport';
import {
    ADA,
    BOB,
    listKeystoreValues,
    openLoginPage,
    readCredentials,
    readLoginRows,
    startUnlocked,
} from '../../fixtures/logins';
import { TOTP_URI } from '../../fixtures/secrets';
import { captureWarnings } from '../../support/expectedWarnings';
import { interruptAtEveryStep, restartTestApp } from '../../support/testApp';

/** Creates a second Space, on screen and unlocked, whose one login has a secret of every kind. */
async function arrangeSpaces(app) {
    const otherSpaceId = selectCurrentSpaceId(app.getState());
    const spaceId = await addSpace(app, 'Work');
    await app.dispatch(unlockPasswords(spaceId));
    await app.dispatch(addLogin(spaceId, { ...ADA, password: 'previous', note: 'first', totpUri: TOTP_URI }));
    const [{ id: loginId }] = await readLoginRows(app, spaceId);
    await app.dispatch(editLogin(spaceId, loginId, ADA));
    return { spaceId, otherSpaceId, loginId };
}

async function expectKeystoreToMatchRows(app) {
    const rows = await app.database.selectFrom('logins').selectAll().execute();
    const secretRefs = rows
        .flatMap(row => [row.secretRef, row.previousSecretRef, row.noteSecretRef, row.totpSecretRef])
        .filter(Boolean);
    expect([...app.disk.secrets.keys()].sort()).toEqual(secretRefs.sort());
}

beforeEach(() => {
    captureWarnings();
});

describe('after a crash at any step', () => {
    it.each([
        ['an addition', ({ spaceId }) => addLogin(spaceId, BOB), [ADA, BOB]],
        ['an edit', ({ spaceId, loginId }) => editLogin(spaceId, loginId, { ...BOB, note: 'second' }), [BOB]],
        [
            'a restore',
            ({ spaceId, loginId }) => restorePreviousPassword(spaceId, loginId),
            [{ ...ADA, password: 'previous' }],
        ],
        ['a deletion', ({ spaceId, loginId }) => deleteLogins(spaceId, [loginId]), []],
    ])('%s is complete, or absent and unacknowledged', (_write, createThunk, expectedLogins) =>
        interruptAtEveryStep({
            arrange: arrangeSpaces,
            act: (app, fixture) => app.dispatch(createThunk(fixture)).then(() => true),
            async verify(app, { spaceId }, wasAcknowledged) {
                const allowedOutcomes = wasAcknowledged ? [expectedLogins] : [expectedLogins, [ADA]];
                expect(allowedOutcomes).toContainEqual(await readCredentials(app, spaceId));
                await expectKeystoreToMatchRows(app);
            },
        }),
    );

    it('a move, including a merge, has happened for all logins or for none', () =>
        interruptAtEveryStep({
            async arrange(app) {
                const { spaceId, otherSpaceId } = await arrangeSpaces(app);
                await app.dispatch(addLogin(spaceId, BOB));
                await app.dispatch(addLogin(otherSpaceId, BOB));
                return { spaceId, otherSpaceId, loginIds: (await readLoginRows(app, spaceId)).map(login => login.id) };
            },
            act: (app, { spaceId, otherSpaceId, loginIds }) =>
                app.dispatch(moveLogins(spaceId, loginIds, otherSpaceId)),
            async verify(app, { spaceId, otherSpaceId }, result) {
                expect(await readCredentials(app, spaceId)).toEqual(result ? [] : [ADA, BOB]);
                expect(await readCredentials(app, otherSpaceId)).toEqual(result ? [ADA, BOB] : [BOB]);
                await expectKeystoreToMatchRows(app);
            },
        }));

    it('an import has stored what its summary says', () => {
        const fileLogins = [{ ...ADA, password: 'imported' }, BOB];
        return interruptAtEveryStep({
            async arrange(app) {
                const { spaceId } = await arrangeSpaces(app);
                return { spaceId, entries: await previewEntries(app, spaceId, fileLogins) };
            },
            act: (app, { spaceId, entries }) => app.dispatch(importLogins(spaceId, entries)),
            async verify(app, { spaceId }, { failedCount }) {
                expect(await readCredentials(app, spaceId)).toEqual(failedCount === 0 ? fileLogins : [ADA]);
                await expectKeystoreToMatchRows(app);
            },
        });
    });

    it('an update to a generated password has lost neither it nor the password that it replaces', () =>
        interruptAtEveryStep({
            async arrange(app) {
                await arrangeSpaces(app);
                const frame = await openLoginPage(app);
                await app.dispatch(fillGeneratedPassword(await frame.focusField({ role: 'newPassword' })));
                const [{ password }] = frame.listReplies();
                return { password, offer: await frame.submitForm({ newPassword: password }) };
            },
            act: (app, { offer }) => app.dispatch(acceptSaveOffer(offer)),
            async verify(app, { password }) {
                expect(listKeystoreValues(app)).toEqual(expect.arrayContaining([password, ADA.password]));
                await expectKeystoreToMatchRows(app);
            },
        }));

    it('a Space deletion has left all of its secrets or none', () =>
        interruptAtEveryStep({
            arrange: arrangeSpaces,
            act: (app, { spaceId }) => app.dispatch(deleteSpace(spaceId)),
            verify(app, { spaceId }) {
                const isDeleted = selectSpace(app.getState(), spaceId) === undefined;
                expect(listKeystoreValues(app)).toEqual(isDeleted ? [] : [ADA.password, 'first', TOTP_URI, 'previous']);
            },
        }));
});

describe('when the keystore refuses deletions', () => {
    it.each([
        ['login', deleteLogins],
        ['Space', deleteSpace],
    ])('the next launch removes the secret of a deleted %s', async (_subject, createThunk) => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);
        await addSpace(app, 'Work');
        jest.spyOn(app.services.secretStore, 'deleteSecret').mockRejectedValue(new Error('Keystore failure'));
        await app.dispatch(createThunk(spaceId, loginIds));
        expect(listKeystoreValues(app)).toEqual([ADA.password]);

        expect(listKeystoreValues(await restartTestApp(app))).toEqual([]);
    });
});
