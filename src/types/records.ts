/** Fields of every record type that sync carries. Timestamps are milliseconds since the Unix epoch. */
export interface SyncedRecord {
    id: string;
    updatedAt: number;
    /** Identifies the commit that last stamped the record; the final tie-breaker between conflicting versions. */
    changeId: string;
    deleted: boolean;
}

export type SpaceIconKind = 'emblem' | 'emoji' | 'monogram' | 'symbol';

export type BlockingLevel = 'off' | 'standard' | 'strict';

export interface Space extends SyncedRecord {
    /** The Space's id on the sync server. Unlike `id`, it can change. */
    syncId: string;
    name: string;
    iconKind: SpaceIconKind;
    iconValue: string;
    themeId: string;
    searchEngineId: string | null;
    blockingLevel: BlockingLevel;
    /** Local to this device and never reused. Empty in a tombstone. */
    dataStoreId: string;
    order: number;
}

export interface Theme extends SyncedRecord {
    templateName: string;
    /** Hex colors of the emblem's background, shape and detail, in that order. */
    emblemColors: string[];
    sidebarColor: string;
}

/** A saved page has state `pinned`: in the Pinned section when `folderId` is null, otherwise in that folder. */
export type TabState = 'today' | 'pinned' | 'archived';

export interface Tab extends SyncedRecord {
    spaceId: string;
    url: string;
    title: string;
    /** True when the user chose `title`, so that the page's own title does not replace it. */
    hasCustomTitle: boolean;
    /** The URL that a saved page returns to. Null unless `state` is `pinned`. */
    savedUrl: string | null;
    state: TabState;
    folderId: string | null;
    splitGroupId: string | null;
    splitIndex: number | null;
    order: number;
    /** Percentage. Null follows the default zoom of the appearance settings. */
    zoom: number | null;
    lastVisitedAt: number;
    archivedAt: number | null;
    /** True when the inactivity limit archived the tab. That is local to this device. */
    isAutoArchived: boolean;
}

export interface Folder extends SyncedRecord {
    spaceId: string;
    parentId: string | null;
    name: string;
    order: number;
    /** Local to this device. */
    isCollapsed: boolean;
}

export interface SplitGroup extends SyncedRecord {
    spaceId: string;
    /** One fraction per column; the fractions sum to 1. */
    columnWidths: number[];
    activeIndex: number;
}

export interface SearchEngine extends SyncedRecord {
    name: string;
    template: string;
    builtIn: boolean;
}

export interface SearchDefaults extends SyncedRecord {
    globalId: string;
    privateId: string;
}

/** Maps each table name to its record type. The names are shared by SQLite, Redux and change sets. */
export interface RecordByTable {
    spaces: Space;
    themes: Theme;
    tabs: Tab;
    folders: Folder;
    splitGroups: SplitGroup;
    searchEngines: SearchEngine;
    searchDefaults: SearchDefaults;
}

export type RecordTableName = keyof RecordByTable;

export type RecordLists = { [Name in RecordTableName]: RecordByTable[Name][] };

/** The records held in memory, by id: all but tombstones and archived tabs. */
export type RecordMaps = { [Name in RecordTableName]: ReadonlyMap<string, RecordByTable[Name]> };

export interface RecordEntry {
    tableName: RecordTableName;
    record: SyncedRecord;
}

/** Gives the live page and the selection of `sourceTabId` to `tabId`. */
export interface PageTransfer {
    spaceId: string;
    sourceTabId: string;
    tabId: string;
}

/** The complete new value of each record that one commit inserts, updates or deletes. */
export interface ChangeSet extends Partial<RecordLists> {
    /** The versions that the sync server is now known to hold. A record stays queued unless it is that version. */
    serverVersions?: RecordEntry[];
    /** For tabs that this commit removes, whose pages would otherwise be destroyed with them. */
    pageTransfers?: PageTransfer[];
}

/**
 * - `user`: an edit. It is stamped, and so queued for sync.
 * - `passive`: a side effect of browsing, or a device-local field. It keeps the record's stamp.
 * - `sync`: the result of a merge with the server's versions. It keeps the stamp that the merge gave it.
 */
export type ChangeOrigin = 'user' | 'passive' | 'sync';
