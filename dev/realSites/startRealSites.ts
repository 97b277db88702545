import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDjango } from './django';
import { GITEA_CALLBACK_PATH, startGitea } from './gitea';
import { startIdentityProvider } from './identityProvider';
import { findFreePort, type RunningSite } from './serverProcess';

/** Each site has its own host name, because cookies are shared between the ports of a host. */
export interface RealSites {
    giteaUrl: string;
    djangoUrl: string;
    identityProviderUrl: string;
    /** Stops the sites and deletes their data. */
    stop(): Promise<void>;
}

/** Waits for each start to settle, so that no process outlives a start that failed. */
async function stopSites(siteStarts: Promise<RunningSite>[], dataDirectory: string): Promise<void> {
    await Promise.allSettled(siteStarts.map(async siteStart => (await siteStart).stop()));
    rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
}

/** Starts Gitea, Django's admin and oidc-provider on free loopback ports, with new data. */
export async function startRealSites(): Promise<RealSites> {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'atoll-sites-'));
    // Gitea may run as another user, who must reach its subdirectory.
    chmodSync(dataDirectory, 0o711);

    const giteaUrl = `http://localhost:${await findFreePort()}`;
    const providerStart = startIdentityProvider(giteaUrl + GITEA_CALLBACK_PATH);
    const djangoStart = startDjango(path.join(dataDirectory, 'django.sqlite3'));
    const giteaStart = providerStart.then(({ url }) => startGitea(path.join(dataDirectory, 'gitea'), giteaUrl, url));
    const siteStarts = [providerStart, djangoStart, giteaStart];
    const stopAllSites = (): Promise<void> => stopSites(siteStarts, dataDirectory);

    try {
        const [provider, django] = await Promise.all(siteStarts);
        return { giteaUrl, djangoUrl: django.url, identityProviderUrl: provider.url, stop: stopAllSites };
    } catch (error) {
        await stopAllSites();
        throw error;
    }
}
