export const SYNC_STATEMENTS: readonly string[] = [
    // In SQLite, so that a change token and the records that it covers are written in one transaction.
    `create table syncState (
        isEnabled integer not null,
        accountKey text,
        changeToken text,
        hasPulled integer not null,
        skippedRecordIds text not null default '[]',
        lastSyncAt integer
    ) strict`,
    'insert into syncState (isEnabled, hasPulled) values (0, 0)',
    'create table spaceSnapshots (id text primary key, records text not null) strict',
    'create index dirtyTabs on tabs (deleted) where syncedChangeId is not changeId',
];
