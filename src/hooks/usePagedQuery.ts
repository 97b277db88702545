import { useEffect, useState } from 'react';
import { logError } from '../utils/log';

const BATCH_SIZE = 50;

export interface BatchRange<Item> {
    offset: number;
    limit: number;
    /** The item at `offset - 1`, for a loader that pages by key. Undefined when `offset` is 0. */
    lastItem: Item | undefined;
}

/** Resolves fewer than `limit` items only at the end of the results. */
export type BatchLoader<Item> = (range: BatchRange<Item>) => Promise<Item[]>;

interface QueryResults<Item> {
    items: Item[];
    /** `loading` lasts until the first read settles. Later reads keep the current items on screen meanwhile. */
    status: 'loading' | 'ready' | 'failed';
    hasMore: boolean;
}

const INITIAL_RESULTS: QueryResults<never> = { items: [], status: 'loading', hasMore: false };

export interface PagedQuery<Item> extends QueryResults<Item> {
    loadNextBatch(): void;
    /** Reads every loaded item again, so that the list keeps its scroll position. Also retries after a failure. */
    reloadItems(): void;
}

/** Asks for up to `limit` items to follow `keptItems`. */
interface BatchRequest<Item> {
    loadBatch: BatchLoader<Item>;
    revision: number;
    keptItems: Item[];
    limit: number;
}

async function executeRequest<Item>({ loadBatch, keptItems, limit }: BatchRequest<Item>): Promise<QueryResults<Item>> {
    try {
        const batch = await loadBatch({ offset: keptItems.length, limit, lastItem: keptItems.at(-1) });
        return { items: [...keptItems, ...batch], status: 'ready', hasMore: batch.length >= limit };
    } catch (error) {
        logError(`Failed to load a batch at offset=${keptItems.length}`, error);
        return { items: keptItems, status: 'failed', hasMore: false };
    }
}

/**
 * Reads a list a batch at a time. `loadBatch` must be memoized: a new function starts over from the first batch.
 * A new `revision` reloads the loaded items. Only the results of the latest request are applied.
 */
export function usePagedQuery<Item>(loadBatch: BatchLoader<Item>, revision = 0): PagedQuery<Item> {
    const firstRequest: BatchRequest<Item> = { loadBatch, revision, keptItems: [], limit: BATCH_SIZE };
    const [request, setRequest] = useState(firstRequest);
    const [response, setResponse] = useState<{ request: BatchRequest<Item>; results: QueryResults<Item> }>();
    const results = response?.results ?? INITIAL_RESULTS;

    function loadNextBatch(): void {
        if (response?.request === request && results.hasMore) {
            setRequest({ ...firstRequest, keptItems: results.items });
        }
    }

    function reloadItems(): void {
        setRequest({ ...firstRequest, limit: Math.max(BATCH_SIZE, results.items.length) });
    }

    if (request.loadBatch !== loadBatch) {
        setRequest(firstRequest);
    } else if (request.revision !== revision) {
        reloadItems();
    }

    useEffect(() => {
        let isCurrent = true;
        executeRequest(request).then(nextResults => isCurrent && setResponse({ request, results: nextResults }));
        return () => {
            isCurrent = false;
        };
    }, [request]);

    return { ...results, loadNextBatch, reloadItems };
}
