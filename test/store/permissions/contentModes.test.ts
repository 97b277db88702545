import { discardTab } from '../../../src/store/browsing/tabThunks';
import { selectContentMode, toggleContentMode } from '../../../src/store/permissions/contentModes';
import { selectSiteEntries } from '../../../src/store/permissions/permissionSelectors';
import { addSpace } from '../../fixtures/browsing';
import { openSite, SITE_ORIGIN, type TestSite } from '../../fixtures/prompts';
import { readStoredText, restartTestApp, startTestApp, type TestApp } from '../../support/testApp';

const MOBILE_ORIGIN = 'https://m.example.com';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

it('sends the mode of the whole site to the pages of its own Space only', async () => {
    const workSite = await openSite(app, { spaceId: await addSpace(app, 'Work') });

    await app.dispatch(toggleContentMode(site.scope, SITE_ORIGIN));

    expect(site.enginePage.contentModes).toEqual({ defaultMode: 'mobile', modeBySite: { 'example.com': 'desktop' } });
    expect(workSite.enginePage.contentModes).toEqual({ defaultMode: 'mobile', modeBySite: {} });
});

it('keeps the mode through a restart', async () => {
    await app.dispatch(toggleContentMode(site.scope, SITE_ORIGIN));

    const restartedApp = await restartTestApp(app);

    expect(selectContentMode(restartedApp.getState(), site.scope, SITE_ORIGIN)).toBe('desktop');
});

it('removes the choice when another host of the site switches back', async () => {
    await app.dispatch(toggleContentMode(site.scope, MOBILE_ORIGIN));

    await app.dispatch(toggleContentMode(site.scope, SITE_ORIGIN));

    expect(selectSiteEntries((await restartTestApp(app)).getState(), site.scope.spaceId)).toEqual([]);
});

it('reloads the visible page', async () => {
    await app.dispatch(toggleContentMode(site.scope, SITE_ORIGIN));

    expect(site.enginePage.commands).toEqual([['reloadPage']]);
});

it('requests the URL that had redirected to the mobile host', async () => {
    const requestedUrl = `${SITE_ORIGIN}/news`;
    app.engine.emitEvent({
        type: 'navigationCommitted',
        pageId: site.pageId,
        url: `${MOBILE_ORIGIN}/news`,
        requestedUrl,
    });

    await app.dispatch(toggleContentMode(site.scope, MOBILE_ORIGIN));

    expect(site.enginePage.requestedUrls.at(-1)).toBe(requestedUrl);
});

it('does not reload a page with edited fields', async () => {
    app.engine.postScriptMessage(site.pageId, SITE_ORIGIN, { type: 'fieldEdited' });

    await app.dispatch(toggleContentMode(site.scope, SITE_ORIGIN));

    expect(site.enginePage.commands).toEqual([]);
});

describe('in a private tab', () => {
    const PRIVATE_ORIGIN = 'https://clinic.example';
    let privateSite: TestSite;

    beforeEach(async () => {
        privateSite = await openSite(app, { isPrivate: true }, PRIVATE_ORIGIN);
        await app.dispatch(toggleContentMode(privateSite.scope, PRIVATE_ORIGIN));
    });

    it('applies the mode without storing it', () => {
        expect(privateSite.enginePage.contentModes?.modeBySite).toEqual({ 'clinic.example': 'desktop' });
        expect(readStoredText(app)).not.toContain('clinic.example');
    });

    it('forgets the mode with the last private tab', async () => {
        await app.dispatch(discardTab(privateSite.tabId));

        const nextSite = await openSite(app, { isPrivate: true }, PRIVATE_ORIGIN);

        expect(nextSite.enginePage.contentModes?.modeBySite).toEqual({});
    });
});
