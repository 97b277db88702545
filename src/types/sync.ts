export type SyncStatus = 'off' | 'idle' | 'syncing' | 'error' | 'noCloudAccount';

/** Why sync turned itself off. */
export type SyncDisabledReason = 'accountDeleted' | 'credentialRevoked';

/** What a device remembers about sync between launches. */
export interface StoredSyncState {
    isEnabled: boolean;
    disabledReason: SyncDisabledReason | null;
    /** The issuer and subject of the account that the other fields describe. Kept while sync is off. */
    accountKey: string | null;
    /** For `CloudAccount.getCredentialState`. */
    cloudUserId: string | null;
    changeToken: string | null;
    /** The `pushId` of the last push, until its response has been applied. */
    pendingPushId: string | null;
    /** False until the first pull from this account has been applied. */
    hasPulled: boolean;
    /** The records whose version on the server this release cannot read. */
    skippedRecordIds: string[];
    lastSyncAt: number | null;
}

/** A Space that another device deleted, and that has logins, saved pages or downloads which that device lacked. */
export interface UnconfirmedSpaceDeletion {
    spaceId: string;
    name: string;
    loginCount: number;
    unseenPageCount: number;
    downloadCount: number;
}
