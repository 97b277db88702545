import { restoreArchivedTab } from '../../../src/store/archive/archiveThunks';
import { changeTabUrl, renameTab } from '../../../src/store/browsing/editTabThunks';
import { selectOpenTabIds } from '../../../src/store/browsing/openTabSelectors';
import { selectCurrentPage } from '../../../src/store/pages/pageSelectors';
import { setFolderCollapsed } from '../../../src/store/sidebar/folderThunks';
import { archiveItems } from '../../../src/store/sidebar/removalThunks';
import {
    pinTab,
    removeSavedPage,
    replaceSavedUrl,
    returnToSavedUrl,
    saveLink,
    saveTab,
    unpinTab,
} from '../../../src/store/sidebar/savedPageThunks';
import { hasLeftSavedUrl } from '../../../src/utils/records/tabs';
import { openLoadedTab } from '../../fixtures/browsing';
import {
    browseInTab,
    buildRecords,
    findTab,
    getUrl,
    pressUndo,
    readOutline,
    startAppWithOutline,
} from '../../fixtures/sidebar';
import { readStoredText, restartTestApp } from '../../support/testApp';

const OTHER_URL = getUrl('other');

describe('saving a Today tab', () => {
    it('keeps the same tab on screen', async () => {
        const { app, spaceId } = await startAppWithOutline({ folders: [{ F: [] }], today: ['a'] });
        const pageId = await browseInTab(app, 'a');

        await app.dispatch(saveTab('a', { spaceId, folderId: 'F', title: ' Mine ' }));

        const { id: tabId, folderId, savedUrl } = findTab(app, 'Mine');
        expect({ folderId, savedUrl }).toEqual({ folderId: 'F', savedUrl: getUrl('a') });
        expect(tabId).toBe('a');
        expect(selectCurrentPage(app.getState())).toMatchObject({ id: pageId, tabId });
    });

    it('is reverted by Undo without reloading the page', async () => {
        const { app } = await startAppWithOutline({ today: ['a', 'b'] });
        const pageId = await browseInTab(app, 'b');
        await app.dispatch(pinTab('b'));

        await pressUndo(app);

        expect(readOutline(app)).toEqual({ today: ['a', 'b'] });
        expect(selectCurrentPage(app.getState())?.id).toBe(pageId);
    });

    it('stores nothing for a private tab', async () => {
        const { app, spaceId } = await startAppWithOutline({ today: ['public'] });
        const { tabId } = await openLoadedTab(app, getUrl('secret'), 'secret', { isPrivate: true });

        await app.dispatch(pinTab(tabId));
        await app.dispatch(saveTab(tabId, { spaceId, folderId: null, title: 'secret' }));

        expect(readStoredText(app)).toContain('public.example');
        expect(readStoredText(app)).not.toContain('secret.example');
    });
});

describe('saving a link', () => {
    it('loads nothing', async () => {
        const { app, spaceId } = await startAppWithOutline({ folders: [{ F: ['x'] }] });

        await app.dispatch(saveLink(OTHER_URL, { spaceId, folderId: 'F', title: 'Link' }));

        expect(readOutline(app)).toEqual({ folders: [{ F: ['x', 'Link'] }] });
        expect(app.engine.pages.size).toBe(0);
    });

    it('refuses a URL that is not http(s)', async () => {
        const { app, spaceId } = await startAppWithOutline({});

        await app.dispatch(saveLink('mailto:a@example.com', { spaceId, folderId: null, title: '' }));

        expect(app.getState().notice?.message).toBe('Only web pages can be saved.');
        expect(readOutline(app)).toEqual({});
    });
});

describe('a saved page that has navigated away', () => {
    async function startWithNavigatedPage() {
        const { app } = await startAppWithOutline({ pinned: ['p'] });
        const pageId = await browseInTab(app, 'p', OTHER_URL, 'Other');
        return { app, pageId, getTab: () => app.getState().records.tabs.get('p')! };
    }

    it('keeps its savedUrl and title', async () => {
        const { getTab } = await startWithNavigatedPage();

        expect(getTab()).toMatchObject({ url: OTHER_URL, savedUrl: getUrl('p'), title: 'p' });
        expect(hasLeftSavedUrl(getTab())).toBe(true);
    });

    it('returns to its savedUrl in the same page', async () => {
        const { app, pageId, getTab } = await startWithNavigatedPage();

        await app.dispatch(returnToSavedUrl('p'));

        expect(app.engine.getPage(pageId).requestedUrls).toEqual([getUrl('p'), getUrl('p')]);
        expect(hasLeftSavedUrl(getTab())).toBe(false);
    });

    it('saves the current URL and title instead', async () => {
        const { app, getTab } = await startWithNavigatedPage();

        await app.dispatch(replaceSavedUrl('p'));

        expect(getTab()).toMatchObject({ savedUrl: OTHER_URL, title: 'Other' });
    });

    it('keeps a title that the user chose when the current URL is saved instead', async () => {
        const { app, getTab } = await startWithNavigatedPage();
        await app.dispatch(renameTab('p', 'Mine'));

        await app.dispatch(replaceSavedUrl('p'));

        expect(getTab()).toMatchObject({ savedUrl: OTHER_URL, title: 'Mine' });
    });

    it('saves and loads an edited address', async () => {
        const { app, pageId, getTab } = await startWithNavigatedPage();

        await app.dispatch(changeTabUrl('p', getUrl('edited')));

        expect(getTab().savedUrl).toBe(getUrl('edited'));
        expect(app.engine.getPage(pageId).requestedUrls.at(-1)).toBe(getUrl('edited'));
    });

    it('becomes a Today tab when it is removed', async () => {
        const { app, getTab } = await startWithNavigatedPage();

        await app.dispatch(removeSavedPage(getTab()));

        expect(getTab()).toMatchObject({ state: 'today', url: OTHER_URL, savedUrl: null });
    });
});

describe('a typed title', () => {
    async function startWithRenamedPin() {
        const { app, spaceId } = await startAppWithOutline({ pinned: ['p'] });
        await app.dispatch(renameTab('p', 'Mine'));
        return { app, spaceId };
    }

    it('is kept by Unpin', async () => {
        const { app } = await startWithRenamedPin();

        await app.dispatch(unpinTab('p'));
        await browseInTab(app, 'p');

        expect(readOutline(app)).toEqual({ today: ['Mine'] });
    });

    it('is kept by archiving and restoring', async () => {
        const { app, spaceId } = await startWithRenamedPin();

        await app.dispatch(archiveItems(spaceId, ['p']));
        await app.dispatch(restoreArchivedTab(spaceId, 'p'));
        await browseInTab(app, 'p');

        expect(readOutline(app)).toEqual({ today: ['Mine'] });
    });
});

describe('hasLeftSavedUrl', () => {
    it('ignores the normalization of an imported URL', () => {
        const [tab] = buildRecords({ pinned: ['p'] }).tabs;

        expect(hasLeftSavedUrl({ ...tab, savedUrl: 'HTTPS://P.example' })).toBe(false);
    });
});

describe('selectOpenTabIds', () => {
    it('lists the open saved pages and Today in sidebar order', async () => {
        const folders = [{ F: ['closed', { G: ['deep'] }, 'last'] }];
        const { app } = await startAppWithOutline({ pinned: ['p', 'q'], folders, collapsed: ['G'], today: ['a', 'b'] });
        for (const tabId of ['last', 'deep', 'q']) {
            await browseInTab(app, tabId);
        }

        expect(selectOpenTabIds(app.getState())).toEqual(['q', 'deep', 'last', 'a', 'b']);
    });
});

describe('a collapsed folder', () => {
    it('stays collapsed after a restart', async () => {
        const { app } = await startAppWithOutline({ folders: [{ F: [] }] });
        await app.dispatch(setFolderCollapsed('F', true));

        const restartedApp = await restartTestApp(app);

        expect(restartedApp.getState().records.folders.get('F')?.isCollapsed).toBe(true);
    });
});
