import { Platform } from 'react-native';
import { FileSystem, Util } from 'react-native-file-access';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../types/sharing';
import { createTemporaryPath, toFileUri } from './filePaths';

const IMAGE_FILE_NAME = 'Atoll.png';

async function openFileShareSheet(filePath: string, mimeType: string): Promise<void> {
    await Share.open({ url: toFileUri(filePath), type: mimeType, failOnCancel: false });
}

async function copyToTemporaryFile(filePath: string): Promise<string> {
    const copyPath = await createTemporaryPath(Util.basename(filePath));
    await FileSystem.cp(filePath, copyPath);
    return copyPath;
}

export const sharing: Sharing = {
    async shareUrl(url, title) {
        await Share.open({ url, subject: title, failOnCancel: false });
    },
    async shareFile(filePath, mimeType) {
        // Android's sheet closes before the receiving app reads the file, and the caller then deletes filePath.
        // The copy lasts until Files.deleteTemporaryFiles.
        await openFileShareSheet(Platform.OS === 'android' ? await copyToTemporaryFile(filePath) : filePath, mimeType);
    },
    async shareViewImage(viewRef) {
        const imageBase64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
        const filePath = await createTemporaryPath(IMAGE_FILE_NAME);
        await FileSystem.writeFile(filePath, imageBase64, 'base64');
        await openFileShareSheet(filePath, 'image/png');
    },
};
