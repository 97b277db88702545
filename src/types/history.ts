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
    | { kind: 'timeRange'; timeRange: HistoryTimeRange };
