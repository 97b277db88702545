const SYNCED_COLUMNS = `
    id text primary key,
    updatedAt integer not null,
    changeId text not null,
    syncedChangeId text,
    deleted integer not null`;

// There are no foreign keys, because sync can deliver a record before the one that it refers to.
export const RECORD_STATEMENTS: readonly string[] = [
    `create table spaces (${SYNCED_COLUMNS},
        name text not null,
        iconKind text not null check (iconKind in ('emblem', 'emoji', 'monogram', 'symbol')),
        iconValue text not null,
        themeId text not null,
        searchEngineId text,
        blockingLevel text not null check (blockingLevel in ('off', 'standard', 'strict')),
        dataStoreId text not null check (deleted or length(dataStoreId) = 36),
        "order" integer not null
    ) strict`,
    'create unique index spacesByDataStore on spaces (dataStoreId) where deleted = 0',
    `create table themes (${SYNCED_COLUMNS},
        templateName text not null,
        emblemColors text not null check (json_type(emblemColors) = 'array'),
        sidebarColor text not null
    ) strict`,
    `create table tabs (${SYNCED_COLUMNS},
        spaceId text not null,
        url text not null,
        title text not null,
        hasCustomTitle integer not null,
        savedUrl text,
        state text not null check (state in ('today', 'pinned', 'archived')),
        folderId text,
        splitGroupId text,
        splitIndex integer,
        "order" integer not null,
        zoom integer check (zoom between 50 and 300),
        filedAt integer not null,
        lastVisitedAt integer not null,
        archivedAt integer,
        isAutoArchived integer not null
    ) strict`,
    'create index tabsByState on tabs (deleted, state, spaceId, archivedAt)',
    `create table folders (${SYNCED_COLUMNS},
        spaceId text not null,
        parentId text,
        name text not null,
        "order" integer not null,
        isCollapsed integer not null
    ) strict`,
    `create table splitGroups (${SYNCED_COLUMNS},
        spaceId text not null,
        columnWidths text not null check (json_type(columnWidths) = 'array'),
        activeIndex integer not null
    ) strict`,
    `create table searchEngines (${SYNCED_COLUMNS},
        name text not null,
        template text not null,
        builtIn integer not null
    ) strict`,
    `create table searchDefaults (${SYNCED_COLUMNS},
        globalId text not null,
        privateId text not null
    ) strict`,
    `create table spaceDeletions (
        spaceId text primary key,
        name text not null,
        dataStoreId text not null,
        isConfirmed integer not null
    ) strict`,
    'create table erasureState (isPending integer not null) strict',
    'insert into erasureState values (0)',
];
