import { appendFileSync, closeSync, copyFileSync, openSync, readSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '../../src/types/sharing';
import type { FakeDisk } from './fakePersistence';

function readFileRange(diskPath: string, offset: number, maxByteCount: number) {
    const bytes = new Uint8Array(maxByteCount);
    const descriptor = openSync(diskPath, 'r');
    const byteCount = readSync(descriptor, bytes, 0, maxByteCount, offset);
    closeSync(descriptor);
    return bytes.subarray(0, byteCount);
}

function createPickedFile(name: string, byteCount: number, readRange: (offset: number, length: number) => Uint8Array) {
    return {
        name,
        byteCount,
        readText: async () => Buffer.from(readRange(0, byteCount)).toString(),
        readBytes: async (offset: number, maxByteCount: number) => readRange(offset, maxByteCount),
        close: async () => {},
    };
}

export function createMemoryFile(name: string, content: string | Uint8Array): PickedFile {
    const bytes = Buffer.from(content);
    const readRange = (offset: number, length: number) => new Uint8Array(bytes.subarray(offset, offset + length));
    return createPickedFile(name, bytes.length, readRange);
}

/** Text stays in memory. Appended bytes go to a real file, so that a benchmark does not count them as the app's. */
export function createFakeFiles(disk: FakeDisk) {
    const createDiskPath = () => path.join(path.dirname(disk.databasePath), createUuid());
    const diskPathByFilePath = new Map<string, string>();
    const files = {
        temporaryFiles: new Map<string, string>(),
        savedFiles: new Map<string, string | undefined>(),
        /** The real path of each binary file that the user has saved. */
        savedDiskPaths: [] as string[],
        pickFile: async (): Promise<PickedFile | null> => null,
        async writeTemporaryFile(fileName: string, text: string) {
            files.temporaryFiles.set(`/temporary/${fileName}`, text);
            return `/temporary/${fileName}`;
        },
        async appendBytes(filePath: string, bytes: Uint8Array) {
            const diskPath = diskPathByFilePath.get(filePath) ?? createDiskPath();
            diskPathByFilePath.set(filePath, diskPath);
            appendFileSync(diskPath, bytes);
        },
        async saveFile(filePath: string) {
            files.savedFiles.set(filePath, files.temporaryFiles.get(filePath));
            const diskPath = diskPathByFilePath.get(filePath);
            if (diskPath) {
                const savedDiskPath = createDiskPath();
                copyFileSync(diskPath, savedDiskPath);
                files.savedDiskPaths.push(savedDiskPath);
            }
            return true;
        },
        async deleteFile(filePath: string) {
            files.temporaryFiles.delete(filePath);
            const diskPath = diskPathByFilePath.get(filePath);
            if (diskPath) {
                diskPathByFilePath.delete(filePath);
                rmSync(diskPath);
            }
        },
        async deleteTemporaryFiles() {
            await Promise.all([...files.temporaryFiles.keys()].map(deleteFile));
        },
        setPickedFile(name: string, content: string | Uint8Array) {
            files.pickFile = async () => createMemoryFile(name, content);
        },
        setPickedDiskPath(diskPath: string) {
            const readRange = (offset: number, length: number) => readFileRange(diskPath, offset, length);
            files.pickFile = async () => createPickedFile(path.basename(diskPath), statSync(diskPath).size, readRange);
        },
    };
    // Bound here, so that a test which replaces `deleteFile` leaves `deleteTemporaryFiles` working.
    const deleteFile: (filePath: string) => Promise<void> = files.deleteFile;
    return files;
}
