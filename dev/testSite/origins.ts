import type { FastifyRequest } from 'fastify';

/** One server answers under two host names, which a browser treats as separate sites. */
export function getOrigins({ socket }: FastifyRequest): { siteOrigin: string; secondOrigin: string } {
    return { siteOrigin: `http://localhost:${socket.localPort}`, secondOrigin: `http://127.0.0.1:${socket.localPort}` };
}
