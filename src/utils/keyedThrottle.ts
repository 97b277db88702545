export interface KeyedThrottle {
    /** Runs `task` now, or when the interval of `key` ends. A later task for the same key replaces a waiting one. */
    scheduleTask(key: string, task: () => void): void;
    /** Runs the waiting tasks now. */
    flushTasks(): void;
    cancelTasks(): void;
}

interface ThrottleInterval {
    timer: ReturnType<typeof setTimeout>;
    waitingTask?: () => void;
}

/** Limits each key to one task per `intervalMs`, without losing its last task. */
export function createKeyedThrottle(intervalMs: number): KeyedThrottle {
    const intervals = new Map<string, ThrottleInterval>();

    function endInterval(key: string): void {
        const waitingTask = intervals.get(key)?.waitingTask;
        intervals.delete(key);
        if (waitingTask) {
            scheduleTask(key, waitingTask);
        }
    }

    function scheduleTask(key: string, task: () => void): void {
        const interval = intervals.get(key);
        if (interval) {
            interval.waitingTask = task;
            return;
        }
        intervals.set(key, { timer: setTimeout(() => endInterval(key), intervalMs) });
        task();
    }

    function cancelTasks(): void {
        intervals.forEach(({ timer }) => clearTimeout(timer));
        intervals.clear();
    }

    function flushTasks(): void {
        const flushedIntervals = [...intervals.values()];
        cancelTasks();
        flushedIntervals.forEach(({ waitingTask }) => waitingTask?.());
    }

    return { scheduleTask, flushTasks, cancelTasks };
}
