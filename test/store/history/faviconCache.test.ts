import { MAX_CACHED_FAVICON_COUNT } from '../../../src/constants/history';
import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { loadFavicon, retainFavicon, selectFavicon } from '../../../src/store/history/faviconCache';
import { createFaviconUri } from '../../fixtures/history';
import { startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

const HOSTS = Array.from({ length: 1000 }, (_item, index) => `site${String(index).padStart(3, '0')}.example`);

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    const rows = HOSTS.map(host => ({ spaceId: FIRST_SPACE_ID, host, dataUri: createFaviconUri() }));
    await app.database.insertInto('favicons').values(rows).execute();
});

/** Returns the hosts that are cached afterwards. */
async function loadFavicons(hosts: string[]) {
    hosts.forEach(host => app.dispatch(loadFavicon(FIRST_SPACE_ID, host)));
    await waitUntilIdle();
    return HOSTS.filter(host => selectFavicon(app.getState(), FIRST_SPACE_ID, host));
}

describe('the favicon cache', () => {
    it('keeps the newest MAX_CACHED_FAVICON_COUNT', async () => {
        const cachedHosts = await loadFavicons(HOSTS);

        expect(cachedHosts).toHaveLength(MAX_CACHED_FAVICON_COUNT);
        expect(cachedHosts.at(-1)).toBe(HOSTS.at(-1));
    });

    it('keeps a retained favicon', async () => {
        app.dispatch(retainFavicon(FIRST_SPACE_ID, HOSTS[0]));

        expect(await loadFavicons(HOSTS)).toContain(HOSTS[0]);
    });

    it('evicts a released favicon', async () => {
        const releaseFavicon = app.dispatch(retainFavicon(FIRST_SPACE_ID, HOSTS[0]));

        releaseFavicon();

        expect(await loadFavicons(HOSTS)).not.toContain(HOSTS[0]);
    });

    it('reads an evicted favicon again', async () => {
        await loadFavicons(HOSTS);

        expect(await loadFavicons([HOSTS[0]])).toContain(HOSTS[0]);
    });
});
