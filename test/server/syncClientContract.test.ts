import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { buildIdToken, FakeSyncClient } from '../fakes/fakeSyncClient';
import { buildWireRecord, buildWireRecords, NOON_UTC } from '../fixtures/wireRecords';
import { startTestServer } from './support/testServer';

const MAX_RECORD_COUNT = 501;

async function startFakeServer() {
    const client = new FakeSyncClient();
    client.maxRecordCount = MAX_RECORD_COUNT;
    return { client, createAccountToken: async () => buildIdToken(randomUUID()), close: async () => undefined };
}

describe.each([
    ['the fake', startFakeServer],
    ['the real server', () => startTestServer({ MAX_RECORDS_PER_ACCOUNT: String(MAX_RECORD_COUNT) })],
])('SyncClient contract against %s', (_name, startServer) => {
    let server;
    let idToken;

    const pushRecords = (records, changeToken = null) => server.client.push(idToken, { changeToken, records });
    const pullPage = (changeToken = null) => server.client.pull(idToken, { changeToken });
    const pullRecords = async (changeToken = null) => (await pullPage(changeToken)).records;

    async function fillAccount() {
        const records = buildWireRecords(MAX_RECORD_COUNT);
        await pushRecords(records.slice(0, 500));
        await pushRecords(records.slice(500));
        return records;
    }

    beforeAll(async () => {
        server = await startServer();
    });
    beforeEach(async () => {
        idToken = await server.createAccountToken();
    });
    afterAll(() => server.close());

    it('pulls the records that were pushed', async () => {
        const records = buildWireRecords(3);

        await pushRecords(records);

        expect(await pullPage()).toMatchObject({ records, hasMore: false });
    });

    it('pulls only the changes after changeToken', async () => {
        const [firstRecord, secondRecord] = buildWireRecords(2);
        await pushRecords([firstRecord]);
        const { changeToken } = await pullPage();

        await pushRecords([secondRecord]);

        expect(await pullRecords(changeToken)).toEqual([secondRecord]);
    });

    it("does not skip another device's change with the token that a push returns", async () => {
        const [remoteRecord, localRecord] = buildWireRecords(2);
        const { changeToken } = await pullPage();
        await pushRecords([remoteRecord]);

        const response = await pushRecords([localRecord], changeToken);

        expect(await pullRecords(response.changeToken)).toContainEqual(remoteRecord);
    });

    it('accepts a repeated push without creating a change', async () => {
        await pushRecords([buildWireRecord()]);
        const { changeToken } = await pullPage();

        const response = await pushRecords([buildWireRecord()], changeToken);

        expect(response).toMatchObject({ results: [{ status: 'accepted' }], changeToken });
        expect(await pullRecords(changeToken)).toEqual([]);
    });

    describe.each([
        ['a newer edit', { updatedAt: NOON_UTC + 1 }, {}],
        ['a deletion before an edit of the same day', { deleted: true }, { updatedAt: NOON_UTC + 1 }],
        ['an edit on the day after a deletion', { updatedAt: NOON_UTC + millisecondsInDay }, { deleted: true }],
        ['the greater changeId', { changeId: 'a' }, { changeId: 'B' }],
    ])('conflict won by %s', (_winnerName, winnerFields, loserFields) => {
        const winner = buildWireRecord(winnerFields);
        const loser = buildWireRecord(loserFields);

        it('replaces the stored loser', async () => {
            await pushRecords([loser]);

            await pushRecords([winner]);

            expect(await pullRecords()).toEqual([winner]);
        });

        it('answers the loser with the stored winner', async () => {
            await pushRecords([winner]);

            const { results } = await pushRecords([loser]);

            expect(results).toEqual([{ status: 'superseded', record: winner }]);
        });
    });

    it.each([
        ['change-1', 'accepted'],
        ['change-0', 'superseded'],
        [null, 'superseded'],
    ])('answers a newer version with baseChangeId=%s as %s', async (baseChangeId, status) => {
        await pushRecords([buildWireRecord({ changeId: 'change-1' })]);
        const newerRecord = buildWireRecord({ changeId: 'change-2', updatedAt: NOON_UTC + 1 });

        const { results } = await pushRecords([{ ...newerRecord, baseChangeId }]);

        expect(results).toMatchObject([{ status }]);
    });

    it('never overwrites in an insert-only push', async () => {
        const records = buildWireRecords(2, { updatedAt: NOON_UTC + 1 });
        const storedRecord = buildWireRecord({ id: records[0].id });
        await pushRecords([storedRecord]);

        await server.client.push(idToken, { changeToken: null, records, isInsertOnly: true });

        expect(await pullRecords()).toEqual([storedRecord, records[1]]);
    });

    it('keeps the winner of two versions in one push', async () => {
        const winner = buildWireRecord({ updatedAt: NOON_UTC + 1 });

        await pushRecords([buildWireRecord(), winner]);

        expect(await pullRecords()).toEqual([winner]);
    });

    it('keeps records of different types that share an id', async () => {
        const records = [buildWireRecord({ type: 'tabs' }), buildWireRecord({ type: 'folders' })];

        await pushRecords([records[0]]);
        await pushRecords([records[1]]);

        expect(await pullRecords()).toEqual(records);
    });

    it.each([
        [55_000, { status: 'accepted' }],
        [90_000, { status: 'rejected', reason: 'futureStamp' }],
    ])('answers a stamp %i ms ahead with %j', async (leadMs, expectedResult) => {
        const { results } = await pushRecords([buildWireRecord({ updatedAt: Date.now() + leadMs })]);

        expect(results).toMatchObject([expectedResult]);
    });

    it.each([
        ['null', null],
        ['a fractional updatedAt', buildWireRecord({ updatedAt: 1.5 })],
        ['an empty id', buildWireRecord({ id: '' })],
        ['an oversized payload', buildWireRecord({ payload: 'x'.repeat(65_537) })],
        ['an unescaped NUL', buildWireRecord({ payload: '\0' })],
        ['an unescaped lone surrogate', buildWireRecord({ payload: '\ud83d' })],
    ])('rejects %s without blocking the next record', async (_description, invalidRecord) => {
        const { results } = await pushRecords([invalidRecord, buildWireRecord({ id: 'valid' })]);

        expect(results).toMatchObject([{ status: 'rejected', reason: 'invalidRecord' }, { status: 'accepted' }]);
    });

    it('preserves JSON text that encodes NUL, an emoji and a lone surrogate', async () => {
        const record = buildWireRecord({ payload: JSON.stringify({ title: '\0 😀 \ud83d' }) });

        await pushRecords([record]);

        expect(await pullRecords()).toEqual([record]);
    });

    it('pages at 500 records', async () => {
        const records = await fillAccount();

        const firstPage = await pullPage();

        expect(firstPage).toMatchObject({ records: records.slice(0, 500), hasMore: true });
        expect(await pullPage(firstPage.changeToken)).toMatchObject({ records: records.slice(500), hasMore: false });
    });

    it('pages at 1 MB of UTF-8', async () => {
        const records = buildWireRecords(8, { payload: '€'.repeat(60_000) });
        await pushRecords(records.slice(0, 4));
        await pushRecords(records.slice(4));

        const firstPage = await pullPage();

        expect(firstPage.records).toHaveLength(5);
        expect(await pullRecords(firstPage.changeToken)).toHaveLength(3);
    });

    it('rejects only new records at the record limit', async () => {
        const [storedRecord] = await fillAccount();

        const { results } = await pushRecords([buildWireRecord({ id: 'new' }), { ...storedRecord, deleted: true }]);

        expect(results).toMatchObject([{ status: 'rejected', reason: 'recordLimit' }, { status: 'accepted' }]);
    });

    it('makes room for a new record when one is deleted', async () => {
        const [storedRecord] = await fillAccount();
        await pushRecords([{ ...storedRecord, deleted: true }]);

        const { results } = await pushRecords([buildWireRecord({ id: 'first' }), buildWireRecord({ id: 'second' })]);

        expect(results).toMatchObject([{ status: 'accepted' }, { reason: 'recordLimit' }]);
    });

    it('counts an edit that replaces a tombstone toward the record limit', async () => {
        await pushRecords([buildWireRecord({ id: 'deleted', deleted: true })]);
        await fillAccount();

        const { results } = await pushRecords([
            buildWireRecord({ id: 'deleted', updatedAt: NOON_UTC + millisecondsInDay }),
        ]);

        expect(results).toMatchObject([{ reason: 'recordLimit' }]);
    });

    it('tells a pull which records the push with pendingPushId stored', async () => {
        const pushId = randomUUID();
        await pushRecords([buildWireRecord({ id: 'record-0', updatedAt: NOON_UTC + 1 })]);
        await server.client.push(idToken, { changeToken: null, records: buildWireRecords(2), pushId });

        const page = await server.client.pull(idToken, { changeToken: null, pendingPushId: pushId });

        expect(page.storedRecordKeys).toEqual(['tabs/record-1']);
    });

    it('tells a pull that a push which never arrived stored nothing', async () => {
        await pushRecords([buildWireRecord()]);

        const page = await server.client.pull(idToken, { changeToken: null, pendingPushId: randomUUID() });

        expect(page.storedRecordKeys).toEqual([]);
    });

    it.each([
        ['unregisterDevice', 'unauthorized'],
        ['deleteAccount', 'accountDeleted'],
    ])('refuses an unexpired token after %s as %s', async (methodName, kind) => {
        await pullPage();

        await server.client[methodName](idToken);

        await expect(pullPage()).rejects.toMatchObject({ kind });
        await expect(pushRecords([buildWireRecord()])).rejects.toMatchObject({ kind });
    });

    it.each(['malformed', `1.${randomUUID()}`])(
        'reports a token that it did not issue as unknownCommit',
        async token => {
            await expect(pullPage(token)).rejects.toMatchObject({ kind: 'unknownCommit' });
            await expect(pushRecords([], token)).rejects.toMatchObject({ kind: 'unknownCommit' });
        },
    );

    it("does not return another account's records", async () => {
        await pushRecords([buildWireRecord()]);

        const otherPage = await server.client.pull(await server.createAccountToken(), { changeToken: null });

        expect(otherPage.records).toEqual([]);
        expect(await pullRecords()).toHaveLength(1);
    });

    it("does not overwrite another account's record with the same id", async () => {
        const otherToken = await server.createAccountToken();
        const otherRecord = buildWireRecord({ updatedAt: NOON_UTC + 1 });
        await pushRecords([buildWireRecord()]);

        await server.client.push(otherToken, { changeToken: null, records: [otherRecord] });

        expect(await pullRecords()).toEqual([buildWireRecord()]);
        expect(await server.client.pull(otherToken, { changeToken: null })).toMatchObject({ records: [otherRecord] });
    });
});
