/** One URL in one Space's history. */
export interface HistoryEntry {
    id: number;
    url: string;
    title: string;
    /** The registrable domain, or the hostname if it has none. */
    site: string;
    visitCount: number;
    lastVisitAt: number;
}

export interface Visit extends Pick<HistoryEntry, 'url' | 'title' | 'site'> {
    visitedAt: number;
}

export type HistoryTimeRange = 'hour' | 'day' | 'week' | 'all';

/** The part of a Space's history that a deletion covers. */
export type HistorySelection =
    | { kind: 'entry'; entryId: number }
    | { kind: 'site'; site: string }
    | { kind: 'expired'; cutoffTime: number }
    | { kind: 'timeRange'; timeRange: HistoryTimeRange };

/** How long a Space keeps its history and archived tabs. */
export type RetentionPeriod = 'month' | 'year' | 'forever';

/** A Space that keeps everything has none. */
export interface RetentionPolicy {
    spaceId: string;
    period: Exclude<RetentionPeriod, 'forever'>;
    /** The clock's reading at the last check. */
    checkedAt: number;
    /** The sum of the gaps between checks that were too long to trust. Nothing ages during them. */
    uncountedMs: number;
    /** When the latest such gap ended. */
    gapEndedAt: number;
}

/** One URL of another browser's history. */
export interface ImportedPage extends Pick<HistoryEntry, 'url' | 'title' | 'visitCount' | 'lastVisitAt'> {
    frecency: number;
}

export interface ParsedHistory {
    pages: ImportedPage[];
    /** The items that are unreadable, are not web pages, or are redirects or failed loads. */
    skippedCount: number;
}

/** Each page of a file is in exactly one of these counts. */
export interface HistoryImportCounts {
    newCount: number;
    existingCount: number;
    /** Older than the Space's retention period. */
    expiredCount: number;
}
