import type { Database } from './database';
import { HttpError } from './httpError';

export interface Account {
    id: number;
    lastChangeNumber: number;
    lastCommitId: string;
    recordCount: number;
    tombstoneCount: number;
}

/** The status is 401, to which a release 1 client answers by offering to reconnect. */
export function createAccountDeletedError(): HttpError {
    return new HttpError(401, 'accountDeleted', "The ID token's account has been deleted");
}

/** The row lock makes an account's changes commit in the order of their numbers, so that a reader skips none. */
export function lockAccount(transaction: Database, accountId: number): Promise<Account> {
    return transaction
        .selectFrom('accounts')
        .select(['id', 'lastChangeNumber', 'lastCommitId', 'recordCount', 'tombstoneCount'])
        .where('id', '=', accountId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(createAccountDeletedError);
}

/** Leaves only the hashes of the account's tokens, which no longer name an account. */
export function deleteAccount(database: Database, accountId: number): Promise<void> {
    return database.transaction().execute(async transaction => {
        await lockAccount(transaction, accountId);
        await transaction
            .updateTable('deviceRegistrations')
            .set({ accountId: null, endReason: 'accountDeleted' })
            .where('accountId', '=', accountId)
            .execute();
        await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
    });
}
