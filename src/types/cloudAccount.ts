export type IdTokenResult = { status: 'issued'; idToken: string } | { status: 'noAccount' } | { status: 'cancelled' };

/** The device's cloud account, which supplies the user's identity for sync. */
export interface CloudAccount {
    /** User-facing, for example "Apple Account". */
    providerName: string;
    /** May show system UI, so call it only in response to a tap. */
    requestIdToken(): Promise<IdTokenResult>;
}
