/** `userId` is for `getCredentialState`, and is empty on Android. */
export type IdTokenResult =
    { status: 'issued'; idToken: string; userId: string } | { status: 'noAccount' } | { status: 'cancelled' };

/** `revoked` also covers a device that has another account now. Android, and any error, give `unknown`. */
export type CredentialState = 'authorized' | 'revoked' | 'unknown';

/** The device's cloud account, which supplies the user's identity for sync. */
export interface CloudAccount {
    /** User-facing, for example "Apple Account". */
    providerName: string;
    /** May show system UI, so call it only in response to a tap. */
    requestIdToken(): Promise<IdTokenResult>;
    /** Shows no UI, and never rejects. */
    getCredentialState(userId: string): Promise<CredentialState>;
}
