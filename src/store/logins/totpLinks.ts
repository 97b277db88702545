import { readSiteLogins } from '../../storage/logins';
import { prepareLoginUpdate, readStoredSecrets, writePasswords } from '../../storage/loginSecrets';
import type { SavedLogin, TotpLink } from '../../types/logins';
import { rankLogins } from '../../utils/logins/loginMatching';
import { mergeSecrets } from '../../utils/logins/loginMerge';
import { getTotpAccountName, isTappedTotpLink, parseTotpSecret } from '../../utils/logins/totp';
import { RefusalError } from '../../utils/refusalError';
import { getHttpOrigin } from '../../utils/url/url';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { selectCurrentScopeKey } from '../spaces/spaceSelectors';
import { setAccountHint } from './accountHints';
import { enqueueLoginWrite } from './loginQueue';
import { totpLinkChanged } from './totpLinkSlice';

/** A link's URL holds its secret, so it stays out of Redux and navigation params, and is released with the link. */
const urlsByLink = new WeakMap<TotpLink, string>();

export function getTotpLinkUrl(link: TotpLink): string {
    return urlsByLink.get(link) ?? '';
}

/** Opens the menu of a tapped `otpauth:` link. It lists accounts, so it does not stay over another Space. */
export function handleTotpLinks({ dispatch, getState, onPageEvent, onStateChange }: EffectContext): void {
    onPageEvent('externalNavigation', (event, page) => {
        if (isTappedTotpLink(event, page) && selectIsPageVisible(getState(), page.id)) {
            const username = getTotpAccountName(parseTotpSecret(event.url)!);
            const link = { pageId: page.id, spaceId: page.spaceId, origin: getHttpOrigin(page.url)!, username };
            urlsByLink.set(link, event.url);
            dispatch(totpLinkChanged(link));
        }
    });
    onStateChange(selectCurrentScopeKey, () => getState().totpLink && dispatch(totpLinkChanged(null)));
}

/** Lists the site's logins in the link's Space, with the account that the link names first. */
export function listTotpLinkLogins({ spaceId, origin, username }: TotpLink): AppThunk<Promise<SavedLogin[]>> {
    return async (_dispatch, _getState, { database }) => {
        const logins = await readSiteLogins(database, spaceId, [origin]);
        return rankLogins(logins, origin, { username }).filter(login => !login.isDraft);
    };
}

export function addLinkedTotp(link: TotpLink, loginId: string): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (dispatch, _getState, { database, services: { secretStore } }) => {
        const login = (await dispatch(listTotpLinkLogins(link))).find(({ id }) => id === loginId);
        const totpUri = parseTotpSecret(getTotpLinkUrl(link));
        if (!login || !totpUri) {
            throw new RefusalError('That login is no longer saved for this site.');
        }
        const changes = mergeSecrets(await readStoredSecrets(secretStore, login), { password: '', note: '', totpUri });
        await writePasswords(database, secretStore, [prepareLoginUpdate(login, changes)]);
        // The site asks for a first code next, and its field offers the hinted account's.
        dispatch(setAccountHint(link.pageId, link.origin, { username: login.username, loginId }));
    });
}
