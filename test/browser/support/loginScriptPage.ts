import { test as base } from '@playwright/test';
import { documentStartScript } from '../../../src/generated/documentStartScript';

/** The channels that Android's engine injects. Messages leave through the console, which also works during unload. */
const CHANNEL_SCRIPT = `
    const postMessage = body => console.debug(body);
    window.atollEvent = { postMessage };
    window.atollRequest = { postMessage };`;

async function createLoginScriptPage(page) {
    const messages = [];
    page.on('console', message => message.type() === 'debug' && messages.push(JSON.parse(message.text())));
    await page.addInitScript(`{${CHANNEL_SCRIPT}}\n${documentStartScript}`);
    await page.route('**/*', route => route.fulfill({ contentType: 'text/html', body: '<h1>Welcome</h1>' }));

    return {
        /** Loads `html` with the bundled document-start script. No request leaves the browser. */
        async loadHtml(html) {
            await page.route('**/start', route =>
                route.fulfill({ contentType: 'text/html;charset=utf-8', body: html }),
            );
            await page.goto('https://site.test/start');
        },
        /** Returns the messages of `type` that the page has posted up to now. */
        async listMessages(type) {
            await page.waitForFunction('true');
            return messages.filter(message => message.type === type);
        },
        sendReply: reply => page.evaluate(data => window.atollRequest.onmessage({ data }), JSON.stringify(reply)),
    };
}

/** Provides `loginScript`, which simulates the app's side of the login content script. */
export const test = base.extend({
    loginScript: async ({ page }, provideFixture) => provideFixture(await createLoginScriptPage(page)),
});
