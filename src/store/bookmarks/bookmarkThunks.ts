import type { BookmarkImportSummary, ParsedBookmarks } from '../../types/bookmarks';
import type { TransferOptions } from '../../types/progress';
import type { PickedFile } from '../../types/sharing';
import { toBookmarkNodes } from '../../utils/bookmarks/bookmarkExport';
import { formatBookmarkHtml, parseBookmarkHtml } from '../../utils/bookmarks/bookmarkHtml';
import { buildImportRecords, planBookmarkImport } from '../../utils/bookmarks/bookmarkImport';
import { throwIfAborted } from '../../utils/cancellation';
import { createFileSource } from '../../utils/files/byteSource';
import { stampChanges } from '../../utils/records/records';
import { saveTextFile } from '../browsing/saveTextFile';
import type { AppThunk } from '../core/types';
import { commitBatches } from '../records/commitBatches';
import { getServerTime } from '../records/commitChanges';
import { requireSpace } from '../spaces/spaceThunks';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';

export interface BookmarkImportPreview {
    fileName: string;
    bookmarks: ParsedBookmarks;
    summary: BookmarkImportSummary;
}

/** Reads and closes `file`, and stores nothing. Rejects for an unusable file. */
export function previewBookmarkImport(
    spaceId: string,
    file: PickedFile,
    options: TransferOptions = {},
): AppThunk<Promise<BookmarkImportPreview>> {
    return async (_dispatch, getState) => {
        const bookmarks = await parseBookmarkHtml(createFileSource(file), options).finally(() => file.close());
        const { summary } = await planBookmarkImport(getState().records, spaceId, bookmarks, options.signal);
        return { fileName: file.name, bookmarks, summary };
    };
}

/** Stores the new links in one transaction. After a failure or a cancellation it rejects, and has stored nothing. */
export function importBookmarks(
    spaceId: string,
    bookmarks: ParsedBookmarks,
    { signal, onProgress }: TransferOptions = {},
): AppThunk<Promise<BookmarkImportSummary>> {
    // The Space may have changed since the preview, so the plan is made again inside the commit.
    return commitBatches(async (state, writeBatch) => {
        const plan = await planBookmarkImport(state.records, requireSpace(state, spaceId).id, bookmarks, signal);
        const { linkCount, folderCount } = plan.summary;
        let writtenCount = 0;
        await buildImportRecords(plan, async batch => {
            await writeBatch(stampChanges(batch, getServerTime(state, Date.now())));
            writtenCount += batch.folders.length + batch.tabs.length;
            onProgress?.(Math.min(writtenCount / (linkCount + folderCount), 1));
            throwIfAborted(signal);
        });
        return plan.summary;
    });
}

/** Offers a Space's pins and folders in the system's save sheet. Resolves false if the user cancels. */
export function exportBookmarks(spaceId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const { name } = requireSpace(getState(), spaceId);
        const html = formatBookmarkHtml(toBookmarkNodes(selectSpaceContents(getState(), spaceId)));
        return dispatch(saveTextFile(`Atoll Bookmarks - ${name}.html`, 'text/html', html));
    };
}
