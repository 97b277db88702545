import type { LoginFieldBlurredMessage } from '../types/loginMessages';
import { postEvent } from './appBridge';
import {
    captureClick,
    captureEnterKey,
    captureFormData,
    captureFormSubmission,
    capturePageUnload,
    markEdited,
} from './loginCapture';
import { isTextInput } from './loginDom';
import { findRelatedLoginFields } from './loginFields';
import { requestFill } from './loginFill';
import { observePasswordReveals } from './loginInputKinds';

type EventHandler = (target: EventTarget, event: Event) => void;

/** The login field that has focus, if any. */
let focusedInput: HTMLInputElement | null = null;

/** An event in a shadow tree can reach both the window's listener and the shadow root's. */
const handledEvents = new WeakSet<Event>();

function handleFocus(target: EventTarget): void {
    const fields = isTextInput(target) ? findRelatedLoginFields(target) : [];
    const field = fields.find(({ element }) => element === target);
    focusedInput = field?.element ?? null;
    if (field) {
        requestFill(field, fields);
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
    focusout: target => {
        if (target === focusedInput) {
            focusedInput = null;
            postEvent<LoginFieldBlurredMessage>({ type: 'loginFieldBlurred' });
        }
    },
    // A reply uses up its request, so a tap on the field that already has focus sends another.
    pointerdown: target => target === focusedInput && handleFocus(target),
    input: target => isTextInput(target) && target === focusedInput && markEdited(target),
    keydown: (target, event) =>
        target === focusedInput && (event as KeyboardEvent).key === 'Enter' && captureEnterKey(),
    click: (_target, event) => captureClick(event.composedPath()),
    submit: captureFormSubmission,
    formdata: captureFormData,
    beforeunload: capturePageUnload,
    pagehide: capturePageUnload,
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

/** Starts login capture and fill. The document is read only when an input gets focus, so late fields need no scan. */
export function observeLoginForms(): void {
    observePasswordReveals();
    addListeners(window);
}
