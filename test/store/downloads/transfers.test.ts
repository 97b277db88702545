import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { discardTab } from '../../../src/store/browsing/tabThunks';
import { selectTransfers, selectVisibleTransfers } from '../../../src/store/downloads/downloadSelectors';
import { cancelTransfer } from '../../../src/store/downloads/transferThunks';
import { addSpace } from '../../fixtures/browsing';
import { acceptDownload, downloadFile, listFileNames, requestDownload } from '../../fixtures/downloads';
import { getVisibleRequestId, openSite, SITE_ORIGIN, type TestSite } from '../../fixtures/prompts';
import { readStoredText, restartTestApp, startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

it('keeps asking after the page redirects to a thank-you page', () => {
    const requestId = requestDownload(app, site.pageId);

    app.engine.finishLoad(site.pageId, `${SITE_ORIGIN}/thanks`);

    expect(getVisibleRequestId(app)).toBe(requestId);
});

it('announces a download that ends after its tab has closed', async () => {
    const transfer = await acceptDownload(app, site.pageId);
    await app.dispatch(discardTab(site.tabId));

    await transfer.completeTransfer();

    expect(app.getState().notice?.message).toBe('Downloaded report.pdf');
});

it('lists a file after a restart', async () => {
    await downloadFile(app, site.pageId);

    const restartedApp = await restartTestApp(app);

    expect(await listFileNames(restartedApp, site.scope)).toEqual(['report.pdf']);
});

it.each([
    ['failed', /^Couldn't download report.pdf. The site didn't send it/],
    ['notRepeatable', /^Couldn't download report.pdf. Atoll has to ask for the file a second time/],
] as const)('explains failureReason=%s', async (failureReason, expectedMessage) => {
    const transfer = await acceptDownload(app, site.pageId);

    await transfer.failTransfer(failureReason);

    expect(app.getState().notice?.message).toMatch(expectedMessage);
});

it('does not announce a download that ends just after it was cancelled', async () => {
    const transfer = await acceptDownload(app, site.pageId);
    await app.dispatch(cancelTransfer(selectTransfers(app.getState())[0]));

    await transfer.completeTransfer();

    expect(app.getState().notice).toBeNull();
});

describe('with another Space on screen', () => {
    it('hides a running download', async () => {
        await acceptDownload(app, site.pageId);
        expect(selectVisibleTransfers(app.getState())).toHaveLength(1);

        await addSpace(app, 'Work');

        expect(selectVisibleTransfers(app.getState())).toEqual([]);
    });

    it('lists the file in the Space of the page that started it', async () => {
        const transfer = await acceptDownload(app, site.pageId);
        const workScope = { spaceId: await addSpace(app, 'Work'), isPrivate: false };

        await transfer.completeTransfer();

        expect(await listFileNames(app, site.scope)).toEqual(['report.pdf']);
        expect(await listFileNames(app, workScope)).toEqual([]);
    });

    it('announces the Space instead of the file name', async () => {
        const transfer = await acceptDownload(app, site.pageId);
        await addSpace(app, 'Work');

        await transfer.completeTransfer();

        expect(app.getState().notice?.message).toBe('Downloaded a file in Personal');
    });

    it('dismisses a notice that names the file', async () => {
        await downloadFile(app, site.pageId);

        await addSpace(app, 'Work');

        expect(app.getState().notice).toBeNull();
    });
});

it("deletes a Space's files with it, and no others", async () => {
    await downloadFile(app, site.pageId, 'personal.pdf');
    const workSpaceId = await addSpace(app, 'Work');
    const workSite = await openSite(app);
    await downloadFile(app, workSite.pageId, 'work.pdf');

    await app.dispatch(deleteSpace(workSpaceId));

    expect(await app.engine.listDownloads(workSite.enginePage.dataStoreId)).toEqual([]);
    expect(await listFileNames(app, site.scope)).toEqual(['personal.pdf']);
});

describe('a private download', () => {
    let privateSite: TestSite;

    beforeEach(async () => {
        privateSite = await openSite(app, { isPrivate: true });
    });

    it('is listed in Private Browsing only', async () => {
        await downloadFile(app, privateSite.pageId);

        expect(await listFileNames(app, privateSite.scope)).toEqual(['report.pdf']);
        expect(await listFileNames(app, site.scope)).toEqual([]);
    });

    it('leaves its name out of the database and the settings', async () => {
        await downloadFile(app, privateSite.pageId, 'diagnosis.pdf');

        expect(readStoredText(app)).not.toContain('diagnosis');
    });

    it('is deleted with the last private tab', async () => {
        await downloadFile(app, privateSite.pageId);

        await app.dispatch(discardTab(privateSite.tabId));
        await waitUntilIdle();

        expect(await app.engine.listDownloads(privateSite.enginePage.dataStoreId)).toEqual([]);
    });

    it('that failed leaves no name in the state after the last private tab', async () => {
        const transfer = await acceptDownload(app, privateSite.pageId, 'diagnosis.pdf');
        await transfer.failTransfer('failed');

        await app.dispatch(discardTab(privateSite.tabId));

        expect(JSON.stringify(app.getState())).not.toContain('diagnosis');
    });
});
