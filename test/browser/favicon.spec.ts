import { expect } from '@playwright/test';
import { SITE_ORIGIN, test } from './support/loginScriptPage';

const CREATE_ICON_URL = `const createIconUrl = color =>
    'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><rect width="8" height="8" fill="' + color + '"/></svg>';`;

const LATE_ICON_CASES = [
    {
        change: 'adds',
        html: '',
        script: "document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href: createIconUrl('teal') }))",
    },
    {
        change: 'changes',
        html: '<link rel="icon" href="data:,">',
        script: "document.querySelector('link').href = createIconUrl('teal')",
    },
];

for (const { change, html, script } of LATE_ICON_CASES) {
    test(`posts an icon that a script ${change} after load`, async ({ page, loginScript }) => {
        await loginScript.loadHtml(html);

        await page.evaluate(`{ ${CREATE_ICON_URL} ${script} }`);

        await expect.poll(() => loginScript.listMessages('faviconLoaded'), { timeout: 10_000 }).toHaveLength(1);
    });
}

test('posts the icon of a page whose image never loads', async ({ page, loginScript }) => {
    await page.route('**/stalled.png', () => {});
    const script = `${CREATE_ICON_URL} document.querySelector('link').href = createIconUrl('teal')`;
    await loginScript.serveHtml('**/start', `<link rel="icon"><script>${script}</script><img src="stalled.png">`);

    await page.goto(`${SITE_ORIGIN}/start`, { waitUntil: 'domcontentloaded' });

    await expect.poll(() => loginScript.listMessages('faviconLoaded')).toHaveLength(1);
});
