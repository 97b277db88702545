/** Adds `protectedMedia`, `contentMode` and `certificate`. SQLite changes a constraint only by rebuilding the table. */
export const SITE_CHOICE_STATEMENTS: readonly string[] = [
    'alter table sitePermissions rename to previousSitePermissions',
    `create table sitePermissions (
        spaceId text not null,
        origin text not null,
        kind text not null,
        value text not null,
        primary key (spaceId, origin, kind),
        check (
            case kind
                when 'contentMode' then value in ('mobile', 'desktop')
                when 'certificate' then length(value) = 64
                else kind in ('camera', 'mic', 'location', 'protectedMedia', 'notifications', 'popups', 'blocking')
                    and value in ('allow', 'deny')
            end
        )
    ) strict, without rowid`,
    'insert into sitePermissions select spaceId, origin, kind, value from previousSitePermissions',
    'drop table previousSitePermissions',
];
