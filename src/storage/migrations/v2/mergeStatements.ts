const TABLE_NAMES = ['spaces', 'themes', 'tabs', 'folders', 'splitGroups', 'searchEngines', 'searchDefaults'];

export const MERGE_STATEMENTS: readonly string[] = [
    "alter table spaces add column syncId text not null default ''",
    'update spaces set syncId = id',
    'create unique index spacesBySyncId on spaces (syncId)',
    'alter table tabs drop column filedAt',
    ...TABLE_NAMES.flatMap(tableName =>
        ['syncBase', 'sentChangeId', 'sentVersion'].map(column => `alter table ${tableName} add column ${column} text`),
    ),
    "alter table spaceSnapshots add column unseenPages text not null default '[]'",
    ...['pendingPushId', 'cloudUserId', 'disabledReason'].map(
        column => `alter table syncState add column ${column} text`,
    ),
    // Apple's user id is the token's subject. `readAccountKey` now gives Google's issuer one spelling.
    `update syncState set
        cloudUserId = json_extract(accountKey, '$[1]'),
        accountKey = replace(accountKey, '["accounts.google.com",', '["https://accounts.google.com",')`,
];
