import { createRelease1Disk, SERVER_DUMP } from '../fixtures/release1/release1';
import { installRelease1Clock } from '../fixtures/release1/release1Clock';
import { listSpaceNames, startDevice, syncInOrder, turnOnSync } from '../fixtures/syncDevices';
import { startTestApp, type TestApp } from '../support/testApp';
import { addTestCleanup, runTestCleanups } from '../support/testCleanups';
import { startTestServer } from './support/testServer';

/** The token verifier reads the real clock. */
const TOKEN_EXPIRY_SECONDS = Math.floor(Date.now() / 1000) + 3600;

installRelease1Clock();
afterEach(runTestCleanups);

async function startServerOnRelease1Data() {
    const { database, issuer, startInstance, close } = await startTestServer();
    addTestCleanup(close);
    await database.query(`DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${SERVER_DUMP}`);
    // PostgreSQL expires a registration by its own clock.
    await database.query('UPDATE device_registrations SET created_at = now(), last_used_at = now()');
    const { client } = await startInstance();
    return {
        async startRelease1Device() {
            const device = await startTestApp({
                disk: createRelease1Disk(),
                configureServices: services => Object.assign(services, { syncClient: client }),
            });
            await syncInOrder(device);
            return device;
        },
        async startNewDevice() {
            const device = await startDevice(client, await issuer.issueToken('ada', { exp: TOKEN_EXPIRY_SECONDS }));
            await syncInOrder(await turnOnSync(device));
            return device;
        },
    };
}

function listRecordNames(device: TestApp) {
    const { spaces, tabs, folders, splitGroups, searchEngines } = device.getState().records;
    return {
        spaces: listSpaceNames(device),
        tabs: [...tabs.values()].map(tab => `${spaces.get(tab.spaceId)!.name}: ${tab.title}`).sort(),
        folders: [...folders.values()].map(folder => folder.name).sort(),
        splitGroups: [...splitGroups.values()].map(group => group.columnWidths),
        searchEngines: [...searchEngines.values()].map(engine => engine.name),
    };
}

describe('the server on the data of release 1', () => {
    it('gives a new device every record that it holds', async () => {
        const server = await startServerOnRelease1Data();

        expect(listRecordNames(await server.startNewDevice())).toEqual({
            spaces: ['Office', 'Personal', 'Trip'],
            tabs: [
                'Office: Work inbox',
                'Personal: Auto-archived',
                'Personal: Closed offline',
                'Personal: Mail',
                'Personal: News',
                'Personal: Opened on the tablet',
                'Personal: Phở 🍜',
                'Personal: Shop',
                'Trip: Trip inbox',
            ],
            folders: ['Recipes', 'Soup'],
            splitGroups: [[0.7, 0.3]],
            searchEngines: ['Wiki'],
        });
    });

    it("accepts the device's stored token", async () => {
        const server = await startServerOnRelease1Data();

        const device = await server.startRelease1Device();

        expect(device.getState().sync.lastSyncAt).toBe(Date.now());
    });

    it('sends the device the change that it had not pulled', async () => {
        const server = await startServerOnRelease1Data();

        const device = await server.startRelease1Device();

        expect(listRecordNames(device).tabs).toContain('Personal: Opened on the tablet');
    });

    it("takes the device's queued changes", async () => {
        const server = await startServerOnRelease1Data();

        await server.startRelease1Device();

        expect(listRecordNames(await server.startNewDevice())).toMatchObject({
            spaces: ['Personal', 'Work'],
            tabs: [
                'Personal: Auto-archived',
                'Personal: Mail',
                'Personal: News',
                'Personal: Opened on the tablet',
                'Personal: Phở 🍜',
                'Personal: Shop',
                'Work: Opened offline',
                'Work: Work inbox',
            ],
            folders: ['Recipes', 'Soups'],
        });
    });
});
