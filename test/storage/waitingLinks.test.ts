import { appendWaitingUrls, eraseWaitingUrl, readWaitingUrls } from '../../src/storage/waitingLinks';
import { readStoredText, startTestApp } from '../support/testApp';

/** Enough text for page splits and overflow pages. */
const URLS = Array.from(
    { length: 40 },
    (_item, index) => `https://a.example/${`link${index}-`.repeat(20 * index + 1)}`,
);

async function startWithWaitingUrls() {
    const app = await startTestApp();
    for (const url of URLS) {
        await appendWaitingUrls(app.database, [url]);
    }
    return app;
}

describe('eraseWaitingUrl', () => {
    it('leaves no text of the URL in the stored files', async () => {
        const app = await startWithWaitingUrls();

        for (const [index, url] of URLS.entries()) {
            expect(readStoredText(app).includes(`link${index}-`)).toBe(true);
            await eraseWaitingUrl(app.database, url);
            expect(readStoredText(app).includes(`link${index}-`)).toBe(false);
        }
    });

    it('keeps the other URLs in order', async () => {
        const { database } = await startWithWaitingUrls();

        await eraseWaitingUrl(database, URLS[0]);

        expect(await readWaitingUrls(database)).toEqual(URLS.slice(1));
    });
});
