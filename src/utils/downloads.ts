import type { TransferByteCounts, TransferFailureReason } from '../types/downloads';
import { sanitizeFileName } from './fileName';
import { formatByteCount } from './formatByteCount';
import { toReadableUrl } from './textSearch';
import { stripCredentials } from './url/url';

/** The engine does not tell the causes of `failed` apart. */
export const TRANSFER_FAILURE_MESSAGES: Record<TransferFailureReason, string> = {
    notRepeatable: "Atoll has to ask for the file a second time, and that didn't work on this site.",
    failed: "The site didn't send it, the connection dropped, or your device is out of storage.",
    interrupted: 'Atoll closed before it finished. Download it again from the site.',
};

/** Tests the scheme only, because parsing a `data:` URL of several megabytes is slow. */
export function isDownloadableUrl(url: string): boolean {
    return /^(https?|blob|data):/i.test(url);
}

/** Names a download until its server does: the URL's last path segment, or else its host. */
export function guessFileName(url: string): string {
    const [urlWithoutQuery] = /^https?:/i.test(url) ? stripCredentials(url).split(/[?#]/) : [''];
    const lastSegment = urlWithoutQuery.split('/').filter(Boolean).at(-1) ?? '';
    return sanitizeFileName(toReadableUrl(lastSegment));
}

export function isHtmlMimeType(mimeType: string): boolean {
    return mimeType === 'text/html' || mimeType === 'application/xhtml+xml';
}

/** For example "1.2 MB of 5 MB". `byteCounts` is undefined until the server has answered. */
export function formatTransferProgress(byteCounts: TransferByteCounts | undefined): string {
    if (!byteCounts) {
        return 'Waiting for the site…';
    }
    const received = formatByteCount(byteCounts.receivedByteCount);
    const total = getKnownByteCount(byteCounts);
    return total === null ? `${received} so far` : `${received} of ${formatByteCount(total)}`;
}

/** Returns a fraction from 0 to 1, or null if the file's size is unknown. */
export function getTransferFraction(byteCounts: TransferByteCounts): number | null {
    const total = getKnownByteCount(byteCounts);
    return total === null ? null : byteCounts.receivedByteCount / total;
}

/** A compressed response can exceed its Content-Length, which then says nothing about the file. */
function getKnownByteCount({ receivedByteCount, byteCount }: TransferByteCounts): number | null {
    return byteCount && receivedByteCount <= byteCount ? byteCount : null;
}
