import type { Tab } from './records';

/** The fields of an archived tab that the Archive screen shows and sorts by. */
export interface ArchiveEntry extends Pick<Tab, 'id' | 'url' | 'title' | 'lastVisitedAt'> {
    archivedAt: number;
    /** The number of other tabs of its Split View group, which are restored with it. */
    otherMemberCount: number;
}
