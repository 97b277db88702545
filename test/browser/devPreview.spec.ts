import { once } from 'node:events';
import path from 'node:path';
import { expect } from '@playwright/test';
import { WebSocket } from 'ws';
import { SOCKET_PATH, TOKEN_META_NAME } from '../../dev/protocol';
import { PreviewProcess } from './support/previewProcess';
import { test } from './support/previewTest';

async function fetchToken(previewUrl: string) {
    const html = await (await fetch(previewUrl)).text();
    return html.match(`name="${TOKEN_META_NAME}" content="(.+?)"`)![1];
}

async function openSocket(previewUrl: string, token: string, headers: Record<string, string>) {
    const socket = new WebSocket(`${previewUrl}${SOCKET_PATH}?token=${token}`, { headers });
    await once(socket, 'open');
    socket.close();
}

test("the socket accepts only the preview's own token, Origin and Host", async ({ preview }) => {
    const { previewUrl, testSiteUrl } = preview;
    const token = await fetchToken(previewUrl);
    const reboundHeaders = { Origin: 'http://rebound.test', Host: 'rebound.test' };

    await expect(openSocket(previewUrl, token, { Origin: previewUrl })).resolves.toBeUndefined();
    await expect(openSocket(previewUrl, 'incorrect', { Origin: previewUrl })).rejects.toThrow('403');
    await expect(openSocket(previewUrl, token, { Origin: testSiteUrl })).rejects.toThrow('403');
    await expect(openSocket(previewUrl, token, reboundHeaders)).rejects.toThrow('403');
});

test('a missing Chromium ends the preview with one line', async () => {
    const preview = new PreviewProcess({ ATOLL_CHROMIUM_PATH: path.join(__dirname, 'missing') });

    await expect(preview.start()).rejects.toThrow(/^exitCode=1: Chromium was not found[^\n]*$/);

    await preview.dispose();
});
