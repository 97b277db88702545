import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { PushResponse, WireRecord } from '../src/types/syncClient';
import { getRecordKey, type pushRequestSchema, pushedRecordSchema } from '../src/utils/sync/syncProtocol';
import { type Account, lockAccount } from './accounts';
import { formatChangeToken, verifyChangeToken } from './changeToken';
import { type Database, WIRE_RECORD_COLUMNS } from './database';
import { planPush, type PushPlan } from './planPush';
import type { ServerSettings } from './settings';

/** A device that falls more changes behind than this finds its commit pruned, and resyncs in full. */
const RETAINED_CHANGE_COUNT = 100_000;

type AccountLimits = Pick<ServerSettings, 'maxRecordsPerAccount' | 'maxTombstonesPerAccount'>;

function readRecords(transaction: Database, accountId: number, recordIds: string[]): Promise<WireRecord[]> {
    return transaction
        .selectFrom('records')
        .select(WIRE_RECORD_COLUMNS)
        .where('accountId', '=', accountId)
        .where('id', '=', ({ fn, val }) => fn.any(val(recordIds)))
        .execute();
}

async function writeRecords(transaction: Database, account: Account, records: readonly WireRecord[]): Promise<void> {
    const rows = records.map((record, index) => ({
        ...record,
        accountId: account.id,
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
}

/**
 * Deletes the oldest tombstones, and returns the highest change number among them. Those of Spaces go last, because
 * every new device brings the first-launch Space's id again.
 */
async function pruneTombstones(transaction: Database, accountId: number, pruneCount: number): Promise<number> {
    const { rows } = await sql<{ changeNumber: number }>`
        WITH pruned AS (
            DELETE FROM records WHERE account_id = ${accountId} AND change_number = ANY (ARRAY(
                SELECT change_number FROM records WHERE account_id = ${accountId} AND deleted
                ORDER BY type = 'spaces', change_number LIMIT ${pruneCount}
            ))
            RETURNING change_number
        )
        SELECT coalesce(max(change_number), 0) AS change_number FROM pruned
    `.execute(transaction);
    return rows[0].changeNumber;
}

/** Returns the id of the new commit. */
async function writeCommit(
    transaction: Database,
    account: Account,
    plan: PushPlan,
    pushId: string | null | undefined,
    maxTombstoneCount: number,
): Promise<string> {
    const accountId = account.id;
    const commitId = randomUUID();
    const lastChangeNumber = account.lastChangeNumber + plan.recordsToWrite.length;
    const recordKeys = pushId ? plan.recordsToWrite.map(getRecordKey) : [];
    await writeRecords(transaction, account, plan.recordsToWrite);
    await transaction
        .insertInto('commits')
        .values({ accountId, id: commitId, lastChangeNumber, pushId, recordKeys })
        .execute();

    const tombstoneCount = account.tombstoneCount + plan.tombstoneCountDelta;
    const pruneCount = Math.max(tombstoneCount - maxTombstoneCount, 0);
    const prunedChangeNumber = pruneCount > 0 ? await pruneTombstones(transaction, accountId, pruneCount) : 0;
    // A device that has missed a pruned tombstone loses its commit too, so that its resync makes the devices agree.
    await transaction
        .deleteFrom('commits')
        .where('accountId', '=', accountId)
        .where('lastChangeNumber', '<', Math.max(lastChangeNumber - RETAINED_CHANGE_COUNT, prunedChangeNumber))
        .execute();
    await transaction
        .updateTable('accounts')
        .set({
            lastChangeNumber,
            lastCommitId: commitId,
            recordCount: account.recordCount + plan.recordCountDelta,
            tombstoneCount: tombstoneCount - pruneCount,
        })
        .where('id', '=', accountId)
        .execute();
    return commitId;
}

export function pushChanges(
    database: Database,
    accountId: number,
    request: v.InferOutput<typeof pushRequestSchema>,
    { maxRecordsPerAccount, maxTombstonesPerAccount }: AccountLimits,
): Promise<PushResponse> {
    const parsedRecords = request.records.map(record => v.safeParse(pushedRecordSchema, record));
    const recordIds = parsedRecords.flatMap(result => (result.success ? result.output.id : []));

    return database.transaction().execute(async transaction => {
        const account = await lockAccount(transaction, accountId);
        const pulledChangeNumber = await verifyChangeToken(transaction, accountId, request.changeToken);
        const serverTime = Date.now();
        const plan = planPush(parsedRecords, {
            storedRecords: await readRecords(transaction, accountId, recordIds),
            remainingRecordCount: maxRecordsPerAccount - account.recordCount,
            remainingTombstoneCount: maxTombstonesPerAccount - account.tombstoneCount,
            serverTime,
            isInsertOnly: request.isInsertOnly,
        });
        const writeCount = plan.recordsToWrite.length;
        const commitId =
            writeCount > 0
                ? await writeCommit(transaction, account, plan, request.pushId, maxTombstonesPerAccount)
                : account.lastCommitId;
        // A device that had pulled every earlier change need not pull its own.
        const isUpToDate = pulledChangeNumber === account.lastChangeNumber;
        const changeToken = formatChangeToken({
            pulledChangeNumber: isUpToDate ? pulledChangeNumber + writeCount : pulledChangeNumber,
            commitId,
        });
        return { results: plan.results, changeToken, serverTime };
    });
}
