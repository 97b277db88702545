import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { discardTab } from '../../../src/store/browsing/tabThunks';
import { selectTabPage } from '../../../src/store/pages/pageSelectors';
import { selectScopeChoices } from '../../../src/store/permissions/permissionSelectors';
import { resetAllChoices } from '../../../src/store/permissions/permissionThunks';
import { clearSiteData } from '../../../src/store/permissions/siteSettingsThunks';
import { addSpace } from '../../fixtures/browsing';
import {
    ACCEPTED,
    answerVisiblePermission,
    getVisibleRequestId,
    openSite,
    OTHER_ORIGIN,
    SITE_ORIGIN,
    type TestSite,
} from '../../fixtures/prompts';
import { captureWarnings } from '../../support/expectedWarnings';
import {
    interruptAtEveryStep,
    readStoredText,
    restartTestApp,
    startTestApp,
    waitUntilIdle,
    type TestApp,
} from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

async function openWorkSite() {
    return openSite(app, { spaceId: await addSpace(app, 'Work') });
}

describe('a stored grant', () => {
    beforeEach(() => site.storeChoices({ camera: 'allow' }));

    it('survives a restart', async () => {
        const restartedSite = await openSite(await restartTestApp(app));

        const request = await restartedSite.requestPermission(['camera']);

        expect(request.getAnswers()).toEqual(ACCEPTED);
    });

    it.each([
        { target: 'another Space', openTarget: openWorkSite },
        { target: 'a private tab', openTarget: () => openSite(app, { isPrivate: true }) },
        { target: 'the same host over http', openTarget: () => openSite(app, {}, 'http://meet.example.com') },
    ])('does not apply to $target', async ({ openTarget }) => {
        const targetSite = await openTarget();

        const request = await targetSite.requestPermission(['camera']);

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });

    it('is kept when another Space resets all of its sites', async () => {
        const workSite = await openWorkSite();
        await workSite.storeChoices({ camera: 'allow' });

        await app.dispatch(resetAllChoices(workSite.scope));

        const state = (await restartTestApp(app)).getState();
        expect([site, workSite].map(({ scope }) => selectScopeChoices(state, scope).size)).toEqual([1, 0]);
    });

    it('is erased from disk and memory with its Space', async () => {
        const workSite = await openWorkSite();
        await workSite.storeChoices({ camera: 'allow' }, OTHER_ORIGIN);
        expect(readStoredText(app)).toContain(OTHER_ORIGIN);

        await app.dispatch(deleteSpace(workSite.scope.spaceId));

        expect(readStoredText(app)).not.toContain(OTHER_ORIGIN);
        expect([...app.getState().permissions.keys()]).toEqual([site.enginePage.dataStoreId]);
    });
});

describe('a private choice', () => {
    it('never reaches storage', async () => {
        const privateSite = await openSite(app, { isPrivate: true }, OTHER_ORIGIN);
        await privateSite.requestPermission(['camera']);

        await answerVisiblePermission(app, 'allow', { shouldRemember: true });

        expect(selectScopeChoices(app.getState(), privateSite.scope).has(OTHER_ORIGIN)).toBe(true);
        expect(readStoredText(app)).not.toContain(OTHER_ORIGIN);
    });

    it('is dropped with the last private tab', async () => {
        const privateSite = await openSite(app, { isPrivate: true });
        await privateSite.storeChoices({ camera: 'allow' });

        await app.dispatch(discardTab(privateSite.tabId));

        expect(app.getState().permissions.has(privateSite.enginePage.dataStoreId)).toBe(false);
    });
});

describe('a failed write', () => {
    it('is reported, and the answer still applies to the page', async () => {
        captureWarnings();
        const request = await site.requestPermission(['camera']);
        app.services.faults.failAfterSteps(0);

        await answerVisiblePermission(app, 'allow', { shouldRemember: true });

        expect(app.getState().notice?.message).toMatch(/^Couldn't save/);
        expect(request.getAnswers()).toEqual(ACCEPTED);
    });

    it('leaves the previous choices whole, at whichever step it fails', async () => {
        captureWarnings();
        await interruptAtEveryStep({
            async arrange(freshApp) {
                const freshSite = await openSite(freshApp);
                await freshSite.storeChoices({ camera: 'allow', mic: 'deny' });
                return freshSite;
            },
            act: (_freshApp, freshSite) => freshSite.storeChoices({ camera: 'deny' }),
            verify: (restartedApp, { scope }, isSaved) =>
                expect(selectScopeChoices(restartedApp.getState(), scope).get(SITE_ORIGIN)).toEqual({
                    camera: isSaved ? 'deny' : 'allow',
                    mic: 'deny',
                }),
        });
    });
});

describe("clearing a site's data", () => {
    it('erases that site in that Space only', async () => {
        const workSite = await openWorkSite();
        const personalData = app.engine.getSiteData(site.pageId).set('example.com', 'alice');
        const workData = app.engine.getSiteData(workSite.pageId).set('example.com', 'bob').set('example.org', 'bob');

        await app.dispatch(clearSiteData(workSite.scope, SITE_ORIGIN));

        expect([...workData.keys()]).toEqual(['example.org']);
        expect([...personalData.keys()]).toEqual(['example.com']);
    });

    it("runs while none of the site's pages exists", async () => {
        const otherSite = await openSite(app, {}, OTHER_ORIGIN);
        await openSite(app, {}, 'https://mail.example.com');
        let pageIdsDuringClear: string[] = [];
        jest.spyOn(app.engine, 'clearSiteData').mockImplementation(async () => {
            await waitUntilIdle();
            pageIdsDuringClear = [...app.engine.pages.keys()];
        });

        await app.dispatch(clearSiteData(site.scope, SITE_ORIGIN));

        expect(pageIdsDuringClear).toEqual([otherSite.pageId]);
    });

    it('gives the visible tab a new page even if the engine fails', async () => {
        jest.spyOn(app.engine, 'clearSiteData').mockRejectedValue(new Error('Engine failure'));

        await expect(app.dispatch(clearSiteData(site.scope, SITE_ORIGIN))).rejects.toThrow('Engine failure');

        expect(app.engine.pages.has(selectTabPage(app.getState(), site.tabId)!.id)).toBe(true);
    });
});
