import { screen } from '@testing-library/react-native';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { selectCurrentSpace } from '../../src/store/spaces/spaceSelectors';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { LINK_URL, longPressLink } from '../fixtures/links';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const ITEM_LABELS = /^(Peek|Open in .*|Save to Folder|Copy Link|Share Link)$/;

async function openLinkMenu({ url = LINK_URL, text = 'A story', isPrivate = false } = {}) {
    const app = await startTestApp();
    const personalSpace = selectCurrentSpace(app.getState());
    const workSpaceId = await addSpace(app, 'Work');
    const { pageId } = await openLoadedTab(app, 'https://news.example/', 'News', { isPrivate });
    await renderApp(app);
    await longPressLink(app, pageId, url, text);
    return { app, personalSpace, workSpaceId, pageId };
}

function getItemLabels() {
    return screen.queryAllByRole('button', { name: ITEM_LABELS }).map(item => item.props.accessibilityLabel);
}

it('shows the address once for a link whose text is its address', async () => {
    await openLinkMenu({ text: LINK_URL });

    expect(screen.getAllByText(LINK_URL)).toHaveLength(1);
});

describe('the items', () => {
    it.each([
        [
            {},
            [
                'Peek',
                'Open in New Tab',
                'Open in Private Tab',
                'Open in Another Space',
                'Open in App',
                'Save to Folder',
            ],
        ],
        [{ isPrivate: true }, ['Peek', 'Open in Private Tab', 'Open in App']],
        [{ url: 'mailto:alice@example.com' }, ['Open in Another App']],
        [{ url: 'data:text/plain,note' }, []],
    ])('for %j are %j, copy and share', async (options, expectedLabels) => {
        await openLinkMenu(options);

        expect(getItemLabels()).toEqual([...expectedLabels, 'Copy Link', 'Share Link']);
    });
});

it.each([
    ['Open in New Tab', false],
    ['Open in Private Tab', true],
])('%s shows the link with isPrivate=%s', async (label, isPrivate) => {
    const { app, workSpaceId } = await openLinkMenu();

    await pressControl(label);

    expect(selectCurrentPage(app.getState())).toMatchObject({ url: LINK_URL, spaceId: workSpaceId, isPrivate });
});

it("loads the link in the chosen Space's data store", async () => {
    const { app, personalSpace } = await openLinkMenu();

    await pressControl('Open in Another Space');
    await pressControl('Open in Personal');

    expect(selectCurrentPage(app.getState())).toMatchObject({ url: LINK_URL, dataStoreId: personalSpace.dataStoreId });
});

it('saves the link under its text, without loading it', async () => {
    const { app, workSpaceId } = await openLinkMenu();

    await pressControl('Save to Folder');
    await pressControl('Save');

    expect([...app.getState().records.tabs.values()]).toContainEqual(
        expect.objectContaining({ spaceId: workSpaceId, savedUrl: LINK_URL, title: 'A story' }),
    );
    expect(app.engine.pages.size).toBe(1);
});

it('copies the link', async () => {
    const { app } = await openLinkMenu();
    const copyText = jest.spyOn(app.services.clipboard, 'copyText');

    await pressControl('Copy Link');

    expect(copyText).toHaveBeenCalledWith(LINK_URL);
});

it('shares the link', async () => {
    const { app } = await openLinkMenu();
    const shareUrl = jest.spyOn(app.services.sharing, 'shareUrl');

    await pressControl('Share Link');

    expect(shareUrl).toHaveBeenCalledWith(LINK_URL, 'A story');
});

it('asks before opening a link in another app', async () => {
    await openLinkMenu({ url: 'mailto:alice@example.com' });

    await pressControl('Open in Another App');

    expect(screen.getByText('Open in another app?')).toBeOnTheScreen();
});

it('closes when another tab is shown', async () => {
    const { app } = await openLinkMenu();

    await runAndSettle(() => openLoadedTab(app, 'https://other.example/'));

    expect(getItemLabels()).toEqual([]);
});

it('does not open for a hidden page', async () => {
    const { app, pageId } = await openLinkMenu();
    await runAndSettle(() => openLoadedTab(app, 'https://other.example/'));

    await longPressLink(app, pageId);

    expect(getItemLabels()).toEqual([]);
});
