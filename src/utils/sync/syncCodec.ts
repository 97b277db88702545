import { validate as isUuid } from 'uuid';
import { EMPTY_TAB_FIELDS } from '../../constants/records';
import type { RecordByTable, RecordEntry, RecordLists, RecordTableName, SyncedRecord, Tab } from '../../types/records';
import type { WireRecord } from '../../types/syncClient';
import { parseJsonAs } from '../json';
import { PAYLOAD_SCHEMAS } from './syncPayloads';

const PAYLOAD_VERSION = 1;

/** The fields of a pulled tombstone, which has no payload, and the defaults of the fields that no payload carries. */
const BLANK_FIELDS: { [Name in RecordTableName]: Omit<RecordByTable[Name], keyof SyncedRecord> } = {
    spaces: {
        syncId: '',
        name: '',
        iconKind: 'emblem',
        iconValue: '',
        themeId: '',
        searchEngineId: null,
        blockingLevel: 'standard',
        dataStoreId: '',
        order: 0,
    },
    themes: { templateName: '', emblemColors: [], sidebarColor: '' },
    tabs: EMPTY_TAB_FIELDS,
    folders: { spaceId: '', parentId: null, name: '', order: 0, isCollapsed: true },
    splitGroups: { spaceId: '', columnWidths: [], activeIndex: 0 },
    searchEngines: { name: '', template: '', builtIn: false },
    searchDefaults: { globalId: '', privateId: '' },
};

/** Leaves out what browsing changed without a stamp: a saved page's current URL, and auto-archive. */
export function toStampedTab(tab: Tab): Tab {
    return tab.isAutoArchived
        ? { ...tab, state: 'today', archivedAt: null, isAutoArchived: false }
        : { ...tab, url: tab.savedUrl ?? tab.url };
}

/** Maps the Space ids of one side, this device or the server, to the other's. An id with no entry is the same on both. */
export type SpaceIdMap = ReadonlyMap<string, string>;

export function translateSpaceId<Item extends SyncedRecord>(record: Item, spaceIds: SpaceIdMap): Item {
    if ('syncId' in record) {
        return { ...record, id: spaceIds.get(record.id) ?? record.id };
    }
    const spaceId = 'spaceId' in record && spaceIds.get(record.spaceId as string);
    return spaceId ? { ...record, spaceId } : record;
}

function encodePayload(tableName: RecordTableName, record: SyncedRecord): string {
    const allowedFields = Object.keys(PAYLOAD_SCHEMAS[tableName].entries);
    if (tableName === 'tabs') {
        // Payload version 1 requires `filedAt`, the time of the last edit.
        const tab = { ...toStampedTab(record as Tab), filedAt: record.updatedAt };
        return JSON.stringify(tab, [...allowedFields, 'filedAt']);
    }
    return JSON.stringify(record, allowedFields);
}

export function encodeWireRecord({ tableName, record }: RecordEntry, syncIdBySpaceId: SpaceIdMap): WireRecord {
    const serverRecord = translateSpaceId(record, syncIdBySpaceId);
    const { id, updatedAt, changeId, deleted } = serverRecord;
    const payload = deleted ? '' : encodePayload(tableName, serverRecord);
    return { type: tableName, id, updatedAt, changeId, deleted, payloadVersion: PAYLOAD_VERSION, payload };
}

function parsePayload(
    tableName: RecordTableName,
    { deleted, payloadVersion, payload }: WireRecord,
): object | undefined {
    if (deleted) {
        return {};
    }
    return payloadVersion === PAYLOAD_VERSION ? parseJsonAs<object>(PAYLOAD_SCHEMAS[tableName], payload) : undefined;
}

function decodeTable<Name extends RecordTableName>(
    tableName: Name,
    wireRecords: readonly WireRecord[],
): RecordByTable[Name][] {
    return wireRecords.flatMap(wireRecord => {
        const { type, id, updatedAt, changeId, deleted } = wireRecord;
        const fields = type === tableName && isUuid(id) && parsePayload(tableName, wireRecord);
        return fields
            ? [{ ...BLANK_FIELDS[tableName], ...fields, id, updatedAt, changeId, deleted } as RecordByTable[Name]]
            : [];
    });
}

/**
 * Skips a record that is invalid, or whose type or payload version this release does not know. Space ids are still
 * the server's, because a first sync decides which Space they name only after it has seen the records.
 */
export function decodeWireRecords(wireRecords: readonly WireRecord[]): RecordLists {
    return {
        spaces: decodeTable('spaces', wireRecords).map(space => ({ ...space, syncId: space.id })),
        themes: decodeTable('themes', wireRecords),
        tabs: decodeTable('tabs', wireRecords).map(tab => ({
            ...tab,
            savedUrl: tab.state === 'pinned' ? tab.url : null,
            archivedAt: tab.state === 'archived' ? (tab.archivedAt ?? tab.updatedAt) : null,
        })),
        folders: decodeTable('folders', wireRecords),
        splitGroups: decodeTable('splitGroups', wireRecords),
        searchEngines: decodeTable('searchEngines', wireRecords),
        searchDefaults: decodeTable('searchDefaults', wireRecords),
    };
}
