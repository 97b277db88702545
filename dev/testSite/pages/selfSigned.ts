import { readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { listenOnLoopback } from '../../listenOnLoopback';

/** `/self-signed` redirects to the same site over https, on a port that lasts for this run. */
export async function registerSelfSignedSite(site: FastifyInstance): Promise<void> {
    const pem = readFileSync(path.join(__dirname, '../selfSigned.pem'));
    const server = createServer({ cert: pem, key: pem }, (request, response) => site.routing(request, response));
    const port = await listenOnLoopback(server, 0, '');
    site.get('/self-signed', (_request, reply) => reply.redirect(`https://localhost:${port}/`));
}
