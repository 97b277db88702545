import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import type { PushResponse, WireRecord } from '../src/types/syncClient';
import { type pushRequestSchema, pushedRecordSchema } from '../src/utils/sync/syncProtocol';
import { formatChangeToken, verifyChangeToken } from './changeToken';
import { type Database, WIRE_RECORD_COLUMNS } from './database';
import { planPush, type PushPlan } from './planPush';

/** A device that falls more changes behind than this finds its commit pruned, and resyncs in full. */
const RETAINED_CHANGE_COUNT = 100_000;

interface Account {
    id: number;
    lastChangeNumber: number;
    lastCommitId: string;
    recordCount: number;
}

/** The row lock makes an account's changes commit in the order of their numbers, so that a reader skips none. */
function lockAccount(transaction: Database, accountId: number): Promise<Account> {
    return transaction
        .selectFrom('accounts')
        .select(['id', 'lastChangeNumber', 'lastCommitId', 'recordCount'])
        .where('id', '=', accountId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
}

function readRecords(transaction: Database, accountId: number, recordIds: string[]): Promise<WireRecord[]> {
    return transaction
        .selectFrom('records')
        .select(WIRE_RECORD_COLUMNS)
        .where('accountId', '=', accountId)
        .where('id', '=', ({ fn, val }) => fn.any(val(recordIds)))
        .execute();
}

/** Returns the id of the new commit. */
async function writeCommit(transaction: Database, account: Account, plan: PushPlan): Promise<string> {
    const accountId = account.id;
    const commitId = randomUUID();
    const lastChangeNumber = account.lastChangeNumber + plan.recordsToWrite.length;
    const rows = plan.recordsToWrite.map((record, index) => ({
        ...record,
        accountId,
        changeNumber: account.lastChangeNumber + index + 1,
    }));

    await transaction
        .insertInto('records')
        .values(rows)
        .onConflict(conflict =>
            conflict.columns(['accountId', 'id', 'type']).doUpdateSet(({ ref }) => ({
                changeNumber: ref('excluded.changeNumber'),
                updatedAt: ref('excluded.updatedAt'),
                changeId: ref('excluded.changeId'),
                deleted: ref('excluded.deleted'),
                payloadVersion: ref('excluded.payloadVersion'),
                payload: ref('excluded.payload'),
            })),
        )
        .execute();
    await transaction.insertInto('commits').values({ accountId, id: commitId, lastChangeNumber }).execute();
    await transaction
        .deleteFrom('commits')
        .where('accountId', '=', accountId)
        .where('lastChangeNumber', '<', lastChangeNumber - RETAINED_CHANGE_COUNT)
        .execute();
    await transaction
        .updateTable('accounts')
        .set({ lastChangeNumber, lastCommitId: commitId, recordCount: account.recordCount + plan.insertedRecordCount })
        .where('id', '=', accountId)
        .execute();
    return commitId;
}

export function pushChanges(
    database: Database,
    accountId: number,
    request: v.InferOutput<typeof pushRequestSchema>,
    maxRecordCount: number,
): Promise<PushResponse> {
    const parsedRecords = request.records.map(record => v.safeParse(pushedRecordSchema, record));
    const recordIds = parsedRecords.flatMap(result => (result.success ? result.output.id : []));

    return database.transaction().execute(async transaction => {
        const account = await lockAccount(transaction, accountId);
        const pulledChangeNumber = await verifyChangeToken(transaction, accountId, request.changeToken);
        const serverTime = Date.now();
        const plan = planPush(parsedRecords, {
            storedRecords: await readRecords(transaction, accountId, recordIds),
            remainingRecordCount: maxRecordCount - account.recordCount,
            serverTime,
            isInsertOnly: request.isInsertOnly,
        });
        const writeCount = plan.recordsToWrite.length;
        const commitId = writeCount > 0 ? await writeCommit(transaction, account, plan) : account.lastCommitId;
        // A device that had pulled every earlier change need not pull its own.
        const isUpToDate = pulledChangeNumber === account.lastChangeNumber;
        const changeToken = formatChangeToken({
            pulledChangeNumber: isUpToDate ? pulledChangeNumber + writeCount : pulledChangeNumber,
            commitId,
        });
        return { results: plan.results, changeToken, serverTime };
    });
}
