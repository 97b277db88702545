/** WebKit's script message handler. The promise resolves with the app's reply, or null if there is none. */
interface WebKitChannel {
    postMessage(body: string): Promise<string | null>;
}

/** The object that Android's `addWebMessageListener` injects. A reply arrives as a message event. */
interface AndroidChannel {
    postMessage(body: string): void;
    onmessage: ((event: { data: string }) => void) | null;
}

type ChannelName = 'atollEvent' | 'atollRequest';

type ChannelScope = Record<ChannelName, AndroidChannel> & {
    webkit?: { messageHandlers: Record<ChannelName, WebKitChannel> };
};

/** The app selects a schema by `type`. */
export interface ScriptMessage {
    type: string;
}

// Captured at document start: without an isolated world, page scripts could replace these globals later.
const { webkit, atollEvent, atollRequest } = globalThis as unknown as ChannelScope;

let resolvePendingRequest: ((reply: string | null) => void) | null = null;

/** Posts a message that expects no reply. */
export function postEvent<Message extends ScriptMessage>(message: Message): void {
    const channel = webkit ? webkit.messageHandlers.atollEvent : atollEvent;
    channel.postMessage(JSON.stringify(message));
}

/**
 * Posts a message and resolves the app's reply. A page has one pending request: the engine drops the previous one
 * when a new one arrives, and its promise resolves null or stays pending.
 */
export function postRequest<Message extends ScriptMessage>(message: Message): Promise<string | null> {
    const body = JSON.stringify(message);
    if (webkit) {
        return webkit.messageHandlers.atollRequest.postMessage(body);
    }
    resolvePendingRequest?.(null);
    return new Promise(resolve => {
        resolvePendingRequest = resolve;
        atollRequest.onmessage = event => resolve(event.data);
        atollRequest.postMessage(body);
    });
}
