import type { LoginFieldFocusedMessage } from './loginMessages';

/** A frame or a server that takes a login. The engine reported `origin`. */
export interface LoginTarget {
    pageId: string;
    spaceId: string;
    origin: string;
}

/** A focused field that awaits a reply. */
export interface FillRequest
    extends LoginTarget, Pick<LoginFieldFocusedMessage, 'role' | 'acceptsCode' | 'constraints'> {
    messageId: string;
    /** True for a frame of another site than the page's. */
    isCrossSite: boolean;
}

export interface AccountChoice {
    username: string;
    /** The login whose password would be replaced, or null for a new login. */
    updatedLoginId: string | null;
}

/** What the user is shown of a submitted login. Its password is kept apart, outside Redux. */
export interface SaveOffer extends LoginTarget, AccountChoice {
    candidateId: string;
    /** The accounts that the user must pick from. Empty if the account is certain. */
    accountChoices: AccountChoice[];
}
