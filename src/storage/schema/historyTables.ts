import type { Generated } from 'kysely';
import type { RetentionPolicy } from '../../types/history';

/** The columns that a visit changes. */
interface VisitColumns {
    title: string;
    searchText: string;
    visitCount: number;
    lastVisitAt: number;
    frecency: number;
}

export interface HistoryTables {
    historyEntries: VisitColumns & { id: Generated<number>; spaceId: string; url: string; host: string; site: string };
    /** An entry as it was before each recent revisit. Deleting a time range returns the entry to one of these. */
    historySnapshots: VisitColumns & { entryId: number };
    /** A favicon exists only while its Space has an entry with the same `host`. */
    favicons: { spaceId: string; host: string; dataUri: string };
    retentionPolicies: RetentionPolicy;
}
