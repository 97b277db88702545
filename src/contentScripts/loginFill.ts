import type { LoginFieldFocusedMessage, LoginFillReply, PasswordConstraints } from '../types/loginMessages';
import { postRequest } from './appBridge';
import { markEdited } from './loginCapture';
import { getRoot } from './loginDom';
import { findLoginForm, listInputs, type LoginForm } from './loginFields';
import { readUsername, recordValue } from './loginValues';
import { isFillable } from './loginVisibility';

// React defines `value` on each input and ignores an input event if the value went through that setter.
const setNativeValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')?.set;

/** Sets a value with the events that typing it sends. The focus stays where it is, and with it the keyboard. */
function typeValue(input: HTMLInputElement, value: string, source: 'user' | 'savedLogin' = 'user'): void {
    const hasFocus = getRoot(input).activeElement === input;
    const sendEvents = (EventClass: new (type: string, options: EventInit) => Event, ...types: string[]): void => {
        for (const type of types) {
            // A phone's keyboard reports its keys as unidentified too.
            const options = { composed: true, key: 'Unidentified', inputType: 'insertText', data: value };
            input.dispatchEvent(new EventClass(type, { ...options, bubbles: type !== 'focus' && type !== 'blur' }));
        }
    };
    if (!hasFocus) {
        sendEvents(FocusEvent, 'focus', 'focusin');
    }
    sendEvents(KeyboardEvent, 'keydown', 'keypress');
    sendEvents(InputEvent, 'beforeinput');
    setNativeValue?.call(input, value);
    recordValue(input, source);
    sendEvents(InputEvent, 'input');
    sendEvents(KeyboardEvent, 'keyup');
    sendEvents(Event, 'change');
    if (!hasFocus) {
        sendEvents(FocusEvent, 'blur', 'focusout');
    }
}

/** A saved password goes into one current-password field. A form that has none may be a misread sign-in. */
function listSavedPasswordInputs(form: LoginForm, focusedInput: HTMLInputElement): HTMLInputElement[] {
    const currentInputs = listInputs(form, 'currentPassword').filter(isFillable);
    if (currentInputs.length === 0) {
        return listInputs(form, 'newPassword').filter(isFillable);
    }
    return [currentInputs.includes(focusedInput) ? focusedInput : currentInputs[0]];
}

/** Unless the form has a new password and its confirmation, the focused password may be a misread new one. */
function listGeneratedPasswordInputs(form: LoginForm, focusedInput: HTMLInputElement): HTMLInputElement[] {
    const newInputs = listInputs(form, 'newPassword').filter(isFillable);
    const isMisread = newInputs.length < 2 && listInputs(form, 'currentPassword').includes(focusedInput);
    return isMisread && isFillable(focusedInput) ? [focusedInput, ...newInputs] : newInputs;
}

function fillCode(inputs: HTMLInputElement[], code: string): void {
    inputs.forEach((input, index) => typeValue(input, inputs.length === 1 ? code : code.charAt(index)));
}

/** A masked field that was not read as a password can still be filled as one, in case that was wrong. */
function findFillableForm(input: HTMLInputElement): LoginForm {
    const form = findLoginForm(input);
    if (input.type === 'password' && !form.fields.some(({ element }) => element === input)) {
        form.fields.push({ element: input, role: 'currentPassword' });
    }
    return form;
}

/** The form is read again, since the page may have changed after the request. */
function applyReply(focusedInput: HTMLInputElement, reply: LoginFillReply): void {
    const form = findFillableForm(focusedInput);
    if (reply.type === 'fillOneTimeCode') {
        fillCode(form.codeInputs, reply.code);
        return;
    }
    markEdited(focusedInput);
    if (reply.type === 'fillGeneratedPassword') {
        listGeneratedPasswordInputs(form, focusedInput).forEach(input => typeValue(input, reply.password));
        return;
    }
    const usernameInputs = listInputs(form, 'username').filter(isFillable);
    const usernameInput = usernameInputs.includes(focusedInput) ? focusedInput : usernameInputs.at(-1);
    if (reply.username && usernameInput) {
        typeValue(usernameInput, reply.username);
    }
    listSavedPasswordInputs(form, focusedInput).forEach(input => typeValue(input, reply.password, 'savedLogin'));
}

function readPasswordConstraints(input: HTMLInputElement): PasswordConstraints {
    return {
        minLength: input.minLength > 0 ? input.minLength : null,
        maxLength: input.maxLength > 0 ? input.maxLength : null,
        rules: input.getAttribute('passwordrules') ?? '',
        pattern: input.pattern,
    };
}

/** Tells the app that `input` has focus, and fills its form if the app replies. Returns false for an unrelated input. */
export function requestFill(input: HTMLInputElement): boolean {
    const form = findFillableForm(input);
    const role = form.fields.find(({ element }) => element === input)?.role ?? null;
    const acceptsCode = form.codeInputs.length > 0;
    if (!role && !acceptsCode) {
        return false;
    }
    const [generatedInput = input] = listGeneratedPasswordInputs(form, input);
    postRequest<LoginFieldFocusedMessage>({
        type: 'loginFieldFocused',
        role,
        acceptsCode,
        username: readUsername(form, input),
        constraints: readPasswordConstraints(generatedInput),
    }).then(reply => reply && applyReply(input, JSON.parse(reply)));
    return true;
}
