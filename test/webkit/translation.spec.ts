import { expect } from '@playwright/test';
import { detectPageLanguage, showOriginal, translatePage } from '../../src/store/pageTools/translationThunks';
import { createArticleHtml } from '../fixtures/articleHtml';
import { test } from './support/webkitTest';

const LANGUAGE_PAIR = { sourceLanguage: 'es', targetLanguage: 'en' };
const ORIGINAL_HTML = '<p>Hola <a href="/">atolón</a></p>';

test('detects the language of the page', async ({ tab }) => {
    await tab.loadHtml(createArticleHtml());

    expect(await tab.app.dispatch(detectPageLanguage(tab.pageId))).toBe('es');
});

test('translates the text and keeps the markup', async ({ tab, view }) => {
    await tab.loadHtml(ORIGINAL_HTML);

    await tab.app.dispatch(translatePage(tab.pageId, LANGUAGE_PAIR));

    expect(await view.runPageScript('document.body.innerHTML')).toBe('<p>[en] Hola <a href="/">[en] atolón</a></p>');
});

test('restores the original text', async ({ tab, view }) => {
    await tab.loadHtml(ORIGINAL_HTML);
    await tab.app.dispatch(translatePage(tab.pageId, LANGUAGE_PAIR));

    await tab.app.dispatch(showOriginal(tab.pageId));

    expect(await view.runPageScript('document.body.innerHTML')).toBe(ORIGINAL_HTML);
});
