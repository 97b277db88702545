import type { RecordTableName } from '../types/records';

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
