import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { openDatabase } from '../../server/database';
import { buildWireRecord } from '../fixtures/wireRecords';
import { addTestCleanup, runTestCleanups } from '../support/testCleanups';
import { startTestServer, type TestServer } from './support/testServer';

/** More than the pool's 10 connections. */
const BLOCKED_PUSH_COUNT = 12;
const POLL_INTERVAL_MS = 20;

jest.setTimeout(60_000);
afterEach(runTestCleanups);

/** Opens the database as a second instance does, and stops in a transaction that holds an account's row lock. */
async function startWithStalledInstance() {
    // The stalled connection logs that PostgreSQL ended it.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const server = await startTestServer();
    const idToken = await server.createAccountToken();
    const pushRecord = (token = idToken) =>
        server.client.push(token, { changeToken: null, records: [buildWireRecord()] });
    await pushRecord();

    const database = openDatabase(server.databaseUrl);
    const stall = new EventEmitter();
    const stalledTransaction = database.transaction().execute(async transaction => {
        await transaction.selectFrom('accounts').select('id').forNoKeyUpdate().execute();
        stall.emit('started');
        await once(stall, 'ended');
    });
    addTestCleanup(async () => {
        stall.emit('ended');
        await Promise.allSettled([stalledTransaction]);
        await database.destroy();
        await server.close();
        consoleError.mockRestore();
    });
    await once(stall, 'started');
    return { server, pushRecord };
}

async function waitForSessionCount({ database }: TestServer, condition: string, expectedCount: number) {
    const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND ${condition}`;
    while ((await database.query(query)).rowCount !== expectedCount) {
        await setTimeout(POLL_INTERVAL_MS);
    }
}

it('serves another account while pushes to the locked one fill the pool', async () => {
    const { server, pushRecord } = await startWithStalledInstance();
    const blockedPushes = Promise.allSettled(Array.from({ length: BLOCKED_PUSH_COUNT }, () => pushRecord()));
    await waitForSessionCount(server, "wait_event_type = 'Lock'", 10);

    const { results } = await pushRecord(await server.createAccountToken());

    expect(results).toEqual([{ status: 'accepted' }]);
    await blockedPushes;
});

it('answers 503 to a push to the locked account', async () => {
    const { pushRecord } = await startWithStalledInstance();

    await expect(pushRecord()).rejects.toThrow('HTTP status 503');
});

it('accepts pushes to the account again while the instance is still stalled', async () => {
    const { server, pushRecord } = await startWithStalledInstance();

    await waitForSessionCount(server, "state = 'idle in transaction'", 0);

    expect(await pushRecord()).toMatchObject({ results: [{ status: 'accepted' }] });
});
