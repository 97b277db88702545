import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import { openDatabase } from './database';
import { HttpError } from './httpError';
import { runMigrations } from './migrations/runMigrations';
import { registerRoutes } from './routes';
import type { ServerSettings } from './settings';

/** A full page of records, plus the rest of the request. */
const MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const LOCK_TIMEOUT_SQLSTATE = '55P03';

export interface SyncServer {
    url: string;
    close(): Promise<void>;
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const { statusCode = 500, code, message, stack } = error;
    if (statusCode >= 500) {
        // Not the whole error: the `detail` of a PostgreSQL error can quote a row.
        request.log.error({ code, stack }, 'Request failed');
    }
    reply.code(statusCode);
    if (statusCode === 413) {
        reply.send({ code: 'bodyLimit', message: `Request body exceeds ${MAX_BODY_BYTES} bytes` });
    } else if (code === LOCK_TIMEOUT_SQLSTATE) {
        reply.code(503).send({ code: 'accountBusy', message: "Another request holds the account's lock" });
    } else if (error instanceof HttpError) {
        reply.send({ code, message });
    } else if (statusCode < 500) {
        reply.send({ code: 'invalidRequest', message });
    } else {
        reply.send({ code: 'internalError', message: 'Internal server error' });
    }
}

/** Runs the migrations, then listens. */
export async function startSyncServer(
    settings: ServerSettings,
    logger: FastifyServerOptions['logger'],
): Promise<SyncServer> {
    const database = openDatabase(settings.databaseUrl);
    const app = Fastify({
        bodyLimit: MAX_BODY_BYTES,
        logger,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: settings.trustedProxies,
    });
    app.addHook('onClose', () => database.destroy());
    app.addHook('onRequest', async (_request, reply) => {
        reply.header('Cache-Control', 'no-store');
    });
    app.setErrorHandler(sendError);
    try {
        await runMigrations(settings.databaseUrl);
        await registerRoutes(app, database, settings);
        const url = await app.listen({ host: settings.host, port: settings.port });
        return { url, close: () => app.close() };
    } catch (error) {
        await app.close();
        throw error;
    }
}
