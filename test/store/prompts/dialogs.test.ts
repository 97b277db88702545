import { selectVisiblePrompt } from '../../../src/store/prompts/promptSelectors';
import { suppressPrompts } from '../../../src/store/prompts/promptThunks';
import {
    ALERT_REQUEST,
    DENIED,
    DOWNLOAD_REQUEST,
    getVisibleRequestId,
    HTTP_AUTH_REQUEST,
    openSite,
    OTHER_ORIGIN,
    type TestSite,
} from '../../fixtures/prompts';
import { startTestApp, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

function suppressVisiblePrompt() {
    app.dispatch(suppressPrompts(selectVisiblePrompt(app.getState())!));
}

it("answers a hidden page's dialog at once", async () => {
    await openSite(app, {}, OTHER_ORIGIN);

    const request = await site.openRequest(ALERT_REQUEST);

    expect(request.getAnswers()).toEqual(DENIED);
});

it('answers an open dialog when its page becomes hidden', async () => {
    const request = await site.openRequest(ALERT_REQUEST);

    await openSite(app, {}, OTHER_ORIGIN);

    expect(request.getAnswers()).toEqual(DENIED);
});

it.each([HTTP_AUTH_REQUEST, DOWNLOAD_REQUEST])("holds a hidden page's $kind request", async pageRequest => {
    await openSite(app, {}, OTHER_ORIGIN);

    const request = await site.openRequest(pageRequest);

    expect(request.getAnswers()).toEqual([]);
    expect(getVisibleRequestId(app)).toBeUndefined();
});

it('removes a request that the engine cancelled, without answering it', async () => {
    const request = await site.openRequest(HTTP_AUTH_REQUEST);

    request.cancelRequest();

    expect(request.getAnswers()).toEqual([]);
    expect(getVisibleRequestId(app)).toBeUndefined();
});

it.each([ALERT_REQUEST, HTTP_AUTH_REQUEST, DOWNLOAD_REQUEST])(
    'keeps denying a suppressed $kind after the page reloads itself',
    async pageRequest => {
        await site.openRequest(pageRequest);
        suppressVisiblePrompt();
        site.reloadFromScript();

        const request = await site.openRequest(pageRequest);

        expect(request.getAnswers()).toEqual(DENIED);
    },
);

it('shows the dialogs of the next site in a tab that suppressed another', async () => {
    await site.openRequest(ALERT_REQUEST);
    suppressVisiblePrompt();
    app.engine.finishLoad(site.pageId, OTHER_ORIGIN);

    const request = await site.openRequest({ ...ALERT_REQUEST, origin: OTHER_ORIGIN });

    expect(getVisibleRequestId(app)).toBe(request.requestId);
});
