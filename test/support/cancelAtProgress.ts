import type { TransferOptions } from '../../src/types/progress';

/** Options that cancel an operation once it reports more progress than `threshold`. */
export function cancelAtProgress(threshold: number): TransferOptions {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: progress => progress > threshold && controller.abort() };
}
