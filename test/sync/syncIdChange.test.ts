import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { addTab } from '../../src/store/browsing/tabThunks';
import { importLogins } from '../../src/store/logins/importThunks';
import { archiveItems } from '../../src/store/sidebar/removalThunks';
import { selectSpaceTabs } from '../../src/store/tabs/tabSelectors';
import { previewEntries } from '../fixtures/loginImport';
import { buildCredentials, pauseKeystoreWrites, readLoginRows } from '../fixtures/logins';
import { findSpace, startDeviceBeforeSyncIdChange, syncInOrder } from '../fixtures/syncDevices';
import { installFakeClock } from '../support/fakeClock';
import { waitUntilIdle, type TestApp } from '../support/testApp';

let device: TestApp;
let tabId: string;

installFakeClock();
beforeEach(async () => {
    ({ device, tabId } = await startDeviceBeforeSyncIdChange());
});

const listTabs = spaceName => selectSpaceTabs(device.getState(), findSpace(device, spaceName).id);

describe("a Space whose syncId goes to the account's Space", () => {
    it('keeps its id', async () => {
        const { id } = findSpace(device, 'Personal');

        await syncInOrder(device);

        expect(findSpace(device, 'Personal').id).toBe(id);
    });

    it('gets every login of a running import', async () => {
        const entries = await previewEntries(device, FIRST_SPACE_ID, buildCredentials(120));
        const resumeKeystoreWrites = pauseKeystoreWrites(device);
        const loginImport = device.dispatch(importLogins(FIRST_SPACE_ID, entries));

        const sync = syncInOrder(device);
        await waitUntilIdle();
        resumeKeystoreWrites();
        await Promise.all([loginImport, sync]);

        expect(await readLoginRows(device, findSpace(device, 'Work').id)).toHaveLength(0);
        expect(await readLoginRows(device, findSpace(device, 'Personal').id)).toHaveLength(120);
    });

    it('gets the tab of a commit that was queued behind the change', async () => {
        const { sqlConnection } = device.services;
        const { executeSql } = sqlConnection;
        sqlConnection.executeSql = (statement, parameters) => {
            if (statement.startsWith('insert into "spaces"')) {
                sqlConnection.executeSql = executeSql;
                device.dispatch(addTab('https://personal.example/', { spaceId: FIRST_SPACE_ID, isPrivate: false }));
            }
            return executeSql(statement, parameters);
        };

        await syncInOrder(device);

        expect([listTabs('Personal').length, listTabs('Work').length]).toEqual([2, 0]);
    });

    it('gets the tab of an Undo that was offered before', async () => {
        await device.dispatch(archiveItems(FIRST_SPACE_ID, [tabId]));
        await syncInOrder(device);

        await device.getState().notice.action.onPress();

        expect(listTabs('Personal')).toMatchObject([{ id: tabId }]);
    });
});
