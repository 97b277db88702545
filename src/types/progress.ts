/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;
