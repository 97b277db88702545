import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';
import { TEST_UNSAFE_HOST } from '../listedHosts';
import { getOrigins } from '../origins';

export function registerLinksPage(site: FastifyInstance): void {
    const failedFormIds = new Set<string>();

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
                <li><a href="/links/reset" target="_blank">New tab that fails</a></li>
                <li><a href="/links/redirect">Redirect</a></li>
                <li><a href="/links/loop">Redirect loop</a></li>
                <li><a href="/links/error">Server error</a></li>
                <li><a href="/self-signed">Self-signed certificate</a></li>
                <li><a href="http://${TEST_UNSAFE_HOST}:${request.socket.localPort}/">Unsafe site</a></li>
            </ul>
            <form method="post" action="/links/form">
                <input type="hidden" name="formId" value="${randomUUID()}">
                <button>Form that fails once</button>
            </form>`;
        return sendPage(reply, { title: 'Links', body });
    });
    site.get('/links/reset', request => {
        request.socket.destroy();
    });
    site.get('/links/pending', (_request, reply) => {
        reply.hijack();
    });
    site.get('/links/redirect', (_request, reply) => reply.redirect('/article'));
    site.get('/links/loop', (_request, reply) => reply.redirect('/links/loop'));
    site.get('/links/error', (_request, reply) => reply.code(500).send());
    site.post<{ Body: { formId: string } }>('/links/form', ({ body: { formId }, socket }, reply) => {
        if (failedFormIds.has(formId)) {
            sendPage(reply, { title: 'Form received', body: '' });
        } else {
            failedFormIds.add(formId);
            // An invalid response, because Chromium repeats a request itself when a reused connection just closes.
            socket.end('invalid response');
        }
    });
}
