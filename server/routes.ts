import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { pullRequestSchema, pushRequestSchema } from '../src/utils/sync/syncProtocol';
import { deleteAccount } from './accounts';
import type { Database } from './database';
import { describeIssues } from './describeIssues';
import { authenticateDevice, unregisterDevice } from './deviceRegistrations';
import { HttpError } from './httpError';
import { createIdTokenVerifier } from './idTokenVerifier';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { ServerSettings } from './settings';

declare module 'fastify' {
    interface FastifyRequest {
        accountId: number;
    }
}

/** Many accounts can share one IP address behind NAT, so its rate limit is a multiple of an account's. */
const ADDRESS_LIMIT_FACTOR = 10;

function parseBody<Body>(schema: v.GenericSchema<unknown, Body>, request: FastifyRequest): Body {
    const result = v.safeParse(schema, request.body);
    if (!result.success) {
        throw new HttpError(400, 'invalidRequest', describeIssues(result.issues, 'body'));
    }
    return result.output;
}

function createRateLimitHook(
    app: FastifyInstance,
    maxRequestsPerMinute: number,
    getKey: (request: FastifyRequest) => string,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
    const checkLimit = app.createRateLimit({ max: maxRequestsPerMinute, timeWindow: '1 minute', keyGenerator: getKey });
    return async (request, reply) => {
        const limit = await checkLimit(request);
        if (!limit.isAllowed && limit.isExceeded) {
            reply.header('Retry-After', limit.ttlInSeconds);
            throw new HttpError(429, 'rateLimit', `Request rate exceeds ${maxRequestsPerMinute} per minute`);
        }
    };
}

export async function registerRoutes(
    app: FastifyInstance,
    database: Database,
    settings: ServerSettings,
): Promise<void> {
    const { identityProviders, maxRequestsPerMinute } = settings;
    const verifyIdToken = createIdTokenVerifier(identityProviders);
    await app.register(rateLimit, { global: false });
    app.decorateRequest('accountId', 0);

    // These hooks run before the body is read.
    const onRequest = [
        createRateLimitHook(
            app,
            maxRequestsPerMinute * ADDRESS_LIMIT_FACTOR,
            request => `address/${normalizeIP(request.ip)}`,
        ),
        async (request: FastifyRequest): Promise<void> => {
            request.accountId = await authenticateDevice(database, verifyIdToken, request.headers.authorization);
        },
        createRateLimitHook(app, maxRequestsPerMinute, request => `account/${request.accountId}`),
    ];

    app.post('/sync/pull', { onRequest }, async request =>
        pullChanges(database, request.accountId, parseBody(pullRequestSchema, request)),
    );
    app.post('/sync/push', { onRequest }, async request =>
        pushChanges(database, request.accountId, parseBody(pushRequestSchema, request), settings),
    );
    app.post('/sync/unregister', { onRequest }, async request => {
        await unregisterDevice(database, request.headers.authorization);
        return {};
    });
    app.post('/sync/delete-account', { onRequest }, async request => {
        await deleteAccount(database, request.accountId);
        return {};
    });
    app.get('/health', async () => {
        await sql`SELECT 1`.execute(database).catch(() => {
            throw new HttpError(503, 'databaseUnavailable', 'PostgreSQL is unreachable');
        });
        return { status: 'ok' };
    });
}
