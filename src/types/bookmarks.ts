export interface BookmarkLink {
    title: string;
    url: string;
}

export interface BookmarkFolder {
    name: string;
    children: BookmarkNode[];
}

export type BookmarkNode = BookmarkFolder | BookmarkLink;

export type BookmarkSkipReason = 'noAddress' | 'bookmarklet' | 'notHttp' | 'tooLong' | 'truncatedFile' | 'alreadySaved';

export interface SkippedBookmark extends BookmarkLink {
    reason: BookmarkSkipReason;
}

export interface ParsedBookmarks {
    nodes: BookmarkNode[];
    skippedEntries: SkippedBookmark[];
    /** True if Atoll wrote the file, whose top-level links are then pins. */
    isAtollExport: boolean;
}

/** What an import adds to a Space, and what it omits. */
export interface BookmarkImportSummary {
    linkCount: number;
    /** Excludes the folder that receives the import. */
    folderCount: number;
    skippedEntries: SkippedBookmark[];
    isAtollExport: boolean;
}
