import type { Plugin } from 'vite';
import { describeError } from '../../server/describeError';
import { type IdentityProvider, parseSettings } from '../../server/settings';
import { startSyncServer, type SyncServer } from '../../server/syncServer';
import { ensureDatabase } from './localPostgres';
import { startTestTokenIssuer } from './testTokenIssuer';
import { TEST_TOKEN_PATH } from './testTokenPath';

/** Resolves null if PostgreSQL is unavailable, because the rest of the preview does not need it. */
async function startDevSyncServer(identityProvider: IdentityProvider): Promise<SyncServer | null> {
    try {
        const settings = parseSettings({
            DATABASE_URL: process.env.DATABASE_URL || (await ensureDatabase('atoll_dev')),
            PORT: '0',
            IDENTITY_PROVIDERS: JSON.stringify([identityProvider]),
        });
        return await startSyncServer(settings, { level: 'warn' });
    } catch (error) {
        console.warn(
            `Sync server not started: PostgreSQL is unavailable (${describeError(error)}).\n` +
                'Browsing works without it. To use sync, start PostgreSQL or set DATABASE_URL, then restart.',
        );
        return null;
    }
}

/** Runs the sync server and the test token issuer for as long as Vite runs, behind Vite's own origin. */
export async function createDevSyncPlugin(): Promise<Plugin> {
    const issuer = await startTestTokenIssuer();
    const server = await startDevSyncServer(issuer.identityProvider);
    const proxy = {
        [TEST_TOKEN_PATH]: issuer.url,
        ...(server && { '^/sync/(pull|push|unregister|delete-account)$': server.url }),
    };
    return {
        name: 'atoll-dev-sync',
        config: () => ({ server: { proxy } }),
        async buildEnd() {
            await Promise.all([issuer.close(), server?.close()]);
        },
    };
}
