import type { LoginSecrets, SecretChanges, StoredSecrets } from '../../types/logins';
import { isSameTotpSecret } from './totp';

function mergeNotes(first: string, second: string): string {
    if (first.includes(second)) {
        return first;
    }
    return second.includes(first) ? second : `${first}\n\n${second}`;
}

export function areTotpSecretsInConflict(firstUri: string | null, secondUri: string | null): boolean {
    return Boolean(firstUri && secondUri && !isSameTotpSecret(firstUri, secondUri));
}

/**
 * Returns what changes when `incoming` is added to a login, losing nothing that is readable: notes are joined, and a
 * replaced TOTP secret moves into the note. An empty incoming value changes nothing.
 */
export function mergeSecrets(stored: StoredSecrets, incoming: LoginSecrets): SecretChanges {
    const changes: SecretChanges = {};
    if (incoming.password && incoming.password !== stored.password) {
        changes.password = incoming.password;
    }
    const replacesTotp = areTotpSecretsInConflict(stored.totpUri, incoming.totpUri);
    if (replacesTotp || (incoming.totpUri && !stored.totpUri)) {
        changes.totpUri = incoming.totpUri;
    }
    const replacedTotpNote = replacesTotp ? `Previous one-time code: ${stored.totpUri}` : '';
    const note = [stored.note ?? '', incoming.note, replacedTotpNote].reduce(mergeNotes);
    if (note && note !== stored.note) {
        changes.note = note;
    }
    return changes;
}
