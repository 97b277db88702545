import { useCallback, useEffect, useRef } from 'react';
import { readHistoryPage } from '../store/history/historyThunks';
import type { HistoryEntry } from '../types/history';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { usePagedQuery, type PagedQuery, type PageReader } from './usePagedQuery';

/** The entries of a Space's history that match `query`. They are read again after each deletion. */
export function useHistoryEntries(spaceId: string, query: string): PagedQuery<HistoryEntry> {
    const dispatch = useAppDispatch();
    const readPage = useCallback<PageReader<HistoryEntry>>(
        ({ limit, lastItem }) => dispatch(readHistoryPage(spaceId, query, limit, lastItem)),
        [dispatch, spaceId, query],
    );
    const entries = usePagedQuery(readPage);

    const { reloadItems } = entries;
    const deletionCount = useAppSelector(state => state.history.deletionCount);
    const initialDeletionCount = useRef(deletionCount).current;
    useEffect(() => {
        if (deletionCount !== initialDeletionCount) {
            reloadItems();
        }
    }, [deletionCount, initialDeletionCount, reloadItems]);
    return entries;
}
