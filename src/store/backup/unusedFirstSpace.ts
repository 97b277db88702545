import { FIRST_SPACE_ID } from '../../constants/recordIds';
import type { Database } from '../../storage/database';
import { isSpaceUsed } from '../../storage/syncSpaces';
import { readSyncState } from '../../storage/syncState';
import type { Space } from '../../types/records';
import type { AppThunk } from '../core/types';
import { selectSpace } from '../spaces/spaceSelectors';

/** Finds the Space that the first launch created, if it is unchanged. A synced one may be in use on another device. */
export function findUnusedFirstSpace(transaction?: Database): AppThunk<Promise<Space | null>> {
    return async (_dispatch, getState, { database, services }) => {
        const space = selectSpace(getState(), FIRST_SPACE_ID);
        if (!space || (await readSyncState(transaction ?? database)).accountKey !== null) {
            return null;
        }
        return (await isSpaceUsed(transaction ?? database, services.webEngine, space)) ? null : space;
    };
}
