import { throwIfAborted } from './cancellation';
import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 25;

/** Yields to the event loop if the time slice is used up. Throws a `CancellationError` once the signal is aborted. */
export type Yielder = () => Promise<void> | undefined;

/** For a long computation, which awaits the result after each small step. */
export function createYielder(signal?: AbortSignal): Yielder {
    let sliceStartTime = Date.now();
    const startSlice = (): void => {
        sliceStartTime = Date.now();
    };
    return () => {
        throwIfAborted(signal);
        return Date.now() - sliceStartTime < TIME_SLICE_MS ? undefined : yieldToEventLoop().then(startSlice);
    };
}
