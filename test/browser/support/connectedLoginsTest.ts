import { expect } from '@playwright/test';
import { fillGeneratedPassword, fillLogin, listOfferedLogins } from '../../../src/store/logins/fillThunks';
import { selectVisibleFillRequest, selectVisibleSaveOffer } from '../../../src/store/logins/loginSelectors';
import { addLogin } from '../../../src/store/logins/manageThunks';
import { acceptSaveOffer } from '../../../src/store/logins/saveThunks';
import { readCredentials, startOnLoginPage } from '../../fixtures/logins';
import { waitUntilIdle } from '../../support/testApp';
import { runTestCleanups } from '../../support/testCleanups';
import { test as base } from './connectedAppTest';
import { createLoginScriptPage, SITE_ORIGIN } from './loginScriptPage';

const POLL_OPTIONS = { intervals: [50], timeout: 10_000 };

/** Passes the page's messages and commits to the fake engine, and its replies to the frame that asked. */
function connectEngine(page, loginScript, engine, pageId) {
    let httpStatus = null;
    let requestOrigin = '';
    loginScript.onMessage(({ message, origin, isMainFrame, awaitsReply }) => {
        requestOrigin = awaitsReply ? origin : requestOrigin;
        engine.postScriptMessage(pageId, origin, message, { isMainFrame, awaitsReply });
    });
    engine.replyToMessage = async (_pageId, _messageId, body) => {
        await loginScript.sendReply(JSON.parse(body), requestOrigin);
        return true;
    };
    engine.runContentScript = (_pageId, source) => page.evaluate(source);
    page.on('response', response => (httpStatus = response.status()));
    page.on('framenavigated', frame => {
        if (frame === page.mainFrame()) {
            engine.finishLoad(pageId, frame.url(), '', 'newDocument', { initiator: 'user', httpStatus });
        }
    });
}

async function startConnectedLogins(page) {
    const { app, spaceId, frame } = await startOnLoginPage([], SITE_ORIGIN);
    const loginScript = await createLoginScriptPage(page);
    connectEngine(page, loginScript, app.engine, frame.pageId);

    async function waitForState(selectValue) {
        await expect.poll(() => selectValue(app.getState()), POLL_OPTIONS).toBeTruthy();
        return selectValue(app.getState());
    }
    async function readState(selectValue) {
        await loginScript.listMessages('');
        await waitUntilIdle();
        return selectValue(app.getState());
    }
    async function focusField(field) {
        const previousRequest = await readState(selectVisibleFillRequest);
        await field.focus();
        return waitForState(
            state => selectVisibleFillRequest(state) !== previousRequest && selectVisibleFillRequest(state),
        );
    }

    return {
        dispatch: app.dispatch,
        loadHtml: loginScript.loadHtml,
        serveHtml: loginScript.serveHtml,
        focusField,
        addLogin: credentials => app.dispatch(addLogin(spaceId, { origin: SITE_ORIGIN, ...credentials })),
        readCredentials: () => readCredentials(app, spaceId),
        readFillRequest: () => readState(selectVisibleFillRequest),
        waitForOffer: () => waitForState(selectVisibleSaveOffer),
        acceptOffer: async () => app.dispatch(acceptSaveOffer(await waitForState(selectVisibleSaveOffer))),
        /** Runs the content script's timers to their end, and returns every offer that is left. */
        async listFinalOffers() {
            await page.waitForLoadState();
            await page.clock.runFor(60_000);
            return readState(state => state.logins.saveOffers);
        },
        async fillFirstLogin(field) {
            const request = await focusField(field);
            const [login] = await app.dispatch(listOfferedLogins(request));
            await app.dispatch(fillLogin(request, login.id));
        },
        fillGeneratedPassword: async field => app.dispatch(fillGeneratedPassword(await focusField(field))),
    };
}

/** Types `values` into the visible inputs of a page or frame in order, and clicks its first visible button. */
export async function submitValues(scope, ...values) {
    for (const [index, value] of values.entries()) {
        await scope.locator('input:visible').nth(index).fill(value);
    }
    await scope.locator('button:visible').first().click();
}

/** Provides `logins`: the real store, connected to the real content script in Playwright's page. */
export const test = base.extend({
    logins: async ({ page }, provideFixture) => {
        await page.clock.install();
        await provideFixture(await startConnectedLogins(page));
        await page.close();
        await runTestCleanups();
    },
});
