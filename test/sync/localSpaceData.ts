import { countSpaceContents } from '../../src/store/backup/spaceDataOwners';
import { addLogin } from '../../src/store/logins/manageThunks';
import { updateSiteChoices } from '../../src/store/permissions/permissionThunks';
import { openLoadedTab } from '../fixtures/browsing';
import { ADA } from '../fixtures/logins';
import { findSpace } from '../fixtures/syncDevices';
import type { TestApp } from '../support/testApp';

export const SIGNED_IN_DATA = { cookie: 'session=ada', historyEntryCount: 1, loginCount: 1, permissionCount: 1 };
export const NO_LOCAL_DATA = { cookie: undefined, historyEntryCount: 0, loginCount: 0, permissionCount: 0 };

/** Gives the named Space a tab and `SIGNED_IN_DATA`. */
export async function signInToSite(device: TestApp, spaceName: string) {
    const space = findSpace(device, spaceName);
    const { tabId, pageId } = await openLoadedTab(device, `${ADA.origin}/`, 'Inbox', { spaceId: space.id });
    device.engine.getSiteData(pageId).set(ADA.origin, SIGNED_IN_DATA.cookie);
    await device.dispatch(addLogin(space.id, ADA));
    await device.dispatch(updateSiteChoices({ spaceId: space.id, isPrivate: false }, ADA.origin, { camera: 'allow' }));
    return { space, tabId };
}

export async function readLocalData(device: TestApp, { id, dataStoreId }: { id: string; dataStoreId: string }) {
    const { historyEntryCount, loginCount, permissionCount } = await device.dispatch(countSpaceContents(id));
    return {
        cookie: device.disk.dataStores.get(dataStoreId)?.get(ADA.origin),
        historyEntryCount,
        loginCount,
        permissionCount,
    };
}
