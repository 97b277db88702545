import type { FastifyInstance } from 'fastify';

const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
    <rect width="32" height="32" rx="7" fill="#0b5cad"/>
    <path d="M13 7h6v7l6 11H7l6-11z" fill="#fff"/>
</svg>`;

export function registerFavicon(site: FastifyInstance): void {
    site.get('/favicon.ico', (_request, reply) => reply.type('image/svg+xml').send(ICON));
}
