import type { UploadedFile } from '../protocol';
import { showFileDialog } from './files';
import { bindCommand, hostMessages } from './hostConnection';

const chooseFiles = bindCommand('chooseFiles');

function encodeFile(file: File): Promise<UploadedFile> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () =>
            resolve({ name: file.name, mimeType: file.type, base64: String(reader.result).split(',')[1] });
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(file);
    });
}

/** Answers a page's file input with the files that the developer picks in their own browser. */
export function answerFileChoosers(): void {
    hostMessages.subscribe(async message => {
        if (message.kind === 'fileChooser') {
            const pickedFiles = await showFileDialog(message.isMultiple);
            if (pickedFiles.length > 0) {
                chooseFiles(message.pageId, await Promise.all(pickedFiles.map(encodeFile)));
            }
        }
    });
}
