import { submitAddressInput } from '../../../src/store/browsing/openAddress';
import { unpinTab } from '../../../src/store/sidebar/savedPageThunks';
import { selectCurrentTab } from '../../../src/store/tabs/tabSelectors';
import { addSpace } from '../../fixtures/browsing';
import { browseInTab, getUrl, startAppWithOutline } from '../../fixtures/sidebar';
import { waitUntilIdle } from '../../support/testApp';

async function openSavedPage() {
    const { app } = await startAppWithOutline({ pinned: ['Mail'] });
    const pageId = await browseInTab(app, 'Mail');
    const interceptLink = async (url: string) => {
        app.engine.emitEvent({ type: 'linkIntercepted', pageId, url });
        await waitUntilIdle();
    };
    return { app, enginePage: app.engine.getPage(pageId), interceptLink };
}

describe("a saved page's tab", () => {
    it('opens a typed address in a Today tab', async () => {
        const { app } = await openSavedPage();

        await app.dispatch(submitAddressInput(getUrl('News'), 'currentTab'));

        expect(selectCurrentTab(app.getState())).toMatchObject({ state: 'today', url: getUrl('News') });
    });

    it.each([
        'https://news.example/',
        'https://social.example/share?url=https%3A%2F%2Fmail.example%2F',
        'https://news.example/authors/how-to-login-safely',
    ])('opens the link %s in a Today tab', async url => {
        const { app, interceptLink } = await openSavedPage();

        await interceptLink(url);

        expect(selectCurrentTab(app.getState())).toMatchObject({ state: 'today', url });
    });

    it.each([
        'https://provider.example/o/v2/start?client_id=1&redirect_uri=https%3A%2F%2Fmail.example%2F',
        'https://provider.example/idp?SAMLRequest=abc',
        'https://provider.example/cas/login?service=https%3A%2F%2Fmail.example%2F',
        'https://accounts.provider.example/',
    ])('loads the sign-in link %s itself', async url => {
        const { enginePage, interceptLink } = await openSavedPage();

        await interceptLink(url);

        expect(enginePage.requestedUrls).toEqual([getUrl('Mail'), url]);
    });

    it('ignores a link while another Space is on screen', async () => {
        const { app, interceptLink } = await openSavedPage();
        const workId = await addSpace(app, 'Work');

        await interceptLink(getUrl('News'));

        expect(app.getState().selection.spaceId).toBe(workId);
    });
});

describe('the link scope', () => {
    it('is the site of savedUrl', async () => {
        const { enginePage } = await openSavedPage();

        expect(enginePage.linkScope).toBe('mail.example');
    });

    it.each([
        ['https://www.inbox.example/', 'inbox.example'],
        ['https://login.provider.example/', 'mail.example'],
    ])('after savedUrl redirects to %s is %s', async (url, expectedSite) => {
        const { app, enginePage } = await openSavedPage();

        app.engine.finishLoad(enginePage.id, url, '', 'newDocument', { requestedUrl: getUrl('Mail') });

        expect(enginePage.linkScope).toBe(expectedSite);
    });

    it('is cleared by Unpin', async () => {
        const { app, enginePage } = await openSavedPage();

        await app.dispatch(unpinTab('Mail'));

        expect(enginePage.linkScope).toBeNull();
    });
});
