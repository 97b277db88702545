/** One version of a record as it travels between a device and the sync server. */
export interface WireRecord {
    type: string;
    id: string;
    updatedAt: number;
    changeId: string;
    deleted: boolean;
    payloadVersion: number;
    /** JSON text that the server stores without parsing. */
    payload: string;
}

export interface PullRequest {
    changeToken: string | null;
}

export interface PullResponse {
    records: WireRecord[];
    changeToken: string;
    hasMore: boolean;
    serverTime: number;
}

export interface PushRequest {
    changeToken: string | null;
    records: WireRecord[];
}

export interface PushResponse {
    changeToken: string;
    serverTime: number;
}

export interface SyncClient {
    pull(idToken: string, request: PullRequest): Promise<PullResponse>;
    push(idToken: string, request: PushRequest): Promise<PushResponse>;
}
