import { useCallback, useMemo } from 'react';
import { createArchiveReader } from '../store/archive/archiveReader';
import type { ArchiveEntry } from '../types/archive';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { usePagedQuery, type PagedQuery, type BatchLoader } from './usePagedQuery';

/** The entries of a Space's archive that match `query`. They are read again whenever the archive may have changed. */
export function useArchiveEntries(spaceId: string, query: string): PagedQuery<ArchiveEntry> {
    const dispatch = useAppDispatch();
    const revision = useAppSelector(state => state.archiveRevision);
    const readArchive = useMemo(() => dispatch(createArchiveReader(spaceId)), [dispatch, spaceId]);
    const loadBatch = useCallback<BatchLoader<ArchiveEntry>>(range => readArchive(query, range), [readArchive, query]);
    return usePagedQuery(loadBatch, revision);
}
