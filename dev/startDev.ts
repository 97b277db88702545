// `npm run dev`: starts the preview and the test site.
import { mkdirSync } from 'node:fs';
import { RefusalError } from '../src/utils/refusalError';
import { startPreviewServer } from './host/previewServer';
import { readDevSettings } from './settings';
import { startTestSite } from './testSite/startTestSite';

async function startDev(): Promise<void> {
    const settings = readDevSettings();
    mkdirSync(settings.dataDirectory, { recursive: true, mode: 0o700 });
    const testSiteUrl = await startTestSite(settings.dataDirectory);
    const previewServer = await startPreviewServer(settings);

    for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
        // Chromium writes its cookies to disk when it closes.
        process.on(signal, () => previewServer.close().then(() => process.exit(0), exitWithError));
    }
    console.log(`Preview:   ${previewServer.url}`);
    console.log(`Test site: ${testSiteUrl}`);
}

function exitWithError(error: unknown): never {
    console.error(error instanceof RefusalError ? error.message : error);
    process.exit(1);
}

startDev().catch(exitWithError);
