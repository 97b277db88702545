import { useMemo } from 'react';
import { listDownloadedFiles } from '../store/downloads/downloadedFileThunks';
import { downloadedFilesChanged } from '../store/downloads/downloadsSlice';
import type { BrowsingScope } from '../types/pages';
import type { DownloadedFile } from '../types/webEngine';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useAsyncValue } from './useAsyncValue';
import type { PagedQuery } from './usePagedQuery';

/** The complete downloads of a scope, kept current. The engine lists them all at once, so there is one batch. */
export function useDownloadedFiles({ spaceId, isPrivate }: BrowsingScope): PagedQuery<DownloadedFile> {
    const dispatch = useAppDispatch();
    const revision = useAppSelector(state => state.downloads.fileRevision);
    const query = useMemo(() => listDownloadedFiles({ spaceId, isPrivate }), [spaceId, isPrivate]);
    const { value: files, hasFailed } = useAsyncValue(query, revision);
    const pendingStatus = hasFailed ? 'failed' : 'loading';
    return {
        items: files ?? [],
        status: files ? 'ready' : pendingStatus,
        hasMore: false,
        loadNextBatch: () => {},
        reloadItems: () => dispatch(downloadedFilesChanged()),
    };
}
