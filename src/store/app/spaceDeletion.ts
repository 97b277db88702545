import { truncateWriteAheadLog, type Database } from '../../storage/database';
import { eraseDeletedText } from '../../storage/eraseDeletedText';
import { readSpaceRecords } from '../../storage/records';
import { readSpaceDeletions, removeSpaceDeletion, writeSpaceDeletion } from '../../storage/spaceDeletions';
import type { ChangeSet, Space } from '../../types/records';
import {
    toFolderTombstone,
    toSpaceTombstone,
    toSplitGroupTombstone,
    toTabTombstone,
} from '../../utils/records/tombstones';
import { RefusalError } from '../../utils/refusalError';
import { SPACE_DATA_OWNERS } from '../backup/spaceDataOwners';
import type { AppThunk, RootState } from '../core/types';
import { reportFailure } from '../notice/reportFailure';
import { wipeDataStore } from '../pages/pageLifecycle';
import { commitChanges } from '../records/commitChanges';
import { requireSpace } from '../spaces/spaceThunks';

/** Returns tombstones for a Space and for every synced record that belongs to it. */
async function buildSpaceTombstones(state: RootState, transaction: Database, space: Space): Promise<ChangeSet> {
    const theme = state.records.themes.get(space.themeId);
    const splitGroups = await readSpaceRecords(transaction, 'splitGroups', space.id);
    return {
        spaces: [toSpaceTombstone(space)],
        themes: theme ? [{ ...theme, deleted: true }] : [],
        tabs: (await readSpaceRecords(transaction, 'tabs', space.id)).map(toTabTombstone),
        folders: (await readSpaceRecords(transaction, 'folders', space.id)).map(toFolderTombstone),
        splitGroups: splitGroups.map(toSplitGroupTombstone),
    };
}

/** Wipes the device-local data of every confirmed deletion. Each step is idempotent, and the marker goes last. */
export function finishSpaceDeletions(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        const deletions = await readSpaceDeletions(database);
        for (const { spaceId, dataStoreId } of deletions.filter(({ isConfirmed }) => isConfirmed)) {
            await dispatch(wipeDataStore(dataStoreId));
            for (const owner of SPACE_DATA_OWNERS) {
                if (owner.deleteItems) {
                    await dispatch(owner.deleteItems(spaceId));
                }
            }
            await eraseDeletedText(database);
            await removeSpaceDeletion(database, spaceId);
            await truncateWriteAheadLog(database);
        }
    };
}

/** Deletes a Space with all of its data. Resolves true once the deletion is stored, and so certain to finish. */
export function deleteSpace(spaceId: string): AppThunk<Promise<boolean>> {
    return async dispatch => {
        const changes = await dispatch(
            commitChanges(async (state, _now, transaction) => {
                const space = requireSpace(state, spaceId);
                if (state.records.spaces.size === 1) {
                    throw new RefusalError("Your last Space can't be deleted.");
                }
                await writeSpaceDeletion(transaction, space, true);
                return buildSpaceTombstones(state, transaction, space);
            }),
        );
        if (changes) {
            await dispatch(finishSpaceDeletions()).catch(error =>
                dispatch(reportFailure(error, 'Atoll will finish erasing that Space the next time it opens.')),
            );
        }
        return changes !== null;
    };
}
