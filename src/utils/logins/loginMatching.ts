import type { LoginAccount, SavedLogin } from '../../types/logins';
import { extractSite } from '../url/urlHost';

/** The account that the user has already named on this page, by typing it or by choosing a login. */
export interface AccountHint {
    username: string;
    loginId?: string;
}

/** A Space holds at most one login, apart from drafts, for each key. */
export function getAccountKey({ origin, username }: LoginAccount): string {
    return `${origin} ${username}`;
}

/** Ignores case, since a phone keyboard often capitalizes the first letter. */
export function isSameUsername(first: string, second: string): boolean {
    return first.toLowerCase() === second.toLowerCase();
}

/** True within one registrable domain, unless that would take an https login to an http page. */
function canOfferLogin(loginOrigin: string, pageOrigin: string): boolean {
    const isDowngrade = loginOrigin.startsWith('https:') && !pageOrigin.startsWith('https:');
    return !isDowngrade && extractSite(loginOrigin) === extractSite(pageOrigin);
}

/** Returns the logins to offer to `pageOrigin`: the hinted account, then the exact origin, then the last used. */
export function rankLogins(logins: SavedLogin[], pageOrigin: string, hint: AccountHint | null): SavedLogin[] {
    const criteria: ((login: SavedLogin) => boolean | number)[] = [
        login => login.id === hint?.loginId,
        login => hint !== null && isSameUsername(login.username, hint.username),
        login => login.origin === pageOrigin,
        login => login.username === hint?.username,
        login => !login.isDraft,
        login => login.lastUsedAt ?? 0,
    ];
    return logins
        .filter(login => canOfferLogin(login.origin, pageOrigin))
        .sort((first, second) => {
            const getScore = criteria.find(criterion => criterion(first) !== criterion(second));
            return getScore ? Number(getScore(second)) - Number(getScore(first)) : 0;
        });
}
