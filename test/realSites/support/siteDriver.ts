import { expect } from '@playwright/test';
import type { RealSites } from '../../../dev/realSites/startRealSites';
import type { TestLogin } from '../../../dev/testSite/testLogins';
import type { AppDriver } from '../../browser/support/appDriver';
import { POLL_OPTIONS } from '../../browser/support/webPageDriver';

export const GITEA = {
    name: 'Gitea',
    getSignInUrl: (sites: RealSites) => `${sites.giteaUrl}/user/login`,
    usernameLabel: 'Username or Email Address',
    passwordLabel: 'Password',
    submitLabel: 'Sign In',
    signOutLabels: ['Navigation Menu', 'Profile and Settings…', 'Sign Out'],
    rejectionText: 'Username or password is incorrect',
    accountSelector: '.user-menu .header strong',
    passwordChange: {
        getUrl: (sites: RealSites) => `${sites.giteaUrl}/user/settings/account`,
        oldPasswordLabel: 'Current Password',
        mismatchText: 'The passwords do not match',
    },
};

export const DJANGO = {
    name: "Django's admin",
    getSignInUrl: (sites: RealSites) => `${sites.djangoUrl}/`,
    usernameLabel: 'Username:',
    passwordLabel: 'Password:',
    submitLabel: 'Log in',
    signOutLabels: ['LOG OUT'],
    rejectionText: 'Please enter the correct username and password',
    accountSelector: '#user-tools strong',
    passwordChange: {
        getUrl: (sites: RealSites) => `${sites.djangoUrl}/password_change/`,
        oldPasswordLabel: 'Old password:',
        mismatchText: 'The two password fields didn’t match',
    },
};

/** Drives one real site in the app's visible page. */
export class SiteDriver {
    constructor(
        private readonly app: AppDriver,
        private readonly sites: RealSites,
        private readonly definition: typeof GITEA,
    ) {}

    async openSignInPage() {
        await this.openUrl(this.definition.getSignInUrl(this.sites));
    }

    async openPasswordChangePage() {
        await this.openUrl(this.definition.passwordChange.getUrl(this.sites));
    }

    async submitPasswordChange(oldPassword: string, newPassword: string, confirmation = newPassword) {
        await this.openPasswordChangePage();
        await this.app.webPage.typeIntoField(this.definition.passwordChange.oldPasswordLabel, oldPassword);
        // The fill bar resizes the page, so a click on a field near the bottom can miss it.
        for (const password of [newPassword, confirmation]) {
            await this.app.page.keyboard.press('Tab');
            await this.app.page.keyboard.type(password);
        }
        await this.waitForNewDocument(() => this.app.page.keyboard.press('Enter'));
    }

    async signIn(login: TestLogin) {
        await this.submitLogin(login);
        await this.expectAccount(login.username);
    }

    async submitRejectedLogin(login: TestLogin) {
        await this.submitLogin(login);
        await this.app.webPage.expectText(this.definition.rejectionText);
    }

    async submitSavedLogin(username: string) {
        await this.openSignInPage();
        await this.app.webPage.clickElement(this.definition.usernameLabel);
        await this.app.pressControl(`Fill ${username}`);
        await this.expectValue('document.querySelector("[type=password]").value.length > 0', true);
        await this.app.webPage.clickElement(this.definition.submitLabel);
    }

    async signOut() {
        await this.waitForNewDocument(async () => {
            for (const label of this.definition.signOutLabels) {
                await this.app.webPage.clickElement(label);
            }
        });
        await this.expectAccount(null);
    }

    /** A null `username` expects a signed-out page. */
    async expectAccount(username: string | null) {
        const selector = JSON.stringify(this.definition.accountSelector);
        await this.expectValue(`document.querySelector(${selector})?.textContent ?? null`, username);
    }

    /** A restored page can come from the cache, so only a reload shows that the server accepts the session. */
    async expectAccountAfterReload(username: string) {
        await this.expectValue('document.readyState', 'complete');
        await this.waitForNewDocument(() => this.app.pressControl('Reload'));
        await this.expectAccount(username);
    }

    private async openUrl(url: string) {
        await this.app.fillField('Address bar', url);
        await this.waitForNewDocument(() => this.app.page.keyboard.press('Enter'));
    }

    private async submitLogin({ username, password }: TestLogin) {
        await this.openSignInPage();
        await this.app.webPage.typeIntoField(this.definition.usernameLabel, username);
        await this.app.webPage.typeIntoField(this.definition.passwordLabel, password);
        await this.waitForNewDocument(() => this.app.webPage.clickElement(this.definition.submitLabel));
    }

    /** Resolves once a document whose navigation began after this call has loaded. */
    private async waitForNewDocument(startNavigation: () => Promise<void>) {
        const startTime = Date.now();
        await startNavigation();
        await this.expectValue(`performance.timeOrigin > ${startTime} && document.readyState`, 'complete');
    }

    private async expectValue(expression: string, expectedValue: unknown) {
        await expect(async () => {
            const json = await this.app.webPage.runScript(`JSON.stringify(${expression})`);
            expect(JSON.parse(json), expression).toBe(expectedValue);
        }).toPass(POLL_OPTIONS);
    }
}
