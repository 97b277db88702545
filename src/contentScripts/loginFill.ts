import { NO_PASSWORD_CONSTRAINTS } from '../constants/passwordCharacters';
import type { FocusedFieldRole, LoginFieldFocusedMessage, LoginFillReply } from '../types/loginMessages';
import { postRequest } from './appBridge';
import { markEdited } from './loginCapture';
import { readPasswordConstraints } from './loginConstraints';
import { findLoginForm, listInputs, type LoginForm } from './loginFields';
import { readUsername, recordValue } from './loginValues';
import { isFillable } from './loginVisibility';

const BUBBLING = { bubbles: true, composed: true };

// React defines `value` on each input and ignores an input event if the value went through that setter.
const setNativeValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')?.set;

/** Sets a value with the events that typing it sends. The focus stays where it is, and with it the keyboard. */
function typeValue(input: HTMLInputElement, value: string, source: 'user' | 'savedLogin' = 'user'): void {
    const hasFocus = (input.getRootNode() as Document | ShadowRoot).activeElement === input;
    // A phone's keyboard reports its keys as unidentified too.
    const keyOptions = { ...BUBBLING, key: 'Unidentified' };
    const inputOptions = { ...BUBBLING, inputType: 'insertText', data: value };
    if (!hasFocus) {
        input.dispatchEvent(new FocusEvent('focus'));
        input.dispatchEvent(new FocusEvent('focusin', BUBBLING));
    }
    input.dispatchEvent(new KeyboardEvent('keydown', keyOptions));
    input.dispatchEvent(new KeyboardEvent('keypress', keyOptions));
    input.dispatchEvent(new InputEvent('beforeinput', inputOptions));
    setNativeValue?.call(input, value);
    recordValue(input, source);
    input.dispatchEvent(new InputEvent('input', inputOptions));
    input.dispatchEvent(new KeyboardEvent('keyup', keyOptions));
    input.dispatchEvent(new Event('change', BUBBLING));
    if (!hasFocus) {
        input.dispatchEvent(new FocusEvent('blur'));
        input.dispatchEvent(new FocusEvent('focusout', BUBBLING));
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

/** The form is read again, since the page may have changed after the request. */
function applyReply(focusedInput: HTMLInputElement, reply: LoginFillReply): void {
    const form = findLoginForm(focusedInput);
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

/** Tells the app that `input` has focus, and fills its form if the app replies. */
export async function requestFill(input: HTMLInputElement, role: FocusedFieldRole, form: LoginForm): Promise<void> {
    const [generatedInput] = listGeneratedPasswordInputs(form, input);
    const reply = await postRequest<LoginFieldFocusedMessage>({
        type: 'loginFieldFocused',
        role,
        username: readUsername(form, input),
        constraints: generatedInput ? readPasswordConstraints(generatedInput) : NO_PASSWORD_CONSTRAINTS,
    });
    if (reply) {
        applyReply(input, JSON.parse(reply));
    }
}
