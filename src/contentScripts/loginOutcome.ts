// Reports the forms that a page shows after a submission. The app decides from them whether it succeeded.
import type { LoginError, LoginFormsShownMessage, LoginSignalMessage } from '../types/loginMessages';
import { postEvent } from './appBridge';
import { listElements, normalizeWords, PASSWORD_INPUT_SELECTOR } from './loginDom';
import { findLoginForm } from './loginFields';
import { matchesAny } from './loginInputKinds';
import { summarizeForm } from './loginValues';
import { isVisible, listVisibleElements } from './loginVisibility';
import { PASSWORD_PATTERN, REJECTION_PATTERN } from './loginVocabulary';

const ERROR_SELECTOR = '[class*=error i], [class*=invalid i], [class*=danger i], [id*=error i]';
const ALERT_SELECTOR = '[role=alert], [class*=alert i]';

const MAX_MESSAGE_LENGTH = 500;

/** Bounds the work on a page that has very many password fields. */
const MAX_PASSWORD_FIELD_COUNT = 6;

const POLL_INTERVAL_MS = 500;

/** How long a new document is observed, since a script may render its form late. */
const RENDER_TIMEOUT_MS = 3_000;

/** How long a form that keeps its values has to show an error. */
const ERROR_TIMEOUT_MS = 2_000;

/** How long a site has to answer a submission without loading a document. */
const RESPONSE_TIMEOUT_MS = 30_000;

let pollTimer: ReturnType<typeof setInterval> | undefined;

/** Posts the page's forms if they have changed. Null while nothing is observed. */
let postReport: (() => void) | null = null;

/** Returns the words of each visible match of `selector` that is a message, and not a form or a page around one. */
function readMessages(selector: string): string[] {
    return listVisibleElements(document, selector)
        .filter(element => !element.querySelector('input'))
        .map(element => normalizeWords(element.textContent))
        .filter(message => message.length <= MAX_MESSAGE_LENGTH);
}

/** An empty required field is no error in a form that the page has cleared. */
function hasInvalidInput(inputs: HTMLInputElement[]): boolean {
    const filledForms = inputs.filter(input => input.value).map(input => input.form);
    return inputs.some(
        input => input.ariaInvalid === 'true' || (!input.validity.valid && filledForms.includes(input.form)),
    );
}

/** An alert can also announce a success, so it counts only if it is worded as a rejection. */
function findError(passwordInputs: HTMLInputElement[]): LoginError | null {
    const rejections = readMessages(`${ERROR_SELECTOR}, ${ALERT_SELECTOR}`).filter(message =>
        REJECTION_PATTERN.test(message),
    );
    if (matchesAny(rejections, PASSWORD_PATTERN)) {
        return 'wrongPassword';
    }
    const hasFormError =
        passwordInputs.length > 0 &&
        (rejections.length > 0 ||
            hasInvalidInput(passwordInputs) ||
            matchesAny(readMessages(ERROR_SELECTOR), PASSWORD_PATTERN));
    return hasFormError ? 'invalidForm' : null;
}

/** `submittedInput` counts too, because a revealed password has `type=text`. It is null in a new document. */
function readShownForms(submittedInput: HTMLInputElement | null): LoginFormsShownMessage {
    const maskedInputs = listElements<HTMLInputElement>(document, PASSWORD_INPUT_SELECTOR);
    const inputs = (submittedInput ? [submittedInput, ...maskedInputs] : maskedInputs)
        .filter(isVisible)
        .slice(0, MAX_PASSWORD_FIELD_COUNT);
    const forms = inputs
        .map(findLoginForm)
        .filter(({ fields }) => fields.some(({ role, element }) => role !== 'username' && isVisible(element)))
        .map(summarizeForm);
    return { type: 'loginFormsShown', forms, error: findError(inputs), isNewDocument: !submittedInput };
}

/** Posts each new result of `readReport`, and calls `onTimeout` after `timeoutMs`. */
function pollReports(
    readReport: (elapsedMs: number) => LoginFormsShownMessage | null,
    timeoutMs: number,
    onTimeout: () => void,
): void {
    const startTime = Date.now();
    let previousJson = '';
    postReport = () => {
        const report = readReport(Date.now() - startTime);
        const json = JSON.stringify(report);
        if (report && json !== previousJson) {
            previousJson = json;
            postEvent(report);
        }
    };
    clearInterval(pollTimer);
    pollTimer = setInterval(
        () => (Date.now() - startTime < timeoutMs ? postReport?.() : onTimeout()),
        POLL_INTERVAL_MS,
    );
}

/** Reports one last time, since the user can act before the next poll. */
export function finishPolling(): void {
    clearInterval(pollTimer);
    postReport?.();
    postReport = null;
}

export function isRejectionShown(input: HTMLInputElement): boolean {
    return !input.value || readShownForms(input).error !== null;
}

export function postSignal(type: LoginSignalMessage['type']): void {
    postEvent({ type });
}

export function observeNewDocument(): void {
    pollReports(() => readShownForms(null), RENDER_TIMEOUT_MS, finishPolling);
}

/** Reports once the page removes or clears `input`. After a certain submission, it also reports an unchanged form. */
export function observeResponse(input: HTMLInputElement, isCertain: boolean, onTimeout: () => void): void {
    const hasResponse = (elapsedMs: number): boolean =>
        !isVisible(input) || (isCertain && (!input.value || elapsedMs >= ERROR_TIMEOUT_MS));
    pollReports(elapsedMs => (hasResponse(elapsedMs) ? readShownForms(input) : null), RESPONSE_TIMEOUT_MS, onTimeout);
}
