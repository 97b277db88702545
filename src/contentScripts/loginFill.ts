import type { LoginFieldFocusedMessage, LoginFieldRole, LoginFillReply } from '../types/loginMessages';
import { postRequest } from './appBridge';
import { markEdited, readFieldValue } from './loginCapture';
import { isVisible } from './loginDom';
import { findRelatedLoginFields, type LoginField } from './loginFields';

// React defines `value` on each input and ignores an input event if the value went through that setter.
const setNativeValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')?.set;

function setInputValue(input: HTMLInputElement, value: string): void {
    setNativeValue?.call(input, value);
    input.dispatchEvent(new InputEvent('input', { bubbles: true, composed: true, inputType: 'insertReplacementText' }));
    input.dispatchEvent(new Event('change', { bubbles: true }));
}

function isFillable(input: HTMLInputElement): boolean {
    // Some pages keep an empty field read-only until it gets focus.
    return isVisible(input) && !input.disabled && !(input.readOnly && input.value);
}

/** Roles are read again, since the page may have changed after the request. */
function applyReply(focusedInput: HTMLInputElement, reply: LoginFillReply): void {
    const fields = findRelatedLoginFields(focusedInput).filter(field => isFillable(field.element));
    const focusedRole = fields.find(field => field.element === focusedInput)?.role;
    const listInputs = (role: LoginFieldRole): HTMLInputElement[] =>
        fields.filter(field => field.role === role).map(field => field.element);

    markEdited(focusedInput);
    const usernameInput = focusedRole === 'username' ? focusedInput : listInputs('username').at(-1);
    if (reply.type === 'fillLogin' && reply.username && usernameInput) {
        setInputValue(usernameInput, reply.username);
    }
    const isNewPassword = reply.type === 'fillGeneratedPassword' || focusedRole === 'newPassword';
    for (const input of listInputs(isNewPassword ? 'newPassword' : 'currentPassword')) {
        setInputValue(input, reply.password);
    }
}

/** Tells the app that `field` has focus, and fills its form if the app replies. */
export async function requestFill({ element, role }: LoginField, relatedFields: LoginField[]): Promise<void> {
    const reply = await postRequest<LoginFieldFocusedMessage>({
        type: 'loginFieldFocused',
        role,
        username: readFieldValue(relatedFields, 'username'),
        maxLength: element.maxLength > 0 ? element.maxLength : null,
    });
    if (reply) {
        applyReply(element, JSON.parse(reply));
    }
}
