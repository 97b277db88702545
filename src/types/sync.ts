export type SyncStatus = 'off' | 'idle' | 'syncing' | 'error' | 'noCloudAccount';

/** What a device remembers about sync between launches. */
export interface StoredSyncState {
    isEnabled: boolean;
    /** The issuer and subject of the account that the other fields describe. Kept while sync is off. */
    accountKey: string | null;
    changeToken: string | null;
    /** False until the first pull from this account has been applied. */
    hasPulled: boolean;
    /** The records whose version on the server this release cannot read. */
    skippedRecordIds: string[];
    lastSyncAt: number | null;
}

/** A Space that another device deleted, and whose saved logins are still on this device. */
export interface UnconfirmedSpaceDeletion {
    spaceId: string;
    name: string;
    loginCount: number;
}
