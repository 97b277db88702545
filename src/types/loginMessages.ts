export type LoginFieldRole = 'username' | 'currentPassword' | 'newPassword';

/** A request: the app may answer it with a `LoginFillReply` after a tap in its own UI. */
export interface LoginFieldFocusedMessage {
    type: 'loginFieldFocused';
    role: LoginFieldRole;
    /** The value of the form's username field, or empty. */
    username: string;
    /** The field's `maxlength`, or null if it has none. */
    maxLength: number | null;
}

export interface LoginFieldBlurredMessage {
    type: 'loginFieldBlurred';
}

/** A value is empty if the form has no such field. Step one of a two-step sign-in has only `username`. */
export interface LoginSubmittedMessage {
    type: 'loginSubmitted';
    username: string;
    currentPassword: string;
    newPassword: string;
}

export type LoginFillReply =
    { type: 'fillLogin'; username: string; password: string } | { type: 'fillGeneratedPassword'; password: string };
