import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test, type EngineDriver } from '../support/engineTest';

async function startDownload(engine: EngineDriver, linkName: string, dataStoreId = engine.dataStoreId) {
    const page = await engine.openPage('/files', { dataStoreId });
    await page.clickElement(linkName);
    return { page, ...(await page.answerNextRequest({ isAccepted: true })) };
}

test("a download has its store's cookies, and is listed after a restart", async ({ engine }) => {
    await engine.openPage('/popup-sign-in/callback?username=alice');
    const { page, request } = await startDownload(engine, 'Report');
    await page.takeEvent('downloadEnded');

    await engine.restart();

    const [file] = await engine.commands.listDownloads(engine.dataStoreId);
    expect(request).toMatchObject({ fileName: 'report.csv', mimeType: 'text/csv', byteCount: file.byteCount });
    expect(readFileSync(file.filePath, 'utf8')).toBe('account\nalice\n');
});

test('a download reports progress and ends after its page is destroyed', async ({ engine }) => {
    const { page } = await startDownload(engine, 'Slow file', `private-${randomUUID()}`);

    await engine.commands.destroyPage(page.id);

    await page.takeEvent('downloadProgressed', { receivedByteCount: 5_000_000, byteCount: 5_000_000 });
    expect(await page.takeEvent('downloadEnded')).toMatchObject({ failureReason: null });
});

test('a cancelled download leaves no file', async ({ engine }) => {
    const { page, requestId } = await startDownload(engine, 'Slow file');
    await page.takeEvent('downloadProgressed');

    await engine.commands.deleteDownload(engine.dataStoreId, requestId);

    expect(await page.takeEvent('downloadEnded')).toMatchObject({ failureReason: 'cancelled' });
    expect(await engine.commands.listDownloads(engine.dataStoreId)).toEqual([]);
});

test('a link to a new tab can start a download', async ({ engine }) => {
    const { page } = await startDownload(engine, 'Report in a new tab');

    expect(await page.takeEvent('downloadEnded')).toMatchObject({ filePath: expect.stringContaining('report.csv') });
});

for (const [kind, expression, expectedContent] of [
    ['an image', 'document.images[0].src', '<svg'],
    ['a blob', 'noteLink.href', 'A note'],
]) {
    test(`downloadUrl saves ${kind}`, async ({ engine }) => {
        const page = await engine.openPage('/files');

        engine.commands.downloadUrl(page.id, randomUUID(), await page.runScript(expression));

        expect(readFileSync((await page.takeEvent('downloadEnded')).filePath!, 'utf8')).toContain(expectedContent);
    });
}
