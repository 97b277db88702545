import { postEvent } from './appBridge';
import { findOwnerForm, isButton, listElements, readButtonLabel } from './loginDom';
import { findLoginForm } from './loginFields';
import { finishPolling, isRejectionShown, observeResponse, postSignal } from './loginOutcome';
import { isSubmitLabel } from './loginSections';
import { readSubmission } from './loginValues';
import { isVisible } from './loginVisibility';
import { SIDE_ACTION_PATTERN } from './loginVocabulary';

const PAGE_LINK_SELECTOR = 'a[href]:not([href=""], [href^="#"], [href^="javascript"])';

const PREFILLED_PASSWORD_SELECTOR = 'input[type=password][value]:not([value=""])';

/** The field that was last typed into or filled, or else the prefilled password of a submitted form. */
let editedInput: HTMLInputElement | null = null;

/** True from the report of a submission until the attempt ends, so that a submission is reported once. */
let isAttemptOpen = false;

/** True once the values that the user last entered have been submitted. */
let wasSubmitted = false;

function endAttempt(): void {
    finishPolling();
    if (isAttemptOpen) {
        isAttemptOpen = false;
        postSignal('loginAttemptEnded');
    }
}

/** `isCertain` is false for what may be no submission, such as a click on an unlabelled control. */
function reportSubmission(isCertain: boolean): void {
    if (!editedInput) {
        return;
    }
    if (!isAttemptOpen) {
        isAttemptOpen = true;
        postEvent(readSubmission(findLoginForm(editedInput), editedInput));
    }
    wasSubmitted ||= isCertain;
    observeResponse(editedInput, isCertain, endAttempt);
}

export function markEdited(input: HTMLInputElement): void {
    endAttempt();
    editedInput = input;
    wasSubmitted = false;
}

/** `formdata` is the only event of `form.submit()`, but a page that validates with `new FormData(form)` fires it too. */
export function captureFormEvent(form: EventTarget, event: Event): void {
    const isCertain = event.type === 'submit';
    if (isCertain && !editedInput) {
        editedInput = listElements<HTMLInputElement>(form as Element, PREFILLED_PASSWORD_SELECTOR)[0] ?? null;
    }
    if (editedInput && findOwnerForm(editedInput) === form && (isCertain || !isAttemptOpen)) {
        reportSubmission(isCertain);
    }
}

/** Handles the Enter key in a login field. */
export function captureEnterKey(): void {
    reportSubmission(true);
}

/** Handles a click before the page does, since the page may clear the fields. */
export function captureClick(eventPath: EventTarget[]): void {
    if (!editedInput || !isVisible(editedInput)) {
        endAttempt();
        return;
    }
    const elements = eventPath.filter(target => target instanceof Element);
    const control = elements.find(element => isButton(element) || element.matches('a, input, label')) ?? elements[0];
    const label = readButtonLabel(control);
    const isField = !isButton(control) && control.matches('input, label');
    const isCertain = (isButton(control) || control.matches('a')) && isSubmitLabel(label);
    const form = findOwnerForm(editedInput);
    const isOutsideForm = form !== null && !eventPath.includes(form) && !isButton(control);

    // After a rejection, a click that closes the form must not look like a success.
    if (
        control.matches(PAGE_LINK_SELECTOR) ||
        SIDE_ACTION_PATTERN.test(label) ||
        (wasSubmitted && !isCertain && isRejectionShown(editedInput))
    ) {
        endAttempt();
    } else if (isCertain || !(isField || isOutsideForm)) {
        reportSubmission(isCertain);
    }
}

export function capturePageUnload(): void {
    if (isAttemptOpen) {
        postSignal('loginDocumentUnloaded');
    }
}
