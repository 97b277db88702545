import type { Page } from '../../types/pages';
import { logError } from '../../utils/log';
import { formatPageTitle } from '../../utils/records/tabs';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';

/** Offers a page as a PDF in the share sheet or the system's print dialog, and deletes the temporary file. */
export function exportPdf(page: Page): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services: { webEngine, sharing, files } }) => {
        let filePath: string | null = null;
        try {
            filePath = await webEngine.exportPdf(page.id, `${formatPageTitle(page)}.pdf`);
            if (filePath) {
                await sharing.shareFile(filePath, 'application/pdf');
            }
        } catch {
            dispatch(noticeShown({ message: "Couldn't export this page. Check that your device has free storage." }));
        }
        if (filePath) {
            // Neither error is logged, because `filePath` contains the page's title.
            await files
                .deleteFile(filePath)
                .catch(() => logError('Failed to delete an exported PDF; the next launch retries', null));
        }
    };
}
