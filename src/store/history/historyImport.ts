import { insertHistoryEntries, readEntryIdByUrl } from '../../storage/historyBatches';
import { readRetentionPolicies } from '../../storage/retention';
import { MAX_BATCH_ROW_COUNT } from '../../storage/tableBatches';
import type { HistoryImportCounts, ImportedPage } from '../../types/history';
import type { TransferOptions } from '../../types/progress';
import { splitIntoChunks } from '../../utils/collections';
import { getCutoffTime } from '../../utils/retention';
import { createYielder } from '../../utils/timeSlicing';
import { extractSite } from '../../utils/url/urlHost';
import type { AppThunk } from '../core/types';
import { requireSpace } from '../spaces/spaceThunks';
import { getHistoryQueue } from './historyQueue';

/** Passes the pages that the Space's retention period keeps to `onBatch`. */
function visitRetainedBatches(
    spaceId: string,
    pages: readonly ImportedPage[],
    onBatch: (batch: ImportedPage[]) => Promise<void>,
    { signal, onProgress }: TransferOptions,
): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { database }) => {
        const policy = (await readRetentionPolicies(database)).find(candidate => candidate.spaceId === spaceId);
        const cutoffTime = policy ? getCutoffTime(policy) : 0;
        const batches = splitIntoChunks(pages, MAX_BATCH_ROW_COUNT);
        const yieldIfDue = createYielder(signal);
        for (const [index, batch] of batches.entries()) {
            await yieldIfDue();
            await onBatch(batch.filter(page => page.lastVisitAt >= cutoffTime));
            onProgress?.((index + 1) / batches.length);
        }
    };
}

/** Compares `pages` with the Space's history, and stores nothing. */
export function previewHistoryImport(
    spaceId: string,
    pages: readonly ImportedPage[],
    options: TransferOptions,
): AppThunk<Promise<HistoryImportCounts>> {
    return async (dispatch, _getState, { database }) => {
        const counts = { newCount: 0, existingCount: 0, expiredCount: pages.length };
        const countBatch = async (batch: ImportedPage[]): Promise<void> => {
            const urls = batch.map(({ url }) => url);
            const { size: existingCount } = await readEntryIdByUrl(database, spaceId, urls);
            counts.newCount += batch.length - existingCount;
            counts.existingCount += existingCount;
            counts.expiredCount -= batch.length;
        };
        await dispatch(visitRetainedBatches(spaceId, pages, countBatch, options));
        return counts;
    };
}

/**
 * Adds the pages that the Space's history lacks, and changes no entry that it has. The batches before a failure or a
 * cancellation stay stored, and `onPagesAdded` has received their counts.
 */
export function importHistory(
    spaceId: string,
    pages: readonly ImportedPage[],
    onPagesAdded: (pageCount: number) => void,
    options: TransferOptions,
): AppThunk<Promise<void>> {
    return (dispatch, getState, { database }) => {
        const enqueueTask = dispatch(getHistoryQueue());
        const writeBatch = (batch: ImportedPage[]): Promise<void> =>
            enqueueTask(async () => {
                requireSpace(getState(), spaceId);
                const entries = batch.map(page => ({ site: extractSite(page.url), ...page }));
                onPagesAdded(entries.length - (await insertHistoryEntries(database, spaceId, entries)));
            });
        return dispatch(visitRetainedBatches(spaceId, pages, writeBatch, options));
    };
}
