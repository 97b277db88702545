import type { PullRequest, PullResponse } from '../src/types/syncClient';
import { MAX_PAGE_RECORD_COUNT, takePage } from '../src/utils/sync/syncProtocol';
import { createAccountDeletedError } from './accounts';
import { formatChangeToken, verifyChangeToken } from './changeToken';
import { type Database, WIRE_RECORD_COLUMNS } from './database';

/** A push without a response is newer than `pulledChangeNumber`, which bounds the scan. */
async function readStoredRecordKeys(
    database: Database,
    accountId: number,
    pulledChangeNumber: number,
    pushId: string,
): Promise<string[]> {
    const commits = await database
        .selectFrom('commits')
        .select('recordKeys')
        .where('accountId', '=', accountId)
        .where('lastChangeNumber', '>', pulledChangeNumber)
        .where('pushId', '=', pushId)
        .execute();
    return commits.flatMap(({ recordKeys }) => recordKeys);
}

export async function pullChanges(database: Database, accountId: number, request: PullRequest): Promise<PullResponse> {
    const previousChangeNumber = await verifyChangeToken(database, accountId, request.changeToken);
    const rows = await database
        .selectFrom('records')
        .select([...WIRE_RECORD_COLUMNS, 'changeNumber'])
        .where('accountId', '=', accountId)
        .where('changeNumber', '>', previousChangeNumber)
        .orderBy('changeNumber')
        .limit(MAX_PAGE_RECORD_COUNT + 1)
        .execute();
    // Read after the rows, so that the commit is at least as new as each of them.
    const { lastCommitId } = await database
        .selectFrom('accounts')
        .select('lastCommitId')
        .where('id', '=', accountId)
        .executeTakeFirstOrThrow(createAccountDeletedError);

    const page = takePage(rows);
    const pulledChangeNumber = page.at(-1)?.changeNumber ?? previousChangeNumber;
    return {
        records: page.map(({ changeNumber: _changeNumber, ...record }) => record),
        changeToken: formatChangeToken({ pulledChangeNumber, commitId: lastCommitId }),
        hasMore: page.length < rows.length,
        serverTime: Date.now(),
        storedRecordKeys: request.pendingPushId
            ? await readStoredRecordKeys(database, accountId, previousChangeNumber, request.pendingPushId)
            : undefined,
    };
}
