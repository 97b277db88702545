const TABLE_NAMES = ['spaces', 'themes', 'tabs', 'folders', 'splitGroups', 'searchEngines', 'searchDefaults'];

export const MERGE_STATEMENTS: readonly string[] = [
    "alter table spaces add column syncId text not null default ''",
    'update spaces set syncId = id',
    'create unique index spacesBySyncId on spaces (syncId)',
    'alter table tabs drop column filedAt',
    ...TABLE_NAMES.map(tableName => `alter table ${tableName} add column syncBase text`),
];
