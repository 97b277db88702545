import * as v from 'valibot';
import { MAX_IMPORTED_PAGE_COUNT } from '../../constants/browserImport';
import { MAX_TITLE_LENGTH } from '../../constants/pageLimits';
import type { ImportedPage, ParsedHistory } from '../../types/history';
import type { TransferOptions } from '../../types/progress';
import type { ByteSource } from '../files/byteSource';
import { readJsonItems } from '../files/jsonItems';
import { formatCount } from '../formatCount';
import { addVisitToFrecency, getMaxFrecency } from '../frecency';
import { RefusalError } from '../refusalError';
import { isStorableUrl, parseUrl, stripCredentials } from '../url/url';

/** Safari lists each URL once with its visit count. Google Takeout lists each visit. */
const ITEM_PATHS = ['$.history.*', '$.Browser History.*'];

/** A URL whose host needs no normalization. Parsing every URL would take most of an import's time. */
const NORMALIZED_URL = /^https?:\/\/([a-z\d-]+\.)+[a-z]+\/[!-~]*$/;

const MAX_VISIT_COUNT = 1_000_000;

const unsignedNumberSchema = v.union([
    v.pipe(v.number(), v.minValue(0)),
    v.pipe(v.string(), v.digits(), v.transform(Number)),
]);

const itemSchema = v.object({
    url: v.string(),
    title: v.nullish(v.string(), ''),
    time_usec: unsignedNumberSchema,
    // Apple documents the first name, and Safari writes the second.
    visits_count: v.nullish(unsignedNumberSchema),
    visit_count: v.nullish(unsignedNumberSchema),
    destination_url: v.nullish(v.string()),
    latest_visit_was_load_failure: v.nullish(v.boolean()),
});

type PageVisits = Omit<ImportedPage, 'frecency'>;

function normalizeUrl(text: string): string | null {
    if (!isStorableUrl(text)) {
        return null;
    }
    const url = NORMALIZED_URL.test(text) ? text : stripCredentials(parseUrl(text)?.href ?? '');
    return isStorableUrl(url) ? url : null;
}

/** Returns null for an item that Atoll's own history would not have. */
function parseItem(value: unknown, now: number): PageVisits | null {
    const { success, output: item } = v.safeParse(itemSchema, value);
    if (!success) {
        return null;
    }
    const url = normalizeUrl(item.url);
    // These flags describe only the latest visit. A title shows that an earlier one displayed a page.
    const wasNeverShown = !item.title && (item.destination_url || item.latest_visit_was_load_failure);
    if (!url || wasNeverShown) {
        return null;
    }
    return {
        url,
        title: item.title.slice(0, MAX_TITLE_LENGTH),
        visitCount: Math.min(Math.ceil(item.visits_count || item.visit_count || 1), MAX_VISIT_COUNT),
        lastVisitAt: Math.min(Math.floor(item.time_usec / 1000), now),
    };
}

function addVisits(page: ImportedPage, { title, visitCount, lastVisitAt }: PageVisits): void {
    if (title && (!page.title || lastVisitAt > page.lastVisitAt)) {
        page.title = title;
    }
    page.visitCount += visitCount;
    page.lastVisitAt = Math.max(page.lastVisitAt, lastVisitAt);
    page.frecency = addVisitToFrecency(page.frecency, lastVisitAt);
}

/** Reads a history file of Safari or Google Takeout. `earlierPageCount` is that of the export's other files. */
export async function parseHistoryJson(
    source: ByteSource,
    { now, earlierPageCount }: { now: number; earlierPageCount: number },
    options: TransferOptions,
): Promise<ParsedHistory> {
    const pageByUrl = new Map<string, ImportedPage>();
    let skippedCount = 0;

    function addItem(value: unknown): void {
        const visits = parseItem(value, now);
        if (!visits) {
            skippedCount += 1;
            return;
        }
        const { url, title, visitCount, lastVisitAt } = visits;
        const page = pageByUrl.get(url);
        if (page) {
            addVisits(page, visits);
        } else if (earlierPageCount + pageByUrl.size < MAX_IMPORTED_PAGE_COUNT) {
            pageByUrl.set(url, {
                url,
                title,
                visitCount,
                lastVisitAt,
                frecency: getMaxFrecency(visitCount, lastVisitAt),
            });
        } else {
            const limit = formatCount(MAX_IMPORTED_PAGE_COUNT, 'page');
            throw new RefusalError(`This history has more than ${limit}. Delete its oldest part and export it again.`);
        }
    }

    await readJsonItems(source, ITEM_PATHS, addItem, options);
    return { pages: [...pageByUrl.values()], skippedCount };
}

/** Safari names the file of each profile but the first like "History - Work.json". Returns null for another name. */
export function extractProfileName(fileName: string): string | null {
    return /\s[-–—]\s+(\S.*)\.json$/i.exec(fileName)?.[1].trim() ?? null;
}
