// Reports the forms that a page shows after a submission. The app decides from them whether it succeeded.
import type { LoginFormsShownMessage, LoginSignalMessage } from '../types/loginMessages';
import { postEvent } from './appBridge';
import { listElements, normalizeWords } from './loginDom';
import { findLoginForm } from './loginFields';
import { summarizeForm } from './loginValues';
import { isVisible } from './loginVisibility';
import { PASSWORD_PATTERN } from './loginVocabulary';

const ERROR_SELECTOR = '[class*=error i], [class*=invalid i], [class*=danger i], [id*=error i]';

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

function isPasswordError(element: Element): boolean {
    return (
        isVisible(element) &&
        !element.querySelector('input') &&
        PASSWORD_PATTERN.test(normalizeWords(element.textContent))
    );
}

function isInvalid(input: HTMLInputElement): boolean {
    return input.ariaInvalid === 'true' || (input.value !== '' && !input.validity.valid);
}

/** `submittedInput` counts too, because a revealed password has `type=text`. It is null in a new document. */
function readShownForms(submittedInput: HTMLInputElement | null): LoginFormsShownMessage {
    const maskedInputs = listElements<HTMLInputElement>(document, 'input[type=password]');
    const inputs = (submittedInput ? [submittedInput, ...maskedInputs] : maskedInputs)
        .filter(isVisible)
        .slice(0, MAX_PASSWORD_FIELD_COUNT);
    const forms = inputs
        .map(findLoginForm)
        .filter(({ fields }) => fields.some(({ role, element }) => role !== 'username' && isVisible(element)))
        .map(summarizeForm);
    const hasPasswordError =
        forms.length > 0 && (inputs.some(isInvalid) || listElements(document, ERROR_SELECTOR).some(isPasswordError));
    return { type: 'loginFormsShown', forms, hasPasswordError, isNewDocument: !submittedInput };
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
    return !input.value || readShownForms(input).hasPasswordError;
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
