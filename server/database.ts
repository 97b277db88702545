import { CamelCasePlugin, type Generated, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { WireRecord } from '../src/types/syncClient';

interface DatabaseSchema {
    accounts: {
        id: Generated<number>;
        issuer: string;
        subject: string;
        lastChangeNumber: Generated<number>;
        lastCommitId: Generated<string>;
        recordCount: Generated<number>;
    };
    deviceRegistrations: {
        tokenHash: string;
        accountId: number;
        createdAt: Generated<Date>;
        lastUsedAt: Generated<Date>;
    };
    commits: { accountId: number; id: string; lastChangeNumber: number };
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

export function openDatabase(databaseUrl: string): Database {
    const typeOverrides = new TypeOverrides();
    // Every bigint column holds a counter or a millisecond timestamp, so its values are safe integers.
    typeOverrides.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        types: typeOverrides,
    });
    // An error event without a listener ends the process. The pool repeats the event of an idle client.
    pool.on('connect', client => client.on('error', error => console.error(`Database connection: ${error.message}`)));
    pool.on('error', () => undefined);
    return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
