import { readLaunchRecords } from '../../src/storage/records';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { selectSyncStatus } from '../../src/store/syncStatus/syncSelectors';
import { addSpace } from '../fixtures/browsing';
import { insertFolder, insertTab, updateTab } from '../fixtures/syncDevices';
import { encodeWireRecords } from '../fixtures/wireRecords';
import { installFakeClock } from '../support/fakeClock';
import { generateScenarios, runScenario } from './threeDeviceScenario';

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

it.each(generateScenarios(Object.keys(EDITS)))(
    "converges on the server's records despite lost responses and skewed clocks, in run %d",
    async (_index, scenario) => {
        const { server, devices } = await runScenario(scenario, { edits: EDITS });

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
    },
);

it.each(generateScenarios(['addSpace', 'renameSpace', 'addTab', 'navigateTab', 'moveTab']))(
    'has each added tab exactly once on every device when nothing is deleted, in run %d',
    async (_index, scenario) => {
        const { devices } = await runScenario(scenario, { edits: EDITS });

        const expectedTabCount = scenario.steps.filter(({ editName }) => editName === 'addTab').length;
        devices.forEach(device => expect(device.getState().records.tabs.size).toBe(expectedTabCount));
    },
);
