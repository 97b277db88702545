import { captureClick, captureEnterKey, captureFormEvent, capturePageUnload, markEdited } from './loginCapture';
import { isTextInput } from './loginDom';
import { requestFill } from './loginFill';
import { observePasswordReveals } from './loginInputKinds';
import { observeNewDocument, postSignal } from './loginOutcome';
import { recordEditStart, recordValue } from './loginValues';

type EventHandler = (target: EventTarget, event: Event) => void;

/** The focused field that can be filled, if any. */
let focusedInput: HTMLInputElement | null = null;

/** An event in a shadow tree can reach both the window's listener and the shadow root's. */
const handledEvents = new WeakSet<Event>();

function handleFocus(target: EventTarget): void {
    focusedInput = isTextInput(target) && requestFill(target) ? target : null;
}

function reportBlur(): void {
    if (focusedInput) {
        focusedInput = null;
        postSignal('loginFieldBlurred');
    }
}

function handleInput(input: HTMLInputElement): void {
    recordValue(input);
    if (input === focusedInput) {
        markEdited(input);
    }
}

const HANDLER_BY_EVENT_TYPE: Record<string, EventHandler> = {
    focusin: (target, event) => {
        // `submit` and focus changes inside a shadow tree do not leave it.
        event
            .composedPath()
            .filter(node => node instanceof ShadowRoot)
            .forEach(addListeners);
        handleFocus(target);
    },
    focusout: target => target === focusedInput && reportBlur(),
    // A reply uses up its request, so a tap on the field that already has focus sends another.
    pointerdown: target => target === focusedInput && handleFocus(target),
    beforeinput: target => isTextInput(target) && recordEditStart(target),
    input: target => isTextInput(target) && handleInput(target),
    keydown: (target, event) =>
        target === focusedInput && (event as KeyboardEvent).key === 'Enter' && captureEnterKey(),
    click: (_target, event) => captureClick(event.composedPath()),
    submit: captureFormEvent,
    formdata: captureFormEvent,
    // A frame with no area or no address of its own shows no answer to a sign-in.
    DOMContentLoaded: () => innerWidth > 1 && location.protocol.startsWith('http') && observeNewDocument(),
    pagehide: () => {
        reportBlur();
        capturePageUnload();
    },
};

function dispatchToHandler(event: Event): void {
    if (event.isTrusted && !handledEvents.has(event)) {
        handledEvents.add(event);
        HANDLER_BY_EVENT_TYPE[event.type](event.composedPath()[0], event);
    }
}

function addListeners(root: EventTarget): void {
    for (const eventType of Object.keys(HANDLER_BY_EVENT_TYPE)) {
        root.addEventListener(eventType, dispatchToHandler, true);
    }
}

/** Starts login capture and fill. A field is classified when it gets focus, so late fields need no scan. */
export function observeLoginForms(): void {
    observePasswordReveals();
    addListeners(window);
}
