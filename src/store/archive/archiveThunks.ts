import { readArchivedTabs, readArchivedTabWithGroup, type ArchiveFilter } from '../../storage/archive';
import { truncateWriteAheadLog } from '../../storage/database';
import { markErasurePending } from '../../storage/eraseDeletedText';
import { logError } from '../../utils/log';
import { buildRestoreChanges } from '../../utils/records/archiveRules';
import { getOrderBeforeAll } from '../../utils/records/order';
import { toTabTombstone } from '../../utils/records/tombstones';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { commitChanges, type ChangeRule } from '../records/commitChanges';
import { ERASURE_FAILURE_MESSAGE, finishPendingErasure } from '../records/erasure';
import { requireSpace } from '../spaces/spaceThunks';
import { selectSpaceTabs } from '../tabs/tabSelectors';

/** Keeps the write-ahead log near 1 MB, so that a nearly full disk has room for a large deletion. */
const MAX_BATCH_TAB_COUNT = 1000;

/**
 * Returns an archived tab, with its Split View group, to the top of Today. Resolves false after a failure, which it
 * has shown, or if the Space's archive has no such tab.
 */
export function restoreArchivedTab(spaceId: string, tabId: string): AppThunk<Promise<boolean>> {
    const buildChanges: ChangeRule = async (state, now, transaction) => {
        const tabs = await readArchivedTabWithGroup(transaction, requireSpace(state, spaceId).id, tabId);
        return buildRestoreChanges(state.records, tabs, getOrderBeforeAll(selectSpaceTabs(state, spaceId)), now);
    };
    return async dispatch => Boolean((await dispatch(commitChanges(buildChanges)))?.tabs?.length);
}

/** An auto-archived tab is still open on the user's other devices, so its deletion is passive and stays local. */
function commitTombstones(spaceId: string, filter: ArchiveFilter): AppThunk<Promise<boolean>> {
    const origin = filter.isAutoArchived ? 'passive' : 'user';
    const buildChanges: ChangeRule = async (_state, _now, transaction) => {
        await markErasurePending(transaction);
        const tabs = await readArchivedTabs(transaction, spaceId, filter, MAX_BATCH_TAB_COUNT);
        return { tabs: tabs.map(toTabTombstone) };
    };
    return async (dispatch, _getState, { database }) => {
        let changes = await dispatch(commitChanges(buildChanges, { origin }));
        while (changes?.tabs?.length === MAX_BATCH_TAB_COUNT) {
            await truncateWriteAheadLog(database).catch(error => logError('Failed to truncate the log', error));
            changes = await dispatch(commitChanges(buildChanges, { origin }));
        }
        return changes !== null;
    };
}

/** Deletes `tabId`, or every archived tab without it. Resolves false after a failure, which it has shown. */
export function deleteArchivedTabs(spaceId: string, tabId?: string): AppThunk<Promise<boolean>> {
    return async dispatch => {
        for (const isAutoArchived of [true, false]) {
            if (!(await dispatch(commitTombstones(spaceId, { isAutoArchived, tabId })))) {
                return false;
            }
        }
        return true;
    };
}

/** Leaves the rest of the tab's Split View group archived. Resolves false after a failure, which it has shown. */
export function deleteArchivedTab(spaceId: string, tabId: string): AppThunk<Promise<boolean>> {
    return deleteArchivedTabs(spaceId, tabId);
}

/** Erases at once. Resolves false if tabs remain after a failure, which it has shown. */
export function clearArchive(spaceId: string): AppThunk<Promise<boolean>> {
    return async dispatch => {
        const isDeleted = await dispatch(deleteArchivedTabs(spaceId));
        if (isDeleted && !(await dispatch(finishPendingErasure()))) {
            dispatch(noticeShown({ message: ERASURE_FAILURE_MESSAGE }));
        }
        return isDeleted;
    };
}
