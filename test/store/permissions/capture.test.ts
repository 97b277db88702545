import { selectPage } from '../../../src/store/pages/pageSelectors';
import {
    changeSiteSetting,
    resetAllSiteSettings,
    resetSiteSettings,
} from '../../../src/store/permissions/siteSettingsThunks';
import { selectOneTimeAnswers } from '../../../src/store/prompts/oneTimeAnswerSelectors';
import { stopCapture } from '../../../src/store/prompts/revokePermissions';
import { addSpace } from '../../fixtures/browsing';
import {
    ACCEPTED,
    answerVisiblePermission,
    getVisibleRequestId,
    openSite,
    OTHER_ORIGIN,
    SITE_ORIGIN,
    startCapture,
    type TestSite,
} from '../../fixtures/prompts';
import { startTestApp, type TestApp } from '../../support/testApp';

const RUNNING = { captureKinds: ['camera'], viewGeneration: 0 };
const RESTARTED = { captureKinds: [], viewGeneration: 1 };

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

function getPage({ pageId }: TestSite) {
    return selectPage(app.getState(), pageId);
}

describe.each([true, false])('a capture allowed with shouldRemember=%s', shouldRemember => {
    beforeEach(() => startCapture(app, site, ['camera'], { shouldRemember }));

    it.each([
        { change: 'Reset', createThunk: () => resetSiteSettings(site.scope, SITE_ORIGIN) },
        { change: 'Reset All', createThunk: () => resetAllSiteSettings(site.scope) },
        { change: 'Ask', createThunk: () => changeSiteSetting(site.scope, SITE_ORIGIN, 'camera', 'ask') },
    ])('ends after $change', async ({ createThunk }) => {
        await app.dispatch(createThunk());

        expect(getPage(site)).toMatchObject(RESTARTED);
    });

    it.each([
        { change: 'Allow', createThunk: () => changeSiteSetting(site.scope, SITE_ORIGIN, 'camera', 'allow') },
        {
            change: 'Ask for location',
            createThunk: () => changeSiteSetting(site.scope, SITE_ORIGIN, 'location', 'ask'),
        },
        { change: "another site's Reset", createThunk: () => resetSiteSettings(site.scope, OTHER_ORIGIN) },
    ])('continues after $change', async ({ createThunk }) => {
        await app.dispatch(createThunk());

        expect(getPage(site)).toMatchObject(RUNNING);
    });

    it('continues after Reset All in another Space', async () => {
        await addSpace(app, 'Work');
        const workSite = await openSite(app);
        await startCapture(app, workSite, ['camera'], { shouldRemember });

        await app.dispatch(resetAllSiteSettings(workSite.scope));

        expect([site, workSite].map(getPage)).toMatchObject([RUNNING, RESTARTED]);
    });

    it('needs a new answer to resume after stopCapture', async () => {
        await app.dispatch(stopCapture(site.pageId));

        const request = await site.requestPermission(['camera']);

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });

    it('resumes after stopCapture once it is allowed again', async () => {
        await app.dispatch(stopCapture(site.pageId));
        const request = await site.requestPermission(['camera']);

        await answerVisiblePermission(app, 'allow', { shouldRemember });

        expect(request.getAnswers()).toEqual(ACCEPTED);
    });
});

describe('stopCapture', () => {
    beforeEach(() => startCapture(app, site, ['camera']));

    it('keeps the view if the engine ends the tracks', async () => {
        await app.dispatch(stopCapture(site.pageId));

        expect(site.enginePage.commands).toContainEqual(['stopCapture']);
        expect(getPage(site)?.viewGeneration).toBe(0);
    });

    it('replaces the view if the engine cannot end the tracks', async () => {
        jest.spyOn(app.engine, 'stopCapture').mockResolvedValue(false);

        await app.dispatch(stopCapture(site.pageId));

        expect(getPage(site)).toMatchObject(RESTARTED);
    });
});

it('reports a one-time Deny of an allowed site after stopCapture', async () => {
    await startCapture(app, site, ['camera'], { shouldRemember: true });
    await app.dispatch(stopCapture(site.pageId));
    await site.requestPermission(['camera']);

    await answerVisiblePermission(app, 'deny');

    expect(selectOneTimeAnswers(app.getState(), site.scope, SITE_ORIGIN)).toEqual({ camera: 'deny' });
});
