import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { SyncRequestError } from '../../src/utils/sync/syncRequestError';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { startDevice, syncInOrder, turnOnSync } from '../fixtures/syncDevices';
import { NOON_UTC } from '../fixtures/wireRecords';
import type { TestApp } from '../support/testApp';

const SEED = 20270107;
const RUN_COUNT = 30;
const DEVICE_COUNT = 3;

interface ScenarioOptions {
    edits: Record<string, (device: TestApp, choice: number, deviceIndex: number) => unknown>;
    /** Runs before the first step. */
    arrangeDevices?: (devices: TestApp[]) => Promise<void>;
}

function buildScenarioArbitrary(editNames) {
    const clockSkewMs = fc.constantFrom(
        0,
        45_000,
        -45_000,
        millisecondsInHour,
        3 * millisecondsInDay,
        -3 * millisecondsInDay,
    );
    const step = fc.record({
        deviceIndex: fc.nat(DEVICE_COUNT - 1),
        elapsedMs: fc.constantFrom(0, 1, 60_000, 13 * millisecondsInHour),
        editName: fc.constantFrom(...editNames),
        choice: fc.nat(100),
        syncMode: fc.constantFrom(
            'offline',
            'offline',
            'complete',
            'losePullResponse',
            'losePushRequest',
            'losePushResponse',
        ),
    });
    return fc.record({
        clockSkewsMs: fc.array(clockSkewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
        steps: fc.array(step, { maxLength: 50, size: 'max' }),
    });
}

/** Runs the steps, then syncs every device until no change is left to spread. */
export async function runScenario({ clockSkewsMs, steps }, { edits, arrangeDevices }: ScenarioOptions) {
    const server = new FakeSyncClient();
    let serverTime = NOON_UTC;
    let currentSyncMode;
    server.getServerTime = () => serverTime;

    const loseMessageInMode = syncMode => message => {
        if (currentSyncMode === syncMode) {
            throw new SyncRequestError('timeout', 'Simulated lost message');
        }
        return message;
    };
    const lossyClient = {
        pull: (idToken, request) => server.pull(idToken, request).then(loseMessageInMode('losePullResponse')),
        push: async (idToken, request) =>
            server
                .push(idToken, loseMessageInMode('losePushRequest')(request))
                .then(loseMessageInMode('losePushResponse')),
    };
    const devices = await Promise.all(clockSkewsMs.map(() => startDevice(lossyClient)));
    // Auto-archive is local to a device, so it would make the devices differ by design.
    devices.forEach(device => device.dispatch(settingsChanged({ autoArchiveLimit: 'never' })));
    jest.setSystemTime(serverTime);
    await arrangeDevices?.(devices);

    async function runStep({ deviceIndex, elapsedMs = 0, editName, choice, syncMode }) {
        const device = devices[deviceIndex];
        serverTime += elapsedMs;
        jest.setSystemTime(serverTime + clockSkewsMs[deviceIndex]);
        await edits[editName]?.(device, choice, deviceIndex);
        currentSyncMode = syncMode;
        if (syncMode !== 'offline') {
            await (device.getState().sync.isEnabled ? syncInOrder(device) : turnOnSync(device));
        }
    }
    const syncRound = devices.map((_device, deviceIndex) => ({ deviceIndex, syncMode: 'complete' }));
    for (const step of [...steps, ...syncRound, ...syncRound, ...syncRound]) {
        await runStep(step);
    }
    return { server, devices };
}

/** Returns the arguments of `it.each`: the index and steps of each seeded run, with lost messages and skewed clocks. */
export function generateScenarios(editNames: string[]) {
    return [...fc.sample(buildScenarioArbitrary(editNames), { seed: SEED, numRuns: RUN_COUNT }).entries()];
}
