import { validate as isUuid } from 'uuid';
import { EMPTY_TAB_FIELDS, RECORD_TABLE_NAMES } from '../../constants/records';
import type { RecordByTable, RecordLists, RecordTableName, SyncedRecord, Tab } from '../../types/records';
import type { WireRecord } from '../../types/syncClient';
import { parseJsonAs } from '../json';
import { PAYLOAD_SCHEMAS } from './syncPayloads';

const PAYLOAD_VERSION = 1;

/** The fields of a pulled tombstone, which has no payload, and the defaults of the fields that no payload carries. */
const BLANK_FIELDS: { [Name in RecordTableName]: Omit<RecordByTable[Name], keyof SyncedRecord> } = {
    spaces: {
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
    return tab.isAutoArchived ? { ...tab, state: 'today', archivedAt: null } : { ...tab, url: tab.savedUrl ?? tab.url };
}

function encodeRecord(tableName: RecordTableName, record: SyncedRecord): WireRecord {
    const { id, updatedAt, changeId, deleted } = record;
    const allowedFields = Object.keys(PAYLOAD_SCHEMAS[tableName].entries);
    const payload = deleted ? '' : JSON.stringify(record, allowedFields);
    return { type: tableName, id, updatedAt, changeId, deleted, payloadVersion: PAYLOAD_VERSION, payload };
}

export function encodeWireRecords(records: Partial<RecordLists>): WireRecord[] {
    const stampedRecords = { ...records, tabs: records.tabs?.map(toStampedTab) };
    return RECORD_TABLE_NAMES.flatMap(
        tableName => stampedRecords[tableName]?.map(record => encodeRecord(tableName, record)) ?? [],
    );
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

/** Skips a record that is invalid, or whose type or payload version this release does not know. */
export function decodeWireRecords(wireRecords: readonly WireRecord[]): RecordLists {
    return {
        spaces: decodeTable('spaces', wireRecords),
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
