import type { PullRequest, PullResponse } from '../src/types/syncClient';
import { MAX_PAGE_RECORD_COUNT, takePage } from '../src/utils/sync/syncProtocol';
import { formatChangeToken, verifyChangeToken } from './changeToken';
import { type Database, WIRE_RECORD_COLUMNS } from './database';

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
        .executeTakeFirstOrThrow();

    const page = takePage(rows);
    const pulledChangeNumber = page.at(-1)?.changeNumber ?? previousChangeNumber;
    return {
        records: page.map(({ changeNumber: _changeNumber, ...record }) => record),
        changeToken: formatChangeToken({ pulledChangeNumber, commitId: lastCommitId }),
        hasMore: page.length < rows.length,
        serverTime: Date.now(),
    };
}
