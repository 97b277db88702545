import { eraseDeletedText } from '../../storage/eraseDeletedText';
import { deleteUnvisitedFavicons } from '../../storage/favicons';
import { deleteHistoryRows } from '../../storage/historyDeletions';
import { readRecentHistory } from '../../storage/historyQueries';
import type { HistoryEntry, HistorySelection, HistoryTimeRange } from '../../types/history';
import { splitSearchWords } from '../../utils/textSearch';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reportFailure } from '../notice/reportFailure';
import { selectStorePages } from '../pages/pageSelectors';
import { runWithPagesDestroyed } from '../pages/runWithPagesDestroyed';
import { requireSpace } from '../spaces/spaceThunks';
import { getHistoryQueue } from './historyQueue';
import { historyDeleted } from './historyReducer';
import { flushAllVisits } from './trackedVisits';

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

/** Deletes entries and their favicons in one transaction. The caller then erases their text from the file. */
export function removeHistoryEntries(spaceId: string, selection: HistorySelection): AppThunk<Promise<void>> {
    return (dispatch, _getState, { database }) => {
        // A visit that was written after the deletion would bring its entry back.
        dispatch(flushAllVisits());
        const enqueueTask = dispatch(getHistoryQueue());
        return enqueueTask(async () => {
            const deletedFaviconHosts = await database.transaction().execute(async transaction => {
                await deleteHistoryRows(transaction, spaceId, selection, Date.now());
                return deleteUnvisitedFavicons(transaction, spaceId);
            });
            dispatch(historyDeleted({ spaceId, deletedFaviconHosts }));
        });
    };
}

/** Resolves true once the selected history is gone from the file, or false after a failure that it has shown. */
export function deleteHistory(spaceId: string, selection: HistorySelection): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { database }) => {
        try {
            await dispatch(removeHistoryEntries(spaceId, selection));
            await eraseDeletedText(database);
            return true;
        } catch (error) {
            dispatch(reportFailure(error, "Couldn't erase that history. Check that your device has free storage."));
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

/** Resolves whether everything was cleared, and tells the user either way. */
export function clearHistory(
    spaceId: string,
    timeRange: HistoryTimeRange,
    includesWebsiteData: boolean,
): AppThunk<Promise<boolean>> {
    return async dispatch => {
        const isCleared =
            (await dispatch(deleteHistory(spaceId, { kind: 'timeRange', timeRange }))) &&
            (!includesWebsiteData || (await dispatch(clearWebsiteData(spaceId))));
        if (isCleared) {
            dispatch(
                noticeShown({
                    message: includesWebsiteData ? 'History and website data cleared.' : 'History cleared.',
                }),
            );
        }
        return isCleared;
    };
}
