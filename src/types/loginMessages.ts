export type LoginFieldRole = 'username' | 'currentPassword' | 'newPassword';

/** What a field declares about the passwords that it accepts. */
export interface PasswordConstraints {
    minLength: number | null;
    maxLength: number | null;
    /** The `passwordrules` attribute, or empty. */
    rules: string;
    /** The `pattern` attribute, or empty. */
    pattern: string;
}

/** A length and the characters with which a password matches a `pattern`. */
export interface PatternLimits {
    length: number;
    characters: string;
}

/** A request: the app may answer it with a `LoginFillReply` after a tap in its own UI. */
export interface LoginFieldFocusedMessage {
    type: 'loginFieldFocused';
    /** Null for a field that takes only a one-time code. */
    role: LoginFieldRole | null;
    acceptsCode: boolean;
    /** The value of the form's username field, or empty. */
    username: string;
    constraints: PasswordConstraints;
}

/** Enough of a form to recognize it in the document that answers its submission. */
export interface LoginFormSummary {
    kind: 'signIn' | 'signUp' | 'passwordChange';
    hasUsernameField: boolean;
    /** The name of the form's first password field, or empty. */
    passwordFieldName: string;
}

/** A value is empty if the form has no such field. Step one of a two-step sign-in has only `username`. */
export interface LoginSubmittedMessage {
    type: 'loginSubmitted';
    form: LoginFormSummary;
    username: string;
    /** The email address of a sign-up that also has a username. */
    email: string;
    currentPassword: string;
    newPassword: string;
    /** True if the submitted password contains a saved one that the app filled. */
    isPasswordFilled: boolean;
    /** The password in the page's markup, if the user left it unchanged. */
    prefilledPassword?: string;
}

/** `wrongPassword`: a message says so. `invalidForm`: any other error is shown beside a password field. */
export type LoginError = 'wrongPassword' | 'invalidForm';

/** Sent after a document loads, and after a submission that loads none. */
export interface LoginFormsShownMessage {
    type: 'loginFormsShown';
    /** The visible forms that have a password field. */
    forms: LoginFormSummary[];
    error: LoginError | null;
    isNewDocument: boolean;
}

/**
 * `loginAttemptEnded`: the user has left the last submission, or it timed out, so later events say nothing about it.
 * `loginDocumentUnloaded`: the document of the last submission was unloaded.
 */
export interface LoginSignalMessage {
    type: 'loginFieldBlurred' | 'loginAttemptEnded' | 'loginDocumentUnloaded';
}

export type LoginFillReply =
    | { type: 'fillLogin'; username: string; password: string }
    | { type: 'fillGeneratedPassword'; password: string }
    | { type: 'fillOneTimeCode'; code: string };
