import { fillHttpAuth, listHttpAuthLogins, submitHttpAuth } from '../../../src/store/logins/httpAuthLogins';
import { SILENT_SUCCESS_DELAY_MS } from '../../../src/store/logins/submissionAttempts';
import { selectVisiblePrompt } from '../../../src/store/prompts/promptSelectors';
import { addSpace } from '../../fixtures/browsing';
import { startAppWithLogins } from '../../fixtures/logins';
import { HTTP_AUTH_REQUEST, openSite, OTHER_ORIGIN, SITE_ORIGIN } from '../../fixtures/prompts';
import { waitUntilIdle } from '../../support/testApp';

const LOGIN = { origin: SITE_ORIGIN, username: 'ada', password: 'pw-1' };

async function openPrompt(app, scopeFields = {}, origin = SITE_ORIGIN) {
    const site = await openSite(app, scopeFields);
    const { getAnswers } = await site.openRequest({ ...HTTP_AUTH_REQUEST, origin });
    return { ...site, getAnswers, prompt: selectVisiblePrompt(app.getState()) };
}

async function startWithAnswer(scopeFields = {}) {
    const { app } = await startAppWithLogins();
    const site = await openPrompt(app, scopeFields);
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    app.dispatch(submitHttpAuth(site.prompt, LOGIN.username, LOGIN.password));
    return { app, ...site };
}

async function listOffersAfter(app, delayMs) {
    jest.advanceTimersByTime(delayMs);
    await waitUntilIdle();
    return app.getState().logins.saveOffers;
}

afterEach(() => jest.useRealTimers());

describe('typed HTTP credentials', () => {
    it('are offered for saving once the page loads', async () => {
        const { app, pageId } = await startWithAnswer();

        app.engine.finishLoad(pageId, `${SITE_ORIGIN}/staging`);

        expect(await listOffersAfter(app, 0)).toMatchObject([{ origin: SITE_ORIGIN, username: 'ada' }]);
    });

    it('are offered after a delay when a subresource asked for them', async () => {
        const { app } = await startWithAnswer();

        expect(await listOffersAfter(app, SILENT_SUCCESS_DELAY_MS)).toHaveLength(1);
    });

    it('are not offered when the server asks again', async () => {
        const { app, openRequest } = await startWithAnswer();

        await openRequest({ ...HTTP_AUTH_REQUEST, isRetry: true });

        expect(await listOffersAfter(app, SILENT_SUCCESS_DELAY_MS)).toEqual([]);
    });

    it('are not offered in a private tab', async () => {
        const { app } = await startWithAnswer({ isPrivate: true });

        expect(await listOffersAfter(app, SILENT_SUCCESS_DELAY_MS)).toEqual([]);
    });
});

describe('a saved login', () => {
    it('answers an HTTP authentication prompt', async () => {
        const { app, loginIds } = await startAppWithLogins([LOGIN]);
        const { prompt, getAnswers } = await openPrompt(app);

        await app.dispatch(fillHttpAuth(prompt, loginIds[0]));

        expect(getAnswers()).toEqual([{ isAccepted: true, username: 'ada', password: 'pw-1' }]);
    });

    it.each([
        ['its own server', app => openPrompt(app), 1],
        ['another server inside its page', app => openPrompt(app, {}, OTHER_ORIGIN), 0],
        ['a private tab', app => openPrompt(app, { isPrivate: true }), 0],
        ['another Space', app => addSpace(app, 'Work').then(() => openPrompt(app)), 0],
    ])('is listed only for its own server and Space: %s', async (_case, openCasePrompt, loginCount) => {
        const { app } = await startAppWithLogins([LOGIN]);

        const { prompt } = await openCasePrompt(app);

        expect(await app.dispatch(listHttpAuthLogins(prompt))).toHaveLength(loginCount);
    });
});
