import { once } from 'node:events';
import { createServer } from 'node:http';
import { listenOnLoopback } from '../listenOnLoopback';
import type { RunningSite } from './serverProcess';

export const CLIENT_ID = 'gitea';
export const CLIENT_SECRET = 'gitea-client-secret';

/** The provider's pages import a web font from another host, which this policy blocks. */
const CONTENT_SECURITY_POLICY = "default-src 'self' 'unsafe-inline'";

/** Starts oidc-provider with its own sign-in and consent pages, for one client. Its URL is the issuer. */
export async function startIdentityProvider(redirectUrl: string): Promise<RunningSite> {
    // oidc-provider is an ES module, and this package is CommonJS.
    const { Provider } = await import('oidc-provider');
    const server = createServer();
    const url = `http://127.0.0.1:${await listenOnLoopback(server, 0, '')}`;
    const provider = new Provider(url, {
        clients: [{ client_id: CLIENT_ID, client_secret: CLIENT_SECRET, redirect_uris: [redirectUrl] }],
        claims: { email: ['email'] },
        findAccount: (_context, accountId) => ({
            accountId,
            claims: () => ({ sub: accountId, email: `${accountId}@example.test` }),
        }),
    });
    provider.use((context, next) => {
        context.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
        return next();
    });
    server.on('request', provider.callback());

    return {
        url,
        async stop() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
