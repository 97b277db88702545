import type { TransferOptions } from '../types/progress';

/** Returns options for each of several consecutive steps, whose shares of the progress are proportional to `weights`. */
export function splitProgress({ signal, onProgress }: TransferOptions, weights: readonly number[]): TransferOptions[] {
    let totalWeight = 0;
    return weights.map(weight => {
        const startWeight = totalWeight;
        totalWeight += weight;
        return { signal, onProgress: progress => onProgress?.((startWeight + progress * weight) / (totalWeight || 1)) };
    });
}
