import { Parser } from 'htmlparser2';
import { MAX_BOOKMARK_FILE_MEGABYTES } from '../../constants/bookmarks';
import type { BookmarkNode, ParsedBookmarks } from '../../types/bookmarks';
import type { ProgressListener } from '../../types/progress';
import { RefusalError } from '../refusalError';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { BookmarkTreeBuilder } from './bookmarkTreeBuilder';

const CHARACTERS_PER_CHUNK = 2 ** 17;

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
    [/^PK/, 'This is a ZIP archive. Unzip it, then choose the bookmarks HTML file inside.'],
    [/^\s*[[{]|^mozLz4/, 'This is a JSON backup, not a bookmarks HTML file. Export your bookmarks as HTML.'],
    [/^\uFFFD{0,2}\0?<\0/, 'This file is saved as UTF-16. Save it as UTF-8, or export your bookmarks again.'],
    [/^\s*</, "This is a web page or an XML file, not a bookmarks file. Use your browser's Export Bookmarks."],
];

function describeWrongFormat(text: string): string {
    const message = WRONG_FORMAT_MESSAGES.find(([signature]) => signature.test(text))?.[1];
    return message ?? "This isn't an HTML file. Export your bookmarks from your browser as HTML.";
}

/** One title may hold U+FFFD, but in a file from another encoding it has replaced every non-ASCII character. */
function hasLostNonAsciiText(text: string): boolean {
    return text.includes('\uFFFD') && !/[\u0080-\uFFFC]/.test(text);
}

/** Ignores whitespace, which an editor or a file transfer can change. */
function hasAtollHeader(text: string): boolean {
    const removeWhitespace = (html: string): string => html.replace(/\s/g, '');
    return removeWhitespace(text.slice(0, 4 * FILE_HEADER.length)).startsWith(removeWhitespace(FILE_HEADER));
}

export function assertBookmarkFileSize(byteCount: number): void {
    if (byteCount > MAX_BOOKMARK_FILE_MEGABYTES * 2 ** 20) {
        throw new RefusalError(
            `This file is larger than ${MAX_BOOKMARK_FILE_MEGABYTES} MB. Export your bookmarks in smaller parts.`,
        );
    }
}

/**
 * Reads the Netscape bookmark format that browsers export. Rejects with a `RefusalError` if the file as a whole cannot
 * be used.
 */
export async function parseBookmarkHtml(text: string, onProgress?: ProgressListener): Promise<ParsedBookmarks> {
    assertBookmarkFileSize(text.length);
    const builder = new BookmarkTreeBuilder();
    const parser = new Parser(builder);
    for (let offset = 0; offset < text.length; offset += CHARACTERS_PER_CHUNK) {
        if (offset > 0) {
            onProgress?.(offset / text.length);
            await yieldToEventLoop();
        }
        parser.write(text.slice(offset, offset + CHARACTERS_PER_CHUNK).replace(ICON_ATTRIBUTE, ''));
    }
    // `end` closes every open element.
    const isTruncated = builder.hasOpenList();
    parser.end();

    if (!builder.isBookmarkFile()) {
        throw new RefusalError(describeWrongFormat(text));
    }
    if (hasLostNonAsciiText(text)) {
        throw new RefusalError("This file isn't saved as UTF-8. Save it as UTF-8, or export your bookmarks again.");
    }
    const { nodes, skippedEntries } = builder;
    if (isTruncated) {
        skippedEntries.unshift({ title: 'The rest of the file', url: '', reason: 'truncatedFile' });
    }
    // Other programs that write the same header also write a date on each entry.
    return { nodes, skippedEntries, isAtollExport: hasAtollHeader(text) && !builder.hasMetadata };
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
