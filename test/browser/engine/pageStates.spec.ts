import { expect } from '@playwright/test';
import { test, type EngineDriver } from '../support/engineTest';

const TAB_OPTIONS = { stateId: 'tab' };

/** Opens a page on /article, with /links behind it. */
async function openPageWithHistory(engine: EngineDriver) {
    const page = await engine.openPage('/links', TAB_OPTIONS);
    await page.clickElement('Same tab');
    await page.takeEvent('pageStateChanged', { canGoBack: true, isLoading: false });
    return page;
}

test('Back and Forward work after a restart', async ({ engine }) => {
    await openPageWithHistory(engine);
    await engine.restart();
    const page = await engine.openPage('/article', TAB_OPTIONS);

    engine.commands.goBack(page.id);
    await page.takeEvent('pageStateChanged', { title: 'Links', canGoBack: false, canGoForward: true });
    engine.commands.goForward(page.id);

    await page.takeEvent('navigationCommitted', { url: `${engine.siteUrl}/article`, navigationType: 'newDocument' });
});

test('the scroll position survives a restart', async ({ engine }) => {
    const page = await engine.openPage('/article', TAB_OPTIONS);
    await page.runScript('(onscrollend = () => (document.title = "Scrolled"), scrollTo(0, 200))');
    await page.takeEvent('pageStateChanged', { title: 'Scrolled' });

    await engine.restart();

    const restoredPage = await engine.openPage('/article', TAB_OPTIONS);
    await expect.poll(() => restoredPage.runScript('scrollY')).toBe('200');
});

test('a state that was saved at another URL is not restored', async ({ engine }) => {
    await engine.commands.destroyPage((await openPageWithHistory(engine)).id);

    const page = await engine.openPage('/dialogs', TAB_OPTIONS);

    expect(await page.takeEvent('navigationCommitted')).toMatchObject({
        url: `${engine.siteUrl}/dialogs`,
        navigationType: 'newDocument',
    });
});

test("clearing the history cuts a live page's list and keeps its document", async ({ engine }) => {
    const page = await openPageWithHistory(engine);
    await page.runScript('document.title = "Unchanged"');
    await page.takeEvent('pageStateChanged', { title: 'Unchanged' });

    await engine.commands.clearNavigationHistory(engine.dataStoreId);

    await page.takeEvent('pageStateChanged', { title: 'Unchanged', canGoBack: false });
});
