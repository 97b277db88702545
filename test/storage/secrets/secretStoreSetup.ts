import { addLogin } from '../../../src/store/logins/manageThunks';
import { unlockPasswords } from '../../../src/store/logins/passwordLock';
import { selectCurrentSpaceId } from '../../../src/store/spaces/spaceSelectors';
import { ADA } from '../../fixtures/logins';
import { startEncryptedApp, TOTP_URI } from '../../fixtures/secrets';

export const KEY_REF = expect.stringMatching(/^encryption-key-/);

export const rejectRead = () => Promise.reject(new Error('Keystore is busy'));

export async function startWithAda() {
    const app = await startEncryptedApp();
    const spaceId = selectCurrentSpaceId(app.getState());
    await app.dispatch(addLogin(spaceId, { ...ADA, note: 'ada-note', totpUri: TOTP_URI }));
    await app.dispatch(unlockPasswords(spaceId));
    return { app, spaceId };
}
