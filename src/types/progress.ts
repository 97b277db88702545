/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Observes and cancels a long operation. */
export interface TransferOptions {
    signal?: AbortSignal;
    onProgress?: ProgressListener;
}
