import { RefusalError } from './refusalError';

export class CancellationError extends RefusalError {}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
    if (signal?.aborted) {
        throw new CancellationError('Cancelled.');
    }
}
