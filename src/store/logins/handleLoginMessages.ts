import * as v from 'valibot';
import { MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '../../constants/loginLimits';
import type {
    LoginFieldBlurredMessage,
    LoginFieldFocusedMessage,
    LoginSubmittedMessage,
} from '../../types/loginMessages';
import { createIntegerSchema } from '../../utils/integerSchema';
import { getHttpOrigin } from '../../utils/url/url';
import type { EffectContext } from '../core/effectContext';
import type { ScriptMessageSender } from '../core/pageEventRouter';
import type { AppThunk, RootState } from '../core/types';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { pagesRemoved } from '../pages/pagesSlice';
import { clearAccountHint, getAccountHint, setAccountHint } from './accountHints';
import { fillRequested, fillRequestEnded } from './loginsSlice';
import { discardCandidates } from './saveCandidates';
import { offerToSave } from './saveThunks';

const usernameSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_USERNAME_LENGTH));
const passwordSchema = v.pipe(v.string(), v.maxLength(MAX_PASSWORD_LENGTH));

const focusSchema: v.GenericSchema<unknown, LoginFieldFocusedMessage> = v.object({
    type: v.literal('loginFieldFocused'),
    role: v.picklist(['username', 'currentPassword', 'newPassword']),
    username: usernameSchema,
    maxLength: v.nullable(createIntegerSchema(1)),
});

const blurSchema: v.GenericSchema<unknown, LoginFieldBlurredMessage> = v.object({
    type: v.literal('loginFieldBlurred'),
});

const submissionSchema: v.GenericSchema<unknown, LoginSubmittedMessage> = v.object({
    type: v.literal('loginSubmitted'),
    username: usernameSchema,
    currentPassword: passwordSchema,
    newPassword: passwordSchema,
});

/** Returns the sender's http(s) origin, or null for a private page, a hidden page or a cross-origin frame. */
function getEligibleOrigin(state: RootState, { page, origin, isMainFrame }: ScriptMessageSender): string | null {
    if (page.isPrivate || !selectIsPageVisible(state, page.id)) {
        return null;
    }
    const httpOrigin = getHttpOrigin(origin);
    return isMainFrame || httpOrigin === getHttpOrigin(page.url) ? httpOrigin : null;
}

function receiveFocus({ role, username, maxLength }: LoginFieldFocusedMessage, sender: ScriptMessageSender): AppThunk {
    const { page, messageId } = sender;
    return (dispatch, getState) => {
        const origin = getEligibleOrigin(getState(), sender);
        if (!origin || !messageId) {
            dispatch(fillRequestEnded(page.id));
            return;
        }
        if (username) {
            dispatch(setAccountHint(page.id, origin, { username }));
        }
        dispatch(fillRequested({ pageId: page.id, spaceId: page.spaceId, messageId, origin, role, maxLength }));
    };
}

function receiveSubmission(message: LoginSubmittedMessage, sender: ScriptMessageSender): AppThunk<Promise<void>> {
    const { id: pageId, spaceId } = sender.page;
    return async (dispatch, getState) => {
        const origin = getEligibleOrigin(getState(), sender);
        if (!origin) {
            return;
        }
        if (message.username) {
            dispatch(setAccountHint(pageId, origin, { username: message.username }));
        }
        const username = dispatch(getAccountHint(pageId, origin))?.username ?? '';
        const password = message.newPassword || message.currentPassword;
        const oldPassword = message.newPassword ? message.currentPassword : '';
        if (password) {
            dispatch(fillRequestEnded(pageId));
            await dispatch(offerToSave(pageId, spaceId, { origin, username, password, oldPassword }));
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
    onScriptMessage(blurSchema, (_message, { page }) => dispatch(fillRequestEnded(page.id)));
    onScriptMessage(submissionSchema, (message, sender) => dispatch(receiveSubmission(message, sender)));

    onDocumentEnded(pageId => dispatch(releaseDocumentState(pageId)));
    onPageEvent('loadFailed', (_event, page) => dispatch(releaseDocumentState(page.id)));
    onAction(pagesRemoved, pageIds => {
        for (const pageId of pageIds) {
            dispatch(releaseDocumentState(pageId));
            dispatch(clearAccountHint(pageId));
        }
    });
    addCleanup(() => dispatch(discardCandidates(() => true)));
}
