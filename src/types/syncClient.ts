import type { SyncedRecord } from './records';

/** One version of a record as it travels between a device and the sync server. */
export interface WireRecord extends SyncedRecord {
    /** The record's table name. Not a union, so that an older peer can carry or skip a newer type. */
    type: string;
    payloadVersion: number;
    /** JSON text that the server stores without parsing. */
    payload: string;
}

export interface PullRequest {
    /** Null requests every record of the account. */
    changeToken: string | null;
    /** The `pushId` of a push that got no response. */
    pendingPushId?: string | null;
}

export interface PullResponse {
    records: WireRecord[];
    changeToken: string;
    hasMore: boolean;
    serverTime: number;
    /** The `type/id` of each record that the push with `pendingPushId` stored. */
    storedRecordKeys?: string[];
}

export interface PushedRecord extends WireRecord {
    /**
     * The `changeId` of the version that this one was made from, or null if the device knows of none. Any other stored
     * version supersedes this one, so that the device can merge the two. Without the field, the newer version wins.
     */
    baseChangeId?: string | null;
}

export interface PushRequest {
    changeToken: string | null;
    records: PushedRecord[];
    /** When true, a stored version always wins. */
    isInsertOnly?: boolean;
    /** A UUID by which a later pull can ask what this push stored. */
    pushId?: string;
}

export type RejectionReason = 'invalidRecord' | 'futureStamp' | 'recordLimit';

/** `accepted` also answers a version that the server already holds. `superseded` carries the stored version. */
export type PushResult =
    | { status: 'accepted' }
    | { status: 'superseded'; record: WireRecord }
    | { status: 'rejected'; reason: RejectionReason; message: string };

export interface PushResponse {
    /** One result per record of the request, in the same order. */
    results: PushResult[];
    changeToken: string;
    serverTime: number;
}

/** All methods reject with a `SyncRequestError`. */
export interface SyncClient {
    pull(idToken: string, request: PullRequest): Promise<PullResponse>;
    push(idToken: string, request: PushRequest): Promise<PushResponse>;
    /** Ends the token's registration for good. */
    unregisterDevice(idToken: string): Promise<unknown>;
    /** Erases the account with its records, and ends the registration of each of its devices. */
    deleteAccount(idToken: string): Promise<unknown>;
}
