import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';
import { getOrigins } from '../origins';

export function registerLinksPage(site: FastifyInstance): void {
    site.get('/links', (request, reply) => {
        const body = `
            <ul>
                <li><a href="/article">Same tab</a></li>
                <li><a href="/article" target="_blank">New tab</a></li>
                <li><a href="${getOrigins(request).secondOrigin}/article">Another site</a></li>
                <li><a href="#fragment">Fragment</a></li>
                <li><a href="/article/es">Spanish article</a></li>
                <li><a href="/article/fr">French article</a></li>
                <li><a href="mailto:alice@example.com">Email</a></li>
                <li><a href="tel:+15555550100">Phone</a></li>
                <li><a href="/links/reset">Dropped connection</a></li>
                <li><a href="/links/pending">Page that never loads</a></li>
            </ul>`;
        return sendPage(reply, { title: 'Links', body });
    });
    site.get('/links/reset', request => {
        request.socket.destroy();
    });
    site.get('/links/pending', (_request, reply) => {
        reply.hijack();
    });
}
