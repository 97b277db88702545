import { deleteLoginRows, readSiteLogins, updateLoginRows } from '../../storage/logins';
import { prepareNewLogin, readPassword, writePasswords } from '../../storage/loginSecrets';
import type { LoginFillReply, PatternLimits } from '../../types/loginMessages';
import type { FillRequest, LoginTarget } from '../../types/loginOffers';
import type { SavedLogin } from '../../types/logins';
import { logError } from '../../utils/log';
import { generatePassword } from '../../utils/logins/generatePassword';
import { isSameUsername, rankLogins } from '../../utils/logins/loginMatching';
import { patternLimitsSchema } from '../../utils/logins/loginMessageSchemas';
import { RefusalError } from '../../utils/refusalError';
import { extractHostname } from '../../utils/url/urlHost';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { callContentScript } from '../pages/callContentScript';
import { selectIsUrlUnverified } from '../permissions/certificateExceptions';
import { getAccountHint, getRecentSignIn, setAccountHint } from './accountHints';
import { enqueueLoginWrite } from './loginQueue';
import { selectLoginSpaceName, selectVisibleFillRequest } from './loginSelectors';
import { fillRequestEnded } from './loginsSlice';
import { computeOneTimeCode } from './oneTimeCodes';
import { readPageDraft, setPageDraft } from './pageDrafts';

/**
 * Lists the logins that a target may be given, best match first. Reads no secret. An unverified certificate does not
 * show that its host belongs to a site, so such a host gets only its own logins.
 */
export function listOfferedLogins({ pageId, spaceId, origin }: LoginTarget): AppThunk<Promise<SavedLogin[]>> {
    return async (dispatch, getState, { database }) => {
        const siteLogins = await readSiteLogins(database, spaceId, [origin]);
        const logins = selectIsUrlUnverified(getState(), pageId, origin)
            ? siteLogins.filter(login => extractHostname(login.origin) === extractHostname(origin))
            : siteLogins;
        return rankLogins(logins, origin, dispatch(getAccountHint(pageId, origin)));
    };
}

/** The time of last use only orders the offered logins, so a failure to store it is not shown. */
export function recordLoginUse({ id, spaceId }: SavedLogin): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { database }) =>
        updateLoginRows(database, spaceId, [id], { lastUsedAt: Date.now() }).catch(error =>
            logError(`Failed to store lastUsedAt for loginId=${id}`, error),
        );
}

/** Returns `request` or its renewal: a tap on the focused field sends the same request with a new `messageId`. */
function selectPendingRequest(state: RootState, { pageId, origin, role }: FillRequest): FillRequest | null {
    const pending = selectVisibleFillRequest(state);
    return pending?.pageId === pageId && pending.origin === origin && pending.role === role ? pending : null;
}

/** The only path by which a password reaches a page. Sends nothing if `request` is no longer pending. */
function sendReply(request: FillRequest, reply: LoginFillReply): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services }) => {
        const pending = selectPendingRequest(getState(), request);
        if (!pending) {
            return false;
        }
        dispatch(fillRequestEnded(pending.pageId));
        return services.webEngine.replyToMessage(pending.pageId, pending.messageId, JSON.stringify(reply));
    };
}

/** Refuses a login that is not offered to `target`. */
export function readOfferedLogin(
    target: LoginTarget,
    loginId: string,
): AppThunk<Promise<{ login: SavedLogin; password: string }>> {
    return async (dispatch, _getState, { services }) => {
        const login = (await dispatch(listOfferedLogins(target))).find(({ id }) => id === loginId);
        if (!login) {
            throw new RefusalError('That login is no longer saved for this site.');
        }
        const password = await readPassword(services.secretStore, login.secretRef);
        if (password === null) {
            throw new RefusalError("That password can't be read. Type it in, and Atoll will offer to update it.");
        }
        return { login, password };
    };
}

export function fillLogin(request: FillRequest, loginId: string): AppThunk<Promise<void>> {
    return async dispatch => {
        const { login, password } = await dispatch(readOfferedLogin(request, loginId));
        if (await dispatch(sendReply(request, { type: 'fillLogin', username: login.username, password }))) {
            dispatch(setAccountHint(request.pageId, request.origin, { username: login.username, loginId }));
            await dispatch(recordLoginUse(login));
        }
    };
}

/** Stores the password as a draft before the page gets it, so that it is kept even if no submission is seen. */
function sendGeneratedPassword(request: FillRequest, patternLimits: PatternLimits | null): AppThunk<Promise<void>> {
    const { pageId, spaceId, origin, constraints } = request;
    return enqueueLoginWrite(async (dispatch, getState, { database, services }) => {
        if (!selectPendingRequest(getState(), request)) {
            return;
        }
        const draftPassword = await dispatch(readPageDraft(request));
        if (draftPassword !== null) {
            await dispatch(sendReply(request, { type: 'fillGeneratedPassword', password: draftPassword }));
            return;
        }

        const password = generatePassword(constraints, patternLimits);
        const username = dispatch(getAccountHint(pageId, origin))?.username ?? '';
        const draft = prepareNewLogin(spaceId, { origin, username, password }, true);
        await writePasswords(database, services.secretStore, [draft]);
        if (await dispatch(sendReply(request, { type: 'fillGeneratedPassword', password }))) {
            dispatch(setPageDraft(request, draft.login.id));
            const spaceName = selectLoginSpaceName(getState(), spaceId);
            dispatch(noticeShown({ message: `Password filled. ${spaceName} keeps a copy.` }));
        } else {
            await deleteLoginRows(database, spaceId, [draft.login.id]);
        }
    });
}

export function fillGeneratedPassword(request: FillRequest): AppThunk<Promise<void>> {
    const { pageId, constraints } = request;
    return async dispatch => {
        const probePattern = callContentScript(pageId, {
            entry: 'passwordPattern',
            functionName: 'probePattern',
            parameters: [constraints],
            resultSchema: patternLimitsSchema,
        });
        await dispatch(sendGeneratedPassword(request, constraints.pattern ? await dispatch(probePattern) : null));
    };
}

/** Lists the logins whose code may be filled: those of the account that is signing in, or all if the page named none. */
export function listCodeLogins(target: LoginTarget): AppThunk<Promise<SavedLogin[]>> {
    const { pageId, origin } = target;
    return async dispatch => {
        const account = dispatch(getAccountHint(pageId, origin)) ?? dispatch(getRecentSignIn(pageId, origin));
        return (await dispatch(listOfferedLogins(target)))
            .filter(login => login.totpSecretRef !== null)
            .filter(login => !account?.username || isSameUsername(login.username, account.username));
    };
}

/** Computes the code at the time of the tap. */
export function fillOneTimeCode(request: FillRequest, loginId: string): AppThunk<Promise<void>> {
    return async dispatch => {
        const isOffered = (await dispatch(listCodeLogins(request))).some(({ id }) => id === loginId);
        const oneTimeCode = isOffered ? await dispatch(computeOneTimeCode(request.spaceId, loginId)) : null;
        if (!oneTimeCode) {
            throw new RefusalError("That code can't be read. Add its setup key again in Passwords.");
        }
        await dispatch(sendReply(request, { type: 'fillOneTimeCode', code: oneTimeCode.code }));
    };
}
