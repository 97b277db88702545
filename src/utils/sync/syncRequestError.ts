/**
 * - `unreachable`: no connection to the server.
 * - `timeout`: no complete response within the request timeout.
 * - `unauthorized`: HTTP 401; the device needs a new ID token.
 * - `accountDeleted`: HTTP 401 after a device erased the account.
 * - `credentialRevoked`: not sent, because the platform says that the cloud account is revoked or has changed.
 * - `tokenUnreadable`: not sent, because the ID token cannot be read now, as on a locked iPhone.
 * - `unknownCommit`: HTTP 409; the server's database was restored, so the device must resync in full.
 * - `refused`: any other HTTP error, or a response that does not follow the protocol.
 */
export type SyncRequestErrorKind =
    | 'unreachable'
    | 'timeout'
    | 'unauthorized'
    | 'accountDeleted'
    | 'credentialRevoked'
    | 'tokenUnreadable'
    | 'unknownCommit'
    | 'refused';

export class SyncRequestError extends Error {
    readonly kind: SyncRequestErrorKind;

    constructor(kind: SyncRequestErrorKind, message: string) {
        super(message);
        this.kind = kind;
    }
}

/** True if the server will never accept the request's ID token again. */
export function isTokenRefusal(error: unknown): error is SyncRequestError {
    return error instanceof SyncRequestError && (error.kind === 'unauthorized' || error.kind === 'accountDeleted');
}
