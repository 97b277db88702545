import { readRecordsById } from '../../storage/records';
import { formatCount } from '../../utils/formatCount';
import { buildUndoChanges, createRestoredIds, type UndoableCommit } from '../../utils/sidebar/undoRules';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { commitChanges, type ChangeRule } from '../records/commitChanges';
import { spaceTabSelected } from '../selection/selectionSlice';
import { requireSpace } from '../spaces/spaceThunks';

interface SpaceCommit extends UndoableCommit {
    spaceId: string;
    previousSelectedTabId: string | undefined;
}

/** Commits `rule`, and resolves what `revertCommit` needs, or null on failure. */
export function commitUndoableChanges(spaceId: string, rule: ChangeRule): AppThunk<Promise<SpaceCommit | null>> {
    return async (dispatch, getState) => {
        let previousState = getState();
        const changes = await dispatch(
            commitChanges((state, now, transaction) => {
                previousState = state;
                return rule(state, now, transaction);
            }),
        );
        const { records: previousRecords, selection } = previousState;
        return (
            changes && { spaceId, changes, previousRecords, previousSelectedTabId: selection.tabIdBySpaceId[spaceId] }
        );
    };
}

/** Reverts a commit. If it took the Space's selected tab away, that tab is selected again. */
export function revertCommit(commit: SpaceCommit): AppThunk<Promise<void>> {
    const { spaceId, changes, previousSelectedTabId } = commit;
    const tabIds = (changes.tabs ?? []).map(({ id }) => id);
    return async (dispatch, getState) => {
        const isInSpace = (tabId: string): boolean => getState().records.tabs.get(tabId)?.spaceId === spaceId;
        const removedTabId = previousSelectedTabId && !isInSpace(previousSelectedTabId) ? previousSelectedTabId : null;
        const restoredIds = createRestoredIds(changes);
        let deletedTabCount = 0;
        const undoChanges = await dispatch(
            commitChanges(async (state, _now, transaction) => {
                requireSpace(state, spaceId);
                const storedTabs = await readRecordsById(transaction, 'tabs', tabIds);
                deletedTabCount = storedTabs.filter(tab => tab.deleted && !restoredIds.has(tab.id)).length;
                return buildUndoChanges(commit, restoredIds, state.records, storedTabs);
            }),
        );
        if (undoChanges && deletedTabCount > 0) {
            const message = `Couldn't bring back ${formatCount(deletedTabCount, 'tab')} that had been deleted since.`;
            dispatch(noticeShown({ message }));
        }
        const tabId = removedTabId && (restoredIds.get(removedTabId) ?? removedTabId);
        if (tabId && isInSpace(tabId)) {
            dispatch(spaceTabSelected({ spaceId, tabId }));
        }
    };
}

/** Shows `message` with an Undo button. A second press does nothing, since it would restore deleted records twice. */
export function offerUndo(message: string, undoChanges: () => Promise<unknown>): AppThunk {
    return dispatch => {
        let undoResult: Promise<unknown> | undefined;
        dispatch(noticeShown({ message, action: { label: 'Undo', onPress: () => (undoResult ??= undoChanges()) } }));
    };
}

/** Commits `rule` and, if it changed a tab or folder, offers Undo. Resolves false on failure. */
export function commitWithUndo(spaceId: string, message: string, rule: ChangeRule): AppThunk<Promise<boolean>> {
    return async dispatch => {
        const commit = await dispatch(commitUndoableChanges(spaceId, rule));
        if (commit?.changes.tabs?.length || commit?.changes.folders?.length) {
            dispatch(offerUndo(message, () => dispatch(revertCommit(commit))));
        }
        return commit !== null;
    };
}
