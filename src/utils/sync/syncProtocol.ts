import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import type { PullResponse, PushedRecord, PushResponse, WireRecord } from '../../types/syncClient';
import { createIntegerSchema } from '../integerSchema';

export const MAX_PAGE_RECORD_COUNT = 500;
const MAX_PAGE_BYTES = 1_000_000;
export const MAX_PAYLOAD_LENGTH = 65_536;

// A PostgreSQL text column cannot hold these. JSON.stringify escapes both, so only a faulty client sends them.
const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/u;

const recordIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));
export const changeIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{0,64}$/));

const wireRecordSchema = v.object({
    type: v.pipe(v.string(), v.regex(/^[A-Za-z]{1,32}$/)),
    id: recordIdSchema,
    updatedAt: createIntegerSchema(0),
    changeId: changeIdSchema,
    deleted: v.boolean(),
    payloadVersion: createIntegerSchema(1, 2 ** 31 - 1),
    payload: v.pipe(
        v.string(),
        v.maxLength(MAX_PAYLOAD_LENGTH),
        v.check(payload => !NUL_OR_LONE_SURROGATE.test(payload), 'Contains an unescaped NUL or lone surrogate'),
    ),
});

export const pushedRecordSchema: v.GenericSchema<unknown, PushedRecord> = v.object({
    ...wireRecordSchema.entries,
    baseChangeId: v.nullish(changeIdSchema),
});

const changeTokenSchema = v.nullable(v.pipe(v.string(), v.maxLength(128)));
const pushIdSchema = v.nullish(v.pipe(v.string(), v.uuid()));

export const pullRequestSchema = v.object({ changeToken: changeTokenSchema, pendingPushId: pushIdSchema });

/** Leaves the records unchecked, so that an invalid one is rejected by itself. */
export const pushRequestSchema = v.object({
    changeToken: changeTokenSchema,
    pushId: pushIdSchema,
    records: v.pipe(v.array(v.unknown()), v.maxLength(MAX_PAGE_RECORD_COUNT)),
    isInsertOnly: v.optional(v.boolean(), false),
});

export const pullResponseSchema: v.GenericSchema<unknown, PullResponse> = v.object({
    records: v.array(wireRecordSchema),
    changeToken: v.string(),
    hasMore: v.boolean(),
    serverTime: createIntegerSchema(),
    storedRecordKeys: v.optional(v.array(v.string())),
});

export const pushResponseSchema: v.GenericSchema<unknown, PushResponse> = v.object({
    results: v.array(
        v.variant('status', [
            v.object({ status: v.literal('accepted') }),
            v.object({ status: v.literal('superseded'), record: wireRecordSchema }),
            v.object({
                status: v.literal('rejected'),
                reason: v.picklist(['invalidRecord', 'futureStamp', 'recordLimit']),
                message: v.string(),
            }),
        ]),
    ),
    changeToken: v.string(),
    serverTime: createIntegerSchema(),
});

/** Identifies a record within an account. */
export function getRecordKey({ type, id }: Pick<WireRecord, 'type' | 'id'>): string {
    return `${type}/${id}`;
}

/** Returns the longest prefix of `records` that fits in one request or response. */
export function takePage<Item extends WireRecord>(records: readonly Item[]): Item[] {
    const page: Item[] = [];
    let byteCount = 0;
    for (const record of records.slice(0, MAX_PAGE_RECORD_COUNT)) {
        byteCount += utf8fromStringLoose(JSON.stringify(record)).length;
        if (byteCount > MAX_PAGE_BYTES) {
            break;
        }
        page.push(record);
    }
    return page;
}
