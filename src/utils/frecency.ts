import { millisecondsInDay } from 'date-fns/constants';

export const FRECENCY_HALF_LIFE_MS = 30 * millisecondsInDay;

/**
 * Returns an entry's frecency after a visit; `frecency` is undefined before the first.
 *
 * A visit weighs 2^(-age / half-life). Passing time scales every weight by the same factor, so the ranking equals
 * that of log2(sum of 2^(visitedAt / half-life)), which is the stored value and changes only on a visit.
 */
export function addVisitToFrecency(frecency: number | undefined, visitedAt: number): number {
    const visitFrecency = visitedAt / FRECENCY_HALF_LIFE_MS;
    if (frecency === undefined) {
        return visitFrecency;
    }
    // log2(2^a + 2^b), rearranged so that no power overflows.
    return Math.max(frecency, visitFrecency) + Math.log2(1 + 2 ** -Math.abs(frecency - visitFrecency));
}

/** Returns the frecency of an entry whose `visitCount` visits all happened at `now`. */
export function getMaxFrecency(visitCount: number, now: number): number {
    return now / FRECENCY_HALF_LIFE_MS + Math.log2(visitCount);
}
