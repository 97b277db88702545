import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createAppRuntime } from '../../src/context/appRuntime';
import { createFakeDisk, type FakeDisk } from '../fakes/fakePersistence';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { addTestCleanup } from './testCleanups';

export interface TestAppOptions {
    disk?: FakeDisk;
    /** Runs before each launch, including a restart. */
    configureServices?: (services: FakeServices) => void;
}

/** Resolves once every chain of promises has settled. The fakes use no timers, so only throttled work remains. */
export async function waitUntilIdle() {
    await waitForNextTurn();
}

/** Launches the real store, effects and SQLite on fake services, without any views. */
export async function startTestApp({ disk = createFakeDisk(), configureServices }: TestAppOptions = {}) {
    const services = createFakeServices(disk);
    configureServices?.(services);
    const runtime = createAppRuntime(services);

    function killApp() {
        runtime.stopApp();
        services.faults.failAfterSteps(0);
        services.sqlConnection.close();
    }
    addTestCleanup(async () => {
        await waitUntilIdle();
        killApp();
        rmSync(path.dirname(disk.databasePath), { recursive: true, force: true });
    });

    await runtime.startApp();
    await waitUntilIdle();
    const { dispatch, getState } = runtime.store;
    return { ...runtime, services, engine: services.webEngine, disk, configureServices, dispatch, getState, killApp };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Kills the app without warning, and launches it again on the same disk. */
export async function restartTestApp(app: TestApp) {
    await waitUntilIdle();
    app.killApp();
    return startTestApp(app);
}

/** Leaves the app for another one, and waits for the work that this starts. */
export async function moveToBackground(app: TestApp) {
    app.services.appLifecycle.changeState('background');
    await waitUntilIdle();
}

/** The raw content of the database, its write-ahead log, a quarantined one and the key-value store, for byte searches. */
export function readStoredText({ disk }: TestApp) {
    const filePaths = ['', '-wal', '.damaged'].map(suffix => disk.databasePath + suffix).filter(existsSync);
    return [...filePaths.map(filePath => readFileSync(filePath, 'utf8')), ...disk.keyValues.values()].join('\n');
}

/**
 * Runs `act` on a freshly arranged app once per storage operation that it performs, with the process dying at that
 * operation, and calls `verify` on the restarted app each time. `result` is undefined if `act` rejected.
 */
export async function interruptAtEveryStep<Fixture, Result>(scenario: {
    arrange: (app: TestApp) => Promise<Fixture>;
    act: (app: TestApp, fixture: Fixture) => Promise<Result>;
    verify: (restartedApp: TestApp, fixture: Fixture, result: Result | undefined) => unknown;
}) {
    for (let stepCount = 0, wasInterrupted = true; wasInterrupted; stepCount++) {
        const app = await startTestApp();
        const fixture = await scenario.arrange(app);
        await waitUntilIdle();
        app.services.faults.failAfterSteps(stepCount);
        const result = await scenario.act(app, fixture).catch(() => undefined);
        await waitUntilIdle();
        wasInterrupted = app.services.faults.hasFailed();
        await scenario.verify(await restartTestApp(app), fixture, result);
    }
}
