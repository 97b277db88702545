import type { LoginFieldRole, LoginSubmittedMessage } from '../types/loginMessages';
import { postEvent } from './appBridge';
import { findOwnerForm, isButton, isVisible, readButtonLabel } from './loginDom';
import { findRelatedLoginFields, type LoginField } from './loginFields';
import { isSubmitLabel } from './loginSections';
import { SIDE_ACTION_PATTERN } from './loginVocabulary';

const PAGE_LINK_SELECTOR = 'a[href]:not([href=""], [href^="#"], [href^="javascript"])';

/** How long after a possible submission the form's disappearance confirms it. */
const DISAPPEARANCE_TIMEOUT_MS = 10_000;
const DISAPPEARANCE_POLL_INTERVAL_MS = 200;

/** The login field that was last typed into or filled. Null once reported, so that a submission is reported once. */
let editedInput: HTMLInputElement | null = null;

/** The values at a possible submission, such as a click on an unlabelled control. */
let unconfirmedSubmission: LoginSubmittedMessage | null = null;
let pollTimer: ReturnType<typeof setInterval> | undefined;

/** Returns the value of the last field with `role`, which for a username is the one next to the password. */
export function readFieldValue(fields: LoginField[], role: LoginFieldRole): string {
    const inputs = fields.filter(field => field.role === role && field.element.value).map(field => field.element);
    return (inputs.filter(isVisible).at(-1) ?? inputs.at(-1))?.value ?? '';
}

function readSubmission(input: HTMLInputElement): LoginSubmittedMessage {
    const fields = findRelatedLoginFields(input);
    return {
        type: 'loginSubmitted',
        username: readFieldValue(fields, 'username'),
        currentPassword: readFieldValue(fields, 'currentPassword'),
        newPassword: readFieldValue(fields, 'newPassword'),
    };
}

function discardUnconfirmedSubmission(): void {
    clearInterval(pollTimer);
    unconfirmedSubmission = null;
}

function reportSubmission(submission: LoginSubmittedMessage): void {
    discardUnconfirmedSubmission();
    if (submission.username || submission.currentPassword || submission.newPassword) {
        editedInput = null;
        postEvent(submission);
    }
}

function reportOnDisappearance(input: HTMLInputElement): void {
    const submission = readSubmission(input);
    const deadline = Date.now() + DISAPPEARANCE_TIMEOUT_MS;
    unconfirmedSubmission = submission;
    pollTimer = setInterval(() => {
        if (!isVisible(input)) {
            reportSubmission(submission);
        } else if (Date.now() > deadline) {
            discardUnconfirmedSubmission();
        }
    }, DISAPPEARANCE_POLL_INTERVAL_MS);
}

export function markEdited(input: HTMLInputElement): void {
    discardUnconfirmedSubmission();
    editedInput = input;
}

export function captureFormSubmission(form: EventTarget): void {
    if (editedInput && findOwnerForm(editedInput) === form) {
        reportSubmission(unconfirmedSubmission ?? readSubmission(editedInput));
    }
}

/** `formdata` is the only event of `form.submit()`, but a page that validates with `new FormData(form)` fires it too. */
export function captureFormData(form: EventTarget): void {
    if (editedInput && findOwnerForm(editedInput) === form && !unconfirmedSubmission) {
        reportOnDisappearance(editedInput);
    }
}

/** Handles the Enter key in a login field. */
export function captureEnterKey(): void {
    if (editedInput) {
        reportSubmission(readSubmission(editedInput));
    }
}

/** Handles a click before the page does, since the page may clear or hash the password. */
export function captureClick(eventPath: EventTarget[]): void {
    if (!editedInput) {
        return;
    }
    const elements = eventPath.filter(target => target instanceof Element);
    const control = elements.find(element => isButton(element) || element.matches('a, input, label')) ?? elements[0];
    const label = readButtonLabel(control);
    const isField = !isButton(control) && control.matches('input, label');

    discardUnconfirmedSubmission();
    if (isField || control.matches(PAGE_LINK_SELECTOR) || SIDE_ACTION_PATTERN.test(label)) {
        return;
    }
    if ((isButton(control) || control.matches('a')) && isSubmitLabel(label)) {
        reportSubmission(readSubmission(editedInput));
    } else {
        reportOnDisappearance(editedInput);
    }
}

export function capturePageUnload(): void {
    if (unconfirmedSubmission) {
        reportSubmission(unconfirmedSubmission);
    }
}
