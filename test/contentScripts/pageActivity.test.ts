import { EventEmitter } from 'node:events';

/** Runs the script against a window whose events the test emits. */
function startObserving() {
    const events = new EventEmitter();
    const postMessage = jest.fn();
    Object.assign(globalThis, {
        atollEvent: { postMessage },
        addEventListener: events.on.bind(events),
        removeEventListener: events.off.bind(events),
    });
    // The bridge captures its channel on import.
    jest.isolateModules(() => require('../../src/contentScripts/pageActivity').observePageActivity());
    return { events, postMessage };
}

describe('a document that returns from the back/forward cache', () => {
    it('reports its typed text again', () => {
        const { events, postMessage } = startObserving();
        events.emit('input', { isTrusted: true, target: { closest: () => null } });
        postMessage.mockClear();

        events.emit('pageshow', { persisted: true });

        expect(postMessage.mock.calls).toEqual([['{"type":"fieldEdited"}']]);
    });

    it('reports nothing if it has no typed text', () => {
        const { events, postMessage } = startObserving();

        events.emit('pageshow', { persisted: true });

        expect(postMessage).not.toHaveBeenCalled();
    });
});
