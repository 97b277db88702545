import { exportLogins } from '../../../src/store/logins/exportThunks';
import { selectIsUnlocked } from '../../../src/store/logins/loginSelectors';
import { lockChanged } from '../../../src/store/logins/loginsSlice';
import { deleteLogins, editLogin, moveLogins, readLoginPassword } from '../../../src/store/logins/manageThunks';
import { FILE_PICKER_TIMEOUT_MS, runFilePicker, unlockPasswords } from '../../../src/store/logins/passwordLock';
import { ADA, startAppWithLogins, startUnlocked } from '../../fixtures/logins';

function leaveAndReturn(app, state) {
    app.services.appLifecycle.changeState(state);
    app.services.appLifecycle.changeState('active');
}

afterEach(() => jest.restoreAllMocks());

describe('the Passwords lock', () => {
    it.each(['inactive', 'background'])("opens although the system's prompt makes the app %s", async state => {
        const { app, spaceId } = await startAppWithLogins();
        jest.spyOn(app.services.deviceAuthenticator, 'authenticateUser').mockImplementation(async () => {
            leaveAndReturn(app, state);
            return 'authenticated';
        });

        await app.dispatch(unlockPasswords(spaceId));

        expect(selectIsUnlocked(app.getState(), spaceId)).toBe(true);
    });

    it('ignores an authentication that ends after the screen has closed', async () => {
        const { app, spaceId } = await startAppWithLogins();

        const authentication = app.dispatch(unlockPasswords(spaceId));
        app.dispatch(lockChanged(null));
        await authentication;

        expect(selectIsUnlocked(app.getState(), spaceId)).toBe(false);
    });

    it.each([
        [1_000, true],
        [FILE_PICKER_TIMEOUT_MS + 1, false],
    ])('after a file picker kept the app in the background for %i ms, is open: %s', async (durationMs, isUnlocked) => {
        const { app, spaceId } = await startUnlocked();

        await app.dispatch(
            runFilePicker(async () => {
                leaveAndReturn(app, 'background');
                const closedAt = Date.now() + durationMs;
                jest.spyOn(Date, 'now').mockReturnValue(closedAt);
            }),
        );

        expect(selectIsUnlocked(app.getState(), spaceId)).toBe(isUnlocked);
    });

    it.each([
        ['the app leaves after the timeout', 'active', 'background'],
        ['the app returns after the timeout', 'background', 'active'],
    ])('closes although a file picker never settles, if %s', async (_description, firstState, lastState) => {
        const { app, spaceId } = await startUnlocked();
        app.dispatch(runFilePicker(() => new Promise(() => {})));
        app.services.appLifecycle.changeState(firstState);
        const expiredAt = Date.now() + FILE_PICKER_TIMEOUT_MS + 1;
        jest.spyOn(Date, 'now').mockReturnValue(expiredAt);

        app.services.appLifecycle.changeState(lastState);

        expect(selectIsUnlocked(app.getState(), spaceId)).toBe(false);
    });

    it.each([
        ['read', (spaceId, loginIds) => readLoginPassword(spaceId, loginIds[0])],
        ['edit', (spaceId, loginIds) => editLogin(spaceId, loginIds[0], ADA)],
        ['move', (spaceId, loginIds) => moveLogins(spaceId, loginIds, spaceId)],
        ['delete', deleteLogins],
        ['export', spaceId => exportLogins(spaceId)],
    ])('refuses to %s after the app was in the background', async (_verb, createThunk) => {
        const { app, spaceId, loginIds } = await startUnlocked([ADA]);

        leaveAndReturn(app, 'background');

        await expect(app.dispatch(createThunk(spaceId, loginIds))).rejects.toThrow('Unlock Passwords');
    });
});
