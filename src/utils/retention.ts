import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { DURATION_MS_BY_RETENTION_PERIOD } from '../constants/history';
import type { RetentionPolicy } from '../types/history';

/** A longer gap between two checks cannot be told from a clock that jumped ahead. */
const MAX_TRUSTED_GAP_MS = 3 * millisecondsInDay;

/** Trusts the clock, so call it only after the user has confirmed what will be deleted. */
export function createRetentionPolicy(
    spaceId: string,
    period: RetentionPolicy['period'],
    now: number,
): RetentionPolicy {
    return { spaceId, period, checkedAt: now, uncountedMs: 0, gapEndedAt: now };
}

/** Returns `policy` after a check at `now`. */
export function advanceRetentionPolicy(policy: RetentionPolicy, now: number): RetentionPolicy {
    const elapsedMs = now - policy.checkedAt;
    if (Math.abs(elapsedMs) > MAX_TRUSTED_GAP_MS) {
        // A jump back cancels an earlier jump ahead.
        return { ...policy, checkedAt: now, uncountedMs: Math.max(policy.uncountedMs + elapsedMs, 0), gapEndedAt: now };
    }
    // A whole period after a gap, everything from before it has expired, however long the gap really was.
    const isGapExpired = now - policy.gapEndedAt >= DURATION_MS_BY_RETENTION_PERIOD[policy.period];
    return { ...policy, checkedAt: now, uncountedMs: isGapExpired ? 0 : policy.uncountedMs };
}

/** Anything older has expired. It moves a day at a time, because each deletion leads to a vacuum. */
export function getCutoffTime({ period, checkedAt, uncountedMs }: RetentionPolicy): number {
    return startOfDay(checkedAt - uncountedMs - DURATION_MS_BY_RETENTION_PERIOD[period]).getTime();
}
