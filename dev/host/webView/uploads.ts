import type { FileChooser } from '@playwright/test';
import type { UploadedFile } from '../../protocol';
import type { PageSession } from './pageSession';

/** Passes the page's file choosers to the preview. Returns a function that answers the latest one. */
export function observeFileChoosers({ page, showFileChooser }: PageSession): (files: UploadedFile[]) => Promise<void> {
    let fileChooser: FileChooser | null = null;
    page.on('filechooser', openedChooser => {
        fileChooser = openedChooser;
        showFileChooser(openedChooser.isMultiple());
    });
    return async files => {
        await fileChooser?.setFiles(
            files.map(({ name, mimeType, base64 }) => ({ name, mimeType, buffer: Buffer.from(base64, 'base64') })),
        );
    };
}
