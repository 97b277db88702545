import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import type { DownloadFailureReason } from '../../src/types/engineEvents';
import type { DownloadedFile } from '../../src/types/webEngine';
import type { PageEvent } from './webView/pageSession';

/** Writes one file into `directory`, and resolves its name. It stops early once `signal` aborts. */
export type DownloadSource = (directory: string, signal: AbortSignal) => Promise<string>;

const PARTIAL_DIRECTORY_NAME = 'partial';
const PATH_SEGMENT_PATTERN = /^[\w-]+$/;

export const MIME_TYPE_BY_EXTENSION: Record<string, string | undefined> = {
    '.csv': 'text/csv',
    '.html': 'text/html',
    '.jpg': 'image/jpeg',
    '.pdf': 'application/pdf',
    '.png': 'image/png',
    '.svg': 'image/svg+xml',
    '.txt': 'text/plain',
    '.zip': 'application/zip',
};

function deleteDirectory(directory: string): void {
    rmSync(directory, { recursive: true, force: true });
}

function listDirectory(directory: string): string[] {
    return existsSync(directory) ? readdirSync(directory) : [];
}

/** The downloads of every store. A complete one is `<rootDirectory>/<dataStoreId>/<downloadId>/<fileName>`. */
export class Downloads {
    private readonly runningDownloads = new Map<string, { dataStoreId: string; controller: AbortController }>();

    /** Deletes the partial and private files of an earlier run. */
    constructor(private readonly rootDirectory: string) {
        listDirectory(rootDirectory)
            .filter(name => name === PARTIAL_DIRECTORY_NAME || name.startsWith('private-'))
            .forEach(name => deleteDirectory(this.getPath(name)));
    }

    getTransferDirectory(): string {
        return this.getPath(PARTIAL_DIRECTORY_NAME);
    }

    /** Resolves the download's `downloadEnded` event. */
    async runDownload(dataStoreId: string, requestId: string, source: DownloadSource): Promise<PageEvent> {
        const partialDirectory = this.getPath(PARTIAL_DIRECTORY_NAME, requestId);
        const directory = this.getPath(dataStoreId, requestId);
        const controller = new AbortController();
        this.runningDownloads.set(requestId, { dataStoreId, controller });
        try {
            mkdirSync(partialDirectory, { recursive: true });
            const fileName = await source(partialDirectory, controller.signal);
            controller.signal.throwIfAborted();
            mkdirSync(path.dirname(directory), { recursive: true });
            renameSync(partialDirectory, directory);
            return { type: 'downloadEnded', requestId, filePath: path.join(directory, fileName), failureReason: null };
        } catch {
            const failureReason: DownloadFailureReason = controller.signal.aborted ? 'cancelled' : 'failed';
            deleteDirectory(partialDirectory);
            return { type: 'downloadEnded', requestId, filePath: null, failureReason };
        } finally {
            this.runningDownloads.delete(requestId);
        }
    }

    listDownloads(dataStoreId: string): DownloadedFile[] {
        return listDirectory(this.getPath(dataStoreId)).flatMap(downloadId =>
            listDirectory(this.getPath(dataStoreId, downloadId)).map(fileName => {
                const filePath = path.join(this.getPath(dataStoreId, downloadId), fileName);
                const { size: byteCount, mtimeMs: finishedAt } = statSync(filePath);
                const mimeType = MIME_TYPE_BY_EXTENSION[path.extname(fileName)] ?? 'application/octet-stream';
                return { downloadId, fileName, filePath, mimeType, byteCount, finishedAt };
            }),
        );
    }

    readFile(filePath: string): Buffer {
        if (!path.resolve(filePath).startsWith(this.rootDirectory + path.sep)) {
            throw new Error(`filePath=${filePath} is not a download`);
        }
        return readFileSync(filePath);
    }

    deleteDownload(dataStoreId: string, downloadId: string): void {
        this.runningDownloads.get(downloadId)?.controller.abort();
        deleteDirectory(this.getPath(dataStoreId, downloadId));
    }

    deleteStoreDownloads(dataStoreId: string): void {
        for (const download of this.runningDownloads.values()) {
            if (download.dataStoreId === dataStoreId) {
                download.controller.abort();
            }
        }
        deleteDirectory(this.getPath(dataStoreId));
    }

    private getPath(...segments: string[]): string {
        if (!segments.every(segment => PATH_SEGMENT_PATTERN.test(segment))) {
            throw new Error(`segments=${segments} contains a value that is not an id`);
        }
        return path.join(this.rootDirectory, ...segments);
    }
}
