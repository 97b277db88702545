import { CamelCasePlugin, type Generated, Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig, TypeOverrides, types } from 'pg';
import type { WireRecord } from '../src/types/syncClient';

export type RegistrationEndReason = 'unregistered' | 'accountDeleted';

interface DatabaseSchema {
    accounts: {
        id: Generated<number>;
        issuer: string;
        subject: string;
        lastChangeNumber: Generated<number>;
        lastCommitId: Generated<string>;
        /** Excludes tombstones. */
        recordCount: Generated<number>;
        tombstoneCount: Generated<number>;
    };
    deviceRegistrations: {
        tokenHash: string;
        /** Null for a registration that has not been used since release 1. */
        claimsHash: string | null;
        /** Null once the registration has ended. */
        accountId: number | null;
        endReason: RegistrationEndReason | null;
        createdAt: Generated<Date>;
        lastUsedAt: Generated<Date>;
    };
    commits: { accountId: number; id: string; lastChangeNumber: number; pushId: string | null; recordKeys: string[] };
    records: WireRecord & { accountId: number; changeNumber: number };
}

export type Database = Kysely<DatabaseSchema>;

export const WIRE_RECORD_COLUMNS = [
    'type',
    'id',
    'updatedAt',
    'changeId',
    'deleted',
    'payloadVersion',
    'payload',
] as const;

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * A stalled instance loses its transaction, and with it an account's row lock. Meanwhile the requests that wait for
 * that lock give up, so that they cannot fill the pool for as long as `CONNECTION_TIMEOUT_MS`.
 */
const SESSION_TIMEOUTS_MS: PoolConfig = { lock_timeout: 2000, idle_in_transaction_session_timeout: 5000 };

export function openDatabase(databaseUrl: string, poolOverrides: PoolConfig = {}): Database {
    const typeOverrides = new TypeOverrides();
    // Every bigint column holds a counter or a millisecond timestamp, so its values are safe integers.
    typeOverrides.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        types: typeOverrides,
        ...SESSION_TIMEOUTS_MS,
        ...poolOverrides,
    });
    // An error event without a listener ends the process. The pool repeats the event of an idle client.
    pool.on('connect', client => client.on('error', error => console.error(`Database connection: ${error.message}`)));
    pool.on('error', () => undefined);
    return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
