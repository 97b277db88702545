import type { WireRecord } from '../../src/types/syncClient';
import { buildWireRecord, buildWireRecords } from '../fixtures/wireRecords';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;
let idToken: string;

const pushRecords = (records: WireRecord[]) => server.client.push(idToken, { changeToken: null, records });
const pullPage = (changeToken: string | null = null) => server.client.pull(idToken, { changeToken });
const pullIds = async (changeToken?: string) => (await pullPage(changeToken)).records.map(({ id }) => id);

async function pushAndDelete(records: WireRecord[]) {
    await pushRecords(records);
    await pushRecords(records.map(record => ({ ...record, deleted: true, payload: '' })));
}

beforeAll(async () => {
    server = await startTestServer({ MAX_TOMBSTONES_PER_ACCOUNT: '2' });
});
beforeEach(async () => {
    idToken = await server.createAccountToken();
});
afterAll(() => server.close());

it('prunes the oldest tombstones over the limit, and no live record', async () => {
    await pushRecords([buildWireRecord({ id: 'live' })]);
    await pushAndDelete(buildWireRecords(3));

    await pushAndDelete([buildWireRecord({ id: 'newest' })]);

    expect(await pullIds()).toEqual(['live', 'record-2', 'newest']);
});

it("prunes a Space's tombstone last", async () => {
    await pushAndDelete([buildWireRecord({ type: 'spaces', id: 'space' })]);

    await pushAndDelete(buildWireRecords(2));

    expect(await pullIds()).toEqual(['space', 'record-1']);
});

it("does not prune another account's tombstones", async () => {
    const firstToken = idToken;
    await pushAndDelete(buildWireRecords(2));
    idToken = await server.createAccountToken();

    await pushAndDelete(buildWireRecords(3));

    expect((await server.client.pull(firstToken, { changeToken: null })).records).toHaveLength(2);
});

it('makes a device that missed a pruned tombstone resync', async () => {
    const { changeToken } = await pushRecords(buildWireRecords(3));

    await pushAndDelete(buildWireRecords(3));

    await expect(pullPage(changeToken)).rejects.toMatchObject({ kind: 'unknownCommit' });
});

it('keeps the change token of a device that pulled the pruned tombstone', async () => {
    await pushAndDelete(buildWireRecords(2));
    const { changeToken } = await pullPage();

    await pushAndDelete([buildWireRecord({ id: 'newest' })]);

    expect(await pullIds(changeToken)).toEqual(['newest']);
});

it('accepts the tombstone of an unknown record at the limit without storing it', async () => {
    await pushAndDelete(buildWireRecords(2));

    const { results } = await pushRecords([buildWireRecord({ id: 'unknown', deleted: true })]);

    expect(results).toEqual([{ status: 'accepted' }]);
    expect(await pullIds()).toEqual(['record-0', 'record-1']);
});
