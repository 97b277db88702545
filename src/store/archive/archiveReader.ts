import { readArchiveEntries } from '../../storage/archive';
import type { ArchiveEntry } from '../../types/archive';
import { createSerialQueue } from '../../utils/serialQueue';
import { buildPageSearchText, matchesAllWords, splitSearchWords } from '../../utils/textSearch';
import type { AppThunk } from '../core/types';

const MIN_BATCH_ROW_COUNT = 100;
const MAX_BATCH_ROW_COUNT = 2000;

/** Resolves a range of the entries that match `query`, the most recently archived first. */
export type ArchiveReader = (query: string, range: { offset: number; limit: number }) => Promise<ArchiveEntry[]>;

/** The start of an archive, as far as it has been read. */
interface ArchiveCache {
    revision: number;
    rows: { entry: ArchiveEntry; searchText: string }[];
    isComplete: boolean;
}

/**
 * SQLite cannot fold accents, so matching happens here. A reader fetches rows only until a range is full, and keeps
 * them until the archive changes, so that the next keystroke reads none of them again.
 */
export function createArchiveReader(spaceId: string): AppThunk<ArchiveReader> {
    return (_dispatch, getState, { database }) => {
        const enqueueTask = createSerialQueue();
        let latestCache: ArchiveCache | undefined;

        function getCache(): ArchiveCache {
            const revision = getState().archiveRevision;
            if (latestCache?.revision !== revision) {
                latestCache = { revision, rows: [], isComplete: false };
            }
            return latestCache;
        }

        /** Batches double in size, which keeps the first page quick and a scan of everything to few queries. */
        async function extendCache(cache: ArchiveCache): Promise<void> {
            const { rows } = cache;
            const limit = Math.min(Math.max(rows.length, MIN_BATCH_ROW_COUNT), MAX_BATCH_ROW_COUNT);
            const entries = await readArchiveEntries(database, spaceId, limit, rows[rows.length - 1]?.entry);
            entries.forEach(entry => rows.push({ entry, searchText: buildPageSearchText(entry.title, entry.url) }));
            cache.isComplete = entries.length < limit;
        }

        async function findMatches(words: string[], maxMatchCount: number): Promise<ArchiveEntry[]> {
            const cache = getCache();
            const matches: ArchiveEntry[] = [];
            for (let index = 0; matches.length < maxMatchCount; index++) {
                if (index === cache.rows.length && !cache.isComplete) {
                    await extendCache(cache);
                }
                const row = cache.rows[index];
                if (!row) {
                    break;
                }
                if (matchesAllWords(row.searchText, words)) {
                    matches.push(row.entry);
                }
            }
            return matches;
        }

        return (query, { offset, limit }) =>
            enqueueTask(async () => (await findMatches(splitSearchWords(query), offset + limit)).slice(offset));
    };
}
