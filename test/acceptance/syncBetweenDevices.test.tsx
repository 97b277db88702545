import { screen } from '@testing-library/react-native';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { saveSearchEngine } from '../../src/store/searchEngines/searchEngineThunks';
import { saveLink } from '../../src/store/sidebar/savedPageThunks';
import { updateSpace } from '../../src/store/spaces/spaceThunks';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { findSpace, startSyncedDevices, syncInOrder, updateTab } from '../fixtures/syncDevices';
import { enterText, pressControl, pressDialogOpener, renderApp, runAndSettle } from '../support/renderApp';

describe('the offer of a newer page', () => {
    const NEWER_URL = 'https://newer.example/';
    const OFFER_TITLE = 'Newer page';

    async function renderOffer() {
        const { phone, tablet } = await startSyncedDevices();
        const { tabId, pageId } = await openLoadedTab(phone, 'https://first.example/');
        await syncInOrder(phone, tablet);
        await renderApp(phone);
        await updateTab(tablet, tabId, { url: NEWER_URL });
        await runAndSettle(() => syncInOrder(tablet, phone));
        return { phone, pageId, loadUrl: jest.spyOn(phone.engine, 'loadUrl') };
    }

    it('loads it on Open', async () => {
        const { pageId, loadUrl } = await renderOffer();

        await pressControl('Open');

        expect(loadUrl).toHaveBeenCalledWith(pageId, NEWER_URL);
    });

    it('closes once it has loaded', async () => {
        const { phone, pageId } = await renderOffer();
        expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();

        await runAndSettle(() => phone.engine.finishLoad(pageId, NEWER_URL, 'Newer'));

        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });

    it('closes without loading when it is dismissed', async () => {
        const { loadUrl } = await renderOffer();

        await pressControl('Stay on this page');

        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
        expect(loadUrl).not.toHaveBeenCalled();
    });
});

it('keeps an icon that syncs while Edit Space is open', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await renderApp(phone);
    await pressControl(/^Spaces, now in/);
    await pressControl('Settings for Personal');
    await pressControl('Edit Space');
    await tablet.dispatch(updateSpace(FIRST_SPACE_ID, { iconKind: 'emoji', iconValue: '🏠' }));
    await runAndSettle(() => syncInOrder(tablet, phone));

    await enterText('Space name', 'Home');
    await pressControl('Save');

    expect(findSpace(phone, 'Home')).toMatchObject({ iconKind: 'emoji', iconValue: '🏠' });
});

it("keeps a search engine's address that syncs while its editor is open", async () => {
    const { phone, tablet } = await startSyncedDevices();
    const template = 'https://new.example/?q=%s';
    await phone.dispatch(saveSearchEngine({ name: 'Wiki', template: 'https://old.example/?q=%s' }));
    await syncInOrder(phone, tablet);
    const [engineId] = phone.getState().records.searchEngines.keys();
    await renderApp(phone);
    for (const label of ['Open sidebar', 'Settings', 'Search Engines', 'Wiki']) {
        await pressControl(label);
    }
    await tablet.dispatch(saveSearchEngine({ name: 'Wiki', template }, engineId));
    await runAndSettle(() => syncInOrder(tablet, phone));

    await enterText('Name', 'Encyclopedia');
    await pressControl('Save');

    expect(phone.getState().records.searchEngines.get(engineId)).toMatchObject({ name: 'Encyclopedia', template });
});

it('asks about a page saved in a deleted Space, without offering to export passwords', async () => {
    const { phone, tablet } = await startSyncedDevices();
    const spaceId = await addSpace(phone, 'Work');
    await syncInOrder(phone, tablet);
    await phone.dispatch(saveLink('https://saved.example/', { spaceId, folderId: null, title: 'Saved' }));
    await renderApp(phone);
    await tablet.dispatch(deleteSpace(spaceId));

    await runAndSettle(() => syncInOrder(tablet, phone));

    expect(screen.getByText(/^It has 1 saved page that the other device didn't have/)).toBeOnTheScreen();
    expect(screen.queryByText('Export Passwords')).toBeNull();
});

it.each([
    ['Delete', false, 'Sync is off'],
    ['Cancel', true, 'Up to date'],
])('answers %s after Delete Sync Data', async (buttonLabel, hasServerRecords, expectedStatus) => {
    const { server, phone } = await startSyncedDevices();
    await renderApp(phone);
    for (const label of ['Open sidebar', 'Settings', 'Sync']) {
        await pressControl(label);
    }
    await pressDialogOpener('Delete Sync Data');

    await pressControl(buttonLabel);

    expect(server.listRecords().length > 0).toBe(hasServerRecords);
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});
