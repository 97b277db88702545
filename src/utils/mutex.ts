export interface Mutex {
    /** Resolves once the caller holds the lock. Callers get it in the order that they asked. */
    acquireLock(): Promise<void>;
    releaseLock(): void;
}

export function createMutex(): Mutex {
    const waiters: (() => void)[] = [];
    let isLocked = false;
    return {
        async acquireLock() {
            if (isLocked) {
                await new Promise<void>(resolve => waiters.push(resolve));
            }
            isLocked = true;
        },
        releaseLock() {
            const resumeNextWaiter = waiters.shift();
            if (resumeNextWaiter) {
                resumeNextWaiter();
            } else {
                isLocked = false;
            }
        },
    };
}
