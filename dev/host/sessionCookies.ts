import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { BrowserContext, Cookie } from '@playwright/test';
import { createSerialQueue } from '../../src/utils/serialQueue';
import { readJsonFile, writeJsonFile } from './jsonFile';
import { ignoreTeardownError } from './webView/pageSession';

/** DevTools has no event for a cookie that a script changes. */
const POLL_INTERVAL_MS = 500;

/** Playwright's `expires` for a cookie with no expiry. */
const NO_EXPIRY = -1;

/**
 * Chromium drops cookies with no expiry when it exits. This restores them from the profile's saved copy, and keeps
 * that copy equal to the live cookies. Resolves a function that updates the copy at once.
 */
export async function persistSessionCookies(
    context: BrowserContext,
    profileDirectory: string,
): Promise<() => Promise<void>> {
    const filePath = path.join(profileDirectory, 'sessionCookies.json');
    const enqueueTask = createSerialQueue();
    let savedCookies = readJsonFile<Cookie[]>(filePath) ?? [];
    await context.addCookies(savedCookies);

    async function writeChangedCookies(): Promise<void> {
        const cookies = (await context.cookies()).filter(({ expires }) => expires === NO_EXPIRY);
        if (!isDeepStrictEqual(cookies, savedCookies)) {
            writeJsonFile(filePath, cookies);
            savedCookies = cookies;
        }
    }

    const saveCookies = (): Promise<void> => enqueueTask(writeChangedCookies);
    const pollTimer = setInterval(() => saveCookies().catch(ignoreTeardownError), POLL_INTERVAL_MS);
    context.on('close', () => clearInterval(pollTimer));
    context.on('response', response => {
        if (response.request().isNavigationRequest()) {
            saveCookies().catch(ignoreTeardownError);
        }
    });
    return saveCookies;
}
