import type { LoginFieldFocusedMessage, LoginSubmittedMessage } from '../../types/loginMessages';
import { isSameUsername } from '../../utils/logins/loginMatching';
import {
    createSignalSchema,
    focusSchema,
    shownFormsSchema,
    submissionSchema,
} from '../../utils/logins/loginMessageSchemas';
import type { LoginSubmission } from '../../utils/logins/loginSubmission';
import { getHttpOrigin } from '../../utils/url/url';
import { extractSite } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { ScriptMessageSender } from '../core/pageEventRouter';
import type { AppThunk, RootState } from '../core/types';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { pagesRemoved } from '../pages/pagesSlice';
import {
    clearAccountHint,
    clearRecentSignIn,
    clearRejectedSubmission,
    getAccountHint,
    getRecentSignIn,
    getRejectedSubmission,
    type RecentSignIn,
    setAccountHint,
} from './accountHints';
import { receiveHttpAuthRequest } from './httpAuthLogins';
import { fillRequested, fillRequestEnded } from './loginsSlice';
import { releasePageDraft } from './pageDrafts';
import { discardCandidates } from './saveCandidates';
import {
    acceptAttempt,
    acceptAttemptLater,
    endAllAttempts,
    endAttempt,
    getSenderAttempt,
    receiveCommit,
    receiveShownForms,
    startAttempt,
} from './submissionAttempts';

/** Returns the http(s) origin of the sender's own frame, or null for a private page or a hidden page. */
function getEligibleOrigin(state: RootState, { page, origin }: ScriptMessageSender): string | null {
    return page.isPrivate || !selectIsPageVisible(state, page.id) ? null : getHttpOrigin(origin);
}

function receiveFocus(
    { role, acceptsCode, username, constraints }: LoginFieldFocusedMessage,
    sender: ScriptMessageSender,
): AppThunk {
    const { page, messageId, isMainFrame } = sender;
    return (dispatch, getState) => {
        const origin = getEligibleOrigin(getState(), sender);
        if (!origin || !messageId) {
            dispatch(fillRequestEnded(page.id));
            return;
        }
        if (username) {
            dispatch(setAccountHint(page.id, origin, { username }));
        }
        const isCrossSite = !isMainFrame && extractSite(origin) !== extractSite(page.url);
        dispatch(
            fillRequested({
                pageId: page.id,
                spaceId: page.spaceId,
                messageId,
                origin,
                isCrossSite,
                role,
                acceptsCode,
                constraints,
            }),
        );
    };
}

/** Frames run in separate processes, so one's blur can arrive after another's focus. */
function receiveBlur({ page, origin }: ScriptMessageSender): AppThunk {
    return (dispatch, getState) => {
        if (getState().logins.fillRequest?.origin === getHttpOrigin(origin)) {
            dispatch(fillRequestEnded(page.id));
        }
    };
}

/** True if the account that just gave its password is asked for something else, such as a memorable word. */
function isSecondSecret({ form }: LoginSubmittedMessage, submission: LoginSubmission, signIn: RecentSignIn): boolean {
    const isSameAccount = !submission.username || isSameUsername(submission.username, signIn.username);
    const isOtherField = !form.hasUsernameField && form.passwordFieldName !== signIn.passwordFieldName;
    return isSameAccount && isOtherField && !submission.isNewPassword;
}

/** A site can return a rejected form with its password. Any other prefilled password is the page's, not the user's. */
function adoptReturnedPassword(
    message: LoginSubmittedMessage,
    rejected: LoginSubmission | null,
): LoginSubmittedMessage {
    if (!rejected || rejected.password !== message.prefilledPassword) {
        return message;
    }
    const { password, oldPassword, isNewPassword } = rejected;
    return {
        ...message,
        currentPassword: message.currentPassword || (isNewPassword ? oldPassword : password),
        newPassword: message.newPassword || (isNewPassword ? password : ''),
        isPasswordFilled: message.isPasswordFilled || rejected.isPasswordFilled,
    };
}

function receiveSubmission(message: LoginSubmittedMessage, sender: ScriptMessageSender): AppThunk {
    const { form, email } = message;
    const { id: pageId, spaceId } = sender.page;
    const formUsername = message.username || email;
    return (dispatch, getState) => {
        const origin = getEligibleOrigin(getState(), sender);
        if (!origin) {
            return;
        }
        if (formUsername) {
            dispatch(setAccountHint(pageId, origin, { username: formUsername }));
        }
        const rejected = dispatch(getRejectedSubmission(pageId, origin));
        const { currentPassword, newPassword, isPasswordFilled } = adoptReturnedPassword(message, rejected);
        const submission: LoginSubmission = {
            origin,
            username: dispatch(getAccountHint(pageId, origin))?.username ?? '',
            isUsernameCertain: formUsername !== '',
            email,
            password: newPassword || currentPassword,
            isNewPassword: newPassword !== '',
            isPasswordFilled,
            oldPassword: newPassword ? currentPassword : '',
        };
        const signIn = dispatch(getRecentSignIn(pageId, origin));
        if (submission.password && !(signIn && isSecondSecret(message, submission, signIn))) {
            dispatch(startAttempt({ pageId, spaceId, isMainFrame: sender.isMainFrame, submission, form }));
        }
    };
}

/** The engine reports no navigation of a subframe, and one that its page removes loads no further document. */
function receiveUnload(sender: ScriptMessageSender): AppThunk {
    return dispatch => {
        const attempt = dispatch(getSenderAttempt(sender));
        if (attempt && !attempt.isAccepted && !sender.isMainFrame) {
            dispatch(acceptAttemptLater(attempt));
        }
    };
}

/** An unanswered offer and an account hint outlive the document, since signing in navigates. */
function releaseDocumentState(pageId: string): AppThunk {
    return dispatch => {
        dispatch(fillRequestEnded(pageId));
        dispatch(discardCandidates(candidate => candidate.pageId === pageId && candidate.isDeclined));
    };
}

/** Turns the login content script's messages into fill requests and save offers. */
export function handleLoginMessages(context: EffectContext): void {
    const { dispatch, onScriptMessage, onDocumentEnded, onPageEvent, onAction, addCleanup } = context;
    onScriptMessage(focusSchema, (message, sender) => dispatch(receiveFocus(message, sender)));
    onScriptMessage(submissionSchema, (message, sender) => dispatch(receiveSubmission(message, sender)));
    onScriptMessage(shownFormsSchema, (message, sender) => dispatch(receiveShownForms(message, sender)));
    onScriptMessage(createSignalSchema('loginFieldBlurred'), (_message, sender) => dispatch(receiveBlur(sender)));
    onScriptMessage(createSignalSchema('loginDocumentUnloaded'), (_message, sender) => dispatch(receiveUnload(sender)));
    onScriptMessage(
        createSignalSchema('loginAttemptEnded'),
        (_message, sender) => dispatch(getSenderAttempt(sender))?.form && dispatch(endAttempt(sender.page.id)),
    );

    onDocumentEnded(pageId => dispatch(releaseDocumentState(pageId)));
    onPageEvent('navigationCommitted', event => dispatch(receiveCommit(event)));
    onPageEvent('loadFailed', ({ pageId }) => {
        dispatch(releaseDocumentState(pageId));
        dispatch(endAttempt(pageId));
    });
    // A sign-in pop-up closes itself on success. Its attempt therefore outlives the page.
    onPageEvent('windowClosed', ({ pageId }) => dispatch(acceptAttempt(pageId)));
    onPageEvent(
        'requestOpened',
        ({ pageId, request }) => request.kind === 'httpAuth' && dispatch(receiveHttpAuthRequest(pageId, request)),
    );
    onAction(pagesRemoved, pageIds => {
        for (const pageId of pageIds) {
            dispatch(releaseDocumentState(pageId));
            dispatch(releasePageDraft(pageId));
            dispatch(clearAccountHint(pageId));
            dispatch(clearRecentSignIn(pageId));
            dispatch(clearRejectedSubmission(pageId));
        }
    });
    addCleanup(() => {
        dispatch(endAllAttempts());
        dispatch(discardCandidates(() => true));
    });
}
