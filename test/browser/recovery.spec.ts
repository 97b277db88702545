import path from 'node:path';
import { TEST_LOGINS } from '../../dev/testSite/testLogins';
import { zeroLeafPage } from '../fixtures/zeroLeafPage';
import { test } from './support/previewTest';

test('a Space is still signed in after its damaged database is recovered', async ({ app, preview, page }) => {
    await app.openTestSite();
    await app.webPage.submitLogin(TEST_LOGINS[0]);
    await app.webPage.expectText('Signed in as alice');
    await preview.stop();
    zeroLeafPage(path.join(preview.dataDirectory, 'atoll.sqlite'), 'spaces');
    await preview.start();

    await page.goto(preview.previewUrl);
    await app.pressControl('Recover…');
    await app.pressControl('Recover');
    await app.pressControl('Continue');

    await app.webPage.expectText('Signed in as alice');
});
