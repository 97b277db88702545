import type { LoginFieldRole, LoginFormSummary, LoginSubmittedMessage } from '../types/loginMessages';
import { findOwnerForm } from './loginDom';
import { listInputs, type LoginForm } from './loginFields';
import { isVisible } from './loginVisibility';

/** `page` marks text that the user added to a value which the page had written, such as a row of bullets. */
type ValueSource = 'user' | 'savedLogin' | 'page';

interface EnteredValue {
    text: string;
    source: ValueSource;
}

const DECLARED_USERNAME_SELECTOR =
    'input[autocomplete~=username], input[type=hidden]:is([name=username i], [name=email i], [autocomplete=email])';

/** The last value that was typed or filled into each input. A page may since have hashed or masked it. */
const enteredValues = new WeakMap<HTMLInputElement, EnteredValue>();

export function recordValue(input: HTMLInputElement, source = enteredValues.get(input)?.source ?? 'user'): void {
    enteredValues.set(input, { text: input.value, source });
}

/** Called before an edit, to record whose text the edit keeps. */
export function recordEditStart(input: HTMLInputElement): void {
    const { value, selectionStart, selectionEnd } = input;
    if (value === '' || (selectionStart === 0 && selectionEnd === value.length)) {
        recordValue(input, 'user');
    } else if (value !== (enteredValues.get(input)?.text ?? input.defaultValue)) {
        recordValue(input, 'page');
    }
}

function readEnteredText(input: HTMLInputElement): string {
    const entered = enteredValues.get(input);
    return input.value && entered && entered.source !== 'page' ? entered.text : '';
}

function findEnteredPassword(form: LoginForm, role: LoginFieldRole): EnteredValue | undefined {
    const inputs = listInputs(form, role).filter(readEnteredText);
    return enteredValues.get(inputs.find(isVisible) ?? inputs[0]);
}

function readPrefilledPassword(form: LoginForm): string | undefined {
    const inputs = [...listInputs(form, 'newPassword'), ...listInputs(form, 'currentPassword')];
    return inputs.find(input => input.value && input.value === input.defaultValue && !enteredValues.has(input))?.value;
}

/** Returns the username next to the password, or else the account that the page declares in a hidden field. */
export function readUsername(form: LoginForm, focusedInput: HTMLInputElement): string {
    const inputs = listInputs(form, 'username').filter(input => input.value);
    const input =
        inputs.filter(isVisible).at(-1) ??
        inputs.at(-1) ??
        findOwnerForm(focusedInput)?.querySelector<HTMLInputElement>(DECLARED_USERNAME_SELECTOR);
    if (!input) {
        return '';
    }
    // A page may prefill or complete a username, but one that it masks is read as it was typed.
    const enteredText = readEnteredText(input);
    return input.value.includes(enteredText) ? input.value : enteredText;
}

export function summarizeForm(form: LoginForm): LoginFormSummary {
    const [currentInput] = listInputs(form, 'currentPassword').filter(isVisible);
    const [newInput] = listInputs(form, 'newPassword').filter(isVisible);
    const hasUsernameField = listInputs(form, 'username').some(
        input => isVisible(input) && input.matches(':read-write'),
    );
    const newPasswordKind = hasUsernameField && !currentInput ? 'signUp' : 'passwordChange';
    const passwordInput: HTMLInputElement | undefined = currentInput ?? newInput;
    return {
        kind: newInput ? newPasswordKind : 'signIn',
        hasUsernameField,
        passwordFieldName: passwordInput?.name || passwordInput?.placeholder || '',
    };
}

export function readSubmission(form: LoginForm, editedInput: HTMLInputElement): LoginSubmittedMessage {
    const currentPassword = findEnteredPassword(form, 'currentPassword');
    const newPassword = findEnteredPassword(form, 'newPassword');
    const hasNewPassword = listInputs(form, 'newPassword').some(input => input.value);
    return {
        type: 'loginSubmitted',
        form: summarizeForm(form),
        username: readUsername(form, editedInput),
        email: hasNewPassword ? (form.emailInput?.value ?? '') : '',
        currentPassword: currentPassword?.text ?? '',
        newPassword: newPassword?.text ?? '',
        isPasswordFilled: (newPassword ?? currentPassword)?.source === 'savedLogin',
        prefilledPassword: readPrefilledPassword(form),
    };
}
