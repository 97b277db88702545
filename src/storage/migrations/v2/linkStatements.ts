export const LINK_STATEMENTS: readonly string[] = [
    // The key omits spaceId, because a pattern leads to one Space only.
    `create table linkRules (
        spaceId text not null,
        host text not null,
        pathPrefix text not null collate nocase,
        primary key (host, pathPrefix)
    ) strict, without rowid`,
    'create table waitingLinks (position integer primary key, url text not null) strict',
];
