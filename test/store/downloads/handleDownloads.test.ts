import { discardTab } from '../../../src/store/browsing/tabThunks';
import { selectVisibleDownloads } from '../../../src/store/downloads/downloadSelectors';
import { addSpace } from '../../fixtures/browsing';
import { answerVisiblePrompt, DOWNLOAD_REQUEST, openSite, type TestSite } from '../../fixtures/prompts';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

/** Accepts a download, and returns a function that ends its transfer. */
async function startDownload({ pageId, openRequest }: TestSite, fileName = 'report.pdf') {
    const { requestId } = await openRequest({ ...DOWNLOAD_REQUEST, fileName });
    answerVisiblePrompt(app, { isAccepted: true });
    return async ({ hasFailed = false } = {}) => {
        const filePath = hasFailed ? null : await app.services.files.writeTemporaryFile(fileName, fileName);
        app.engine.emitEvent({ type: 'downloadEnded', pageId, requestId, filePath });
        await waitUntilIdle();
    };
}

function listSavedFiles() {
    return [...app.services.files.savedFiles.values()];
}

it('ends in the save sheet even after its tab has closed', async () => {
    const endDownload = await startDownload(site);
    await app.dispatch(discardTab(site.tabId));

    await endDownload();

    expect(listSavedFiles()).toEqual(['report.pdf']);
});

it.each([
    { outcome: 'succeeds', saveFile: async () => true, expectedMessage: /^Saved report.pdf/ },
    { outcome: 'is cancelled', saveFile: async () => false, expectedMessage: /^Didn't save report.pdf/ },
    { outcome: 'fails', saveFile: () => Promise.reject(new Error('ENOSPC')), expectedMessage: /^Couldn't save report/ },
])('deletes the temporary file when saving $outcome', async ({ saveFile, expectedMessage }) => {
    jest.spyOn(app.services.files, 'saveFile').mockImplementation(saveFile);
    const endDownload = await startDownload(site);

    await endDownload();

    expect(app.services.files.temporaryFiles.size).toBe(0);
    expect(app.getState().notice?.message).toMatch(expectedMessage);
});

it('reports a failed transfer', async () => {
    const endDownload = await startDownload(site);

    await endDownload({ hasFailed: true });

    expect(app.getState().notice?.message).toBe("Couldn't download report.pdf");
    expect(selectVisibleDownloads(app.getState())).toEqual([]);
});

it('holds complete downloads until the app is in the foreground', async () => {
    const endFirstDownload = await startDownload(site, 'first.pdf');
    const endSecondDownload = await startDownload(site, 'second.pdf');
    app.services.appLifecycle.changeState('background');
    await endFirstDownload();
    await endSecondDownload();
    expect(listSavedFiles()).toEqual([]);

    app.services.appLifecycle.changeState('active');
    await waitUntilIdle();

    expect(listSavedFiles()).toEqual(['first.pdf', 'second.pdf']);
});

it('shows a running download in its own Space only', async () => {
    await startDownload(site);
    expect(selectVisibleDownloads(app.getState())).toHaveLength(1);

    await addSpace(app, 'Work');

    expect(selectVisibleDownloads(app.getState())).toEqual([]);
});

it('discards a private download that ends after the last private tab has closed', async () => {
    const privateSite = await openSite(app, { isPrivate: true });
    const endDownload = await startDownload(privateSite);
    await app.dispatch(discardTab(privateSite.tabId));

    await endDownload();

    expect(listSavedFiles()).toEqual([]);
    expect(app.services.files.temporaryFiles.size).toBe(0);
});

describe('when the last private tab closes during a download in a Space', () => {
    let partialFilePath: string;
    let endDownload: () => Promise<void>;

    beforeEach(async () => {
        endDownload = await startDownload(site);
        partialFilePath = await app.services.files.writeTemporaryFile('partial', '');
        const privateSite = await openSite(app, { isPrivate: true });
        await app.dispatch(discardTab(privateSite.tabId));
        await waitUntilIdle();
    });

    it('keeps the temporary files while the download runs', () => {
        expect(app.services.files.temporaryFiles.has(partialFilePath)).toBe(true);
    });

    it('deletes the temporary files once the download is saved', async () => {
        await endDownload();

        expect(listSavedFiles()).toEqual(['report.pdf']);
        expect(app.services.files.temporaryFiles.size).toBe(0);
    });
});
