import { useCallback, useEffect, useRef, useState } from 'react';
import { logError } from '../utils/log';

const PAGE_SIZE = 50;

export interface BatchRange<Item> {
    offset: number;
    limit: number;
    /** The item at `offset - 1`, for a reader that pages by key. Undefined when `offset` is 0. */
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

export interface PagedQuery<Item> extends QueryResults<Item> {
    loadNextBatch(): void;
    /** Reads every loaded page again, so that the list keeps its scroll position. Also retries after a failure. */
    reloadItems(): Promise<void>;
}

/**
 * Reads a list a page at a time. `loadBatch` must be memoized: a new function starts over from the first page.
 * A new `revision` reloads the loaded pages.
 * Only the latest read is applied, so a slow earlier query never replaces the results of a later one.
 */
export function usePagedQuery<Item>(loadBatch: BatchLoader<Item>, revision = 0): PagedQuery<Item> {
    const [results, setResults] = useState<QueryResults<Item>>({ items: [], status: 'loading', hasMore: false });
    // The returned functions use these values, so that one called after an `await` never runs an outdated query.
    const latest = useRef({ loadBatch, revision, results, readId: 0, isReading: false }).current;

    const readAfterItems = useCallback(
        async (keptItems: Item[], limit: number): Promise<void> => {
            const readId = ++latest.readId;
            latest.isReading = true;
            let nextResults: QueryResults<Item>;
            try {
                const lastItem = keptItems[keptItems.length - 1];
                const page = await latest.loadBatch({ offset: keptItems.length, limit, lastItem });
                nextResults = { items: [...keptItems, ...page], status: 'ready', hasMore: page.length >= limit };
            } catch (error) {
                logError(`Failed to read a page at offset=${keptItems.length}`, error);
                nextResults = { items: keptItems, status: 'failed', hasMore: false };
            }
            if (readId === latest.readId) {
                latest.isReading = false;
                latest.results = nextResults;
                setResults(nextResults);
            }
        },
        [latest],
    );

    useEffect(() => {
        latest.loadBatch = loadBatch;
        readAfterItems([], PAGE_SIZE);
    }, [latest, readAfterItems, loadBatch]);

    const loadNextBatch = useCallback(() => {
        if (latest.results.hasMore && !latest.isReading) {
            readAfterItems(latest.results.items, PAGE_SIZE);
        }
    }, [latest, readAfterItems]);

    const reloadItems = useCallback(
        () => readAfterItems([], Math.max(PAGE_SIZE, latest.results.items.length)),
        [latest, readAfterItems],
    );

    useEffect(() => {
        if (revision !== latest.revision) {
            latest.revision = revision;
            reloadItems();
        }
    }, [latest, reloadItems, revision]);

    return { ...results, loadNextBatch, reloadItems };
}
