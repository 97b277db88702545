import { IMPORT_FOLDER_NAME } from '../../../src/constants/bookmarks';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { importBookmarks, previewBookmarkImport } from '../../../src/store/bookmarks/bookmarkThunks';
import { renameFolder } from '../../../src/store/sidebar/folderThunks';
import { selectSpaceContents, selectSpaceFolders } from '../../../src/store/tabs/spaceContentsSelectors';
import type { BookmarkNode } from '../../../src/types/bookmarks';
import { CancellationError } from '../../../src/utils/cancellation';
import { createMemoryFile } from '../../fakes/fakeFiles';
import {
    createLink,
    createLinks,
    formatBrowserExport,
    importBookmarkFile,
    readSavedNodes,
} from '../../fixtures/bookmarks';
import { addSpace } from '../../fixtures/browsing';
import { browseInTab, findTab } from '../../fixtures/sidebar';
import { cancelAtProgress } from '../../support/cancelAtProgress';
import { captureWarnings } from '../../support/expectedWarnings';
import {
    interruptAtEveryStep,
    readStoredText,
    restartTestApp,
    startTestApp,
    type TestApp,
} from '../../support/testApp';

const [MAIL, NEWS, WIKI] = ['Mail', 'News', 'Wiki'].map(createLink);
const NODES = [MAIL, { name: 'Reading', children: [NEWS, { name: 'Empty', children: [] }] }, WIKI];

function importNodes(app: TestApp, nodes: BookmarkNode[], spaceId = FIRST_SPACE_ID) {
    return importBookmarkFile(app, spaceId, formatBrowserExport(nodes));
}

async function startWithImport(nodes: BookmarkNode[]) {
    const app = await startTestApp();
    await importNodes(app, nodes);
    return app;
}

function wrapInImportFolder(children: BookmarkNode[]) {
    return [{ name: IMPORT_FOLDER_NAME, children }];
}

describe('previewBookmarkImport', () => {
    it('counts links and folders, and stores nothing', async () => {
        const app = await startTestApp();
        const file = createMemoryFile('bookmarks.html', formatBrowserExport(NODES));

        const preview = await app.dispatch(previewBookmarkImport(FIRST_SPACE_ID, file));

        expect(preview.summary).toEqual({ linkCount: 3, folderCount: 2, skippedEntries: [], isAtollExport: false });
        expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual([]);
    });

    it('refuses a file over 50 MB without reading it', async () => {
        const app = await startTestApp();
        const readBytes = jest.fn();
        const file = { ...createMemoryFile('large.html', ''), byteCount: 51 * 2 ** 20, readBytes };

        await expect(app.dispatch(previewBookmarkImport(FIRST_SPACE_ID, file))).rejects.toThrow('larger than 50 MB');
        expect(readBytes).not.toHaveBeenCalled();
    });
});

describe('importBookmarks', () => {
    it('stores the tree in one folder, in the order of the file', async () => {
        const app = await restartTestApp(await startWithImport(NODES));

        expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual(wrapInImportFolder(NODES));
    });

    it('collapses every folder that it creates', async () => {
        const app = await startWithImport(NODES);

        expect(selectSpaceFolders(app.getState(), FIRST_SPACE_ID).map(folder => folder.isCollapsed)).toEqual([
            true,
            true,
            true,
        ]);
    });

    it('adds nothing to another Space', async () => {
        const app = await startTestApp();
        const workId = await addSpace(app, 'Work');

        await importNodes(app, NODES, FIRST_SPACE_ID);

        expect(readSavedNodes(app, workId)).toEqual([]);
        expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual(wrapInImportFolder(NODES));
    });

    it('keeps a URL that the file has in two folders in both', async () => {
        const nodes = ['Home', 'Work'].map(name => ({ name, children: [MAIL] }));

        expect(readSavedNodes(await startWithImport(nodes), FIRST_SPACE_ID)).toEqual(wrapInImportFolder(nodes));
    });

    it('keeps an imported title when its page reports another', async () => {
        const app = await startWithImport([MAIL]);

        await browseInTab(app, findTab(app, 'Mail').id, 'https://mail.example/inbox', 'Inbox (3)');

        expect(readSavedNodes(await restartTestApp(app), FIRST_SPACE_ID)).toEqual(wrapInImportFolder([MAIL]));
    });

    it("does not store a URL's password", async () => {
        const app = await startWithImport([{ title: 'Router', url: 'https://admin:hunter2@router.example/' }]);

        expect(findTab(app, 'Router').savedUrl).toBe('https://router.example/');
        expect(readStoredText(app).includes('hunter2')).toBe(false);
    });

    it('reports progress after each batch, ending at 1', async () => {
        const app = await startTestApp();
        const onProgress = jest.fn();

        await app.dispatch(
            importBookmarks(FIRST_SPACE_ID, { nodes: createLinks(5000), skippedEntries: [] }, { onProgress }),
        );

        expect(onProgress.mock.calls.flat()).toEqual([0.8, 1]);
    });

    it('shows the pages of several batches in the order of the file', async () => {
        const nodes = [{ name: 'Reading', children: createLinks(5000) }, MAIL];

        expect(readSavedNodes(await startWithImport(nodes), FIRST_SPACE_ID)).toEqual(wrapInImportFolder(nodes));
    });

    it('stores nothing if it is cancelled after a batch', async () => {
        const app = await startTestApp();
        const bookmarks = { nodes: createLinks(5000), skippedEntries: [] };

        const result = app.dispatch(importBookmarks(FIRST_SPACE_ID, bookmarks, cancelAtProgress(0)));

        await expect(result).rejects.toThrow(CancellationError);
        expect(app.getState().records.tabs.size).toBe(0);
        expect(readSavedNodes(await restartTestApp(app), FIRST_SPACE_ID)).toEqual([]);
    });

    it('refuses a Space that was deleted after the preview', async () => {
        const app = await startTestApp();
        const workId = await addSpace(app, 'Work');
        await app.dispatch(deleteSpace(workId));

        const result = app.dispatch(importBookmarks(workId, { nodes: NODES, skippedEntries: [] }));

        await expect(result).rejects.toThrow('That Space has been deleted.');
        expect(app.getState().records.tabs.size).toBe(0);
    });

    it('stores all of a file or none of it when interrupted at any step', async () => {
        captureWarnings();
        // More links than one statement writes.
        const nodes = [{ name: 'Reading', children: createLinks(501) }];
        await interruptAtEveryStep({
            arrange: async () => {},
            act: app => importNodes(app, nodes).catch(() => null),
            verify: (app, _fixture, summary) =>
                expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual(summary ? wrapInImportFolder(nodes) : []),
        });
    });
});

describe('a repeated import', () => {
    it('writes no record', async () => {
        const nodes = [...NODES, { title: 'Router', url: 'https://admin@router.example' }];
        const app = await startWithImport(nodes);
        const { records } = app.getState();

        await importNodes(app, nodes);

        expect(app.getState().records).toBe(records);
    });

    it('reports each link as already saved', async () => {
        const summary = await importNodes(await startWithImport(NODES), NODES);

        expect(summary.skippedEntries).toEqual([MAIL, NEWS, WIKI].map(link => ({ ...link, reason: 'alreadySaved' })));
    });

    it('adds nothing after the import folder was renamed', async () => {
        const app = await startWithImport(NODES);
        await app.dispatch(
            renameFolder(selectSpaceContents(app.getState(), FIRST_SPACE_ID).rootFolders[0].id, 'Chrome'),
        );

        await importNodes(app, NODES);

        expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual([{ name: 'Chrome', children: NODES }]);
    });

    it.each([
        [
            'under different parents',
            (name: string, children: BookmarkNode[]) => ({ name, children: [{ name: 'Docs', children }] }),
        ],
        ['under one parent', (_name: string, children: BookmarkNode[]) => ({ name: 'Docs', children })],
    ])('appends a new link to the right one of two same-name folders %s', async (_description, createFolder) => {
        const app = await startWithImport([createFolder('Home', [MAIL]), createFolder('Work', [NEWS])]);
        const newerNodes = [createFolder('Home', [MAIL]), createFolder('Work', [NEWS, WIKI])];

        await importNodes(app, newerNodes);

        expect(readSavedNodes(app, FIRST_SPACE_ID)).toEqual(wrapInImportFolder(newerNodes));
    });
});
