import type { SqlValue } from '../types/persistence';
import type { RecordByTable, RecordTableName, SyncedRecord } from '../types/records';

type ColumnEncoding = 'plain' | 'boolean' | 'json';

const SYNCED_COLUMNS = { id: 'plain', updatedAt: 'plain', changeId: 'plain', deleted: 'boolean' } as const;

const COLUMN_ENCODINGS: { [Name in RecordTableName]: Record<keyof RecordByTable[Name], ColumnEncoding> } = {
    spaces: {
        ...SYNCED_COLUMNS,
        syncId: 'plain',
        name: 'plain',
        iconKind: 'plain',
        iconValue: 'plain',
        themeId: 'plain',
        searchEngineId: 'plain',
        blockingLevel: 'plain',
        dataStoreId: 'plain',
        order: 'plain',
    },
    themes: { ...SYNCED_COLUMNS, templateName: 'plain', emblemColors: 'json', sidebarColor: 'plain' },
    tabs: {
        ...SYNCED_COLUMNS,
        spaceId: 'plain',
        url: 'plain',
        title: 'plain',
        hasCustomTitle: 'boolean',
        savedUrl: 'plain',
        state: 'plain',
        folderId: 'plain',
        splitGroupId: 'plain',
        splitIndex: 'plain',
        order: 'plain',
        zoom: 'plain',
        lastVisitedAt: 'plain',
        archivedAt: 'plain',
        isAutoArchived: 'boolean',
    },
    folders: {
        ...SYNCED_COLUMNS,
        spaceId: 'plain',
        parentId: 'plain',
        name: 'plain',
        order: 'plain',
        isCollapsed: 'boolean',
    },
    splitGroups: { ...SYNCED_COLUMNS, spaceId: 'plain', columnWidths: 'json', activeIndex: 'plain' },
    searchEngines: { ...SYNCED_COLUMNS, name: 'plain', template: 'plain', builtIn: 'boolean' },
    searchDefaults: { ...SYNCED_COLUMNS, globalId: 'plain', privateId: 'plain' },
};

/** Returns the columns that hold a record's fields. */
export function getRecordColumns<Name extends RecordTableName>(
    tableName: Name,
): (keyof RecordByTable[Name] & string)[] {
    return Object.keys(COLUMN_ENCODINGS[tableName]) as (keyof RecordByTable[Name] & string)[];
}

/** Returns one list of values per record, in the order of `getRecordColumns`. */
export function encodeRecords(tableName: RecordTableName, records: readonly SyncedRecord[]): SqlValue[][] {
    const encodings = Object.entries(COLUMN_ENCODINGS[tableName]);
    return records.map(record =>
        encodings.map(([column, encoding]) => {
            const value = record[column as keyof SyncedRecord];
            if (encoding === 'json') {
                return JSON.stringify(value);
            }
            return typeof value === 'boolean' ? Number(value) : value;
        }),
    );
}

/** Converts `rows` to records in place. `launchTabs.ts` decodes the tabs that are read at launch. */
export function decodeRows<Name extends RecordTableName>(tableName: Name, rows: object[]): RecordByTable[Name][] {
    for (const [column, encoding] of Object.entries(COLUMN_ENCODINGS[tableName])) {
        if (encoding !== 'plain') {
            for (const row of rows as Record<string, unknown>[]) {
                row[column] = encoding === 'json' ? JSON.parse(row[column] as string) : row[column] === 1;
            }
        }
    }
    return rows as RecordByTable[Name][];
}
