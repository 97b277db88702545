import { selectPage } from '../../../src/store/pages/pageSelectors';
import { openLoadedTab } from '../../fixtures/browsing';
import { startTestApp, type TestApp } from '../../support/testApp';

const FORM_ORIGIN = 'https://shop.example';
const FORM_URL = `${FORM_ORIGIN}/form`;

describe('a document with typed text behind an error page', () => {
    let app: TestApp;
    let pageId: string;

    beforeEach(async () => {
        app = await startTestApp();
        ({ pageId } = await openLoadedTab(app, FORM_URL));
        app.engine.postScriptMessage(pageId, FORM_ORIGIN, { type: 'fieldEdited' });
        app.engine.emitEvent({ type: 'loadFailed', pageId, url: `${FORM_ORIGIN}/order`, reason: 'offline' });
    });

    it('still counts as edited after Back uncovers it', () => {
        app.engine.finishLoad(pageId, FORM_URL, '', 'restore');

        expect(selectPage(app.getState(), pageId)?.hasEditedFields).toBe(true);
    });

    it('no longer counts as edited after its URL is loaded again', () => {
        app.engine.finishLoad(pageId, FORM_URL);

        expect(selectPage(app.getState(), pageId)?.hasEditedFields).toBe(false);
    });

    it('is uncovered when the user goes to one of its fragments', () => {
        app.engine.finishLoad(pageId, `${FORM_URL}#terms`, '', 'sameDocument', { initiator: 'app' });

        expect(selectPage(app.getState(), pageId)?.failure).toBeNull();
    });

    it('stays covered when its script changes the URL', () => {
        app.engine.finishLoad(pageId, `${FORM_URL}#terms`, '', 'sameDocument', { initiator: 'page' });

        expect(selectPage(app.getState(), pageId)?.failure?.reason).toBe('offline');
    });
});
