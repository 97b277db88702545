import type { RecordTableName, SyncedRecord, Tab } from '../types/records';

export const RECORD_TABLE_NAMES: readonly RecordTableName[] = [
    'themes',
    'spaces',
    'folders',
    'splitGroups',
    'tabs',
    'searchEngines',
    'searchDefaults',
];

/** The sync fields of a record that no commit has stamped. */
export const UNSTAMPED_FIELDS = { updatedAt: 0, changeId: '', deleted: false } as const;

export const EMPTY_TAB_FIELDS: Omit<Tab, keyof SyncedRecord> = {
    spaceId: '',
    url: '',
    title: '',
    hasCustomTitle: false,
    savedUrl: null,
    state: 'today',
    folderId: null,
    splitGroupId: null,
    splitIndex: null,
    order: 0,
    zoom: null,
    lastVisitedAt: 0,
    archivedAt: null,
    isAutoArchived: false,
};
