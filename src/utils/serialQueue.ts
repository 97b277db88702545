export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A task's rejection reaches its own caller only. */
export function createSerialQueue(): SerialQueue {
    let lastTask: Promise<unknown> = Promise.resolve();
    return task => {
        const result = lastTask.then(task);
        lastTask = result.catch(() => undefined);
        return result;
    };
}
