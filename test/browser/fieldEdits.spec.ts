import { expect } from '@playwright/test';
import { test } from './support/loginScriptPage';

for (const [html, expectedCount] of [
    ['<textarea id="field"></textarea>', 1],
    ['<div id="field" contenteditable>Draft</div>', 1],
    ['<input id="field" type="search">', 0],
    ['<input id="field" role="searchbox">', 0],
    ['<form role="search"><textarea id="field"></textarea></form>', 0],
    ['<search><input id="field"></search>', 0],
] as const) {
    test(`posts ${expectedCount} fieldEdited messages for typing in ${html}`, async ({ loginScript, page }) => {
        await loginScript.loadHtml(html);

        await page.locator('#field').pressSequentially('text');

        expect(await loginScript.listMessages('fieldEdited')).toHaveLength(expectedCount);
    });
}
