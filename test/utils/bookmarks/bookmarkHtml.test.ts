import fc from 'fast-check';
import type { BookmarkNode } from '../../../src/types/bookmarks';
import { formatBookmarkHtml } from '../../../src/utils/bookmarks/bookmarkHtml';
import { createLink, createLinks, parseBookmarkText } from '../../fixtures/bookmarks';

const DOCTYPE = '<!DOCTYPE NETSCAPE-Bookmark-file-1>';
const [MAIL, NEWS] = [createLink('Mail'), createLink('News')];
const MAIL_HTML = '<DT><A HREF="https://mail.example/">Mail</A>';
const NEWS_HTML = '<DT><A HREF="https://news.example/">News</A>';

function parseEntries(entries: string) {
    return parseBookmarkText(`${DOCTYPE}<DL><p>${entries}</DL><p>`);
}

function nestInFolders(depth: number): BookmarkNode {
    return depth === 0 ? MAIL : { name: 'Folder', children: [nestInFolders(depth - 1)] };
}

describe('parseBookmarkHtml', () => {
    it.each([
        [
            'a root list, as Chrome writes',
            `${DOCTYPE}<DL><p><DT><H3>Work</H3><DL><p>${MAIL_HTML}</DL><p>${NEWS_HTML}</DL>`,
        ],
        [
            'no root list, as Safari writes',
            `${DOCTYPE}<HTML><DT><H3 FOLDED>Work</H3><DL><p>${MAIL_HTML}</DL><p>${NEWS_HTML}</HTML>`,
        ],
        [
            'descriptions and separators, as Firefox writes',
            `${DOCTYPE}<DL><DT><H3>Work</H3><DD>Note<DL>${MAIL_HTML}<DD>Note</DL><HR>${NEWS_HTML}</DL>`,
        ],
        [
            'a byte order mark and CRLF',
            `\uFEFF${DOCTYPE}\r\n<DT><H3>Work</H3>\r\n<DL>\r\n${MAIL_HTML}\r\n</DL>\r\n${NEWS_HTML}`,
        ],
        ['no doctype and closed terms', `<dl><dt><h3>Work</h3></dt><dl>${MAIL_HTML}</dt></dl>${NEWS_HTML}</dt></dl>`],
        [
            'unclosed titles',
            `${DOCTYPE}<DT><H3>Work<DL><DT><A HREF=${MAIL.url}>Mail</DL><DT><A HREF='${NEWS.url}'>News<DD>Note`,
        ],
    ])('reads a file with %s', async (_description, html) => {
        expect(await parseBookmarkText(html)).toEqual({
            nodes: [{ name: 'Work', children: [MAIL] }, NEWS],
            skippedEntries: [],
            isAtollExport: false,
        });
    });

    it('leaves a folder empty when no list follows its heading', async () => {
        const { nodes } = await parseEntries(`<DT><H3>Empty</H3>${MAIL_HTML}`);

        expect(nodes).toEqual([{ name: 'Empty', children: [] }, MAIL]);
    });

    it.each([
        ['Q&amp;A &#39;24 &mdash; R&D', "Q&A '24 — R&D"],
        ['\n    Two\n    lines\n', 'Two lines'],
        ['A <b>bold</b> word', 'A bold word'],
        ['', ''],
    ])('reads the title %j as %j', async (markup, title) => {
        const { nodes } = await parseEntries(`<DT><A HREF="${MAIL.url}">${markup}</A>`);

        expect(nodes).toEqual([{ title, url: MAIL.url }]);
    });

    it('keeps a query parameter that starts like an entity', async () => {
        const url = 'https://example.com/?a=1&copy=2&region=eu';

        const { nodes } = await parseEntries(`<DT><A HREF="${url}">Report</A>`);

        expect(nodes).toEqual([{ title: 'Report', url }]);
    });

    it.each([
        ['bookmarklet', 'javascript:print()'],
        ['notHttp', 'place:sort=8'],
        ['notHttp', 'file:///notes.txt'],
        ['noAddress', ''],
        ['noAddress', 'https://'],
        ['tooLong', `https://example.com/${'a'.repeat(16_384)}`],
    ])('skips an entry with the reason %s', async (reason, url) => {
        const bookmarks = await parseEntries(`<DT><A HREF="${url}">Entry</A>${MAIL_HTML}`);

        expect(bookmarks).toMatchObject({ nodes: [MAIL], skippedEntries: [{ title: 'Entry', url, reason }] });
    });

    it('reads the complete links of a truncated file, and reports the truncation', async () => {
        const bookmarks = await parseBookmarkText(`${DOCTYPE}<DL>${MAIL_HTML}<DT><A HREF="https://news.exa`);

        expect(bookmarks).toMatchObject({ nodes: [MAIL], skippedEntries: [{ reason: 'truncatedFile' }] });
    });

    it.each([700, 300_000])('reads a link that has an icon of %i characters', async characterCount => {
        const icon = `data:image/png;base64,${'A'.repeat(characterCount)}`;

        const { nodes } = await parseEntries(`<DT><A ICON="${icon}" HREF="${MAIL.url}">Mail</A>${NEWS_HTML}`);

        expect(nodes).toEqual([MAIL, NEWS]);
    });

    it('reads the characters and icons that the boundary of a chunk splits', async () => {
        const links = createLinks(2000).map(link => ({ ...link, title: '日本語のページ' }));
        const html = formatBookmarkHtml(links).replaceAll('<A ', '<A ICON="data:image/png;base64,AAAA" ');

        expect((await parseBookmarkText(html)).nodes).toEqual(links);
    });

    it.each([
        ['is empty', ' \n'],
        ['ZIP archive', 'PK\u0003\u0004'],
        ['JSON backup', '{"guid":"root________","children":[]}'],
        ['UTF-16', Buffer.from(`\uFEFF${DOCTYPE}${MAIL_HTML}`, 'utf16le')],
        ["isn't saved as UTF-8", Buffer.from(`${DOCTYPE}<DT><H3>Café</H3>`, 'latin1')],
        ['web page', `<!DOCTYPE html><a href="${NEWS.url}">News</a><dl>${MAIL_HTML}</dl>`],
        ["isn't an HTML file", 'title,url\nMail,https://mail.example/'],
    ])('refuses another kind of file with a message that says "%s"', async (expectedText, text) => {
        await expect(parseBookmarkText(text)).rejects.toThrow(expectedText);
    });

    it.each([
        ['50,000 links', () => createLinks(50_000)],
        ['32 levels', () => [nestInFolders(32)]],
    ])('accepts exactly %s', async (_description, createNodes) => {
        const nodes = createNodes();

        expect((await parseBookmarkText(formatBookmarkHtml(nodes))).nodes).toEqual(nodes);
    });

    it.each([
        ['larger than 50 MB', () => DOCTYPE.padEnd(50 * 2 ** 20 + 1)],
        ['more than 50,000 links', () => formatBookmarkHtml(createLinks(50_001))],
        ['more than 50,000 folders', () => DOCTYPE + '<DT><H3>Folder</H3>'.repeat(50_001)],
        ['deeper than 32 levels', () => formatBookmarkHtml([nestInFolders(33)])],
    ])('refuses a file with the reason "%s"', async (expectedText, createText) => {
        await expect(parseBookmarkText(createText())).rejects.toThrow(expectedText);
    });
});

describe('formatBookmarkHtml', () => {
    it('escapes markup in titles and URLs', () => {
        const html = formatBookmarkHtml([{ title: '</A><script>', url: 'https://example.com/?q="a"&b' }]);

        expect(html).toContain('<DT><A HREF="https://example.com/?q=&quot;a&quot;&amp;b">&lt;/A&gt;&lt;script&gt;</A>');
    });

    it('writes any printable text so that it parses back unchanged', async () => {
        const character = fc.oneof(
            fc.string({ unit: 'grapheme', maxLength: 2 }),
            fc.constantFrom('<', '>', '"', "'", '&', '&amp;'),
        );
        const texts = fc.string({ unit: character }).map(text => `[${text}]`);

        await fc.assert(
            fc.asyncProperty(texts, async text => {
                const nodes = [{ name: text, children: [{ title: text, url: `https://example.com/${text}` }] }];

                expect((await parseBookmarkText(formatBookmarkHtml(nodes))).nodes).toEqual(nodes);
            }),
            { seed: 1 },
        );
    });
});
