/** The sync server's https base URL. A build that leaves it empty has no sync. */
export const SYNC_SERVER_URL: string = '';

/** The OAuth web client id that Android requests Google ID tokens for: the audience that the sync server expects. */
export const GOOGLE_CLIENT_ID: string = '';
