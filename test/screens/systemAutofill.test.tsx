import { screen } from '@testing-library/react-native';
import { setSystemAutofill } from '../../src/store/pages/systemAutofill';
import { selectCurrentSpaceId } from '../../src/store/spaces/spaceSelectors';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { chooseFromMenu, PAGE_URL, renderWithPage } from '../support/pageMenu';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { restartTestApp, startTestApp, type TestApp } from '../support/testApp';

const SWITCH_NAME = "Use this device's password manager";

async function openSpaceSettings() {
    await chooseFromMenu('Settings');
    await pressControl('Settings for Personal');
}

async function startWithAutofill() {
    const app = await startTestApp();
    app.dispatch(setSystemAutofill(selectCurrentSpaceId(app.getState()), true));
    return app;
}

async function hasAutofillInNewTab(app: TestApp, isPrivate = false) {
    const { pageId } = await openLoadedTab(app, PAGE_URL, '', { isPrivate });
    return app.engine.getPage(pageId).hasSystemAutofill;
}

describe("the system's password manager", () => {
    it('gets a new view of an open page when Space Settings turns it on', async () => {
        const { app, pageId } = await renderWithPage();
        await openSpaceSettings();

        await pressControl(SWITCH_NAME, 'switch');

        expect(app.engine.getPage(pageId)).toMatchObject({ hasSystemAutofill: true, mountCount: 2 });
    });

    it('does not reload a page with an edited field', async () => {
        const { app, pageId } = await renderWithPage();
        await runAndSettle(() => app.engine.postScriptMessage(pageId, PAGE_URL, { type: 'fieldEdited' }));
        await openSpaceSettings();

        await pressControl(SWITCH_NAME, 'switch');

        expect(app.engine.getPage(pageId).mountCount).toBe(1);
    });

    it('has no switch where the engine cannot toggle it', async () => {
        const app = await startTestApp({
            configureServices({ webEngine }) {
                webEngine.initialize = async () => ({ missingFeatures: [], canToggleSystemAutofill: false });
            },
        });
        await renderApp(app);

        await openSpaceSettings();

        expect(screen.getByText('Kept in this Space')).toBeTruthy();
        expect(screen.queryByText(SWITCH_NAME)).toBeNull();
    });

    it('stays on after a restart', async () => {
        const app = await restartTestApp(await startWithAutofill());

        expect(await hasAutofillInNewTab(app)).toBe(true);
    });

    it('is off in another Space', async () => {
        const app = await startWithAutofill();

        await addSpace(app, 'Work');

        expect(await hasAutofillInNewTab(app)).toBe(false);
    });

    it("is off in that Space's private tabs", async () => {
        const app = await startWithAutofill();

        expect(await hasAutofillInNewTab(app, true)).toBe(false);
    });
});
