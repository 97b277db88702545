import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

const SCRIPT_PATH = path.resolve(__dirname, '../../android/app/src/main/assets/downloadChannel.js');

/** The object that Android's engine injects. */
const CHANNEL_SCRIPT = `
    window.messages = [];
    window.atollDownload = { postMessage: body => messages.push(body.split('\\n')) };`;

/** Starts a download as most sites do: from a detached link whose URL is revoked at once. Resolves the URL. */
function downloadBlob(page, content) {
    return page.evaluate(base64 => {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))]));
        link.download = 'report.csv';
        link.click();
        URL.revokeObjectURL(link.href);
        return link.href;
    }, content.toString('base64'));
}

async function requestChunk(page, url, offset) {
    const chunkId = `chunk-${offset}`;
    await page.evaluate(data => window.atollDownload.onmessage({ data }), `${chunkId}\n${url}\n${offset}`);
    const reply = await page.waitForFunction(id => window.messages.find(fields => fields[1] === id), chunkId);
    const [type, , dataUrl] = await reply.jsonValue();
    const [header, base64 = ''] = dataUrl.split(',');
    return { type, header, bytes: Buffer.from(base64, 'base64') };
}

async function readBlob(page, url, offset = 0) {
    const { type, bytes } = await requestChunk(page, url, offset);
    expect(type).toBe('chunk');
    return bytes.length === 0 ? bytes : Buffer.concat([bytes, await readBlob(page, url, offset + bytes.length)]);
}

test.beforeEach(async ({ page }) => {
    await page.addInitScript(`${CHANNEL_SCRIPT}\n${readFileSync(SCRIPT_PATH, 'utf8')}`);
    await page.route('https://site.test/', route =>
        route.fulfill({
            contentType: 'text/html',
            headers: { 'Content-Security-Policy': "connect-src 'none'" },
            body: '<h1>Reports</h1>',
        }),
    );
    await page.goto('https://site.test/');
});

test('reports the download attribute of the link', async ({ page }) => {
    const url = await downloadBlob(page, Buffer.from('a,b'));

    expect(await page.evaluate(() => window.messages)).toContainEqual(['register', url, 'report.csv']);
});

test('supplies every byte of a revoked blob that spans several chunks', async ({ page }) => {
    const content = randomBytes(1_000_000);
    const url = await downloadBlob(page, content);

    const receivedContent = await readBlob(page, url);

    expect(receivedContent.equals(content)).toBe(true);
});

test('reports the MIME type of a blob without its parameters', async ({ page }) => {
    const url = await page.evaluate(() => URL.createObjectURL(new Blob(['a'], { type: 'video/webm;codecs=vp8,opus' })));

    expect((await requestChunk(page, url, 0)).header).toBe('data:video/webm;base64');
});

test('releases a revoked blob that was never downloaded', async ({ page }) => {
    const url = await page.evaluate(() => {
        const blobUrl = URL.createObjectURL(new Blob(['preview']));
        URL.revokeObjectURL(blobUrl);
        return blobUrl;
    });

    expect((await requestChunk(page, url, 0)).type).toBe('error');
});
