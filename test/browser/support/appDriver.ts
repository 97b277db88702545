import type { Page } from '@playwright/test';
import type { PreviewProcess } from './previewProcess';
import { WebPageDriver } from './webPageDriver';

/** Covers Vite's rebuild of the dependencies after the app imports a new one. */
const LAUNCH_TIMEOUT_MS = 150_000;

/** Drives the app's own screens by accessibility label. */
export class AppDriver {
    /** The one visible web page. */
    readonly webPage: WebPageDriver;

    constructor(
        readonly page: Page,
        readonly preview: PreviewProcess,
    ) {
        this.webPage = new WebPageDriver(page.getByRole('application', { name: 'Web page' }));
    }

    /** `query` holds the preview's query parameters, for example `?fold=book`. */
    async launchApp(query = '') {
        await this.page.goto(this.preview.previewUrl + query);
        await this.page
            .getByLabel('Address bar', { exact: true })
            .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
    }

    /** Restarts the preview's process. Its port changes, so the viewing browser keeps no state of the app. */
    async restartApp(signal?: NodeJS.Signals) {
        await this.preview.stop(signal);
        await this.preview.start();
        await this.launchApp();
    }

    /** Matches the last control with this label, because a sheet or dialog follows the screen that it covers. */
    getControl(label: string | RegExp) {
        return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    }

    async pressControl(label: string | RegExp) {
        await this.getControl(label).click();
    }

    async fillField(label: string, text: string) {
        await this.getControl(label).focus();
        await this.getControl(label).fill(text);
    }

    async openTestSite(path = '/') {
        await this.fillField('Address bar', this.preview.testSiteUrl + path);
        await this.page.keyboard.press('Enter');
    }

    async createSpace(name: string) {
        await this.pressControl('Open sidebar');
        await this.pressControl('New Space');
        await this.fillField('Space name', name);
        await this.pressControl('Save');
        await this.getControl('Space name').waitFor({ state: 'hidden' });
    }

    /** `name` is the name of a Space, or "Private Browsing". */
    async switchToSpace(name: string) {
        await this.pressControl('Open sidebar');
        await this.pressControl(`Switch to ${name}`);
        await this.pressControl('Close sidebar');
    }
}
