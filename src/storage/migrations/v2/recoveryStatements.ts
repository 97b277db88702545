export const RECOVERY_STATEMENTS: readonly string[] = [
    'create table recoveryReports (report text not null) strict',
    `create table clampedTimes (
        columnName text not null,
        recordId any not null,
        originalTime integer not null,
        clampedTime integer not null,
        primary key (columnName, recordId)
    ) strict`,
];
