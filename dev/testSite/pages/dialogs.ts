import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';

const BODY = `
    <button onclick="alert('Your draft was saved.'); result.textContent = 'Alert: closed'">Alert</button>
    <button onclick="result.textContent = 'Confirm: ' + confirm('Delete this draft?')">Confirm</button>
    <button onclick="result.textContent = 'Prompt: ' + prompt('Name this draft', 'Untitled')">Prompt</button>
    <button onclick="for (let index = 0; index < 50; index++) alert('Stay here!'); result.textContent = 'Alerts: ended'">
        Alert 50 times
    </button>
    <select aria-label="Format"><option>Letter</option><option>Memo</option><option>Report</option></select>
    <p id="result" role="status"></p>`;

export function registerDialogsPage(site: FastifyInstance): void {
    site.get('/dialogs', (_request, reply) => sendPage(reply, { title: 'Dialogs', body: BODY }));
    site.get('/automatic-popup', (_request, reply) =>
        sendPage(reply, { title: 'Automatic pop-up', body: "<script>window.open('/provider')</script>" }),
    );
}
