export type RecoveredDataKind =
    | 'logins'
    | 'savedPages'
    | 'folders'
    | 'todayTabs'
    | 'archivedTabs'
    | 'history'
    | 'sitePermissions'
    | 'searchEngines';

export interface RecoveryCount {
    kind: RecoveredDataKind;
    keptCount: number;
    /** Null if the damage hides how many there were. */
    lostCount: number | null;
}

export interface RecoveryReport {
    counts: RecoveryCount[];
    /** False also if the damage turned sync off. */
    isSyncEnabled: boolean;
}
