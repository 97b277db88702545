import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { useSuggestions } from '../../src/hooks/useSuggestions';
import { addVisits } from '../fixtures/history';
import { startTestApp, waitUntilIdle, type TestApp } from '../support/testApp';

const INITIAL_PROPS = { spaceId: FIRST_SPACE_ID, isPrivate: false, query: 'mail' };

async function renderSuggestions() {
    const app = await startTestApp();
    await addVisits(
        app,
        ['mail', 'news', 'maps'].map(title => ({ url: `https://${title}.example/`, title })),
    );
    const hook = renderHook(
        ({ query, ...scope }: typeof INITIAL_PROPS) =>
            useSuggestions(scope, query)?.historyEntries.map(({ title }) => title),
        {
            initialProps: INITIAL_PROPS,
            wrapper: ({ children }: PropsWithChildren) => <Provider store={app.store}>{children}</Provider>,
        },
    );
    await act(waitUntilIdle);
    return { app, ...hook };
}

/** Keeps every query waiting until the returned function is called. */
async function blockDatabase(app: TestApp) {
    let releaseConnection = () => {};
    app.database.connection().execute(() => new Promise<void>(resolve => (releaseConnection = resolve)));
    await waitUntilIdle();
    return releaseConnection;
}

describe('useSuggestions', () => {
    it('ignores a slow earlier query that ends after a later one', async () => {
        const { app, result, rerender } = await renderSuggestions();
        const releaseDatabase = await blockDatabase(app);
        rerender({ ...INITIAL_PROPS, query: 'news' });
        // A private query reads no rows, so it overtakes the blocked one.
        rerender({ ...INITIAL_PROPS, query: 'maps', isPrivate: true });
        await act(waitUntilIdle);

        releaseDatabase();
        await act(waitUntilIdle);

        expect(result.current).toEqual([]);
    });

    it("drops one Space's results as soon as another Space is shown", async () => {
        const { app, result, rerender } = await renderSuggestions();
        expect(result.current).toEqual(['mail']);
        await blockDatabase(app);

        rerender({ ...INITIAL_PROPS, spaceId: 'another-space' });

        expect(result.current).toBeUndefined();
    });
});
