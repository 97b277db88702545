import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';

const BODY = `
    <button onclick="alert('Your draft was saved.'); result.textContent = 'Alert: closed'">Alert</button>
    <button onclick="result.textContent = 'Confirm: ' + confirm('Delete this draft?')">Confirm</button>
    <button onclick="result.textContent = 'Prompt: ' + prompt('Name this draft', 'Untitled')">Prompt</button>
    <select aria-label="Format"><option>Letter</option><option>Memo</option><option>Report</option></select>
    <p id="result" role="status"></p>`;

export function registerDialogsPage(site: FastifyInstance): void {
    site.get('/dialogs', (_request, reply) => sendPage(reply, { title: 'Dialogs', body: BODY }));
}
