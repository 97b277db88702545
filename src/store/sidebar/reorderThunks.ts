import { findAdjacentPosition, findDropPosition } from '../../utils/sidebar/sidebarDrop';
import { isItemRow } from '../../utils/sidebar/sidebarRows';
import type { AppThunk } from '../core/types';
import { selectCurrentSpaceId } from '../spaces/spaceSelectors';
import { selectCurrentTabTree } from '../tabs/spaceContentsSelectors';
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
            const position = findDropPosition(selectCurrentTabTree(state), rows, itemIds, fromIndex, toIndex);
            await dispatch(moveItems(selectCurrentSpaceId(state), itemIds, position));
        }
    };
}

/** Swaps an item with its previous (-1) or next (1) sibling: a screen reader's alternative to a drag. */
export function shiftItem(itemId: string, offset: -1 | 1): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const state = getState();
        const position = findAdjacentPosition(selectCurrentTabTree(state), selectSidebarRows(state), itemId, offset);
        if (position) {
            await dispatch(moveItems(selectCurrentSpaceId(state), [itemId], position));
        }
    };
}
