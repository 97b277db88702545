import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** DATABASE_URL, or the maintenance database of the local PostgreSQL. */
function getAdminUrl(): string {
    const username = encodeURIComponent(process.env.PGUSER || userInfo().username);
    return process.env.DATABASE_URL || `postgres://${username}@127.0.0.1:5432/postgres`;
}

async function runAdminQuery(sql: string, parameters: string[] = []): Promise<QueryResult> {
    const client = new Client({ connectionString: getAdminUrl(), connectionTimeoutMillis: 5000 });
    await client.connect();
    try {
        return await client.query(sql, parameters);
    } finally {
        await client.end();
    }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
    const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) {
        await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
    const url = new URL(getAdminUrl());
    url.pathname = `/${databaseName}`;
    return url.href;
}

export async function dropDatabase(databaseName: string): Promise<void> {
    await runAdminQuery(`DROP DATABASE ${escapeIdentifier(databaseName)}`);
}
