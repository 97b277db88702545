import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContext } from '@playwright/test';
import { getHttpOrigin, getSite } from '../../src/utils/url/url';
import type { Emitter } from '../emitter';
import { observeDownloadProgress, type DownloadProgress } from './downloadProgress';
import { launchContext } from './launchContext';
import { persistSessionCookies } from './sessionCookies';
import { ignoreTeardownError } from './webView/pageSession';

export interface DataStore {
    context: BrowserContext;
    downloadProgress: Emitter<DownloadProgress>;
    /** Clears the cookies and storage of `site`, or of every site if it is null, and the whole HTTP cache. */
    clearData(site: string | null): Promise<void>;
    close(): Promise<void>;
}

/** DevTools clears storage by origin and cannot list origins, so each store records the ones that it loads. */
function recordOrigins(context: BrowserContext, profileDirectory: string | null): Set<string> {
    const filePath = profileDirectory && path.join(profileDirectory, 'origins.txt');
    const recordedText = filePath ? readFileSync(filePath, { encoding: 'utf8', flag: 'a+' }) : '';
    const origins = new Set(recordedText.split('\n').filter(Boolean));
    context.on('request', request => {
        const origin = request.isNavigationRequest() ? getHttpOrigin(request.url()) : null;
        if (origin && !origins.has(origin)) {
            origins.add(origin);
            if (filePath) {
                appendFileSync(filePath, `${origin}\n`);
            }
        }
    });
    return origins;
}

export interface StoreOptions {
    chromiumPath: string;
    /** Where Chromium writes a download until it is complete. */
    transferDirectory: string;
    /** Runs in every frame before the page's scripts. */
    initScript: string;
}

export async function openDataStore(
    profileDirectory: string | null,
    { chromiumPath, transferDirectory, initScript }: StoreOptions,
): Promise<DataStore> {
    const context = await launchContext(chromiumPath, profileDirectory, transferDirectory);
    const origins = recordOrigins(context, profileDirectory);
    const saveSessionCookies = profileDirectory ? await persistSessionCookies(context, profileDirectory) : null;
    await context.addInitScript(initScript);

    return {
        context,
        downloadProgress: await observeDownloadProgress(context, transferDirectory),
        async clearData(site) {
            const isIncluded = (hostname: string): boolean => site === null || getSite(hostname) === site;
            for (const { domain } of await context.cookies()) {
                if (isIncluded(domain.replace(/^\./, ''))) {
                    await context.clearCookies({ domain });
                }
            }
            await saveSessionCookies?.();
            const blankPage = await context.newPage();
            const cdp = await context.newCDPSession(blankPage);
            for (const origin of origins) {
                if (isIncluded(new URL(origin).hostname)) {
                    await cdp.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
                }
            }
            await cdp.send('Network.clearBrowserCache');
            await blankPage.close();
        },
        async close() {
            await saveSessionCookies?.().catch(ignoreTeardownError);
            await context.close();
            await context.browser()?.close();
        },
    };
}
