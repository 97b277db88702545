import { openPeek } from '../../../src/store/browsing/peekThunks';
import { openUrlInNewTab } from '../../../src/store/browsing/tabThunks';
import { selectTransfers } from '../../../src/store/downloads/downloadSelectors';
import { selectCurrentPage, selectPeekPage } from '../../../src/store/pages/pageSelectors';
import { selectCurrentTabId, selectTab } from '../../../src/store/tabs/tabSelectors';
import { acceptDownload, listFileNames, requestDownload } from '../../fixtures/downloads';
import { answerVisiblePrompt, getVisibleRequestId, openSite, type TestSite } from '../../fixtures/prompts';
import { restartTestApp, startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

const FILE_URL = 'https://files.example/report.pdf';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

async function openFileTab(isPrivate = false) {
    await app.dispatch(openUrlInNewTab(FILE_URL, { ...site.scope, isPrivate }));
    await waitUntilIdle();
    return selectCurrentPage(app.getState())!;
}

it.each([true, false])('closes a new tab once its download is answered with isAccepted=%s', async isAccepted => {
    requestDownload(app, (await openFileTab()).id);

    answerVisiblePrompt(app, { isAccepted });
    await waitUntilIdle();

    expect([...app.getState().records.tabs.keys()]).toEqual([site.tabId]);
});

it('returns from a blank pop-up to its opener while the download runs', async () => {
    const popupPageId = app.engine.requestPopup(site.pageId, FILE_URL);
    await waitUntilIdle();

    await acceptDownload(app, popupPageId);

    expect([...app.getState().records.tabs.keys()]).toEqual([site.tabId]);
    expect(selectTransfers(app.getState())).toHaveLength(1);
});

it('closes Peek', async () => {
    app.dispatch(openPeek(FILE_URL, site.scope));
    await waitUntilIdle();

    await acceptDownload(app, selectPeekPage(app.getState())!.id);

    expect(selectPeekPage(app.getState())).toBeUndefined();
});

it('keeps a tab that shows a document', async () => {
    await acceptDownload(app, site.pageId);

    expect(selectCurrentPage(app.getState())).toMatchObject({ id: site.pageId, failure: null });
});

it('keeps a tab until its last download is answered', async () => {
    const page = await openFileTab();
    requestDownload(app, page.id, 'first.pdf');
    const secondRequestId = requestDownload(app, page.id, 'second.pdf');

    answerVisiblePrompt(app, { isAccepted: true });
    await waitUntilIdle();

    expect(getVisibleRequestId(app)).toBe(secondRequestId);
});

it('keeps a restored tab whose address has become a file', async () => {
    app = await restartTestApp(app);

    await acceptDownload(app, selectCurrentPage(app.getState())!.id);

    expect(selectCurrentTabId(app.getState())).toBe(site.tabId);
    expect(selectCurrentPage(app.getState())?.failure?.reason).toBe('download');
});

it('keeps the only private tab, so that its download is not deleted', async () => {
    const page = await openFileTab(true);
    const transfer = await acceptDownload(app, page.id);

    await transfer.completeTransfer();

    expect(await listFileNames(app, page)).toEqual(['report.pdf']);
});

it('closes a private tab that is not the only one', async () => {
    await openSite(app, { isPrivate: true });
    const page = await openFileTab(true);

    await acceptDownload(app, page.id);

    expect(selectTab(app.getState(), page.tabId)).toBeUndefined();
});
