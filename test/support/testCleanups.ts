const cleanups: (() => unknown)[] = [];

export function addTestCleanup(cleanup: () => unknown) {
    cleanups.push(cleanup);
}

/** Runs the cleanups, last added first. Called after each test and each benchmark. */
export async function runTestCleanups() {
    for (const cleanup of cleanups.splice(0).reverse()) {
        await cleanup();
    }
}
