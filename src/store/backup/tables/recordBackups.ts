import { sql } from 'kysely';
import * as v from 'valibot';
import { MAX_ZOOM_PERCENT, MIN_ZOOM_PERCENT } from '../../../constants/settings';
import { decodeRows, getRecordColumns } from '../../../storage/recordRows';
import { readRowBatches } from '../../../storage/tableBatches';
import type { Folder, SplitGroup, SyncedRecord, Tab } from '../../../types/records';
import { createIntegerSchema } from '../../../utils/integerSchema';
import { MAX_SPLIT_TAB_COUNT } from '../../../utils/records/splitGroups';
import { PAYLOAD_SCHEMAS } from '../../../utils/sync/syncPayloads';
import {
    recordIdSchema,
    stampFields,
    timeSchema,
    urlSchema,
    type RecordTableBackup,
    type RestoreTarget,
    type SpaceRecords,
} from './tableBackup';

/** JSON leaves out a field whose value is undefined. */
const OMITTED_FIELDS: Record<'spaceId' | 'deleted', unknown> = { spaceId: undefined, deleted: undefined };

/** A schema that lacks one of these fields is a type error. */
type RecordItem<Item extends SyncedRecord> = Omit<Item, keyof typeof OMITTED_FIELDS> & { id: string };

/** `restoreFields` returns the fields that differ from the item's, such as references to other records. */
function defineRecordBackup<Stored extends SyncedRecord>(
    tableName: keyof SpaceRecords,
    schema: v.GenericSchema<unknown, RecordItem<Stored>>,
    restoreFields?: (item: RecordItem<Stored>, target: RestoreTarget) => Partial<Stored>,
): RecordTableBackup<RecordItem<Stored>> {
    const toItem = (record: SyncedRecord): RecordItem<Stored> => Object.assign(record as Stored, OMITTED_FIELDS);
    return {
        schema,
        readItems({ transaction, spaceId }, onItems) {
            const columns = getRecordColumns(tableName).map(name => sql.id(name));
            const condition = sql`deleted = 0 and spaceId = ${spaceId}`;
            return readRowBatches<object>(transaction, { tableName, columns, condition }, rows =>
                onItems(decodeRows(tableName, rows).map(toItem)),
            );
        },
        buildRecords: (items, target) => ({
            [tableName]: items.map(item => ({
                // V8 allocates a hidden class for each object whose literal starts with a spread and then adds a key.
                spaceId: target.spaceId,
                deleted: false,
                ...item,
                ...restoreFields?.(item, target),
                id: target.getNewId(item.id),
            })),
        }),
    };
}

// Each schema is sync's, with the fields that are local to a device.
const tabSchema = v.object({
    id: recordIdSchema,
    ...stampFields,
    ...v.omit(PAYLOAD_SCHEMAS.tabs, ['spaceId']).entries,
    url: urlSchema,
    savedUrl: v.nullable(urlSchema),
    zoom: v.nullable(createIntegerSchema(MIN_ZOOM_PERCENT, MAX_ZOOM_PERCENT)),
    lastVisitedAt: timeSchema,
    isAutoArchived: v.boolean(),
});

const folderSchema = v.object({
    id: recordIdSchema,
    ...stampFields,
    ...v.omit(PAYLOAD_SCHEMAS.folders, ['spaceId']).entries,
    isCollapsed: v.boolean(),
});

const splitGroupSchema = v.object({
    id: recordIdSchema,
    ...stampFields,
    ...v.omit(PAYLOAD_SCHEMAS.splitGroups, ['spaceId']).entries,
    activeIndex: createIntegerSchema(0, MAX_SPLIT_TAB_COUNT - 1),
});

const COUNT_KEY_BY_TAB_STATE = { today: 'tabCount', pinned: 'savedPageCount', archived: 'archivedTabCount' } as const;

export const tabBackup: RecordTableBackup<RecordItem<Tab>> = {
    ...defineRecordBackup<Tab>('tabs', tabSchema, (tab, { getNewId }) => ({
        folderId: tab.folderId && getNewId(tab.folderId),
        splitGroupId: tab.splitGroupId && getNewId(tab.splitGroupId),
        // Sync sends an auto-archived tab as a Today tab. With a later stamp, other devices would list it as just used.
        updatedAt: tab.isAutoArchived ? Math.min(tab.updatedAt, tab.lastVisitedAt) : tab.updatedAt,
        // These three must agree with `state`, whatever the file says.
        savedUrl: tab.state === 'pinned' ? (tab.savedUrl ?? tab.url) : null,
        archivedAt: tab.state === 'archived' ? (tab.archivedAt ?? tab.lastVisitedAt) : null,
        isAutoArchived: tab.state === 'archived' && tab.isAutoArchived,
    })),
    getCountKey: tab => COUNT_KEY_BY_TAB_STATE[tab.state],
};

export const folderBackup: RecordTableBackup<RecordItem<Folder>> = {
    ...defineRecordBackup<Folder>('folders', folderSchema, ({ parentId }, { getNewId }) => ({
        parentId: parentId && getNewId(parentId),
    })),
    getCountKey: () => 'folderCount',
};

export const splitGroupBackup = defineRecordBackup<SplitGroup>('splitGroups', splitGroupSchema);
