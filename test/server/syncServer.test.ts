import { buildWireRecord, buildWireRecords } from '../fixtures/wireRecords';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;
let idToken: string;

const pushRecords = (records, client = server.client) => client.push(idToken, { changeToken: null, records });

async function postBody(body, url = server.url, token = idToken, headers = {}) {
    const response = await fetch(`${url}/sync/push`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify({ changeToken: null, records: [], ...body }),
    });
    return {
        status: response.status,
        retryAfter: response.headers.get('Retry-After'),
        cacheControl: response.headers.get('Cache-Control'),
        ...(await response.json()),
    };
}

beforeAll(async () => {
    server = await startTestServer();
});
beforeEach(async () => {
    idToken = await server.createAccountToken();
});
afterAll(() => server.close());

it('answers GET /health without a token', async () => {
    const response = await fetch(`${server.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
});

it('lets a reader miss no change that concurrent writers push through two servers', async () => {
    const clients = [server.client, (await server.startInstance()).client];
    const records = buildWireRecords(80);
    let isWriting = true;
    const writes = Promise.all(records.map((record, index) => pushRecords([record], clients[index % 2]))).finally(
        () => {
            isWriting = false;
        },
    );

    const pulledRecords = [];
    let changeToken = null;
    for (let isLastPull = false; !isLastPull;) {
        isLastPull = !isWriting;
        const page = await server.client.pull(idToken, { changeToken });
        pulledRecords.push(...page.records);
        changeToken = page.changeToken;
    }
    await writes;

    expect(pulledRecords.map(({ id }) => id).sort()).toEqual(records.map(({ id }) => id).sort());
});

it('does not return its own push to a device that was up to date', async () => {
    const { changeToken } = await pushRecords([buildWireRecord()]);

    expect(await server.client.pull(idToken, { changeToken })).toMatchObject({ records: [] });
});

it('detects a restore even after new commits reuse the lost change numbers', async () => {
    const { changeToken } = await pushRecords([buildWireRecord()]);
    await server.database.query(`
        TRUNCATE records, commits;
        UPDATE accounts SET last_change_number = DEFAULT, last_commit_id = DEFAULT, record_count = DEFAULT`);

    await pushRecords(buildWireRecords(2));

    await expect(server.client.pull(idToken, { changeToken })).rejects.toMatchObject({ kind: 'unknownCommit' });
});

it.each([
    ['malformed JSON', '{', 400, 'invalidRequest'],
    ['over 500 records', { records: buildWireRecords(501) }, 400, 'invalidRequest'],
    ['over 1 MiB', { records: ['x'.repeat(1024 * 1024)] }, 413, 'bodyLimit'],
])('refuses a body of %s', async (_description, body, status, code) => {
    expect(await postBody(body)).toMatchObject({ status, code, message: expect.any(String) });
});

it('limits the request rate per account', async () => {
    const { url } = await server.startInstance({ MAX_REQUESTS_PER_MINUTE: '1' });

    await postBody({}, url);

    expect(await postBody({}, url)).toMatchObject({ status: 429, code: 'rateLimit', retryAfter: expect.any(String) });
    expect(await postBody({}, url, await server.createAccountToken())).toMatchObject({ status: 200 });
});

it('limits the rate of unauthenticated requests per address', async () => {
    const { url } = await server.startInstance({ MAX_REQUESTS_PER_MINUTE: '1' });

    const responses = await Promise.all(Array.from({ length: 11 }, () => postBody({}, url, 'invalid')));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429]);
});

it.each([
    ['another address of its IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['the IPv4-mapped form of its address', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['another IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:2::1', 401],
])('answers a client at the address limit that uses %s', async (_description, firstAddress, nextAddress, status) => {
    const { url } = await server.startInstance({ MAX_REQUESTS_PER_MINUTE: '1' });
    const postForwarded = (address: string) => postBody({}, url, 'invalid', { 'X-Forwarded-For': address });
    await Promise.all(Array.from({ length: 10 }, () => postForwarded(firstAddress)));

    expect(await postForwarded(nextAddress)).toMatchObject({ status });
});

it('forbids caching of a result and of an error', async () => {
    const responses = [await postBody({}), await postBody({}, server.url, 'invalid')];

    expect(responses).toMatchObject([
        { status: 200, cacheControl: 'no-store' },
        { status: 401, cacheControl: 'no-store' },
    ]);
});

it('logs neither the token nor the payload of a failed write', async () => {
    await server.database.query("ALTER TABLE records ADD CONSTRAINT simulated_failure CHECK (id <> 'failing')");

    await postBody({ records: [buildWireRecord({ id: 'failing', payload: 'secret-title' })] });

    const log = server.logLines.join('');
    expect(log).toContain('simulated_failure');
    expect(log).not.toContain('secret-title');
    expect(log).not.toContain(idToken);
});
