import { deleteLoginRows, readSiteLogins, updateLoginRows } from '../../storage/logins';
import { prepareNewLogin, readPassword, writePasswords } from '../../storage/loginSecrets';
import type { LoginFillReply } from '../../types/loginMessages';
import type { FillRequest, SavedLogin } from '../../types/logins';
import { logError } from '../../utils/log';
import { generatePassword } from '../../utils/logins/generatePassword';
import { rankLogins } from '../../utils/logins/loginMatching';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { getAccountHint, setAccountHint } from './accountHints';
import { enqueueLoginWrite } from './loginQueue';
import { selectLoginSpaceName, selectVisibleFillRequest } from './loginSelectors';
import { fillRequestEnded } from './loginsSlice';

/** Lists the logins that `request` may be answered with, best match first. Reads no secret. */
export function listOfferedLogins({ pageId, spaceId, origin }: FillRequest): AppThunk<Promise<SavedLogin[]>> {
    return async (dispatch, _getState, { database }) =>
        rankLogins(await readSiteLogins(database, spaceId, [origin]), origin, dispatch(getAccountHint(pageId, origin)));
}

/** The time of last use only orders the offered logins, so a failure to store it is not shown. */
export function recordLoginUse({ id, spaceId }: SavedLogin): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { database }) =>
        updateLoginRows(database, spaceId, [id], { lastUsedAt: Date.now() }).catch(error =>
            logError(`Failed to store lastUsedAt for loginId=${id}`, error),
        );
}

/** The only path by which a password reaches a page. Sends nothing if `request` has ended or been replaced. */
function sendReply(request: FillRequest, reply: LoginFillReply): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services }) => {
        if (selectVisibleFillRequest(getState()) !== request) {
            return false;
        }
        dispatch(fillRequestEnded(request.pageId));
        return services.webEngine.replyToMessage(request.pageId, request.messageId, JSON.stringify(reply));
    };
}

export function fillLogin(request: FillRequest, loginId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const login = (await dispatch(listOfferedLogins(request))).find(({ id }) => id === loginId);
        if (!login) {
            throw new RefusalError('That login is no longer saved for this site.');
        }
        const password = await readPassword(services.secretStore, login.secretRef);
        if (password === null) {
            throw new RefusalError("That password can't be read. Type it in, and Atoll will offer to update it.");
        }
        if (await dispatch(sendReply(request, { type: 'fillLogin', username: login.username, password }))) {
            dispatch(setAccountHint(request.pageId, request.origin, { username: login.username, loginId }));
            await dispatch(recordLoginUse(login));
        }
    };
}

/** Stores the password as a draft before the page gets it, so that it is kept even if no submission is seen. */
export function fillGeneratedPassword(request: FillRequest): AppThunk<Promise<void>> {
    const { pageId, spaceId, origin, maxLength } = request;
    return enqueueLoginWrite(async (dispatch, getState, { database, services }) => {
        if (selectVisibleFillRequest(getState()) !== request) {
            return;
        }
        const password = generatePassword(maxLength);
        const username = dispatch(getAccountHint(pageId, origin))?.username ?? '';
        const draft = prepareNewLogin(spaceId, { origin, username, password }, true);
        await writePasswords(database, services.secretStore, [draft]);
        if (await dispatch(sendReply(request, { type: 'fillGeneratedPassword', password }))) {
            dispatch(noticeShown({ message: `Strong password saved in ${selectLoginSpaceName(getState(), spaceId)}` }));
        } else {
            await deleteLoginRows(database, spaceId, [draft.login.id]);
        }
    });
}
