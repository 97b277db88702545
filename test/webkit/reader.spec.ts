import { expect } from '@playwright/test';
import { closeReader, detectArticle, openReader } from '../../src/store/pageTools/readerThunks';
import { getPalette } from '../../src/theme/palette';
import { ARTICLE_TITLE, createArticleHtml } from '../fixtures/articleHtml';
import { test } from './support/webkitTest';

const PALETTE = getPalette(false, '#2F6FDE');
const STRICT_POLICY = "default-src 'none'; require-trusted-types-for 'script'; trusted-types 'none'";

function readDisplayState(view) {
    return view.runPageScript(`({
        readerTitle: document.querySelector('atoll-reader')?.shadowRoot.querySelector('h1').innerText ?? null,
        isNavigationVisible: document.querySelector('nav').checkVisibility(),
    })`);
}

test('detects an article', async ({ tab }) => {
    await tab.loadHtml(createArticleHtml());

    expect(await tab.app.dispatch(detectArticle(tab.pageId))).toBe(true);
});

for (const [description, headers] of [
    ['no', {}],
    ['a strict', { 'Content-Security-Policy': STRICT_POLICY }],
]) {
    test(`shows only the article of a page with ${description} Content-Security-Policy`, async ({ tab, view }) => {
        await tab.loadHtml(createArticleHtml(), headers);

        await tab.app.dispatch(openReader(tab.pageId, PALETTE));

        expect(await readDisplayState(view)).toEqual({ readerTitle: ARTICLE_TITLE, isNavigationVisible: false });
    });
}

test('restores the page when Reader closes', async ({ tab, view }) => {
    await tab.loadHtml(createArticleHtml());
    await tab.app.dispatch(openReader(tab.pageId, PALETTE));

    await tab.app.dispatch(closeReader(tab.pageId));

    expect(await readDisplayState(view)).toEqual({ readerTitle: null, isNavigationVisible: true });
});
