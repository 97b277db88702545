import { createHash } from 'node:crypto';
import { SERVER_DUMP } from '../fixtures/release1/release1';
import { buildWireRecord } from '../fixtures/wireRecords';
import { addTestCleanup, runTestCleanups } from '../support/testCleanups';
import { startTestServer } from './support/testServer';

/** Of the one account in `SERVER_DUMP`. */
const STORED_RECORD_COUNT = 31;
const LATEST_CHANGE_TOKEN = '37.18440863-d8c1-4a65-bd62-b9412e265480';

afterEach(runTestCleanups);

/** Runs `statements` on the database of release 1, then starts today's server, which migrates it. */
async function migrateRelease1Database(statements = '') {
    const { database, issuer, startInstance, close } = await startTestServer();
    addTestCleanup(close);
    await database.query(`DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${SERVER_DUMP}; ${statements}`);
    const provider = { ...issuer.identityProvider, issuer: 'https://accounts.google.com' };
    const { client } = await startInstance({ IDENTITY_PROVIDERS: JSON.stringify([provider]) });
    return { database, client, idToken: await issuer.issueToken('ada', { iss: provider.issuer }) };
}

it('takes the tombstones out of the record count', async () => {
    const { database } = await migrateRelease1Database('UPDATE records SET deleted = change_number = 37');

    const { rows } = await database.query('SELECT record_count, tombstone_count FROM accounts');

    expect(rows).toEqual([{ record_count: STORED_RECORD_COUNT - 1, tombstone_count: 1 }]);
});

it.each(['accounts.google.com', 'https://accounts.google.com'])('keeps the account stored under %s', async issuer => {
    const { client, idToken } = await migrateRelease1Database(`UPDATE accounts SET issuer = '${issuer}'`);

    expect((await client.pull(idToken, { changeToken: null })).records).toHaveLength(STORED_RECORD_COUNT);
    expect((await client.pull(idToken, { changeToken: LATEST_CHANGE_TOKEN })).records).toEqual([]);
});

describe("a user with an account under each spelling of Google's issuer", () => {
    const SECOND_ACCOUNT_TOKEN = 'registered-token';
    const SECOND_COMMIT_ID = '11111111-1111-4111-8111-111111111111';
    const STATEMENTS = `
        UPDATE accounts SET issuer = 'https://accounts.google.com';
        INSERT INTO accounts OVERRIDING SYSTEM VALUE VALUES (9, 'accounts.google.com', 'ada', 4, '${SECOND_COMMIT_ID}', 4);
        INSERT INTO commits VALUES (9, '${SECOND_COMMIT_ID}', 4);
        INSERT INTO device_registrations VALUES ('${createHash('sha256').update(SECOND_ACCOUNT_TOKEN).digest('hex')}', 9);
        TRUNCATE records;
        INSERT INTO records VALUES
            (1, 'tabs', 'newer-in-first', 1, 20, 'a', false, 1, 'first'),
            (1, 'tabs', 'newer-in-second', 2, 10, 'a', false, 1, 'first'),
            (1, 'tabs', 'deleted-in-second', 3, 20, 'a', false, 1, 'first'),
            (9, 'tabs', 'newer-in-first', 1, 10, 'a', false, 1, 'second'),
            (9, 'tabs', 'newer-in-second', 2, 20, 'a', false, 1, 'second'),
            (9, 'tabs', 'deleted-in-second', 3, 10, 'a', true, 1, ''),
            (9, 'tabs', 'only-in-second', 4, 10, 'a', false, 1, 'second')`;

    it("gives the second account's device the records of both, by the conflict rule", async () => {
        const { client } = await migrateRelease1Database(STATEMENTS);

        const { records } = await client.pull(SECOND_ACCOUNT_TOKEN, { changeToken: null });

        expect(records).toMatchObject([
            { id: 'newer-in-first', payload: 'first' },
            { id: 'newer-in-second', payload: 'second' },
            { id: 'deleted-in-second', deleted: true },
            { id: 'only-in-second', payload: 'second' },
        ]);
    });

    it("makes the second account's device resync", async () => {
        const { client } = await migrateRelease1Database(STATEMENTS);

        const response = client.pull(SECOND_ACCOUNT_TOKEN, { changeToken: `4.${SECOND_COMMIT_ID}` });

        await expect(response).rejects.toMatchObject({ kind: 'unknownCommit' });
    });

    it("sends the first account's device the merged records and later ones", async () => {
        const { client, idToken } = await migrateRelease1Database(STATEMENTS);
        await client.push(SECOND_ACCOUNT_TOKEN, { changeToken: null, records: [buildWireRecord({ id: 'later' })] });

        const { records } = await client.pull(idToken, { changeToken: LATEST_CHANGE_TOKEN });

        expect(records.map(({ id }) => id)).toEqual([
            'newer-in-second',
            'deleted-in-second',
            'only-in-second',
            'later',
        ]);
    });
});
