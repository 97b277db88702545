import { Readable } from 'node:stream';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { sendPage } from '../layout';
import { findSessionLogin } from '../session';

const CHUNK_BYTE_COUNT = 100_000;
const CHUNK_COUNT = 50;
const CHUNK_INTERVAL_MS = 100;

const IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="160" height="90">
    <rect width="160" height="90" fill="#0b5cad"/><circle cx="80" cy="45" r="28" fill="#f2d492"/>
</svg>`;

const BODY = `
    <ul>
        <li><a href="/files/report.csv">Report</a></li>
        <li><a href="/files/report.csv" target="_blank">Report in a new tab</a></li>
        <li><a href="/files/slow.zip">Slow file</a></li>
        <li><a href="/files/thanks">Report, then another page</a></li>
        <li><a href="/files/island.svg">Image by itself</a></li>
        <li><a href="/files/missing.pdf">Missing file</a></li>
        <li><a id="noteLink" download="note.txt">Generated note</a></li>
    </ul>
    <img src="/files/island.svg" alt="Island" width="160" height="90">
    <label>Upload <input id="uploadInput" type="file"></label>
    <p id="uploadResult"></p>
    <script>
        noteLink.href = URL.createObjectURL(new Blob(['A note'], { type: 'text/plain' }));
        uploadInput.onchange = async () => {
            const [file] = uploadInput.files;
            uploadResult.textContent = file.name + ': ' + (await file.slice(0, 100).text());
        };
    </script>`;

/** Starts a download and then leaves, as a thank-you page does. */
const THANKS_BODY = `
    <iframe src="/files/report.csv" hidden></iframe>
    <meta http-equiv="refresh" content="1; url=/article">`;

async function* generateChunks(): AsyncGenerator<Buffer> {
    for (let index = 0; index < CHUNK_COUNT; index++) {
        yield await waitForTimeout(CHUNK_INTERVAL_MS, Buffer.alloc(CHUNK_BYTE_COUNT));
    }
}

function markAttachment(reply: FastifyReply, mimeType: string): FastifyReply {
    return reply.type(mimeType).header('Content-Disposition', 'attachment').header('Cache-Control', 'no-store');
}

export function registerFilePages(site: FastifyInstance): void {
    site.get('/files', (_request, reply) => sendPage(reply, { title: 'Files', body: BODY }));
    site.get('/files/thanks', (_request, reply) => sendPage(reply, { title: 'Thank you', body: THANKS_BODY }));
    site.get('/files/island.svg', (_request, reply) => reply.type('image/svg+xml').send(IMAGE));
    site.get('/files/report.csv', (request, reply) =>
        markAttachment(reply, 'text/csv').send(`account\n${findSessionLogin(request)?.username ?? 'nobody'}\n`),
    );
    site.get('/files/slow.zip', (_request, reply) =>
        markAttachment(reply, 'application/zip')
            .header('Content-Length', CHUNK_BYTE_COUNT * CHUNK_COUNT)
            .send(Readable.from(generateChunks())),
    );
}
