import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';
import type { APIResponse, Download, Page } from '@playwright/test';
import { OPAQUE_ORIGIN } from '../../../src/constants/permissions';
import type { DownloadRequest } from '../../../src/types/pageRequests';
import { sanitizeFileName } from '../../../src/utils/fileName';
import { getHttpOrigin, isHttpUrl } from '../../../src/utils/url/url';
import { MIME_TYPE_BY_EXTENSION, type DownloadSource } from '../downloads';
import { ignoreTeardownError, type PageSession } from './pageSession';
import type { Requests } from './requests';

export interface PageDownloads {
    downloadUrl(downloadId: string, url: string): Promise<void>;
}

async function discardDownload(download: Download): Promise<void> {
    await download.cancel();
    await download.delete();
}

/** As on a phone, a web page gets `.html` whatever its URL says, and a name without an extension gets its type's. */
function chooseFileName(response: APIResponse): string {
    const { 'content-disposition': disposition = '', 'content-type': contentType = '' } = response.headers();
    const urlName = unescape(path.posix.basename(new URL(response.url()).pathname));
    const name = /filename="?([^";]+)/i.exec(disposition)?.[1] ?? urlName;
    const [mimeType] = contentType.split(';');
    const extension = Object.keys(MIME_TYPE_BY_EXTENSION).find(key => MIME_TYPE_BY_EXTENSION[key] === mimeType) ?? '';
    const needsExtension = extension === '.html' ? path.extname(name) !== extension : path.extname(name) === '';
    return sanitizeFileName(needsExtension ? name + extension : name);
}

/** Requests an http(s) URL with the store's cookies, and reads any other in the page. */
async function fetchFile(page: Page, url: string): Promise<{ fileName: string; content: Buffer }> {
    if (!isHttpUrl(url)) {
        const source = `fetch(${JSON.stringify(url)}).then(async response => ({
            mimeType: response.headers.get('Content-Type') ?? '',
            bytes: await response.bytes(),
        }))`;
        const { mimeType, bytes } = await page.evaluate<{ mimeType: string; bytes: Uint8Array }>(source);
        return { fileName: `download.${/\/(\w+)/.exec(mimeType)?.[1] ?? 'bin'}`, content: Buffer.from(bytes) };
    }
    const response = await page.request.get(url, { failOnStatusCode: true, timeout: 0 });
    const content = await response.body();
    await response.dispose();
    return { fileName: chooseFileName(response), content };
}

/** Asks the app about each download that the page starts. Chromium transfers it meanwhile, to a temporary file. */
export function observeDownloads(session: PageSession, requests: Requests): PageDownloads {
    const { page, downloadProgress, emitEvent, runDownload } = session;
    let lastResponse: { url: string; headers: Record<string, string | undefined> } | null = null;

    function describeDownload(download: Download): DownloadRequest {
        const headers = lastResponse?.url === download.url() ? lastResponse.headers : {};
        return {
            kind: 'download',
            origin: getHttpOrigin(download.url()) ?? getHttpOrigin(page.url()) ?? OPAQUE_ORIGIN,
            fileName: sanitizeFileName(download.suggestedFilename()),
            mimeType: headers['content-type']?.split(';')[0] ?? 'application/octet-stream',
            byteCount: Number(headers['content-length']) || null,
        };
    }

    function createSource(download: Download, requestId: string, request: DownloadRequest): DownloadSource {
        const event = { type: 'downloadProgressed', requestId, fileName: request.fileName } as const;
        return async (directory, signal) => {
            emitEvent({ ...event, receivedByteCount: 0, byteCount: request.byteCount });
            const unsubscribe = downloadProgress.subscribe(({ url, ...byteCounts }) => {
                if (url === download.url() && !signal.aborted) {
                    emitEvent({ ...event, ...byteCounts });
                }
            });
            signal.addEventListener('abort', () => download.cancel().catch(ignoreTeardownError));
            try {
                await download.saveAs(path.join(directory, request.fileName));
                return request.fileName;
            } finally {
                unsubscribe();
                await download.delete().catch(ignoreTeardownError);
            }
        };
    }

    page.on('response', response => {
        if (response.request().isNavigationRequest()) {
            lastResponse = { url: response.url(), headers: response.headers() };
        }
    });
    page.on('download', download => {
        const request = describeDownload(download);
        requests.openRequest(request, ({ isAccepted }, requestId) =>
            isAccepted ? runDownload(requestId, createSource(download, requestId, request)) : discardDownload(download),
        );
    });

    return {
        downloadUrl: (requestId, url) =>
            runDownload(requestId, async directory => {
                const { fileName, content } = await fetchFile(page, url);
                const byteCount = content.length;
                emitEvent({ type: 'downloadProgressed', requestId, fileName, receivedByteCount: byteCount, byteCount });
                await writeFile(path.join(directory, fileName), content);
                return fileName;
            }),
    };
}
