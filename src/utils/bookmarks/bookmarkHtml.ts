import { Parser } from 'htmlparser2';
import { MAX_BOOKMARK_FILE_MEGABYTES } from '../../constants/bookmarks';
import type { BookmarkNode, ParsedBookmarks } from '../../types/bookmarks';
import type { TransferOptions } from '../../types/progress';
import { assertFileSize, readTextChunks, type ByteSource } from '../files/byteSource';
import { RefusalError } from '../refusalError';
import { BookmarkTreeBuilder } from './bookmarkTreeBuilder';

/** Icons are most of a browser's export. Removing them is much faster than letting the parser scan them. */
const ICON_ATTRIBUTE = / ICON="data:[^"]*"/g;

/** An import recognizes Atoll's own files by this header, so it must not change. */
const FILE_HEADER = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>`;

/** The files that people pick by mistake, by how their text starts. */
const WRONG_FORMAT_MESSAGES: [signature: RegExp, message: string][] = [
    [/^\s*$/, 'This file is empty. Export your bookmarks again.'],
    [/^PK/, 'This is a ZIP archive. Open it with Settings › Import from Another Browser.'],
    [/^\s*[[{]|^mozLz4/, 'This is a JSON backup, not a bookmarks HTML file. Export your bookmarks as HTML.'],
    [/^\uFFFD{0,2}\0?<\0/, 'This file is saved as UTF-16. Save it as UTF-8, or export your bookmarks again.'],
    [/^\s*</, "This is a web page or an XML file, not a bookmarks file. Use your browser's Export Bookmarks."],
];

function describeWrongFormat(text: string): string {
    const message = WRONG_FORMAT_MESSAGES.find(([signature]) => signature.test(text))?.[1];
    return message ?? "This isn't an HTML file. Export your bookmarks from your browser as HTML.";
}

/** Ignores whitespace, which an editor or a file transfer can change. */
function hasAtollHeader(text: string): boolean {
    const removeWhitespace = (html: string): string => html.replace(/\s/g, '');
    return removeWhitespace(text.slice(0, 4 * FILE_HEADER.length)).startsWith(removeWhitespace(FILE_HEADER));
}

/**
 * Reads the Netscape bookmark format that browsers export. Rejects with a `RefusalError` if the file as a whole cannot
 * be used.
 */
export async function parseBookmarkHtml(source: ByteSource, options: TransferOptions = {}): Promise<ParsedBookmarks> {
    assertFileSize(source.byteCount, MAX_BOOKMARK_FILE_MEGABYTES, 'Export your bookmarks in smaller parts.');
    const builder = new BookmarkTreeBuilder();
    const parser = new Parser(builder);
    let firstText = '';
    let hasReplacementCharacter = false;
    let hasNonAsciiCharacter = false;
    const parseText = (textWithIcons: string): void => {
        const text = textWithIcons.replace(ICON_ATTRIBUTE, '');
        firstText ||= text;
        hasReplacementCharacter ||= text.includes('\uFFFD');
        hasNonAsciiCharacter ||= /[\u0080-\uFFFC]/.test(text);
        parser.write(text);
    };
    await readTextChunks(source, parseText, options);
    // `end` closes every open element.
    const isTruncated = builder.hasOpenList();
    parser.end();

    if (!builder.isBookmarkFile()) {
        throw new RefusalError(describeWrongFormat(firstText));
    }
    // One title may hold U+FFFD, but in a file from another encoding it has replaced every non-ASCII character.
    if (hasReplacementCharacter && !hasNonAsciiCharacter) {
        throw new RefusalError("This file isn't saved as UTF-8. Save it as UTF-8, or export your bookmarks again.");
    }
    const { nodes, skippedEntries } = builder;
    if (isTruncated) {
        skippedEntries.unshift({ title: 'The rest of the file', url: '', reason: 'truncatedFile' });
    }
    // Other programs that write the same header also write a date on each entry.
    return { nodes, skippedEntries, isAtollExport: hasAtollHeader(firstText) && !builder.hasMetadata };
}

/** U+FFFD is escaped so that an export never looks like a file from another encoding. */
const ENTITY_BY_CHARACTER: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
    '\uFFFD': '&#65533;',
};

function escapeHtml(text: string): string {
    return text.replace(/[&<>"\uFFFD]/g, character => ENTITY_BY_CHARACTER[character]);
}

/** Writes one entry per line, as browsers do, because some importers read this format by line. */
export function formatBookmarkHtml(rootNodes: readonly BookmarkNode[]): string {
    const lines = [FILE_HEADER];
    const appendList = (nodes: readonly BookmarkNode[], indent: string): void => {
        const entryIndent = `${indent}    `;
        lines.push(`${indent}<DL><p>`);
        for (const node of nodes) {
            if ('url' in node) {
                lines.push(`${entryIndent}<DT><A HREF="${escapeHtml(node.url)}">${escapeHtml(node.title)}</A>`);
            } else {
                lines.push(`${entryIndent}<DT><H3>${escapeHtml(node.name)}</H3>`);
                appendList(node.children, entryIndent);
            }
        }
        lines.push(`${indent}</DL><p>`);
    };
    appendList(rootNodes, '');
    return `${lines.join('\n')}\n`;
}
