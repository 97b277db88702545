import { enterText, pressControl, renderApp, submitAddress } from '../support/renderApp';
import { restartTestApp, startTestApp, type TestApp } from '../support/testApp';

const SITE = 'mail.example';

function getActivePage({ engine }: TestApp) {
    return [...engine.pages.values()].find(page => page.isActive)!;
}

function getSiteData(app: TestApp) {
    return app.engine.getSiteData(getActivePage(app).id);
}

/** Signs in to the site in Personal, then creates Work and opens the same site there. */
async function openSiteInTwoSpaces() {
    const app = await startTestApp();
    await renderApp(app);
    await submitAddress(SITE);
    getSiteData(app).set(SITE, 'session=ada');
    await pressControl('Open sidebar');
    await pressControl('New Space');
    await enterText('Space name', 'Work');
    await pressControl('Save');
    await submitAddress(SITE);
    return app;
}

async function switchToPersonal() {
    await pressControl('Open sidebar');
    await pressControl('Switch to Personal');
    await pressControl('Close sidebar');
}

describe('one site in two Spaces', () => {
    it('is signed out in the second Space', async () => {
        const app = await openSiteInTwoSpaces();

        expect(getSiteData(app).get(SITE)).toBeUndefined();
    });

    it('keeps the first account in the first Space after a sign-in in the second', async () => {
        const app = await openSiteInTwoSpaces();
        getSiteData(app).set(SITE, 'session=bob');

        await switchToPersonal();

        expect(getSiteData(app).get(SITE)).toBe('session=ada');
    });

    it('is not reloaded by switching back', async () => {
        const app = await openSiteInTwoSpaces();

        await switchToPersonal();

        expect(getActivePage(app)).toMatchObject({ mountCount: 1, requestedUrls: [`http://${SITE}/`], commands: [] });
    });

    it('is still signed in to the second account after a restart', async () => {
        const app = await openSiteInTwoSpaces();
        getSiteData(app).set(SITE, 'session=bob');

        expect(getSiteData(await restartTestApp(app)).get(SITE)).toBe('session=bob');
    });
});
