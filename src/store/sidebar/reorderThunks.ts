import { findAdjacentPosition, findDropPosition, isItemRow } from '../../utils/sidebarDrop';
import { selectCurrentSpaceId } from '../spaces/spaceSelectors';
import type { AppThunk } from '../types';
import { moveItems } from './moveThunks';
import { selectSidebarRows } from './sidebarSelectors';

/** Commits a drag. A checked row takes the other checked items with it. */
export function dropRow(fromIndex: number, toIndex: number): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const state = getState();
        const rows = selectSidebarRows(state);
        const row = rows[fromIndex];
        if (isItemRow(row)) {
            const itemIds = state.sidebar.checkedIds.includes(row.id) ? state.sidebar.checkedIds : [row.id];
            const position = findDropPosition(rows, itemIds, fromIndex, toIndex);
            await dispatch(moveItems(selectCurrentSpaceId(state), itemIds, position));
        }
    };
}

/** Swaps an item with its previous (-1) or next (1) sibling: a screen reader's alternative to a drag. */
export function shiftItem(itemId: string, offset: -1 | 1): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const position = findAdjacentPosition(selectSidebarRows(getState()), itemId, offset);
        if (position) {
            await dispatch(moveItems(selectCurrentSpaceId(getState()), [itemId], position));
        }
    };
}
