import { discardTab, showTab } from '../../../src/store/browsing/tabThunks';
import { reloadPage } from '../../../src/store/pages/pageNavigation';
import { selectScopeChoices } from '../../../src/store/permissions/permissionSelectors';
import {
    ACCEPTED,
    answerVisiblePermission,
    DENIED,
    getVisibleRequestId,
    openSite,
    OTHER_ORIGIN,
    SITE_ORIGIN,
    type TestSite,
} from '../../fixtures/prompts';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

describe('camera and microphone together', () => {
    it.each([
        { camera: 'allow', mic: 'allow', expectedAnswers: ACCEPTED },
        { camera: 'allow', mic: 'ask', expectedAnswers: [] },
        { camera: 'ask', mic: 'allow', expectedAnswers: [] },
        { camera: 'allow', mic: 'deny', expectedAnswers: DENIED },
        { camera: 'deny', mic: 'ask', expectedAnswers: DENIED },
    ] as const)('respects camera=$camera and mic=$mic', async ({ camera, mic, expectedAnswers }) => {
        await site.storeChoices({ camera, mic });

        const request = await site.requestPermission(['camera', 'mic']);

        expect(request.getAnswers()).toEqual(expectedAnswers);
    });

    it('stores the answer only for the kind that was undecided', async () => {
        await site.storeChoices({ mic: 'allow' });
        await site.requestPermission(['camera', 'mic']);

        await answerVisiblePermission(app, 'deny', { shouldRemember: true });

        expect(selectScopeChoices(app.getState(), site.scope).get(SITE_ORIGIN)).toEqual({
            camera: 'deny',
            mic: 'allow',
        });
    });
});

describe('an answer that is not remembered', () => {
    it('grants later requests of the same document', async () => {
        await site.requestPermission(['camera']);
        await answerVisiblePermission(app, 'allow');

        const request = await site.requestPermission(['camera']);

        expect(request.getAnswers()).toEqual(ACCEPTED);
    });

    it('does not grant a request of the next document', async () => {
        await site.requestPermission(['camera']);
        await answerVisiblePermission(app, 'allow');
        site.reloadFromScript();

        const request = await site.requestPermission(['camera']);

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });

    it.each([SITE_ORIGIN, OTHER_ORIGIN])('keeps denying a frame of %s after the page reloads itself', async origin => {
        await site.requestPermission(['location']);
        await answerVisiblePermission(app, 'deny');
        site.reloadFromScript();

        const request = await site.requestPermission(['location'], origin);

        expect(request.getAnswers()).toEqual(DENIED);
    });

    it('lets a denied site ask again after the user reloads', async () => {
        await site.requestPermission(['location']);
        await answerVisiblePermission(app, 'deny');
        app.dispatch(reloadPage(site.pageId));

        const request = await site.requestPermission(['location']);

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });
});

describe('the queue', () => {
    it('shows the next prompt once the first is answered', async () => {
        await site.requestPermission(['camera']);
        const secondRequest = await site.requestPermission(['location']);

        await answerVisiblePermission(app, 'allow');

        expect(getVisibleRequestId(app)).toBe(secondRequest.requestId);
    });

    it.each([
        { value: 'allow', expectedAnswers: ACCEPTED },
        { value: 'deny', expectedAnswers: DENIED },
    ] as const)('applies $value to each identical request once', async ({ value, expectedAnswers }) => {
        const requests = [await site.requestPermission(['mic']), await site.requestPermission(['mic'])];

        await answerVisiblePermission(app, value);

        expect(requests.map(request => request.getAnswers())).toEqual([expectedAnswers, expectedAnswers]);
    });

    it("holds a hidden page's prompt until its tab is shown", async () => {
        await openSite(app, {}, OTHER_ORIGIN);
        const request = await site.requestPermission(['camera']);
        expect(getVisibleRequestId(app)).toBeUndefined();

        app.dispatch(showTab(site.tabId));

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });

    it("holds a hidden page's allowed request until its tab is shown", async () => {
        await site.storeChoices({ camera: 'allow' });
        await openSite(app, {}, OTHER_ORIGIN);
        const request = await site.requestPermission(['camera']);
        expect(request.getAnswers()).toEqual([]);

        app.dispatch(showTab(site.tabId));
        await waitUntilIdle();

        expect(request.getAnswers()).toEqual(ACCEPTED);
    });

    it.each([
        { navigationType: 'newDocument', expectedAnswers: DENIED },
        { navigationType: 'sameDocument', expectedAnswers: [] },
    ] as const)('denies a prompt only if its document ends: $navigationType', async row => {
        const request = await site.requestPermission(['camera']);

        app.engine.finishLoad(site.pageId, `${SITE_ORIGIN}/next`, '', row.navigationType);

        expect(request.getAnswers()).toEqual(row.expectedAnswers);
    });

    it('denies a prompt when its tab closes', async () => {
        const request = await site.requestPermission(['camera']);

        await app.dispatch(discardTab(site.tabId));

        expect(request.getAnswers()).toEqual(DENIED);
    });

    it('stops showing the prompts of a site that keeps withdrawing them', async () => {
        for (let index = 0; index < 3; index++) {
            (await site.requestPermission(['camera'])).cancelRequest();
        }

        const request = await site.requestPermission(['camera']);

        expect(request.getAnswers()).toEqual(DENIED);
    });
});

describe('a cross-origin frame', () => {
    it("does not inherit the top page's stored grant", async () => {
        await site.storeChoices({ camera: 'allow' });

        const request = await site.requestPermission(['camera'], OTHER_ORIGIN);

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });

    it("does not inherit the top page's one-time grant", async () => {
        await site.requestPermission(['camera']);
        await answerVisiblePermission(app, 'allow');

        const request = await site.requestPermission(['camera'], OTHER_ORIGIN);

        expect(getVisibleRequestId(app)).toBe(request.requestId);
    });

    it('is denied when the top page is denied', async () => {
        await site.storeChoices({ camera: 'deny' });
        await site.storeChoices({ camera: 'allow' }, OTHER_ORIGIN);

        const request = await site.requestPermission(['camera'], OTHER_ORIGIN);

        expect(request.getAnswers()).toEqual(DENIED);
    });

    it('stores a remembered answer under its own origin', async () => {
        await site.requestPermission(['camera'], OTHER_ORIGIN);

        await answerVisiblePermission(app, 'allow', { shouldRemember: true });

        expect([...selectScopeChoices(app.getState(), site.scope).keys()]).toEqual([OTHER_ORIGIN]);
    });

    it('is denied when its origin is opaque', async () => {
        await site.storeChoices({ camera: 'allow' });

        const request = await site.requestPermission(['camera'], 'null');

        expect(request.getAnswers()).toEqual(DENIED);
    });
});
