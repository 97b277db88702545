import { selectVisibleSaveOffer } from '../../../src/store/logins/loginSelectors';
import { SILENT_SUCCESS_DELAY_MS } from '../../../src/store/logins/submissionAttempts';
import { openLoadedTab } from '../../fixtures/browsing';
import { ADA, createLoginFrame, ORIGIN, SIGN_IN_FORM, startOnLoginPage } from '../../fixtures/logins';
import { waitUntilIdle } from '../../support/testApp';

const SIGN_IN = { username: ADA.username, currentPassword: ADA.password };

async function startWithSubmission() {
    const fixture = await startOnLoginPage();
    await fixture.frame.startSubmission(SIGN_IN);
    return fixture;
}

async function readOffer(app) {
    await waitUntilIdle();
    return selectVisibleSaveOffer(app.getState());
}

afterEach(() => jest.useRealTimers());

describe('a submission', () => {
    it('brings no offer before the site answers', async () => {
        const { app } = await startWithSubmission();

        expect(await readOffer(app)).toBeUndefined();
    });

    it.each([
        [{ initiator: 'user', httpStatus: 200 }, true],
        [{ initiator: 'page', httpStatus: null }, true],
        [{ initiator: 'user', httpStatus: 401 }, false],
        [{ initiator: 'app', httpStatus: 200 }, false],
    ])('that is followed by a page with no form and %j is offered: %s', async (commitFields, isOffered) => {
        const { app, frame } = await startWithSubmission();

        app.engine.finishLoad(frame.pageId, `${ORIGIN}/home`, '', 'newDocument', commitFields);

        expect(Boolean(await frame.showForms({ isNewDocument: true }))).toBe(isOffered);
    });

    it('is not offered on a later page once its form has come back', async () => {
        const { frame } = await startWithSubmission();

        await frame.showForms({ forms: [SIGN_IN_FORM], isNewDocument: true });

        expect(await frame.showForms({ isNewDocument: true })).toBeUndefined();
    });

    it('is offered when its form stays until a slow server answers', async () => {
        const { frame } = await startWithSubmission();

        await frame.showForms({ forms: [SIGN_IN_FORM] });

        expect(await frame.showForms()).toBeDefined();
    });

    it('is offered when the answer arrives after a change of tab', async () => {
        const { app, frame } = await startWithSubmission();

        await openLoadedTab(app, 'https://other.org/');

        expect(await frame.showForms()).toBeDefined();
    });

    it('is offered when its window closes itself', async () => {
        const { app, frame } = await startWithSubmission();

        app.engine.emitEvent({ type: 'windowClosed', pageId: frame.pageId });

        expect(await readOffer(app)).toBeDefined();
    });

    it('is not settled by another frame', async () => {
        const { app, frame } = await startWithSubmission();

        expect(await createLoginFrame(app, frame.pageId, ORIGIN, false).showForms()).toBeUndefined();
    });

    it.each([
        ['loads nothing more', [], true],
        ['shows the form again', [{ forms: [SIGN_IN_FORM], isNewDocument: true }], false],
    ])('from a frame that unloads is offered unless its form returns: %s', async (_case, reports, isOffered) => {
        const { app, frame } = await startOnLoginPage();
        const subframe = createLoginFrame(app, frame.pageId, 'https://other.org', false);
        jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
        await subframe.startSubmission(SIGN_IN);

        await subframe.postSignal('loginDocumentUnloaded');
        await Promise.all(reports.map(subframe.showForms));
        jest.advanceTimersByTime(SILENT_SUCCESS_DELAY_MS);

        expect(Boolean(await readOffer(app))).toBe(isOffered);
    });
});
