// Three devices edit the same records, but each field has one writer, so no edit conflicts with another.
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { commitChanges } from '../../src/store/records/commitChanges';
import { insertFolder, insertTab, turnOnSync } from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import type { TestApp } from '../support/testApp';
import { generateScenarios, runScenario } from './threeDeviceScenario';

/** Few values, so that an edit often returns a field to an earlier one. */
const VALUE_COUNT = 2;

/** Per table, the fields that the device at each index writes. */
const FIELD_BUILDERS = {
    spaces: [
        (value: number) => ({ name: ['Personal', 'Home'][value] }),
        (value: number) => ({ blockingLevel: ['standard', 'strict'][value] }),
        (value: number) => ({ order: value }),
    ],
    tabs: [
        (value: number) => ({ title: `Title ${value}`, hasCustomTitle: true }),
        (value: number) => ({ url: `https://example.com/${value}` }),
        (value: number) => ({ order: value }),
    ],
    folders: [
        (value: number) => ({ order: value }),
        () => ({}),
        (value: number) => ({ name: ['Folder', 'Trips'][value] }),
    ],
};

type TableName = keyof typeof FIELD_BUILDERS;

let expectedRecords: { tableName: TableName; id: string; fields: object }[];

installFakeClock();

async function addTab(device: TestApp) {
    const fields = Object.assign({}, ...FIELD_BUILDERS.tabs.map(buildFields => buildFields(0)));
    expectedRecords.push({ tableName: 'tabs', id: await insertTab(device, fields), fields });
}

async function editOwnFields(device: TestApp, choice: number, deviceIndex: number) {
    const { records } = device.getState();
    const knownRecords = expectedRecords.filter(({ tableName, id }) => records[tableName].has(id));
    const { tableName, id, fields } = knownRecords[Math.floor(choice / VALUE_COUNT) % knownRecords.length];
    const editedFields = FIELD_BUILDERS[tableName][deviceIndex](choice % VALUE_COUNT);
    await device.dispatch(commitChanges(() => ({ [tableName]: [{ ...records[tableName].get(id), ...editedFields }] })));
    Object.assign(fields, editedFields);
}

async function arrangeDevices(devices: TestApp[]) {
    expectedRecords = [
        { tableName: 'spaces', id: FIRST_SPACE_ID, fields: {} },
        { tableName: 'folders', id: await insertFolder(devices[0]), fields: {} },
    ];
    await addTab(devices[0]);
    for (const device of devices) {
        await turnOnSync(device);
    }
}

const editOrAdd = (device: TestApp, choice: number, deviceIndex: number) =>
    choice % 25 === 24 ? addTab(device) : editOwnFields(device, choice, deviceIndex);

it.each(generateScenarios(['editOrAdd']))(
    'ends with every edit that nothing conflicts with on every device, in run %d',
    async (_index, scenario) => {
        const { devices } = await runScenario(scenario, { edits: { editOrAdd }, arrangeDevices });

        for (const { records } of devices.map(device => device.getState())) {
            expectedRecords.forEach(({ tableName, id, fields }) =>
                expect(records[tableName].get(id)).toMatchObject(fields),
            );
        }
    },
);
