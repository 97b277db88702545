import { devices } from '@playwright/test';
import type { ContentMode } from '../../../src/types/webEngine';
import { isWithinDomain } from '../../domains';
import { TEST_UNSAFE_HOST } from '../../testSite/listedHosts';
import { fetchCertificateFingerprint } from '../certificates';
import { shouldBlockRequest } from '../contentBlocker';
import { ignoreTeardownError, type PageSession } from './pageSession';

export const USER_AGENTS: Record<ContentMode, string> = {
    mobile: devices['Pixel 7'].userAgent,
    desktop: devices['Desktop Chrome'].userAgent,
};

/** Applies content blocking, the content mode and certificate exceptions to a page's requests. */
export function interceptRequests({ page, cdp, mainFrameId, getSettings }: PageSession): void {
    let topUrl = page.url();

    /** Chromium cannot accept a single certificate, so it ignores every error while the main frame's is excepted. */
    async function applyCertificateExceptions(url: URL): Promise<void> {
        const exceptions = getSettings().certificateExceptions.filter(({ host }) => host === url.hostname);
        const hasException = url.protocol === 'https:' && exceptions.length > 0;
        const serverFingerprint = hasException ? await fetchCertificateFingerprint(url.href) : null;
        const ignore = exceptions.some(({ fingerprint }) => fingerprint === serverFingerprint);
        await cdp.send('Security.setIgnoreCertificateErrors', { ignore });
    }

    /** Returns the user agent that the document at `url` and its subresources get. */
    function applyContentMode({ hostname }: URL): string {
        const { defaultMode, modeBySite } = getSettings().contentModes;
        const [site] = Object.keys(modeBySite)
            .filter(candidate => isWithinDomain(hostname, candidate))
            .sort((first, second) => second.length - first.length);
        const userAgent = USER_AGENTS[site ? modeBySite[site] : defaultMode];
        // Not awaited: Chromium answers only after the paused navigation has ended.
        cdp.send('Emulation.setUserAgentOverride', { userAgent }).catch(ignoreTeardownError);
        return userAgent;
    }

    function blockRequest(requestId: string): Promise<unknown> {
        return cdp.send('Fetch.failRequest', { requestId, errorReason: 'BlockedByClient' });
    }

    async function handleDocument(requestId: string, url: URL, headers: Record<string, string>): Promise<unknown> {
        if (url.hostname === TEST_UNSAFE_HOST) {
            return blockRequest(requestId);
        }
        await applyCertificateExceptions(url);
        const entries = Object.entries({ ...headers, 'User-Agent': applyContentMode(url) });
        return cdp.send('Fetch.continueRequest', {
            requestId,
            headers: entries.map(([name, value]) => ({ name, value })),
        });
    }

    async function handleSubresource(requestId: string, url: string): Promise<unknown> {
        return shouldBlockRequest(url, topUrl, getSettings().blockingPolicy)
            ? blockRequest(requestId)
            : cdp.send('Fetch.continueRequest', { requestId });
    }

    cdp.on('Page.frameNavigated', ({ frame }) => {
        if (frame.id === mainFrameId) {
            topUrl = frame.url;
        }
    });
    cdp.on('Fetch.requestPaused', ({ requestId, frameId, resourceType, request: { url, headers } }) => {
        const isMainDocument = frameId === mainFrameId && resourceType === 'Document';
        const handling = isMainDocument
            ? handleDocument(requestId, new URL(url), headers)
            : handleSubresource(requestId, url);
        handling.catch(ignoreTeardownError);
    });
}
