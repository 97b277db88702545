import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { readLaunchRecords } from '../../src/storage/records';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { selectSyncStatus } from '../../src/store/syncStatus/syncSelectors';
import { SyncRequestError } from '../../src/utils/sync/syncRequestError';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { addSpace } from '../fixtures/browsing';
import { insertFolder, insertTab, startDevice, syncInOrder, turnOnSync, updateTab } from '../fixtures/syncDevices';
import { encodeWireRecords, NOON_UTC } from '../fixtures/wireRecords';
import { installFakeClock } from '../support/fakeClock';
import { runTestCleanups } from '../support/testCleanups';

const SEED = 20270107;
const RUN_COUNT = 30;
const DEVICE_COUNT = 3;

installFakeClock();

function pickRecordId(device, tableName, choice) {
    const ids = [...device.getState().records[tableName].keys()];
    return ids[choice % ids.length];
}

async function updateAnyTab(device, choice, fields) {
    const tabId = pickRecordId(device, 'tabs', choice);
    return tabId && updateTab(device, tabId, fields);
}

const EDITS = {
    addSpace: (device, choice) => addSpace(device, `Space ${choice}`),
    renameSpace: (device, choice) =>
        device.dispatch(updateSpace(pickRecordId(device, 'spaces', choice), { name: `Name ${choice % 3}` })),
    deleteSpace: (device, choice) => device.dispatch(deleteSpace(pickRecordId(device, 'spaces', choice))),
    addFolder: (device, choice) => insertFolder(device, { spaceId: pickRecordId(device, 'spaces', choice) }),
    addTab: (device, choice) => insertTab(device, { spaceId: pickRecordId(device, 'spaces', choice) }),
    navigateTab: (device, choice) => updateAnyTab(device, choice, { url: `https://example.com/${choice}` }),
    moveTab: (device, choice) => updateAnyTab(device, choice, { spaceId: pickRecordId(device, 'spaces', choice) }),
    deleteTab: (device, choice) => updateAnyTab(device, choice, { deleted: true }),
};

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
        syncMode: fc.constantFrom('offline', 'offline', 'complete', 'losePullResponse', 'losePushResponse'),
    });
    return fc.record({
        clockSkewsMs: fc.array(clockSkewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
        steps: fc.array(step, { maxLength: 50, size: 'max' }),
    });
}

/** Runs the steps, then syncs every device until no change is left to spread. */
async function runScenario({ clockSkewsMs, steps }) {
    const server = new FakeSyncClient();
    let serverTime = NOON_UTC;
    let currentSyncMode;
    server.getServerTime = () => serverTime;

    const loseResponseInMode = syncMode => response => {
        if (currentSyncMode === syncMode) {
            throw new SyncRequestError('timeout', 'Simulated lost response');
        }
        return response;
    };
    const lossyClient = {
        pull: (idToken, request) => server.pull(idToken, request).then(loseResponseInMode('losePullResponse')),
        push: (idToken, request) => server.push(idToken, request).then(loseResponseInMode('losePushResponse')),
    };
    const devices = await Promise.all(clockSkewsMs.map(() => startDevice(lossyClient)));
    // Auto-archive is local to a device, so it would make the devices differ by design.
    devices.forEach(device => device.dispatch(settingsChanged({ autoArchiveLimit: 'never' })));

    async function runStep({ deviceIndex, elapsedMs = 0, editName, choice, syncMode }) {
        const device = devices[deviceIndex];
        serverTime += elapsedMs;
        jest.setSystemTime(serverTime + clockSkewsMs[deviceIndex]);
        await EDITS[editName]?.(device, choice);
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

function assertProperty(editNames, verifyResult) {
    const property = fc.asyncProperty(buildScenarioArbitrary(editNames), async scenario => {
        await verifyResult(await runScenario(scenario), scenario.steps);
    });
    return fc.assert(property.afterEach(runTestCleanups), { seed: SEED, numRuns: RUN_COUNT });
}

it("converges on the server's records despite lost responses and skewed clocks", () =>
    assertProperty(Object.keys(EDITS), async ({ server, devices }) => {
        const sortById = records => records.sort((first, second) => first.id.localeCompare(second.id));
        const expectedRecords = sortById(server.listRecords().filter(({ deleted }) => !deleted));
        for (const device of devices) {
            const records = await readLaunchRecords(device.database);
            const spaceIds = records.spaces.map(({ id }) => id);
            expect(selectSyncStatus(device.getState())).toBe('idle');
            expect(sortById(encodeWireRecords(records))).toEqual(expectedRecords);
            expect(spaceIds).not.toEqual([]);
            expect([...records.tabs, ...records.folders].filter(({ spaceId }) => !spaceIds.includes(spaceId))).toEqual(
                [],
            );
        }
    }));

it('has each added tab exactly once on every device when nothing is deleted', () =>
    assertProperty(['addSpace', 'renameSpace', 'addTab', 'navigateTab', 'moveTab'], ({ devices }, steps) => {
        const expectedTabCount = steps.filter(({ editName }) => editName === 'addTab').length;
        devices.forEach(device => expect(device.getState().records.tabs.size).toBe(expectedTabCount));
    }));
