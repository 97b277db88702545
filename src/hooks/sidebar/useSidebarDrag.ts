import { useState } from 'react';
import { reorderItems, type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { dropRow } from '../../store/sidebar/reorderThunks';
import { selectSidebarRows } from '../../store/sidebar/sidebarSelectors';
import type { SidebarRowModel } from '../../types/sidebar';
import { useAppDispatch, useAppSelector } from '../storeHooks';

interface SidebarDrag {
    rows: SidebarRowModel[];
    handleReorder: (event: ReorderableListReorderEvent) => Promise<void>;
}

/** The sidebar's rows, with a dropped row held at its new index until the move has been committed or refused. */
export function useSidebarDrag(): SidebarDrag {
    const dispatch = useAppDispatch();
    const storedRows = useAppSelector(selectSidebarRows);
    const [pendingRows, setPendingRows] = useState<SidebarRowModel[] | null>(null);
    return {
        rows: pendingRows ?? storedRows,
        async handleReorder({ from, to }) {
            setPendingRows(reorderItems(storedRows, from, to));
            await dispatch(dropRow(from, to));
            setPendingRows(null);
        },
    };
}
