/** Lets rendering and touch handling run between the chunks of a long computation. */
export function yieldToEventLoop(): Promise<void> {
    return new Promise(resolve => setTimeout(resolve, 0));
}
