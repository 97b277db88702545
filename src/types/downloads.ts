import type { DownloadFailureReason } from './engineEvents';
import type { BrowsingScope } from './pages';

/** A download that has no file: it is running, or it failed. Its scope is that of the page that started it. */
export interface Transfer extends BrowsingScope {
    downloadId: string;
    dataStoreId: string;
    /** A guess from the URL until the server has answered. */
    fileName: string;
    /** Null while it runs. */
    failureReason: TransferFailureReason | null;
}

/** `interrupted`: the process ended while the transfer was running. */
export type TransferFailureReason = Exclude<DownloadFailureReason, 'cancelled'> | 'interrupted';

export interface TransferByteCounts {
    receivedByteCount: number;
    /** Null when the response has no Content-Length. */
    byteCount: number | null;
}
