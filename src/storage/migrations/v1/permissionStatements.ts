export const PERMISSION_STATEMENTS: readonly string[] = [
    `create table sitePermissions (
        spaceId text not null,
        origin text not null,
        kind text not null check (kind in ('camera', 'mic', 'location', 'notifications', 'popups', 'blocking')),
        value text not null check (value in ('allow', 'deny')),
        primary key (spaceId, origin, kind)
    ) strict, without rowid`,
];
