import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { privateBrowsingShown, privateTabsClosed } from '../../../src/store/selection/privateTabsSlice';
import { spaceShown } from '../../../src/store/selection/selectionSlice';
import { openLoadedTab } from '../../fixtures/browsing';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

async function openPrivateTab(app: TestApp) {
    const { tabId, pageId } = await openLoadedTab(app, 'https://private.example/', '', { isPrivate: true });
    return { tabId, dataStoreId: app.engine.getPage(pageId).dataStoreId };
}

describe('the private data store', () => {
    it('is shared by all private tabs', async () => {
        const app = await startTestApp();

        const [first, second] = [await openPrivateTab(app), await openPrivateTab(app)];

        expect(first.dataStoreId).toMatch(/^private-/);
        expect(second.dataStoreId).toBe(first.dataStoreId);
    });

    it('remains while a private tab is open', async () => {
        const app = await startTestApp();
        const { tabId, dataStoreId } = await openPrivateTab(app);
        await openPrivateTab(app);

        app.dispatch(privateTabsClosed([tabId]));
        await waitUntilIdle();

        expect(app.engine.stores.has(dataStoreId)).toBe(true);
    });

    it('is deleted with the last private tab', async () => {
        const app = await startTestApp();
        const { tabId, dataStoreId } = await openPrivateTab(app);

        app.dispatch(privateTabsClosed([tabId]));
        await waitUntilIdle();

        expect(app.engine.stores.has(dataStoreId)).toBe(false);
    });

    it('is a new one in the next private session', async () => {
        const app = await startTestApp();
        const { tabId, dataStoreId } = await openPrivateTab(app);
        app.dispatch(privateTabsClosed([tabId]));

        expect((await openPrivateTab(app)).dataStoreId).not.toBe(dataStoreId);
    });
});

it('covers the app in the app switcher only while Private Browsing is shown', async () => {
    const app = await startTestApp();
    const setProtected = jest.spyOn(app.services.screenPrivacy, 'setProtected');

    app.dispatch(privateBrowsingShown());
    app.dispatch(spaceShown(FIRST_SPACE_ID));

    expect(setProtected.mock.calls).toEqual([[true], [false]]);
});
