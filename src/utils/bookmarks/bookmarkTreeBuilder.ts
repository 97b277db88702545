import type { Handler } from 'htmlparser2';
import { MAX_BOOKMARK_ENTRY_COUNT, MAX_BOOKMARK_FOLDER_DEPTH } from '../../constants/bookmarks';
import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../../constants/pageLimits';
import type { BookmarkNode, BookmarkSkipReason, SkippedBookmark } from '../../types/bookmarks';
import { formatCount } from '../formatCount';
import { RefusalError } from '../refusalError';
import { isHttpUrl } from '../url/url';
import { extractHost } from '../url/urlHost';

/** Each of these ends the title before it, whether or not that title's element was closed. */
const STRUCTURAL_TAG_NAMES = new Set(['a', 'h3', 'dl', 'dt', 'dd', 'hr']);

interface NodeList {
    nodes: BookmarkNode[];
    /** The number of enclosing folders. */
    depth: number;
}

function findSkipReason(url: string): BookmarkSkipReason | null {
    if (url !== '' && !isHttpUrl(url)) {
        return /^javascript:/i.test(url) ? 'bookmarklet' : 'notHttp';
    }
    if (url.length > MAX_URL_LENGTH) {
        return 'tooLong';
    }
    return extractHost(url) === '' ? 'noAddress' : null;
}

function normalizeTitle(text: string): string {
    return text
        .trim()
        .slice(0, MAX_TITLE_LENGTH)
        .replace(/[\r\n]\s*/g, ' ');
}

/**
 * Builds a bookmark tree from htmlparser2's events. Exporters disagree on which elements they close, so this relies on
 * one rule only: a `dl` holds the children of the `h3` before it. Throws a `RefusalError` as soon as a limit is passed.
 */
export class BookmarkTreeBuilder implements Partial<Handler> {
    readonly nodes: BookmarkNode[] = [];
    readonly skippedEntries: SkippedBookmark[] = [];
    /** True if an entry has an attribute other than `href`, such as a date or an icon. */
    hasMetadata = false;

    private readonly entryCounts = { link: 0, folder: 0 };
    /** The root list, then one list per open `dl`. Safari writes no `dl` around the root. */
    private readonly listStack: NodeList[] = [{ nodes: this.nodes, depth: 0 }];
    /** The children of the last folder, until its `dl` opens. */
    private pendingList: NodeList | null = null;
    /** The entry whose title is being read. `url` is null for a folder. */
    private openEntry: { text: string; url: string | null } | null = null;
    private previousTagName = '';
    private hasBookmarkDoctype = false;
    private hasDefinitionList = false;
    private hasLinkOutsideTerm = false;

    /** A web page can have a `dl` too, but it also has links that start no `dt`. */
    isBookmarkFile(): boolean {
        return this.hasBookmarkDoctype || (this.hasDefinitionList && !this.hasLinkOutsideTerm);
    }

    hasOpenList(): boolean {
        return this.listStack.length > 1;
    }

    onprocessinginstruction(_name: string, declaration: string): void {
        this.hasBookmarkDoctype ||= /netscape-bookmark-file/i.test(declaration);
    }

    onopentag(tagName: string, attributes: Record<string, string | undefined>): void {
        if (!STRUCTURAL_TAG_NAMES.has(tagName)) {
            return;
        }
        this.finishEntry();
        this.hasMetadata ||= Object.keys(attributes).some(name => name !== 'href');
        if (tagName === 'a') {
            this.openEntry = { text: '', url: attributes.href?.trim() ?? '' };
            this.hasLinkOutsideTerm ||= this.previousTagName !== 'dt';
        } else if (tagName === 'h3') {
            this.openEntry = { text: '', url: null };
        } else if (tagName === 'dl') {
            this.listStack.push(this.pendingList ?? this.getCurrentList());
            this.pendingList = null;
            this.hasDefinitionList = true;
        }
        this.previousTagName = tagName;
    }

    ontext(text: string): void {
        if (this.openEntry) {
            this.openEntry.text += text;
        }
    }

    onclosetag(tagName: string): void {
        if (STRUCTURAL_TAG_NAMES.has(tagName)) {
            this.finishEntry();
        }
        // A file that ends inside the start tag of a `dl` reports its end without its start.
        if (tagName === 'dl' && this.hasOpenList()) {
            this.listStack.pop();
            this.pendingList = null;
        }
    }

    private getCurrentList(): NodeList {
        return this.listStack[this.listStack.length - 1];
    }

    private finishEntry(): void {
        if (!this.openEntry) {
            return;
        }
        const { text, url } = this.openEntry;
        this.openEntry = null;
        if (url === null) {
            this.addFolder(normalizeTitle(text) || 'Untitled');
        } else {
            this.addLink(normalizeTitle(text), url);
        }
    }

    private addFolder(name: string): void {
        this.countEntry('folder');
        const { nodes, depth } = this.getCurrentList();
        if (depth >= MAX_BOOKMARK_FOLDER_DEPTH) {
            throw new RefusalError(
                `This file's folders are nested deeper than ${MAX_BOOKMARK_FOLDER_DEPTH} levels. Move the deepest ones up and export again.`,
            );
        }
        this.pendingList = { nodes: [], depth: depth + 1 };
        nodes.push({ name, children: this.pendingList.nodes });
    }

    private addLink(title: string, url: string): void {
        this.countEntry('link');
        this.pendingList = null;
        const reason = findSkipReason(url);
        if (reason) {
            this.skippedEntries.push({ title, url, reason });
        } else {
            this.getCurrentList().nodes.push({ title, url });
        }
    }

    private countEntry(kind: 'link' | 'folder'): void {
        this.entryCounts[kind] += 1;
        if (this.entryCounts[kind] > MAX_BOOKMARK_ENTRY_COUNT) {
            throw new RefusalError(
                `This file has more than ${formatCount(MAX_BOOKMARK_ENTRY_COUNT, kind)}. Export your bookmarks in smaller parts.`,
            );
        }
    }
}
