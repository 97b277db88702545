import type { BookmarkImportSummary, ParsedBookmarks } from '../../types/bookmarks';
import type { ProgressListener } from '../../types/progress';
import { toBookmarkNodes } from '../../utils/bookmarks/bookmarkExport';
import { assertBookmarkFileSize, formatBookmarkHtml, parseBookmarkHtml } from '../../utils/bookmarks/bookmarkHtml';
import { buildImportRecords, planBookmarkImport } from '../../utils/bookmarks/bookmarkImport';
import { saveTextFile } from '../browsing/saveTextFile';
import type { AppThunk } from '../core/types';
import { commitChanges, type ChangeRule } from '../records/commitChanges';
import { requireSpace } from '../spaces/spaceThunks';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { runWithSheetsHeld } from '../ui/runWithSheetsHeld';

export interface BookmarkImportPreview {
    fileName: string;
    bookmarks: ParsedBookmarks;
    summary: BookmarkImportSummary;
}

/** Lets the user pick a file, and stores nothing. Resolves null if the user cancels; rejects for an unusable file. */
export function previewBookmarkImport(
    spaceId: string,
    onProgress?: ProgressListener,
): AppThunk<Promise<BookmarkImportPreview | null>> {
    return async (dispatch, getState, { services }) => {
        const file = await dispatch(runWithSheetsHeld(() => services.files.pickFile()));
        if (!file) {
            return null;
        }
        assertBookmarkFileSize(file.byteCount);
        onProgress?.(0);
        const bookmarks = await parseBookmarkHtml(await file.readText(), onProgress);
        const { summary } = planBookmarkImport(selectSpaceContents(getState(), spaceId), bookmarks);
        return { fileName: file.name, bookmarks, summary };
    };
}

/** Stores the new links in one transaction. Resolves null after a failure, which it has shown. */
export function importBookmarks(
    spaceId: string,
    bookmarks: ParsedBookmarks,
    onProgress?: ProgressListener,
): AppThunk<Promise<BookmarkImportSummary | null>> {
    return async dispatch => {
        let summary: BookmarkImportSummary | null = null;
        let totalRecordCount = 0;
        let writtenRecordCount = 0;

        // The Space may have changed since the preview, so the plan is made again inside the commit.
        const buildChanges: ChangeRule = async state => {
            const tree = selectSpaceContents(state, requireSpace(state, spaceId).id);
            const plan = planBookmarkImport(tree, bookmarks);
            const records = await buildImportRecords(tree, spaceId, plan);
            summary = plan.summary;
            totalRecordCount = records.folders.length + records.tabs.length;
            return records;
        };
        const onRecordsWritten = (recordCount: number): void => {
            writtenRecordCount += recordCount;
            onProgress?.(writtenRecordCount / totalRecordCount);
        };
        const changes = await dispatch(commitChanges(buildChanges, { onRecordsWritten }));
        return changes && summary;
    };
}

/** Offers a Space's pins and folders in the system's save sheet. Resolves false if the user cancels. */
export function exportBookmarks(spaceId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const { name } = requireSpace(getState(), spaceId);
        const html = formatBookmarkHtml(toBookmarkNodes(selectSpaceContents(getState(), spaceId)));
        return dispatch(saveTextFile(`Atoll Bookmarks - ${name}.html`, 'text/html', html));
    };
}
