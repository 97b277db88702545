import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { test, type EngineDriver } from '../support/engineTest';

const SIGN_IN_URL = '/popup-sign-in/callback?username=alice';

async function expectSignedOutAfterRestart(engine: EngineDriver) {
    await engine.restart();
    await (await engine.openPage('/')).expectText('Test logins');
}

test('a sign-out removes the saved session cookie', async ({ engine }) => {
    await engine.openPage(SIGN_IN_URL);
    await engine.restart();
    const page = await engine.openPage('/');

    await page.clickElement('Sign out');

    await page.expectText('Test logins');
    await expectSignedOutAfterRestart(engine);
});

for (const commandName of ['clearSiteData', 'clearStore', 'deleteStore'] as const) {
    test(`${commandName} removes the saved session cookie`, async ({ engine }) => {
        await (await engine.openPage(SIGN_IN_URL)).expectText('Signed in as alice');

        await engine.commands[commandName](engine.dataStoreId, 'localhost');

        await expectSignedOutAfterRestart(engine);
    });
}

test('the private store saves neither cookies nor page states', async ({ engine }) => {
    const page = await engine.openPage(SIGN_IN_URL, { dataStoreId: `private-${randomUUID()}`, stateId: 'tab' });
    await page.expectText('Signed in as alice');

    await engine.restart();

    expect(readdirSync(path.join(engine.dataDirectory, 'stores'))).toEqual([]);
});
