import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import type { PullResponse, PushResponse, WireRecord } from '../../types/syncClient';

export const MAX_PAGE_RECORD_COUNT = 500;
const MAX_PAGE_BYTES = 1_000_000;
export const MAX_PAYLOAD_LENGTH = 65_536;

// A PostgreSQL text column cannot hold these. JSON.stringify escapes both, so only a faulty client sends them.
const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/u;

const recordIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const wireRecordSchema: z.ZodType<WireRecord> = z.object({
    type: z.string().regex(/^[A-Za-z]{1,32}$/),
    id: recordIdSchema,
    updatedAt: z.int().nonnegative(),
    changeId: z.string().regex(/^[A-Za-z0-9-]{0,64}$/),
    deleted: z.boolean(),
    payloadVersion: z.int32().positive(),
    payload: z
        .string()
        .max(MAX_PAYLOAD_LENGTH)
        .refine(payload => !NUL_OR_LONE_SURROGATE.test(payload), 'Contains an unescaped NUL or lone surrogate'),
});

export const pullRequestSchema = z.object({ changeToken: z.string().max(128).nullable() });

/** Leaves the records unchecked, so that an invalid one is rejected by itself. */
export const pushRequestSchema = pullRequestSchema.extend({
    records: z.array(z.unknown()).max(MAX_PAGE_RECORD_COUNT),
    isInsertOnly: z.boolean().default(false),
});

export const pullResponseSchema: z.ZodType<PullResponse> = z.object({
    records: z.array(wireRecordSchema),
    changeToken: z.string(),
    hasMore: z.boolean(),
    serverTime: z.int(),
});

export const pushResponseSchema: z.ZodType<PushResponse> = z.object({
    results: z.array(
        z.discriminatedUnion('status', [
            z.object({ status: z.literal('accepted') }),
            z.object({ status: z.literal('superseded'), record: wireRecordSchema }),
            z.object({
                status: z.literal('rejected'),
                reason: z.enum(['invalidRecord', 'futureStamp', 'recordLimit']),
                message: z.string(),
            }),
        ]),
    ),
    changeToken: z.string(),
    serverTime: z.int(),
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
