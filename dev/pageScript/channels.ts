import { postToHost } from './postToHost';

/** The object that Android's `addWebMessageListener` injects. */
interface Channel {
    postMessage(body: string): void;
    onmessage: ((event: { data: string }) => void) | null;
}

const atollEvent: Channel = { postMessage: body => postToHost({ kind: 'scriptEvent', body }), onmessage: null };
const atollRequest: Channel = { postMessage: body => postToHost({ kind: 'scriptRequest', body }), onmessage: null };

export function installChannels(): void {
    Object.assign(globalThis, { atollEvent, atollRequest });
}

export function receiveReply(body: string): void {
    atollRequest.onmessage?.({ data: body });
}
