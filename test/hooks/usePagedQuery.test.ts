import { act, renderHook } from '@testing-library/react-native';
import { usePagedQuery, type BatchLoader } from '../../src/hooks/usePagedQuery';
import { captureWarnings } from '../support/expectedWarnings';

const ALL_ITEMS = Array.from({ length: 120 }, (_item, index) => index);

const readNumbers: BatchLoader<number> = async ({ offset, limit }) => ALL_ITEMS.slice(offset, offset + limit);

async function renderQuery(initialReader: BatchLoader<number>) {
    const hook = renderHook(({ loadBatch }: { loadBatch: BatchLoader<number> }) => usePagedQuery(loadBatch), {
        initialProps: { loadBatch: initialReader },
    });
    await act(async () => {});
    return { ...hook, loadNextBatch: () => act(async () => hook.result.current.loadNextBatch()) };
}

describe('usePagedQuery', () => {
    it('appends batches until the results end', async () => {
        const { result, loadNextBatch } = await renderQuery(readNumbers);

        await loadNextBatch();
        await loadNextBatch();

        expect(result.current).toMatchObject({ items: ALL_ITEMS, hasMore: false });
    });

    it('reloads as many items as were loaded', async () => {
        const { result, loadNextBatch } = await renderQuery(readNumbers);
        await loadNextBatch();

        await act(async () => result.current.reloadItems());

        expect(result.current.items).toHaveLength(100);
    });

    it('ignores a slow earlier query', async () => {
        let resolveSlowRead = (_items: number[]) => {};
        const { result, rerender } = await renderQuery(() => new Promise(resolve => (resolveSlowRead = resolve)));
        await act(async () => rerender({ loadBatch: async () => [2] }));

        await act(async () => resolveSlowRead([1]));

        expect(result.current.items).toEqual([2]);
    });

    it('reports a failed read as a failure, not as empty results', async () => {
        captureWarnings();

        const { result } = await renderQuery(() => Promise.reject(new Error('Injected failure')));

        expect(result.current.status).toBe('failed');
    });
});
