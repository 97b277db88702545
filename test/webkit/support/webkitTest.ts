import { test as connectedAppTest } from '../../browser/support/connectedAppTest';
import { runTestCleanups } from '../../support/testCleanups';
import { startProxySite, type ProxySite } from './proxySite';
import { openWebKitTab, type WebKitTab } from './webkitTab';
import { WebKitView } from './webkitView';

interface WebKitFixtures {
    /** Receives every request of `view`. */
    site: ProxySite;
    view: WebKitView;
    /** The app, with `view` as its one tab. */
    tab: WebKitTab;
}

// `connectedAppTest` registers the loader that the store needs to import content scripts.
export const test = connectedAppTest.extend<WebKitFixtures>({
    site: async ({ browserName: _browserName }, provideFixture) => {
        const site = await startProxySite();
        await provideFixture(site);
        site.close();
    },
    view: async ({ site }, provideFixture) => {
        const view = new WebKitView();
        await view.runCommand('setProxy', site.proxyUrl);
        await provideFixture(view);
        await view.close();
    },
    tab: async ({ view, site }, provideFixture) => {
        await provideFixture(await openWebKitTab(view, site));
        await runTestCleanups();
    },
});
