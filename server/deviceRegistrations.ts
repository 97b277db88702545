import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from './database';
import { HttpError } from './httpError';
import type { Identity, IdTokenVerifier } from './idTokenVerifier';

const IS_EXPIRED = sql<boolean>`(last_used_at < now() - interval '60 days' OR created_at < now() - interval '1 year')`;

/** Returns the account id of an unexpired registration, and restarts its idle period. */
async function refreshRegistration(database: Database, tokenHash: string): Promise<number | undefined> {
    const registration = await database
        .updateTable('deviceRegistrations')
        .set({ lastUsedAt: sql`now()` })
        .where('tokenHash', '=', tokenHash)
        .where(({ not }) => not(IS_EXPIRED))
        .returning('accountId')
        .executeTakeFirst();
    return registration?.accountId;
}

/** Returns the account id, creating the account at its first registration. */
async function createRegistration(database: Database, tokenHash: string, identity: Identity): Promise<number> {
    const { id: accountId } = await database
        .insertInto('accounts')
        .values(identity)
        // DO NOTHING would return no row for an existing account.
        .onConflict(conflict => conflict.columns(['issuer', 'subject']).doUpdateSet(identity))
        .returning('id')
        .executeTakeFirstOrThrow();
    await database.deleteFrom('deviceRegistrations').where('accountId', '=', accountId).where(IS_EXPIRED).execute();
    await database
        .insertInto('deviceRegistrations')
        .values({ tokenHash, accountId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    return accountId;
}

/**
 * Returns the account id for an Authorization header, or throws HTTP 401. A phone cannot renew an ID token
 * silently, so a token is verified on first use only; after that its SHA-256 hash identifies the device.
 */
export async function authenticateDevice(
    database: Database,
    verifyIdToken: IdTokenVerifier,
    authorizationHeader = '',
): Promise<number> {
    const idToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
    if (!idToken) {
        throw new HttpError(401, 'unauthorized', 'Authorization header must be "Bearer <ID token>"');
    }
    const tokenHash = createHash('sha256').update(idToken).digest('hex');
    const accountId = await refreshRegistration(database, tokenHash);
    if (accountId !== undefined) {
        return accountId;
    }
    const identity = await verifyIdToken(idToken);
    if (!identity) {
        throw new HttpError(401, 'unauthorized', 'ID token has no device registration, and is invalid or expired');
    }
    return createRegistration(database, tokenHash, identity);
}
