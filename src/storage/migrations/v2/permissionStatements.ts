/** Adds the kind `protectedMedia`. SQLite changes a check constraint only by rebuilding the table. */
export const PROTECTED_MEDIA_STATEMENTS: readonly string[] = [
    'alter table sitePermissions rename to previousSitePermissions',
    `create table sitePermissions (
        spaceId text not null,
        origin text not null,
        kind text not null check (
            kind in ('camera', 'mic', 'location', 'protectedMedia', 'notifications', 'popups', 'blocking')
        ),
        value text not null check (value in ('allow', 'deny')),
        primary key (spaceId, origin, kind)
    ) strict, without rowid`,
    'insert into sitePermissions select spaceId, origin, kind, value from previousSitePermissions',
    'drop table previousSitePermissions',
];
