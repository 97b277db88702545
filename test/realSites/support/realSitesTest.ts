import { startRealSites, type RealSites } from '../../../dev/realSites/startRealSites';
import { test as previewTest } from '../../browser/support/previewTest';

/** Adds `sites` to the preview's fixtures. The tests of a worker share the sites, and each has a new app. */
export const test = previewTest.extend<object, { sites: RealSites }>({
    sites: [
        async ({ browserName: _browserName }, provideFixture) => {
            const sites = await startRealSites();
            await provideFixture(sites);
            await sites.stop();
        },
        { scope: 'worker' },
    ],
});
