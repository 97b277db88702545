import { selectPage } from '../../../src/store/pages/pageSelectors';
import { addSpace } from '../../fixtures/browsing';
import { answerVisiblePermission, DENIED, openSite, OTHER_ORIGIN, type TestSite } from '../../fixtures/prompts';
import { captureWarnings } from '../../support/expectedWarnings';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

function spyOnSystemRequests() {
    return jest.spyOn(app.services.systemPermissions, 'requestPermission');
}

function getViewGeneration({ pageId }: TestSite) {
    return selectPage(app.getState(), pageId)?.viewGeneration;
}

describe("the system's permission", () => {
    it.each([
        { value: 'allow', expectedCalls: [['camera'], ['mic']] },
        { value: 'deny', expectedCalls: [] },
    ] as const)('is requested only after allow: $value', async ({ value, expectedCalls }) => {
        const requestPermission = spyOnSystemRequests();
        await site.requestPermission(['camera', 'mic']);

        await answerVisiblePermission(app, value);

        expect(requestPermission.mock.calls).toEqual(expectedCalls);
    });

    it('denies the request if the system refuses one of its kinds', async () => {
        spyOnSystemRequests().mockImplementation(async kind => kind === 'camera');
        const request = await site.requestPermission(['camera', 'mic']);

        await answerVisiblePermission(app, 'allow');

        expect(request.getAnswers()).toEqual(DENIED);
        expect(app.getState().notice?.message).toBe("Your device doesn't let Atoll use your microphone.");
    });

    it('denies the request if the system call rejects', async () => {
        captureWarnings();
        spyOnSystemRequests().mockRejectedValue(new Error('No activity'));
        const request = await site.requestPermission(['camera']);

        await answerVisiblePermission(app, 'allow');

        expect(request.getAnswers()).toEqual(DENIED);
    });

    it('grants nothing if the page navigates during the system prompt', async () => {
        spyOnSystemRequests().mockImplementation(async () => {
            app.engine.finishLoad(site.pageId, OTHER_ORIGIN);
            return true;
        });
        const request = await site.requestPermission(['camera']);

        await answerVisiblePermission(app, 'allow');

        expect(request.getAnswers()).toEqual(DENIED);
    });
});

describe('changing allow to deny', () => {
    it.each(['camera', 'mic', 'location'] as const)('replaces the web view of a page that uses %s', async kind => {
        await site.storeChoices({ [kind]: 'allow' });
        await site.requestPermission([kind]);

        await site.storeChoices({ [kind]: 'deny' });

        expect(getViewGeneration(site)).toBe(1);
    });

    it("ends a frame's capture in a hidden tab of another site", async () => {
        await site.storeChoices({ camera: 'allow' }, OTHER_ORIGIN);
        await site.requestPermission(['camera'], OTHER_ORIGIN);
        const frameSite = await openSite(app, {}, OTHER_ORIGIN);

        await frameSite.storeChoices({ camera: 'deny' });

        expect([site, frameSite].map(getViewGeneration)).toEqual([1, 0]);
    });

    it('leaves the same capture running in another Space', async () => {
        await site.requestPermission(['camera']);
        await answerVisiblePermission(app, 'allow');
        await addSpace(app, 'Work');
        const workSite = await openSite(app);
        await workSite.requestPermission(['camera']);
        await answerVisiblePermission(app, 'allow');

        await workSite.storeChoices({ camera: 'deny' });
        await waitUntilIdle();

        expect([site, workSite].map(getViewGeneration)).toEqual([0, 1]);
    });
});
