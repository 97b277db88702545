import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { THEME_TEMPLATES } from '../../src/constants/themeTemplates';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { selectSpaceTheme } from '../../src/store/spaces/spaceSelectors';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { selectCurrentTabId } from '../../src/store/tabs/tabSelectors';
import { FakeSyncClient } from '../fakes/fakeSyncClient';
import { addSpace } from '../fixtures/browsing';
import {
    findSpace,
    listSpaceNames,
    readTab,
    shareAccount,
    startDevice,
    syncInOrder,
    turnOnSync,
} from '../fixtures/syncDevices';
import { captureWarnings } from '../support/expectedWarnings';
import { installFakeClock } from '../support/fakeClock';
import { interruptAtEveryStep, type TestApp } from '../support/testApp';
import { NO_LOCAL_DATA, readLocalData, SIGNED_IN_DATA, signInToSite } from './localSpaceData';

let phone: TestApp;
let tablet: TestApp;

installFakeClock();
beforeEach(async () => {
    const server = new FakeSyncClient();
    phone = await startDevice(server);
    tablet = await startDevice(server);
});

const renameToWork = device => device.dispatch(updateSpace(FIRST_SPACE_ID, { name: 'Work' }));

async function replaceWithWork(device) {
    await addSpace(device, 'Work');
    await device.dispatch(deleteSpace(FIRST_SPACE_ID));
}

async function syncPhoneThenTablet() {
    await turnOnSync(phone);
    await turnOnSync(tablet);
    await syncInOrder(phone);
}

it('does not duplicate the first-launch records', async () => {
    await syncPhoneThenTablet();

    const { spaces, themes, searchDefaults } = phone.getState().records;
    expect([spaces.size, themes.size, searchDefaults.size]).toEqual([1, 1, 1]);
});

it("merges a used Space with the account's of the same name", async () => {
    const { tabId } = await signInToSite(tablet, 'Personal');

    await syncPhoneThenTablet();

    expect(await readTab(phone, tabId)).toMatchObject({ spaceId: FIRST_SPACE_ID });
    expect(await readLocalData(tablet, findSpace(tablet, 'Personal'))).toEqual(SIGNED_IN_DATA);
});

describe.each([
    ['renamed', renameToWork],
    ['deleted', replaceWithWork],
])("when the account's first-launch Space was %s", (_description, editAccountSpace) => {
    beforeEach(() => editAccountSpace(phone));

    it('drops an unused one', async () => {
        await syncPhoneThenTablet();

        expect(listSpaceNames(tablet)).toEqual(['Work']);
    });

    it("keeps a used one's cookies, history and logins out of Work", async () => {
        await signInToSite(tablet, 'Personal');

        await syncPhoneThenTablet();

        expect(await readLocalData(tablet, findSpace(tablet, 'Work'))).toEqual(NO_LOCAL_DATA);
        expect(await readLocalData(tablet, findSpace(tablet, 'Personal'))).toEqual(SIGNED_IN_DATA);
    });

    it("pushes a used one's tabs under its new syncId", async () => {
        const { tabId } = await signInToSite(tablet, 'Personal');

        await syncPhoneThenTablet();

        expect(await readTab(phone, tabId)).toMatchObject({ spaceId: findSpace(phone, 'Personal').id });
    });

    it("keeps a used one's tab on screen", async () => {
        const { tabId } = await signInToSite(tablet, 'Personal');

        await syncPhoneThenTablet();

        expect(selectCurrentTabId(tablet.getState())).toBe(tabId);
    });

    it('counts website data alone as use', async () => {
        tablet.disk.dataStores.set(findSpace(tablet, 'Personal').dataStoreId, new Map());

        await syncPhoneThenTablet();

        expect(listSpaceNames(tablet)).toEqual(['Personal', 'Work']);
    });

    it('keeps the theme of each Space', async () => {
        await phone.dispatch(updateSpace(findSpace(phone, 'Work').id, { theme: THEME_TEMPLATES[2] }));
        await tablet.dispatch(updateSpace(FIRST_SPACE_ID, { theme: THEME_TEMPLATES[3] }));

        await syncPhoneThenTablet();

        const themes = ['Work', 'Personal'].map(name =>
            selectSpaceTheme(tablet.getState(), findSpace(tablet, name).id),
        );
        expect(themes).toMatchObject([THEME_TEMPLATES[2], THEME_TEMPLATES[3]]);
    });
});

it("does not delete the account's Space because a device deleted its own before its first sync", async () => {
    await replaceWithWork(tablet);

    await syncPhoneThenTablet();

    expect(listSpaceNames(phone)).toEqual(['Personal', 'Work']);
    expect(listSpaceNames(tablet)).toEqual(['Personal', 'Work']);
});

it('keeps differently named Spaces apart when two first syncs run concurrently', async () => {
    await renameToWork(phone);
    await signInToSite(tablet, 'Personal');

    await Promise.all([turnOnSync(phone), turnOnSync(tablet)]);
    await syncInOrder(phone, tablet);

    expect(listSpaceNames(tablet)).toEqual(['Personal', 'Work']);
});

it('moves nothing into Work when the app is killed at any step of its first sync', async () => {
    captureWarnings();
    await interruptAtEveryStep({
        async arrange(device) {
            const otherDevice = await startDevice(new FakeSyncClient());
            await renameToWork(otherDevice);
            shareAccount(device, await turnOnSync(otherDevice));
            return signInToSite(device, 'Personal');
        },
        act: turnOnSync,
        async verify(device, { tabId }) {
            await turnOnSync(device);

            expect(listSpaceNames(device)).toEqual(['Personal', 'Work']);
            expect(await readTab(device, tabId)).toMatchObject({ spaceId: findSpace(device, 'Personal').id });
            expect(await readLocalData(device, findSpace(device, 'Personal'))).toEqual(SIGNED_IN_DATA);
            expect(await readLocalData(device, findSpace(device, 'Work'))).toEqual(NO_LOCAL_DATA);
        },
    });
});
