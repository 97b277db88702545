import type { BrowserContext } from '@playwright/test';
import { createEmitter, type Emitter } from '../emitter';

export interface DownloadProgress {
    url: string;
    receivedByteCount: number;
    byteCount: number | null;
}

/**
 * Emits the progress of Chromium's downloads, which Playwright does not report. It is keyed by URL, because Playwright
 * hides a download's id too. `downloadPath` is the directory that the context was launched with.
 */
export async function observeDownloadProgress(
    context: BrowserContext,
    downloadPath: string,
): Promise<Emitter<DownloadProgress>> {
    const progress = createEmitter<DownloadProgress>();
    const urlByGuid = new Map<string, string>();
    const cdp = await context.browser()!.newBrowserCDPSession();
    cdp.on('Browser.downloadWillBegin', ({ guid, url }) => urlByGuid.set(guid, url));
    cdp.on('Browser.downloadProgress', ({ guid, receivedBytes, totalBytes }) => {
        const url = urlByGuid.get(guid) ?? '';
        progress.emitValue({ url, receivedByteCount: receivedBytes, byteCount: totalBytes || null });
    });
    await cdp.send('Browser.setDownloadBehavior', { behavior: 'allowAndName', downloadPath, eventsEnabled: true });
    return progress;
}
