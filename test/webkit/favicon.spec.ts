import { expect } from '@playwright/test';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { selectFavicon } from '../../src/store/history/faviconCache';
import { SITE_ORIGIN } from './support/webkitTab';
import { test } from './support/webkitTest';

const ICON_SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1"/></svg>';

test("stores the page's SVG icon as a PNG", async ({ tab, site }) => {
    site.setResponse(`${SITE_ORIGIN}/icon.svg`, ICON_SVG, { 'Content-Type': 'image/svg+xml' });

    await tab.loadHtml('<title>Home</title><link rel="icon" href="/icon.svg">');

    await expect
        .poll(() => selectFavicon(tab.app.getState(), FIRST_SPACE_ID, 'site.test'))
        .toMatch(/^data:image\/png;base64,/);
});
