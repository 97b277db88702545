import { expect } from '@playwright/test';
import { test } from './support/previewTest';

const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 400 };

test('scrolls the focused field into view when the form shrinks', async ({ app }) => {
    await app.pressControl('Open sidebar');
    await app.pressControl('New Space');
    await app.pressControl('Emoji');
    await app.getControl('Any emoji').focus();

    await app.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

    await expect(app.getControl('Any emoji')).toBeInViewport({ ratio: 1 });
});
