import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { createAccountDeletedError } from './accounts';
import type { Database } from './database';
import { HttpError } from './httpError';
import type { Identity, IdTokenVerifier } from './idTokenVerifier';

const IS_OVER_MAX_AGE = sql<boolean>`created_at < now() - interval '1 year'`;
const IS_EXPIRED = sql<boolean>`(last_used_at < now() - interval '60 days' OR ${IS_OVER_MAX_AGE})`;

interface TokenHashes {
    tokenHash: string;
    /** Recognizes an ended token under another encoding of its signature, which would verify too. */
    claimsHash: string;
}

function parseBearerToken(authorizationHeader = ''): string {
    const idToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
    if (!idToken) {
        throw new HttpError(401, 'unauthorized', 'Authorization header must be "Bearer <ID token>"');
    }
    return idToken;
}

function hashToken(idToken: string): TokenHashes {
    const hashText = (text: string): string => createHash('sha256').update(text).digest('hex');
    const [, claims = ''] = idToken.split('.');
    return { tokenHash: hashText(idToken), claimsHash: hashText(claims) };
}

/** Returns the account id of a registration that has neither expired nor ended, and restarts its idle period. */
async function refreshRegistration(database: Database, { tokenHash, claimsHash }: TokenHashes): Promise<number | null> {
    const registration = await database
        .updateTable('deviceRegistrations')
        .set({ lastUsedAt: sql`now()`, claimsHash })
        .where('tokenHash', '=', tokenHash)
        .where(({ not }) => not(IS_EXPIRED))
        .returning('accountId')
        .executeTakeFirst();
    return registration?.accountId ?? null;
}

async function assertNotEnded(database: Database, { tokenHash, claimsHash }: TokenHashes): Promise<void> {
    const registration = await database
        .selectFrom('deviceRegistrations')
        .select('endReason')
        .where(({ or }) => or({ tokenHash, claimsHash }))
        .where('endReason', 'is not', null)
        .executeTakeFirst();
    if (registration?.endReason === 'accountDeleted') {
        throw createAccountDeletedError();
    }
    if (registration) {
        throw new HttpError(401, 'unauthorized', "The ID token's device registration has ended");
    }
}

/** Returns the account id, creating the account at its first registration. */
async function createRegistration(transaction: Database, hashes: TokenHashes, identity: Identity): Promise<number> {
    const { id: accountId } = await transaction
        .insertInto('accounts')
        .values(identity)
        // DO NOTHING would neither return nor lock the row of an existing account.
        .onConflict(conflict => conflict.columns(['issuer', 'subject']).doUpdateSet(identity))
        .returning('id')
        .executeTakeFirstOrThrow();
    await transaction.deleteFrom('deviceRegistrations').where('accountId', '=', accountId).where(IS_EXPIRED).execute();
    await transaction
        .insertInto('deviceRegistrations')
        .values({ ...hashes, accountId })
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
    authorizationHeader?: string,
): Promise<number> {
    const idToken = parseBearerToken(authorizationHeader);
    const hashes = hashToken(idToken);
    const accountId = await refreshRegistration(database, hashes);
    if (accountId !== null) {
        return accountId;
    }
    await assertNotEnded(database, hashes);
    const identity = await verifyIdToken(idToken);
    if (!identity) {
        throw new HttpError(401, 'unauthorized', 'ID token has no device registration, and is invalid or expired');
    }
    await database.deleteFrom('deviceRegistrations').where('accountId', 'is', null).where(IS_OVER_MAX_AGE).execute();
    return database.transaction().execute(transaction => createRegistration(transaction, hashes, identity));
}

/** Ends the registration of an authenticated request. Its row stays, so that the token cannot register again. */
export async function unregisterDevice(database: Database, authorizationHeader?: string): Promise<void> {
    await database
        .updateTable('deviceRegistrations')
        .set({ accountId: null, endReason: 'unregistered' })
        .where('claimsHash', '=', hashToken(parseBearerToken(authorizationHeader)).claimsHash)
        .execute();
}
