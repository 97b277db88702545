import type { UnknownAction } from '@reduxjs/toolkit';
import { changesCommitted } from '../records/recordsReducer';

/** Counts the commits that may have changed an archive. Any edited or pulled tab may just have left one. */
export function reduceArchiveRevision(revision = 0, action: UnknownAction): number {
    if (!changesCommitted.match(action)) {
        return revision;
    }
    const { changes, origin } = action.payload;
    return changes.tabs?.some(tab => origin !== 'passive' || tab.state === 'archived') ? revision + 1 : revision;
}
