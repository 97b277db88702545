import type { PageMessage } from '../pageMessages';
import { BINDING_NAME } from '../protocol';

const BINDING_POLL_INTERVAL_MS = 20;

const queuedPayloads: string[] = [];

/** A pop-up runs before the host has attached to it, so its messages wait for the binding. */
function flushQueue(): void {
    const callBinding: ((payload: string) => void) | undefined = Reflect.get(globalThis, BINDING_NAME);
    if (callBinding) {
        queuedPayloads.splice(0).forEach(payload => callBinding(payload));
    } else {
        setTimeout(flushQueue, BINDING_POLL_INTERVAL_MS);
    }
}

export function postToHost(message: PageMessage): void {
    if (location.protocol !== 'chrome-error:') {
        queuedPayloads.push(JSON.stringify(message));
        flushQueue();
    }
}
