import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { dropDatabase, ensureDatabase } from '../../../dev/sync/localPostgres';
import { startTestTokenIssuer } from '../../../dev/sync/testTokenIssuer';
import { parseSettings } from '../../../server/settings';
import { startSyncServer, type SyncServer } from '../../../server/syncServer';
import { createHttpSyncClient } from '../../../src/sync/httpSyncClient';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a new PostgreSQL database, which `close` drops. */
export async function startTestServer(environment: Record<string, string> = {}) {
    const databaseName = `atoll_test_${randomUUID()}`;
    const databaseUrl = await ensureDatabase(databaseName);
    const database = new Client(databaseUrl);
    await database.connect();
    const issuer = await startTestTokenIssuer();
    const logLines: string[] = [];
    const instances: SyncServer[] = [];

    /** Starts one more server on the same database. */
    async function startInstance(instanceEnvironment: Record<string, string> = {}) {
        const settings = parseSettings({
            DATABASE_URL: databaseUrl,
            PORT: '0',
            IDENTITY_PROVIDERS: JSON.stringify([issuer.identityProvider]),
            ...environment,
            ...instanceEnvironment,
        });
        const instance = await startSyncServer(settings, { stream: { write: line => logLines.push(line) } });
        instances.push(instance);
        return { url: instance.url, client: createHttpSyncClient(instance.url) };
    }

    async function closeServer() {
        await Promise.all([...instances.map(instance => instance.close()), issuer.close(), database.end()]);
        await dropDatabase(databaseName);
    }

    return {
        ...(await startInstance()),
        database,
        databaseUrl,
        issuer,
        logLines,
        startInstance,
        /** Issues a token for a new account. */
        createAccountToken: () => issuer.issueToken(randomUUID()),
        close: closeServer,
    };
}
