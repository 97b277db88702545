import { selectTransfers } from '../../../src/store/downloads/downloadSelectors';
import { downloadLink, saveShownFile, shareShownFile } from '../../../src/store/downloads/pageFileThunks';
import { addSpace } from '../../fixtures/browsing';
import { getCommandedTransfer, listFileNames } from '../../fixtures/downloads';
import { openSite, type TestSite } from '../../fixtures/prompts';
import { moveToBackground, startTestApp, type TestApp } from '../../support/testApp';

const IMAGE_URL = 'https://images.example/photo.png';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

it('keeps no copy of a shared image', async () => {
    app.dispatch(shareShownFile(site.pageId, IMAGE_URL));

    await getCommandedTransfer(app, site.pageId).completeTransfer('image/png');

    expect(await listFileNames(app, site.scope)).toEqual([]);
});

it('keeps the file when the save sheet is dismissed', async () => {
    jest.spyOn(app.services.files, 'saveFile').mockResolvedValue(false);
    app.dispatch(saveShownFile(site.pageId, IMAGE_URL));

    await getCommandedTransfer(app, site.pageId).completeTransfer('image/png');

    expect(await listFileNames(app, site.scope)).toEqual(['photo.png']);
});

it('discards a web page that the site sent in place of the file', async () => {
    app.dispatch(saveShownFile(site.pageId, IMAGE_URL));

    await getCommandedTransfer(app, site.pageId, 'login.html').completeTransfer('text/html');

    expect(app.services.files.savedFiles.size).toBe(0);
    expect(await listFileNames(app, site.scope)).toEqual([]);
    expect(app.getState().notice?.message).toMatch(/^The site sent a web page/);
});

it.each([
    ['the app is in the background', () => moveToBackground(app)],
    ['another Space is on screen', () => addSpace(app, 'Work')],
])('lists the file and shows no sheet if %s when it arrives', async (_condition, leavePage) => {
    app.dispatch(saveShownFile(site.pageId, IMAGE_URL));
    await leavePage();

    await getCommandedTransfer(app, site.pageId).completeTransfer('image/png');

    expect(app.services.files.savedFiles.size).toBe(0);
    expect(await listFileNames(app, site.scope)).toEqual(['photo.png']);
});

it('refuses a link whose page has closed', async () => {
    await app.dispatch(downloadLink('closed-page', IMAGE_URL));

    expect(selectTransfers(app.getState())).toEqual([]);
    expect(app.getState().notice?.message).toMatch(/its page has closed/);
});
