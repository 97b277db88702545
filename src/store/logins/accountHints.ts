import { SIGN_IN_TIMEOUT_MS } from '../../constants/loginLimits';
import { type AccountHint } from '../../utils/logins/loginMatching';
import { extractSite } from '../../utils/url/urlHost';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';

interface StoredHint extends AccountHint {
    site: string;
    expiresAt: number;
}

const getHintsByPageId = definePerStoreValue(() => new Map<string, StoredHint>());

/** Returns the account that the user last named in this page on the site of `origin`, as in step one of a sign-in. */
export function getAccountHint(pageId: string, origin: string): AppThunk<AccountHint | null> {
    return dispatch => {
        const hint = dispatch(getHintsByPageId()).get(pageId);
        return hint?.site === extractSite(origin) && Date.now() < hint.expiresAt ? hint : null;
    };
}

export function setAccountHint(pageId: string, origin: string, { username, loginId }: AccountHint): AppThunk {
    return dispatch => {
        // A page reports a username that was just filled, which must not erase the choice of login.
        const previousHint = dispatch(getAccountHint(pageId, origin));
        const previousLoginId = previousHint?.username === username ? previousHint.loginId : undefined;
        dispatch(getHintsByPageId()).set(pageId, {
            username,
            loginId: loginId ?? previousLoginId,
            site: extractSite(origin),
            expiresAt: Date.now() + SIGN_IN_TIMEOUT_MS,
        });
    };
}

export function clearAccountHint(pageId: string): AppThunk {
    return dispatch => {
        dispatch(getHintsByPageId()).delete(pageId);
    };
}
