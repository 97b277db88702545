import type { DatabaseSchema } from '../../storage/database';
import type { AppThunk } from '../core/types';

export interface SpaceContentCounts {
    tabCount: number;
    savedPageCount: number;
    archivedTabCount: number;
    folderCount: number;
    historyEntryCount: number;
    loginCount: number;
    permissionCount: number;
    linkRuleCount: number;
}

/** A domain that keeps data for each Space. */
export interface SpaceDataOwner {
    tableNames: readonly (keyof DatabaseSchema)[];
    countItems(spaceId: string): AppThunk<Promise<Partial<SpaceContentCounts>>>;
    /**
     * Must be idempotent, and reject unless everything is gone: an unfinished deletion runs again at launch.
     * Absent for synced records, whose tombstones are part of the commit that deletes the Space.
     */
    deleteItems?(spaceId: string): AppThunk<Promise<void>>;
}
