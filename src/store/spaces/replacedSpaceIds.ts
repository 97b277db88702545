import type { UnknownAction } from '@reduxjs/toolkit';
import { RefusalError } from '../../utils/refusalError';
import { changesCommitted } from '../records/recordsReducer';

/** Maps a Space's old id, which sync may have given to another Space, to its new one. */
export type ReplacedSpaceIds = Record<string, string | undefined>;

/** Holds the latest replacement. Its identity changes with each one. */
export function reduceReplacedSpaceIds(state: ReplacedSpaceIds = {}, action: UnknownAction): ReplacedSpaceIds {
    return changesCommitted.match(action) ? (action.payload.changes.replacedSpaceIds ?? state) : state;
}

/** Refuses a write that was queued before a replacement, because its `spaceId` may now name another Space. */
export function assertNoReplacementSince(queuedValue: ReplacedSpaceIds, currentValue: ReplacedSpaceIds): void {
    if (queuedValue !== currentValue) {
        throw new RefusalError('Sync has just changed your Spaces. Try again.');
    }
}
