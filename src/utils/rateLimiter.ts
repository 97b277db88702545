/** Returns a function that answers true at most `maxCount` times per key in each window of `windowMs`. */
export function createRateLimiter(maxCount: number, windowMs: number): (key: string, now: number) => boolean {
    const countByKey = new Map<string, number>();
    let windowStart = -Infinity;
    return (key, now) => {
        if (Math.abs(now - windowStart) >= windowMs) {
            windowStart = now;
            countByKey.clear();
        }
        const count = (countByKey.get(key) ?? 0) + 1;
        countByKey.set(key, count);
        return count <= maxCount;
    };
}
