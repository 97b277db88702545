const VISIT_COLUMNS = `
    title text not null,
    searchText text not null,
    visitCount integer not null,
    lastVisitAt integer not null,
    frecency real not null`;

export const HISTORY_STATEMENTS: readonly string[] = [
    `create table historyEntries (
        id integer primary key autoincrement,
        spaceId text not null,
        url text not null,
        host text not null,
        site text not null,${VISIT_COLUMNS}
    ) strict`,
    'create unique index historyByUrl on historyEntries (spaceId, host, url)',
    // These two end with searchText, so that a search reads the table only for the rows that match.
    'create index historyByFrecency on historyEntries (spaceId, frecency, searchText)',
    'create index historyByTime on historyEntries (spaceId, lastVisitAt, id, searchText)',
    `create table historySnapshots (
        entryId integer not null,${VISIT_COLUMNS},
        primary key (entryId, visitCount)
    ) strict`,
    `create table favicons (
        spaceId text not null,
        host text not null,
        dataUri text not null,
        primary key (spaceId, host)
    ) strict`,
];
