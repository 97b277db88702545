import { changeSiteSetting } from '../../../src/store/permissions/siteSettingsThunks';
import { updateSpace } from '../../../src/store/spaces/spaceThunks';
import { addSpace } from '../../fixtures/browsing';
import { openSite, SITE_ORIGIN, type TestSite } from '../../fixtures/prompts';
import { startTestApp, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

it.each(['off', 'strict'] as const)('sends the level %s to the pages of that Space only', async blockingLevel => {
    const workSite = await openSite(app, { spaceId: await addSpace(app, 'Work') });

    await app.dispatch(updateSpace(site.scope.spaceId, { blockingLevel }));

    expect(site.enginePage.blockingPolicy?.level).toBe(blockingLevel);
    expect(workSite.enginePage.blockingPolicy?.level).toBe('standard');
});

it("gives a private tab the level of the Space that it was opened from, without that Space's site levels", async () => {
    await app.dispatch(updateSpace(site.scope.spaceId, { blockingLevel: 'strict' }));
    await site.storeChoices({ blocking: 'allow' });

    const privateSite = await openSite(app, { isPrivate: true });
    await addSpace(app, 'Work');

    expect(privateSite.enginePage.blockingPolicy).toEqual({ level: 'strict', siteLevels: [] });
});

it("reloads the visible page when its site's blocking changes", async () => {
    await app.dispatch(changeSiteSetting(site.scope, SITE_ORIGIN, 'blocking', 'allow'));

    expect(site.enginePage.commands).toContainEqual(['reloadPage']);
});

it('does not reload a page with edited fields', async () => {
    app.engine.postScriptMessage(site.pageId, SITE_ORIGIN, { type: 'fieldEdited' });

    await app.dispatch(changeSiteSetting(site.scope, SITE_ORIGIN, 'blocking', 'allow'));

    expect(site.enginePage.commands).not.toContainEqual(['reloadPage']);
});
