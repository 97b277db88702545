import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { addTab } from '../../src/store/browsing/tabThunks';
import { importLogins } from '../../src/store/logins/importThunks';
import { archiveItems } from '../../src/store/sidebar/removalThunks';
import { selectSpaceTabs } from '../../src/store/tabs/tabSelectors';
import { buildCredentials, pauseKeystoreWrites, previewEntries, readLoginRows } from '../fixtures/logins';
import { findSpace, startDeviceBeforeIdReplacement, syncInOrder } from '../fixtures/syncDevices';
import { captureWarnings } from '../support/expectedWarnings';
import { installFakeClock } from '../support/fakeClock';
import { waitUntilIdle, type TestApp } from '../support/testApp';

let device: TestApp;
let tabId: string;

installFakeClock();
beforeEach(async () => {
    ({ device, tabId } = await startDeviceBeforeIdReplacement());
});

const listWorkTabs = () => selectSpaceTabs(device.getState(), findSpace(device, 'Work').id);

describe("the Space that takes Personal's id", () => {
    it('gets no login of a running import', async () => {
        captureWarnings();
        const entries = await previewEntries(device, FIRST_SPACE_ID, buildCredentials(120));
        const resumeKeystoreWrites = pauseKeystoreWrites(device);
        const loginImport = device.dispatch(importLogins(FIRST_SPACE_ID, entries));

        const sync = syncInOrder(device);
        await waitUntilIdle();
        resumeKeystoreWrites();
        const [{ addedCount }] = await Promise.all([loginImport, sync]);

        expect(await readLoginRows(device, findSpace(device, 'Work').id)).toHaveLength(0);
        expect(await readLoginRows(device, findSpace(device, 'Personal').id)).toHaveLength(addedCount);
    });

    it('gets no tab from a commit that was queued behind the replacement', async () => {
        const { sqlConnection } = device.services;
        const { executeSql } = sqlConnection;
        sqlConnection.executeSql = (statement, parameters) => {
            if (statement.startsWith('update "logins" set spaceId')) {
                device.dispatch(addTab('https://personal.example/', { spaceId: FIRST_SPACE_ID, isPrivate: false }));
            }
            return executeSql(statement, parameters);
        };

        await syncInOrder(device);

        expect(listWorkTabs()).toEqual([]);
        expect(device.getState().notice?.message).toMatch(/Try again/);
    });

    it('gets no tab from an Undo that was offered before', async () => {
        await device.dispatch(archiveItems(FIRST_SPACE_ID, [tabId]));
        await syncInOrder(device);

        await device.getState().notice?.action?.onPress();

        expect(listWorkTabs()).toEqual([]);
    });
});
