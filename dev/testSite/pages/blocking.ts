import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';
import { TEST_AD_HOST, TEST_TRACKER_HOST } from '../listedHosts';

function renderScriptStatus(label: string, origin: string): string {
    return `
        <p>${label}: <span>loading</span></p>
        <script
            src="${origin}/blocking/script.js"
            onload="this.previousElementSibling.lastChild.textContent = 'loaded'"
            onerror="this.previousElementSibling.lastChild.textContent = 'blocked'"></script>`;
}

export function registerBlockingPages(site: FastifyInstance): void {
    site.get('/blocking', ({ socket: { localPort } }, reply) => {
        const body =
            renderScriptStatus('Ad', `http://${TEST_AD_HOST}:${localPort}`) +
            renderScriptStatus('Tracker', `http://${TEST_TRACKER_HOST}:${localPort}`);
        return sendPage(reply, { title: 'Blocking', body });
    });
    site.get('/blocking/script.js', (_request, reply) =>
        reply.type('text/javascript').header('Cache-Control', 'no-store').send(''),
    );
}
