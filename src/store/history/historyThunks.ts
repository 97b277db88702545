import { deleteHistoryRows } from '../../storage/historyDeletions';
import { readRecentHistory } from '../../storage/historyQueries';
import type { HistoryEntry, HistorySelection, HistoryTimeRange } from '../../types/history';
import type { ProgressListener } from '../../types/progress';
import { splitSearchWords } from '../../utils/textSearch';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reportFailure } from '../notice/reportFailure';
import { clearBackForwardLists } from '../pages/clearBackForwardLists';
import { selectStorePages } from '../pages/pageSelectors';
import { runWithPagesDestroyed } from '../pages/runWithPagesDestroyed';
import { ERASURE_FAILURE_MESSAGE, finishPendingErasure } from '../records/erasure';
import { requireSpace } from '../spaces/spaceThunks';
import { getHistoryQueue } from './historyQueue';
import { historyDeleted } from './historyReducer';
import { flushAllVisits } from './trackedVisits';

/** The rest of Clear History is the vacuum, which reports no progress. */
const DELETION_PROGRESS_SHARE = 0.8;

/** Reads the matching entries that follow `lastEntry`, the most recently visited first. */
export function readHistoryBatch(
    spaceId: string,
    query: string,
    limit: number,
    lastEntry?: HistoryEntry,
): AppThunk<Promise<HistoryEntry[]>> {
    return (_dispatch, _getState, { database }) =>
        readRecentHistory(database, spaceId, { words: splitSearchWords(query), limit, lastEntry });
}

/** Deletes entries and their favicons. Their text stays in the file until `finishPendingErasure`. */
export function removeHistoryEntries(
    spaceId: string,
    selection: HistorySelection,
    onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
    return (dispatch, _getState, { database }) => {
        // A visit that was written after the deletion would bring its entry back.
        dispatch(flushAllVisits());
        const enqueueTask = dispatch(getHistoryQueue());
        return enqueueTask(() =>
            deleteHistoryRows(database, spaceId, selection, ({ deletedFaviconHosts, progress }) => {
                dispatch(historyDeleted({ spaceId, deletedFaviconHosts }));
                onProgress?.(progress);
            }),
        );
    };
}

/** Resolves false after a failure, which it has shown. */
export function deleteHistory(
    spaceId: string,
    selection: HistorySelection,
    onProgress?: ProgressListener,
): AppThunk<Promise<boolean>> {
    return async dispatch => {
        try {
            await dispatch(removeHistoryEntries(spaceId, selection, onProgress));
            return true;
        } catch (error) {
            dispatch(reportFailure(error, "Couldn't delete that history. Check that your device has free storage."));
            return false;
        }
    };
}

/** Erases a Space's cookies and website data, and restarts its pages so that none still looks signed in. */
function clearWebsiteData(spaceId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services }) => {
        try {
            const { dataStoreId } = requireSpace(getState(), spaceId);
            const pages = selectStorePages(getState(), dataStoreId);
            await dispatch(runWithPagesDestroyed(pages, () => services.webEngine.clearStore(dataStoreId)));
            return true;
        } catch (error) {
            dispatch(reportFailure(error, "Couldn't clear cookies and website data. Try again."));
            return false;
        }
    };
}

/** Erases at once. Resolves whether everything was deleted, and tells the user either way. */
export function clearHistory(
    spaceId: string,
    timeRange: HistoryTimeRange,
    includesWebsiteData: boolean,
    onProgress?: ProgressListener,
): AppThunk<Promise<boolean>> {
    const reportProgress: ProgressListener = progress => onProgress?.(progress * DELETION_PROGRESS_SHARE);
    return async dispatch => {
        const isWebsiteDataCleared = !includesWebsiteData || (await dispatch(clearWebsiteData(spaceId)));
        const areListsCleared = await dispatch(clearBackForwardLists(spaceId));
        const isHistoryDeleted = await dispatch(
            deleteHistory(spaceId, { kind: 'timeRange', timeRange }, reportProgress),
        );
        const isErased = await dispatch(finishPendingErasure());
        if (!isWebsiteDataCleared || !areListsCleared || !isHistoryDeleted) {
            return false;
        }
        const successMessage = includesWebsiteData ? 'History and website data cleared.' : 'History cleared.';
        dispatch(noticeShown({ message: isErased ? successMessage : ERASURE_FAILURE_MESSAGE }));
        return true;
    };
}
