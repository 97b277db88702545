import { logError } from '../../utils/log';
import type { AppThunk } from '../core/types';
import { runWithSheetsHeld } from '../ui/runWithSheetsHeld';

type ContentWriter = (appendBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

function saveTemporaryFile(
    fileName: string,
    mimeType: string,
    text: string,
    writeContent?: ContentWriter,
): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { services: { files } }) => {
        const filePath = await files.writeTemporaryFile(fileName, text);
        try {
            await writeContent?.(bytes => files.appendBytes(filePath, bytes));
            return await dispatch(runWithSheetsHeld(() => files.saveFile(filePath, mimeType)));
        } finally {
            await files
                .deleteFile(filePath)
                .catch(error => logError('Failed to delete a temporary file; the next launch retries', error));
        }
    };
}

/** Offers `text` in the system's save sheet, and deletes the temporary copy. Resolves false if the user cancels. */
export function saveTextFile(fileName: string, mimeType: string, text: string): AppThunk<Promise<boolean>> {
    return saveTemporaryFile(fileName, mimeType, text);
}

/** `saveTextFile` for content that is produced in pieces. */
export function saveBinaryFile(
    fileName: string,
    mimeType: string,
    writeContent: ContentWriter,
): AppThunk<Promise<boolean>> {
    return saveTemporaryFile(fileName, mimeType, '', writeContent);
}
