export const RETENTION_STATEMENTS: readonly string[] = [
    `create table retentionPolicies (
        spaceId text primary key,
        period text not null check (period in ('month', 'year')),
        trustedTime integer not null,
        checkedAt integer not null
    ) strict`,
];
