import { discardTab } from '../../../src/store/browsing/tabThunks';
import { resetSiteSettings } from '../../../src/store/permissions/siteSettingsThunks';
import { spaceShown } from '../../../src/store/selection/selectionSlice';
import { addSpace } from '../../fixtures/browsing';
import { openSite, SITE_ORIGIN, type TestSite } from '../../fixtures/prompts';
import { startTestApp } from '../../support/testApp';

async function showSiteNotice(isPrivate: boolean) {
    const app = await startTestApp();
    const site = await openSite(app, { isPrivate });
    await app.dispatch(resetSiteSettings(site.scope, SITE_ORIGIN));
    return { app, site };
}

it.each([
    ['a Space is shown', ({ scope }: TestSite) => spaceShown(scope.spaceId)],
    ['the last private tab closes', ({ tabId }: TestSite) => discardTab(tabId)],
])('dismisses a notice that names a private site when %s', async (_title, createAction) => {
    const { app, site } = await showSiteNotice(true);

    await app.dispatch(createAction(site));

    expect(app.getState().notice).toBeNull();
});

it("keeps a Space's notice when another Space is shown", async () => {
    const { app } = await showSiteNotice(false);

    await addSpace(app, 'Work');

    expect(app.getState().notice?.message).toMatch(/was reset$/);
});
