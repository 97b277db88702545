import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import type { ViteDevServer } from 'vite';
import { listenOnLoopback } from '../listenOnLoopback';
import type { DevSettings } from '../settings';
import { startAppSession, type AppSession } from './appSession';
import { acceptSockets } from './socket';
import { createViteConfig } from './viteConfig';

export interface PreviewServer {
    url: string;
    close(): Promise<void>;
}

/** The first start bundles the dependencies, and the preview is blank until that ends. */
async function waitForDependencyBundle({ environments }: ViteDevServer): Promise<void> {
    const { depsOptimizer } = environments.client;
    await depsOptimizer?.scanProcessing;
    await Promise.all(depsOptimizer?.metadata.depInfoList.map(({ processing }) => processing) ?? []);
}

/** Serves the app and its socket. One browser tab runs the app at a time: a new connection ends the previous one. */
export async function startPreviewServer(settings: DevSettings): Promise<PreviewServer> {
    const token = randomUUID();
    const httpServer = createServer();
    // Vite is an ES module, and this package is CommonJS.
    const vite = await import('vite');
    const viteServer = await vite.createServer(await createViteConfig(httpServer, token));
    httpServer.on('request', viteServer.middlewares);

    let session: AppSession | undefined;
    acceptSockets(httpServer, token, socket => {
        session = startAppSession(socket, settings, session?.close());
    });
    const port = await listenOnLoopback(httpServer, settings.previewPort, 'Set ATOLL_DEV_PORT to another port.');
    await waitForDependencyBundle(viteServer);

    return {
        url: `http://127.0.0.1:${port}`,
        async close() {
            httpServer.close();
            await session?.close();
        },
    };
}
