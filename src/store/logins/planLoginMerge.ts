import { readOptionalSecret, readStoredSecrets } from '../../storage/loginSecrets';
import type { SavedLogin, SecretChanges } from '../../types/logins';
import type { SecretStore } from '../../types/persistence';
import { areTotpSecretsInConflict, mergeSecrets } from '../../utils/logins/loginMerge';

/** Resolves null if any secret of `login` is unreadable. */
async function readAllSecrets(secretStore: SecretStore, login: SavedLogin): Promise<Required<SecretChanges> | null> {
    const { password, note, totpUri } = await readStoredSecrets(secretStore, login);
    const previousPassword = await readOptionalSecret(secretStore, login.previousSecretRef);
    const isReadable = password !== null && previousPassword !== null && note !== null && totpUri !== null;
    return isReadable ? { password, previousPassword, note, totpUri } : null;
}

/** Resolves the changes that give `targetLogin` every secret of `login`, or null if it cannot hold them all. */
export async function planLoginMerge(
    secretStore: SecretStore,
    login: SavedLogin,
    targetLogin: SavedLogin,
): Promise<SecretChanges | null> {
    const source = await readAllSecrets(secretStore, login);
    const target = await readAllSecrets(secretStore, targetLogin);
    if (!source || source.password !== target?.password || areTotpSecretsInConflict(source.totpUri, target.totpUri)) {
        return null;
    }
    const { previousPassword } = source;
    if (!previousPassword || previousPassword === target.previousPassword) {
        return mergeSecrets(target, source);
    }
    return target.previousPassword ? null : { ...mergeSecrets(target, source), previousPassword };
}
