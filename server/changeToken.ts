import { NIL, validate as isUuid } from 'uuid';
import type { Database } from './database';
import { HttpError } from './httpError';

interface ChangeToken {
    /** The device has pulled every change up to this number. */
    pulledChangeNumber: number;
    /** The account's last commit when the token was issued; the nil UUID before its first commit. */
    commitId: string;
}

export function formatChangeToken({ pulledChangeNumber, commitId }: ChangeToken): string {
    return `${pulledChangeNumber}.${commitId}`;
}

async function hasCommit(database: Database, accountId: number, commitId: string): Promise<boolean> {
    const commit = await database
        .selectFrom('commits')
        .select('id')
        .where('accountId', '=', accountId)
        .where('id', '=', commitId)
        .executeTakeFirst();
    return commit !== undefined;
}

/** Returns the token's `pulledChangeNumber`. Throws HTTP 409 unless the token names a commit of this account. */
export async function verifyChangeToken(
    database: Database,
    accountId: number,
    changeToken: string | null,
): Promise<number> {
    if (changeToken === null) {
        return 0;
    }
    const [, pulledChangeNumber, commitId] = /^(\d{1,15})\.(.+)$/.exec(changeToken) ?? [];
    if (commitId === NIL || (isUuid(commitId) && (await hasCommit(database, accountId, commitId)))) {
        return Number(pulledChangeNumber);
    }
    throw new HttpError(409, 'unknownCommit', 'changeToken names an unknown commit; resync with changeToken=null');
}
