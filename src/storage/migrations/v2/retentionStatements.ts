export const RETENTION_STATEMENTS: readonly string[] = [
    `create table retentionPolicies (
        spaceId text primary key,
        period text not null check (period in ('month', 'year')),
        checkedAt integer not null,
        uncountedMs integer not null,
        gapEndedAt integer not null
    ) strict`,
];
