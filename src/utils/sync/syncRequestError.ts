/**
 * - `unreachable`: no connection to the server.
 * - `timeout`: no complete response within the request timeout.
 * - `unauthorized`: HTTP 401; the device needs a new ID token.
 * - `unknownCommit`: HTTP 409; the server's database was restored, so the device must resync in full.
 * - `refused`: any other HTTP error, or a response that does not follow the protocol.
 */
export type SyncRequestErrorKind = 'unreachable' | 'timeout' | 'unauthorized' | 'unknownCommit' | 'refused';

export class SyncRequestError extends Error {
    readonly kind: SyncRequestErrorKind;

    constructor(kind: SyncRequestErrorKind, message: string) {
        super(message);
        this.kind = kind;
    }
}
