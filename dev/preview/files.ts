import type { Files, PickedFile } from '../../src/types/sharing';

const temporaryFileByPath = new Map<string, File>();

/** Keeps `file` in memory and returns its path. */
export function addTemporaryFile(file: File): string {
    const filePath = `/temporary/${crypto.randomUUID()}/${file.name}`;
    temporaryFileByPath.set(filePath, file);
    return filePath;
}

export async function downloadFile(filePath: string): Promise<void> {
    const file = temporaryFileByPath.get(filePath);
    if (!file) {
        throw new Error(`filePath=${filePath} does not exist`);
    }
    const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
    link.click();
    URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
            const file = input.files?.[0];
            resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
        });
        input.click();
    });
}

export const files: Files = {
    pickFile,
    writeTemporaryFile: async (fileName, text) => addTemporaryFile(new File([text], fileName)),
    saveFile: filePath => downloadFile(filePath).then(() => true),
    async deleteFile(filePath) {
        temporaryFileByPath.delete(filePath);
    },
    deleteTemporaryFiles: async () => temporaryFileByPath.clear(),
};
