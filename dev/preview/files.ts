import type { Files, PickedFile } from '../../src/types/sharing';
import { bindQuery } from './hostConnection';

const readDownload = bindQuery('readDownload');
const temporaryFileByPath = new Map<string, File>();

/** Keeps `file` in memory and returns its path. */
export function addTemporaryFile(file: File): string {
    const filePath = `/temporary/${crypto.randomUUID()}/${file.name}`;
    temporaryFileByPath.set(filePath, file);
    return filePath;
}

export async function decodeFile(base64: string, fileName: string): Promise<File> {
    const response = await fetch(`data:application/octet-stream;base64,${base64}`);
    return new File([await response.blob()], fileName);
}

/** Hands a temporary file, or one that the engine has downloaded, to the developer's browser. */
export async function downloadFile(filePath: string): Promise<void> {
    const file =
        temporaryFileByPath.get(filePath) ??
        (await decodeFile(await readDownload(filePath), filePath.split('/').at(-1)!));
    const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
    link.click();
    URL.revokeObjectURL(link.href);
}

/** Shows the browser's file dialog. Resolves no files if the developer cancels. */
export function showFileDialog(isMultiple: boolean): Promise<File[]> {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', multiple: isMultiple });
        input.addEventListener('cancel', () => resolve([]));
        input.addEventListener('change', () => resolve([...(input.files ?? [])]));
        input.click();
    });
}

async function pickFile(): Promise<PickedFile | null> {
    const [file] = await showFileDialog(false);
    if (!file) {
        return null;
    }
    return {
        name: file.name,
        byteCount: file.size,
        readText: () => file.text(),
        readBytes: async (offset, maxByteCount) =>
            new Uint8Array(await file.slice(offset, offset + maxByteCount).arrayBuffer()),
        close: async () => {},
    };
}

export const files: Files = {
    pickFile,
    writeTemporaryFile: async (fileName, text) => addTemporaryFile(new File([text], fileName)),
    async appendBytes(filePath, bytes) {
        const file = temporaryFileByPath.get(filePath);
        if (!file) {
            throw new Error(`No temporary file has filePath=${filePath}`);
        }
        temporaryFileByPath.set(filePath, new File([file, bytes.slice()], file.name));
    },
    saveFile: filePath => downloadFile(filePath).then(() => true),
    async deleteFile(filePath) {
        temporaryFileByPath.delete(filePath);
    },
    deleteTemporaryFiles: async () => temporaryFileByPath.clear(),
};
