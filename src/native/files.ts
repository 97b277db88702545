import { errorCodes, isErrorWithCode, pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import { FileSystem, Util } from 'react-native-file-access';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Files, PickedFile } from '../types/sharing';
import { createTemporaryPath, toFileUri } from './filePaths';
import NativePrivacy from './specs/NativePrivacy';

function ignoreCancellation(error: unknown): null {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
    }
    throw error;
}

function createPickedFile(uri: string, name: string, byteCount: number): PickedFile {
    async function releaseAccess(): Promise<void> {
        await releaseSecureAccess([uri]);
    }
    return {
        name,
        byteCount,
        readText: () => FileSystem.readFile(uri).finally(releaseAccess),
        async readBytes(offset, maxByteCount) {
            // On Android, readFileChunk cannot return fewer bytes than `length`.
            const length = Math.min(maxByteCount, byteCount - offset);
            return length > 0
                ? toByteArray(await FileSystem.readFileChunk(uri, offset, length, 'base64'))
                : new Uint8Array();
        },
        close: releaseAccess,
    };
}

export const files: Files = {
    async pickFile() {
        // Open mode reads the file in place. Import mode would leave a copy of a password file in the iOS sandbox.
        const documents = await pick({ mode: 'open' }).catch(ignoreCancellation);
        if (!documents) {
            return null;
        }
        const [{ uri, name, size }] = documents;
        return createPickedFile(uri, name ?? Util.basename(uri), size ?? (await FileSystem.stat(uri)).size);
    },
    async writeTemporaryFile(fileName, text) {
        const filePath = await createTemporaryPath(fileName);
        try {
            await FileSystem.writeFile(filePath, text);
        } catch (error) {
            // The caller never learns filePath, so it cannot delete a partly written export.
            await FileSystem.unlink(Util.dirname(filePath));
            throw error;
        }
        return filePath;
    },
    appendBytes: (filePath, bytes) => FileSystem.appendFile(filePath, fromByteArray(bytes), 'base64'),
    async saveFile(filePath, mimeType) {
        const documents = await saveDocuments({
            sourceUris: [toFileUri(filePath)],
            fileName: Util.basename(filePath),
            mimeType,
            copy: true,
        }).catch(ignoreCancellation);
        if (documents?.[0].error) {
            throw new Error(`saveDocuments could not copy the file: ${documents[0].error}`);
        }
        return documents !== null;
    },
    async deleteFile(filePath) {
        // deleteTemporaryFiles may have run in the meantime.
        if (await FileSystem.exists(filePath)) {
            await FileSystem.unlink(filePath);
        }
    },
    deleteTemporaryFiles: () => NativePrivacy.deleteTemporaryFiles(),
};
