import { selectSyncStatus } from '../../src/store/syncStatus/syncSelectors';
import { syncRequested } from '../../src/store/syncStatus/syncSlice';
import { disableSync } from '../../src/sync/syncAccount';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { insertTab, startDevice, turnOnSync, updateTab } from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import { restartTestApp, waitUntilIdle } from '../support/testApp';

const TRIGGERS = [
    ['launch', device => restartTestApp(device)],
    ['foreground', device => device.services.appLifecycle.changeState('active')],
    ['reconnect', device => [false, true].forEach(isOnline => device.services.connectivity.emitValue(isOnline))],
    ['Sync Now', device => device.dispatch(syncRequested())],
    ['an edit', device => insertTab(device)],
];

let server: FakeSyncClient;

installFakeClock();
beforeEach(() => {
    server = new FakeSyncClient();
});

async function advanceTime(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitUntilIdle();
}

async function startEnabledDevice() {
    const device = await turnOnSync(await startDevice(server));
    return { device, pull: jest.spyOn(server, 'pull') };
}

it.each(TRIGGERS)('syncs once on %s', async (_name, triggerSync) => {
    const { device, pull } = await startEnabledDevice();

    await triggerSync(device);
    await advanceTime(60_000);

    expect(pull).toHaveBeenCalledTimes(1);
});

it.each(TRIGGERS)('sends no request on %s while sync is off, as it is by default', async (_name, triggerSync) => {
    const device = await startDevice(server);

    await triggerSync(device);
    await advanceTime(60_000);

    expect(selectSyncStatus(device.getState())).toBe('off');
    expect(server.requests).toEqual([]);
});

it('debounces continuous edits for at most 30 seconds', async () => {
    const { device, pull } = await startEnabledDevice();

    for (let second = 0; second < 31; second++) {
        await insertTab(device);
        await advanceTime(1000);
    }

    expect(pull).toHaveBeenCalledTimes(1);
});

it('sends a debounced edit when the app enters the background', async () => {
    const { device } = await startEnabledDevice();
    const tabId = await insertTab(device);

    device.services.appLifecycle.changeState('background');
    await waitUntilIdle();

    expect(server.listRecords().map(({ id }) => id)).toContain(tabId);
});

it('does not sync after a passive change', async () => {
    const { device, pull } = await startEnabledDevice();
    const tabId = await insertTab(device);
    await advanceTime(60_000);

    await updateTab(device, tabId, { zoom: 150 }, 'passive');
    await advanceTime(60_000);

    expect(pull).toHaveBeenCalledTimes(1);
});

it.each(['unreachable', 'timeout', 'refused'])('has status error after failure=%s', async failure => {
    server.failure = failure;

    const { device } = await startEnabledDevice();

    expect(selectSyncStatus(device.getState())).toBe('error');
});

it('retries after 5 seconds, doubling to 15 minutes', async () => {
    server.failure = 'refused';
    await startEnabledDevice();

    for (const delaySeconds of [5, 10, 20, 40, 80, 160, 320, 640, 900, 900]) {
        const requestCount = server.requests.length;
        await advanceTime(delaySeconds * 1000 - 1);
        expect(server.requests).toHaveLength(requestCount);
        await advanceTime(1);
        expect(server.requests).toHaveLength(requestCount + 1);
    }
});

it('does not shorten the retry delay after an edit', async () => {
    server.failure = 'refused';
    const { device } = await startEnabledDevice();

    await insertTab(device);
    await advanceTime(4999);

    expect(server.requests).toHaveLength(1);
});

it('stops retrying once sync is turned off', async () => {
    server.failure = 'refused';
    const { device } = await startEnabledDevice();

    await device.dispatch(disableSync());
    await advanceTime(60_000);

    expect(server.requests).toHaveLength(1);
});
