import { MAX_URL_LENGTH } from '../../../src/constants/pageLimits';
import { openUrlInNewTab } from '../../../src/store/browsing/tabThunks';
import { selectCurrentPage } from '../../../src/store/pages/pageSelectors';
import { selectCurrentScope } from '../../../src/store/spaces/spaceSelectors';
import { startTestApp } from '../../support/testApp';

it('loads a URL longer than MAX_URL_LENGTH, and stores only its origin', async () => {
    const app = await startTestApp();
    const url = `https://a.example/${'x'.repeat(MAX_URL_LENGTH)}`;

    await app.dispatch(openUrlInNewTab(url, selectCurrentScope(app.getState())));

    expect(selectCurrentPage(app.getState()).url).toBe(url);
    expect(await app.database.selectFrom('tabs').select('url').execute()).toEqual([{ url: 'https://a.example/' }]);
});
