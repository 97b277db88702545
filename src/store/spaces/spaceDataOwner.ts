import type { AppThunk } from '../core/types';

/** A domain that keeps per-Space data outside the synced records. */
export interface SpaceDataOwner {
    countItems(spaceId: string): AppThunk<Promise<number>>;
    /** Must be idempotent, and reject unless everything is gone: an unfinished deletion runs again at launch. */
    deleteItems(spaceId: string): AppThunk<Promise<void>>;
}
