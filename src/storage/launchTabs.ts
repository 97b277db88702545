import { sql } from 'kysely';
import type { Tab, TabState } from '../types/records';
import type { Database } from './database';

/** In the order of the columns in `readUnarchivedTabs`. */
type TabValues = [
    id: string,
    updatedAt: number,
    changeId: string,
    spaceId: string,
    url: string,
    title: string,
    hasCustomTitle: number,
    savedUrl: string | null,
    state: TabState,
    folderId: string | null,
    splitGroupId: string | null,
    splitIndex: number | null,
    order: number,
    zoom: number | null,
    lastVisitedAt: number,
];

function decodeTab(values: TabValues): Tab {
    return {
        id: values[0],
        updatedAt: values[1],
        changeId: values[2],
        spaceId: values[3],
        url: values[4],
        title: values[5],
        hasCustomTitle: values[6] === 1,
        savedUrl: values[7],
        state: values[8],
        folderId: values[9],
        splitGroupId: values[10],
        splitIndex: values[11],
        order: values[12],
        zoom: values[13],
        lastVisitedAt: values[14],
        deleted: false,
        archivedAt: null,
        isAutoArchived: false,
    };
}

/** Reads one JSON value, because having the driver build an object for each row would take most of a launch. */
export async function readUnarchivedTabs(database: Database): Promise<Tab[]> {
    const { rows } = await sql<{ json: string }>`
        select json_group_array(json_array(
            id, updatedAt, changeId, spaceId, url, title, hasCustomTitle, savedUrl,
            state, folderId, splitGroupId, splitIndex, "order", zoom, lastVisitedAt
        )) as json
        from tabs where deleted = 0 and state in ('today', 'pinned')`.execute(database);
    const valueLists: TabValues[] = JSON.parse(rows[0].json);
    return valueLists.map(decodeTab);
}
