import { expect, type Locator } from '@playwright/test';
import type { Point } from '../../../dev/protocol';
import type { TestLogin } from '../../../dev/testSite/testLogins';
import type { Services } from '../../../src/types/services';

declare const atollPreview: { services: Services };

export const POLL_OPTIONS = { intervals: [100], timeout: 30_000 };

/** Returns a content script that scrolls to the visible link, button or field named `name`, and yields its center. */
export function createLocateScript(name: string) {
    return `{
        const candidates = [...document.querySelectorAll('a, button, label, [type=submit], [placeholder], [role=menu]')];
        const getName = element =>
            element.ariaLabel || element.innerText?.trim() || element.placeholder || element.value || element.title;
        const match = candidates.find(element => element.checkVisibility() && getName(element) === ${JSON.stringify(name)});
        if (!match) throw new Error(${JSON.stringify(`The page has no link, button or field with name=${name}`)});
        const target = match.control ?? match;
        target.scrollIntoView({ block: 'nearest' });
        const { x, y, width, height } = target.getBoundingClientRect();
        JSON.stringify({ x: x + width / 2, y: y + height / 2 });
    }`;
}

/** Drives a streamed page. Input goes through the app's page view, as a user's does; reads use a content script. */
export class WebPageDriver {
    constructor(readonly view: Locator) {}

    async runScript(source: string) {
        return this.view.evaluate(
            (view, script) => atollPreview.services.webEngine.runContentScript(view.dataset.pageId!, script),
            source,
        );
    }

    /** Retries while the page has no document yet. */
    async readText() {
        return this.pollScript('document.body.innerText');
    }

    async expectText(text: string) {
        await expect.poll(() => this.readText(), POLL_OPTIONS).toContain(text);
    }

    async clickElement(name: string) {
        await this.view.click({ position: await this.locateElement(name) });
    }

    async tapElement(name: string) {
        await this.view.tap({ position: await this.locateElement(name) });
    }

    /** The preview treats a right-click as a long-press. */
    async longPressElement(name: string) {
        await this.view.click({ position: await this.locateElement(name), button: 'right' });
    }

    async typeIntoField(label: string, text: string) {
        await this.clickElement(label);
        await this.view.page().keyboard.type(text);
    }

    async submitLogin({ username, password }: TestLogin) {
        await this.typeIntoField('Username', username);
        await this.typeIntoField('Password', password);
        await this.clickElement('Sign in');
    }

    private async locateElement(name: string): Promise<Point> {
        return JSON.parse(await this.pollScript(createLocateScript(name)));
    }

    private async pollScript(source: string) {
        let result = '';
        await expect(async () => {
            result = await this.runScript(source);
        }).toPass(POLL_OPTIONS);
        return result;
    }
}
