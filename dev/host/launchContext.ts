import { chromium, type BrowserContext, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';
import { USER_AGENTS } from './webView/interception';

const LAUNCH_OPTIONS: LaunchOptions = {
    args: [
        '--disable-auto-reload',
        '--force-device-scale-factor=2',
        '--use-fake-device-for-media-stream',
        // Keeps cross-site frames in the page's DevTools session, where their messages and origins are visible.
        '--disable-site-isolation-trials',
    ],
    // On Linux the sandbox fails to start as root and in most containers.
    chromiumSandbox: process.platform !== 'linux',
    // Playwright's own signal handlers would race with the one in startDev.ts.
    handleSIGHUP: false,
    handleSIGINT: false,
    handleSIGTERM: false,
};

const CONTEXT_OPTIONS: BrowserContextOptions = {
    geolocation: { latitude: 4.1755, longitude: 73.5093 },
    userAgent: USER_AGENTS.mobile,
    viewport: null,
};

/** Starts a Chromium process for one data store. With a null `profileDirectory` the store is in memory only. */
export async function launchContext(
    executablePath: string,
    profileDirectory: string | null,
    downloadsPath: string,
): Promise<BrowserContext> {
    const launchOptions = { ...LAUNCH_OPTIONS, executablePath, downloadsPath };
    if (profileDirectory) {
        return chromium.launchPersistentContext(profileDirectory, { ...launchOptions, ...CONTEXT_OPTIONS });
    }
    const browser = await chromium.launch(launchOptions);
    return browser.newContext(CONTEXT_OPTIONS);
}
