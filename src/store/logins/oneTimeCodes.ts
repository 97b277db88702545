import { readLoginsById } from '../../storage/logins';
import { readOptionalSecret } from '../../storage/loginSecrets';
import type { OneTimeCode } from '../../types/logins';
import { generateOneTimeCode } from '../../utils/logins/totp';
import type { AppThunk } from '../core/types';

/** Resolves null unless the Space has the login and its TOTP secret is readable. Like filling, it needs no unlock. */
export function computeOneTimeCode(spaceId: string, loginId: string): AppThunk<Promise<OneTimeCode | null>> {
    return async (_dispatch, _getState, { database, services }) => {
        const login = (await readLoginsById(database, spaceId, [loginId])).at(0);
        const totpUri = login && (await readOptionalSecret(services.secretStore, login.totpSecretRef));
        return totpUri ? generateOneTimeCode(totpUri, Date.now()) : null;
    };
}
