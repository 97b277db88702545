import type { Database } from '../../storage/database';
import { markErasurePending } from '../../storage/eraseDeletedText';
import { readSpaceRecords } from '../../storage/records';
import type { SpaceDeletionRow } from '../../storage/schema/recordTables';
import { readSpaceDeletions, removeSpaceDeletion, writeSpaceDeletion } from '../../storage/spaceDeletions';
import type { ChangeSet, Space } from '../../types/records';
import { logError } from '../../utils/log';
import {
    toFolderTombstone,
    toSpaceTombstone,
    toSplitGroupTombstone,
    toTabTombstone,
} from '../../utils/records/tombstones';
import { RefusalError } from '../../utils/refusalError';
import { deleteArchivedTabs } from '../archive/archiveThunks';
import { SPACE_DATA_OWNERS } from '../backup/spaceDataOwners';
import { getStagedSpaceIds } from '../backup/stagedSpaces';
import type { AppThunk, RootState } from '../core/types';
import { deleteOrphanedSecrets } from '../logins/secretMaintenance';
import { noticeShown } from '../notice/noticeSlice';
import { wipeDataStore } from '../pages/pageLifecycle';
import { commitChanges } from '../records/commitChanges';
import { ERASURE_FAILURE_MESSAGE, finishPendingErasure } from '../records/erasure';
import { selectSpace } from '../spaces/spaceSelectors';
import { requireSpace } from '../spaces/spaceThunks';

/** Returns tombstones for a Space and its synced records, except the archive, which can be too large for one commit. */
async function buildSpaceTombstones(state: RootState, transaction: Database, space: Space): Promise<ChangeSet> {
    const theme = state.records.themes.get(space.themeId);
    const splitGroups = await readSpaceRecords(transaction, 'splitGroups', space.id);
    return {
        spaces: [toSpaceTombstone(space)],
        themes: theme ? [{ ...theme, deleted: true }] : [],
        tabs: [...state.records.tabs.values()].filter(tab => tab.spaceId === space.id).map(toTabTombstone),
        folders: (await readSpaceRecords(transaction, 'folders', space.id)).map(toFolderTombstone),
        splitGroups: splitGroups.map(toSplitGroupTombstone),
    };
}

/** Runs every step, even after one fails, and resolves whether all of them succeeded. */
function attemptSteps(steps: readonly AppThunk<Promise<void>>[]): AppThunk<Promise<boolean>> {
    return async dispatch => {
        let hasFailed = false;
        for (const step of steps) {
            try {
                await dispatch(step);
            } catch (error) {
                logError('A step of a Space deletion failed; the next sync or launch retries it', error);
                hasFailed = true;
            }
        }
        return !hasFailed;
    };
}

function deleteArchive(spaceId: string): AppThunk<Promise<void>> {
    return async dispatch => {
        if (!(await dispatch(deleteArchivedTabs(spaceId)))) {
            throw new Error(`Failed to delete the archived tabs of spaceId=${spaceId}`);
        }
    };
}

function listDeletionSteps(state: RootState, { spaceId, dataStoreId }: SpaceDeletionRow): AppThunk<Promise<void>>[] {
    // Sync can bring a deleted Space back, with a new data store. The rows under its id are then in use again.
    if (selectSpace(state, spaceId)) {
        return [wipeDataStore(dataStoreId)];
    }
    return [
        wipeDataStore(dataStoreId),
        ...SPACE_DATA_OWNERS.flatMap(owner => owner.deleteItems?.(spaceId) ?? []),
        // A password whose row a recovery lost may have been this Space's.
        deleteOrphanedSecrets(),
        deleteArchive(spaceId),
    ];
}

function removeDeletionMarker(spaceId: string): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { database }) =>
        database.transaction().execute(async transaction => {
            await removeSpaceDeletion(transaction, spaceId);
            await markErasurePending(transaction);
        });
}

/** Wipes the device-local data of every confirmed deletion, and resolves whether all of it is gone. */
export function finishSpaceDeletions(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { database }) => {
        const stagedSpaceIds = dispatch(getStagedSpaceIds());
        const deletions = (await readSpaceDeletions(database)).filter(({ spaceId }) => !stagedSpaceIds.has(spaceId));
        const results: boolean[] = [];
        for (const deletion of deletions.filter(({ isConfirmed }) => isConfirmed)) {
            const isWiped = await dispatch(attemptSteps(listDeletionSteps(getState(), deletion)));
            results.push(isWiped && (await dispatch(attemptSteps([removeDeletionMarker(deletion.spaceId)]))));
        }
        return results.every(Boolean);
    };
}

/** The Space's screens have closed by now, so a notice shows the progress. */
function eraseWithProgress(spaceName: string): AppThunk<Promise<void>> {
    return async dispatch => {
        dispatch(noticeShown({ message: `Erasing ${spaceName}…`, isInProgress: true }));
        const isWiped = await dispatch(finishSpaceDeletions()).catch(error =>
            logError('Failed to read spaceDeletions', error),
        );
        const isErased = await dispatch(finishPendingErasure());
        dispatch(noticeShown({ message: isWiped && isErased ? `Deleted ${spaceName}` : ERASURE_FAILURE_MESSAGE }));
    };
}

/** Deletes a Space with all of its data. Resolves true once the deletion is stored, and so certain to finish. */
export function deleteSpace(spaceId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const spaceName = selectSpace(getState(), spaceId)?.name ?? '';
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
            await dispatch(eraseWithProgress(spaceName));
        }
        return changes !== null;
    };
}
