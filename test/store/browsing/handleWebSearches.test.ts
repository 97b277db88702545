import { MAX_URL_LENGTH } from '../../../src/constants/pageLimits';
import { BUILT_IN_SEARCH_ENGINES } from '../../../src/constants/searchEngines';
import { selectCurrentPage } from '../../../src/store/pages/pageSelectors';
import { updateSpace } from '../../../src/store/spaces/spaceThunks';
import { addSpace } from '../../fixtures/browsing';
import { openSite, type TestSite } from '../../fixtures/prompts';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
});

/** Resolves the page on screen afterwards. */
async function requestSearch({ pageId }: TestSite, text: string) {
    app.engine.emitEvent({ type: 'webSearchRequested', pageId, text });
    await waitUntilIdle();
    return selectCurrentPage(app.getState())!;
}

it("uses the page's Space and its engine, although another Space is on screen", async () => {
    const searchEngine = BUILT_IN_SEARCH_ENGINES.at(-1)!;
    const site = await openSite(app);
    await app.dispatch(updateSpace(site.scope.spaceId, { searchEngineId: searchEngine.id }));
    await openSite(app, { spaceId: await addSpace(app, 'Work') });

    const page = await requestSearch(site, ' tide\n tables ');

    expect(page).toMatchObject({ ...site.scope, url: searchEngine.template.replace('%s', 'tide%20tables') });
});

it("keeps a private tab's search private", async () => {
    const page = await requestSearch(await openSite(app, { isPrivate: true }), 'tides');

    expect(page).toMatchObject({ isPrivate: true, url: expect.stringContaining('tides') });
});

it('searches for the start of an overlong selection', async () => {
    const { url } = await requestSearch(await openSite(app), '潮'.repeat(100_000));

    expect(url).toContain(encodeURIComponent('潮'));
    expect(url.length).toBeLessThan(MAX_URL_LENGTH);
});

it('opens no tab for a blank selection', async () => {
    const site = await openSite(app);

    expect((await requestSearch(site, ' \n')).id).toBe(site.pageId);
});
