import { FileSystem } from 'react-native-file-access';
import { v4 as generateUuid } from 'uuid';
import { sanitizeFileName } from '../utils/fileName';
import NativePrivacy from './specs/NativePrivacy';

/** Resolves a path for `fileName` in a new temporary directory, so that equal names never collide. */
export async function createTemporaryPath(fileName: string): Promise<string> {
    const directory = `${await NativePrivacy.getTemporaryDirectory()}/${generateUuid()}`;
    await FileSystem.mkdir(directory);
    return `${directory}/${sanitizeFileName(fileName)}`;
}

export function toFileUri(filePath: string): string {
    return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}
