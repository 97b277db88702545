import { exportBookmarks } from '../../../src/store/bookmarks/bookmarkThunks';
import { renameTab } from '../../../src/store/browsing/editTabThunks';
import { renameFolder } from '../../../src/store/sidebar/folderThunks';
import { createLink, importBookmarkFile, parseBookmarkText, readSavedNodes } from '../../fixtures/bookmarks';
import { addSpace } from '../../fixtures/browsing';
import { browseInTab, readOutline, startAppWithOutline } from '../../fixtures/sidebar';
import type { TestApp } from '../../support/testApp';

const OUTLINE = { pinned: ['Mail'], folders: [{ Reading: [{ Empty: [] }, 'News'] }], today: ['Weather'] };
const EXPECTED_NODES = [
    createLink('Mail'),
    { name: 'Reading', children: [{ name: 'Empty', children: [] }, createLink('News')] },
];

async function exportHtml(app: TestApp, spaceId: string) {
    await app.dispatch(exportBookmarks(spaceId));
    return [...app.services.files.savedFiles.values()].pop()!;
}

async function exportNodes(app: TestApp, spaceId: string) {
    return (await parseBookmarkText(await exportHtml(app, spaceId))).nodes;
}

describe('exportBookmarks', () => {
    it("writes pins and folders, but not Today's tabs", async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);

        expect(await exportNodes(app, spaceId)).toEqual(EXPECTED_NODES);
    });

    it('writes the saved URL of a page that has navigated away', async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        await browseInTab(app, 'Mail', 'https://mail.example/inbox');

        expect(await exportNodes(app, spaceId)).toEqual(EXPECTED_NODES);
    });

    it("omits another Space's pages", async () => {
        const { app, spaceId } = await startAppWithOutline(OUTLINE);
        const workId = await addSpace(app, 'Work');

        expect(await exportNodes(app, workId)).toEqual([]);
        expect(await exportNodes(app, spaceId)).toEqual(EXPECTED_NODES);
    });

    it.each(['a < b </A>', 'R&D &amp; Q&A', `"double" and 'single'`, '👩🏽‍💻 🇯🇵', 'مرحبا بالعالم', '\u200Fשלום (2)'])(
        'gives a file that imports as the same tree when titles are %s',
        async title => {
            const { app, spaceId } = await startAppWithOutline({ pinned: ['Mail'], folders: [{ Reading: ['News'] }] });
            await app.dispatch(renameFolder('Reading', title));
            await app.dispatch(renameTab('News', title));
            const workId = await addSpace(app, 'Work');

            await importBookmarkFile(app, workId, await exportHtml(app, spaceId));

            const children = [createLink('Mail'), { name: title, children: [{ ...createLink('News'), title }] }];
            expect(readSavedNodes(app, workId)).toEqual(children);
        },
    );
});

describe('importing an Atoll export', () => {
    const RELEASED_EXPORT = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
    <DT><A HREF="https://mail.example/">Mail</A>
    <DT><H3>Imported Bookmarks</H3>
    <DL><p>
        <DT><A HREF="https://news.example/">News</A>
    </DL><p>
</DL><p>
`;
    const EXPORTED_OUTLINE = { pinned: ['Mail'], folders: [{ 'Imported Bookmarks': ['News'] }] };

    it.each([
        ['LF', RELEASED_EXPORT],
        ['a byte order mark and CRLF', `\uFEFF${RELEASED_EXPORT.replaceAll('\n', '\r\n')}`],
    ])('restores its pins and top-level folders from a file with %s', async (_title, html) => {
        const { app, spaceId } = await startAppWithOutline({});

        await importBookmarkFile(app, spaceId, html);

        expect(readOutline(app)).toEqual(EXPORTED_OUTLINE);
    });

    it('appends to the existing pins and to a folder of the same name', async () => {
        const { app, spaceId } = await startAppWithOutline({
            pinned: ['Chat'],
            folders: [{ 'Imported Bookmarks': ['Wiki'] }],
        });

        await importBookmarkFile(app, spaceId, RELEASED_EXPORT);

        expect(readOutline(app)).toEqual({
            pinned: ['Chat', 'Mail'],
            folders: [{ 'Imported Bookmarks': ['Wiki', 'News'] }],
        });
    });

    it("pins nothing from another program's file with the same header", async () => {
        const { app, spaceId } = await startAppWithOutline({});

        await importBookmarkFile(app, spaceId, RELEASED_EXPORT.replaceAll('<A ', '<A ADD_DATE="1" '));

        expect(readOutline(app).pinned).toBeUndefined();
    });
});
