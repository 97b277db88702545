import { expect } from '@playwright/test';
import { MAX_BATCH_LENGTH } from '../../src/constants/translation';
import { ARTICLE_TITLE, createArticleHtml } from '../fixtures/articleHtml';
import { test } from './support/connectedAppTest';

test('detects the language from the prose, not from the menus or the lang attribute', async ({ app }) => {
    await app.loadHtml(`<html lang="en">${'<a>The news of the day</a>'.repeat(100)}${createArticleHtml()}`);

    expect(await app.detectLanguage()).toBe('es');
});

test('replaces text nodes, and keeps the markup and whitespace', async ({ app, page }) => {
    await app.loadHtml('<p>Hola <a href="/">mundo</a> azul <b>42</b></p>');

    await app.translatePage();

    expect(await page.innerHTML('p')).toBe('[en] Hola <a href="/">[en] mundo</a> [en] azul <b>42</b>');
});

test('writes a translation as text', async ({ app, page }) => {
    const translation = '<img src=x> "]); $& \\ </script>\u2028`';
    app.translator.translateTexts = async () => [translation];
    await app.loadHtml('<p>Hola</p>');

    await app.translatePage();

    expect(await page.textContent('p')).toBe(translation);
});

test('sends the translator no code, form value or text marked as untranslatable', async ({ app }) => {
    const sentTexts = [];
    app.translator.translateTexts = async (_pair, texts) => {
        sentTexts.push(...texts);
        return texts;
    };
    await app.loadHtml(`<p>Hola</p><script>let a</script><style>p {}</style><code>let b</code><textarea>Nota</textarea>
        <div contenteditable>Borrador</div><select><option>Rojo</select><b translate="no">Atoll</b>`);

    await app.translatePage();

    expect(sentTexts).toEqual(['Hola']);
});

test('splits a long text node at sentence ends, and loses none of it', async ({ app, page }) => {
    const text = 'El coral crece despacio. '.repeat(2000);
    const batches = [];
    app.translator.translateTexts = async (_pair, texts) => {
        batches.push(texts);
        return texts.map(segment => segment.toUpperCase());
    };
    await app.loadHtml(`<p>${text}</p>`);

    await app.translatePage();

    expect(await page.textContent('p')).toBe(text.toUpperCase());
    expect(batches.flat().filter(segment => !segment.endsWith('.'))).toEqual([]);
    expect(batches.filter(batch => batch.join('').length > MAX_BATCH_LENGTH)).toEqual([]);
});

test('restores the original markup, also after translating twice', async ({ app, page }) => {
    await app.loadHtml(createArticleHtml());
    const expectedHtml = await page.content();
    await app.translatePage();
    await app.translatePage();
    await expect(page.locator('h1')).toHaveText(`[en] ${ARTICLE_TITLE}`);

    await app.showOriginal();

    expect(await page.content()).toBe(expectedHtml);
});

test('restores the original text on pagehide, before the back/forward cache keeps it', async ({ app, page }) => {
    await app.loadHtml('<p>Hola</p>');
    await app.translatePage();
    await page.getByText('[en] Hola').waitFor();

    await page.evaluate(() => dispatchEvent(new Event('pagehide')));

    expect(await page.textContent('p')).toBe('Hola');
});

test('keeps text that the page changed during or after the translation', async ({ app, page }) => {
    const changeText = selector => page.locator(selector).evaluate(element => (element.firstChild.data = 'Nuevo'));
    app.translator.translateTexts = async (_pair, texts) => {
        await changeText('#during');
        return texts.map(() => 'Old');
    };
    await app.loadHtml('<p id="during">Viejo</p><p id="after">Viejo</p><p>Viejo</p>');
    await app.translatePage();
    await changeText('#after');

    await app.showOriginal();

    await expect(page.locator('p')).toHaveText(['Nuevo', 'Nuevo', 'Viejo']);
});

test('writes nothing into a document that loaded before the app was told', async ({ app, page }) => {
    app.translator.translateTexts = async () => {
        await app.loadHtml('<p>Otra página</p>');
        return ['Hello'];
    };
    await app.loadHtml('<p>Hola</p>');

    await app.translatePage();

    expect(await page.textContent('p')).toBe('Otra página');
});

test('carries a translation into Reader, where Show Original still undoes it', async ({ app, page }) => {
    const title = page.locator('atoll-reader h1');
    await app.loadHtml(createArticleHtml());
    await app.translatePage();
    await app.openReader();
    await expect(title).toHaveText(`[en] ${ARTICLE_TITLE}`);

    await app.showOriginal();

    await expect(title).toHaveText(ARTICLE_TITLE);
});
