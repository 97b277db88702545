export interface RecoveryTables {
    /** Holds one `RecoveryReport`, as JSON, from a recovery until the user has read it. */
    recoveryReports: { report: string };
    /** The earlier value of each time that was clamped because it lay in the future. */
    clampedTimes: { columnName: string; recordId: string | number; originalTime: number; clampedTime: number };
}
